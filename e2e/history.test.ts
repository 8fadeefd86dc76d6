import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {addCar} from '../server/test/garage/support';
import {csv} from '../server/test/history/support';
import {expectAccessible} from './support/accessibility';
import {button, openTab, screenshot, see, seeNo, tap} from './support/actions';
import {openVehicle, seeOdometer} from './support/garage';
import {usePhones} from './support/phones';

const {server, openPhone} = usePhones();

const NICKNAME = 'The long-suffering family estate';

async function startAtVehicle(options = {}) {
  const car = await addCar(server, 0, {nickname: NICKNAME});
  await car.addInterval({service_type: 'Oil and filter', every_mi: 5_000});
  const phone = await openPhone({as: car.owner, ...options});
  await openTab(phone, 'Vehicles');
  await openVehicle(phone, NICKNAME);
  return {car, phone};
}

async function chooseFile(
  phone,
  name: string,
  content: string,
  label: string | RegExp = 'Choose a file',
) {
  const chooser = phone.waitForEvent('filechooser');
  await tap(phone, label);
  await (
    await chooser
  ).setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(content)});
}

const pick = (phone, name: string) => phone.getByRole('radio', {name}).click();

test('a driver imports a sheet, answering its questions, and exports it again', async () => {
  const {car, phone} = await startAtVehicle();
  await tap(phone, /Import history/);
  await see(phone, 'Bring your history with you');
  await screenshot(phone, 'import-choose');
  const sheet = csv(
    'Car,Date,Mileage,Work done,Cost,Notes',
    'Estate,3/2/25,"41,200",,,=1+1 é',
    'Estate,3/16/25,"41,610",Oil change,$64.50,',
    'Coupe,3/20/25,900,,,',
    'Estate,3/30/25,"43,020",,,',
    'Estate,4/13/25,"42,430",,,',
    'Estate,4/27/25,"42,850",,,',
  );
  await chooseFile(phone, 'our cars.csv', sheet);

  await see(phone, 'Which car is this?');
  await pick(phone, 'Estate');
  expect(await button(phone, 'Show preview').isDisabled()).toBe(true);
  await pick(phone, 'Miles');
  await expectAccessible(phone);
  await screenshot(phone, 'import-questions');
  await tap(phone, 'Show preview');

  await see(phone, '1 row will be skipped');
  await see(phone, /out of order: 43,020 mi/);
  await see(phone, 'Counts as the last service for: Oil and filter.');
  await expectAccessible(phone);
  await screenshot(phone, 'import-preview');
  expect(await car.readings()).toHaveLength(1);

  await tap(phone, 'Import');
  await see(phone, 'History imported');
  await screenshot(phone, 'import-done');
  await tap(phone, 'Done');
  await seeNo(phone, 'History imported');
  await seeOdometer(phone, '42,850 mi');

  const download = phone.waitForEvent('download');
  await tap(phone, /Export history/);
  expect((await download).suggestedFilename()).toBe(`${NICKNAME} history.csv`);
  await screenshot(phone, 'import-rows');
  const exported = readFileSync(await (await download).path(), 'utf8');
  expect(exported).toMatch(
    /^\ufeffDate,.*\r\n2025-03-02,Reading,41200,,,,'=1\+1 é,/,
  );

  await tap(phone, /Import history/);
  await chooseFile(phone, 'export.csv', exported);
  await see(phone, "4 rows are already in this vehicle's history.");
});

test('a bad file is explained, dates can be turned round, and offline waits', async () => {
  const {car, phone} = await startAtVehicle({dark: true, small: true});
  await tap(phone, /Import history/);
  await chooseFile(phone, 'huge.csv', 'x'.repeat(6_000_000));
  await see(phone, /over 5 MB/);
  await chooseFile(phone, 'shopping.csv', csv('Item,Price', 'Milk,2'));
  await see(phone, /No row names a date column/);
  await screenshot(phone, 'import-refused-small');

  await chooseFile(
    phone,
    'log.csv',
    csv('Date,Odometer (mi)', '03/04/2025,1200'),
  );
  await see(phone, 'Mar 4, 2025');
  await pick(phone, 'Day first');
  await see(phone, 'Apr 3, 2025');
  await expectAccessible(phone);
  await screenshot(phone, 'import-preview-small');

  await phone.context().setOffline(true);
  await see(phone, 'Connect to import or export');
  expect(await button(phone, 'Import').isDisabled()).toBe(true);
  await phone.context().setOffline(false);
  await tap(phone, 'Import');
  await see(phone, 'History imported');
  expect(await car.readings()).toMatchObject([
    {logged_on: '2025-04-03', odometer_mi: 1200},
  ]);
});
