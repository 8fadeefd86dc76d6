import {readWallet} from '@vms/core/api/wallet';
import {saveNow, store} from '../src/redux/store';
import {topUpStarted} from '../src/redux/topUpAttempt';
import {callApi} from '../src/service/http';
import {beginSession, endSession, restoreSession} from '../src/service/session';
import {deviceStorage} from '../src/service/storage';
import {tokenVault} from '../src/service/tokenVault';
import {answerWith, noAnswer, sampleUser} from './support';

const attempt = {idempotencyKey: 'kept-key', amountCents: 500, startedAt: 0};
const stored = name => deviceStorage.getItem(`persist:${name}`);

beforeEach(async () => {
  await beginSession({token: 'secret-token', user: sampleUser()});
  store.dispatch(topUpStarted(attempt));
  await saveNow();
});

async function expire() {
  answerWith(() => [401, {error: 'unauthorized'}]);
  await callApi(readWallet).catch(() => {});
  expect(store.getState().session.signedIn).toBe(false);
}

test('the token is in the keychain and never in the store', async () => {
  expect(await tokenVault.read()).toBe('secret-token');
  expect(JSON.stringify(store.getState())).not.toContain('secret-token');
});

test('a saved account opens without asking the server', async () => {
  const requests = answerWith(noAnswer);
  await restoreSession();
  expect(store.getState().session.signedIn).toBe(true);
  expect(requests).toEqual([]);
});

test('an expired sign-in keeps its data for the same account', async () => {
  await expire();
  await beginSession({token: 'again', user: sampleUser()});
  expect(store.getState().topUpAttempt.open).toEqual(attempt);
});

test('another account finds none of it', async () => {
  await expire();
  await beginSession({token: 'other', user: sampleUser('driver-2')});
  expect(store.getState().topUpAttempt.open).toBeNull();
  expect(await stored('topUpAttempt')).not.toContain('kept-key');
});

test('signing out clears the phone even with no network', async () => {
  answerWith(noAnswer);
  await endSession();
  expect(await tokenVault.read()).toBeNull();
  expect(await stored('session')).not.toContain('driver-1');
  expect(await stored('topUpAttempt')).not.toContain('kept-key');
});
