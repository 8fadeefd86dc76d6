import {addDays, type Day} from '../calendar';
import {earliestDay, type IntervalStatus} from './due';
import {daysToDrive, PACE_WINDOW_DAYS, paceOn} from './forecast';
import {compareText} from './order';
import type {ReadingLog, Warnings} from './records';
import type {VehicleSummary} from './summary';

const FRESH_READING_DAYS = 14;

export interface NudgeOutlook {
  /** The day of the nudge, or else the next day on which the forecast may call for one. */
  on: Day;
  /** The service that it is for; null when `on` is only a day to look again. */
  interval: IntervalStatus | null;
}

/**
 * When to ask for a reading, as seen on `day` with nothing logged meanwhile.
 * Only the service that the forecast brings near first asks, so that a car with several sends one nudge.
 */
export function nudgeOutlook(
  log: ReadingLog,
  {intervals, odometer_mi, last_reading_on}: VehicleSummary,
  {days_ahead}: Warnings,
  day: Day,
): NudgeOutlook | null {
  const unreminded = intervals.filter(
    ({state, due_mi, remind_on}) =>
      state === 'ok' &&
      due_mi !== null &&
      (remind_on === null || remind_on > day),
  );
  if (unreminded.length === 0) return null;
  const staleOn = addDays(last_reading_on, FRESH_READING_DAYS + 1);
  if (day < staleOn) return {on: staleOn, interval: null};

  const pace = paceOn(log, day);
  const [first] = unreminded
    .map(interval => ({
      interval,
      days: Math.min(
        daysToDrive((interval.remind_mi ?? 0) - odometer_mi, pace),
        daysToDrive(interval.miles_left ?? 0, pace) - days_ahead,
      ),
    }))
    .filter(({days}) => days !== Infinity)
    .sort(
      (a, b) => a.days - b.days || compareText(a.interval.id, b.interval.id),
    );
  const nearOn = first && addDays(last_reading_on, first.days);
  if (first && nearOn && nearOn <= day)
    return {on: day, interval: first.interval};

  // The pace changes when its oldest reading leaves the window.
  const paceChangesOn = pace.since && addDays(pace.since, PACE_WINDOW_DAYS + 1);
  const on = earliestDay([nearOn ?? null, paceChangesOn]);
  return on === null ? null : {on, interval: null};
}
