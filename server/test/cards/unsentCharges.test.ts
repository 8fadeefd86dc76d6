import {HOUR_MS, MINUTE_MS} from '@vms/core/duration';
import {afterEach, expect, test} from 'vitest';
import {ok} from '../support/client';
import {checkBooksAndStopPlans, runOn, startedSaver} from '../support/savings';
import {driverWithCard, notices, topUp} from '../support/wallet';
import {useServerWithSwitch} from '../support/withSwitch';

const server = useServerWithSwitch();
afterEach(() => checkBooksAndStopPlans(server));

const atSwitch = driver => server.cardSwitch.charges(driver.id);

async function duringOutage(work) {
  server.cardSwitch.fault = {status: 503, body: 'down'};
  await work();
  server.cardSwitch.fault = undefined;
}

/** January's contribution is saved, and the switch has not heard of it. */
async function saverWithUnsentCharge() {
  const driver = await startedSaver(server);
  await duringOutage(() => runOn(server, '2027-01-15'));
  expect(await driver.charges()).toEqual(['2027-01-15 3000 pending']);
  return driver;
}

test('a pause stops it, and resuming does not bring it back', async () => {
  const driver = await saverWithUnsentCharge();
  await driver.change({status: 'paused'});
  await driver.change({status: 'active'});
  await runOn(server, '2027-01-16', '2027-01-20');
  expect(atSwitch(driver)).toEqual([]);
  expect(await driver.charges()).toEqual(['2027-01-15 3000 failed']);
});

test('a pause does not lose a charge that the switch did receive', async () => {
  const driver = await startedSaver(server);
  server.cardSwitch.fault = {method: 'POST', status: 504, afterWork: true};
  await runOn(server, '2027-01-15');
  await driver.change({status: 'paused'});
  expect(await driver.balance()).toBe(3_000);
});

test('a replaced card is not charged, and the retry takes the new one', async () => {
  const driver = await saverWithUnsentCharge();
  await driver.saveCard();
  const {card_ref} = await driver.plan();
  await runOn(server, '2027-01-16', '2027-01-19');
  const cardsCharged = server.cardSwitch.calls
    .filter(({body}) => body?.customer_id === driver.id && body.amount > 0)
    .map(({body}) => body.recurring_details.data);
  expect(cardsCharged).toEqual([card_ref]);
  expect(await driver.balance()).toBe(3_000);
});

test("it is not added to the next month's", async () => {
  const driver = await saverWithUnsentCharge();
  await runOn(server, '2027-02-15', '2027-02-20');
  expect(await driver.charges()).toEqual([
    '2027-01-15 3000 failed',
    '2027-02-15 3000 succeeded',
  ]);
});

test('deleting the account does not send it', async () => {
  const driver = await saverWithUnsentCharge();
  expect(await ok(driver.delete('/me'))).toMatchObject({
    refunded_cents: 0,
    undecided_cents: 0,
  });
  expect(atSwitch(driver)).toEqual([]);
});

test.each([
  [59 * MINUTE_MS, 5_000, '$50.00 added to your wallet'],
  [HOUR_MS, 0, 'Your top-up did not go through'],
])('a top-up waits an hour at most: %i ms', async (waitMs, cents, title) => {
  const driver = await driverWithCard(server);
  await duringOutage(() => ok(topUp(driver, 5_000)));
  server.clock.advance(waitMs);
  await server.runJob('settle-card-charges');
  expect(await driver.balance()).toBe(cents);
  expect(await notices(driver)).toMatchObject([{title}]);
});
