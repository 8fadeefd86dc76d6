import type {Day} from '../calendar';
import {currentOffset} from './dial';
import {
  byUrgency,
  intervalStatus,
  type Driving,
  type IntervalStatus,
} from './due';
import {paceOn} from './forecast';
import {latestReading} from './readingLog';
import type {VehicleData, Warnings} from './records';

export interface VehicleSummary extends Driving {
  /** What the dashboard shows. It differs from `odometer_mi` once the odometer is replaced. */
  dial_mi: number;
  miles_per_day: number;
  /** Most urgent first. */
  intervals: IntervalStatus[];
}

/** A vehicle as it stands today. The cost does not depend on how many readings it has. */
export function summarize(
  vehicle: VehicleData,
  warnings: Warnings,
  today: Day,
): VehicleSummary {
  const latest = latestReading(vehicle.months);
  const driving: Driving = {
    odometer_mi: latest?.odometer_mi ?? 0,
    last_reading_on: latest?.logged_on ?? today,
    pace: paceOn(vehicle.months, today),
  };
  return {
    ...driving,
    dial_mi: driving.odometer_mi - currentOffset(vehicle.swaps),
    miles_per_day: driving.pace.miles / driving.pace.days,
    intervals: vehicle.intervals
      .map(each => intervalStatus(each, vehicle, driving, warnings, today))
      .sort(byUrgency),
  };
}
