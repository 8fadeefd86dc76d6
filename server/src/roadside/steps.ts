import {roadsideRefusals} from '@vms/core/api/roadside';
import {matches} from '@vms/core/roadside/matching';
import {
  afterStep,
  canTake,
  hasLapsed,
  isActive,
  isRepeat,
  type Step,
} from '@vms/core/roadside/states';
import {isUniqueViolation} from '../database/pool';
import type {Db} from '../database/tables';
import {notFound, Refusal} from '../http/refusal';
import type {Services} from '../services';
import {findHelper} from './helpers';
import {tellOtherParty} from './notices';
import {activeAssist, partyOf} from './requests';
import {pleaOf} from './search';
import type {AssistRow} from './tables';

function checkStillActive(assist: AssistRow, now: Date): void {
  if (!isActive(assist.state) || hasLapsed(assist, now))
    throw new Refusal(roadsideRefusals.assist_closed);
}

async function checkNewHelper(
  tx: Db,
  now: Date,
  assist: AssistRow,
  helperId: string,
): Promise<void> {
  const withdrawal = await tx
    .selectFrom('assist_withdrawals')
    .select('assist_id')
    .where(eb => eb.and({assist_id: assist.id, helper_id: helperId}))
    .executeTakeFirst();
  if (withdrawal) throw new Refusal(roadsideRefusals.already_withdrew);

  const plea = pleaOf(assist);
  if (!plea || !matches(await findHelper(tx, helperId), plea, now))
    throw notFound();
  if (assist.helper_id) throw new Refusal(roadsideRefusals.already_taken);
  checkStillActive(assist, now);
}

/** Refuses the step, or says whether it is still to be done. */
async function isStepDue(
  tx: Db,
  now: Date,
  assist: AssistRow,
  step: Step,
  actorId: string,
): Promise<boolean> {
  if (step === 'accept') {
    if (assist.helper_id === actorId) checkStillActive(assist, now);
    else await checkNewHelper(tx, now, assist, actorId);
    return assist.helper_id !== actorId;
  }

  const party = partyOf(assist, actorId);
  if (isRepeat(step, party, assist.state) && !hasLapsed(assist, now))
    return false;
  checkStillActive(assist, now);
  if (canTake(step, party, assist.state)) return true;
  throw new Refusal(roadsideRefusals.step_not_allowed);
}

/** Records a step on a request that the transaction has locked. */
export async function recordStep(
  tx: Db,
  now: Date,
  before: AssistRow,
  step: Step,
  actorId: string,
): Promise<AssistRow> {
  if (step === 'withdraw') {
    await tx
      .insertInto('assist_withdrawals')
      .values({assist_id: before.id, helper_id: actorId})
      .execute();
  }
  const assist = await tx
    .updateTable('assists')
    .set({
      ...afterStep(before, step, now),
      ...(step === 'accept' && {helper_id: actorId}),
      ...(step === 'withdraw' && {helper_id: null}),
      updated_at: now,
    })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await tellOtherParty(tx, now, assist, step, actorId);
  return assist;
}

export async function takeStep(
  services: Services,
  actorId: string,
  assistId: string,
  step: Step,
): Promise<AssistRow> {
  // Closes an earlier assist whose time is up, which would still count as this helper's one.
  if (step === 'accept') await activeAssist(services, actorId, 'helper');

  try {
    return await services.db.transaction().execute(async tx => {
      const assist = await tx
        .selectFrom('assists')
        .selectAll()
        .where('id', '=', assistId)
        .forUpdate()
        .executeTakeFirst();
      if (!assist) throw notFound();
      const now = services.clock.now();
      return (await isStepDue(tx, now, assist, step, actorId))
        ? recordStep(tx, now, assist, step, actorId)
        : assist;
    });
  } catch (error) {
    if (isUniqueViolation(error))
      throw new Refusal(roadsideRefusals.helper_busy);
    throw error;
  }
}
