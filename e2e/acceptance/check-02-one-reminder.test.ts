import {expect, test} from 'vitest';
import {addCar} from '../../server/test/garage/support';
import {button, see, tap} from '../support/actions';
import {
  eventually,
  logReading,
  milesOn,
  notificationTray,
  tryReading,
} from '../support/garage';
import {usePhones} from '../support/phones';

const {server, openPhone} = usePhones();

async function carWithOil(odometer: number, last_done_mi: number) {
  const car = await addCar(server, odometer);
  await car.addInterval({every_mi: 5000, last_done_mi});
  const tray = notificationTray();
  const phone = await openPhone({as: car.owner, prepare: tray.prepare});
  return {car, tray, phone};
}

/** What was pushed so far. A restart and a marker reminder prove that nothing more was on its way. */
async function pushedSoFar({car, tray, phone}) {
  await car.addInterval({service_type: 'Marker', every_mi: 1, last_done_mi: 1});
  await phone.reload();
  await eventually(() => tray.shown).toContain('Marker is due');
  return tray.shown.filter(title => title !== 'Marker is due');
}

// The check's 29,950 is below its own 30,000, and outside the 500-mile window, so it stands here in three forms.

test('check 2 as written: 29,950 is refused and sends no reminder', async () => {
  const {car, tray, phone} = await carWithOil(30_000, 25_600);
  await tryReading(phone, '29950');
  await see(phone, /^29,950 mi is below the earlier reading of 30,000 mi/);
  expect(await car.notices()).toEqual([]);
  expect(await pushedSoFar({car, tray, phone})).toEqual([]);
});

test("check 2's vehicle: none at 30,099, one at 30,100, still one at 30,110", async () => {
  const {car, tray, phone} = await carWithOil(30_000, 25_600);
  await logReading(phone, '30099');
  await see(phone, /^501 mi left/);
  await eventually(() => milesOn(car)).toContain(30_099);
  expect(await car.notices()).toEqual([]);
  expect(tray.shown).toEqual([]);

  await logReading(phone, '30100');
  await eventually(() => tray.shown).toEqual(['Oil is due soon']);
  await button(phone, 'Reminders, 1 unread').waitFor();

  await logReading(phone, '30110');
  await eventually(() => milesOn(car)).toContain(30_110);
  expect(await car.notices()).toHaveLength(1);
  expect(await pushedSoFar({car, tray, phone})).toEqual(['Oil is due soon']);
});

test("check 2's readings: 29,950 sends one reminder and 29,960 no second", async () => {
  const {car, tray, phone} = await carWithOil(29_800, 25_400);
  await logReading(phone, '29,950');
  await eventually(() => tray.shown).toEqual(['Oil is due soon']);

  await logReading(phone, '29,960');
  await eventually(() => milesOn(car)).toContain(29_960);
  expect(await car.notices()).toHaveLength(1);
  await tap(phone, 'Reminders, 1 unread');
  await see(phone, /Due at 30,400 mi, in 450 mi/);
  expect(await pushedSoFar({car, tray, phone})).toEqual(['Oil is due soon']);
});
