import {addDays, daysBetween, type Day} from '../calendar';
import {latestReading, readingsAround} from './readingLog';
import type {ReadingLog} from './records';

export const PACE_WINDOW_DAYS = 90;
/** A car that barely moves would otherwise be due in a year that no calendar holds. */
const FURTHEST_FORECAST_DAYS = 50 * 365;

/** Kept as a fraction, so that a forecast is never a day out through rounding. */
export interface Pace {
  miles: number;
  days: number;
  /** The first day of the readings behind it, or null when it is assumed. */
  since: Day | null;
}

export const ASSUMED_PACE: Pace = {miles: 33, days: 1, since: null};

export function paceWindowStart(today: Day): Day {
  return addDays(today, -PACE_WINDOW_DAYS);
}

export function paceOn(log: ReadingLog, today: Day): Pace {
  const {on, after} = readingsAround(log, paceWindowStart(today));
  const [first, last] = [on[0] ?? after, latestReading(log)];
  if (!first || !last || first.logged_on === last.logged_on)
    return ASSUMED_PACE;
  return {
    miles: Math.max(0, last.odometer_mi - first.odometer_mi),
    days: daysBetween(first.logged_on, last.logged_on),
    since: first.logged_on,
  };
}

/** Infinite for a parked car. */
export function daysToDrive(miles: number, pace: Pace): number {
  if (miles <= 0) return 0;
  if (pace.miles === 0) return Infinity;
  return Math.min(
    Math.ceil((miles * pace.days) / pace.miles),
    FURTHEST_FORECAST_DAYS,
  );
}

/** The day on which these miles will have been driven, or null for a parked car. */
export function dayAfterDriving(
  miles: number,
  from: Day,
  pace: Pace,
): Day | null {
  const days = daysToDrive(miles, pace);
  return days === Infinity ? null : addDays(from, days);
}
