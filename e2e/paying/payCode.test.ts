import {expect, test} from 'vitest';
import {choose, see, seeNo, tap} from '../support/actions';
import {showToCamera} from '../support/camera';
import {
  charge,
  codeOn,
  meetAtCounter,
  photographCode,
  scan,
  seeFigure,
} from '../support/counter';
import {usePhones} from '../support/phones';

const phones = usePhones();
const {server, openPhone} = phones;

const secondsLeft = async phone =>
  Number(await phone.getByRole('timer').innerText());
const newCodeOn = (phone, oldCode) =>
  expect.poll(() => codeOn(phone), {timeout: 30_000}).not.toBe(oldCode);

function setVisibility(phone, state) {
  return phone.evaluate(state => {
    Object.defineProperty(document, 'visibilityState', {
      value: state,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

/** A jump of this clock would also time out the request that Pay holds open. */
async function installClock(page, time?) {
  await page.clock.install({time});
  await page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {
      set() {},
      get: () => 0,
    }),
  );
}

async function openPay(prepare?) {
  const driver = await server.driver({balanceCents: 10_000});
  const phone = await openPhone({as: driver, prepare});
  await tap(phone, 'Pay');
  return {driver, phone, code: await codeOn(phone)};
}

test.for(['2001-01-01', '2099-01-01'])(
  'the ring is right on a phone that thinks it is %s',
  async time => {
    const {phone, code} = await openPay(page => installClock(page, time));
    expect(code).toMatch(/^(\w{4} ){3}\w{4}$/);
    expect(await secondsLeft(phone)).toBeGreaterThan(40);
    expect(await secondsLeft(phone)).toBeLessThanOrEqual(60);

    await phone.clock.setSystemTime('2050-01-01');
    await phone.clock.fastForward(20_000);
    await expect
      .poll(() => secondsLeft(phone), {timeout: 30_000})
      .toBeLessThanOrEqual(40);
    expect(await codeOn(phone)).toBe(code);
  },
);

test('the next code arrives with no gap, and the earlier one can still be the one scanned', async () => {
  const {phone, code} = await openPay(installClock);
  const shown = await phone.getByTestId('pay-code').elementHandle();
  await phone.clock.fastForward(50_000);
  await newCodeOn(phone, code);
  expect(await shown.evaluate(element => element.isConnected)).toBe(true);

  const shop = await server.shop();
  await shop.scan(code);
  await see(phone, 'Scanned by Sample Garage');
  await shop.charge(code, 1999);
  await see(phone, 'Paid $19.99');
});

test('a code is taken down when it dies, even if no new one can be had', async () => {
  const {phone} = await openPay(installClock);
  await phone.route('**/pay-tokens', route =>
    route.fulfill({
      status: 429,
      json: {error: 'rate_limited', message: 'Too many tries.'},
    }),
  );
  await phone.clock.fastForward(60_000);
  await see(phone, 'Too many tries.');
  expect(await phone.getByTestId('pay-code').count()).toBe(0);

  await phone.unroute('**/pay-tokens');
  await codeOn(phone);
});

test('in the background Pay drops its code and asks for nothing', async () => {
  const {phone, code} = await openPay(installClock);
  await setVisibility(phone, 'hidden');
  await seeNo(phone, code);
  const asked = [];
  phone.on(
    'request',
    request => request.url().includes('/pay-') && asked.push(request.url()),
  );
  await phone.clock.fastForward(120_000);
  expect(asked).toEqual([]);

  await setVisibility(phone, 'visible');
  expect(await codeOn(phone)).not.toBe(code);
});

test('a payment made while the app was away shows on return', async () => {
  const {phone, code} = await openPay();
  await setVisibility(phone, 'hidden');
  await seeNo(phone, code);
  await (await server.shop()).charge(code, 4500);
  await setVisibility(phone, 'visible');
  await see(phone, 'Paid $45.00');
});

test('the driver cancels a scan, and the shop cannot charge it', async () => {
  const {driver, driverPhone, shopPhone} = await meetAtCounter(phones, 10_000);
  const code = await codeOn(driverPhone);
  await scan(shopPhone, driverPhone);
  await tap(driverPhone, 'Cancel this scan');
  expect(await codeOn(driverPhone)).not.toBe(code);

  await charge(shopPhone, '45');
  await see(shopPhone, 'This code has expired');
  expect(await driver.balance()).toBe(10_000);
});

test('a code that another shop holds is refused as used', async () => {
  const {driverPhone, shopPhone} = await meetAtCounter(phones, 10_000);
  const photo = await photographCode(driverPhone);
  const rival = await server.shop({business_name: 'Sample Tires'});
  await rival.scan(await codeOn(driverPhone));
  await see(driverPhone, 'Scanned by Sample Tires');
  await showToCamera(shopPhone, photo);
  await see(shopPhone, /^This code was already used/);
});

test('a driver who is short tops up on Pay, and the same code pays', async () => {
  const {driverPhone, shopPhone} = await meetAtCounter(phones, 4000);
  await scan(shopPhone, driverPhone);
  await charge(shopPhone, '55');
  await see(shopPhone, 'Insufficient funds');

  await tap(driverPhone, 'Top up');
  await choose(driverPhone, '$25');
  await tap(driverPhone, /\$25\.00$/);
  await seeFigure(driverPhone, 'pay-balance', '$65.00');

  await tap(shopPhone, 'Try again or change the amount');
  await tap(shopPhone, 'Charge $55.00');
  await seeFigure(driverPhone, 'balance-left', '$10.00');
});
