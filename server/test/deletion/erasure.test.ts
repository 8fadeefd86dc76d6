import {DAY_MS} from '@vms/core/duration';
import {REFUND_WINDOW_MS} from '@vms/core/payCode';
import {sql} from 'kysely';
import {beforeAll, expect, test} from 'vitest';
import {DELETION_RULES} from '../../src/deletion/erasure';
import {scheduleJobs} from '../../src/jobs/schedule';
import {jobs} from '../../src/subjects';
import {addCar} from '../garage/support';
import {bankedShop, expectBalancedBooks} from '../support/books';
import {ok} from '../support/client';
import {helperAt, milesFrom, strandedAt} from '../support/roadside';
import {useTestServer} from '../support/server';
import {contactOf, deleteAccount, finishAfter, letterBox} from './support';
import {allTables, tablesHolding} from './tableSearch';

const server = useTestServer({adapters: {mail: letterBox()}});
const SPOT = {lat: 44.26137, lon: -72.57691};
const today = () => server.clock.now().toISOString().slice(0, 10);

// The job queue makes its own tables, and queues every job in them.
beforeAll(async () => {
  await (
    await scheduleJobs(server.services, jobs)
  )();
});

const tablesWithNoRule = async () =>
  (await allTables(server.db))
    .filter(table => !/^(pgboss\.|public\.kysely_migration)/.test(table))
    .filter(table => !(table.replace('public.', '') in DELETION_RULES));

test('every table has a deletion rule, and a new one is noticed', async () => {
  expect(await tablesWithNoRule(), 'Add a rule in deletion/erasure.ts').toEqual(
    [],
  );
  await sql`create table souvenirs (bytes bytea, details jsonb)`.execute(
    server.db,
  );
  await sql`insert into souvenirs values (convert_to('In bytes', 'utf8'), '{"a": "In JSON"}')`.execute(
    server.db,
  );
  expect(await tablesWithNoRule()).toEqual(['public.souvenirs']);
  for (const text of ['In bytes', 'in json'])
    expect(await tablesHolding(server.db, [text])).toEqual(['souvenirs']);
  await sql`drop table souvenirs`.execute(server.db);
  expect(await tablesHolding(server.db, ['finish-deletions'])).toContain(
    'pgboss.job',
  );
});

async function useRoadside(driver) {
  const helper = await helperAt(server, milesFrom(SPOT, 2, 135));
  const {id} = await ok(
    driver.post('/assists', {
      problem_type: 'lockout',
      note: 'Zqx by the barn',
      ...SPOT,
    }),
  );
  for (const step of ['accept', 'arrive', 'resolve'])
    await ok(helper.post(`/assists/${id}/${step}`));

  await ok(
    driver.put('/helper-profile', {
      opted_in: true,
      available: true,
      equipment: ['jumper_cables'],
      last_lat: SPOT.lat,
      last_lon: SPOT.lon,
    }),
  );
  for (const lastStep of ['withdraw', 'resolve']) {
    const {path} = await strandedAt(server, milesFrom(SPOT, 3, 45));
    for (const step of ['accept', 'arrive', lastStep])
      await ok(driver.post(`${path}/${step}`));
  }
}

async function useGarageAndPlan(driver) {
  const car = await addCar(server, 30_000, {driver, nickname: 'Zqx wagon'});
  const oil = await car.addInterval({
    service_type: 'Zqx oil',
    every_mi: 5_000,
    every_months: 6,
    est_cost_cents: 9_000,
    last_done_mi: 26_000,
    last_done_on: today(),
  });
  await ok(car.log(30_900, {note: 'Zqx trip'}));
  await ok(
    driver.put('/plan', {
      monthly_cents: 1_000,
      contribution_day: server.clock.now().getUTCDate(),
    }),
  );
  const {lines} = await ok(driver.get('/plan'));
  await ok(driver.patch(`/plan/lines/${oil.id}`, {due_on: '2027-12-01'}));
  expect(lines).toHaveLength(1);
  await server.runJob('collect-contributions');
}

