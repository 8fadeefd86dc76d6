import type {Day} from '../calendar';
import {earliestDay, type DueReason, type IntervalStatus} from './due';
import {nudgeOutlook} from './nudge';
import {vehicleName, type VehicleData, type Warnings} from './records';
import type {VehicleSummary} from './summary';
import {dayText, milesText} from './wording';

export const REMINDER_KINDS = ['service_due', 'log_mileage'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** How close the service was when its reminder went out. */
export type Basis = Pick<
  IntervalStatus,
  'due_reason' | 'miles_left' | 'due_on'
>;

export interface Reminder {
  kind: ReminderKind;
  /** The same on every phone and on the server. */
  event_key: string;
  title: string;
  body: string;
  links: {vehicle_id: string; interval_id: string; due_reason?: DueReason};
  basis: Basis;
}

export function eventKey(kind: ReminderKind, cycleKey: string): string {
  return `${kind}:${cycleKey}`;
}

function dueWords(interval: IntervalStatus, reason: DueReason): string {
  const {due_on, due_mi, miles_left, is_due} = interval;
  if (reason === 'date') return `Due on ${dayText(due_on ?? '')}.`;
  const at = `Due at ${milesText(due_mi ?? 0)}`;
  return is_due ? `${at}.` : `${at}, in ${milesText(miles_left ?? 0)}.`;
}

function serviceReminder(
  {record}: VehicleData,
  interval: IntervalStatus,
  due_reason: DueReason,
): Reminder {
  const {service_type, is_due, miles_left, due_on} = interval;
  return {
    kind: 'service_due',
    event_key: eventKey('service_due', interval.cycle_key),
    title: `${service_type} ${is_due ? 'is due' : 'is due soon'}`,
    body: `${vehicleName(record)}: ${dueWords(interval, due_reason)}`,
    links: {vehicle_id: record.id, interval_id: interval.id, due_reason},
    basis: {due_reason, miles_left, due_on},
  };
}

function mileageNudge(
  {record}: VehicleData,
  {last_reading_on}: VehicleSummary,
  interval: IntervalStatus,
): Reminder {
  const {service_type, miles_left, due_on} = interval;
  return {
    kind: 'log_mileage',
    event_key: eventKey('log_mileage', interval.cycle_key),
    title: 'Time to log your mileage',
    body: `${vehicleName(record)}: ${service_type} may be near. The last reading was on ${dayText(last_reading_on)}.`,
    links: {vehicle_id: record.id, interval_id: interval.id},
    basis: {due_reason: 'miles', miles_left, due_on},
  };
}

/** A correction has moved the service further off. A shorter warning alone makes nothing false. */
function isFalse(basis: Basis, interval: IntervalStatus): boolean {
  if (interval.state !== 'ok') return false;
  return basis.due_reason === 'date'
    ? interval.due_on === null || interval.due_on > (basis.due_on ?? '')
    : (interval.miles_left ?? Infinity) > (basis.miles_left ?? 0);
}

export function eventKeysOf(cycleKey: string): string[] {
  return REMINDER_KINDS.map(kind => eventKey(kind, cycleKey));
}

export interface ReminderDecisions {
  send: Reminder[];
  /** Keys of false reminders. Each can be sent again when it becomes true. */
  withdraw: string[];
  /** The next day on which the calendar alone can change the answer. */
  check_on: Day | null;
}

/** What to do today about one vehicle. `sent` looks up a reminder that has gone out. */
export function decideReminders(
  vehicle: VehicleData,
  summary: VehicleSummary,
  warnings: Warnings,
  today: Day,
  sent: (eventKey: string) => Basis | undefined,
): ReminderDecisions {
  const wanted: Reminder[] = [];
  const withdraw: string[] = [];
  const laterDays: (Day | null)[] = [];
  for (const interval of summary.intervals) {
    if (interval.due_reason)
      wanted.push(serviceReminder(vehicle, interval, interval.due_reason));
    else laterDays.push(interval.remind_on);
    for (const key of eventKeysOf(interval.cycle_key)) {
      const basis = sent(key);
      if (basis && isFalse(basis, interval)) withdraw.push(key);
    }
  }

  const nudge = nudgeOutlook(vehicle.months, summary, warnings, today);
  if (nudge?.interval)
    wanted.push(mileageNudge(vehicle, summary, nudge.interval));
  else if (nudge) laterDays.push(nudge.on);

  // A reminder that the correction leaves wanted stays as it is.
  const isWanted = (key: string): boolean =>
    wanted.some(({event_key}) => event_key === key);
  return {
    send: wanted.filter(({event_key}) => !sent(event_key)),
    withdraw: withdraw.filter(key => !isWanted(key)),
    check_on: earliestDay(laterDays),
  };
}

export interface UpcomingReminder extends Reminder {
  on: Day;
}

/** The reminders that later days will bring if nothing more is logged. It needs all of the last 90 days' readings. */
export function upcomingReminders(
  vehicle: VehicleData,
  summary: VehicleSummary,
  warnings: Warnings,
  today: Day,
): UpcomingReminder[] {
  const upcoming = summary.intervals.flatMap(interval =>
    interval.state === 'ok' && interval.remind_on
      ? [
          {
            ...serviceReminder(vehicle, interval, 'date'),
            on: interval.remind_on,
          },
        ]
      : [],
  );
  let nudge = nudgeOutlook(vehicle.months, summary, warnings, today);
  while (nudge && !nudge.interval)
    nudge = nudgeOutlook(vehicle.months, summary, warnings, nudge.on);
  if (nudge?.interval && nudge.on > today)
    upcoming.push({
      ...mileageNudge(vehicle, summary, nudge.interval),
      on: nudge.on,
    });
  return upcoming;
}
