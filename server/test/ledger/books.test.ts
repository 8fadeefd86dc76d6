import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {beforeAll, expect, test} from 'vitest';
import {checkBooks} from '../../src/ledger/check';
import {postEntries} from '../../src/ledger/entries';
import {expectBalancedBooks, makePayout, makeSale} from '../support/books';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';

const server = useTestServer();
const run = (statement: string) => sql.raw(statement).execute(server.db);

let paidOut, sale, refund;
beforeAll(async () => {
  paidOut = await makePayout(server, 3_000);
  sale = await makeSale(server);
  refund = await ok(sale.refund({amount_cents: 500}));
});

/** What the check says while the books are damaged. */
async function findings(damage: string, repair: string) {
  await run(damage);
  const report = await server.operator('books check');
  await run(repair);
  await expectBalancedBooks(server.db);
  expect(report.is_balanced).toBe(false);
  return report.differences.map(({subject, id, problem}) =>
    [subject, id, problem].filter(Boolean).join(' '),
  );
}

const nudged = (table: string, column: string, where: string) =>
  findings(
    ...['+', '-'].map(
      sign =>
        `update ${table} set ${column} = ${column} ${sign} 1 where ${where}`,
    ),
  );

const pastTheGuard = (statement: string) =>
  `alter table entries disable trigger append_only; ${statement};
   alter table entries enable trigger append_only`;

test('card money in, less card refunds and payouts, is all wallets and shop balances', async () => {
  expect(await checkBooks(server.db)).toEqual({
    is_balanced: true,
    entry_count: 6,
    card_in_cents: 20_000,
    card_refund_cents: 0,
    payout_cents: 3_000,
    wallet_cents: 13_000,
    shop_cents: 4_000,
    difference_count: 0,
    differences: [],
  });
});

test('the database refuses a negative wallet', async () => {
  const overdraft = {
    kind: 'payment',
    sourceId: randomUUID(),
    wallet: sale.driver.id,
    shop: sale.shop.id,
    amountCents: 6_001,
  };
  await expect(postEntries(server.db, [overdraft], new Date())).rejects.toThrow(
    'wallet_not_negative',
  );
  await expect(run('update wallets set balance_cents = -1')).rejects.toThrow(
    'wallet_not_negative',
  );
  await expectBalancedBooks(server.db);
});

test.each([
  'update entries set amount_cents = 1',
  'delete from entries',
  'truncate entries',
  `update audit_log set action = 'nothing'`,
  'delete from audit_log',
])('the database refuses: %s', async statement => {
  await expect(run(statement)).rejects.toThrow('append-only');
});

test('the database books a record only once', async () => {
  await expect(
    run('insert into entries select * from entries limit 1'),
  ).rejects.toThrow('entries_pkey');
});

test('a wallet that strays from its entries is named', async () => {
  const {id} = sale.driver;
  expect(await nudged('wallets', 'balance_cents', `user_id = '${id}'`)).toEqual(
    [
      'books took in $170.00 net, but wallets and shops hold $170.01',
      `wallet ${id} holds $60.01, but its entries add up to $60.00`,
    ],
  );
});

test("a shop's running figure that strays is named", async () => {
  const {id} = paidOut.shop;
  expect(
    await nudged('shop_books', 'released_cents', `vendor_id = '${id}'`),
  ).toContain(`shop ${id} holds $0.01, but its entries add up to $0.00`);
});

test('a record that differs from its entry is named', async () => {
  const topUp = await server.db
    .selectFrom('card_charges')
    .select('id')
    .executeTakeFirstOrThrow();
  for (const [kind, {id}, dollars] of [
    ['card_charge', topUp, 100],
    ['payment', sale.payment, 45],
    ['refund', refund, 5],
    ['payout', paidOut.payout, 30],
  ]) {
    expect(await nudged(`${kind}s`, 'amount_cents', `id = '${id}'`)).toContain(
      `${kind} ${id} is for $${dollars}.01, but its entry is for $${dollars}.00`,
    );
  }
});

test('a wrong refunded total is named', async () => {
  const {id} = sale.payment;
  expect(await nudged('payments', 'refunded_cents', `id = '${id}'`)).toContain(
    `payment ${id} shows $5.01 refunded, but its refunds add up to $5.00`,
  );
});

test('a record with no entry is named', async () => {
  const {id} = paidOut.payout;
  const mark = status =>
    `update payouts set status = '${status}' where id = '${id}'`;
  expect(await findings(mark('returned'), mark('prepared'))).toEqual([
    `payout_return ${id} is for $30.00 and has no entry`,
  ]);
});

test('a stray entry, and an account that does not exist, are named', async () => {
  const [id, shop] = [randomUUID(), randomUUID()];
  expect(
    await findings(
      `insert into entries values ('${id}', 'payout_return', 'bank', null, 'shop', '${shop}', 250, now())`,
      pastTheGuard(`delete from entries where source_id = '${id}'`),
    ),
  ).toEqual([
    'books took in $172.50 net, but wallets and shops hold $170.00',
    `shop ${shop} has entries worth $2.50, but no such account exists`,
    `payout_return ${id} has an entry of $2.50 that no record calls for`,
  ]);
});

test('an entry for the wrong shop is named, though the totals agree', async () => {
  const {id} = sale.payment;
  const credit = shop =>
    pastTheGuard(
      `update entries set credit_owner = '${shop.id}' where source_id = '${id}'`,
    );
  expect(await findings(credit(paidOut.shop), credit(sale.shop))).toEqual([
    `shop ${paidOut.shop.id} holds $0.00, but its entries add up to $45.00`,
    `shop ${sale.shop.id} holds $40.00, but its entries add up to -$5.00`,
    `payment ${id} has an entry that names other accounts than its record`,
  ]);
});

test('the books balance at every instant while money moves', async () => {
  let isSelling = true;
  const selling = (async () => {
    for (let count = 0; count < 8; count += 1) {
      const {id} = await sale.shop.sellTo(sale.driver, 10);
      await ok(sale.shop.post(`/payments/${id}/refunds`, {amount_cents: 3}));
    }
  })().finally(() => (isSelling = false));
  while (isSelling) await expectBalancedBooks(server.db);
  await selling;
});
