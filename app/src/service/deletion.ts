import {
  deleteAccount,
  findDeletion,
  previewDeletion,
  type DeletionOutcome,
} from '@vms/core/api/deletion';
import {commonRefusals} from '@vms/core/api/refusals';
import {
  accountDeleted,
  deletionAsked,
  deletionDropped,
  deletionUnanswered,
} from '../redux/deletion';
import {persistor, store, type RootState} from '../redux/store';
import {api, defineQuery} from './api';
import {isUnanswered, refusalOf} from './apiError';
import {callApi} from './http';
import {forgetSession} from './session';
import {tokenVault} from './tokenVault';

const PREVIEW_TAG = 'DeletionPreview';
export const useDeletionPreview = defineQuery(previewDeletion, [
  PREVIEW_TAG,
]).useQuery;

export function refreshPreview(): void {
  store.dispatch(api.util.invalidateTags([PREVIEW_TAG]));
}

/** An account's data is on this phone, but the server no longer takes its token. */
export function isLockedOut({session}: RootState): boolean {
  return session.user !== null && !session.signedIn;
}

async function leave(outcome: DeletionOutcome): Promise<void> {
  store.dispatch(accountDeleted(outcome));
  await forgetSession();
}

export async function deleteMyData(): Promise<void> {
  store.dispatch(deletionAsked());
  await persistor.flush();
  try {
    await leave(await callApi(deleteAccount));
  } catch (error) {
    // An earlier try that went through has ended this sign-in.
    const mayBeDeleted =
      isUnanswered(error) ||
      refusalOf(error)?.code === commonRefusals.unauthorized.code;
    store.dispatch(mayBeDeleted ? deletionUnanswered() : deletionDropped());
    refreshPreview();
    throw error;
  }
}

/** Asks why the sign-in ended. If the account was deleted, from any phone, this one is cleared. */
export async function checkIfDeleted(): Promise<void> {
  const token = await tokenVault.read();
  const reply = token ? await callApi(findDeletion, {body: {token}}) : null;
  // Someone may have signed in meanwhile.
  if (!isLockedOut(store.getState())) return;
  if (reply?.deletion) await leave(reply.deletion);
  else store.dispatch(deletionDropped());
}
