import type {Plan} from '@vms/core/api/plan';
import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import Column from '../../../Components/Column';
import HeroCard from '../../../Components/HeroCard';
import HeroFacts from '../../../Components/HeroFacts';
import Pill from '../../../Components/Pill';
import Row from '../../../Components/Row';
import TestMoneyLabel from '../../../Components/TestMoneyLabel';
import Text from '../../../Components/Text';
import {t} from '../../../i18n';
import {formatDay} from '../../../lib/dates';
import {ordinalDay} from '../ordinalDay';
import {stageOf} from '../usePlan';
import MonthProgress from './MonthProgress';

const TONES = {new: 'neutral', active: 'success', paused: 'warning'} as const;

function amountNote({
  is_override,
  monthly_cents,
  computed_cents,
}: Plan): string {
  if (is_override)
    return t('plan.own_amount_note', {amount: formatMoney(computed_cents)});
  if (monthly_cents === null || monthly_cents === computed_cents)
    return t('plan.from_services');
  return computed_cents < monthly_cents
    ? t('plan.fallen_note', {amount: formatMoney(monthly_cents)})
    : t('plan.confirmed_note');
}

export default function PlanHero({plan}: {plan: Plan}): ReactElement {
  const state = stageOf(plan);
  const {on, amount_cents, is_retry} = plan.next_charge;
  const willCharge = state === 'active' && amount_cents > 0;

  return (
    <HeroCard>
      <Row spread wrap gap={4}>
        <Pill tone={TONES[state]} label={t(`plan.state_${state}`)} />
        <TestMoneyLabel />
      </Row>
      <Column gap={2}>
        <Row wrap gap={6} align="baseline">
          <Text testID="monthly-amount" variant="balance" color="onHero">
            {formatMoney(amount_cents)}
          </Text>
          <Text variant="rowTitle" color="onHero">
            {t('plan.a_month')}
          </Text>
        </Row>
        <Text color="onHero">{amountNote(plan)}</Text>
      </Column>
      <HeroFacts
        facts={[
          {
            label: t('plan.contribution_day'),
            value: ordinalDay(plan.contribution_day),
          },
          {
            label: t(is_retry ? 'plan.next_retry' : 'plan.next_charge'),
            value: willCharge ? formatDay(on) : t('plan.no_charge'),
          },
        ]}
      />
      <MonthProgress plan={plan} color="onHero" />
    </HeroCard>
  );
}
