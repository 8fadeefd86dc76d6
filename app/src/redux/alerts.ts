import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Notice} from '@vms/core/api/notifications';
import type {Page} from '@vms/core/api/page';
import {EMPTY_ALERT_LEDGER, type AlertLedger} from '@vms/core/garage/alerts';
import type {PushPermission} from '../service/push/PushService';

/** Several pages' worth, so that a notice which returns to the first page is still known. */
const REMEMBERED_KEYS = 500;

export interface AlertsState {
  /** The server's newest notices. Null until they have been fetched once. */
  latest: Page<Notice> | null;
  /** The `event_key` of each notice that this phone has fetched, newest first. */
  fetchedKeys: string[];
  /** Notices read on this phone, which the server may not know yet. */
  readKeys: string[];
  /** When each alert that was scheduled ahead of its notice fires, by `event_key`. */
  expected: Record<string, number>;
  reminders: AlertLedger;
  permission: PushPermission | null;
}

const initialState: AlertsState = {
  latest: null,
  fetchedKeys: [],
  readKeys: [],
  expected: {},
  reminders: EMPTY_ALERT_LEDGER,
  permission: null,
};

const remember = (added: string[], known: string[]): string[] =>
  [...new Set([...added, ...known])].slice(0, REMEMBERED_KEYS);

export const alerts = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    noticesFetched(state, {payload}: PayloadAction<Page<Notice>>) {
      const keys = payload.items.map(({event_key}) => event_key);
      const confirmed = payload.items
        .filter(({read}) => read)
        .map(({event_key}) => event_key);
      state.latest = payload;
      state.fetchedKeys = remember(keys, state.fetchedKeys);
      state.readKeys = state.readKeys.filter(key => !confirmed.includes(key));
      for (const key of keys) delete state.expected[key];
    },
    noticesRead(state, {payload}: PayloadAction<string[]>) {
      state.readKeys = remember(payload, state.readKeys);
    },
    alertExpected(state, {payload}: PayloadAction<{key: string; at: number}>) {
      state.expected[payload.key] = payload.at;
    },
    alertCalledOff(state, {payload}: PayloadAction<string>) {
      delete state.expected[payload];
    },
    remindersPlanned(state, {payload}: PayloadAction<AlertLedger>) {
      // A withdrawn reminder comes back under the same key, and must then be unread.
      state.readKeys = state.readKeys.filter(
        key => !state.reminders.raised[key] || payload.raised[key],
      );
      state.reminders = payload;
    },
    permissionChecked(state, {payload}: PayloadAction<PushPermission>) {
      state.permission = payload;
    },
  },
});

export const {
  noticesFetched,
  noticesRead,
  alertExpected,
  alertCalledOff,
  remindersPlanned,
  permissionChecked,
} = alerts.actions;

export function isUnread(
  notice: Notice,
  {readKeys}: Pick<AlertsState, 'readKeys'>,
): boolean {
  return !notice.read && !readKeys.includes(notice.event_key);
}
