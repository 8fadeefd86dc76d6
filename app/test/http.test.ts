import {signIn} from '@vms/core/api/accounts';
import {readReceipt} from '@vms/core/api/receipts';
import {readWallet, topUp} from '@vms/core/api/wallet';
import {connectionRestored} from '../src/redux/connection';
import {store} from '../src/redux/store';
import {callApi} from '../src/service/http';
import {beginSession} from '../src/service/session';
import {answerWith, noAnswer, sampleUser} from './support';

const UNANSWERED = {kind: 'unanswered'};
const isOffline = () => store.getState().connection.offline;

beforeEach(async () => {
  await beginSession({token: 'first', user: sampleUser()});
  store.dispatch(connectionRestored());
});

test('a call carries its token, key, path and time-out', async () => {
  const requests = answerWith(() => [200, {}]);
  await callApi(topUp, {body: {amount_cents: 500}, idempotencyKey: 'key'});
  await callApi(readReceipt, {params: {id: 'a/b'}});
  await callApi(signIn, {body: {email: 'a@example.com', password: 'x'}});

  expect(requests[0]).toMatchObject({
    data: '{"amount_cents":500}',
    timeout: 15_000,
  });
  expect(requests[0].headers.toJSON()).toMatchObject({
    Authorization: 'Bearer first',
    'Idempotency-Key': 'key',
  });
  expect(requests[1].url).toBe('/payments/a%2Fb');
  expect(requests[2].headers.toJSON()).not.toHaveProperty('Authorization');
});

test.each([
  ['no answer', noAnswer],
  ['a 500', () => [500, {error: 'internal_error'}]],
  ["a proxy's time-out page", () => [408, 'Request Timeout']],
  ['a Wi-Fi sign-in page', () => [200, '<html>Accept the terms</html>']],
])(
  '%s leaves the outcome unknown and the app offline',
  async (_what, answer) => {
    answerWith(answer);
    await expect(callApi(readWallet)).rejects.toEqual(UNANSWERED);
    expect(isOffline()).toBe(true);
  },
);

test.each([
  [424, 'weather_unavailable'],
  [401, 'wrong_credentials'],
  [400, 'invalid_request'],
])('a %i %s is a refusal and no more', async (status, error) => {
  answerWith(() => [status, {error, message: 'No.', field: 'email'}]);
  await expect(callApi(readWallet)).rejects.toEqual({
    kind: 'refused',
    status,
    code: error,
    message: 'No.',
    field: 'email',
  });
  expect(isOffline()).toBe(false);
  expect(store.getState().session.signedIn).toBe(true);
});

test('a cancelled call does not mean offline', async () => {
  answerWith(() => [200, {}]);
  const cancel = new AbortController();
  cancel.abort();
  await expect(callApi(readWallet, undefined, cancel.signal)).rejects.toEqual(
    UNANSWERED,
  );
  expect(isOffline()).toBe(false);
});

test('a late 401 for an old token does not end the new sign-in', async () => {
  answerWith(async () => {
    await beginSession({token: 'second', user: sampleUser()});
    return [401, {error: 'unauthorized'}];
  });
  await expect(callApi(readWallet)).rejects.toMatchObject({status: 401});
  expect(store.getState().session.signedIn).toBe(true);
});

test("one account's late reply never reaches the next account", async () => {
  answerWith(async () => {
    await beginSession({token: 'second', user: sampleUser('driver-2')});
    return [200, {balance_cents: 9900}];
  });
  await expect(callApi(readWallet)).rejects.toEqual(UNANSWERED);
});
