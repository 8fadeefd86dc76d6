import {DAY_MS, HOUR_MS} from '@vms/core/duration';
import {expect, test} from 'vitest';
import {
  button,
  choose,
  field,
  fillIn,
  see,
  seeNo,
  tap,
} from '../support/actions';
import {expectSameReceipt, lose, seeFigure} from '../support/counter';
import {usePhones} from '../support/phones';

const {server, openPhone} = usePhones();

async function paid(cents = 4500) {
  const driver = await server.driver({balanceCents: 50_000});
  const shop = await server.shop();
  return {driver, shop, payment: await shop.sellTo(driver, cents)};
}

async function openReceipt(account) {
  const phone = await openPhone({as: account});
  await tap(phone, /Oil change/);
  await see(phone, 'Savings wallet');
  return phone;
}

async function report(phone) {
  await tap(phone, 'Report a problem');
  await choose(phone, 'Wrong amount');
  await fillIn(phone, {'What happened?': 'I was quoted $40.'});
  await tap(phone, 'Send report');
  await see(phone, 'Problem reported');
}

test('$450 typed for $45 is refunded in part, then the rest in whole', async () => {
  const {driver, shop} = await paid(45_000);
  const shopPhone = await openReceipt(shop);
  await tap(shopPhone, 'Refund');
  await fillIn(shopPhone, {'Amount to refund': ''});
  await tap(shopPhone, 'Refund');
  await see(shopPhone, 'Enter an amount.');
  await fillIn(shopPhone, {'Amount to refund': '450.01'});
  await see(shopPhone, 'Enter $450.00 or less.');
  await fillIn(shopPhone, {'Amount to refund': '405'});
  await tap(shopPhone, 'Refund $405.00');
  await seeFigure(shopPhone, 'receipt-total', '$45.00');

  const driverPhone = await openReceipt(driver);
  await see(driverPhone, 'Part refunded');
  await see(driverPhone, 'Test money');
  await expectSameReceipt(shopPhone, driverPhone);

  await tap(shopPhone, 'Refund');
  expect(await field(shopPhone, 'Amount to refund').inputValue()).toBe('45.00');
  await tap(shopPhone, 'Refund $45.00');
  await seeFigure(shopPhone, 'receipt-total', '$0.00');
  expect(await button(shopPhone, 'Refund').count()).toBe(0);
  expect(await driver.balance()).toBe(50_000);
  await tap(shopPhone, 'Back');
  await seeFigure(shopPhone, 'takings', '$0.00');
});

test('a part refund whose reply is dropped goes through once, across a reload', async () => {
  const {driver, shop} = await paid();
  const phone = await openReceipt(shop);
  const {keys, mend} = await lose('reply', phone, '**/refunds');
  await tap(phone, 'Refund');
  await fillIn(phone, {'Amount to refund': '10'});
  await tap(phone, 'Refund $10.00');
  await see(phone, 'Checking, do not refund again');

  await phone.reload();
  await see(phone, 'A $10.00 refund from this phone has no answer yet.');
  mend();
  await see(phone, 'Refunded $10.00');
  expect(new Set(keys).size).toBe(1);
  expect(await driver.balance()).toBe(46_500);
});

test('both sides see a report, and its refund', async () => {
  const {driver, shop, payment} = await paid();
  const driverPhone = await openReceipt(driver);
  await tap(driverPhone, 'Report a problem');
  await tap(driverPhone, 'Send report');
  await see(driverPhone, 'Fill this in.');
  await tap(driverPhone, 'Close');
  await report(driverPhone);

  const shopPhone = await openReceipt(shop);
  await see(shopPhone, '“Wrong amount: I was quoted $40.”');
  expect(await button(shopPhone, 'Withdraw report').count()).toBe(0);

  const {dispute} = (await driver.get(`/payments/${payment.id}`)).body;
  await server.operator('disputes refund', {id: dispute.id});
  await see(driverPhone, 'Report closed with a refund');
  await see(shopPhone, 'Report closed with a refund');
  expect(await driver.balance()).toBe(50_000);
});

test('a report can be withdrawn, and not made again', async () => {
  const phone = await openReceipt((await paid()).driver);
  await report(phone);
  await tap(phone, 'Withdraw report');
  await tap(phone, 'Withdraw');
  await see(phone, 'Report withdrawn');
  expect(await button(phone, 'Report a problem').count()).toBe(0);
});

test('reporting ends after 168 hours, and what was typed stays', async () => {
  const {driver} = await paid();
  server.clock.advance(167 * HOUR_MS);
  const phone = await openReceipt(driver);
  await tap(phone, 'Report a problem');
  await fillIn(phone, {'What happened?': 'Too late'});
  server.clock.advance(HOUR_MS);
  await tap(phone, 'Send report');
  await see(phone, 'A problem can be reported for 7 days after a payment.');
  await see(phone, 'The 7 days for reporting a problem have passed.');
  expect(await field(phone, 'What happened?').inputValue()).toBe('Too late');
});

test("days follow the shop's time zone, and any receipt is found by its number", async () => {
  const driver = await server.driver({balanceCents: 50_000});
  const shop = await server.shop({time_zone: 'America/Phoenix'});
  const tomorrow = new Date(server.clock.now().getTime() + 2 * DAY_MS)
    .toISOString()
    .slice(0, 10);
  server.clock.set(`${tomorrow}T23:30:00-07:00`);
  const late = await shop.sellTo(driver, 4500);
  server.clock.advance(HOUR_MS);
  await shop.sellTo(driver, 2000);

  const phone = await openPhone({as: shop, timezoneId: 'Asia/Tokyo'});
  await seeFigure(phone, 'takings', '$20.00');
  await see(phone, /^12:30\sAM/);
  await tap(phone, 'See all');
  await tap(phone, 'Day before');
  await seeFigure(phone, 'takings', '$45.00');
  await see(phone, /^11:30\sPM/);
  await tap(phone, 'Day before');
  await see(phone, 'No payments on this day');

  await tap(phone, 'Find a receipt');
  await fillIn(phone, {'Receipt number': 'ZZZZ-ZZZZ'});
  await see(phone, 'No receipt with that number');
  await fillIn(phone, {
    'Receipt number': ` #${late.receipt_number.toLowerCase()}`,
  });
  await seeNo(phone, 'No receipt with that number');
  await tap(phone, /\+\$45\.00/);
  await seeFigure(phone, 'receipt-total', '$45.00');
});
