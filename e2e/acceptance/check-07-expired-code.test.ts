import {expect, test} from 'vitest';
import {see} from '../support/actions';
import {showToCamera} from '../support/camera';
import {codeOn, meetAtCounter, photographCode, scan} from '../support/counter';
import {usePhones} from '../support/phones';

const phones = usePhones();

test('check 7: a code left for 61 seconds is refused as expired', async () => {
  const {driverPhone, shopPhone} = await meetAtCounter(phones, 10_000);
  const oldCode = await codeOn(driverPhone);
  const photo = await photographCode(driverPhone);

  phones.server.clock.advance(61_000);
  await showToCamera(shopPhone, photo);
  await see(shopPhone, /^This code has expired/);

  // The driver's screen has moved on by itself, to a code that works.
  await expect
    .poll(() => codeOn(driverPhone), {timeout: 30_000})
    .not.toBe(oldCode);
  await scan(shopPhone, driverPhone);
});
