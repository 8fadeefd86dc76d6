import {createHash} from 'node:crypto';
import {DAY_MS} from '@vms/core/duration';
import {REFUND_WINDOW_MS} from '@vms/core/payCode';
import {afterEach, beforeEach, expect, test} from 'vitest';
import {
  bankedShop,
  expectBalancedBooks,
  makePayout,
  makeSale,
  moneyOf,
  noticesOf,
  refusalOf,
  SAMPLE_ACCOUNT,
} from '../support/books';
import {ok} from '../support/client';
import {startTestServer} from '../support/server';

// A run pays every shop, so each test has books of its own.
let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(async () => {
  await expectBalancedBooks(server.db).finally(() => server.close());
});

const run = () => server.operator('payouts run');
const paidByRun = async () =>
  (await run()).run?.payouts.map(payout => payout.amount_cents) ?? [];
const fileOf = async ({id}) =>
  (await server.operator('payouts file', {run: id, out: 'unsaved'})).file;
const setBank = (shop, details = {}) =>
  server.operator('vendors set-bank', {
    email: shop.email,
    ...SAMPLE_ACCOUNT,
    ...details,
  });
const paymentsIn = async (shop, {id}) =>
  (await ok(shop.get(`/payouts/${id}/payments`))).items.map(each => each.id);

test('money is held for 168 hours, then payable, prepared and sent', async () => {
  const {shop, payment, refund} = await makeSale(server);
  await ok(refund({amount_cents: 500}));
  server.clock.advance(REFUND_WINDOW_MS - 1);
  expect(await moneyOf(shop)).toEqual({
    balance_cents: 4_000,
    held_cents: 4_000,
    payable_cents: 0,
    prepared_cents: 0,
    sent_cents: 0,
    returned_cents: 0,
    bank_last4: '5678',
  });
  expect(await run()).toEqual({run: null, left_out: []});

  server.clock.advance(1);
  const payable = await moneyOf(shop);
  expect(payable).toMatchObject({held_cents: 0, payable_cents: 4_000});
  await server.runJob('release-payable-payments');
  expect(await moneyOf(shop)).toEqual(payable);

  const {id} = (await run()).run;
  expect(await moneyOf(shop)).toMatchObject({
    balance_cents: 0,
    prepared_cents: 4_000,
  });
  expect(await paidByRun()).toEqual([]);

  const sent = await server.operator('payouts sent', {run: id});
  expect(await server.operator('payouts sent', {run: id})).toEqual(sent);
  expect(await moneyOf(shop)).toMatchObject({
    prepared_cents: 0,
    sent_cents: 4_000,
  });
  const {items} = await ok(shop.get('/payouts'));
  expect(items).toMatchObject([
    {status: 'sent', payment_count: 1, sent_at: '2027-01-13T14:00:00.000Z'},
  ]);
  expect(await paymentsIn(shop, items[0])).toEqual([payment.id]);
});

test('an open dispute holds its payment, and no other, until it is decided', async () => {
  const {shop, driver, dispute} = await makeSale(server);
  await shop.sellTo(driver, 700);
  const {id} = await ok(dispute());
  server.clock.advance(30 * DAY_MS);
  expect(await moneyOf(shop)).toMatchObject({
    held_cents: 4_500,
    payable_cents: 700,
  });
  expect(await paidByRun()).toEqual([700]);
  await server.operator('disputes reject', {id});
  expect(await paidByRun()).toEqual([4_500]);
});

test('a paid-out payment stays closed to a server whose clock is behind', async () => {
  const sale = await makePayout(server);
  server.clock.advance(-1_000);
  expect(await refusalOf(sale.refund())).toBe('refund_window_closed');
  expect(await refusalOf(sale.dispute())).toBe('dispute_window_closed');
});

test('a return puts the money back, and it goes out again to new details', async () => {
  const {shop, payment, payout, run: first} = await makePayout(server);
  const markReturned = () =>
    server.operator('payouts returned', {trace: payout.trace, code: 'r02'});
  await expect(markReturned()).rejects.toThrow('Mark its run sent first');
  await server.operator('payouts sent', {run: first.id});
  await markReturned();
  await markReturned();

  expect(await moneyOf(shop)).toMatchObject({
    balance_cents: 4_500,
    payable_cents: 4_500,
    returned_cents: 4_500,
    sent_cents: 0,
    bank_last4: null,
  });
  expect(await ok(shop.get(`/payouts/${payout.id}`))).toMatchObject({
    status: 'returned',
    return_reason: 'The account is closed (R02)',
  });
  expect(await noticesOf(shop)).toMatchObject([
    {kind: 'payout_returned', payout_id: payout.id},
  ]);
  expect(await run()).toMatchObject({
    run: null,
    left_out: [{email: shop.email, reason: 'bank_details_bounced'}],
  });

  await setBank(shop, {account: '9999-0000'});
  const [again] = (await run()).run.payouts;
  expect(again).toMatchObject({amount_cents: 4_500, bank_last4: '0000'});
  expect(again.trace).not.toBe(payout.trace);
  expect((await moneyOf(shop)).returned_cents).toBe(0);
  for (const each of [payout, again])
    expect(await paymentsIn(shop, each)).toEqual([payment.id]);
});

