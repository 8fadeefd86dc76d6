import {addDays, addMonths} from '@vms/core/calendar';
import {afterEach, expect, test} from 'vitest';
import {ok} from '../support/client';
import {checkBooksAndStopPlans, runOn, startedSaver} from '../support/savings';
import {useTestServer} from '../support/server';
import {notices} from '../support/wallet';

const server = useTestServer();
afterEach(() => checkBooksAndStopPlans(server));

const alerts = async driver =>
  (await notices(driver)).filter(({kind}) => kind === 'contribution_failed');

test('over 18 months, day by day, services logged when due cost 3,000 a month, and unlogged ones their price', async () => {
  const [logging, idle] = [
    await startedSaver(server),
    await startedSaver(server),
  ];
  const dueOn = logging.intervals.map(interval => interval.due_on);

  for (let day = '2027-01-06'; day < '2028-07-01'; day = addDays(day, 1)) {
    await runOn(server, day);
    for (const [index, interval] of logging.intervals.entries()) {
      if (dueOn[index] !== day) continue;
      dueOn[index] = addMonths(day, interval.every_months);
      await ok(
        logging.post(`/vehicles/${interval.vehicle_id}/services`, {
          interval_ids: [interval.id],
          done_on: day,
          odometer_mi: 30_000,
        }),
      );
    }
  }

  const monthly = (amounts: number[]) =>
    amounts.map(
      (cents, month) => `${addMonths('2027-01-15', month)} ${cents} succeeded`,
    );
  expect(await logging.charges()).toEqual(monthly(Array(18).fill(3_000)));
  expect(await idle.charges()).toEqual(
    monthly([...Array(3).fill(3_000), ...Array(9).fill(1_000)]),
  );
  expect([await logging.balance(), await idle.balance()]).toEqual([
    54_000, 18_000,
  ]);
});

test("the day and the month are the driver's own", async () => {
  const driver = await startedSaver(server, {time_zone: 'Pacific/Honolulu'});
  await runOn(server, '2027-01-15T09:59:59Z');
  expect(await driver.charges()).toEqual([]);
  expect((await driver.plan()).this_month).toMatchObject({
    saved_cents: 0,
    goal_cents: 3_000,
  });
  await runOn(server, '2027-01-15T10:00:00Z', '2027-02-01T09:59:59Z');
  expect((await driver.plan()).this_month.saved_cents).toBe(3_000);
  await runOn(server, '2027-02-01T10:00:00Z');
  expect((await driver.plan()).this_month.saved_cents).toBe(0);
});

test('a move to another zone neither hurries nor repeats the charge', async () => {
  const driver = await startedSaver(server, {time_zone: 'Asia/Tokyo'});
  await ok(driver.patch('/me', {time_zone: 'America/Chicago'}));
  await runOn(server, '2027-01-14T16:00:00Z');
  expect(await driver.charges()).toEqual([]);
  await runOn(server, '2027-01-15T06:00:00Z');
  await ok(driver.patch('/me', {time_zone: 'Pacific/Honolulu'}));
  await runOn(server, '2027-01-15T11:00:00Z');
  expect(await driver.charges()).toHaveLength(1);
});

test('a missed day is made up within its month, and a missed month is not', async () => {
  const driver = await startedSaver(server);
  await runOn(server, '2027-01-31', '2027-03-02', '2027-03-15');
  expect(await driver.charges()).toEqual([
    '2027-01-31 3000 succeeded',
    '2027-03-15 3000 succeeded',
  ]);
});

test.each([
  ['later, after the charge', '2027-01-16', 20, ['01-15', '02-20']],
  ['later, before the charge', '2027-01-10', 20, ['01-20', '02-20']],
  ['to a day already past', '2027-01-10', 5, ['01-15', '02-05']],
])('a day moved %s gives one charge a month', async (_, on, day, dates) => {
  const driver = await startedSaver(server);
  for (let now = '2027-01-06'; now < '2027-03-01'; now = addDays(now, 1)) {
    await runOn(server, now);
    if (now === on) await driver.change({contribution_day: day});
  }
  expect((await driver.charges()).map(line => line.slice(5, 10))).toEqual(
    dates,
  );
});

test('a paused plan is not charged, and resuming never back-charges or repeats', async () => {
  const driver = await startedSaver(server);
  await driver.change({status: 'paused'});
  await runOn(server, '2027-01-15', '2027-01-16');
  const resumed = await driver.change({status: 'active'});
  expect(resumed.next_charge.on).toBe('2027-02-15');
  await runOn(server, '2027-01-17', '2027-02-15');
  await driver.change({status: 'paused'});
  await driver.change({status: 'active'});
  await runOn(server, '2027-02-15');
  expect(await driver.charges()).toEqual(['2027-02-15 3000 succeeded']);
});

test('a declined charge is announced and retried once, after 3 days', async () => {
  const driver = await startedSaver(server, {card: 'declines'});
  await runOn(server, '2027-01-15', '2027-01-17');
  expect(await alerts(driver)).toMatchObject([
    {body: expect.stringContaining('once more in 3 days')},
  ]);
  expect(await driver.plan()).toMatchObject({
    computed_cents: 3_000,
    next_charge: {on: '2027-01-18', amount_cents: 3_000, is_retry: true},
    lines: [{saved_cents: 0}, {saved_cents: 0}],
  });

  await runOn(server, '2027-01-18', '2027-01-21', '2027-01-31');
  expect(await driver.charges()).toEqual([
    '2027-01-15 3000 failed',
    '2027-01-18 3000 failed',
  ]);
  expect((await alerts(driver))[0].body).toContain('will not try');
  expect(await driver.balance()).toBe(0);
});

test('the retry uses a card entered since, and counts for its month', async () => {
  const driver = await startedSaver(server, {card: 'declines'});
  await runOn(server, '2027-01-15');
  await driver.saveCard('approves');
  await runOn(server, '2027-01-18');
  expect(await driver.plan()).toMatchObject({
    computed_cents: 3_000,
    this_month: {saved_cents: 3_000, goal_cents: 3_000},
    next_charge: {on: '2027-02-15', is_retry: false},
  });
});

test('pausing cancels the retry, even if the plan is resumed in time', async () => {
  const driver = await startedSaver(server, {card: 'declines'});
  await runOn(server, '2027-01-15');
  await driver.change({status: 'paused'});
  await driver.change({status: 'active'});
  await runOn(server, '2027-01-18');
  expect(await driver.charges()).toHaveLength(1);
});

test("a retry missed until the next month's charge is dropped", async () => {
  const driver = await startedSaver(server, {card: 'declines'});
  await runOn(server, '2027-01-15');
  await driver.saveCard('approves');
  await runOn(server, '2027-02-15', '2027-02-16');
  expect(await driver.charges()).toEqual([
    '2027-01-15 3000 failed',
    '2027-02-15 3000 succeeded',
  ]);
});

test('a deleted account is not charged', async () => {
  const driver = await startedSaver(server);
  await server.db
    .updateTable('users')
    .set({deleted_at: server.clock.now()})
    .where('id', '=', driver.id)
    .execute();
  await runOn(server, '2027-01-15');
  const charges = server.db.selectFrom('card_charges').selectAll();
  expect(await charges.where('user_id', '=', driver.id).execute()).toEqual([]);
});
