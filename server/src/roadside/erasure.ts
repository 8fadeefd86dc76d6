import type {Db} from '../database/tables';
import {assistIsActive} from './conditions';
import {recordStep} from './steps';

const activeAssistsOf = (db: Db, userId: string, now: Date) =>
  db
    .selectFrom('assists')
    .selectAll()
    .where(eb => eb.or({requester_id: userId, helper_id: userId}))
    .where(assistIsActive)
    .where('closes_at', '>', now);

/** As requester or as helper. One whose time is up does not count, swept or not. */
export async function hasActiveAssist(
  db: Db,
  userId: string,
  now: Date,
): Promise<boolean> {
  return (await activeAssistsOf(db, userId, now).execute()).length > 0;
}

/** Removes a user from every roadside table. Other drivers keep their own requests. */
export async function eraseRoadsideData(
  tx: Db,
  userId: string,
  now: Date,
): Promise<void> {
  // An assist can begin just as a deletion does; the other driver must not be left waiting.
  const active = activeAssistsOf(tx, userId, now).orderBy('id').forUpdate();
  for (const assist of await active.execute()) {
    const step = assist.requester_id === userId ? 'cancel' : 'withdraw';
    await recordStep(tx, now, assist, step, userId);
  }
  await tx.deleteFrom('assists').where('requester_id', '=', userId).execute();
  await tx
    .updateTable('assists')
    .set({helper_id: null})
    .where('helper_id', '=', userId)
    .execute();
  await tx
    .deleteFrom('assist_withdrawals')
    .where('helper_id', '=', userId)
    .execute();
  await tx
    .deleteFrom('helper_profiles')
    .where('user_id', '=', userId)
    .execute();
}
