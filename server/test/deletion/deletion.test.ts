import {readFile, rm} from 'node:fs/promises';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@vms/core/duration';
import {REFUND_WINDOW_MS} from '@vms/core/payCode';
import {afterEach, expect, test} from 'vitest';
import {createLog} from '../../src/log';
import {walletTransactions} from '../../src/wallet/transactions';
import {
  expectBalancedBooks,
  makePayout,
  makeSale,
  refusalOf,
} from '../support/books';
import {apiClient, ok, PASSWORD} from '../support/client';
import {assistAfter} from '../support/roadside';
import {useTestServer} from '../support/server';
import {
  contactOf,
  deleteAccount,
  finishAfter,
  letterBox,
  NO_MONEY,
  outcomeFor,
  topUp,
} from './support';

const mail = letterBox();
const server = useTestServer({adapters: {mail}, log: createLog('error')});
afterEach(() => expectBalancedBooks(server.db));

const blockersOf = async account => {
  const {blockers} = await ok(account.get('/me/deletion'));
  expect(await account.delete('/me')).toMatchObject({
    status: 409,
    body: {error: 'deletion_blocked', blockers},
  });
  return blockers;
};
const settle = ({id}, amount: string, reference = 'CHQ-1') =>
  server.operator('deletions settle', {id, amount, reference});
const signIn = ({email}) =>
  server.nobody.post('/auth/signin', {email, password: PASSWORD});

test('the balance goes back against the newest charges first', async () => {
  const {driver} = await makeSale(server, 4_500);
  server.clock.advance(MINUTE_MS);
  const newer = await topUp(driver, 2_000);
  expect(await ok(driver.get('/me/deletion'))).toEqual({
    blockers: [],
    refund_cents: 7_500,
    undecided_cents: 0,
    test_money: true,
  });

  expect(await deleteAccount(driver)).toMatchObject({
    ...NO_MONEY,
    refunded_cents: 7_500,
  });
  const refunds = await server.db
    .selectFrom('card_refunds')
    .selectAll()
    .where('user_id', '=', driver.id)
    .orderBy('id')
    .execute();
  expect(refunds).toMatchObject([
    {charge_id: newer.id, amount_cents: 2_000},
    {amount_cents: 5_500},
  ]);
  const {items} = await walletTransactions(server.db, driver.id, {});
  expect(
    items.filter(txn => txn.kind === 'refund').map(txn => txn.amount_cents),
  ).toEqual([-5_500, -2_000]);
  expect(mail.lettersTo(driver)).toEqual([
    expect.stringContaining('We refunded $75.00'),
  ]);
});

test('every sign-in ends and learns why, and the address can sign up afresh', async () => {
  const driver = await server.driver({balanceCents: 1_000});
  const otherPhone = await ok(signIn(driver));
  const signedOut = await ok(signIn(driver));
  await ok(apiClient(server.url, signedOut.token).post('/auth/signout'));
  expect(await outcomeFor(server, driver)).toBeNull();

  const outcome = await deleteAccount(driver);
  expect(
    (await apiClient(server.url, otherPhone.token).get('/me')).status,
  ).toBe(401);
  expect((await driver.delete('/me')).status).toBe(401);
  expect(await refusalOf(signIn(driver))).toBe('wrong_credentials');
  expect(await outcomeFor(server, driver)).toEqual(outcome);
  expect(await outcomeFor(server, otherPhone)).toEqual(outcome);
  expect(await outcomeFor(server, signedOut)).toBeNull();

  const afresh = await server.driver({email: driver.email});
  await finishAfter(server, DAY_MS);
  expect(await afresh.balance()).toBe(0);
  expect((await ok(afresh.get('/me'))).email).toBe(driver.email);
});

test('live pay codes die, scanned or not, but a lost reply is still answered', async () => {
  const driver = await server.driver({balanceCents: 5_000});
  const shop = await server.shop();
  const [paid, scanned, shown] = await Promise.all(
    [1, 2, 3].map(driver.payCode),
  );
  const key = {'idempotency-key': 'sale-1'};
  const payment = await ok(shop.charge(paid, 500, key));
  await ok(shop.scan(scanned));
  await deleteAccount(driver);

  expect(await refusalOf(shop.charge(scanned, 100))).toBe('token_expired');
  expect(await refusalOf(shop.scan(shown))).toBe('token_expired');
  expect(await ok(shop.charge(paid, 500, key))).toEqual(payment);
});

test('an open dispute blocks both sides, and changes nothing', async () => {
  const {driver, shop, payment, dispute, balances} = await makeSale(server);
  const {id} = await ok(dispute());
  const open = {kind: 'open_dispute', payment_id: payment.id};
  expect(await blockersOf(driver)).toMatchObject([open]);
  expect(await blockersOf(shop)).toMatchObject([open, {kind: 'not_paid_out'}]);
  expect(await balances()).toEqual([5_500, 4_500]);

  await ok(driver.post(`/disputes/${id}/withdraw`));
  await deleteAccount(driver);
});

test('an active assist blocks the requester and the helper', async () => {
  const {driver, helper, path} = await assistAfter(server, ['accept']);
  for (const party of [driver, helper])
    expect(await blockersOf(party)).toMatchObject([{kind: 'active_assist'}]);
  await ok(driver.post(`${path}/cancel`));
  await deleteAccount(helper);
  expect((await driver.status()).state).toBe('cancelled');
  await deleteAccount(driver);
});

