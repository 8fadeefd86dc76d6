import {DAY_MS} from '@vms/core/duration';
import {addCar} from '../../server/test/garage/support';
import {ok} from '../../server/test/support/client';
import {dayFor, daysAgo} from '../support/garage';

export const LONG_NAME = 'Sample Driver With A Long Double-Barreled Name';
export const CAMPER = 'The long-wheelbase camper with the blue awning';

export const longNamedShop = server =>
  server.shop({
    business_name: 'Sample Garage, Tires and Transmissions of the Valley',
  });

/** Money, a payment, a running plan, and two cars, one with a year of history and a service overdue. */
export async function settledDriver(server) {
  const driver = await server.driver({
    balanceCents: 150_000,
    display_name: LONG_NAME,
  });
  const car = await addCar(server, 141_000, {
    driver,
    nickname: CAMPER,
    logged_at: daysAgo(400),
  });
  let miles = 141_000;
  for (let days = 380; days > 0; days -= 21)
    await car.log((miles += 450 + ((days * 37) % 500)), {
      logged_at: daysAgo(days),
    });
  const oil = await car.addInterval({
    service_type: 'Oil and filter, fully synthetic, with a new drain washer',
    every_mi: 5000,
    every_months: 6,
    est_cost_cents: 9000,
  });
  await car.addInterval({
    service_type: 'Brake pads (one axle)',
    every_mi: 40_000,
    last_done_mi: 119_000,
    est_cost_cents: 32_000,
  });
  await car.addInterval({
    service_type: 'Wiper blades (pair)',
    every_months: 12,
    last_done_on: dayFor(driver, -375),
  });
  const visit = (await car.readings())[7];
  await car.markDone([oil], visit.logged_on, visit.odometer_mi, {
    cost_cents: 108_450,
    shop: 'Sample Garage',
  });
  await addCar(server, 8200, {driver, model: 'Hatchback'});

  await (await longNamedShop(server)).sellTo(driver, 8999);
  await ok(
    driver.put('/plan', {
      monthly_cents: 14_500,
      contribution_day: 15,
      status: 'active',
    }),
  );
  return {driver, car};
}

/** One payout sent, and three payments today, one part refunded. Moves the clock on eight days. */
export async function busyShop(server) {
  const driver = await server.driver({balanceCents: 200_000});
  const shop = await longNamedShop(server);
  await shop.sellTo(driver, 31_250);
  server.clock.advance(8 * DAY_MS);
  await server.operator('vendors set-bank', {
    email: shop.email,
    routing: '123456780',
    account: '00012345678',
  });
  const {run} = await server.operator('payouts run');
  await server.operator('payouts sent', {run: run.id});
  await shop.sellTo(driver, 48_999);
  await shop.sellTo(driver, 12_000);
  const payment = await shop.sellTo(driver, 45_000);
  await shop.post(`/payments/${payment.id}/refunds`, {amount_cents: 40_500});
  return {shop, payment};
}
