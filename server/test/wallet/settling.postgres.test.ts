import {expect, test} from 'vitest';
import {SLOW_CARD_DELAY_MS} from '../../src/cards/testCards';
import {settlePendingCharges} from '../../src/cards/cardCharges';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';
import {driverWithCard, topUp} from '../support/wallet';

let afterBalanceRead;

/** Runs `afterBalanceRead` once, between a read of a balance and its answer. */
const wrapPool = pool => ({
  ...pool,
  async connect() {
    const connection = await pool.connect();
    return {
      ...connection,
      async query(text, values) {
        const result = await connection.query(text, values);
        const interrupt = text.includes('balance_cents') && afterBalanceRead;
        if (interrupt) {
          afterBalanceRead = undefined;
          await interrupt();
        }
        return result;
      },
    };
  },
});
const server = useTestServer({wrapPool});

test('money that settles while the wallet is read is shown once', async () => {
  const driver = await driverWithCard(server, 'slow');
  await ok(topUp(driver, 3_000));
  afterBalanceRead = () => {
    server.clock.advance(SLOW_CARD_DELAY_MS);
    return settlePendingCharges(server.services, driver.id);
  };
  const wallet = await ok(driver.get('/wallet'));
  expect(afterBalanceRead).toBeUndefined();
  expect(wallet.balance_cents + wallet.pending_cents).toBe(3_000);
});
