import type {Page} from 'playwright-core';
import {expect} from 'vitest';
import {button, choose, fillIn, see, tap} from './actions';
import {fitCamera, showToCamera} from './camera';

/** A driver showing a code, and a clerk with the camera open. Options go to both phones. */
export async function meetAtCounter(
  {server, openPhone},
  balanceCents: number,
  {shopForm, ...look} = {},
) {
  const driver = await server.driver({balanceCents});
  const shop = await server.shop(shopForm);
  const [driverPhone, shopPhone] = await Promise.all([
    openPhone({as: driver, ...look}),
    openPhone({as: shop, prepare: fitCamera, ...look}),
  ]);
  await tap(shopPhone, 'Scan');
  await tap(driverPhone, 'Pay');
  await codeOn(driverPhone);
  return {driver, shop, driverPhone, shopPhone};
}

/** The code as printed under the QR, in groups of four. */
export const codeOn = (driverPhone: Page) =>
  driverPhone.getByTestId('pay-code').innerText();

/** A picture of the driver's whole screen, once the QR is on it. */
export async function photographCode(driverPhone: Page) {
  await driverPhone
    .getByRole('img', {name: 'Your pay code'})
    .click({trial: true});
  return driverPhone.screenshot({scale: 'css'});
}

/** Holds the driver's screen to the shop's camera until the code is accepted. */
export async function scan(shopPhone: Page, driverPhone: Page) {
  const photo = await photographCode(driverPhone);
  await showToCamera(shopPhone, photo);
  await see(shopPhone, 'Code accepted');
  await showToCamera(shopPhone, null);
  return photo;
}

export async function enterBill(shopPhone: Page, amount: string) {
  await fillIn(shopPhone, {Amount: amount});
  await choose(shopPhone, 'Oil and filter');
}

export const chargeButton = (shopPhone: Page) => button(shopPhone, /^Charge/);

export async function charge(shopPhone: Page, amount: string) {
  await enterBill(shopPhone, amount);
  await chargeButton(shopPhone).click();
}

export const figure = (phone: Page, testId: string) =>
  phone.getByTestId(testId).filter({visible: true}).last();

export const seeFigure = (phone: Page, testId: string, text: string) =>
  figure(phone, testId)
    .and(phone.getByText(text, {exact: true}))
    .waitFor();

export async function expectSameReceipt(onePhone: Page, otherPhone: Page) {
  const number = await figure(onePhone, 'receipt-number').innerText();
  expect(number).toMatch(/^\w{4}-\w{4}$/);
  await seeFigure(otherPhone, 'receipt-number', number);
  return number;
}

export const amountsPaidTo = async shop =>
  (await shop.get('/payments')).body.items.map(payment => payment.amount_cents);

/**
 * Loses every matching request, or only its reply, until `mend` is called.
 * `keys` collects the Idempotency-Key of each try.
 */
export async function lose(
  what: 'request' | 'reply',
  phone: Page,
  url: string,
) {
  const keys: string[] = [];
  let broken = true;
  await phone.route(url, async route => {
    keys.push(route.request().headers()['idempotency-key']);
    if (!broken) return route.continue();
    if (what === 'reply') await route.fetch().catch(() => {});
    await route.abort().catch(() => {});
  });
  return {keys, mend: () => (broken = false)};
}
