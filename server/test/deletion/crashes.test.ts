import {HOUR_MS} from '@vms/core/duration';
import {expect, test} from 'vitest';
import {DatabaseUnavailable} from '../../src/database/pool';
import {createLog} from '../../src/log';
import {expectBalancedBooks} from '../support/books';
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
import {tablesHolding} from './tableSearch';

// Each transaction or lone statement takes one connection. A process that dies takes no more.
let stepsLeft = Infinity;
const mail = letterBox();
const server = useTestServer({
  adapters: {mail},
  log: createLog('silent'),
  wrapPool: pool => ({
    ...pool,
    connect: () =>
      stepsLeft-- > 0
        ? pool.connect()
        : Promise.reject(new DatabaseUnavailable('stopped')),
  }),
});

test(
  'a deletion that stops after any step is finished by the job',
  {timeout: 300_000},
  async () => {
    let resumed = 0;
    for (let steps = 0, wasCut = true; wasCut; steps += 1) {
      const driver = await server.driver({balanceCents: 3_000});
      await topUp(driver, 2_000);
      stepsLeft = steps;
      await driver.delete('/me');
      wasCut = stepsLeft < 0;
      stepsLeft = Infinity;

      if (await outcomeFor(server, driver)) resumed += 1;
      else {
        expect(await driver.balance()).toBe(5_000);
        await deleteAccount(driver);
      }
      await finishAfter(server, HOUR_MS);
      expect(await outcomeFor(server, driver)).toMatchObject({
        ...NO_MONEY,
        refunded_cents: 5_000,
      });
      expect(mail.lettersTo(driver).at(-1)).toContain('We refunded $50.00');
      expect(await contactOf(server, driver)).toBeNull();
    }

    expect(resumed).toBeGreaterThan(10);
    expect(await tablesHolding(server.db, ['@example.com'])).toEqual([]);
    const {atProcessor} = await server.db
      .selectFrom('test_card_refunds')
      .select(({fn}) => fn.sum('amount_cents').as('atProcessor'))
      .executeTakeFirst();
    expect(await expectBalancedBooks(server.db)).toMatchObject({
      card_in_cents: atProcessor,
      card_refund_cents: atProcessor,
      wallet_cents: 0,
    });
  },
);
