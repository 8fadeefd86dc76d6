import {changePlan, type Plan} from '@vms/core/api/plan';
import {LAST_CONTRIBUTION_DAY as last} from '@vms/core/savings/schedule';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import FormSheet from '../../../Components/FormSheet';
import TextField from '../../../Components/TextField';
import {useForm} from '../../../hooks/useForm';
import {savePlan} from '../../../service/plan';
import {toast} from '../../../service/toast';

const schema = changePlan.body?.fork('contribution_day', day => day.required());

export default function DaySheet({
  plan,
  onClose,
}: {
  plan: Plan;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const form = useForm({
    initialValues: {contribution_day: String(plan.contribution_day)},
    numbers: ['contribution_day'],
    schema,
    messages: {contribution_day: t('plan.day_range', {last})},
    async onSubmit(change) {
      await savePlan(change);
      toast.success(t('plan.saved'));
      onClose();
    },
  });
  return (
    <FormSheet title={t('plan.contribution_day')} form={form} onClose={onClose}>
      <TextField
        large
        selectTextOnFocus
        form={form}
        name="contribution_day"
        label={t('plan.day_field')}
        hint={t('plan.day_hint', {last})}
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
