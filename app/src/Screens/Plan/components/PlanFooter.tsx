import type {Plan} from '@vms/core/api/plan';
import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import Text from '../../../Components/Text';
import {formatDay} from '../../../lib/dates';
import {stageOf} from '../usePlan';
import {usePlanAction} from '../usePlanAction';

/** The plan's one main action. It states the amount and day that a tap agrees to. */
export default function PlanFooter({
  plan,
  onChooseAmount,
}: {
  plan: Plan;
  onChooseAmount(): void;
}): ReactElement {
  const {t} = useTranslation();
  const start = usePlanAction(
    {status: 'active', monthly_cents: plan.computed_cents, is_override: false},
    t('plan.started'),
  );
  const pause = usePlanAction({status: 'paused'}, t('plan.paused'));
  const resume = usePlanAction({status: 'active'}, t('plan.resumed'));
  const state = stageOf(plan);
  const amount = formatMoney(plan.next_charge.amount_cents);
  const day = formatDay(plan.next_charge.on);

  if (state === 'active')
    return <Button kind="secondary" label={t('plan.pause')} {...pause} />;
  if (state === 'new' && plan.computed_cents === 0) {
    return (
      <Button
        label={t('plan.choose_amount')}
        disabled={start.disabled}
        onPress={onChooseAmount}
      />
    );
  }
  const isNew = state === 'new';
  return (
    <>
      <Text variant="meta" center>
        {t(isNew ? 'plan.first_charge' : 'plan.resume_charge', {amount, day})}
      </Text>
      <Button
        label={isNew ? t('plan.start', {amount}) : t('plan.resume')}
        {...(isNew ? start : resume)}
      />
    </>
  );
}
