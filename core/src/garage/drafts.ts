import type {
  IntervalChange,
  ReadingChange,
  ServiceChange,
} from '../api/garageInput';
import {isDay, type Day} from '../calendar';
import {dialMiles, trueMiles} from './dial';
import {problem, type OrProblem, type Problem} from './problems';
import {latestReading} from './readingLog';
import {afterSameSecond, timeAt, timeNow, timeOn, todayOf} from './readingTime';
import {
  readingOf,
  type IntervalRecord,
  type Moment,
  type Reading,
  type ReadingTime,
  type ServiceRecord,
  type VehicleData,
} from './records';
import {milesText} from './wording';

/** A record before it is stamped and checked against its schema. */
export type Draft<Record> = OrProblem<{draft: Partial<Record>}>;

type History = Pick<VehicleData, 'months' | 'swaps'>;

function checkNotFuture(
  field: string,
  day: Day | null | undefined,
  moment: Moment,
): Problem | null {
  return day && day > todayOf(moment) ? problem('future_date', {field}) : null;
}

/** A `logged_at` that has no time is the same as `logged_on`. */
export function withPlainDay(input: ReadingChange): ReadingChange {
  const {logged_at, ...rest} = input;
  return logged_at && isDay(logged_at)
    ? {...rest, logged_on: logged_at}
    : input;
}

function timeOfEntry(
  {logged_at, logged_on}: ReadingChange,
  old: Reading | undefined,
  {months}: History,
  moment: Moment,
): ReadingTime {
  const latest = latestReading(months);
  if (logged_at)
    return timeAt(old ? logged_at : afterSameSecond(logged_at, latest), moment);
  if (old && (!logged_on || logged_on === old.logged_on))
    return {
      logged_on: old.logged_on,
      logged_at: old.logged_at,
      timing: old.timing,
    };
  const today = todayOf(moment);
  return logged_on && logged_on !== today
    ? timeOn(logged_on, today, moment.now)
    : timeNow(latest, moment);
}

/** A form sends back what it showed, so an unchanged dial keeps its true mileage. */
function milesOfEntry(
  dialMi: number | undefined,
  time: ReadingTime,
  old: Reading | undefined,
  history: History,
): number | undefined {
  const swaps = history.swaps.filter(({id}) => id !== old?.id);
  if (dialMi === undefined || (old && dialMi === dialMiles(swaps, old)))
    return old?.odometer_mi;
  return trueMiles(swaps, dialMi, time);
}

export function draftReading(
  sent: ReadingChange,
  old: Reading | undefined,
  history: History,
  moment: Moment,
): Draft<Reading> {
  const input = withPlainDay(sent);
  const early = checkNotFuture('logged_on', input.logged_on, moment);
  if (early) return {problem: early};
  const time = timeOfEntry(input, old, history, moment);
  const {new_dial_mi = old?.new_dial_mi ?? null, note = old?.note ?? null} =
    input;
  return {
    draft: {
      kind: 'reading',
      source: 'log',
      ...old,
      ...time,
      odometer_mi: milesOfEntry(input.odometer_mi, time, old, history),
      new_dial_mi,
      note,
    },
  };
}

export function draftService(
  {confirm_jump, odometer_mi, ...input}: ServiceChange,
  old: ServiceRecord | undefined,
  vehicle: VehicleData,
  moment: Moment,
): Draft<ServiceRecord> {
  const early = checkNotFuture('done_on', input.done_on, moment);
  if (early) return {problem: early};
  const names = new Map(
    vehicle.intervals.map(each => [each.id, each.service_type]),
  );
  const isUnknown = (id: string): boolean =>
    !names.has(id) && !old?.interval_ids.includes(id);
  if (input.interval_ids?.some(isUnknown)) {
    const message = 'This vehicle has no such interval.';
    return {problem: problem('not_found', {field: 'interval_ids', message})};
  }

  const today = todayOf(moment);
  const done_on = input.done_on ?? old?.done_on ?? today;
  const {logged_at, timing} =
    old?.done_on === done_on ? old : timeOn(done_on, today, moment.now);
  const time = {logged_on: done_on, logged_at, timing};
  const jobs = input.interval_ids
    ?.flatMap(id => names.get(id) ?? [])
    .join(', ');
  const service_type = input.service_type ?? (jobs || old?.service_type);
  if (!service_type) {
    const message = 'Choose an interval, or say what was done.';
    return {
      problem: problem('invalid_request', {field: 'interval_ids', message}),
    };
  }
  return {
    draft: {
      kind: 'service',
      interval_ids: [],
      cost_cents: null,
      note: null,
      shop: null,
      payment_id: null,
      ...old,
      ...input,
      service_type,
      done_on,
      logged_at,
      timing,
      odometer_mi:
        milesOfEntry(odometer_mi, time, readingOf(old), vehicle) ?? null,
    },
  };
}

function checkInterval(
  {every_mi, every_months, warn_mi}: Partial<IntervalRecord>,
  {last_done_mi}: IntervalChange,
  old: IntervalRecord | undefined,
  {months}: History,
): Problem | null {
  if (!every_mi && !every_months) {
    const message = 'An interval needs miles, months or both.';
    return problem('invalid_request', {field: 'every_mi', message});
  }
  if (every_mi && warn_mi && warn_mi >= every_mi) {
    const message = 'The warning must be shorter than the interval.';
    return problem('invalid_request', {field: 'warn_mi', message});
  }
  const odometer = latestReading(months)?.odometer_mi ?? 0;
  if (
    last_done_mi &&
    last_done_mi !== old?.last_done_mi &&
    last_done_mi > odometer
  ) {
    const message = `That is above the odometer, ${milesText(odometer)}. Log the mileage first.`;
    return problem('last_done_ahead', {field: 'last_done_mi', message});
  }
  return null;
}

export function draftInterval(
  input: IntervalChange,
  old: IntervalRecord | undefined,
  history: History,
  moment: Moment,
): Draft<IntervalRecord> {
  const draft: Partial<IntervalRecord> = {
    kind: 'interval',
    every_mi: null,
    every_months: null,
    warn_mi: null,
    est_cost_cents: 0,
    last_done_mi: null,
    last_done_on: null,
    added_on: todayOf(moment),
    ...old,
    ...input,
  };
  const found =
    checkNotFuture('last_done_on', input.last_done_on, moment) ??
    checkInterval(draft, input, old, history);
  return found ? {problem: found} : {draft};
}
