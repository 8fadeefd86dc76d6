import {newInterval, type NewInterval} from '@vms/core/api/garageInput';
import {suggestedWarning} from '@vms/core/garage/due';
import type {IntervalRecord, VehicleData} from '@vms/core/garage/records';
import {centsToDecimal} from '@vms/core/money';
import {useForm, type Form} from '../../hooks/useForm';
import {t} from '../../i18n';
import {askForAlerts} from '../../service/alerts';
import {editGarage} from '../../service/garage/edit';
import {currentReplica} from '../../service/garage/sync';
import {lastDoneOf, type LastDoneValues} from './components/LastDoneFields';
import {asTyped} from './wording';

type Schedule = Record<
  'service_type' | 'every_mi' | 'every_months' | 'est_cost_cents',
  string
>;
export interface IntervalValues extends Schedule, LastDoneValues {
  warn_mi: string;
}

export function scheduleValues(
  interval: Partial<IntervalRecord> = {},
): Schedule {
  const {service_type = '', every_mi, every_months, est_cost_cents} = interval;
  return {
    service_type,
    every_mi: asTyped(every_mi),
    every_months: asTyped(every_months),
    est_cost_cents: est_cost_cents ? centsToDecimal(est_cost_cents) : '',
  };
}

/** What the warning field is filled with for an interval of these miles: nothing, unless it is a short one. */
export function warningFor(typedMiles: string): string {
  const miles = Number(typedMiles.replace(/\D/g, ''));
  const {miles_ahead} = currentReplica().preferences;
  return asTyped(miles ? suggestedWarning(miles, miles_ahead) : null);
}

export function useIntervalForm(
  vehicle: VehicleData,
  record: IntervalRecord | undefined,
  onSaved: () => void,
): Form<IntervalValues> {
  const isKnown = (record?.last_done_on ?? record?.last_done_mi) != null;
  return useForm<IntervalValues, NewInterval>({
    initialValues: {
      ...scheduleValues(record),
      last_done: isKnown ? 'known' : 'unknown',
      last_done_on: record?.last_done_on ?? '',
      last_done_mi: asTyped(record?.last_done_mi),
      warn_mi: asTyped(record?.warn_mi),
    },
    numbers: ['every_mi', 'every_months', 'last_done_mi', 'warn_mi'],
    money: ['est_cost_cents'],
    schema: newInterval,
    toBody: fields => ({
      service_type: fields.service_type,
      every_mi: fields.every_mi ?? null,
      every_months: fields.every_months ?? null,
      warn_mi: fields.every_mi ? (fields.warn_mi ?? null) : null,
      est_cost_cents: fields.est_cost_cents ?? 0,
      ...lastDoneOf(fields),
    }),
    async onSubmit(input) {
      await editGarage(
        record
          ? {type: 'change_interval', id: record.id, input}
          : {type: 'add_interval', vehicle_id: vehicle.record.id, input},
        t('intervals.saved'),
      );
      onSaved();
      void askForAlerts();
    },
  });
}
