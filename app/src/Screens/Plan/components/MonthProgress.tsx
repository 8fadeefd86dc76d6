import type {Plan} from '@vms/core/api/plan';
import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import Column from '../../../Components/Column';
import ProgressBar from '../../../Components/ProgressBar';
import Text from '../../../Components/Text';
import {stageOf} from '../usePlan';

/** Draws nothing for a month that has no goal. */
export default function MonthProgress({
  plan,
  color,
  style,
}: {
  plan: Plan;
  color?: 'onHero';
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const {t} = useTranslation();
  const {saved_cents, pending_cents, goal_cents} = plan.this_month;
  const isSaving =
    stageOf(plan) === 'active' || saved_cents + pending_cents > 0;
  if (!isSaving || goal_cents === 0) return null;
  return (
    <Column gap={8} style={style}>
      <Text variant="label" color={color}>
        {t('plan.saved_of_goal', {
          saved: formatMoney(saved_cents),
          goal: formatMoney(goal_cents),
        })}
      </Text>
      <ProgressBar
        label={t('plan.month_progress')}
        value={saved_cents / goal_cents}
        color={color}
      />
      {pending_cents > 0 && (
        <Text variant="meta" color={color}>
          {t('plan.pending', {amount: formatMoney(pending_cents)})}
        </Text>
      )}
    </Column>
  );
}
