import {expect, test} from 'vitest';
import {testClock} from '../server/test/support/clock';
import {expectAccessible} from './support/accessibility';
import {
  button,
  choose,
  fillIn,
  openTab,
  screenshot,
  see,
  seeBalance,
  tap,
} from './support/actions';
import {usePhones} from './support/phones';

// The clock stands still, so that the slow card's top-up stays pending.
const {server, openPhone} = usePhones({clock: testClock(new Date())});

const LONG_NAME = 'Sample Driver With A Rather Long Double-Barrelled Name';
const LONG_SHOP =
  'Sample Garage, Tyres and Transmission Specialists of the Valley';

test.for([
  {look: 'light', dark: false, small: false},
  {look: 'dark-small', dark: true, small: true},
])(
  'the account and wallet screens are accessible: $look',
  async ({look, ...options}) => {
    async function check(page, name) {
      await screenshot(page, `${name}-${look}`);
      await expectAccessible(page);
    }

    const fresh = await openPhone(options);
    await see(fresh, 'Ready for every service');
    await check(fresh, 'sign-in');
    await tap(fresh, 'Create an account');
    await choose(fresh, 'I run a shop');
    await tap(fresh, 'Create account');
    await see(fresh, 'Fill this in.');
    await check(fresh, 'sign-up');
    await choose(fresh, "I'm a driver");
    await fillIn(fresh, {
      'Your name': 'Sample Driver',
      Email: `${look}@example.com`,
      Password: 'long enough',
    });
    await tap(fresh, 'Create account');
    await see(fresh, 'Skip for now');
    await check(fresh, 'onboarding');

    const pending = await openPhone({
      ...options,
      as: await server.pendingShop({email: `shop-${look}@example.com`}),
    });
    await see(pending, 'Waiting for approval');
    await check(pending, 'shop-pending');

    const driver = await server.driver({
      balanceCents: 150_000,
      email: `saver-${look}@example.com`,
      ...(options.small && {display_name: LONG_NAME}),
    });
    const shop = await server.shop(
      options.small ? {business_name: LONG_SHOP} : {},
    );
    await shop.sellTo(driver, 4599);
    await driver.saveCard('slow');
    await driver.post('/wallet/topup', {amount_cents: 2500});

    const phone = await openPhone({...options, as: driver});
    await seeBalance(phone, '$1,454.01');
    await see(phone, '-$45.99');
    await check(phone, 'home');
    await openTab(phone, 'Wallet');
    await see(phone, '-$45.99');
    await check(phone, 'wallet');
    await tap(phone, 'Top up');
    await choose(phone, '$50');
    await check(phone, 'top-up');
    await tap(phone, 'Close');
    await openTab(phone, 'Account');
    await see(phone, driver.email);
    await check(phone, 'account');
    await tap(phone, 'Sign out');
    await see(phone, 'Sign out?');
    await check(phone, 'sign-out');
    await tap(phone, 'Cancel');
    await openTab(phone, 'Wallet');
    await phone.context().setOffline(true);
    await see(phone, "You're offline");
    await check(phone, 'offline');
  },
);

test('a sheet taller than the room above a keyboard scrolls, and closes by a drag or Escape', async () => {
  const driver = await server.driver({balanceCents: 1000});
  const phone = await openPhone({
    as: driver,
    small: true,
    reducedMotion: 'no-preference',
  });
  const title = phone.getByText('Top up your wallet');
  await tap(phone, 'Top up');
  await choose(phone, '$25');
  await phone.setViewportSize({width: 320, height: 340});
  await phone.mouse.move(160, 250);
  await expect
    .poll(
      async () => {
        await phone.mouse.wheel(0, 400);
        const {y, height} = await button(phone, 'Top up $25.00').boundingBox();
        return y + height;
      },
      {timeout: 20_000},
    )
    .toBeLessThan(340);
  await screenshot(phone, 'sheet-scrolled');
  await phone.keyboard.press('Escape');
  await title.waitFor({state: 'detached'});

  await phone.setViewportSize({width: 320, height: 640});
  await tap(phone, 'Top up');
  await title.hover();
  const {y} = await title.boundingBox();
  await phone.mouse.move(160, y - 20);
  await phone.mouse.down();
  await phone.mouse.move(160, 630, {steps: 10});
  await phone.mouse.up();
  await title.waitFor({state: 'detached'});
});
