import {changePlanLine, type PlanLine} from '@vms/core/api/plan';
import {centsToDecimal} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import DateField from '../../../Components/DateField';
import FormSheet from '../../../Components/FormSheet';
import MoneyField from '../../../Components/MoneyField';
import {useForm} from '../../../hooks/useForm';
import {formatDay} from '../../../lib/dates';
import {savePlanLine} from '../../../service/plan';
import {toast} from '../../../service/toast';

export default function LineSheet({
  line,
  onClose,
}: {
  line: PlanLine;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {forecast_due_on} = line;
  const form = useForm({
    initialValues: {
      est_cost_cents: centsToDecimal(line.est_cost_cents),
      due_on: line.due_on,
    },
    money: ['est_cost_cents'],
    schema: changePlanLine.body?.fork('est_cost_cents', cost =>
      cost.required(),
    ),
    // The expected date is not pinned, so that it goes on following the mileage.
    toBody: fields => ({
      ...fields,
      due_on: fields.due_on === forecast_due_on ? null : fields.due_on,
    }),
    async onSubmit({est_cost_cents, due_on}) {
      // An untouched cost is left out, lest it undo an edit made on another phone.
      const isNewCost = est_cost_cents !== line.est_cost_cents;
      await savePlanLine(line.interval_id, {
        due_on,
        ...(isNewCost && {est_cost_cents}),
      });
      toast.success(t('plan.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={line.service_type}
      subtitle={line.vehicle_name}
      form={form}
      onClose={onClose}>
      <MoneyField
        form={form}
        name="est_cost_cents"
        label={t('plan.cost')}
        hint={t('plan.cost_hint')}
      />
      <DateField
        form={form}
        name="due_on"
        label={t('plan.due')}
        hint={t('plan.due_hint', {day: formatDay(forecast_due_on)})}
      />
      {form.values.due_on !== forecast_due_on && (
        <Button
          kind="link"
          label={t('plan.use_forecast')}
          onPress={() => form.setFieldValue('due_on', forecast_due_on)}
        />
      )}
    </FormSheet>
  );
}
