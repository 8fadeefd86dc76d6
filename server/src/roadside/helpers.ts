import type {HelperChoices, HelperProfile} from '@vms/core/api/roadside';
import type {Position} from '@vms/core/roadside/distance';
import {isOnCall, type Helper} from '@vms/core/roadside/matching';
import {afterReport, type Whereabouts} from '@vms/core/roadside/movement';
import type {Db} from '../database/tables';
import type {Services} from '../services';
import {positionOf} from './conditions';
import type {HelperRow} from './tables';

type StoredHelper = Helper & Whereabouts;

const notAHelper = (user_id: string): HelperRow => ({
  user_id,
  opted_in: false,
  available: false,
  equipment: [],
  lat: null,
  lon: null,
  last_seen: null,
  rested_at: null,
});

export function toHelper({lat, lon, ...row}: HelperRow): StoredHelper {
  return {...row, position: positionOf({lat, lon})};
}

export async function findHelper(
  db: Db,
  userId: string,
): Promise<StoredHelper> {
  const row = await db
    .selectFrom('helper_profiles')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return toHelper(row ?? notAHelper(userId));
}

export function toProfile(helper: Helper, now: Date): HelperProfile {
  return {
    user_id: helper.user_id,
    opted_in: helper.opted_in,
    available: helper.available,
    equipment: helper.equipment,
    last_lat: helper.position?.lat ?? null,
    last_lon: helper.position?.lon ?? null,
    last_seen: helper.last_seen?.toISOString() ?? null,
    is_on_call: isOnCall(helper, now),
    position_ignored: false,
  };
}

async function lockHelper(tx: Db, userId: string): Promise<StoredHelper> {
  const row = await tx
    .insertInto('helper_profiles')
    .values(notAHelper(userId))
    .onConflict(conflict =>
      conflict.column('user_id').doUpdateSet({user_id: userId}),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return toHelper(row);
}

/** The choices are always saved, even when the position is not taken. */
export function changeHelper(
  {db, clock}: Services,
  userId: string,
  choices: Partial<HelperChoices>,
  reported: Position | null,
): Promise<HelperProfile> {
  return db.transaction().execute(async tx => {
    const chosen = {...(await lockHelper(tx, userId)), ...choices};
    const now = clock.now();
    const change = chosen.opted_in
      ? reported && afterReport(chosen, reported, now)
      : {available: false, position: null, last_seen: null};
    const helper = {...chosen, ...change};

    const {position, user_id, ...columns} = helper;
    await tx
      .updateTable('helper_profiles')
      .set({...columns, lat: position?.lat ?? null, lon: position?.lon ?? null})
      .where('user_id', '=', user_id)
      .execute();
    return {...toProfile(helper, now), position_ignored: !!reported && !change};
  });
}