test('a void run gives its money back and can no longer be saved or sent', async () => {
  const {run: first} = await makePayout(server);
  await server.operator('payouts void', {run: first.id});
  await server.operator('payouts void', {run: first.id});
  await expect(fileOf(first)).rejects.toThrow('must not be sent');
  await expect(
    server.operator('payouts sent', {run: first.id}),
  ).rejects.toThrow('already void');

  const second = (await run()).run;
  expect(second.total_cents).toBe(4_500);
  expect((await fileOf(second))[33]).toBe('B');
  await server.operator('payouts sent', {run: second.id});
  await expect(
    server.operator('payouts void', {run: second.id}),
  ).rejects.toThrow('already sent');
});

test('a negative balance nets against later sales', async () => {
  const {shop, driver, payment} = await makePayout(server);
  await server.operator('payments refund', {receipt: payment.id});
  expect((await moneyOf(shop)).balance_cents).toBe(-4_500);
  expect(await driver.balance()).toBe(10_000);

  for (const paid of [[], [1_500]]) {
    await shop.sellTo(driver, 3_000);
    server.clock.advance(REFUND_WINDOW_MS);
    expect(await paidByRun()).toEqual(paid);
  }
  expect((await moneyOf(shop)).balance_cents).toBe(0);
});

test('suspended shops and shops with no bank details are left out and named', async () => {
  const driver = await server.driver({balanceCents: 10_000});
  const [suspended, unbanked] = [await bankedShop(server), await server.shop()];
  await suspended.sellTo(driver, 100);
  await unbanked.sellTo(driver, 200);
  await server.operator('vendors suspend', {email: suspended.email});
  await makeSale(server);
  server.clock.advance(REFUND_WINDOW_MS);

  expect(await run()).toMatchObject({
    run: {total_cents: 4_500},
    left_out: [
      {email: suspended.email, reason: 'suspended', payable_cents: 100},
      {email: unbanked.email, reason: 'no_bank_details', payable_cents: 200},
    ],
  });
  await server.operator('vendors approve', {email: suspended.email});
  await setBank(unbanked);
  expect(await paidByRun()).toEqual([100, 200]);
});

test("a payout's payments come in pages, newest first", async () => {
  const {shop, driver} = await makeSale(server, 1);
  for (const amount of [2, 3]) await shop.sellTo(driver, amount);
  server.clock.advance(REFUND_WINDOW_MS);
  const path = `/payouts/${(await run()).run.payouts[0].id}/payments?limit=2`;
  const first = await ok(shop.get(path));
  const second = await ok(shop.get(`${path}&cursor=${first.next_cursor}`));
  expect(
    [first, second].map(page => page.items.map(each => each.amount_cents)),
  ).toEqual([[3, 2], [1]]);
  expect(second.next_cursor).toBeNull();
});

test('a file gives the same bytes for 730 days, whatever changes, and is then dropped', async () => {
  const {shop, run: made} = await makePayout(server);
  const file = await fileOf(made);
  expect(file).toContain('62212345678000012345678      0000004500PO-0001');
  expect(createHash('sha256').update(file).digest('hex')).toBe(
    made.file_sha256,
  );

  await setBank(shop, {account: '4444'});
  server.clock.advance(730 * DAY_MS - 1);
  await server.runJob('drop-old-bank-files');
  expect(await fileOf(made)).toBe(file);
  server.clock.advance(1);
  await server.runJob('drop-old-bank-files');
  await expect(fileOf(made)).rejects.toThrow('kept for 730 days');
  expect(await server.operator('payouts show', {run: made.id})).toEqual(made);
});

test('bank details are checked, and stored and filed only encrypted', async () => {
  const {shop} = await makePayout(server);
  await expect(setBank(shop, {routing: '123456781'})).rejects.toThrow(
    'check digit',
  );
  await expect(setBank(shop, {account: '1'.repeat(18)})).rejects.toThrow(
    '4 to 17',
  );
  for (const table of [
    'bank_accounts',
    'payout_runs',
    'payouts',
    'audit_log',
  ]) {
    const rows = await server.db.selectFrom(table).selectAll().execute();
    const stored = rows
      .flatMap(Object.values)
      .map(value => (Buffer.isBuffer(value) ? value : JSON.stringify(value)));
    expect(stored.join()).not.toContain(SAMPLE_ACCOUNT.account);
  }
});

test("only live money names the operator as a file's origin, and it needs a paying bank", async () => {
  await makeSale(server);
  server.clock.advance(REFUND_WINDOW_MS);
  server.services.isTestMoney = false;
  await expect(run()).rejects.toThrow('"bank set"');
  await server.operator('bank set', {
    routing: '1234-5678-0',
    bankName: 'Sample Bank',
    companyName: 'Sample Operator',
    companyId: '1987654321',
  });
  expect(await fileOf((await run()).run)).toMatch(
    /^101 12345678019876543212701130900A094101SAMPLE BANK +SAMPLE OPERATOR +\n5220.{36}1987654321CCDPAYOUT +270114/,
  );

  server.services.isTestMoney = true;
  const file = await fileOf((await makePayout(server)).run);
  expect(file.slice(13, 23)).toBe('0000000000');
  expect(file).toContain('TEST MONEY');
  expect(file).not.toMatch(/1987654321|SAMPLE OPERATOR/);
});
