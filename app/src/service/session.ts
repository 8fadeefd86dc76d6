import {
  readProfile,
  signOut,
  type SignedIn,
  type User,
} from '@vms/core/api/accounts';
import {accountCleared, sessionExpired, sessionStarted} from '../redux/session';
import {persistor, store} from '../redux/store';
import {api} from './api';
import {abandonRequests, callApi, setBearer} from './http';
import {tokenVault} from './tokenVault';

async function clearAccount(): Promise<void> {
  abandonRequests();
  store.dispatch(accountCleared());
  store.dispatch(api.util.resetApiState());
  await persistor.flush();
}

async function clearUnlessOwnedBy(user: User): Promise<void> {
  const owner = store.getState().session.user;
  if (owner && owner.id !== user.id) await clearAccount();
}

/** Runs once before the first screen. A saved account opens with no network. */
export async function restoreSession(): Promise<void> {
  const token = await tokenVault.read().catch(() => null);
  setBearer(token);
  if (!token) {
    store.dispatch(sessionExpired());
  } else if (!store.getState().session.user) {
    await refreshProfile().catch(() => {});
  }
}

export async function refreshProfile(): Promise<void> {
  const user = await callApi(readProfile);
  await clearUnlessOwnedBy(user);
  store.dispatch(sessionStarted({user}));
}

/** Takes the reply of any sign-in or sign-up. */
export async function beginSession(
  {token, user}: SignedIn,
  {isNewAccount = false}: {isNewAccount?: boolean} = {},
): Promise<void> {
  await clearUnlessOwnedBy(user);
  await tokenVault.write(token);
  setBearer(token);
  store.dispatch(sessionStarted({user, isNewAccount}));
}

/** Removes the account and all its data from this phone, without telling the server. */
export async function forgetSession(): Promise<void> {
  await tokenVault.erase();
  setBearer(null);
  await clearAccount();
}

/** Signs out at once, online or not. A token that the server never hears about expires. */
export async function endSession(): Promise<void> {
  callApi(signOut).catch(() => {});
  await forgetSession();
}
