import {describe, expect, test} from 'vitest';
import {ok, withKey} from '../support/client';
import {useTestServer} from '../support/server';

const server = useTestServer();
const INSUFFICIENT = {status: 402, body: {error: 'insufficient_funds'}};
const errorOf = async reply => (await reply).body.error;

async function counter(balanceCents = 10_000) {
  const [driver, shop] = await Promise.all([
    server.driver({balanceCents}),
    server.shop(),
  ]);
  return {driver, shop, code: await driver.payCode()};
}

test('a charge moves the money once, and both sides see one receipt', async () => {
  const {driver, shop, code} = await counter();
  const payment = await ok(shop.charge(code, 4_500));
  expect(payment).toMatchObject({
    amount_cents: 4_500,
    business_name: 'Sample Garage',
    test_money: true,
  });
  expect(await driver.balance()).toBe(5_500);
  expect((await ok(driver.get('/wallet/transactions'))).items[0]).toMatchObject(
    {id: payment.id, kind: 'payment', amount_cents: -4_500},
  );
  expect(await ok(driver.get(`/payments/${payment.id}`))).toMatchObject(
    payment,
  );
  expect(await ok(shop.get(`/payments/${payment.id}`))).toMatchObject(payment);
  expect((await shop.charge(code, 4_500)).body).toEqual({error: 'token_used'});
  expect((await shop.scan(code)).body).toEqual({error: 'token_used'});
});

describe('amounts', () => {
  test('a refusal leaves the code usable and tells nothing of the balance', async () => {
    const {driver, shop, code} = await counter(4_000);
    const {status, body} = await shop.charge(code, 5_500);
    expect({status, body}).toEqual(INSUFFICIENT);
    await ok(shop.charge(code, 4_000));
    expect(await driver.balance()).toBe(0);
  });

  test('the third refusal ends the code', async () => {
    const {shop, code} = await counter(4_000);
    for (const amount of [9_000, 8_000, 7_000])
      expect(await shop.charge(code, amount)).toMatchObject(INSUFFICIENT);
    expect(await errorOf(shop.charge(code, 100))).toBe('token_expired');
  });

  test('a bill over $500 is paid over fresh codes', async () => {
    const {driver, shop, code} = await counter(100_000);
    expect(await shop.charge(code, 50_001)).toMatchObject(INSUFFICIENT);
    await ok(shop.charge(code, 50_000));
    await shop.sellTo(driver, 32_000);
    expect(await driver.balance()).toBe(18_000);
  });

  test.each([0, -1, 2 ** 63, -1e300])(
    '%s is insufficient funds',
    async amount => {
      const {shop, code} = await counter();
      expect(await shop.charge(code, amount)).toMatchObject(INSUFFICIENT);
    },
  );

  test.each([true, '45', 45.5, null, [[45]]])(
    '%j is an invalid request',
    async amount => {
      const {driver, shop, code} = await counter();
      expect(await shop.charge(code, amount)).toMatchObject({
        status: 400,
        body: {error: 'invalid_request', field: 'amount_cents'},
      });
      expect(await driver.balance()).toBe(10_000);
    },
  );

  test('of two charges of 6,000 at once on 10,000, one succeeds', async () => {
    const {driver, shop, code} = await counter();
    const codes = [code, await driver.payCode()];
    const replies = await Promise.all(
      codes.map(each => shop.charge(each, 6_000)),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 402]);
    expect(await driver.balance()).toBe(4_000);
  });
});

test('refusals come in order: shop, unknown code, used, expired, amount', async () => {
  const {driver, shop, code} = await counter();
  const unused = await driver.payCode();
  await ok(shop.charge(code, 100));
  server.clock.advance(61_000);

  const pending = await server.pendingShop();
  expect((await pending.charge('nonsense', 0)).body).toEqual({
    error: 'vendor_not_approved',
  });
  expect((await pending.scan('nonsense')).body).toEqual({
    error: 'vendor_not_approved',
  });
  expect(await errorOf(shop.charge('nonsense', 0))).toBe('token_unknown');
  expect(await errorOf(shop.charge(code, 0))).toBe('token_used');
  expect(await errorOf(shop.charge(unused, 0))).toBe('token_expired');
});

describe('idempotency keys', () => {
  test('a resend 90 seconds later gives the same payment; without the key the code is used', async () => {
    const {driver, shop, code} = await counter();
    const first = await ok(shop.charge(code, 4_500, withKey('K')));
    server.clock.advance(90_000);
    expect(await ok(shop.charge(code, 4_500, withKey('K')))).toEqual(first);
    expect(await errorOf(shop.charge(code, 4_500))).toBe('token_used');
    expect(await errorOf(shop.charge(code, 4_500, withKey('other')))).toBe(
      'token_used',
    );
    expect(await driver.balance()).toBe(5_500);
  });

  test('a paid key answers for a fresh code, a suspended shop and a code long dropped', async () => {
    const {driver, shop, code} = await counter();
    const first = await ok(shop.charge(code, 4_500, withKey('K')));
    expect(
      await ok(shop.charge(await driver.payCode(), 4_500, withKey('K'))),
    ).toEqual(first);
    await server.operator('vendors suspend', {email: shop.email});
    server.clock.advance(30 * 86_400_000);
    await server.runJob('drop-old-pay-tokens');
    expect(await ok(shop.charge(code, 4_500, withKey('K')))).toEqual(first);
    expect(await driver.balance()).toBe(5_500);
  });

  test('a paid key with another driver, amount or service is a mismatch', async () => {
    const {shop, code} = await counter();
    const other = await server.driver({balanceCents: 10_000});
    await ok(shop.charge(code, 4_500, withKey('K')));
    const sale = {nonce: code, service_type: 'Oil change', amount_cents: 4_500};
    for (const change of [
      {nonce: await other.payCode()},
      {amount_cents: 4_501},
      {service_type: 'Tires'},
    ]) {
      expect(
        await errorOf(
          shop.post('/charges', {...sale, ...change}, withKey('K')),
        ),
      ).toBe('idempotency_mismatch');
    }
    expect(await other.balance()).toBe(10_000);
  });

  test('a refusal is not remembered, and a key belongs to one shop', async () => {
    const {driver, shop, code} = await counter();
    expect(await shop.charge(code, 20_000, withKey('K'))).toMatchObject(
      INSUFFICIENT,
    );
    await ok(shop.charge(code, 1_000, withKey('K')));
    await ok(
      (await server.shop()).charge(await driver.payCode(), 1_000, withKey('K')),
    );
    expect(await driver.balance()).toBe(8_000);
  });

  test('a double tap pays once', async () => {
    const {driver, shop, code} = await counter();
    const key = withKey();
    const payments = await Promise.all(
      Array.from({length: 20}, () => ok(shop.charge(code, 4_500, key))),
    );
    expect(new Set(payments.map(payment => payment.id)).size).toBe(1);
    expect(await driver.balance()).toBe(5_500);
  });
});
