import {
  changePlan,
  changePlanLine,
  readPlan,
  type PlanChange,
  type PlanLineChange,
} from '@vms/core/api/plan';
import {store} from '../redux/store';
import {api, defineQuery} from './api';
import {syncNow, syncSoon} from './garage/sync';
import {callApi} from './http';
import {WALLET_TAG, WALLET_TXNS_TAG} from './wallet';

const PLAN_TAG = 'Plan';

export const planQuery = defineQuery(readPlan, [
  PLAN_TAG,
  WALLET_TAG,
  WALLET_TXNS_TAG,
]);

export function refreshPlan(): void {
  store.dispatch(api.util.invalidateTags([PLAN_TAG]));
}

/** Resolves once the screens show the change. A lost reply may have saved too, so it always reads again. */
async function show(saving: Promise<unknown>): Promise<void> {
  await saving.finally(refreshPlan);
  await store.dispatch(
    planQuery.initiate(undefined, {subscribe: false, forceRefetch: true}),
  );
}

export function savePlan(body: PlanChange): Promise<void> {
  return show(callApi(changePlan, {body}));
}

export async function savePlanLine(
  id: string,
  body: PlanLineChange,
): Promise<void> {
  // A line's cost is its interval's: older edits go up first, and this one comes back down.
  await syncNow();
  await show(callApi(changePlanLine, {params: {id}, body}));
  syncSoon();
}
