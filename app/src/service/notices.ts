import {
  listNotices,
  markNoticesRead,
  type Notice,
} from '@vms/core/api/notifications';
import {REMINDER_KINDS} from '@vms/core/garage/reminders';
import {shallowEqual} from 'react-redux';
import {oneAtATime} from '../lib/oneAtATime';
import {
  isUnread,
  noticesFetched,
  noticesRead,
  type AlertsState,
} from '../redux/alerts';
import {saveNow, store} from '../redux/store';
import {callOffAlert, raiseAlert} from './alerts';
import {callApi} from './http';
import type {AlertTopic} from './push/PushService';

/** A phone that has just signed in does not replay the account's whole past. */
const MOST_ON_FIRST_FETCH = 3;

export function topicOf(notice: Notice): AlertTopic {
  const {id, title, body, read, created_at, sent_at, ...topic} = notice;
  return topic;
}

function newsIn(notices: Notice[], known: AlertsState): Notice[] {
  const news = notices.filter(
    notice =>
      isUnread(notice, known) &&
      !known.fetchedKeys.includes(notice.event_key) &&
      !((known.expected[notice.event_key] ?? Infinity) <= Date.now()) &&
      // The phone raises these from its own copy of the garage.
      !REMINDER_KINDS.some(kind => kind === notice.kind),
  );
  return (known.latest ? news : news.slice(0, MOST_ON_FIRST_FETCH)).reverse();
}

function isUnchanged(notices: Notice[], {latest}: AlertsState): boolean {
  return (
    latest?.items.length === notices.length &&
    latest.items.every((old, index) => shallowEqual(old, notices[index]))
  );
}

/** Fetches the newest notices, announces each new one once, and tells the server what was read here. */
export const fetchNotices = oneAtATime(async () => {
  const page = await callApi(listNotices);
  const known = store.getState().alerts;
  if (!isUnchanged(page.items, known)) store.dispatch(noticesFetched(page));

  const news = newsIn(page.items, known);
  if (news.length > 0) await saveNow().catch(() => {});
  for (const notice of news) {
    const {title, body, event_key} = notice;
    if (!store.getState().alerts.fetchedKeys.includes(event_key)) return;
    if (event_key in known.expected) await callOffAlert(event_key);
    await raiseAlert({title, body, topic: topicOf(notice)});
  }

  const ids = page.items
    .filter(notice => !notice.read && !isUnread(notice, known))
    .map(({id}) => id);
  if (ids.length > 0) await callApi(markNoticesRead, {body: {ids}});
});

/** The same, for callers with nowhere to show a failure. */
export function checkNotices(): void {
  fetchNotices().catch(() => {});
}

/**
 * Takes effect at once, and the next fetch tells the server about those on the first page.
 * `listed` also tells it now about older ones: some by id, or all.
 */
export function markRead(eventKeys: string[], listed?: {ids?: string[]}): void {
  store.dispatch(noticesRead(eventKeys));
  if (listed)
    callApi(markNoticesRead, {body: listed}).then(checkNotices, () => {});
  else checkNotices();
}
