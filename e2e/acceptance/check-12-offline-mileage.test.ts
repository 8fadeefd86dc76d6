import {expect, test} from 'vitest';
import {addCar} from '../../server/test/garage/support';
import {see, seeNo} from '../support/actions';
import {
  eventually,
  logReading,
  milesOn,
  openVehicle,
  seeOdometer,
} from '../support/garage';
import {usePhones} from '../support/phones';

const {server, openPhone} = usePhones();

test('check 12: a reading logged offline outlasts a restart and syncs once on reconnecting', async () => {
  const car = await addCar(server, 30_000);
  const phone = await openPhone({as: car.owner, serviceWorkers: 'allow'});
  await see(phone, '30,000 mi, read today');
  await phone.evaluate(() => navigator.serviceWorker.ready);

  await phone.context().setOffline(true);
  await logReading(phone, '30250');
  await see(phone, '1 change waiting to sync');

  await phone.reload();
  await see(phone, "You're offline");
  await see(phone, '1 change waiting to sync');
  await openVehicle(phone);
  await seeOdometer(phone, '30,250 mi');
  expect(await milesOn(car)).toEqual([30_000]);

  await phone.context().setOffline(false);
  await eventually(() => milesOn(car)).toEqual([30_250, 30_000]);
  await seeNo(phone, '1 change waiting to sync');
});
