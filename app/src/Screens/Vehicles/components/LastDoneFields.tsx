import type {IntervalChange} from '@vms/core/api/garageInput';
import type {VehicleData} from '@vms/core/garage/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import DateField from '../../../Components/DateField';
import Field from '../../../Components/Field';
import Segments from '../../../Components/Segments';
import type {Form} from '../../../hooks/useForm';
import {useToday} from '../../../hooks/useToday';
import MilesField from './MilesField';

export interface LastDoneValues {
  last_done: 'known' | 'unknown';
  last_done_on: string;
  last_done_mi: string;
}

/** The part of an interval that these fields fill. Whatever is blank is unknown. */
export function lastDoneOf(
  fields: Record<keyof LastDoneValues, unknown>,
): Record<
  keyof Pick<IntervalChange, 'last_done_on' | 'last_done_mi'>,
  unknown
> {
  const isKnown = fields.last_done === 'known';
  return {
    last_done_on: (isKnown && fields.last_done_on) || null,
    last_done_mi: isKnown ? (fields.last_done_mi ?? null) : null,
  };
}

interface Props<Values> {
  form: Form<Values>;
  vehicle: VehicleData;
  label: string;
}

export default function LastDoneFields<Values extends LastDoneValues>({
  form,
  vehicle,
  label,
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const isKnown = form.values.last_done === 'known';
  return (
    <>
      <Field
        label={label}
        hint={t(isKnown ? 'intervals.known_hint' : 'intervals.unknown_hint')}>
        <Segments
          label={label}
          options={[
            {value: 'unknown', label: t('intervals.unknown')},
            {value: 'known', label: t('intervals.known')},
          ]}
          value={isKnown ? 'known' : 'unknown'}
          onChange={value => form.setFieldValue('last_done', value)}
        />
      </Field>
      {isKnown && (
        <>
          <DateField
            form={form}
            name="last_done_on"
            label={t('intervals.last_done_on')}
            max={today}
          />
          <MilesField
            form={form}
            name="last_done_mi"
            label={t('intervals.last_done_mi')}
            hint={
              vehicle.swaps.length > 0
                ? t('intervals.true_miles_hint')
                : undefined
            }
          />
        </>
      )}
    </>
  );
}
