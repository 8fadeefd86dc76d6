import {addDays, addMonths, daysBetween, type Day} from '../calendar';
import {
  ASSUMED_PACE,
  dayAfterDriving,
  daysToDrive,
  type Pace,
} from './forecast';
import {cycleStart, milesAtStartOf} from './lastDone';
import {compareText} from './order';
import type {IntervalRecord, VehicleData, Warnings} from './records';

/** Most urgent first. */
export const DUE_STATES = ['due', 'near', 'ok'] as const;
export type DueState = (typeof DUE_STATES)[number];
export type DueReason = 'miles' | 'date';

/** An interval as it stands today. Mile fields are null without `every_mi`, and date fields without `every_months`. */
export interface IntervalStatus extends Pick<
  IntervalRecord,
  | 'id'
  | 'vehicle_id'
  | 'service_type'
  | 'every_mi'
  | 'every_months'
  | 'warn_mi'
  | 'est_cost_cents'
> {
  cycle_key: string;
  /** Where the cycle is counted from. */
  last_done_mi: number;
  last_done_on: Day;
  /** False when a value that the interval counts from is not known, and stands in for it. */
  is_last_done_known: boolean;
  state: DueState;
  is_due: boolean;
  /** Why it is due or near. */
  due_reason: DueReason | null;
  due_mi: number | null;
  due_on: Day | null;
  /** Negative when overdue. */
  miles_left: number | null;
  days_left: number | null;
  /** From 0 to 1. */
  progress_by_miles: number | null;
  progress_by_time: number | null;
  remind_mi: number | null;
  remind_on: Day | null;
  /** When the car should reach `due_mi`. A parked car never does. */
  mileage_due_on: Day | null;
  /** The earlier of that and `due_on`. */
  estimated_due_on: Day | null;
  /** The same, but a parked car with no month limit is taken to drive 33 miles a day. */
  saving_due_on: Day;
}

/** Where the car is and how fast it goes. */
export interface Driving {
  odometer_mi: number;
  last_reading_on: Day;
  pace: Pace;
}

/** Half the interval, when a warning this far ahead would fire as soon as the job is done. */
export function suggestedWarning(length: number, ahead: number): number | null {
  return ahead >= length ? Math.floor(length / 2) : null;
}

interface Limit {
  left: number;
  warning: number;
  progress: number;
}

function limit(length: number, used: number, ahead: number): Limit {
  return {
    left: length - used,
    warning: suggestedWarning(length, ahead) ?? ahead,
    progress: Math.min(1, Math.max(0, used / length)),
  };
}

function stateOf(
  byMiles: Limit | null,
  byTime: Limit | null,
): [DueState, DueReason | null] {
  if (byMiles && byMiles.left <= 0) return ['due', 'miles'];
  if (byTime && byTime.left <= 0) return ['due', 'date'];
  if (byMiles && byMiles.left <= byMiles.warning) return ['near', 'miles'];
  if (byTime && byTime.left <= byTime.warning) return ['near', 'date'];
  return ['ok', null];
}

export function earliestDay(days: (Day | null)[]): Day | null {
  return days.filter(day => day !== null).sort()[0] ?? null;
}

export function intervalStatus(
  interval: IntervalRecord,
  {services, months}: VehicleData,
  {odometer_mi, last_reading_on, pace}: Driving,
  {miles_ahead, days_ahead}: Warnings,
  today: Day,
): IntervalStatus {
  const {every_mi, every_months, warn_mi} = interval;
  const start = cycleStart(interval, services);
  const fromMi = start.mi ?? milesAtStartOf(months, start.counted_from);
  const fromDay = start.on ?? start.counted_from;

  const due_mi = every_mi === null ? null : fromMi + every_mi;
  const due_on =
    every_months === null ? null : addMonths(fromDay, every_months);
  const byMiles =
    every_mi === null
      ? null
      : limit(every_mi, odometer_mi - fromMi, warn_mi ?? miles_ahead);
  const byTime =
    due_on === null
      ? null
      : limit(
          daysBetween(fromDay, due_on),
          daysBetween(fromDay, today),
          days_ahead,
        );
  const [state, due_reason] = stateOf(byMiles, byTime);
  const mileage_due_on =
    byMiles && dayAfterDriving(byMiles.left, last_reading_on, pace);
  const estimated_due_on = earliestDay([mileage_due_on, due_on]);

  return {
    id: interval.id,
    vehicle_id: interval.vehicle_id,
    service_type: interval.service_type,
    every_mi,
    every_months,
    warn_mi,
    est_cost_cents: interval.est_cost_cents,
    cycle_key: start.cycle_key,
    last_done_mi: fromMi,
    last_done_on: fromDay,
    is_last_done_known:
      (!byMiles || start.mi !== null) && (!byTime || start.on !== null),
    state,
    is_due: state === 'due',
    due_reason,
    due_mi,
    due_on,
    miles_left: byMiles && byMiles.left,
    days_left: byTime && byTime.left,
    progress_by_miles: byMiles && byMiles.progress,
    progress_by_time: byTime && byTime.progress,
    remind_mi: byMiles && odometer_mi + byMiles.left - byMiles.warning,
    remind_on: byTime && addDays(today, byTime.left - byTime.warning),
    mileage_due_on,
    estimated_due_on,
    saving_due_on:
      estimated_due_on ??
      addDays(last_reading_on, daysToDrive(byMiles?.left ?? 0, ASSUMED_PACE)),
  };
}

const NEVER = '9999';

export function byUrgency(a: IntervalStatus, b: IntervalStatus): number {
  return (
    DUE_STATES.indexOf(a.state) - DUE_STATES.indexOf(b.state) ||
    compareText(a.estimated_due_on ?? NEVER, b.estimated_due_on ?? NEVER) ||
    (a.miles_left ?? 0) - (b.miles_left ?? 0) ||
    compareText(a.service_type, b.service_type) ||
    compareText(a.id, b.id)
  );
}
