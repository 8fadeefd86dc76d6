import type {Page} from 'playwright-core';
import {expect} from 'vitest';
import {choose, openTab, tap} from './actions';

/** Options for a phone that allows location and is at `position`. */
export const at = ({lat, lon}) => ({
  geolocation: {latitude: lat, longitude: lon},
  permissions: ['geolocation'],
});

export async function askForHelp(phone: Page, problem: string) {
  await tap(phone, 'Get help');
  await phone.getByText(/^Pin at/).waitFor();
  await choose(phone, problem);
  await tap(phone, 'Request help');
}

export async function openNearbyRequests(phone: Page) {
  await openTab(phone, 'Help');
  await tap(phone, /^Nearby requests/);
}

/** Flips a switch or checkbox, and waits for it to show. */
export async function turnOn(
  phone: Page,
  role: 'switch' | 'checkbox',
  name: string,
) {
  await phone.getByRole(role, {name}).click();
  await phone.getByRole(role, {name, checked: true}).waitFor();
}

/** For `prepare`: stands in for the system's notifications, and keeps their titles. */
export const recordAlerts = (page: Page) =>
  page.addInitScript(() => {
    window.alertsRaised = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title) {
        window.alertsRaised.push(title);
        window.lastAlert = this;
      }
      close() {}
    };
  });

export const expectAlerts = (phone: Page, titles: string[]) =>
  expect
    .poll(() => phone.evaluate(() => window.alertsRaised), {timeout: 30_000})
    .toEqual(titles);
