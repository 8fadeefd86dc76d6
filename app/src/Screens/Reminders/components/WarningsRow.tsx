import {warningFields} from '@vms/core/api/garageInput';
import {shape} from '@vms/core/api/fields';
import type {Warnings} from '@vms/core/garage/records';
import {milesText} from '@vms/core/garage/wording';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import FormSheet from '../../../Components/FormSheet';
import ListRow from '../../../Components/ListRow';
import TextField from '../../../Components/TextField';
import {useForm} from '../../../hooks/useForm';
import {useAppSelector} from '../../../redux/hooks';
import {editGarage} from '../../../service/garage/edit';
import FieldPair from '../../Vehicles/components/FieldPair';
import MilesField from '../../Vehicles/components/MilesField';

const bothWarnings = shape<Warnings>(warningFields);

function WarningsSheet({
  days_ahead,
  miles_ahead,
  onClose,
}: Warnings & {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const form = useForm({
    initialValues: {
      days_ahead: String(days_ahead),
      miles_ahead: String(miles_ahead),
    },
    numbers: ['days_ahead', 'miles_ahead'],
    schema: bothWarnings,
    async onSubmit(input) {
      await editGarage(
        {type: 'change_preferences', input},
        t('alerts.warn_saved'),
      );
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('alerts.warn_me')}
      subtitle={t('alerts.warn_text')}

      onClose={onClose}>
      <FieldPair>
        <TextField
          form={form}
          name="days_ahead"
          inputMode="numeric"
          label={t('alerts.days_ahead')}
          suffix={t('alerts.days_unit')}
        />
        <MilesField
          form={form}
          name="miles_ahead"
          label={t('alerts.miles_ahead')}
        />
      </FieldPair>
    </FormSheet>
  );
}

/** How far ahead of a service the reminder comes. */
export default function WarningsRow(): ReactElement {
  const {t} = useTranslation();
  const {days_ahead, miles_ahead} = useAppSelector(
    state => state.garage.replica.preferences,
  );
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        compact
        icon="alarm-outline"
        title={t('alerts.warn_me')}
        subtitle={t('alerts.warn_summary', {
          days: t('garage.days', {count: days_ahead}),
          miles: milesText(miles_ahead),
        })}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <WarningsSheet
          days_ahead={days_ahead}
          miles_ahead={miles_ahead}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
