import {changePlan, type Plan} from '@vms/core/api/plan';
import {centsToDecimal, formatMoney} from '@vms/core/money';
import {MIN_OVERRIDE_CENTS} from '@vms/core/savings/amount';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import FormSheet from '../../../Components/FormSheet';
import MoneyField from '../../../Components/MoneyField';
import Row from '../../../Components/Row';
import TestMoneyLabel from '../../../Components/TestMoneyLabel';
import {useForm} from '../../../hooks/useForm';
import {formatDay} from '../../../lib/dates';
import {centsIn} from '../../../lib/readForm';
import {savePlan} from '../../../service/plan';
import {toast} from '../../../service/toast';
import {useWallet} from '../../../service/wallet';
import SavedCard from '../../Wallet/components/SavedCard';
import {stageOf} from '../usePlan';
import {usePlanAction} from '../usePlanAction';

const schema = changePlan.body?.fork('monthly_cents', cents =>
  cents.required(),
);

/** For a plan that has not started, saving an amount starts it, and the button says so. */
export default function AmountSheet({
  plan,
  onClose,
}: {
  plan: Plan;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const hasNoCard = useWallet().data?.card === null;
  const {is_override, computed_cents, next_charge} = plan;
  const isNew = stageOf(plan) === 'new';
  const form = useForm({
    initialValues: {
      monthly_cents: is_override
        ? centsToDecimal(next_charge.amount_cents)
        : '',
    },
    money: ['monthly_cents'],
    schema,
    toBody: fields => ({...fields, is_override: true}),
    async onSubmit(change) {
      await savePlan(change);
      toast.success(t(isNew ? 'plan.started' : 'plan.saved'));
      onClose();
    },
  });
  const backToComputed = usePlanAction(
    {monthly_cents: computed_cents, is_override: false},
    t('plan.saved'),
    onClose,
  );
  const amount = formatMoney(centsIn(form.values.monthly_cents) ?? 0);

  return (
    <FormSheet
      title={t('plan.monthly_amount')}
      subtitle={
        isNew
          ? t('plan.first_charge', {day: formatDay(next_charge.on)})
          : undefined
      }
      form={form}
      submit={isNew ? {label: t('plan.start', {amount})} : undefined}
      onClose={onClose}>
      <MoneyField
        large
        form={form}
        name="monthly_cents"
        label={t('plan.amount_field')}
        hint={t('plan.amount_hint', {min: formatMoney(MIN_OVERRIDE_CENTS)})}
      />
      <Row>
        <TestMoneyLabel />
      </Row>
      {hasNoCard && <SavedCard />}
      {is_override && computed_cents > 0 && (
        <Button
          kind="link"
          label={t('plan.use_calculated', {
            amount: formatMoney(computed_cents),
          })}
          {...backToComputed}
        />
      )}
    </FormSheet>
  );
}
