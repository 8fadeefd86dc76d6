import Joi from 'joi';
import type {Day} from '../calendar';
import {DUE_STATES, type IntervalStatus} from '../garage/due';
import type {LikelyRange} from '../garage/likelyRange';
import type {
  Reading,
  ServiceRecord,
  VehicleRecord,
  Warnings,
} from '../garage/records';
import {day, id, instant, integer, oneOf, shape} from './fields';
import {
  intervalFields,
  miles,
  note,
  serviceFields,
  vehicleFields,
  warningFields,
} from './garageInput';

export interface Vehicle extends Omit<VehicleRecord, 'kind' | 'updated_at'> {
  user_id: string;
  /** True mileage, from the latest reading. */
  odometer_mi: number;
  dial_mi: number;
  last_reading_on: Day;
  miles_per_day: number;
}

export interface MileageLog extends Omit<
  Reading,
  'kind' | 'updated_at' | 'timing'
> {
  dial_mi: number;
}

export type Service = Omit<
  ServiceRecord,
  'kind' | 'updated_at' | 'timing' | 'logged_at'
>;

export const vehicle = shape<Vehicle>({
  id,
  user_id: id,
  ...vehicleFields,
  created_at: instant,
  odometer_mi: miles,
  dial_mi: integer,
  last_reading_on: day,
  miles_per_day: Joi.number(),
});

export const mileageLog = shape<MileageLog>({
  id,
  vehicle_id: id,
  odometer_mi: miles,
  dial_mi: integer,
  new_dial_mi: miles.allow(null),
  note,
  logged_at: instant,
  logged_on: day,
  source: oneOf(['log', 'import', 'service']),
});

const progress = Joi.number().min(0).max(1).allow(null);

export const serviceInterval = shape<IntervalStatus>({
  id,
  vehicle_id: id,
  ...intervalFields,
  cycle_key: Joi.string(),
  last_done_mi: miles,
  last_done_on: day,
  is_last_done_known: Joi.boolean(),
  state: oneOf(DUE_STATES),
  is_due: Joi.boolean(),
  due_reason: oneOf(['miles', 'date']).allow(null),
  due_mi: integer.allow(null),
  due_on: day.allow(null),
  miles_left: integer.allow(null),
  days_left: integer.allow(null),
  progress_by_miles: progress,
  progress_by_time: progress,
  remind_mi: integer.allow(null),
  remind_on: day.allow(null),
  mileage_due_on: day.allow(null),
  estimated_due_on: day.allow(null),
  saving_due_on: day,
});

export const service = shape<Service>({
  id,
  vehicle_id: id,
  ...serviceFields,
  odometer_mi: miles.allow(null),
});

export interface IntervalForecast {
  estimated_due_on: Day | null;
  /** Null unless the date is far off and depends on how much the car is driven. */
  likely_range: LikelyRange | null;
}

export const intervalForecast = shape<IntervalForecast>({
  estimated_due_on: day.allow(null),
  likely_range: shape<LikelyRange>({earliest: day, latest: day}).allow(null),
});

export const warnings = shape<Warnings>(warningFields);
