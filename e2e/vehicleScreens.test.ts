import {test} from 'vitest';
import {addCar} from '../server/test/garage/support';
import {expectAccessible} from './support/accessibility';
import {
  button,
  choose,
  fillIn,
  openTab,
  screenshot,
  see,
  tap,
} from './support/actions';
import {dayFor, daysAgo, notificationTray, openVehicle} from './support/garage';
import {usePhones} from './support/phones';

const {server, openPhone} = usePhones();

async function wellUsedCar(nickname: string, oilName: string) {
  const car = await addCar(server, 41_000, {nickname, logged_at: daysAgo(400)});
  let miles = 41_000;
  for (let days = 380; days > 0; days -= 21)
    await car.log((miles += 450 + ((days * 37) % 500)), {
      logged_at: daysAgo(days),
    });
  const oil = await car.addInterval({
    service_type: oilName,
    every_mi: 5000,
    every_months: 6,
    est_cost_cents: 9000,
  });
  const [, , , , , , , visit] = await car.readings();
  await car.addInterval({
    service_type: 'Brake pads (one axle)',
    every_mi: 40_000,
    last_done_mi: 19_000,
  });
  await car.addInterval({
    service_type: 'Wiper blades (pair)',
    every_months: 12,
    last_done_on: dayFor(car.owner, -375),
  });
  await car.addInterval({service_type: 'Battery', every_months: 48});
  await car.markDone([oil], visit.logged_on, visit.odometer_mi, {
    cost_cents: 8450,
    shop: 'Sample Garage',
  });
  await addCar(server, 8200, {driver: car.owner, model: 'Hatchback'});
  return car;
}

test.for([
  {
    look: 'light',
    dark: false,
    small: false,
    name: 'Family car',
    oil: 'Oil and filter',
  },
  {
    look: 'dark-small',
    dark: true,
    small: true,
    name: 'The long-wheelbase camper with the blue awning',
    oil: 'Oil and filter, fully synthetic, with a new sump washer',
  },
])(
  'the vehicle and reminder screens are accessible: $look',
  {timeout: 240_000},
  async ({look, name, oil, ...options}) => {
    const car = await wellUsedCar(name, oil);
    const phone = await openPhone({
      ...options,
      as: car.owner,
      prepare: notificationTray('default').prepare,
    });
    async function check(screen: string) {
      await screenshot(phone, `garage-${screen}-${look}`);
      await expectAccessible(phone);
    }
    async function visit(
      link: string | RegExp,
      landmark: string | RegExp,
      screen: string,
    ) {
      await tap(phone, link);
      await see(phone, landmark);
      await check(screen);
      await tap(phone, 'Back');
    }

    await see(phone, 'Next service');
    await check('home');
    await visit(/^Reminders, \d unread/, 'Needs attention', 'reminders');
    await openTab(phone, 'Vehicles');
    await check('vehicles');
    await visit('Add vehicle', 'Make', 'add');
    await openVehicle(phone, name);
    await see(phone, 'Coming up');
    await check('detail');
    await choose(phone, '1 year');
    await button(phone, 'See all services').scrollIntoViewIfNeeded();
    await check('chart');
    await visit('All readings', 'Readings', 'readings');
    await visit('See all services', 'Spent in all', 'services');
    await visit('Common services', 'Services to track', 'presets');
    await visit('Add interval', 'Start from a common service', 'interval-form');
    await visit(/^Brake pads/, 'Last done', 'interval');
    await visit('Mark done', 'What was done?', 'mark-done');
    await tap(phone, 'Log mileage');
    await phone.locator('[aria-label=Odometer]:focus').waitFor();
    await fillIn(phone, {Odometer: '56900'});
    await see(phone, /^That is far more/);
    await check('log');
  },
);
