import {afterAll, expect, test} from 'vitest';
import {PASSWORD} from '../../server/test/support/client';
import {createTestDatabase} from '../../server/test/support/database';
import {startTestServer} from '../../server/test/support/server';
import {button, fillIn, see, seeNo, tap} from '../support/actions';
import {
  amountsPaidTo,
  chargeButton,
  enterBill,
  expectSameReceipt,
  lose,
  meetAtCounter,
  scan,
} from '../support/counter';
import {usePhones} from '../support/phones';

const CHECKING = 'Checking, do not charge again';

// The database outlives the server, which one journey restarts.
let database;
afterAll(() => database.drop());
const phones = usePhones(async () => ({
  database: (database = await createTestDatabase()),
}));
const {server} = phones;

async function readyToCharge() {
  const counter = await meetAtCounter(phones, 10_000);
  await scan(counter.shopPhone, counter.driverPhone);
  await enterBill(counter.shopPhone, '45');
  return counter;
}

async function chargeAndLose(what) {
  const counter = await readyToCharge();
  const line = await lose(what, counter.shopPhone, '**/charges');
  await chargeButton(counter.shopPhone).click();
  await see(counter.shopPhone, CHECKING);
  return {...counter, ...line};
}

async function expectPaidOnce({driver, shop, driverPhone, shopPhone, keys}) {
  await see(shopPhone, 'Received $45.00');
  await expectSameReceipt(shopPhone, driverPhone);
  expect(await amountsPaidTo(shop)).toEqual([4500]);
  expect(await driver.balance()).toBe(5500);
  expect([...new Set(keys)]).toEqual([expect.any(String)]);
}

test('a dropped reply, then a reload 90 seconds later, is one payment', async () => {
  const sale = await chargeAndLose('reply');
  await see(sale.driverPhone, 'Paid $45.00');
  server.clock.advance(90_000);
  await sale.shopPhone.reload();
  await button(sale.shopPhone, 'Back').waitFor();
  await see(sale.shopPhone, CHECKING);
  expect(await chargeButton(sale.shopPhone).count()).toBe(0);

  sale.mend();
  await expectPaidOnce(sale);
});

test('a lost request is sent again, also after the clerk leaves the screen', async () => {
  const sale = await chargeAndLose('request');
  await tap(sale.shopPhone, 'Back');
  await see(sale.shopPhone, /^The \$45\.00 charge has no answer yet/);
  expect(await sale.driver.balance()).toBe(10_000);

  sale.mend();
  await see(sale.shopPhone, /^The \$45\.00 charge was paid/);
  await tap(sale.shopPhone, 'Continue sale');
  await expectPaidOnce(sale);
});

test('a request lost until the hold is over charges nothing, and a rescan keeps its key', async () => {
  const sale = await chargeAndLose('request');
  await see(sale.driverPhone, 'Scanned by Sample Garage');
  server.clock.advance(120_000);
  sale.mend();
  await see(sale.shopPhone, 'This code has expired');
  expect(await sale.driver.balance()).toBe(10_000);

  await tap(sale.shopPhone, 'Scan a new code');
  await scan(sale.shopPhone, sale.driverPhone);
  await tap(sale.shopPhone, 'Charge $45.00');
  await expectPaidOnce(sale);
});

test('a double tap sends one charge', async () => {
  const sale = await readyToCharge();
  const {keys, mend} = await lose('request', sale.shopPhone, '**/charges');
  mend();
  await chargeButton(sale.shopPhone).dblclick();
  await expectPaidOnce({...sale, keys});
  expect(keys).toHaveLength(1);
});

test('the key is on disk before the charge is sent, and a full disk sends nothing', async () => {
  const sale = await readyToCharge();
  const {shopPhone} = sale;
  const keys = [];
  const saved = [];
  await shopPhone.route('**/charges', async route => {
    keys.push(route.request().headers()['idempotency-key']);
    saved.push(await shopPhone.evaluate(() => JSON.stringify(localStorage)));
    await route.continue();
  });

  await shopPhone.evaluate(() => {
    window.realSetItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await chargeButton(shopPhone).click();
  await see(shopPhone, /^This phone couldn't save your request/);
  expect(keys).toEqual([]);

  await shopPhone.evaluate(
    () => void (Storage.prototype.setItem = window.realSetItem),
  );
  await chargeButton(shopPhone).click();
  await expectPaidOnce({...sale, keys});
  expect(saved[0]).toContain(keys[0]);
});

test('a sign-in that ends while checking resumes after signing in again', async () => {
  const sale = await chargeAndLose('reply');
  const {shop, shopPhone} = sale;
  await shop.post('/auth/signout');
  sale.mend();
  await see(shopPhone, /^Your sign-in has ended/);
  await fillIn(shopPhone, {Email: shop.email, Password: PASSWORD});
  await tap(shopPhone, 'Sign in');

  await see(shopPhone, 'Received $45.00');
  await expectSameReceipt(shopPhone, sale.driverPhone);
  expect(await sale.driver.balance()).toBe(5500);
});

test('a shop suspended while checking still learns that it was paid', async () => {
  const sale = await chargeAndLose('reply');
  await server.operator('vendors suspend', {email: sale.shop.email});
  await sale.shopPhone.reload();
  await see(sale.shopPhone, 'This shop is suspended');
  sale.mend();
  await see(sale.shopPhone, /^The \$45\.00 charge was paid/);
});

test('a server that restarts before the reply gets through answers with the first payment', async () => {
  const sale = await chargeAndLose('reply');
  await see(sale.driverPhone, 'Paid $45.00');
  await server.close();
  sale.mend();
  const {clock, url} = server;
  Object.assign(
    server,
    await startTestServer({database, clock, env: {PORT: new URL(url).port}}),
  );
  await expectPaidOnce(sale);
});

test('offline, nothing is queued', async () => {
  const {shop, shopPhone} = await readyToCharge();
  await shopPhone.context().setOffline(true);
  await see(shopPhone, 'Connect to charge. Nothing has been sent.');
  expect(await chargeButton(shopPhone).isDisabled()).toBe(true);
  await shopPhone.context().setOffline(false);
  await seeNo(shopPhone, "You're offline");
  expect(await amountsPaidTo(shop)).toEqual([]);
});
