import {expect, test} from 'vitest';
import {button, openTab, see, seeBalance, tap} from '../support/actions';
import {usePhones} from '../support/phones';

const {server, openPhone} = usePhones();

test('check 1: a driver with no vehicles is prompted to add one, and sees no invented figures', async () => {
  const phone = await openPhone({as: await server.driver()});
  await button(phone, 'Add vehicle').waitFor();
  await seeBalance(phone, '$0.00');
  const words = await phone.locator('body').innerText();
  expect(words).not.toMatch(/\d mi\b|Next service|\$(?!0\.00)/);

  await openTab(phone, 'Vehicles');
  await see(phone, 'No vehicles yet');
  await tap(phone, 'Add vehicle');
  await button(phone, 'Save vehicle').waitFor();
});
