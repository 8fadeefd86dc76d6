import {daysBetween, type Day} from '../calendar';
import type {IntervalStatus} from './due';
import {likelyRange, type LikelyRange, type MileagePoint} from './likelyRange';
import {allReadings} from './readingLog';
import type {ReadingLog} from './records';

const FAR_DAYS = 30;

/** Build it once per log, and use it for all of the vehicle's intervals. */
export function mileagePoints(log: ReadingLog): MileagePoint[] {
  return allReadings(log).map(each => ({
    day: each.logged_on,
    miles: each.odometer_mi,
  }));
}

/** The range to show beside a far date. It is null when the date is close, or the calendar fixes it. */
export function likelyDueRange(
  {estimated_due_on, mileage_due_on, miles_left, due_on}: IntervalStatus,
  points: readonly MileagePoint[],
  today: Day,
): LikelyRange | null {
  if (!estimated_due_on || !mileage_due_on || miles_left === null) return null;
  if (daysBetween(today, estimated_due_on) <= FAR_DAYS) return null;
  const range = likelyRange(points, miles_left, mileage_due_on);
  const earliest = range.earliest > today ? range.earliest : today;
  const latest = due_on && due_on < range.latest ? due_on : range.latest;
  return earliest < latest ? {earliest, latest} : null;
}
