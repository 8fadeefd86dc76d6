import {useNavigation} from '@react-navigation/native';
import type {Plan} from '@vms/core/api/plan';
import {formatMoney} from '@vms/core/money';
import {isRiseWaiting} from '@vms/core/savings/amount';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Card from '../../../Components/Card';
import ListRow from '../../../Components/ListRow';
import {t} from '../../../i18n';
import {formatDay} from '../../../lib/dates';
import {stageOf, usePlan} from '../usePlan';
import MonthProgress from './MonthProgress';

function summary(plan: Plan): string {
  const {computed_cents, next_charge} = plan;
  const needed = {amount: formatMoney(computed_cents)};
  const next = {
    amount: formatMoney(next_charge.amount_cents),
    day: formatDay(next_charge.on),
  };
  const state = stageOf(plan);
  if (state === 'new')
    return computed_cents > 0
      ? t('plan.card_ready', needed)
      : t('plan.card_invite');
  if (state === 'paused') return t('plan.state_paused');
  if (next_charge.is_retry) return t('plan.card_retry', next);
  if (isRiseWaiting(plan, computed_cents)) return t('plan.card_rise', needed);
  return next_charge.amount_cents > 0
    ? t('plan.card_next', next)
    : t('plan.card_covered');
}

/** This month's saving against the goal. Until the plan is known, it is only the way there. */
export default function PlanCard(): ReactElement {
  const navigation = useNavigation();
  const plan = usePlan().currentData;
  return (
    <Card flush>
      <ListRow
        icon="trending-up-outline"
        tone={plan?.next_charge.is_retry ? 'warning' : 'violet'}
        title={t('plan.title')}
        subtitle={plan && summary(plan)}
        onPress={() => navigation.navigate('Plan')}
      />
      {plan && <MonthProgress plan={plan} style={styles.progress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: {paddingHorizontal: 14, paddingBottom: 14},
});
