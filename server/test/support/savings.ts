import {expect} from 'vitest';
import {dayInZone} from '@vms/core/calendar';
import {ok} from './client';
import {driverWithCard, txns} from './wallet';

/** Lines are `[service, cents, every so many months]`, each last done today. */
export async function addLines(server, driver, lines) {
  const vehicle = await ok(
    driver.post('/vehicles', {
      make: 'Honda',
      model: 'Civic',
      year: 2018,
      odometer_mi: 30_000,
    }),
  );
  const intervals = [];
  for (const [service_type, est_cost_cents, every_months] of lines) {
    const last_done_on = dayInZone(server.clock.now(), driver.user.time_zone);
    const body = {service_type, est_cost_cents, every_months, last_done_on};
    intervals.push(
      await ok(driver.post(`/vehicles/${vehicle.id}/intervals`, body)),
    );
  }
  return {vehicle, intervals};
}

/** $120 over 12 months and $60 over 3. */
export const THIRTY_A_MONTH = [
  ['Inspection', 12_000, 12],
  ['Oil change', 6_000, 3],
];

/** A driver with a card and lines, on 6 January 2027. Their sign-in outlasts any test's clock. */
export async function saver(
  server,
  {card = 'approves', lines = THIRTY_A_MONTH, ...form} = {},
) {
  server.clock.set('2027-01-06T14:00:00Z');
  const driver = await driverWithCard(server, card, form);
  await server.db
    .updateTable('sessions')
    .set({expires_at: new Date('2100-01-01')})
    .where('user_id', '=', driver.id)
    .execute();
  return {
    ...driver,
    ...(await addLines(server, driver, lines)),
    plan: () => ok(driver.get('/plan')),
    change: change => ok(driver.put('/plan', change)),
    /** Oldest first, as "2027-01-15 3000 succeeded", in UTC. */
    charges: async () =>
      (await txns(driver))
        .filter(txn => txn.kind === 'contribution')
        .reverse()
        .map(
          txn =>
            `${txn.created_at.slice(0, 10)} ${txn.amount_cents} ${txn.status}`,
        ),
  };
}

/** The same, with $30 confirmed for the 15th. */
export async function startedSaver(server, options?) {
  const driver = await saver(server, options);
  await driver.change({
    monthly_cents: 3_000,
    contribution_day: 15,
    status: 'active',
  });
  return driver;
}

/** Moves the clock to each day's noon, or to an instant, and runs the card jobs. */
export async function runOn(server, ...times: string[]) {
  for (const time of times) {
    server.clock.set(time.includes('T') ? time : `${time}T12:00:00Z`);
    await server.runJob('settle-card-charges');
    await server.runJob('collect-contributions');
  }
}

/** For the end of a test, so that its drivers are not charged in the next. */
export async function checkBooksAndStopPlans(server) {
  const report = await server.operator('books check');
  expect(report.differences).toEqual([]);
  await server.db
    .updateTable('savings_plans')
    .set({next_on: null, run_at: null})
    .execute();
  await server.db.updateTable('contributions').set({retry_at: null}).execute();
}
