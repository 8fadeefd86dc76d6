import type Joi from 'joi';
import {
  TIMINGS,
  type Change,
  type IntervalRecord,
  type PreferencesRecord,
  type Reading,
  type Removal,
  type ServiceRecord,
  type VehicleRecord,
} from '../garage/records';
import {day, id, instant, oneOf, shape} from './fields';
import {
  intervalFields,
  miles,
  note,
  serviceFields,
  vehicleFields,
  warningFields,
} from './garageInput';

const stamped = (
  kind: Change['kind'],
): Record<'kind' | 'id' | 'updated_at', Joi.Schema> => ({
  kind: oneOf([kind]),
  id,
  updated_at: instant,
});

const timeFields = {logged_at: instant, timing: oneOf(TIMINGS)};

/** The records as they are stored and synced, by kind. */
export const changeSchemas: Record<Change['kind'], Joi.ObjectSchema> = {
  vehicle: shape<VehicleRecord>({
    ...stamped('vehicle'),
    ...vehicleFields,
    created_at: instant,
  }),
  reading: shape<Reading>({
    ...stamped('reading'),
    ...timeFields,
    vehicle_id: id,
    odometer_mi: miles,
    logged_on: day,
    source: oneOf(['log', 'import']),
    new_dial_mi: miles.allow(null),
    note,
  }),
  interval: shape<IntervalRecord>({
    ...stamped('interval'),
    ...intervalFields,
    vehicle_id: id,
    added_on: day,
  }).custom((interval: IntervalRecord, helpers) =>
    interval.every_mi || interval.every_months
      ? interval
      : helpers.message({custom: 'An interval needs miles, months or both.'}),
  ),
  service: shape<ServiceRecord>({
    ...stamped('service'),
    ...timeFields,
    ...serviceFields,
    vehicle_id: id,
    odometer_mi: miles.allow(null),
  }),
  preferences: shape<PreferencesRecord>({
    ...stamped('preferences'),
    ...warningFields,
  }),
  removal: shape<Removal>({...stamped('removal'), vehicle_id: id}),
};
