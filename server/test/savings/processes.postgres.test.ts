import {MINUTE_MS} from '@vms/core/duration';
import {afterEach, expect, test, vi} from 'vitest';
import {startServerProcess} from '../../../scripts/serverProcess';
import {ok} from '../support/client';
import {checkBooksAndStopPlans, runOn, startedSaver} from '../support/savings';
import {driverWithCard, txns} from '../support/wallet';
import {useServerWithSwitch} from '../support/withSwitch';

const server = useServerWithSwitch();
const running = [];
afterEach(async () => {
  await Promise.all(running.splice(0).map(each => each.stop('SIGKILL')));
  await checkBooksAndStopPlans(server);
});

const PATIENTLY = {timeout: 100_000, interval: 100};
const atSwitch = driver => server.cardSwitch.charges(driver.id);

async function startProcess() {
  const env = {...server.database.env, ...server.cardSwitch.env};
  const started = await startServerProcess(env);
  running.push(started);
  return started;
}

/** A whole process reads the real clock, so the plan is begun on the 1st of the real month. */
async function driverOwingThisMonth() {
  server.clock.set(`${new Date().toISOString().slice(0, 7)}-01T00:00:00Z`);
  const driver = await driverWithCard(server);
  await ok(driver.put('/plan', {monthly_cents: 3_000, contribution_day: 1}));
  return driver;
}

async function expectOneContribution(driver) {
  await vi.waitUntil(async () => (await driver.balance()) > 0, PATIENTLY);
  expect(await txns(driver)).toMatchObject([
    {kind: 'contribution', amount_cents: 3_000, status: 'succeeded'},
  ]);
  expect(atSwitch(driver)).toHaveLength(1);
}

test('two server processes charge each driver once', async () => {
  const drivers = [];
  for (let count = 0; count < 12; count += 1)
    drivers.push(await driverOwingThisMonth());
  await Promise.all([startProcess(), startProcess()]);
  // The queue hands a run to one process, so this one sweeps beside it.
  server.clock.set(new Date());
  await server.runJob('collect-contributions');
  for (const driver of drivers) await expectOneContribution(driver);
});

test('a process killed after the card was charged, before our commit, leaves one contribution', async () => {
  const driver = await driverOwingThisMonth();
  server.cardSwitch.fault = {method: 'POST', hang: true, afterWork: true};
  const doomed = await startProcess();
  await vi.waitUntil(() => atSwitch(driver).length > 0, PATIENTLY);
  await doomed.stop('SIGKILL');
  server.cardSwitch.fault = undefined;
  expect(await txns(driver)).toMatchObject([{status: 'pending'}]);

  await runOn(server, new Date(Date.now() + MINUTE_MS).toISOString());
  expect(await txns(driver)).toMatchObject([{status: 'succeeded'}]);
  await expectOneContribution(driver);
});

test('sweeps that overlap give one charge and one retry', async () => {
  const driver = await startedSaver(server, {card: 'declines'});
  for (const day of ['2027-01-15', '2027-01-18'])
    await Promise.all([1, 2, 3, 4].map(() => runOn(server, day)));
  expect(await driver.charges()).toEqual([
    '2027-01-15 3000 failed',
    '2027-01-18 3000 failed',
  ]);
  expect(atSwitch(driver)).toHaveLength(2);
});
