import {join} from 'node:path';
import type {Locator, Page} from 'playwright-core';

type Scope = Page | Locator;
type Words = string | RegExp;

const shown = (scope: Scope, text: Words) =>
  scope.getByText(text, {exact: true}).filter({visible: true});

/** Waits for text on screen. A string must be an element's whole text. */
export const see = (scope: Scope, text: Words) =>
  shown(scope, text).first().waitFor();

export const seeNo = (scope: Scope, text: Words) =>
  shown(scope, text).first().waitFor({state: 'detached'});

export const button = (scope: Scope, name: Words) =>
  scope.getByRole('button', {name, exact: true});

/** Taps the button of that name. Of several, it takes the one on top, in a sheet or dialog. */
export const tap = (scope: Scope, name: Words) =>
  button(scope, name).last().click();

export const choose = (scope: Scope, name: Words) =>
  scope.getByRole('radio', {name, exact: true}).click();

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();

export const field = (scope: Scope, label: string) =>
  scope.getByLabel(label, {exact: true}).filter({visible: true}).last();

/** Types into fields by their labels. */
export async function fillIn(scope: Scope, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values))
    await field(scope, label).fill(value);
}

/** Waits for the figure on the balance card of Home or Wallet. */
export const seeBalance = (page: Page, amount: string) =>
  page.getByTestId('balance').and(shown(page, amount)).waitFor();

/** Saves `name`.png in the folder that SCREENSHOTS names, and does nothing without it. */
export async function screenshot(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({
    path: join(folder, `${name}.png`),
    animations: 'disabled',
  });
}
