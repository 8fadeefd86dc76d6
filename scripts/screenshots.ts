// Takes the README's pictures by making a payment on the demo's two phones.
import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {chromium, type Page} from 'playwright-core';
import {choose, fillIn, see, tap} from '../e2e/support/actions';
import {chromiumPath, NO_CHROMIUM} from '../e2e/support/chromium';
import {startDemo} from './demo/server';

const FOLDER = join(import.meta.dirname, '../docs/screenshots');

async function photographPayment(page: Page): Promise<void> {
  const frame = (name: string) => page.locator(`iframe[name=${name}]`);
  const driver = frame('driver').contentFrame().locator('body');
  const shop = frame('shop').contentFrame().locator('body');

  async function photograph(phone: string, name: string): Promise<void> {
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({colorScheme});
      // The app redraws a moment after the scheme changes.
      await page.waitForTimeout(1000);
      await frame(phone).screenshot({
        path: join(FOLDER, `${name}-${colorScheme}.png`),
        omitBackground: true,
        style:
          'html, body {background: none !important; color-scheme: light !important}',
      });
    }
  }

  // The sample car's reminder shows as a toast first.
  await see(driver, 'Pay');
  await page.waitForTimeout(8000);
  await tap(driver, 'Pay');
  await see(driver, /^Works once/);
  await photograph('driver', 'pay');

  await tap(shop, 'Scan');
  await fillIn(shop, {Amount: '89.99'});
  await choose(shop, 'Oil and filter');
  await photograph('shop', 'charge');

  await tap(shop, 'Charge $89.99');
  await see(driver, 'Paid $89.99');
  await photograph('driver', 'paid');

  await tap(shop, 'Done');
  await see(shop, '+$89.99');
  await photograph('shop', 'shop-home');
}

if (!chromiumPath) throw new Error(NO_CHROMIUM);
await mkdir(FOLDER, {recursive: true});
const dataFolder = await mkdtemp(join(tmpdir(), 'vms-screenshots-'));
const server = await startDemo({PORT: '0', DATA_DIR: dataFolder});
const browser = await chromium.launch({executablePath: chromiumPath});
try {
  const page = await browser.newPage({
    viewport: {width: 1000, height: 1000},
    reducedMotion: 'reduce',
    locale: 'en-US',
  });
  await page.goto(`${server.url}/demo`);
  await photographPayment(page);
  console.log('Saved the pictures in docs/screenshots');
} finally {
  await browser.close();
  await server.stop();
  await rm(dataFolder, {recursive: true});
}
