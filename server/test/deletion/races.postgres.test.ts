import {HOUR_MS, later, MINUTE_MS} from '@vms/core/duration';
import {REFUND_WINDOW_MS} from '@vms/core/payCode';
import {sql} from 'kysely';
import {afterEach, expect, test, vi} from 'vitest';
import {lockWallet} from '../../src/ledger/wallets';
import {newNonce} from '../../src/payments/payTokens';
import {tokenIdOf} from '../../src/payments/tokenRules';
import {expectBalancedBooks, makeSale, refusalOf} from '../support/books';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';
import {
  deleteAccount,
  finishAfter,
  letterBox,
  NO_MONEY,
  outcomeFor,
} from './support';

const server = useTestServer({adapters: {mail: letterBox()}});

afterEach(async () => {
  const {rows} =
    await sql`select coalesce(sum(amount_cents), 0) as cents from test_card_refunds`.execute(
      server.db,
    );
  expect((await expectBalancedBooks(server.db)).card_refund_cents).toBe(
    rows[0].cents,
  );
});

async function waitingForLocks() {
  const {rows} = await sql`
    select count(*) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(
    server.db,
  );
  return rows[0].count;
}

/** Holds the wallet while the requests, all past sign-in, queue for it in order. Then `meanwhile` runs, and they go. */
async function inTurn(driver, requests, meanwhile = async () => {}) {
  const replies = [];
  await server.db.transaction().execute(async tx => {
    await lockWallet(tx, driver.id);
    for (const request of requests) {
      replies.push(request());
      await vi.waitUntil(
        async () => (await waitingForLocks()) === replies.length,
        {timeout: 30_000},
      );
    }
    await meanwhile();
  });
  return Promise.all(replies);
}

const RIVALS = {
  charge: ({shop, code}) => shop.charge(code, 1_000),
  'top-up': ({driver}) => driver.post('/wallet/topup', {amount_cents: 2_000}),
  dispute: ({dispute}) => dispute(),
  'shop refund': ({refund}) => refund({amount_cents: 500}),
  DELETE: ({driver}) => driver.delete('/me'),
};

test.each([
  ['charge', 'before', [200, 200], {refunded_cents: 4_500}],
  ['charge', 'after', [200, 410], {refunded_cents: 5_500}],
  ['top-up', 'before', [200, 200], {refunded_cents: 7_500}],
  ['top-up', 'after', [200, 401], {refunded_cents: 5_500}],
  ['dispute', 'before', [200, 409], null],
  ['dispute', 'after', [200, 401], {refunded_cents: 5_500}],
  ['shop refund', 'before', [200, 200], {refunded_cents: 6_000}],
  [
    'shop refund',
    'after',
    [200, 200],
    {refunded_cents: 5_500, owed_cents: 500},
  ],
  ['DELETE', 'after', [200, 200], {refunded_cents: 5_500}],
])('a %s just %s the freeze', async (rival, order, statuses, money) => {
  const sale = await makeSale(server);
  const scene = {...sale, code: await sale.driver.payCode()};
  const turns = order === 'before' ? [rival, 'DELETE'] : ['DELETE', rival];
  const replies = await inTurn(
    sale.driver,
    turns.map(name => () => RIVALS[name](scene)),
  );
  expect(replies.map(reply => reply.status)).toEqual(statuses);

  await finishAfter(server, HOUR_MS);
  expect(await outcomeFor(server, sale.driver)).toEqual(
    money && expect.objectContaining({...NO_MONEY, ...money}),
  );
});

test('a code issued as the freeze commits cannot spend what is owed', async () => {
  const {driver, shop, refund} = await makeSale(server);
  await deleteAccount(driver);
  await ok(refund());
  const nonce = newNonce();
  const now = server.clock.now();
  await server.db
    .insertInto('pay_tokens')
    .values({
      id: tokenIdOf(nonce),
      driver_id: driver.id,
      created_at: now,
      expires_at: later(now, MINUTE_MS),
    })
    .execute();
  expect(await refusalOf(shop.charge(nonce, 100))).toBe('token_expired');
});

test("a charge that lands just after the shop's own deletion is owed to it, once", async () => {
  const [driver, shop] = [
    await server.driver({balanceCents: 5_000}),
    await server.shop(),
  ];
  const code = await driver.payCode();
  const [charged] = await inTurn(driver, [() => shop.charge(code, 1_000)], () =>
    deleteAccount(shop),
  );
  expect(charged.status).toBe(200);
  expect(await outcomeFor(server, shop)).toMatchObject({
    ...NO_MONEY,
    undecided_cents: 1_000,
  });

  await finishAfter(server, REFUND_WINDOW_MS);
  const settled = await Promise.allSettled(
    ['1', '2', '3'].map(reference =>
      server.operator('deletions settle', {
        id: shop.id,
        amount: '10',
        reference,
      }),
    ),
  );
  expect(settled.filter(each => each.status === 'fulfilled')).toHaveLength(1);
  expect(await outcomeFor(server, shop)).toMatchObject({
    ...NO_MONEY,
    settled_cents: 1_000,
  });
});

test('with everything at once, every cent that came in is accounted for', async () => {
  for (let round = 0; round < 8; round += 1) {
    const sale = await makeSale(server);
    const {driver, shop} = sale;
    const codes = await Promise.all([1, 2, 3].map(driver.payCode));
    const requests = [
      ...codes.map(code => () => shop.charge(code, 1_000)),
      ...['top-up', 'shop refund', 'top-up', 'DELETE', 'DELETE'].map(
        name => () => RIVALS[name](sale),
      ),
    ];
    const shifted = [...requests.slice(round), ...requests.slice(0, round)];
    const [replies] = await Promise.all([
      Promise.all(shifted.map(request => request())),
      server.runJob('finish-deletions'),
    ]);
    expect(replies.filter(reply => reply.status >= 500)).toEqual([]);
    await Promise.all([
      finishAfter(server, HOUR_MS),
      server.runJob('finish-deletions'),
    ]);

    const toppedUp =
      replies.filter(reply => reply.body.kind === 'topup').length * 2_000;
    const shopKept = (await ok(shop.get('/shop-balance'))).balance_cents;
    const {refunded_cents, owed_cents} = await outcomeFor(server, driver);
    expect(refunded_cents + owed_cents + shopKept).toBe(10_000 + toppedUp);
    expect([0, 500]).toContain(owed_cents);
  }
});
