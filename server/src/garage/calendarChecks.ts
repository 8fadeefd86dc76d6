import {dayInZone} from '@vms/core/calendar';
import type {Job} from '../jobs/job';
import {sweep} from '../lib/sweep';
import type {Services} from '../services';
import type {Driver} from './records';
import {GarageWriter} from './writer';

/** Records the date reminders and nudges that have come due for one driver. It is one look-up when none has. */
export async function catchUpReminders(
  {db, clock}: Services,
  driver: Driver,
): Promise<void> {
  const now = clock.now();
  const due = await db
    .selectFrom('garage_checks')
    .select('vehicle_id')
    .where('user_id', '=', driver.id)
    // The two differ once the driver has changed time zone.
    .where(eb =>
      eb.or([
        eb('check_on', '<=', dayInZone(now, driver.time_zone)),
        eb('check_at', '<=', now),
      ]),
    )
    .execute();
  if (due.length === 0) return;
  await db.transaction().execute(tx =>
    GarageWriter.run(tx, driver, now, async writer => {
      for (const {vehicle_id} of due) writer.touch(vehicle_id);
    }),
  );
}

export const sendDateReminders: Job = {
  name: 'date-reminders',
  cron: '*/15 * * * *',
  async run(services) {
    const drivers = await services.db
      .selectFrom('garage_checks')
      .innerJoin('users', 'users.id', 'garage_checks.user_id')
      .select(['users.id', 'users.time_zone'])
      .distinct()
      .where('check_at', '<=', services.clock.now())
      .where('users.deleted_at', 'is', null)
      .execute();
    await sweep(drivers, driver =>
      catchUpReminders(services, driver).catch((err: unknown) =>
        services.log.error({err, user_id: driver.id}, 'date reminders failed'),
      ),
    );
  },
};
