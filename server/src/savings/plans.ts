import {startOfDay} from '@vms/core/calendar';
import {DEFAULT_CONTRIBUTION_DAY} from '@vms/core/savings/schedule';
import {withdrawUnsentCharges} from '../cards/chargeRecords';
import type {Db} from '../database/tables';
import type {PlanRow} from './tables';

export interface Saver {
  id: string;
  time_zone: string;
}

export type StoredPlan = Omit<PlanRow, 'user_id' | 'run_at'>;

const NOT_STARTED: StoredPlan = {
  monthly_cents: null,
  is_override: false,
  contribution_day: DEFAULT_CONTRIBUTION_DAY,
  next_on: null,
  last_month: null,
};

export async function storedPlan(db: Db, userId: string): Promise<StoredPlan> {
  const plan = await db
    .selectFrom('savings_plans')
    .select(['monthly_cents', 'is_override'])
    .select(['contribution_day', 'next_on', 'last_month'])
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return plan ?? NOT_STARTED;
}

/** The driver's wallet must be locked. */
export async function storePlan(
  tx: Db,
  saver: Saver,
  plan: StoredPlan,
): Promise<void> {
  const run_at = plan.next_on
    ? startOfDay(plan.next_on, saver.time_zone)
    : null;
  const row = {...plan, run_at};
  await tx
    .insertInto('savings_plans')
    .values({user_id: saver.id, ...row})
    .onConflict(conflict => conflict.column('user_id').doUpdateSet(row))
    .execute();
}

/** Includes the retry of a charge that has not failed yet. */
export async function cancelRetries(tx: Db, userId: string): Promise<void> {
  await tx
    .updateTable('contributions')
    .set({may_retry: false, retry_at: null})
    .where('user_id', '=', userId)
    .where('may_retry', '=', true)
    .execute();
}

/** The driver's wallet must be locked. */
export async function stopPlan(tx: Db, userId: string): Promise<void> {
  await cancelRetries(tx, userId);
  await withdrawUnsentCharges(tx, {user_id: userId, kind: 'contribution'});
  await tx
    .updateTable('savings_plans')
    .set({next_on: null, run_at: null})
    .where('user_id', '=', userId)
    .execute();
}
