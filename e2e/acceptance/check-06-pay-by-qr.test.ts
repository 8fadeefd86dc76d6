import {expect, test} from 'vitest';
import {see, seeBalance, tap} from '../support/actions';
import {showToCamera} from '../support/camera';
import {
  amountsPaidTo,
  charge,
  expectSameReceipt,
  meetAtCounter,
  scan,
  seeFigure,
} from '../support/counter';
import {usePhones} from '../support/phones';

const phones = usePhones();

test('check 6: $45 from a $100 wallet gives a receipt and $55, and the code is spent', async () => {
  const {driver, shop, driverPhone, shopPhone} = await meetAtCounter(
    phones,
    10_000,
  );
  const photo = await scan(shopPhone, driverPhone);
  await see(driverPhone, 'Scanned by Sample Garage');
  await charge(shopPhone, '45');

  await driverPhone.getByText('Paid $45.00').waitFor({timeout: 5000});
  await seeFigure(driverPhone, 'balance-left', '$55.00');
  await see(shopPhone, 'Received $45.00');
  await expectSameReceipt(driverPhone, shopPhone);

  await tap(shopPhone, 'New sale');
  await showToCamera(shopPhone, photo);
  await see(shopPhone, /^This code was already used/);
  expect(await driver.balance()).toBe(5500);
  expect(await amountsPaidTo(shop)).toEqual([4500]);

  await tap(shopPhone, 'Close');
  await seeFigure(shopPhone, 'takings', '$45.00');
  await tap(driverPhone, 'Done');
  await seeBalance(driverPhone, '$55.00');
});
