import {expect, test} from 'vitest';
import {PASSWORD} from '../../server/test/support/client';
import {field, fillIn, see, tap} from '../support/actions';
import {fitCamera} from '../support/camera';
import {
  amountsPaidTo,
  charge,
  chargeButton,
  codeOn,
  enterBill,
  expectSameReceipt,
  meetAtCounter,
  scan,
  seeFigure,
} from '../support/counter';
import {usePhones} from '../support/phones';

const phones = usePhones();
const {server, openPhone} = phones;

async function typeCode(shopPhone, code) {
  await tap(shopPhone, 'Type the code');
  await fillIn(shopPhone, {'Pay code': code});
  await tap(shopPhone, 'Continue');
}

async function openScan(prepare = fitCamera) {
  const shop = await server.shop();
  const phone = await openPhone({as: shop, prepare});
  await tap(phone, 'Scan');
  return {shop, phone};
}

test('a denied camera is explained, and the code can be typed any way', async () => {
  const {phone} = await openScan(page => fitCamera(page, {denied: true}));
  await see(phone, 'Allow the camera to scan');
  await see(phone, /site's settings/);

  await typeCode(phone, 'ABCD');
  await see(phone, /^A pay code has 16 letters and digits/);
  await fillIn(phone, {'Pay code': 'ABCD ABCD ABCD ABCD'});
  await tap(phone, 'Continue');
  await see(phone, /^This code isn't recognized/);

  const code = await (await server.driver({balanceCents: 5000})).payCode();
  const sloppy = code
    .toLowerCase()
    .replaceAll('0', 'o')
    .replaceAll('1', 'l')
    .replace(/.{4}/g, '$&- ');
  await fillIn(phone, {'Pay code': sloppy});
  await tap(phone, 'Continue');
  await charge(phone, '45');
  await see(phone, 'Received $45.00');

  await tap(phone, 'New sale');
  await see(phone, 'Allow the camera to scan');
  await phone.evaluate(() => (window.camera.denied = false));
  await tap(phone, 'Try again');
  await tap(phone, 'Turn the flashlight on');
  await phone.waitForFunction(() => window.camera.torch);
});

test('the button states the amount as typed money is read, and bad amounts go nowhere', async () => {
  const {shop, phone} = await openScan();
  await typeCode(
    phone,
    await (await server.driver({balanceCents: 5000})).payCode(),
  );

  for (const typed of ['19.99', '$19.99', '19,99']) {
    await fillIn(phone, {Amount: typed});
    expect(await chargeButton(phone).innerText()).toBe('Charge $19.99');
  }
  await chargeButton(phone).click();
  await see(phone, /^Choose a service/);

  await enterBill(phone, '1,234.50');
  await see(phone, /\$500\.00 now, then \$734\.50 over 2 more codes/);
  for (const [typed, message] of [
    ['4.555', /^Use at most two decimal places/],
    ['-1', 'Enter an amount above zero.'],
    ['0', 'Enter $0.01 or more.'],
  ]) {
    await fillIn(phone, {Amount: typed});
    await chargeButton(phone).click();
    await see(phone, message);
  }
  expect(await amountsPaidTo(shop)).toEqual([]);

  await tap(phone, 'Back');
  await tap(phone, 'Keep going');
  await fillIn(phone, {Amount: '19,99', Service: ' <b>Wipers</b> '});
  await tap(phone, 'Charge $19.99');
  await see(phone, '<b>Wipers</b>');
  expect(await amountsPaidTo(shop)).toEqual([1999]);
});

test('a scan outlives the 60 seconds of its code', async () => {
  const {phone} = await openScan();
  await typeCode(
    phone,
    await (await server.driver({balanceCents: 5000})).payCode(),
  );
  await enterBill(phone, '45');
  server.clock.advance(80_000);
  await chargeButton(phone).click();
  await see(phone, 'Received $45.00');
});

test('after the hold, what was typed is kept for the next scan', async () => {
  const {shop, driverPhone, shopPhone} = await meetAtCounter(phones, 10_000);
  await scan(shopPhone, driverPhone);
  await see(driverPhone, 'Scanned by Sample Garage');
  await enterBill(shopPhone, '45');
  server.clock.advance(120_000);
  await chargeButton(shopPhone).click();
  await see(shopPhone, 'This code has expired');
  await see(driverPhone, /^Sample Garage did not charge your last code/);

  await tap(shopPhone, 'Scan a new code');
  await scan(shopPhone, driverPhone);
  expect(await field(shopPhone, 'Service').inputValue()).toBe('Oil and filter');
  await tap(shopPhone, 'Charge $45.00');
  await see(driverPhone, 'Paid $45.00');
  expect(await amountsPaidTo(shop)).toEqual([4500]);
});

test('a hold that runs out while the clerk types offers a new scan instead of the charge', async () => {
  const {phone} = await openScan(async page => {
    await fitCamera(page);
    await page.clock.install();
  });
  await typeCode(phone, await (await server.driver()).payCode());
  await enterBill(phone, '45');
  await phone.clock.fastForward(120_000);
  await tap(phone, 'Scan a new code');
  await see(phone, 'Scan a new code to charge $45.00');
});

test('the third refusal ends the code', async () => {
  const {driverPhone, shopPhone} = await meetAtCounter(phones, 4000);
  const code = await codeOn(driverPhone);
  await scan(shopPhone, driverPhone);
  for (const amount of ['90', '70']) {
    await charge(shopPhone, amount);
    await tap(shopPhone, 'Try again or change the amount');
  }
  await charge(shopPhone, '50');
  await see(shopPhone, /A code ends after three refusals/);
  expect(await codeOn(driverPhone)).not.toBe(code);
});

test('an $820 bill is split over two codes', async () => {
  const {shop, driverPhone, shopPhone} = await meetAtCounter(phones, 100_000);
  await scan(shopPhone, driverPhone);
  await enterBill(shopPhone, '820');
  await see(shopPhone, 'One code pays up to $500.00');
  await tap(shopPhone, 'Charge $500.00 (1 of 2)');
  const first = await expectSameReceipt(shopPhone, driverPhone);

  await tap(driverPhone, 'Show next code');
  await tap(shopPhone, 'Scan next code');
  await shopPhone.reload();
  await see(shopPhone, 'Scan the next code. $320.00 is left to pay.');
  await scan(shopPhone, driverPhone);
  await see(shopPhone, 'This code is from the same driver.');
  await tap(shopPhone, 'Charge $320.00 (2 of 2)');

  await seeFigure(driverPhone, 'balance-left', '$180.00');
  expect(await expectSameReceipt(shopPhone, driverPhone)).not.toBe(first);
  await see(shopPhone, '$820.00');
  expect(await amountsPaidTo(shop)).toEqual([32_000, 50_000]);
});

test('two phones on one account keep their own sales, and warn of a repeat', async () => {
  const {driver, shop, driverPhone, shopPhone} = await meetAtCounter(
    phones,
    10_000,
  );
  const {token} = (
    await server.nobody.post('/auth/signin', {
      email: shop.email,
      password: PASSWORD,
    })
  ).body;
  const otherPhone = await openPhone({as: {token}, prepare: fitCamera});
  await seeFigure(otherPhone, 'takings', '$0.00');
  await scan(shopPhone, driverPhone);
  await charge(shopPhone, '45');
  await seeFigure(otherPhone, 'takings', '$45.00');

  await tap(otherPhone, 'Scan');
  await typeCode(otherPhone, await driver.payCode());
  await see(otherPhone, /^This driver paid \$45\.00 at /);
  expect(await field(otherPhone, 'Amount').inputValue()).toBe('');
});
