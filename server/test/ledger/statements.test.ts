import {readFileSync, rmSync} from 'node:fs';
import {sql} from 'kysely';
import Papa from 'papaparse';
import {beforeAll, expect, test} from 'vitest';
import {bankedShop, expectBalancedBooks} from '../support/books';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';

const server = useTestServer();
const SERVICE = '-2+3, "tyres"\nand más';

async function statement(kind: string, input = {}) {
  const {saved_to, ...totals} = await server.operator(`statements ${kind}`, {
    out: 'unsaved',
    ...input,
  });
  const text = readFileSync(saved_to, 'utf8');
  rmSync(saved_to);
  const rows = Papa.parse(text, {header: true, skipEmptyLines: true}).data;
  return {...totals, text, rows};
}
const columns = ({rows}, ...names) =>
  rows.map(row => names.map(name => row[name]).join(' '));

let driver, shop, payment;
beforeAll(async () => {
  server.clock.set('2027-01-31T12:00:00Z');
  driver = await server.driver({balanceCents: 10_000});
  shop = await bankedShop(server, {
    business_name: '=SUM(A1) Garage',
    time_zone: 'America/Chicago',
  });
  server.clock.set('2027-02-01T05:59:59.999Z');
  payment = await ok(
    shop.post('/charges', {
      nonce: await driver.payCode(),
      service_type: SERVICE,
      amount_cents: 4_500,
    }),
  );
  server.clock.set('2027-02-01T06:00:00Z');
  await ok(shop.post(`/payments/${payment.id}/refunds`, {amount_cents: 501}));
  server.clock.set('2027-02-10T12:00:00Z');
  await server.operator('payouts run');
  server.clock.set('2027-03-01T12:00:00Z');
  await server.operator('payments refund', {receipt: payment.id});
});

test("a shop's statement has its own days and a running balance", async () => {
  const all = await statement('shop', {account: shop.email.toUpperCase()});
  expect(columns(all, 'date', 'kind', 'amount', 'balance')).toEqual([
    '2027-01-31 payment 45.00 45.00',
    '2027-02-01 refund -5.01 39.99',
    '2027-02-10 payout -39.99 0.00',
    '2027-03-01 refund -39.99 -39.99',
  ]);
  expect(all.rows[1].receipt).toBe(payment.receipt_number);
  expect(all.text).not.toContain(driver.id);

  const february = await statement('shop', {
    account: shop.id,
    from: '2027-02-01',
    to: '2027-02-10',
  });
  expect(february).toMatchObject({opening_cents: 4_500, closing_cents: 0});
  expect(february.rows).toEqual(all.rows.slice(1, 3));
});

test("a driver's statement ends on the wallet's balance", async () => {
  const all = await statement('driver', {account: driver.email});
  expect(columns(all, 'kind', 'amount', 'balance')).toEqual([
    'card_charge 100.00 100.00',
    'payment -45.00 55.00',
    'refund 5.01 60.01',
    'refund 39.99 100.00',
  ]);
  expect(all.closing_cents).toBe(await driver.balance());
});

test('the whole books show both sides of each entry', async () => {
  const day = await statement('all', {from: '2027-02-01', to: '2027-02-01'});
  expect(columns(day, 'debit_account', 'credit_account', 'amount')).toEqual([
    `${driver.id} ${shop.id} 45.00`,
    `${shop.id} ${driver.id} 5.01`,
  ]);
  const empty = await statement('all', {to: '2026-12-31'});
  expect(empty.text).toMatch(/^\ufeffdate,.*,credit_account\r\n$/);
});

test("users' text stays text in a spreadsheet", async () => {
  const {rows} = await statement('shop', {account: shop.email});
  expect(rows[0]).toMatchObject({
    shop: "'=SUM(A1) Garage",
    detail: `'${SERVICE}`,
  });
});

test('bad input is named', async () => {
  for (const [kind, input, message] of [
    ['shop', {account: driver.email}, 'No shop has the email'],
    ['all', {from: '2027-02-30'}, 'from must be a date'],
    ['all', {from: '2027-02-02', to: '2027-02-01'}, 'must not be after'],
    ['all', {zone: 'Mars/Olympus'}, 'zone must be a time zone'],
  ])
    await expect(statement(kind, input)).rejects.toThrow(message);
});

test('a statement longer than one fetch is whole', async () => {
  const saver = await server.driver();
  await sql`
    with charges as (
      insert into card_charges (id, user_id, kind, amount_cents, card_ref, status, created_at)
      select gen_random_uuid(), ${saver.id}::uuid, 'topup', 100, 'approves', 'succeeded', '2028-01-01'
      from generate_series(1, 10001)
      returning *
    )
    insert into entries
    select id, 'card_charge', 'cards', null, 'wallet', user_id, amount_cents, created_at from charges`.execute(
    server.db,
  );
  const {rows} = await statement('driver', {account: saver.id});
  expect(new Set(rows.map(row => row.id)).size).toBe(10_001);
  expect(rows.at(-1).balance).toBe('10001.00');
  await expectBalancedBooks(server.db);
});
