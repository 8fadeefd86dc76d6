import {expect, test} from 'vitest';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';

const server = useTestServer();
const refusalOf = async reply => (await reply).body;

async function counter(balanceCents = 10_000) {
  const [driver, shop] = await Promise.all([
    server.driver({balanceCents}),
    server.shop(),
  ]);
  return {driver, shop, code: await driver.payCode()};
}

test('a code is 16 Crockford characters and only its hash is stored', async () => {
  const {code} = await counter();
  expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{16}$/);
  expect(
    JSON.stringify(
      await server.db.selectFrom('pay_tokens').selectAll().execute(),
    ),
  ).not.toContain(code);
});

test('a typed code may differ in case, spacing and look-alike letters', async () => {
  const {driver, shop} = await counter();
  let code = '';
  while (!(code.includes('0') && code.includes('1')))
    code = await driver.payCode();
  for (const one of ['I', 'l']) {
    const typed = code
      .toLowerCase()
      .replaceAll('0', 'O')
      .replaceAll('1', one)
      .replace(/(.{4})(.{4})/g, ' $1-$2 ');
    await ok(shop.scan(typed));
  }
});

test('a code is good at 59.999 seconds and expired at 60', async () => {
  const {driver, shop, code} = await counter();
  const second = await driver.payCode();
  server.clock.advance(59_999);
  await ok(shop.charge(code, 100));
  server.clock.advance(1);
  expect(await refusalOf(shop.charge(second, 100))).toEqual({
    error: 'token_expired',
  });
  expect(await refusalOf(shop.scan(second))).toEqual({error: 'token_expired'});
});

test('scanned at 50 seconds, it is paid at 80', async () => {
  const {driver, shop, code} = await counter();
  server.clock.advance(50_000);
  expect(await ok(shop.scan(code))).toMatchObject({
    hold_ends_in_ms: 120_000,
    recent_payment: null,
  });
  server.clock.advance(30_000);
  await ok(shop.charge(code, 4_500));
  expect(await driver.balance()).toBe(5_500);
});

test('scanned at 50 seconds, it is expired at 170, even if scanned again', async () => {
  const {shop, code} = await counter();
  server.clock.advance(50_000);
  await ok(shop.scan(code));
  server.clock.advance(100_000);
  expect((await ok(shop.scan(code))).hold_ends_in_ms).toBe(20_000);
  server.clock.advance(20_000);
  expect(await refusalOf(shop.charge(code, 100))).toEqual({
    error: 'token_expired',
  });
});

test('a held code is used, as far as a second shop can tell', async () => {
  const {shop, code} = await counter();
  const other = await server.shop();
  server.clock.advance(50_000);
  await ok(shop.scan(code));
  server.clock.advance(5_000);
  expect(await refusalOf(other.scan(code))).toEqual({error: 'token_used'});
  expect(await refusalOf(other.charge(code, 100))).toEqual({
    error: 'token_used',
  });
  await ok(shop.charge(code, 100));
});

test('the driver can cancel a scan, but not a payment', async () => {
  const {driver, shop} = await counter();
  const [scanned, paid] = [
    await ok(driver.post('/pay-tokens')),
    await ok(driver.post('/pay-tokens')),
  ];
  await ok(shop.scan(scanned.nonce));
  await ok(driver.delete(`/pay-tokens/${scanned.id}`));
  expect(await refusalOf(shop.charge(scanned.nonce, 100))).toEqual({
    error: 'token_expired',
  });

  await ok(shop.charge(paid.nonce, 100));
  expect(await refusalOf(driver.delete(`/pay-tokens/${paid.id}`))).toEqual({
    error: 'token_used',
  });
});

test('a scan mentions a payment to this shop in the last ten minutes', async () => {
  const {driver, shop} = await counter();
  const payment = await shop.sellTo(driver, 4_500);
  const recentAt = async at =>
    (await ok(at.scan(await driver.payCode()))).recent_payment;
  server.clock.advance(599_999);
  expect(await recentAt(shop)).toEqual(payment);
  expect(await recentAt(await server.shop())).toBeNull();
  server.clock.advance(1);
  expect(await recentAt(shop)).toBeNull();
});

test('a held request tells the driver of the scan, then of the payment', async () => {
  const {driver, shop, code} = await counter();
  const ready = await ok(driver.get('/pay-activity'));
  expect(ready.codes).toMatchObject([{state: 'ready', business_name: null}]);

  const [scanned] = await Promise.all([
    ok(driver.get(`/pay-activity?seen=${ready.version}`)),
    shop.scan(code),
  ]);
  expect(scanned.codes).toMatchObject([
    {state: 'scanned', business_name: 'Sample Garage'},
  ]);

  const [paid, payment] = await Promise.all([
    ok(driver.get(`/pay-activity?seen=${scanned.version}`)),
    ok(shop.charge(code, 4_500)),
  ]);
  expect(paid).toMatchObject({
    balance_cents: 5_500,
    codes: [{state: 'paid', payment}],
  });
});

test('codes are dropped after a week', async () => {
  const {shop, code} = await counter();
  server.clock.advance(8 * 86_400_000);
  await server.runJob('drop-old-pay-tokens');
  expect((await shop.scan(code)).body.error).toBe('token_unknown');
});
