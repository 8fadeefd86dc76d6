import {startOfDay, type Day} from '../calendar';
import {HOUR_MS, later} from '../duration';
import {compareText} from './order';
import {todayOf} from './readingTime';
import type {Moment, VehicleData, Warnings} from './records';
import {
  decideReminders,
  upcomingReminders,
  type Reminder,
  type UpcomingReminder,
} from './reminders';
import {listVehicles, type Replica} from './replica';
import {summarize, type VehicleSummary} from './summary';

/** iOS keeps 64 pending notifications; the rest are left for other alerts. */
export const MAX_SCHEDULED_ALERTS = 60;
const ALERT_HOUR = 9;

export interface ScheduledAlert extends Reminder {
  on: Day;
  time_zone: string;
  fire_at: string;
}

type RaisedAlert = Pick<Reminder, 'links' | 'basis'>;

/** What this phone has shown and scheduled, by `event_key`. Persist it before acting on a plan. */
export interface AlertLedger {
  raised: Record<string, RaisedAlert>;
  scheduled: Record<string, ScheduledAlert>;
}

export const EMPTY_ALERT_LEDGER: AlertLedger = {raised: {}, scheduled: {}};

/** Carry it out in this order, with each `event_key` as the notification's id. */
export interface AlertPlan {
  /** The same object as before when there is nothing to do. */
  ledger: AlertLedger;
  /** Pending or shown notifications to take away. */
  cancel: string[];
  raise: Reminder[];
  schedule: ScheduledAlert[];
}

interface Outlook {
  warnings: Warnings;
  today: Day;
  summary: VehicleSummary;
  ahead: UpcomingReminder[];
}

// A vehicle is replaced whenever it changes, so one edit does not have every vehicle worked out again.
const outlooks = new WeakMap<VehicleData, Outlook>();

function outlookOf(
  vehicle: VehicleData,
  warnings: Warnings,
  today: Day,
): Outlook {
  const known = outlooks.get(vehicle);
  if (known?.warnings === warnings && known.today === today) return known;
  const summary = summarize(vehicle, warnings, today);
  const ahead = upcomingReminders(vehicle, summary, warnings, today);
  const outlook = {warnings, today, summary, ahead};
  outlooks.set(vehicle, outlook);
  return outlook;
}

function toScheduled(
  upcoming: UpcomingReminder,
  old: ScheduledAlert | undefined,
  time_zone: string,
): ScheduledAlert {
  const isSame =
    old?.on === upcoming.on &&
    old.time_zone === time_zone &&
    old.title === upcoming.title &&
    old.body === upcoming.body;
  if (isSame) return old;
  const time = later(startOfDay(upcoming.on, time_zone), ALERT_HOUR * HOUR_MS);
  return {...upcoming, time_zone, fire_at: time.toISOString()};
}

/** Call it after each edit and sync, and when the app opens. */
export function planAlerts(
  replica: Replica,
  ledger: AlertLedger,
  moment: Moment,
): AlertPlan {
  // Half a download can make a job that was done look overdue.
  if (replica.is_downloading)
    return {ledger, cancel: [], raise: [], schedule: []};

  const today = todayOf(moment);
  const now = moment.now.toISOString();
  const raised = new Map(Object.entries(ledger.raised));
  const pending = new Map<string, ScheduledAlert>();
  for (const [key, alert] of Object.entries(ledger.scheduled)) {
    if (alert.fire_at > now) pending.set(key, alert);
    else raised.set(key, {links: alert.links, basis: alert.basis});
  }
  const hasFired = pending.size < Object.keys(ledger.scheduled).length;

  const cancel: string[] = [];
  const raise: Reminder[] = [];
  const upcoming: UpcomingReminder[] = [];
  const intervalIds = new Set<string>();
  for (const vehicle of listVehicles(replica)) {
    const {summary, ahead} = outlookOf(vehicle, replica.preferences, today);
    const {send, withdraw} = decideReminders(
      vehicle,
      summary,
      replica.preferences,
      today,
      key => raised.get(key)?.basis,
    );
    raise.push(...send);
    cancel.push(...withdraw);
    upcoming.push(...ahead);
    for (const {id} of vehicle.intervals) intervalIds.add(id);
  }
  for (const [key, {links}] of raised)
    if (!intervalIds.has(links.interval_id)) cancel.push(key);
  for (const key of cancel) raised.delete(key);
  for (const {event_key, links, basis} of raise)
    raised.set(event_key, {links, basis});

  const scheduled = new Map(
    upcoming
      .filter(({event_key}) => !raised.has(event_key))
      .sort(
        (a, b) =>
          compareText(a.on, b.on) || compareText(a.event_key, b.event_key),
      )
      .slice(0, MAX_SCHEDULED_ALERTS)
      .map(each => [
        each.event_key,
        toScheduled(each, pending.get(each.event_key), moment.timeZone),
      ]),
  );
  for (const [key, alert] of pending)
    if (scheduled.get(key) !== alert) cancel.push(key);
  const schedule = [...scheduled.values()].filter(
    alert => pending.get(alert.event_key) !== alert,
  );

  const isChanged =
    hasFired || cancel.length + raise.length + schedule.length > 0;
  return {
    ledger: isChanged
      ? {
          raised: Object.fromEntries(raised),
          scheduled: Object.fromEntries(scheduled),
        }
      : ledger,
    cancel,
    raise,
    schedule,
  };
}
