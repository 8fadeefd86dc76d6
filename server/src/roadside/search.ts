import type {Page, PageQuery} from '@vms/core/api/page';
import type {HelperCountQuery, NearbyAssist} from '@vms/core/api/roadside';
import {later} from '@vms/core/duration';
import {
  isOnCall,
  matches,
  needsOf,
  roughCount,
  roughMiles,
  SEEN_WITHIN_MS,
  type Helper,
  type Plea,
} from '@vms/core/roadside/matching';
import {sql} from 'kysely';
import {newestFirst, toPage} from '../database/paging';
import type {Db} from '../database/tables';
import {notFound} from '../http/refusal';
import type {Services} from '../services';
import {assistIsActive, assistIsOpen, isAround, positionOf} from './conditions';
import {findHelper, toHelper} from './helpers';
import type {AssistRow} from './tables';

export function pleaOf(assist: AssistRow): Plea | null {
  const spot = positionOf(assist);
  const {requester_id, needs} = assist;
  return spot && {...spot, requester_id, needs};
}

/** Leaves out those who are busy with an assist, or who withdrew from this one. */
async function freeHelpersAround(
  db: Db,
  plea: Plea,
  now: Date,
  assistId: string | null,
): Promise<Helper[]> {
  const rows = await db
    .selectFrom('helper_profiles')
    .selectAll()
    .where(sql<boolean>`available`)
    .where(isAround(plea))
    .where('last_seen', '>=', later(now, -SEEN_WITHIN_MS))
    // The offset keeps this a look-up for each helper, and not a join with every active request.
    .where(
      sql<boolean>`not exists (select from assists
        where helper_id = user_id and ${assistIsActive} and closes_at > ${now} offset 0)`,
    )
    .where(
      sql<boolean>`not exists (select from assist_withdrawals
        where helper_id = user_id and assist_id = ${assistId})`,
    )
    .execute();
  return rows.map(toHelper);
}

export async function helpersNear(
  {db, clock}: Services,
  requester_id: string,
  {lat, lon, problem_type = 'other', tow_strap}: HelperCountQuery,
): Promise<number> {
  const now = clock.now();
  const needs = needsOf(problem_type, tow_strap ? ['tow_strap'] : []);
  const plea = {lat, lon, requester_id, needs};
  return roughCount(await freeHelpersAround(db, plea, now, null), plea, now);
}

/** The count is rough, but a waiting driver is told truly whether anyone at all can see the request. */
export async function helpersFor(
  db: Db,
  assist: AssistRow,
  now: Date,
): Promise<number> {
  const plea = pleaOf(assist);
  if (!plea) return 0;
  const helpers = await freeHelpersAround(db, plea, now, assist.id);
  return helpers.some(helper => matches(helper, plea, now))
    ? Math.max(1, roughCount(helpers, plea, now))
    : 0;
}

const notWithdrawnFrom = (helperId: string) =>
  sql<boolean>`not exists (select from assist_withdrawals
    where assist_id = assists.id and assist_withdrawals.helper_id = ${helperId})`;

const openTo = (db: Db, helperId: string, now: Date) =>
  db
    .selectFrom('assists')
    .selectAll()
    .where(assistIsOpen)
    .where('closes_at', '>', now)
    .where(notWithdrawnFrom(helperId));

/** One request of this helper's nearby list, with its rough distance. */
export async function offeredAssist(
  {db, clock}: Services,
  helperId: string,
  assistId: string,
): Promise<{assist: AssistRow; distance_mi: number}> {
  const now = clock.now();
  const helper = await findHelper(db, helperId);
  const assist = await openTo(db, helperId, now)
    .where('id', '=', assistId)
    .executeTakeFirst();
  const plea = assist && pleaOf(assist);
  if (!plea || !isOnCall(helper, now) || !matches(helper, plea, now))
    throw notFound();
  return {assist, distance_mi: roughMiles(helper.position, plea)};
}

export async function assistsNear(
  {db, clock}: Services,
  helperId: string,
  query: PageQuery,
): Promise<Page<NearbyAssist>> {
  const now = clock.now();
  const helper = await findHelper(db, helperId);
  if (!isOnCall(helper, now)) return {items: [], next_cursor: null};

  const open = openTo(db, helperId, now).where(isAround(helper.position));
  // The page is cut after matching, which the database does not do.
  const rows = await newestFirst(open, 'assists', query, 'opened_at')
    .clearLimit()
    .execute();
  const matching = rows.flatMap(assist => {
    const plea = pleaOf(assist);
    if (!plea || !matches(helper, plea, now)) return [];
    return {
      id: assist.id,
      problem_type: assist.problem_type,
      needs: assist.needs,
      opened_at: assist.opened_at.toISOString(),
      age_ms: now.getTime() - assist.opened_at.getTime(),
      distance_mi: roughMiles(helper.position, plea),
    };
  });
  return toPage(matching, query, 'opened_at');
}
