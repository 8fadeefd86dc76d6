import {csv} from '../../server/test/history/support';
import {fillIn, openTab, see, tap} from '../support/actions';
import {daysAgo, notificationTray, openVehicle} from '../support/garage';
import {openPlan} from '../support/plan';
import {at} from '../support/roadside';
import {CAMPER, settledDriver} from './people';
import {stopAt} from './stop';

const visitor =
  (phone, leave: string) =>
  async (link: string | RegExp, screen: string, action, typeIn?: string) => {
    await tap(phone, link);
    await stopAt(phone, screen, action, typeIn);
    await tap(phone, leave);
  };

export async function vehicles({server, openPhone}) {
  const {driver, car} = await settledDriver(server);
  const phone = await openPhone({as: driver});
  const visit = visitor(phone, 'Back');
  await openTab(phone, 'Vehicles');
  await stopAt(phone, 'vehicles', 'Add vehicle');
  await visit('Add vehicle', 'vehicle-form', 'Save vehicle', 'Year');
  await openVehicle(phone, CAMPER);
  await stopAt(phone, 'vehicle', 'Log mileage');
  await stopAt(phone, 'chart', phone.getByRole('radio', {name: '1 year'}));
  await visit(/^Brake pads/, 'interval', 'Mark done');
  await visit('Mark done', 'mark-done', 'Save service', 'Cost (optional)');
  await visit('Add interval', 'interval-form', 'Save interval', 'Service');
  await visit('Common services', 'presets', /^Track/);
  await visit('All readings', 'readings', /141,\d{3} mi|15\d,\d{3} mi/);
  await visit('See all services', 'services', /Sample Garage/);

  await tap(phone, /Import history/);
  await stopAt(phone, 'import', 'Choose a file');
  const chooser = phone.waitForEvent('filechooser');
  await tap(phone, 'Choose a file');
  const rows = csv('Date,Miles,Service', '2020-03-16,41610,Oil change');
  await (
    await chooser
  ).setFiles({name: 'a.csv', mimeType: 'text/csv', buffer: Buffer.from(rows)});
  await stopAt(phone, 'import-preview', 'Import');
  await tap(phone, 'Import');
  await tap(phone, 'Done');

  await tap(phone, 'Log mileage');
  await phone.locator('[aria-label=Odometer]:focus').waitFor();
  await fillIn(phone, {Odometer: '156900'});
  await stopAt(phone, 'log-mileage', 'Save reading', 'Odometer');

  // Another phone logs a higher reading while this one is offline.
  await phone.context().setOffline(true);
  await tap(phone, 'Save reading');
  await car.log(157_000, {logged_at: daysAgo(1)});
  await phone.context().setOffline(false);
  await stopAt(phone, 'reading-refused', 'Correct it');
}

export async function home({server, openPhone}) {
  const phone = await openPhone({
    as: (await settledDriver(server)).driver,
    ...at({lat: 39.7392, lon: -104.9903}),
    prepare: notificationTray('default').prepare,
  });
  const visit = visitor(phone, 'Back');
  const raise = visitor(phone, 'Close');
  await see(phone, 'Rain likely tomorrow');
  await stopAt(phone, 'home', 'Pay');
  await stopAt(phone, 'home-road', 'Get help');
  await visit(/^Reminders, \d unread/, 'reminders', 'Mark all read');
  await visit(/^41°F/, 'weather', phone.getByText('40° / 19°'));

  await openPlan(phone);
  await stopAt(phone, 'plan', 'Pause plan');
  await stopAt(phone, 'plan-lines', /^Brake pads/);
  await raise(/^Monthly amount/, 'plan-amount', 'Save', 'Your own amount');
  await raise(/^Contribution day/, 'plan-day', 'Save', 'Day of the month');
  await raise(/^Brake pads/, 'plan-line', 'Save', 'Estimated cost');
  await tap(phone, 'Back');

  await openTab(phone, 'Account');
  await stopAt(phone, 'account', 'Sign out');
  await raise(/^Name/, 'name', 'Save', 'Your name');
  await raise(/^Home area/, 'home-area', 'Save', 'ZIP code, or city and state');
  await raise(/^When to remind me/, 'warnings', 'Save', 'Miles ahead');
  await tap(phone, 'Delete my data');
  await see(phone, 'To be refunded');
  await stopAt(phone, 'delete', 'Delete my data');
  await tap(phone, 'Delete my data');
  await stopAt(phone, 'delete-confirm', 'Keep my account');
  await tap(phone, 'Delete for good');
  await stopAt(phone, 'deleted', 'Done');
}
