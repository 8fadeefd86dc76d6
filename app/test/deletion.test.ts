import notifee from '@notifee/react-native';
import {sessionExpired} from '../src/redux/session';
import {farewellRead} from '../src/redux/deletion';
import {store} from '../src/redux/store';
import '../src/service/alerts';
import {checkIfDeleted, deleteMyData} from '../src/service/deletion';
import {beginSession} from '../src/service/session';
import {tokenVault} from '../src/service/tokenVault';
import {answerWith, sampleUser} from './support';

const outcome = {refunded_cents: 5_500};

beforeEach(async () => {
  store.dispatch(farewellRead());
  await beginSession({token: 'secret-token', user: sampleUser()});
  notifee.cancelAllNotifications.mockClear();
});

test('deleting erases the token and cancels scheduled notifications', async () => {
  answerWith(() => [200, outcome]);
  await deleteMyData();
  expect(await tokenVault.read()).toBeNull();
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  expect(store.getState()).toMatchObject({
    session: {user: null},
    farewell: {outcome},
    deletionAttempt: {isOpen: false},
  });
});

test('a sign-in that merely expired keeps its data', async () => {
  answerWith(({method}) =>
    method === 'delete'
      ? [401, {error: 'unauthorized'}]
      : [200, {deletion: null}],
  );
  await expect(deleteMyData()).rejects.toMatchObject({status: 401});
  await checkIfDeleted();
  expect(store.getState()).toMatchObject({
    session: {user: sampleUser()},
    farewell: {outcome: null},
    deletionAttempt: {isOpen: false},
  });
});

test('late news of a deletion does not clear the next account', async () => {
  store.dispatch(sessionExpired());
  answerWith(async () => {
    await beginSession({token: 'next', user: sampleUser('driver-2')});
    return [200, {deletion: outcome}];
  });
  await checkIfDeleted().catch(() => {});
  expect(await tokenVault.read()).toBe('next');
});
