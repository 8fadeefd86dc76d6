import {expect, test} from 'vitest';
import {addCar} from '../../server/test/garage/support';
import {button, field, see} from '../support/actions';
import {milesOn, tryReading} from '../support/garage';
import {usePhones} from '../support/phones';

const {server, openPhone} = usePhones();

test('check 3: 29,000 after 30,000 is refused with a message', async () => {
  const car = await addCar(server, 30_000);
  const phone = await openPhone({as: car.owner});
  await tryReading(phone, '29000');

  await see(phone, /^29,000 mi is below the earlier reading of 30,000 mi on /);
  await button(phone, 'Correct the 30,000 mi reading').waitFor();
  expect(await field(phone, 'Odometer').inputValue()).toBe('29000');
  expect(await milesOn(car)).toEqual([30_000]);
});
