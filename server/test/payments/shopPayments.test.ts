import {expect, test} from 'vitest';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';

const server = useTestServer();
const amountsAt = async (shop, path) =>
  (await ok(shop.get(path))).items.map(payment => payment.amount_cents);

test("days are the shop's own, also across a clock change", async () => {
  server.clock.set('2027-03-01T00:00:00Z');
  const driver = await server.driver({balanceCents: 10_000});
  const shop = await server.shop({time_zone: 'America/Chicago'});
  const sales = {
    '2027-03-14T05:59:59.999Z': 1,
    '2027-03-14T06:00:00Z': 20,
    '2027-03-15T04:59:59.999Z': 300,
    '2027-03-15T05:00:00Z': 4_000,
  };
  for (const [instant, amount] of Object.entries(sales)) {
    server.clock.set(instant);
    await shop.sellTo(driver, amount);
  }
  expect(await amountsAt(shop, '/payments?day=2027-03-14')).toEqual([300, 20]);
  expect(await ok(shop.get('/takings?day=2027-03-14'))).toMatchObject({
    payment_count: 2,
    paid_cents: 320,
  });
  expect(await ok(shop.get('/takings'))).toMatchObject({
    day: '2027-03-15',
    paid_cents: 4_000,
  });
});

test('a receipt is found by its number as typed, by its own shop only', async () => {
  const driver = await server.driver({balanceCents: 10_000});
  const shop = await server.shop();
  const {receipt_number} = await shop.sellTo(driver, 700);
  await shop.sellTo(driver, 800);
  expect(receipt_number).toMatch(/^\w{4}-\w{4}$/);

  const search = `/payments?receipt_number=${encodeURIComponent(` #${receipt_number.toLowerCase().replace('-', ' ')}`)}`;
  expect(await amountsAt(shop, search)).toEqual([700]);
  expect(await amountsAt(await server.shop(), search)).toEqual([]);
  expect(await amountsAt(shop, '/payments?receipt_number=oil')).toEqual([]);
});

test("a service's name stays text", async () => {
  const driver = await server.driver({balanceCents: 10_000});
  const shop = await server.shop();
  const service_type = `"'); drop table payments; -- {a,b} \\ <b>=1+1 🛞`;
  const {id} = await ok(
    shop.post(
      '/charges',
      {nonce: await driver.payCode(), service_type, amount_cents: 1},
      {'idempotency-key': `"{a,\\}'`},
    ),
  );
  expect((await ok(driver.get(`/payments/${id}`))).service_type).toBe(
    service_type,
  );
});
