import {syncGarage} from '@vms/core/api/sync';
import {absorb, hasMoreToSync, syncRequest} from '@vms/core/garage/replicaSync';
import {waitingIds, type Replica} from '@vms/core/garage/replica';
import {t} from '../../i18n';
import {newId} from '../../lib/newId';
import {oneAtATime} from '../../lib/oneAtATime';
import {replicaChanged, syncEnded} from '../../redux/garage';
import {store, type RootState} from '../../redux/store';
import type {ApiError} from '../apiError';
import {callApi} from '../http';
import {checkNotices} from '../notices';

export const currentReplica = (): Replica => store.getState().garage.replica;

async function exchange(): Promise<boolean> {
  const request = syncRequest(currentReplica());
  const reply = await callApi(syncGarage, {body: request});
  const absorbed = absorb(currentReplica(), request, reply, newId);
  const isChanged = absorbed !== currentReplica();
  if (isChanged) store.dispatch(replicaChanged(absorbed));
  return isChanged;
}

/** Sends what waits and fetches what changed. It rejects with an `ApiError`, and loses nothing. */
export const syncNow = oneAtATime(async () => {
  if (!store.getState().session.signedIn) return;
  try {
    const isChanged = await exchange();
    while (hasMoreToSync(currentReplica()) && (await exchange()));
    store.dispatch(syncEnded(null));
    if (isChanged) checkNotices();
  } catch (error) {
    if (store.getState().session.user)
      store.dispatch(syncEnded(error as ApiError));
    throw error;
  }
});

/** The same in the background. While offline it waits for the connection. */
export function syncSoon(): void {
  if (!store.getState().connection.offline) syncNow().catch(() => {});
}

export function unsyncedCount(replica: Replica): number {
  return waitingIds(replica).size;
}

export function unsyncedWarning({garage}: RootState): string | undefined {
  const count =
    unsyncedCount(garage.replica) + garage.replica.corrections.length;
  return count > 0 ? t('garage.sign_out_warning', {count}) : undefined;
}
