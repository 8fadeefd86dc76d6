import {useIsFocused} from '@react-navigation/native';
import type {Plan} from '@vms/core/api/plan';
import {useEffect} from 'react';
import type {QueryResult} from '../../Components/Loaded';
import {useAppSelector} from '../../redux/hooks';
import {planQuery, refreshPlan} from '../../service/plan';

export type PlanStage = 'new' | 'active' | 'paused';

export function stageOf({monthly_cents, status}: Plan): PlanStage {
  return monthly_cents === null ? 'new' : status;
}

/** The plan, read again whenever its screen comes into view or the garage syncs a change. */
export function usePlan(): QueryResult<Plan> {
  const garageVersion = useAppSelector(state => state.garage.replica.cursor);
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) refreshPlan();
  }, [focused, garageVersion]);
  return planQuery.useQuery();
}
