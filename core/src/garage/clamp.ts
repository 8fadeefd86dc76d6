import {todayOf} from './readingTime';
import type {Change, Moment} from './records';

const earlier = (a: string, b: string): string => (a < b ? a : b);

/** Brings the times in an edit back to the server's, so that a phone whose clock is fast cannot win every later edit. */
export function clampedToNow(
  sent: Change,
  old: Change | undefined,
  moment: Moment,
): Change {
  const now = moment.now.toISOString();
  // The stored stamp can be a moment ahead of this server's clock, and must not become unbeatable.
  const latest = old && old.updated_at > now ? old.updated_at : now;
  const change = {...sent, updated_at: earlier(sent.updated_at, latest)};

  if (change.kind === 'interval')
    change.added_on = earlier(change.added_on, todayOf(moment));
  if ('timing' in change && change.timing !== 'day' && change.logged_at > now) {
    change.logged_at = now;
    if (change.kind === 'reading')
      change.logged_on = earlier(change.logged_on, todayOf(moment));
  }
  return change;
}
