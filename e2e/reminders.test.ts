import {expect, test} from 'vitest';
import {addCar} from '../server/test/garage/support';
import {button, fillIn, see, tap} from './support/actions';
import {eventually, notificationTray} from './support/garage';
import {usePhones} from './support/phones';

const {server, openPhone} = usePhones();

const unreadDot = phone => phone.getByRole('img', {name: 'Unread'});

test('a longer warning sends the reminder, and a tap on it opens the interval and reads it', async () => {
  const car = await addCar(server, 30_000);
  await car.addInterval({every_mi: 5000, last_done_mi: 25_600});
  const tray = notificationTray();
  const phone = await openPhone({as: car.owner, prepare: tray.prepare});
  await tap(phone, 'Reminders');
  await see(phone, 'No alerts yet');

  await tap(phone, /^When to remind me/);
  await fillIn(phone, {'Miles ahead': '1,000'});
  await tap(phone, 'Save');
  await see(phone, "14 days or 1,000 mi before it's due");
  await unreadDot(phone).waitFor();
  await eventually(() => tray.shown).toEqual(['Oil is due soon']);

  await tray.tapNewest(phone);
  await button(phone, 'Edit interval').waitFor();
  await see(phone, '600 mi left');
  await eventually(car.notices).toMatchObject([{read: true}]);
});

test('with notifications denied it says so, and what is read offline reaches the server', async () => {
  const car = await addCar(server, 30_700);
  await car.addInterval({every_mi: 5000, last_done_mi: 25_600});
  const phone = await openPhone({
    as: car.owner,
    prepare: notificationTray('denied').prepare,
  });
  await button(phone, 'Reminders, 1 unread').waitFor();
  await phone.context().setOffline(true);
  await tap(phone, 'Reminders, 1 unread');
  await see(phone, 'Notifications are off');
  await tap(phone, 'Mark all read');
  await unreadDot(phone).waitFor({state: 'detached'});

  await phone.context().setOffline(false);
  await eventually(car.notices).toMatchObject([{read: true}]);
});

test('a shop hears of a dispute once, across a restart, and opens its receipt', async () => {
  const driver = await server.driver({balanceCents: 10_000});
  const shop = await server.shop();
  const dispute = async cents => {
    const {id} = await shop.sellTo(driver, cents);
    await driver.post('/disputes', {txn_id: id, reason: 'Wrong amount'});
  };
  const tray = notificationTray();
  const phone = await openPhone({as: shop, prepare: tray.prepare});
  await button(phone, 'Notifications').waitFor();

  await dispute(4500);
  await eventually(() => tray.shown).toHaveLength(1);
  await dispute(1200);
  await phone.reload();
  await eventually(() => tray.shown).toHaveLength(2);

  await tap(phone, 'Notifications, 2 unread');
  await tap(phone, /Unread$/);
  await see(phone, 'Receipt');
  await see(phone, '$45.00');
  expect(tray.shown).toHaveLength(2);
});
