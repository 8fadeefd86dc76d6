import Joi from 'joi';
import type {Day} from '../calendar';
import {MAX_ODOMETER_MI, type Warnings} from '../garage/records';
import {
  day,
  id,
  instant,
  integer,
  listOf,
  optionalText,
  shape,
  text,
} from './fields';

export const MAX_INTERVALS_PER_SERVICE = 30;
export const MAX_COST_CENTS = 100_000_000;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_SHOP_LENGTH = 120;
/** Room for the names of all the intervals of one visit. */
export const MAX_SERVICE_NAME_LENGTH = 2_500;

export const miles = integer.min(0).max(MAX_ODOMETER_MI);
export const note = optionalText(MAX_NOTE_LENGTH);
const cents = integer.min(0).max(MAX_COST_CENTS);

export const vehicleFields = {
  make: text(60),
  model: text(60),
  year: integer.min(1886).max(2100),
  nickname: optionalText(60),
};

export const intervalFields = {
  service_type: text(80),
  every_mi: integer.min(1).max(1_000_000).allow(null),
  every_months: integer.min(1).max(600).allow(null),
  warn_mi: integer.min(0).max(1_000_000).allow(null),
  est_cost_cents: cents,
  last_done_mi: miles.allow(null),
  last_done_on: day.allow(null),
};

export const serviceFields = {
  interval_ids: listOf(id).max(MAX_INTERVALS_PER_SERVICE).unique(),
  service_type: text(MAX_SERVICE_NAME_LENGTH),
  done_on: day,
  odometer_mi: miles,
  cost_cents: cents.allow(null),
  note,
  shop: optionalText(MAX_SHOP_LENGTH),
  payment_id: id.allow(null),
};

export const warningFields = {
  days_ahead: integer.min(0).max(365),
  miles_ahead: integer.min(0).max(10_000),
};

function optional<Key extends string>(
  fields: Record<Key, Joi.Schema>,
): Record<Key, Joi.Schema> {
  const entries = Object.entries<Joi.Schema>(fields);
  return Object.fromEntries(
    entries.map(([key, schema]) => [key, schema.optional()]),
  ) as Record<Key, Joi.Schema>;
}

interface VehicleDetails {
  make?: string;
  model?: string;
  year?: number;
  nickname?: string | null;
}

export interface VehicleChange extends VehicleDetails {
  /** Logged as a reading, unless it is the odometer already. */
  odometer_mi?: number;
  confirm_jump?: boolean;
}

export interface NewVehicle extends VehicleDetails {
  id?: string;
  make: string;
  model: string;
  year: number;
  /** The first reading, taken now unless `logged_at` says otherwise. */
  odometer_mi: number;
  logged_at?: string;
}

const timeOrDay = Joi.alternatives(instant, day).messages({
  'alternatives.match':
    '{{#label}} must be a time such as 2027-01-31T14:00:00Z, or a date',
});

export const vehicleChange = shape<VehicleChange>(
  optional({...vehicleFields, odometer_mi: miles, confirm_jump: Joi.boolean()}),
);
export const newVehicle = shape<NewVehicle>({
  ...vehicleFields,
  ...optional({id, nickname: vehicleFields.nickname, logged_at: timeOrDay}),
  odometer_mi: miles,
});

export interface ReadingChange {
  /** What the dial showed. */
  odometer_mi?: number;
  /** A time or a day, or else `logged_on`. With neither, a new reading is taken now. */
  logged_at?: string;
  logged_on?: Day;
  /** The odometer was replaced: `odometer_mi` is the old dial and this the new one. */
  new_dial_mi?: number | null;
  note?: string | null;
  confirm_jump?: boolean;
}

export interface NewReading extends ReadingChange {
  id?: string;
  odometer_mi: number;
}

const readingKeys = optional({
  odometer_mi: miles,
  logged_at: timeOrDay,
  logged_on: day,
  new_dial_mi: miles.allow(null),
  note,
  confirm_jump: Joi.boolean(),
});
export const readingChange = shape<ReadingChange>(readingKeys).oxor(
  'logged_at',
  'logged_on',
);
export const newReading = shape<NewReading>({
  ...readingKeys,
  id: id.optional(),
  odometer_mi: miles,
}).oxor('logged_at', 'logged_on');

export interface IntervalChange {
  service_type?: string;
  every_mi?: number | null;
  every_months?: number | null;
  warn_mi?: number | null;
  est_cost_cents?: number;
  /** True mileage. Leave either out if it is not known. */
  last_done_mi?: number | null;
  last_done_on?: Day | null;
}

export interface NewInterval extends IntervalChange {
  id?: string;
  service_type: string;
}

export const intervalChange = shape<IntervalChange>(optional(intervalFields));
export const newInterval = shape<NewInterval>({
  ...optional({...intervalFields, id}),
  service_type: intervalFields.service_type,
});

export interface ServiceChange {
  interval_ids?: string[];
  /** The intervals' names, unless it is given. */
  service_type?: string;
  done_on?: Day;
  /** What the dial showed. */
  odometer_mi?: number;
  cost_cents?: number | null;
  note?: string | null;
  shop?: string | null;
  payment_id?: string | null;
  confirm_jump?: boolean;
}

export interface NewService extends ServiceChange {
  id?: string;
  done_on: Day;
  odometer_mi: number;
}

const serviceKeys = optional({...serviceFields, confirm_jump: Joi.boolean()});
export const serviceChange = shape<ServiceChange>(serviceKeys);
export const newService = shape<NewService>({
  ...serviceKeys,
  id: id.optional(),
  done_on: day,
  odometer_mi: miles,
});

export const warningsChange = shape<Partial<Warnings>>(optional(warningFields));
