import {sumCents} from '@vms/core/money';
import {REFUND_WINDOW_MS} from '@vms/core/payCode';
import {afterAll, afterEach, beforeAll, expect, test} from 'vitest';
import {startServerProcess} from '../../../scripts/serverProcess';
import {
  bankedShop,
  expectBalancedBooks,
  makeSale,
  moneyOf,
} from '../support/books';
import {apiClient, ok, withKey} from '../support/client';
import {testClock} from '../support/clock';
import {useTestServer} from '../support/server';

// The racing requests go to two server processes. This one sets the scene and acts as the operator.
const server = useTestServer({clock: testClock(new Date(), {ticking: true})});
let processes = [];
beforeAll(async () => {
  processes = await Promise.all(
    [1, 2].map(() => startServerProcess(server.database.env)),
  );
});
afterAll(() => Promise.all(processes.map(each => each.stop())));
afterEach(async () => {
  server.clock.set(new Date());
  await expectBalancedBooks(server.db);
});

const times = (count: number, make) =>
  Promise.all(Array.from({length: count}, (_, index) => make(index)));
const via = (lane: number, account) =>
  apiClient(processes[lane % 2].url, account.token);
const charge = (lane: number, shop, nonce, amount_cents, headers?) =>
  via(lane, shop).post(
    '/charges',
    {nonce, service_type: 'Oil change', amount_cents},
    headers,
  );
const refund = (lane: number, shop, payment, body, headers?) =>
  via(lane, shop).post(`/payments/${payment.id}/refunds`, body, headers);

function tally(replies) {
  const counts = {};
  for (const {body} of replies)
    counts[body.error ?? 'ok'] = (counts[body.error ?? 'ok'] ?? 0) + 1;
  return counts;
}
const idsIn = replies => new Set(replies.map(reply => reply.body.id));

test('100 charges racing for one code give one payment', async () => {
  const driver = await server.driver({balanceCents: 100_000});
  const shops = await times(3, () => server.shop());
  for (let round = 1; round <= 3; round += 1) {
    const nonce = await driver.payCode();
    const replies = await times(100, lane =>
      charge(lane, shops[lane % 3], nonce, 100, withKey()),
    );
    expect(tally(replies)).toEqual({ok: 1, token_used: 99});
    expect(await driver.balance()).toBe(100_000 - round * 100);
  }
});

test('racing charges never overdraw', async () => {
  const shop = await server.shop();
  const drivers = await times(4, () => server.driver({balanceCents: 10_000}));
  const codes = await times(120, lane => drivers[lane % 4].payCode());
  const replies = await times(120, lane =>
    charge(Math.floor(lane / 4), shop, codes[lane], 1_300),
  );
  expect(tally(replies)).toEqual({ok: 28, insufficient_funds: 92});
  for (const driver of drivers) expect(await driver.balance()).toBe(900);
});

test('one key raced across processes and codes pays once, and all get that payment', async () => {
  const shop = await server.shop();
  const driver = await server.driver({balanceCents: 10_000});
  const codes = await times(5, () => driver.payCode());
  const key = withKey();
  const replies = await times(50, lane =>
    charge(lane, shop, codes[lane % 5], 4_500, key),
  );
  expect(tally(replies)).toEqual({ok: 50});
  expect(idsIn(replies).size).toBe(1);
  expect(await driver.balance()).toBe(5_500);
});

test('one key raced across drivers charges one of them', async () => {
  const shop = await server.shop();
  const drivers = await times(8, () => server.driver({balanceCents: 1_000}));
  for (let round = 1; round <= 10; round += 1) {
    const codes = await times(8, lane => drivers[lane].payCode());
    const key = withKey();
    const replies = await times(8, lane =>
      charge(lane, shop, codes[lane], 100, key),
    );
    expect(tally(replies)).toEqual({ok: 1, idempotency_mismatch: 7});
  }
  expect(sumCents(await times(8, lane => drivers[lane].balance()))).toBe(7_000);
});

test('racing refunds never total more than the payment', async () => {
  const {shop, payment, balances} = await makeSale(server);
  const replies = await times(40, lane =>
    refund(lane, shop, payment, {amount_cents: 1_000}, withKey()),
  );
  expect(tally(replies)).toEqual({ok: 4, refund_too_large: 36});
  expect(await balances()).toEqual([9_500, 500]);
});

test("one refund key raced across two drivers' payments refunds once", async () => {
  const {shop, payment} = await makeSale(server);
  const other = await shop.sellTo(
    await server.driver({balanceCents: 500}),
    500,
  );
  const key = withKey();
  const replies = await times(40, lane =>
    refund(lane, shop, lane % 4 < 2 ? payment : other, {amount_cents: 1}, key),
  );
  expect(tally(replies)).toEqual({ok: 20, idempotency_mismatch: 20});
  expect((await moneyOf(shop)).balance_cents).toBe(4_999);
});

test('a shop and the operator racing to refund a dispute refund it once', async () => {
  const {shop, payment, dispute, balances} = await makeSale(server);
  const {id} = await ok(dispute());
  await Promise.all([
    times(6, lane => refund(lane, shop, payment, {})),
    times(3, () => server.operator('disputes refund', {id})),
    times(3, () => server.operator('payments refund', {receipt: payment.id})),
  ]);
  expect(await balances()).toEqual([10_000, 0]);
});

test('refunds and disputes racing payout runs never pay twice', async () => {
  const shops = await times(3, () => bankedShop(server));
  const drivers = await times(5, () => server.driver({balanceCents: 10_000}));
  const payments = await times(60, lane =>
    shops[lane % 3].sellTo(drivers[lane % 5], 100),
  );
  // To the operator every window has closed, and to the two servers none has.
  server.clock.advance(REFUND_WINDOW_MS);

  const takeBack = (lane: number) =>
    lane % 4 === 0
      ? via(lane / 4, drivers[lane % 5]).post('/disputes', {
          txn_id: payments[lane].id,
          reason: 'Not my car',
        })
      : refund(lane, shops[lane % 3], payments[lane], {});
  const takingBack = payments.map((_, lane) => takeBack(lane));
  await Promise.race(takingBack);
  const [replies] = await Promise.all([
    Promise.all(takingBack),
    times(3, () => server.operator('payouts run')),
    server.runJob('release-payable-payments'),
  ]);
  await server.operator('payouts run');

  const tooLate = replies.filter(({status}) => status !== 200);
  for (const {body} of tooLate) expect(body.error).toMatch(/window_closed$/);
  const money = await times(3, lane => moneyOf(shops[lane]));
  const total = (field: string) => sumCents(money.map(each => each[field]));
  expect(total('prepared_cents')).toBe(100 * tooLate.length);
  expect(total('payable_cents')).toBe(0);
  expect(total('held_cents')).toBe(
    100 * replies.filter(({body}) => body.status === 'open').length,
  );
});
