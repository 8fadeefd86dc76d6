import {REFUND_WINDOW_MS} from '@vms/core/payCode';
import {expect} from 'vitest';
import {checkBooks} from '../../src/ledger/check';
import {ok} from './client';

export const SAMPLE_ACCOUNT = {routing: '123456780', account: '00012345678'};

export async function expectBalancedBooks(db) {
  const report = await checkBooks(db);
  expect(report.differences).toEqual([]);
  return report;
}

export const moneyOf = shop => ok(shop.get('/shop-balance'));

export const noticesOf = async account =>
  (await ok(account.get('/notifications'))).items;

export const refusalOf = async reply => (await reply).body.error;

export async function bankedShop(server, form?) {
  const shop = await server.shop(form);
  await server.operator('vendors set-bank', {
    email: shop.email,
    ...SAMPLE_ACCOUNT,
  });
  return shop;
}

/** A driver who topped up 10,000 has paid a new shop. */
export async function makeSale(server, amountCents = 4_500) {
  const driver = await server.driver({balanceCents: 10_000});
  const shop = await bankedShop(server);
  const payment = await shop.sellTo(driver, amountCents);
  return {
    driver,
    shop,
    payment,
    refund: (body = {}, headers?) =>
      shop.post(`/payments/${payment.id}/refunds`, body, headers),
    dispute: (reason = 'Charged too much') =>
      driver.post('/disputes', {txn_id: payment.id, reason}),
    receipt: () => ok(driver.get(`/payments/${payment.id}`)),
    balances: async () => [
      await driver.balance(),
      (await moneyOf(shop)).balance_cents,
    ],
  };
}

/** A sale that has waited out its window and is in a prepared run. */
export async function makePayout(server, amountCents?: number) {
  const sale = await makeSale(server, amountCents);
  server.clock.advance(REFUND_WINDOW_MS);
  const {run} = await server.operator('payouts run');
  const payout = run.payouts.find(each => each.vendor_id === sale.shop.id);
  return {...sale, run, payout};
}
