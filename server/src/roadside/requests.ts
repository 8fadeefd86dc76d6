import {commonRefusals} from '@vms/core/api/refusals';
import {roadsideRefusals, type NewAssist} from '@vms/core/api/roadside';
import {HOUR_MS, later} from '@vms/core/duration';
import {needsOf} from '@vms/core/roadside/matching';
import {isActive, opened, type Party} from '@vms/core/roadside/states';
import {v4 as uuidv4} from 'uuid';
import {invalidField, notFound, Refusal} from '../http/refusal';
import type {Services} from '../services';
import {assistIsActive} from './conditions';
import {upToDate} from './expiry';
import type {AssistRow} from './tables';

// Each request alerts helpers, and tells its maker whether one is within 10 miles of the pin.
const MAX_REQUESTS_PER_HOUR = 20;

export function partyOf(assist: AssistRow, userId: string): Party {
  if (userId === assist.requester_id) return 'requester';
  if (userId === assist.helper_id) return 'helper';
  throw notFound();
}

export async function ownAssist(
  services: Services,
  userId: string,
  assistId: string,
): Promise<AssistRow | undefined> {
  const assist = await services.db
    .selectFrom('assists')
    .selectAll()
    .where('id', '=', assistId)
    .where(eb => eb.or({requester_id: userId, helper_id: userId}))
    .executeTakeFirst();
  return assist && upToDate(services, assist);
}

export async function activeAssist(
  services: Services,
  userId: string,
  party: Party,
): Promise<AssistRow | null> {
  const found = await services.db
    .selectFrom('assists')
    .selectAll()
    .where(`${party}_id`, '=', userId)
    .where(assistIsActive)
    .executeTakeFirst();
  const assist = found && (await upToDate(services, found));
  return assist && isActive(assist.state) ? assist : null;
}

async function checkAllowance(
  {db, clock}: Services,
  requesterId: string,
): Promise<void> {
  const {made} = await db
    .selectFrom('assists')
    .select(({fn}) => fn.countAll<number>().as('made'))
    .where('requester_id', '=', requesterId)
    .where('created_at', '>', later(clock.now(), -HOUR_MS))
    .executeTakeFirstOrThrow();
  if (made >= MAX_REQUESTS_PER_HOUR)
    throw new Refusal(commonRefusals.rate_limited);
}

export async function openAssist(
  services: Services,
  requester_id: string,
  {problem_type, needs: asked, note, lat, lon}: NewAssist,
): Promise<AssistRow> {
  const needs = needsOf(problem_type, asked);
  const stray = asked?.find(need => !needs.includes(need));
  if (stray)
    throw invalidField(
      'needs',
      `needs cannot hold ${stray} for ${problem_type}`,
    );
  if (await activeAssist(services, requester_id, 'requester'))
    throw new Refusal(roadsideRefusals.assist_active);
  await checkAllowance(services, requester_id);

  const now = services.clock.now();
  const assist = await services.db
    .insertInto('assists')
    .values({
      ...opened(now),
      id: uuidv4(),
      requester_id,
      problem_type,
      needs,
      note: note ?? '',
      lat,
      lon,
      created_at: now,
      updated_at: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!assist) throw new Refusal(roadsideRefusals.assist_active);
  return assist;
}
