import {
  assistSteps,
  countHelpers,
  listNearbyAssists,
  readActiveAssists,
  readAssist,
  readHelperProfile,
  reportHelperPosition,
  requestAssist,
  saveHelperProfile,
  type Assist,
  type HelperChoices,
  type NewAssist,
} from '@vms/core/api/roadside';
import type {Position} from '@vms/core/roadside/distance';
import type {Step} from '@vms/core/roadside/states';
import {assistChanged} from '../redux/assists';
import {store} from '../redux/store';
import {askForAlerts} from './alerts';
import {api, defineQuery} from './api';
import {refusalOf} from './apiError';
import {callApi} from './http';

const ASSISTS_TAG = 'Assists';
const HELPER_TAG = 'Helper';

const helperProfile = defineQuery(readHelperProfile, [HELPER_TAG]);
export const useHelperProfile = helperProfile.useQuery;
export const useHelperCount = defineQuery(countHelpers).useQuery;
export const useAssist = defineQuery(readAssist, [ASSISTS_TAG]).useQuery;
export const useActiveAssists = defineQuery(readActiveAssists, [
  ASSISTS_TAG,
]).useQuery;
export const useNearbyAssists = defineQuery(listNearbyAssists, [
  ASSISTS_TAG,
  HELPER_TAG,
]).useQuery;

const refresh = (tag: string): void =>
  void store.dispatch(api.util.invalidateTags([tag]));

async function keep(change: Promise<Assist>): Promise<Assist> {
  try {
    const assist = await change;
    store.dispatch(assistChanged(assist));
    return assist;
  } finally {
    refresh(ASSISTS_TAG);
  }
}

/** If an earlier try went through with its reply lost, that request is the answer. */
export async function askForHelp(body: NewAssist): Promise<Assist> {
  const assist = await keep(
    callApi(requestAssist, {body}).catch(async (error: unknown) => {
      if (refusalOf(error)?.code !== 'assist_active') throw error;
      const {as_requester} = await callApi(readActiveAssists);
      if (!as_requester) throw error;
      return as_requester;
    }),
  );
  void askForAlerts();
  return assist;
}

export function takeAssistStep(id: string, step: Step): Promise<Assist> {
  return keep(callApi(assistSteps[step], {params: {id}}));
}

/** Resolves once the profile on screen has been read again. */
export async function saveHelperChoices(body: HelperChoices): Promise<void> {
  await callApi(saveHelperProfile, {body}).finally(() => refresh(HELPER_TAG));
  if (body.available) void askForAlerts();
  await store.dispatch(helperProfile.initiate(undefined, {subscribe: false}));
}

export async function reportPosition(body: Position): Promise<void> {
  await callApi(reportHelperPosition, {body}).finally(() =>
    refresh(HELPER_TAG),
  );
}
