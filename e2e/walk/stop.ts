import type {Locator, Page} from 'playwright-core';
import {expect} from 'vitest';
import {accessFaults} from '../support/accessibility';
import {button, field, screenshot} from '../support/actions';
import {SIZES} from '../support/phones';
import {canBeTouched, scaleText, textFaults} from './inPage';

const ABOVE_KEYBOARD = {width: 320, height: 380};

// One audit for each theme and one for each size covers contrast and targets.
const LOOKS = [
  {name: 'light', scheme: 'light', size: SIZES.regular},
  {name: 'dark', scheme: 'dark', size: SIZES.regular, audit: true},
  {name: 'dark-small', scheme: 'dark', size: SIZES.small},
  {name: 'light-small', scheme: 'light', size: SIZES.small, audit: true},
  {name: 'large-text', scheme: 'light', size: SIZES.small, scale: 1.5},
];
const KEYBOARD = {name: 'keyboard', scheme: 'light', size: ABOVE_KEYBOARD};

async function wear(phone: Page, {scheme, size, scale = 1}) {
  await phone.emulateMedia({colorScheme: scheme});
  await phone.setViewportSize(size);
  if (scale !== 1) await phone.evaluate(scaleText, scale);
  await phone.evaluate(
    () =>
      new Promise(drawn =>
        requestAnimationFrame(() => requestAnimationFrame(drawn)),
      ),
  );
}

/** Polls, since a sheet takes a moment to find its place after the size changes. */
const expectInReach = (control: Locator, message: string) =>
  expect
    .poll(() => control.evaluate(canBeTouched), {timeout: 15_000, message})
    .toBe(true);

/**
 * Checks the screen in view in every look. `action` is its main button, and `typeIn` labels the
 * field to try with the keyboard open. A fault fails the test but lets the walk go on.
 */
export async function stopAt(
  phone: Page,
  screen: string,
  action: string | RegExp | Locator,
  typeIn?: string,
) {
  const isName = typeof action === 'string' || action instanceof RegExp;
  const main = (isName ? button(phone, action) : action).last();
  await main.waitFor();

  for (const look of typeIn ? [...LOOKS, KEYBOARD] : LOOKS) {
    const where = `${screen}.${look.name}`;
    await wear(phone, look);
    await expectInReach(main, `${where}: the main action`);
    if (look === KEYBOARD) {
      const input = field(phone, typeIn!);
      await input.focus();
      await expectInReach(input, `${where}: the field`);
    }
    await screenshot(phone, where);
    const faults = await phone.evaluate(textFaults);
    if (look.audit) faults.push(...(await accessFaults(phone)));
    expect.soft(faults, where).toEqual([]);
    if (look.scale) await phone.evaluate(scaleText, 1);
  }
  await wear(phone, LOOKS[0]);
}
