import {expect, test} from 'vitest';
import {button, choose, screenshot, tap} from './support/actions';
import {usePhones} from './support/phones';

const {server, openPhone} = usePhones();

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
