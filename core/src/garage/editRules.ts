import {dayInZone} from '../calendar';
import {problem, type Problem} from './problems';
import {allReadings, latestReading} from './readingLog';
import {checkReading} from './readingRules';
import {
  DEFAULT_PREFERENCES,
  MAX_INTERVALS_PER_VEHICLE,
  MAX_VEHICLES,
  readingOf,
  vehicleIdOf,
  type Change,
  type Edit,
  type GarageRecord,
  type Reading,
  type ReadingLog,
} from './records';

const EARLIEST_ZONE = 'Pacific/Kiritimati';

/** What an edit is checked against. */
export interface Surroundings {
  /** The record that it replaces. */
  old: GarageRecord | undefined;
  /** For a reading: at least its day and two readings on each side. */
  months: ReadingLog;
  /** For a new vehicle or interval: how many of its kind it joins. */
  siblings: number;
}

function keepsIdentity(change: Change, old: GarageRecord | undefined): boolean {
  if (
    (change.id === DEFAULT_PREFERENCES.id) !==
    (change.kind === 'preferences')
  )
    return false;
  if (!old) {
    const ownsItself = change.kind === 'vehicle' || change.kind === 'removal';
    return ownsItself || vehicleIdOf(change) !== change.id;
  }
  return (
    (change.kind === old.kind || change.kind === 'removal') &&
    vehicleIdOf(change) === vehicleIdOf(old)
  );
}

function checkRoom({kind}: Change, siblings: number): Problem | null {
  if (kind === 'vehicle' && siblings >= MAX_VEHICLES) {
    const message = `An account holds up to ${MAX_VEHICLES} vehicles.`;
    return problem('garage_full', {message});
  }
  if (kind === 'interval' && siblings >= MAX_INTERVALS_PER_VEHICLE) {
    const message = `A vehicle holds up to ${MAX_INTERVALS_PER_VEHICLE} intervals.`;
    return problem('garage_full', {message});
  }
  return null;
}

const isUnmoved = (reading: Reading, old: Reading | undefined): boolean =>
  reading.odometer_mi === old?.odometer_mi &&
  reading.logged_on === old.logged_on &&
  reading.logged_at === old.logged_at;

/** The rules that every edit passes, on the phone that makes it and again on the server. */
export function checkEdit(
  {change, confirm_jump = false}: Edit,
  {old, months, siblings}: Surroundings,
  now: Date,
): Problem | null {
  if (!keepsIdentity(change, old)) {
    const message = 'That id belongs to another record.';
    return problem('invalid_request', {field: 'id', message});
  }
  if (change.kind === 'removal') {
    const isOnlyReading =
      old?.kind === 'reading' && allReadings(months.slice(-2)).length === 1;
    return isOnlyReading ? problem('only_reading') : null;
  }

  const reading = readingOf(change);
  if (!reading) return old ? null : checkRoom(change, siblings);
  if (isUnmoved(reading, readingOf(old))) return null;
  // A phone that is travelling may be a day ahead of its account, and one with a slow clock is behind its own log.
  const isFuture =
    reading.logged_on > dayInZone(now, EARLIEST_ZONE) &&
    reading.logged_on > (latestReading(months)?.logged_on ?? '');
  if (isFuture) return problem('future_date');
  return checkReading(months, reading, readingOf(old), confirm_jump);
}
