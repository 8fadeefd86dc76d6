import type {Assist} from '@vms/core/api/roadside';
import {later} from '@vms/core/duration';
import {milesBetween} from '@vms/core/roadside/distance';
import {isSeenLately} from '@vms/core/roadside/matching';
import {isActive, KEEP_SPOT_FOR_MS} from '@vms/core/roadside/states';
import type {Db} from '../database/tables';
import type {Services} from '../services';
import {positionOf} from './conditions';
import {findHelper} from './helpers';
import {helpersFor} from './search';
import type {AssistRow} from './tables';

async function firstNameOf(db: Db, userId: string): Promise<string> {
  const {display_name} = await db
    .selectFrom('users')
    .select('display_name')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return display_name.replace(/\s.*/su, '');
}

async function whoIsComing(
  db: Db,
  assist: AssistRow,
  now: Date,
): Promise<Partial<Assist>> {
  if (!assist.helper_id)
    return {helpers_nearby: await helpersFor(db, assist, now)};

  const spot = positionOf(assist);
  const {position, last_seen} = await findHelper(db, assist.helper_id);
  return {
    requester_name: await firstNameOf(db, assist.requester_id),
    helper_name: await firstNameOf(db, assist.helper_id),
    distance_mi:
      spot && position && isSeenLately(last_seen, now)
        ? Math.round(milesBetween(position, spot) * 10) / 10
        : undefined,
  };
}

/** The one place that decides who is shown a request's spot, note and names. */
export async function viewFor(
  {db, clock}: Services,
  viewerId: string,
  assist: AssistRow,
): Promise<Assist> {
  const now = clock.now();
  const {id, state, problem_type, needs, requester_id, helper_id} = assist;
  const isRequester = viewerId === requester_id;
  const outline: Assist = {
    id,
    party: isRequester ? 'requester' : 'helper',
    state,
    problem_type,
    needs,
    created_at: assist.created_at.toISOString(),
    updated_at: assist.updated_at.toISOString(),
    opened_at: assist.opened_at.toISOString(),
    closes_in_ms: Math.max(0, assist.closes_at.getTime() - now.getTime()),
  };
  if (!isRequester && !(viewerId === helper_id && isActive(state)))
    return outline;

  const isSpotKept = now < later(assist.closes_at, KEEP_SPOT_FOR_MS);
  return {
    ...outline,
    requester_id,
    helper_id,
    ...(isSpotKept && {...positionOf(assist), note: assist.note}),
    ...(isActive(state) && (await whoIsComing(db, assist, now))),
  };
}
