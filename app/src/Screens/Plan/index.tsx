import type {Plan} from '@vms/core/api/plan';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Group from '../../Components/Group';
import ListRow from '../../Components/ListRow';
import Loaded from '../../Components/Loaded';
import Screen from '../../Components/Screen';
import Skeleton from '../../Components/Skeleton';
import SkeletonRows from '../../Components/SkeletonRows';
import {useOffline} from '../../hooks/useOffline';
import SavedCard from '../Wallet/components/SavedCard';
import AmountSheet from './components/AmountSheet';
import DaySheet from './components/DaySheet';
import NoLines from './components/NoLines';
import PlanFooter from './components/PlanFooter';
import PlanHero from './components/PlanHero';
import PlanLines from './components/PlanLines';
import PlanNotices from './components/PlanNotices';
import {ordinalDay} from './ordinalDay';
import {stageOf, usePlan} from './usePlan';

const hasNothingYet = (plan: Plan): boolean =>
  stageOf(plan) === 'new' && plan.lines.length === 0;

export default function PlanScreen(): ReactElement {
  const {t} = useTranslation();
  const offline = useOffline();
  const query = usePlan();
  const [editing, setEditing] = useState<'amount' | 'day'>();
  const close = (): void => setEditing(undefined);

  const footer = query.currentData && (
    <PlanFooter
      plan={query.currentData}
      onChooseAmount={() => setEditing('amount')}
    />
  );
  const skeleton = (
    <>
      <Skeleton height={200} />
      <SkeletonRows />
    </>
  );

  return (
    <Screen title={t('plan.title')} footer={footer} onRefresh={query.refetch}>
      <Loaded query={query} skeleton={skeleton}>
        {plan => (
          <>
            {hasNothingYet(plan) ? <NoLines /> : <PlanHero plan={plan} />}
            <PlanNotices plan={plan} />
            <Group>
              <ListRow
                compact
                icon="cash-outline"
                title={t('plan.monthly_amount')}
                value={t(
                  plan.is_override ? 'plan.own_amount' : 'plan.calculated',
                )}
                disabled={offline}
                onPress={() => setEditing('amount')}
              />
              <ListRow
                compact
                icon="calendar-outline"
                title={t('plan.contribution_day')}
                value={ordinalDay(plan.contribution_day)}
                disabled={offline}
                onPress={() => setEditing('day')}
              />
            </Group>
            <SavedCard />
            {!hasNothingYet(plan) && <PlanLines lines={plan.lines} />}
            {editing === 'amount' && (
              <AmountSheet plan={plan} onClose={close} />
            )}
            {editing === 'day' && <DaySheet plan={plan} onClose={close} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
