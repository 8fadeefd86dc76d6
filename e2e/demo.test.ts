import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {chromium} from 'playwright-core';
import {inject, onTestFinished, test} from 'vitest';
import {startDemo} from '../scripts/demo/server';
import {screenshot, see, tap} from './support/actions';
import {chromiumPath} from './support/chromium';
import {charge} from './support/counter';

test.skipIf(!chromiumPath)(
  "in the demo, the shop's phone scans the driver's and is paid",
  async () => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'vms-demo-'));
    cpSync(inject('embeddedTemplate'), join(DATA_DIR, 'demo'), {
      recursive: true,
    });
    const demo = await startDemo({PORT: '0', DATA_DIR});
    const browser = await chromium.launch({executablePath: chromiumPath});
    onTestFinished(async () => {
      await browser.close();
      await demo.stop();
      rmSync(DATA_DIR, {recursive: true});
    });

    const page = await browser.newPage({
      viewport: {width: 1280, height: 960},
      reducedMotion: 'reduce',
    });
    await page.goto(`${demo.url}/demo`);
    const [driver, shop] = ['driver', 'shop'].map(name =>
      page.frameLocator(`iframe[name=${name}]`),
    );
    await see(driver, '$400.00');
    await screenshot(page, 'demo');
    await tap(driver, 'Pay');
    await tap(shop, 'Scan');
    await see(driver, 'Scanned by Sample Garage');
    await screenshot(page, 'demo-scanned');
    await charge(shop, '45');
    await see(driver, 'Paid $45.00');
  },
);
