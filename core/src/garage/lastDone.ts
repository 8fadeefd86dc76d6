import type {Day} from '../calendar';
import {readingsAround} from './readingLog';
import type {IntervalRecord, ReadingLog, ServiceRecord} from './records';

/** Where an interval's current cycle began. */
export interface CycleStart {
  /** Names the cycle. It survives corrections, and comes back when a service is undone. */
  cycle_key: string;
  /** Null where the driver does not know. */
  mi: number | null;
  on: Day | null;
  /** The day that whatever is unknown is counted from. */
  counted_from: Day;
}

export function cycleKey(intervalId: string, startedBy: string): string {
  return `${intervalId}:${startedBy}`;
}

/** Whether the service is the job that the driver described when adding the interval, entered again or imported. */
function isTypedJob(
  {done_on}: ServiceRecord,
  {last_done_on, last_done_mi, every_mi, added_on}: IntervalRecord,
): boolean {
  const addsNothing = last_done_mi !== null || every_mi === null;
  return done_on === last_done_on && done_on < added_on && addsNothing;
}

/** Only a job done since the interval was added begins a new cycle. Any other date corrects the first. */
function typedCycle({last_done_on, added_on}: IntervalRecord): string {
  return last_done_on !== null && last_done_on > added_on
    ? last_done_on
    : 'start';
}

function isOlderThanTyped(
  {done_on, odometer_mi}: ServiceRecord,
  {last_done_on, last_done_mi}: IntervalRecord,
): boolean {
  if (last_done_on !== null && done_on !== last_done_on)
    return done_on < last_done_on;
  return (
    last_done_mi !== null && odometer_mi !== null && odometer_mi < last_done_mi
  );
}

/** The newest of the interval's services and what the driver typed. Services are oldest first. */
export function cycleStart(
  interval: IntervalRecord,
  services: ServiceRecord[],
): CycleStart {
  const service = services
    .filter(({interval_ids}) => interval_ids.includes(interval.id))
    .pop();
  if (
    service &&
    !isOlderThanTyped(service, interval) &&
    !isTypedJob(service, interval)
  ) {
    return {
      cycle_key: cycleKey(interval.id, service.id),
      mi: service.odometer_mi,
      on: service.done_on,
      counted_from: service.done_on,
    };
  }
  return {
    cycle_key: cycleKey(interval.id, typedCycle(interval)),
    mi: interval.last_done_mi,
    on: interval.last_done_on,
    counted_from: interval.added_on,
  };
}

/** Read from the log each time, so that no copy of a mistyped reading outlives its correction. */
export function milesAtStartOf(log: ReadingLog, day: Day): number {
  const {before, on, after} = readingsAround(log, day);
  return (on[0] ?? before ?? after)?.odometer_mi ?? 0;
}
