import {randomUUID} from 'node:crypto';
import {afterEach, expect, test} from 'vitest';
import {
  expectBalancedBooks,
  makeSale,
  noticesOf,
  refusalOf,
} from '../support/books';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';

const server = useTestServer();
afterEach(() => expectBalancedBooks(server.db));

const kindsOf = async account =>
  (await noticesOf(account)).map(notice => notice.kind);

async function disputedSale(reason?: string) {
  const sale = await makeSale(server);
  const {id} = await ok(sale.dispute(reason));
  return {
    ...sale,
    id,
    withdraw: () => sale.driver.post(`/disputes/${id}/withdraw`),
    status: async () => (await sale.receipt()).dispute.status,
  };
}

test('paid 6 Jan 14:00: 13 Jan 13:59:59 works, 14:00:00 does not', async () => {
  server.clock.set('2027-01-06T14:00:00Z');
  const [inTime, late] = [await makeSale(server), await makeSale(server)];
  server.clock.set('2027-01-13T13:59:59Z');
  const dispute = await ok(inTime.dispute());
  expect(dispute).toMatchObject({status: 'open', txn_id: inTime.payment.id});
  expect((await inTime.receipt()).dispute).toEqual(dispute);
  server.clock.set('2027-01-13T14:00:00Z');
  expect(await refusalOf(late.dispute())).toBe('dispute_window_closed');
});

test('top up 10,000, pay 4,500, refund: wallet 10,000, shop 0; resolving it again changes nothing', async () => {
  const sale = await disputedSale();
  const decided = await server.operator('disputes refund', {id: sale.id});
  expect(decided).toMatchObject({status: 'refunded', refunded_cents: 4_500});

  server.clock.advance(1_000);
  expect(await server.operator('disputes refund', {id: sale.id})).toEqual(
    decided,
  );
  await expect(
    server.operator('disputes reject', {id: sale.id}),
  ).rejects.toThrow('already refunded');
  expect(await refusalOf(sale.withdraw())).toBe('dispute_decided');

  expect(await sale.balances()).toEqual([10_000, 0]);
  expect(await kindsOf(sale.driver)).toEqual(['dispute_decided']);
  expect(await kindsOf(sale.shop)).toEqual([
    'dispute_decided',
    'dispute_opened',
  ]);
  expect(await server.operator('audit list', {subject: sale.id})).toMatchObject(
    [{action: 'disputes refund', details: {amount_cents: 4_500}}],
  );
});

test('a rejection moves no money, tells both sides and is final', async () => {
  const sale = await disputedSale();
  await server.operator('disputes reject', {id: sale.id});
  await expect(
    server.operator('disputes refund', {id: sale.id}),
  ).rejects.toThrow('already rejected');
  expect(await refusalOf(sale.dispute())).toBe('already_disputed');
  expect(await sale.status()).toBe('rejected');
  expect(await sale.balances()).toEqual([5_500, 4_500]);
  for (const side of [sale.driver, sale.shop])
    expect((await noticesOf(side))[0].title).toContain('not upheld');
});

test('the operator may refund a part, but no more than is left', async () => {
  const sale = await disputedSale();
  const refund = amount =>
    server.operator('disputes refund', {id: sale.id, amount});
  await expect(refund('45.01')).rejects.toThrow('more than is left');
  await expect(refund('4.555')).rejects.toThrow('such as 19.99');
  expect(await sale.status()).toBe('open');
  await refund('$19.99');
  expect(await sale.status()).toBe('refunded');
  expect(await sale.balances()).toEqual([7_499, 2_501]);
});

test('a withdrawal can be repeated, and uses up the one dispute', async () => {
  const sale = await disputedSale();
  const withdrawn = await ok(sale.withdraw());
  expect(withdrawn.status).toBe('withdrawn');
  expect(await ok(sale.withdraw())).toEqual(withdrawn);
  expect(await refusalOf(sale.dispute())).toBe('already_disputed');
  expect((await noticesOf(sale.shop))[0].title).toBe('A report was withdrawn');
});

test("a shop's part refund leaves a dispute open, and a full one closes it", async () => {
  const sale = await disputedSale();
  await ok(sale.refund({amount_cents: 4_499}));
  expect(await sale.status()).toBe('open');
  await ok(sale.refund());
  expect(await sale.status()).toBe('refunded');
  await server.operator('disputes refund', {id: sale.id});
  expect(await sale.balances()).toEqual([10_000, 0]);
});

test('a top-up or a fully refunded payment cannot be disputed', async () => {
  const sale = await makeSale(server);
  await ok(sale.refund());
  expect(await refusalOf(sale.dispute())).toBe('already_refunded');
  const {items} = await ok(sale.driver.get('/wallet/transactions'));
  const txn_id = items.find(txn => txn.kind === 'topup').id;
  expect(
    await refusalOf(sale.driver.post('/disputes', {txn_id, reason: 'Why?'})),
  ).toBe('not_found');
});

test("the operator sees the driver's words, which reach no notice or audit row", async () => {
  const sale = await disputedSale('They kept my spare key');
  const open = await server.operator('disputes list');
  expect(open.at(-1)).toMatchObject({
    id: sale.id,
    reason: 'They kept my spare key',
    driver_email: sale.driver.email,
    shop_email: sale.shop.email,
    receipt_number: sale.payment.receipt_number,
  });
  await server.operator('disputes reject', {id: sale.id});
  expect(await server.operator('disputes list')).toEqual(open.slice(0, -1));
  expect(
    await server.operator('disputes list', {status: 'rejected', limit: '1'}),
  ).toEqual([await server.operator('disputes show', {id: sale.id})]);

  const kept = [
    await noticesOf(sale.shop),
    await noticesOf(sale.driver),
    await server.operator('audit list'),
  ];
  expect(JSON.stringify(kept)).not.toMatch(/spare key|example\.com|Sample/);
  await expect(
    server.operator('disputes refund', {id: randomUUID()}),
  ).rejects.toThrow('No dispute has the id');
});
