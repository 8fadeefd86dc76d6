import {newReading, type NewReading} from '@vms/core/api/garageInput';
import {dialMiles} from '@vms/core/garage/dial';
import {
  vehicleName,
  type Reading,
  type VehicleData,
} from '@vms/core/garage/records';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import Button from '../../../Components/Button';
import DateField from '../../../Components/DateField';
import FormFailure from '../../../Components/FormFailure';
import Sheet from '../../../Components/Sheet';
import Text from '../../../Components/Text';
import TextField from '../../../Components/TextField';
import {useForm} from '../../../hooks/useForm';
import {useToday} from '../../../hooks/useToday';
import {readForm, type FormRules} from '../../../lib/readForm';
import {useOdometerSave, type OdometerAction} from '../useOdometerSave';
import {asTyped} from '../wording';
import MilesField from './MilesField';
import OdometerField from './OdometerField';
import RemoveButton from './RemoveButton';

interface Props {
  vehicle: VehicleData;
  /** The reading to correct. Without one, the sheet logs a new reading. */
  reading?: Reading;
  /** Records a replaced odometer. */
  isSwap?: boolean;
  /** The server refused `reading`, so it is discarded rather than deleted. */
  isRefused?: boolean;
  onClose(): void;
}

type Values = Record<
  'odometer_mi' | 'new_dial_mi' | 'logged_on' | 'note',
  string
>;

const swapReading = newReading.fork('new_dial_mi', key => key.required());

export default function ReadingSheet({
  vehicle,
  reading,
  isSwap = reading?.new_dial_mi != null,
  isRefused,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {save, jumpDialog} = useOdometerSave();
  const odometer = useRef<TextInput>(null);
  const [obstacle, setObstacle] = useState<Reading>();

  const rules: FormRules<Values, NewReading> = {
    numbers: ['odometer_mi', 'new_dial_mi'],
    schema: isSwap ? swapReading : newReading,
    toBody: fields => ({...fields, note: fields.note || null}),
  };
  const toAction = (input: NewReading): OdometerAction =>
    reading
      ? {type: 'change_reading', id: reading.id, input}
      : {type: 'add_reading', vehicle_id: vehicle.record.id, input};
  const form = useForm<Values, NewReading>({
    ...rules,
    initialValues: {
      odometer_mi: asTyped(reading && dialMiles(vehicle.swaps, reading)),
      new_dial_mi: asTyped(reading?.new_dial_mi),
      logged_on: reading?.logged_on ?? today,
      note: reading?.note ?? '',
    },
    refusalFields: {future_date: 'logged_on'},
    async onSubmit(input) {
      if (await save(toAction(input), t('mileage.saved'))) onClose();
    },
  });
  const {logged_on, odometer_mi} = readForm(form.values, rules).body;

  return (
    <Sheet
      title={t(
        isSwap ? 'mileage.swap' : reading ? 'mileage.correct' : 'mileage.log',
      )}
      subtitle={vehicleName(vehicle.record)}
      dirty={form.dirty}
      onOpened={() => !reading && !form.dirty && odometer.current?.focus()}
      onClose={onClose}>
      {isSwap && <Text>{t('mileage.swap_text')}</Text>}
      <OdometerField
        large={!isSwap}
        ref={odometer}
        form={form}
        name="odometer_mi"
        label={t(isSwap ? 'mileage.old_dial' : 'mileage.odometer')}
        vehicle={vehicle}
        action={toAction({logged_on, odometer_mi})}
        onCorrect={setObstacle}
        onSubmitEditing={form.submit}
      />
      {isSwap && (
        <MilesField
          form={form}
          name="new_dial_mi"
          label={t('mileage.new_dial')}
        />
      )}
      <DateField
        form={form}
        name="logged_on"
        label={t('garage.date')}
        max={today}
      />
      {reading && (
        <TextField form={form} name="note" label={t('garage.note')} />
      )}
      <FormFailure form={form} />
      <Button
        label={t('mileage.save')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      {reading && !isRefused && reading.source !== 'service' && (
        <RemoveButton
          kind="reading"
          id={reading.id}
          label={t('mileage.delete')}
          question={t('mileage.delete_question')}
          consequence={t('mileage.delete_text')}
          done={t('mileage.deleted')}
          onRemoved={onClose}
        />
      )}
      {reading?.source === 'service' && (
        <Text variant="meta">{t('mileage.service_reading')}</Text>
      )}
      {jumpDialog(form.submit)}
      {obstacle && (
        <ReadingSheet
          vehicle={vehicle}
          reading={obstacle}
          onClose={() => {
            setObstacle(undefined);
            void form.validateForm();
          }}
        />
      )}
    </Sheet>
  );
}
