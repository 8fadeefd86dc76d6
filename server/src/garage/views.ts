import type {MileageLog, Service, Vehicle} from '@vms/core/api/garageViews';
import {dialMiles} from '@vms/core/garage/dial';
import type {IntervalStatus} from '@vms/core/garage/due';
import {
  DEFAULT_PREFERENCES,
  readingOf,
  type Change,
  type Reading,
  type Warnings,
} from '@vms/core/garage/records';
import type {VehicleSummary} from '@vms/core/garage/summary';
import {notFound} from '../http/refusal';
import type {LoadedVehicle} from './loadVehicle';

export function vehicleView(
  user_id: string,
  {vehicle, summary}: LoadedVehicle,
): Vehicle {
  const {kind, updated_at, ...details} = vehicle.record;
  const {odometer_mi, dial_mi, last_reading_on, miles_per_day} = summary;
  return {
    ...details,
    user_id,
    odometer_mi,
    dial_mi,
    last_reading_on,
    miles_per_day,
  };
}

export function mileageView(record: Change, swaps: Reading[]): MileageLog {
  const reading = readingOf(record);
  if (!reading) throw notFound();
  const {kind, updated_at, timing, ...details} = reading;
  return {...details, dial_mi: dialMiles(swaps, reading)};
}

export function intervalView(
  {intervals}: VehicleSummary,
  id: string,
): IntervalStatus {
  const interval = intervals.find(each => each.id === id);
  if (!interval) throw notFound();
  return interval;
}

export function serviceView(record: Change | undefined): Service {
  if (record?.kind !== 'service') throw notFound();
  const {kind, updated_at, timing, logged_at, ...details} = record;
  return details;
}

export function warningsView(record: Change | undefined): Warnings {
  const {days_ahead, miles_ahead} =
    record?.kind === 'preferences' ? record : DEFAULT_PREFERENCES;
  return {days_ahead, miles_ahead};
}
