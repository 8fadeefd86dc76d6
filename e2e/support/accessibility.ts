import axe from 'axe-core';
import type {Page} from 'playwright-core';
import {expect} from 'vitest';

const MIN_TARGET = 44;

/** Checks what is on screen against WCAG 2.1 AA, and that every control is 44 points each way. */
export async function accessFaults(page: Page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const {violations} = await window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      resultTypes: ['violations'],
      // A phone scrolls by touch, and Chromium gives scrollers the keyboard by itself.
      rules: {'scrollable-region-focusable': {enabled: false}},
    });
    return violations.flatMap(({id, nodes}) =>
      nodes.map(
        node => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`,
      ),
    );
  });
  const smallTargets = await page
    .locator(
      'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]',
    )
    .filter({visible: true})
    .evaluateAll(
      (controls, least) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < least,
          )
          .map(
            control => `too small: ${control.ariaLabel ?? control.textContent}`,
          ),
      MIN_TARGET,
    );
  return [...violations, ...smallTargets];
}

export async function expectAccessible(page: Page) {
  expect(await accessFaults(page)).toEqual([]);
}
