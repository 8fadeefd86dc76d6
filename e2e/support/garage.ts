import {addDays, dayInZone} from '@vms/core/calendar';
import type {Page} from 'playwright-core';
import {expect} from 'vitest';
import {button, field, fillIn, tap} from './actions';

export const CAR_NAME = '2020 Sample Sedan';

/** A day relative to the driver's today. */
export const dayFor = (driver, offset = 0) =>
  addDays(dayInZone(new Date(), driver.user.time_zone), offset);

export const daysAgo = (days: number) =>
  new Date(Date.now() - days * 86_400_000).toISOString();

/** Waits for the server to catch up with the phone. */
export const eventually = read => expect.poll(read, {timeout: 30_000});

export const milesOn = async car =>
  (await car.readings()).map(reading => reading.odometer_mi);

export const openVehicle = (phone: Page, name = CAR_NAME) =>
  tap(phone, new RegExp(`^${name}`));

export const seeOdometer = (phone: Page, text: string) =>
  phone
    .getByTestId('odometer')
    .and(phone.getByText(text, {exact: true}))
    .filter({visible: true})
    .waitFor();

/** Types a reading and presses Save, from Home or the vehicle's screen. */
export async function tryReading(phone: Page, miles: string, day?: string) {
  await tap(phone, /^Log mileage/);
  await field(phone, 'Odometer').fill(miles);
  if (day) await fillIn(phone, {Date: day});
  await tap(phone, 'Save reading');
}

export const sheetCloses = (phone: Page) =>
  expect
    .poll(() => button(phone, 'Save reading').count(), {timeout: 30_000})
    .toBe(0);

export async function logReading(phone: Page, miles: string, day?: string) {
  await tryReading(phone, miles, day);
  await sheetCloses(phone);
}

export const tick = (phone: Page, name: RegExp) =>
  phone.getByRole('checkbox', {name}).click();

/**
 * Stands in for the browser's notifications, which headless Chromium does not show.
 * `shown` and `closed` collect titles across reloads. Pass `prepare` to `openPhone`.
 */
export function notificationTray(permission = 'granted', answer = 'granted') {
  const shown: string[] = [];
  const closed: string[] = [];
  async function prepare(page: Page) {
    await page.exposeFunction('onShown', title => shown.push(title));
    await page.exposeFunction('onClosed', title => closed.push(title));
    await page.addInitScript(`
      window.Notification = class {
        static permission = '${permission}';
        static async requestPermission() { return (this.permission = '${answer}'); }
        constructor(title) { this.title = title; window.newest = this; onShown(title); }
        close() { onClosed(this.title); }
      };`);
  }
  const tapNewest = (page: Page) => page.evaluate('window.newest.onclick()');
  return {shown, closed, prepare, tapNewest};
}
