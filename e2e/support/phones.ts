import {
  chromium,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from 'playwright-core';
import {afterAll, afterEach, beforeAll, beforeEach, expect} from 'vitest';
import {testClock} from '../../server/test/support/clock';
import {useTestServer} from '../../server/test/support/server';
import {chromiumPath, NO_CHROMIUM} from './chromium';

export const SIZES = {
  regular: {width: 390, height: 844},
  small: {width: 320, height: 640},
};

// Chromium logs every refusal and lost connection, which the journeys cause on purpose.
const EXPECTED_NOISE =
  /^Failed to load resource|^Couldn't find the scrollable node/;

export interface PhoneOptions extends BrowserContextOptions {
  /** Starts signed in, past onboarding, as an account from `server.driver()` or `server.shop()`. */
  as?: {token: string};
  dark?: boolean;
  small?: boolean;
  /** Runs before the app loads: the place for init scripts, routes and `page.clock`. */
  prepare?(page: Page): unknown;
}

/**
 * A real server and a browser for the tests of one file. Takes the options of `startTestServer`;
 * the clock starts at the present and ticks. Phones close after each test, which fails if one of
 * them logged an error or sent a request to another origin.
 */
export function usePhones(serverOptions = {}) {
  const server = useTestServer(async () => ({
    clock: testClock(new Date(), {ticking: true}),
    ...(typeof serverOptions === 'function'
      ? await serverOptions()
      : serverOptions),
  }));
  let browser: Browser | undefined;
  const contexts: BrowserContext[] = [];
  const problems: string[] = [];

  beforeAll(async () => {
    if (chromiumPath) {
      browser = await chromium.launch({executablePath: chromiumPath});
    } else if (process.env.CI === 'true') {
      throw new Error(NO_CHROMIUM);
    } else {
      console.warn(`\n!!! SKIPPED: ${NO_CHROMIUM}\n`);
    }
  });
  beforeEach(({skip}) => skip(!browser, NO_CHROMIUM));
  afterEach(async () => {
    const found = [...problems];
    await Promise.all(contexts.splice(0).map(context => context.close()));
    problems.length = 0;
    expect(found).toEqual([]);
  });
  afterAll(() => browser?.close());

  function watch(context: BrowserContext) {
    context.on('weberror', failure =>
      problems.push(String(failure.error().stack)),
    );
    context.on('console', message => {
      if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text()))
        problems.push(message.text());
    });
    context.on('request', request => {
      const {protocol, origin, href} = new URL(request.url());
      if (protocol.startsWith('http') && origin !== server.url)
        problems.push(`Left the origin: ${href}`);
    });
  }

  async function openPhone({
    as,
    dark,
    small,
    prepare,
    ...options
  }: PhoneOptions = {}): Promise<Page> {
    const token = as ? [{name: 'vms/tab-1/token', value: as.token}] : [];
    const context = await browser!.newContext({
      baseURL: server.url,
      viewport: small ? SIZES.small : SIZES.regular,
      colorScheme: dark ? 'dark' : 'light',
      locale: 'en-US',
      reducedMotion: 'reduce',
      // Requests that pass through a worker cannot be intercepted. Allow it to reload offline.
      serviceWorkers: 'block',
      storageState: {
        cookies: [],
        origins: [{origin: server.url, localStorage: token}],
      },
      ...options,
    });
    contexts.push(context);
    watch(context);
    const page = await context.newPage();
    await prepare?.(page);
    await page.goto('/');
    return page;
  }

  return {server, openPhone};
}
