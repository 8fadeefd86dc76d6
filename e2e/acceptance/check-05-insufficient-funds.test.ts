import {expect, test} from 'vitest';
import {field, fillIn, see, tap} from '../support/actions';
import {
  amountsPaidTo,
  charge,
  meetAtCounter,
  scan,
  seeFigure,
} from '../support/counter';
import {usePhones} from '../support/phones';

const phones = usePhones();

test('check 5: $55 from a $40 wallet is refused and the balance stays $40', async () => {
  const {driver, shop, driverPhone, shopPhone} = await meetAtCounter(
    phones,
    4000,
  );
  await scan(shopPhone, driverPhone);
  await charge(shopPhone, '55');

  await see(shopPhone, 'Insufficient funds');
  expect(await shopPhone.locator('body').innerText()).not.toContain('40.00');
  await seeFigure(driverPhone, 'pay-balance', '$40.00');
  expect(await driver.balance()).toBe(4000);
  expect(await amountsPaidTo(shop)).toEqual([]);

  // The refusal leaves the code usable.
  await tap(shopPhone, 'Try again or change the amount');
  expect(await field(shopPhone, 'Amount').inputValue()).toBe('55');
  await fillIn(shopPhone, {Amount: '40'});
  await tap(shopPhone, 'Charge $40.00');
  await see(shopPhone, 'Received $40.00');
  await seeFigure(driverPhone, 'balance-left', '$0.00');
});