test('a shop waits for its payout to be sent, and is owed one that comes back', async () => {
  const {shop, run, payout, receipt} = await makePayout(server);
  expect(await blockersOf(shop)).toMatchObject([
    {message: expect.stringContaining('$45.00')},
  ]);
  await server.operator('payouts sent', {run: run.id});
  expect(await deleteAccount(shop)).toMatchObject(NO_MONEY);
  expect(await receipt()).toMatchObject({
    business_name: 'Closed shop',
    service_type: 'Oil change',
    amount_cents: 4_500,
  });

  await server.operator('payouts returned', {trace: payout.trace, code: 'R02'});
  await finishAfter(server, 30 * DAY_MS);
  expect(mail.lettersTo(shop).at(-1)).toContain('We owe you $45.00');
  expect(await contactOf(server, shop)).toBe(shop.email);
  expect(await settle(shop, '45')).toMatchObject({
    owed_cents: 0,
    settled_cents: 4_500,
  });
  expect(await contactOf(server, shop)).toBeNull();
});

test('a shop that was never approved can leave', async () => {
  expect(await deleteAccount(await server.pendingShop())).toMatchObject(
    NO_MONEY,
  );
});

test('what the card refuses is owed, and the contact is kept until it is settled', async () => {
  const old = await server.driver({balanceCents: 10_000});
  server.clock.advance(366 * DAY_MS);
  const {token} = await ok(signIn(old));
  const driver = {...old, ...apiClient(server.url, token), token};
  await topUp(driver, 3_000);
  expect(await deleteAccount(driver)).toMatchObject({
    ...NO_MONEY,
    refunded_cents: 3_000,
    owed_cents: 10_000,
  });
  await finishAfter(server, 40 * DAY_MS);
  expect(mail.lettersTo(driver)).toEqual([
    expect.stringContaining('We owe you $100.00'),
  ]);
  expect(await server.operator('deletions owed')).toMatchObject([
    {reference: driver.id, owed_cents: 10_000, has_contact: true},
  ]);

  await expect(settle(driver, '100.01')).rejects.toThrow(
    'more than the $100.00',
  );
  await expect(settle(driver, '5', 'to Sample Driver')).rejects.toThrow(
    'must be a number',
  );
  await settle(driver, '40');
  expect(await settle(driver, '40')).toMatchObject({
    is_new: false,
    owed_cents: 6_000,
  });
  await expect(settle(driver, '60')).rejects.toThrow('already recorded');
  expect(await contactOf(server, driver)).toBe(driver.email);

  await settle(driver, '60', 'CHQ-2');
  expect(mail.lettersTo(driver).at(-1)).toContain('We have paid you $100.00');
  expect(await contactOf(server, driver)).toBeNull();
  expect(await server.operator('deletions owed')).toEqual([]);
  const audited = await server.db
    .selectFrom('audit_log')
    .select('action')
    .where('subject_id', '=', driver.id)
    .orderBy('id')
    .execute();
  expect(audited.map(row => row.action)).toEqual([
    'deletions settle',
    'deletions show',
    'deletions settle',
    'deletions show',
  ]);
});

test("a shop's later refund is owed, and the person is told", async () => {
  const {driver, refund} = await makeSale(server);
  await deleteAccount(driver);
  await finishAfter(server, REFUND_WINDOW_MS - 1);
  await ok(refund({amount_cents: 1_500}));
  await finishAfter(server, 1);

  expect(await outcomeFor(server, driver)).toMatchObject({
    ...NO_MONEY,
    refunded_cents: 5_500,
    owed_cents: 1_500,
  });
  expect(mail.lettersTo(driver).at(-1)).toContain('We owe you $15.00');
  await settle(driver, '15');
  expect(await contactOf(server, driver)).toBeNull();

  const {saved_to} = await server.operator('statements driver', {
    account: driver.id,
    out: 'unused.csv',
  });
  const statement = await readFile(saved_to, 'utf8');
  await rm(saved_to);
  expect(statement).toMatch(/card_refund,.*Account deleted,-55\.00,0\.00/);
  expect(statement).toMatch(/manual_refund,.*CHQ-1,-15\.00,0\.00/);
});

test('the purge waits for the last refund window, and a refund after it is still listed', async () => {
  const {driver, payment} = await makeSale(server);
  server.clock.advance(DAY_MS);
  const {purge_at} = await deleteAccount(driver);
  expect(Date.parse(purge_at) - Date.parse(payment.created_at)).toBe(
    REFUND_WINDOW_MS,
  );
  await finishAfter(server, REFUND_WINDOW_MS - DAY_MS - 1);
  expect(await contactOf(server, driver)).toBe(driver.email);
  await finishAfter(server, 1);
  expect(
    await server.operator('deletions show', {id: driver.id}),
  ).toMatchObject({is_purged: true, contact: null});

  await server.operator('payments refund', {receipt: payment.id});
  expect(await server.operator('deletions owed')).toMatchObject([
    {reference: driver.id, owed_cents: 4_500, has_contact: false},
  ]);
});

test('a top-up that is still pending is refunded when it lands', async () => {
  const driver = await server.driver({balanceCents: 1_000});
  await driver.saveCard('slow');
  await topUp(driver, 2_000);
  expect(await deleteAccount(driver)).toMatchObject({
    ...NO_MONEY,
    refunded_cents: 1_000,
    undecided_cents: 2_000,
  });
  await finishAfter(server, 5 * MINUTE_MS);
  expect(await outcomeFor(server, driver)).toMatchObject({
    ...NO_MONEY,
    refunded_cents: 3_000,
  });
});

test('a mail server that is down holds nothing up, and the letter follows', async () => {
  const driver = await server.driver({balanceCents: 1_000});
  mail.isDown = true;
  expect((await deleteAccount(driver)).refunded_cents).toBe(1_000);
  mail.isDown = false;
  await finishAfter(server, 5 * MINUTE_MS);
  await finishAfter(server, HOUR_MS);
  expect(mail.lettersTo(driver)).toHaveLength(1);
});
