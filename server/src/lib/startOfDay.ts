import {dayInZone, type Day} from '@vms/core/calendar';
import {MINUTE_MS} from '@vms/core/duration';

const WIDEST_OFFSET_MINUTES = 16 * 60;

/**
 * The first minute that `dayInZone` puts on this day. Asking the database
 * instead would mix two lists of zone names and rules.
 */
export function startOfDay(day: Day, timeZone: string): Date {
  const atMinute = (minute: number): Date =>
    new Date(Date.parse(day) + minute * MINUTE_MS);
  let [before, within] = [-WIDEST_OFFSET_MINUTES, WIDEST_OFFSET_MINUTES];
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (dayInZone(atMinute(middle), timeZone) < day) before = middle;
    else within = middle;
  }
  return atMinute(within);
}