test('nothing personal is left of a driver who used everything', async () => {
  const driver = await server.driver({
    email: 'zqx.driver@example.com',
    display_name: 'Zqxé Sample',
    time_zone: 'America/Nome',
    balanceCents: 20_000,
  });
  await ok(driver.patch('/me', {home_area: {label: 'Zqxville', ...SPOT}}));
  await ok(server.nobody.post('/auth/code', {email: driver.email}));
  await useGarageAndPlan(driver);
  await useRoadside(driver);
  const shop = await server.shop();
  const plain = await shop.sellTo(driver, 1_000);
  const named = await ok(
    shop.post('/charges', {
      nonce: await driver.payCode(),
      service_type: "Brakes, ZQXE's car",
      amount_cents: 4_000,
    }),
  );
  const {id} = await ok(
    driver.post('/disputes', {txn_id: named.id, reason: 'Call Zqx'}),
  );
  await ok(driver.post(`/disputes/${id}/withdraw`));
  await ok(driver.post('/wallet/card'));

  const personal = ['zqx', 'America/Nome', '44.26137', '72.57691'];
  expect(await tablesHolding(server.db, personal)).toEqual([
    'assists',
    'disputes',
    'garage_records',
    'helper_profiles',
    'notices',
    'payments',
    'users',
  ]);
  const before = await expectBalancedBooks(server.db);
  const {refunded_cents} = await deleteAccount(driver);
  expect(refunded_cents).toBe(16_000);
  expect(await tablesHolding(server.db, personal)).toEqual([]);
  const refunded = await expectBalancedBooks(server.db);
  expect(refunded).toMatchObject({
    card_in_cents: before.card_in_cents,
    card_refund_cents: before.card_refund_cents + refunded_cents,
    wallet_cents: before.wallet_cents - refunded_cents,
    shop_cents: before.shop_cents,
  });

  // A request that was let in just before the freeze can write after the first erasure.
  await server.db
    .updateTable('users')
    .set({display_name: 'Zqx again'})
    .where('id', '=', driver.id)
    .execute();
  await finishAfter(server, 30 * DAY_MS);
  expect(await tablesHolding(server.db, personal)).toEqual([]);
  expect(await expectBalancedBooks(server.db)).toEqual(refunded);
  expect(await contactOf(server, driver)).toBeNull();
  expect(await tablesHolding(server.db, [driver.id])).toEqual([
    'audit_log',
    'card_charges',
    'card_refunds',
    'deleted_sessions',
    'deletions',
    'entries',
    'pay_tokens',
    'payments',
    'users',
    'wallets',
  ]);
  expect((await ok(shop.get(`/payments/${plain.id}`))).service_type).toBe(
    'Oil change',
  );

  await finishAfter(server, 60 * DAY_MS);
  expect(await tablesHolding(server.db, [driver.id])).not.toContain(
    'deleted_sessions',
  );
});

test("nothing personal is left of a shop, even in its customers' records", async () => {
  const shop = await bankedShop(server, {
    email: 'wvk.shop@example.com',
    display_name: 'Wvk Sample',
    business_name: 'Wvk Oil Change',
    lat: 33.41593,
    lon: -111.92653,
  });
  const driver = await server.driver({balanceCents: 10_000});
  const plain = await shop.sellTo(driver, 1_000);
  const named = await ok(
    shop.post('/charges', {
      nonce: await driver.payCode(),
      service_type: "Wvk's special",
      amount_cents: 4_000,
    }),
  );
  const {id} = await ok(
    driver.post('/disputes', {txn_id: named.id, reason: 'Wvk was late'}),
  );
  await ok(driver.post(`/disputes/${id}/withdraw`));
  const car = await addCar(server, 30_000, {driver});
  const oil = await car.addInterval({every_mi: 5_000});
  await ok(
    car.markDone([oil], today(), 30_000, {
      shop: 'Wvk Oil Change',
      payment_id: plain.id,
    }),
  );
  const {cursor} = await ok(driver.post('/sync', {cursor: null, edits: []}));
  server.clock.advance(REFUND_WINDOW_MS);
  const {run} = await server.operator('payouts run');
  await server.operator('payouts sent', {run: run.id});

  const personal = ['wvk', '33.41593', '111.92653'];
  expect(await tablesHolding(server.db, personal)).toEqual([
    'disputes',
    'garage_records',
    'payments',
    'users',
    'vendors',
  ]);
  const before = await expectBalancedBooks(server.db);
  await deleteAccount(shop);
  await finishAfter(server, 30 * DAY_MS);

  expect(await tablesHolding(server.db, personal)).toEqual([]);
  expect(await tablesHolding(server.db, [shop.id])).not.toContain(
    'bank_accounts',
  );
  expect(await contactOf(server, shop)).toBeNull();
  expect(await expectBalancedBooks(server.db)).toEqual(before);
  expect(await ok(driver.get(`/payments/${plain.id}`))).toMatchObject({
    business_name: 'Closed shop',
    service_type: 'Oil change',
  });
  const {changes} = await ok(driver.post('/sync', {cursor, edits: []}));
  expect(changes).toMatchObject([
    {kind: 'service', shop: 'Closed shop', odometer_mi: 30_000},
  ]);
});
