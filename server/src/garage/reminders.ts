import {startOfDay, type Day} from '@vms/core/calendar';
import {todayOf} from '@vms/core/garage/readingTime';
import type {Change, GarageRecord, Moment} from '@vms/core/garage/records';
import {cycleKey} from '@vms/core/garage/lastDone';
import {decideReminders, eventKeysOf} from '@vms/core/garage/reminders';
import type {Db} from '../database/tables';
import {notify} from '../notifications/notify';
import {
  readBases,
  withdrawNotices,
  withdrawNoticesAbout,
} from '../notifications/withdraw';
import {loadVehicle} from './loadVehicle';

async function planCheck(
  tx: Db,
  key: {user_id: string; vehicle_id: string},
  checkOn: Day | null,
  timeZone: string,
): Promise<void> {
  if (checkOn === null) {
    await tx
      .deleteFrom('garage_checks')
      .where(eb => eb.and(key))
      .execute();
    return;
  }
  const time = {check_on: checkOn, check_at: startOfDay(checkOn, timeZone)};
  await tx
    .insertInto('garage_checks')
    .values({...key, ...time})
    .onConflict(conflict =>
      conflict.columns(['user_id', 'vehicle_id']).doUpdateSet(time),
    )
    .execute();
}

/** Sends and withdraws one vehicle's reminders, and notes when to look again. The garage must be locked. */
export async function settleReminders(
  tx: Db,
  user_id: string,
  vehicle_id: string,
  moment: Moment,
): Promise<void> {
  const today = todayOf(moment);
  const loaded = await loadVehicle(tx, user_id, vehicle_id, today);
  if (!loaded)
    return planCheck(tx, {user_id, vehicle_id}, null, moment.timeZone);

  const {vehicle, summary, warnings} = loaded;
  const keys = summary.intervals.flatMap(({cycle_key}) =>
    eventKeysOf(cycle_key),
  );
  const sent = await readBases(tx, user_id, keys);
  const {send, withdraw, check_on} = decideReminders(
    vehicle,
    summary,
    warnings,
    today,
    key => sent.get(key),
  );
  await withdrawNotices(tx, user_id, withdraw);
  for (const reminder of send)
    await notify(tx, moment.now, {...reminder, user_id});
  await planCheck(tx, {user_id, vehicle_id}, check_on, moment.timeZone);
}

/** Withdraws the reminders of whatever a change takes away: a vehicle, an interval, or the cycles that a service began. */
export async function withdrawOrphans(
  tx: Db,
  userId: string,
  old: GarageRecord,
  change: Change,
): Promise<void> {
  if (old.kind === 'service') {
    const kept = change.kind === 'service' ? change.interval_ids : [];
    const keys = old.interval_ids
      .filter(id => !kept.includes(id))
      .flatMap(id => eventKeysOf(cycleKey(id, old.id)));
    await withdrawNotices(tx, userId, keys);
  } else if (change.kind === 'removal' && old.kind === 'vehicle')
    await withdrawNoticesAbout(tx, userId, {vehicle_id: old.id});
  else if (change.kind === 'removal' && old.kind === 'interval')
    await withdrawNoticesAbout(tx, userId, {interval_id: old.id});
}
