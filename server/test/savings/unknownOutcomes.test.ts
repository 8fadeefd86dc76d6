import {afterEach, expect, test} from 'vitest';
import {checkBooksAndStopPlans, runOn, startedSaver} from '../support/savings';
import {notices} from '../support/wallet';
import {useServerWithSwitch} from '../support/withSwitch';

const server = useServerWithSwitch();
afterEach(() => checkBooksAndStopPlans(server));

const atSwitch = driver => server.cardSwitch.charges(driver.id);
const answerLate = (driver, status: string) =>
  server.cardSwitch.update(atSwitch(driver)[0], {status});

test('an unknown result stays pending and is looked up, never charged again', async () => {
  const driver = await startedSaver(server, {card: 'slow'});
  await runOn(server, '2027-01-15', '2027-01-18', '2027-01-25');
  expect(await driver.plan()).toMatchObject({
    computed_cents: 3_000,
    this_month: {saved_cents: 0, pending_cents: 3_000},
  });
  answerLate(driver, 'succeeded');
  await runOn(server, '2027-01-26');
  expect(await driver.charges()).toEqual(['2027-01-15 3000 succeeded']);
  expect(atSwitch(driver)).toHaveLength(1);
});

test('a slow decline is announced, and retried 3 days after it is known', async () => {
  const driver = await startedSaver(server, {card: 'slow'});
  await runOn(server, '2027-01-15');
  answerLate(driver, 'failed');
  await runOn(server, '2027-01-17', '2027-01-19', '2027-01-20');
  expect(await notices(driver)).toMatchObject([{kind: 'contribution_failed'}]);
  expect(await driver.charges()).toEqual([
    '2027-01-15 3000 failed',
    '2027-01-20 3000 pending',
  ]);
});

test('a decline that turns into a success just before the retry is not retried', async () => {
  const driver = await startedSaver(server, {card: 'declines'});
  await runOn(server, '2027-01-15');
  answerLate(driver, 'succeeded');
  server.clock.set('2027-01-18T12:00:00Z');
  await server.runJob('collect-contributions');
  expect(await driver.charges()).toEqual(['2027-01-15 3000 succeeded']);
  expect((await driver.plan()).lines[0].saved_cents).toBe(2_000);
});

test('the retry waits while the first charge cannot be checked', async () => {
  const driver = await startedSaver(server, {card: 'declines'});
  await runOn(server, '2027-01-15');
  server.cardSwitch.fault = {method: 'GET', status: 500, code: 'HE_00'};
  await expect(runOn(server, '2027-01-18')).rejects.toThrow('500 HE_00');
  expect(atSwitch(driver)).toHaveLength(1);
  server.cardSwitch.fault = undefined;
  await runOn(server, '2027-01-19');
  expect(atSwitch(driver)).toHaveLength(2);
});

test('a switch that is down on the day delays the charge, without using up the retry', async () => {
  const driver = await startedSaver(server);
  server.cardSwitch.fault = {status: 503, body: 'down'};
  await runOn(server, '2027-01-15');
  server.cardSwitch.fault = undefined;
  await runOn(server, '2027-01-16');
  expect(await driver.charges()).toEqual(['2027-01-15 3000 succeeded']);
});
