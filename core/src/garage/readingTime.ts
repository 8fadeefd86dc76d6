import {dayInZone, type Day} from '../calendar';
import type {Moment, Reading, ReadingTime} from './records';

export function todayOf({now, timeZone}: Moment): Day {
  return dayInZone(now, timeZone);
}

/** A time in the future is taken as now. */
export function timeAt(instant: string, {now, timeZone}: Moment): ReadingTime {
  const time = Date.parse(instant) < now.getTime() ? new Date(instant) : now;
  return {
    logged_on: dayInZone(time, timeZone),
    logged_at: time.toISOString(),
    timing: 'at',
  };
}

/** A time given to the second may be later than it looks, so it follows a reading made within that second. */
export function afterSameSecond(
  instant: string,
  latest: Reading | undefined,
): string {
  return latest?.logged_at.replace(/\d{3}Z$/, '000Z') === instant
    ? latest.logged_at
    : instant;
}

/** For an entry that has only a date. One made for today was read by now. */
export function timeOn(day: Day, today: Day, now: Date): ReadingTime {
  return day === today
    ? {logged_on: day, logged_at: now.toISOString(), timing: 'by'}
    : {logged_on: day, logged_at: `${day}T12:00:00.000Z`, timing: 'day'};
}

/** A reading taken now comes after all the others, even on a phone whose clock is slow. */
export function timeNow(
  latest: Reading | undefined,
  moment: Moment,
): ReadingTime {
  const time = timeAt(moment.now.toISOString(), moment);
  if (!latest) return time;
  if (latest.logged_on > time.logged_on) time.logged_on = latest.logged_on;
  if (latest.timing !== 'day' && latest.logged_at > time.logged_at)
    time.logged_at = latest.logged_at;
  return time;
}

/** Whether `a` is known to have been read before `b`. On one day, neither may be. */
export function isEarlier(a: ReadingTime, b: ReadingTime): boolean {
  if (a.logged_on !== b.logged_on) return a.logged_on < b.logged_on;
  return a.timing !== 'day' && b.timing === 'at' && a.logged_at < b.logged_at;
}

/** Like `isEarlier`, for a new entry `b`, which follows those made at the same instant. */
export function isNoLater(a: ReadingTime, b: ReadingTime): boolean {
  if (a.logged_on !== b.logged_on) return a.logged_on < b.logged_on;
  return a.timing !== 'day' && b.timing === 'at' && a.logged_at <= b.logged_at;
}
