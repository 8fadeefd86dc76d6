import {store} from '../src/redux/store';
import {beginSession, forgetSession} from '../src/service/session';
import {deviceStorage} from '../src/service/storage';
import {resendTopUp, startTopUp} from '../src/service/topUp';
import {answerWith, noAnswer, sampleUser} from './support';

const SUCCEEDED = [200, {status: 'succeeded', amount_cents: 500}];
const open = () => store.getState().topUpAttempt.open;
const keyOf = request => request.headers['Idempotency-Key'];

beforeEach(async () => {
  jest.restoreAllMocks();
  await forgetSession();
  await beginSession({token: 'token', user: sampleUser()});
});

test('the key is on disk before the request leaves', async () => {
  let onDisk;
  const requests = answerWith(async () => {
    onDisk = await deviceStorage.getItem('persist:topUpAttempt');
    return SUCCEEDED;
  });
  await startTopUp(500);
  expect(onDisk).toContain(keyOf(requests[0]));
  expect(open()).toBeNull();
});

test('nothing is sent when the key cannot be saved', async () => {
  const requests = answerWith(() => SUCCEEDED);
  jest
    .spyOn(deviceStorage, 'setItem')
    .mockRejectedValue(new Error('Disk full'));
  await expect(startTopUp(500)).rejects.toThrow('nothing was sent');
  expect(requests).toEqual([]);
  expect(open()).toBeNull();
});

test('an unknown outcome blocks another top-up and is resent under one key', async () => {
  const answers = [
    noAnswer,
    () => [429, {error: 'rate_limited'}],
    () => [401, {error: 'unauthorized'}],
    () => SUCCEEDED,
  ];
  const requests = answerWith(() => answers.shift()());
  await expect(startTopUp(500)).rejects.toEqual({kind: 'unanswered'});
  await expect(startTopUp(900)).rejects.toEqual({kind: 'unanswered'});

  while (answers.length > 0) {
    expect(open().amountCents).toBe(500);
    await resendTopUp();
  }
  expect(open()).toBeNull();
  expect(requests.map(keyOf)).toEqual(Array(4).fill(keyOf(requests[0])));
});

test('a declined card ends the attempt, and the next one has a new key', async () => {
  const requests = answerWith(() => [402, {error: 'card_declined'}]);
  await expect(startTopUp(500)).rejects.toMatchObject({code: 'card_declined'});
  await expect(startTopUp(500)).rejects.toMatchObject({code: 'card_declined'});
  expect(keyOf(requests[1])).not.toBe(keyOf(requests[0]));
});
