import {expect} from 'vitest';
import {runVms} from '../../../scripts/serverProcess';
import {
  apiClient,
  ok,
  signUpDriver,
  signUpShop,
  withKey,
} from '../support/client';

const DRIVER_COUNT = 16;
const WALLET_CENTS = 200_000;
const SALE_CENTS = 7;

/** A shop whose clerks sell without pause, and who remember every charge that they sent. */
export async function openBusyCounter(firstUrl: string, env) {
  const shop = await signUpShop(firstUrl);
  expect((await runVms(['vendors', 'approve', shop.email], env)).code).toBe(0);
  const drivers = await Promise.all(
    Array.from({length: DRIVER_COUNT}, () =>
      signUpDriver(firstUrl, {balanceCents: WALLET_CENTS}),
    ),
  );
  const acknowledged = new Set<string>();
  const inDoubt = [];

  const sendCharge = (url: string, {nonce, key}) =>
    apiClient(url, shop.token).post(
      '/charges',
      {nonce, service_type: 'Oil change', amount_cents: SALE_CENTS},
      key,
    );
  const showCode = (url: string, driver) =>
    apiClient(url, driver.token).post('/pay-tokens');

  /** Resolves to the first reply that is not a success, or to null when the connection breaks. */
  async function sellUntilStopped(url: string, driver) {
    for (;;) {
      const code = await showCode(url, driver).catch(() => null);
      if (code?.status !== 200) return code;
      const sale = {driver, nonce: code.body.nonce, key: withKey()};
      const reply = await sendCharge(url, sale).catch(() => null);
      if (reply?.status !== 200) {
        inDoubt.push(sale);
        return reply;
      }
      acknowledged.add(reply.body.id);
    }
  }

  async function storedPaymentIds(url: string) {
    const ids = [];
    for (let cursor = ''; cursor !== null;) {
      const path = `/payments?limit=200&cursor=${cursor}`;
      const page = await ok(apiClient(url, shop.token).get(path));
      ids.push(...page.items.map(payment => payment.id));
      cursor = page.next_cursor;
    }
    return ids;
  }

  return {
    acknowledged,

    /** Causes the disaster once this many more sales are done, and returns what stopped each clerk. */
    async sellUntil(url: string, saleCount: number, disaster) {
      const goal = acknowledged.size + saleCount;
      const selling = drivers.map(driver => sellUntilStopped(url, driver));
      await expect
        .poll(() => acknowledged.size, {interval: 5, timeout: 60_000})
        .toBeGreaterThanOrEqual(goal);
      await disaster();
      return Promise.all(selling);
    },

    /** Returns how many charges were in doubt. */
    async expectEachChargeOnce(url: string) {
      const survivors = new Set(await storedPaymentIds(url));
      expect([...acknowledged].filter(id => !survivors.has(id))).toEqual([]);

      // As the app does: the same key, with a fresh code since the old one may have expired.
      const resent = inDoubt.splice(0);
      for (const {driver, key} of resent) {
        const {nonce} = await ok(showCode(url, driver));
        acknowledged.add((await ok(sendCharge(url, {nonce, key}))).id);
      }
      expect((await storedPaymentIds(url)).sort()).toEqual(
        [...acknowledged].sort(),
      );

      const check = await runVms(['books', 'check', '--json'], env);
      const soldCents = acknowledged.size * SALE_CENTS;
      expect(JSON.parse(check.stdout)).toMatchObject({
        differences: [],
        shop_cents: soldCents,
        wallet_cents: DRIVER_COUNT * WALLET_CENTS - soldCents,
      });
      return resent.length;
    },
  };
}
