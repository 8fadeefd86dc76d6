import {expect, test} from 'vitest';
import {PASSWORD} from '../server/test/support/client';
import {
  fillIn,
  openTab,
  screenshot,
  see,
  seeBalance,
  seeNo,
  tap,
} from './support/actions';
import {usePhones} from './support/phones';

const {server, openPhone} = usePhones();

test('two tabs are two phones, and a new tab takes over from a closed one', async () => {
  const shop = await server.pendingShop();
  const first = await openPhone({
    as: await server.driver({balanceCents: 1500}),
  });
  await seeBalance(first, '$15.00');

  const second = await first.context().newPage();
  await second.goto('/');
  await fillIn(second, {Email: shop.email, Password: PASSWORD});
  await tap(second, 'Sign in');
  await see(second, 'Waiting for approval');

  await Promise.all([first.reload(), second.reload()]);
  await seeBalance(first, '$15.00');
  await see(second, 'Waiting for approval');

  await first.close();
  await second.waitForFunction(
    async () => (await navigator.locks.query()).held.length === 1,
  );
  const third = await second.context().newPage();
  await third.goto('/');
  await seeBalance(third, '$15.00');
});

test('two named frames are two phones', async () => {
  const tokens = {
    driver: (await server.driver({balanceCents: 2100})).token,
    shop: (await server.pendingShop()).token,
  };
  const page = await openPhone();
  await page.evaluate(tokens => {
    for (const [name, token] of Object.entries(tokens))
      localStorage.setItem(`vms/${name}/token`, token);
  }, tokens);
  await page.route('**/frames', route =>
    route.fulfill({
      contentType: 'text/html',
      body: '<iframe name="driver" src="/" height="600"></iframe><iframe name="shop" src="/" height="600"></iframe>',
    }),
  );

  for (const load of [() => page.goto('/frames'), () => page.reload()]) {
    await load();
    await see(page.frameLocator('[name=driver]'), '$21.00');
    await see(page.frameLocator('[name=shop]'), 'Waiting for approval');
  }
});

test('the preview reloads offline, still signed in, and keeps no API reply', async () => {
  const driver = await server.driver({balanceCents: 3300});
  const phone = await openPhone({as: driver, serviceWorkers: 'allow'});
  await seeBalance(phone, '$33.00');
  await phone.evaluate(() => navigator.serviceWorker.ready);

  await phone.context().setOffline(true);
  await phone.reload();
  await see(phone, "You're offline");
  await see(phone, 'Balance unavailable');
  await openTab(phone, 'Account');
  await see(phone, driver.email);

  const kept = await phone.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(request => new URL(request.url).pathname);
  });
  expect(kept.filter(path => !path.startsWith('/assets/'))).toEqual(['/']);

  await phone.context().setOffline(false);
  await seeNo(phone, "You're offline");
  await openTab(phone, 'Home');
  await seeBalance(phone, '$33.00');
});

test("on a wide window the app and its sheets keep to a phone's width", async () => {
  const phone = await openPhone({
    as: await server.driver({balanceCents: 900}),
    viewport: {width: 1280, height: 800},
  });
  await tap(phone, 'Top up');
  await see(phone, 'Top up your wallet');
  await screenshot(phone, 'wide');
  expect(await phone.getByRole('dialog').boundingBox()).toMatchObject({
    x: 425,
    width: 430,
  });
});
