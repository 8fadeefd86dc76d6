import type {Plan} from '@vms/core/api/plan';
import {formatMoney} from '@vms/core/money';
import {isRiseWaiting} from '@vms/core/savings/amount';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../Components/Notice';
import PromptCard from '../../../Components/PromptCard';
import {useOffline} from '../../../hooks/useOffline';
import {formatDay} from '../../../lib/dates';
import {usePlanAction} from '../usePlanAction';

export default function PlanNotices({plan}: {plan: Plan}): ReactElement {
  const {t} = useTranslation();
  const offline = useOffline();
  const {computed_cents, next_charge} = plan;
  const amount = formatMoney(computed_cents);
  const confirmRise = usePlanAction(
    {monthly_cents: computed_cents, is_override: false},
    t('plan.saved'),
  );

  return (
    <>
      {offline && (
        <Notice tone="danger" icon="cloud-offline" text={t('plan.offline')} />
      )}
      {next_charge.is_retry && (
        <Notice
          tone="warning"
          text={t('plan.retry_text', {day: formatDay(next_charge.on)})}
        />
      )}
      {isRiseWaiting(plan, computed_cents) && (
        <PromptCard
          icon="trending-up-outline"
          tone="violet"
          title={t('plan.rise_title', {amount})}
          text={t('plan.rise_text', {
            amount: formatMoney(next_charge.amount_cents),
          })}
          action={{label: t('plan.rise_confirm', {amount}), ...confirmRise}}
        />
      )}
    </>
  );
}
