import {REFUND_WINDOW_MS} from '@vms/core/payCode';
import {afterEach, expect, test} from 'vitest';
import {
  expectBalancedBooks,
  makeSale,
  noticesOf,
  refusalOf,
} from '../support/books';
import {ok, withKey} from '../support/client';
import {useTestServer} from '../support/server';

const server = useTestServer();
afterEach(() => expectBalancedBooks(server.db));

test('top up 10,000, pay 4,500, refund: wallet 10,000, shop 0', async () => {
  const sale = await makeSale(server);
  expect(await sale.balances()).toEqual([5_500, 4_500]);
  const refund = await ok(sale.refund());
  expect(await sale.balances()).toEqual([10_000, 0]);

  expect(await sale.receipt()).toMatchObject({
    refunded_cents: 4_500,
    refunds: [refund],
  });
  const {items} = await ok(sale.driver.get('/wallet/transactions'));
  expect(items[0]).toMatchObject({kind: 'refund', amount_cents: 4_500});
  expect(await noticesOf(sale.driver)).toMatchObject([
    {
      kind: 'refund_received',
      payment_id: sale.payment.id,
      body: `Receipt ${sale.payment.receipt_number}: $45.00 is back in your wallet.`,
    },
  ]);
});

test('$450 typed for $45 is put right by a part refund', async () => {
  const driver = await server.driver({balanceCents: 50_000});
  const shop = await server.shop();
  const {id} = await shop.sellTo(driver, 45_000);
  await ok(shop.post(`/payments/${id}/refunds`, {amount_cents: 40_500}));
  expect(await driver.balance()).toBe(45_500);
  expect((await ok(shop.get('/shop-balance'))).held_cents).toBe(4_500);
});

test('refunds never total more than the payment', async () => {
  const sale = await makeSale(server);
  const refuse = body => refusalOf(sale.refund(body));
  expect(await refuse({amount_cents: 4_501})).toBe('refund_too_large');
  await ok(sale.refund({amount_cents: 4_000}));
  expect(await refuse({amount_cents: 501})).toBe('refund_too_large');
  expect((await ok(sale.refund())).amount_cents).toBe(500);
  expect(await refuse({})).toBe('refund_too_large');
  expect(await sale.balances()).toEqual([10_000, 0]);
});

test.each([0, -1, 45.5, '45', true, null, 1e300])(
  'an amount of %j is refused',
  async amount_cents => {
    const sale = await makeSale(server);
    expect(await refusalOf(sale.refund({amount_cents}))).toBe(
      'invalid_request',
    );
  },
);

test('a shop can refund for 168 hours', async () => {
  const sale = await makeSale(server);
  server.clock.advance(REFUND_WINDOW_MS - 1);
  await ok(sale.refund({amount_cents: 1}));
  server.clock.advance(1);
  expect(await refusalOf(sale.refund())).toBe('refund_window_closed');
});

test.each([{amount_cents: 100}, {}])(
  'a key gives the first result for %j, however late and even when suspended',
  async body => {
    const sale = await makeSale(server);
    const key = withKey();
    const first = await ok(sale.refund(body, key));
    await server.operator('vendors suspend', {email: sale.shop.email});
    expect(await refusalOf(sale.refund(body))).toBe('vendor_not_approved');
    server.clock.advance(2 * REFUND_WINDOW_MS);
    expect(await ok(sale.refund(body, key))).toEqual(first);
    expect(await sale.driver.balance()).toBe(5_500 + first.amount_cents);
  },
);

test('a key is for one refund of one shop, and a refusal does not use it up', async () => {
  const sale = await makeSale(server);
  const key = withKey();
  const second = await ok(
    sale.shop.charge(await sale.driver.payCode(), 500, key),
  );
  await sale.refund({amount_cents: 9_999}, key);
  await ok(sale.refund({amount_cents: 100}, key));

  for (const reply of [
    sale.refund({amount_cents: 101}, key),
    sale.refund({}, key),
    sale.shop.post(`/payments/${second.id}/refunds`, {amount_cents: 100}, key),
  ])
    expect(await refusalOf(reply)).toBe('idempotency_mismatch');
  await ok((await makeSale(server)).refund({amount_cents: 7}, key));
});

test('the operator refunds by receipt number, once', async () => {
  const sale = await makeSale(server);
  await ok(sale.refund({amount_cents: 500}));
  const refund = receipt => server.operator('payments refund', {receipt});
  const typed = sale.payment.receipt_number.toLowerCase();
  expect((await refund(typed)).amount_cents).toBe(4_000);
  expect((await refund(sale.payment.id)).amount_cents).toBe(0);
  expect(await sale.balances()).toEqual([10_000, 0]);
  expect((await noticesOf(sale.shop))[0].body).toContain('$40.00');
  await expect(refund('oil')).rejects.toThrow('No payment has the receipt oil');
});
