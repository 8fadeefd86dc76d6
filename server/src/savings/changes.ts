import {
  OVERRIDE_TOO_SMALL,
  planRefusals,
  type PlanChange,
  type PlanLineChange,
} from '@vms/core/api/plan';
import {walletRefusals} from '@vms/core/api/wallet';
import {agreeTo, type AgreedAmount} from '@vms/core/savings/amount';
import {nextAfterDayChange} from '@vms/core/savings/schedule';
import type {Caller} from '../accounts/sessions';
import {savedCard} from '../cards/savedCard';
import {performAction} from '../garage/perform';
import {readSavingLines} from '../garage/savingLines';
import {invalidField, notFound, Refusal} from '../http/refusal';
import {lockWallet} from '../ledger/wallets';
import type {Services} from '../services';
import {requireProvedEmail} from '../wallet/guards';
import {stopPlan, storePlan, type StoredPlan} from './plans';
import {outlookFor, readStanding, type Standing} from './standing';

function agreedAmount(
  standing: Standing,
  rescheduled: StoredPlan,
  {monthly_cents, is_override}: PlanChange,
): Partial<AgreedAmount> {
  if (monthly_cents === null && standing.plan.monthly_cents !== null)
    throw invalidField('monthly_cents', 'Send an amount, or pause the plan.');
  if (typeof monthly_cents !== 'number') return {};
  // The driver may have seen the figure for the old day or for the new one.
  const computed = [standing.plan, rescheduled].map(
    plan => outlookFor({...standing, plan}).computed_cents,
  );
  const agreed = agreeTo(standing.plan, {monthly_cents, is_override}, computed);
  if (agreed === 'too_small')
    throw invalidField('monthly_cents', OVERRIDE_TOO_SMALL);
  if (agreed === 'out_of_date') throw new Refusal(planRefusals.amount_changed);
  return agreed;
}

function changedPlan(standing: Standing, change: PlanChange): StoredPlan {
  const {plan, today} = standing;
  const {contribution_day = plan.contribution_day, status} = change;
  const isFirstAmount =
    plan.monthly_cents === null && typeof change.monthly_cents === 'number';
  const isActive = status
    ? status === 'active'
    : plan.next_on !== null || isFirstAmount;

  const rescheduled = {
    ...plan,
    contribution_day,
    next_on: isActive
      ? nextAfterDayChange(plan, contribution_day, today)
      : null,
  };
  const changed = {
    ...rescheduled,
    ...agreedAmount(standing, rescheduled, change),
  };
  if (isActive && changed.monthly_cents === null) {
    throw invalidField(
      'monthly_cents',
      'Confirm a monthly amount to start the plan.',
    );
  }
  return changed;
}

export function applyPlanChange(
  services: Services,
  caller: Caller,
  change: PlanChange,
): Promise<void> {
  return services.db.transaction().execute(async tx => {
    await lockWallet(tx, caller.id);
    const standing = await readStanding(tx, caller, services.clock.now());
    const plan = changedPlan(standing, change);
    if (plan.next_on === null) await stopPlan(tx, caller.id);
    else {
      requireProvedEmail(services, caller);
      if (!(await savedCard(tx, caller.id)))
        throw new Refusal(walletRefusals.no_card);
    }
    await storePlan(tx, caller, plan);
  });
}

export function applyLineChange(
  {db, clock}: Services,
  caller: Caller,
  intervalId: string,
  {est_cost_cents, due_on}: PlanLineChange,
): Promise<void> {
  return db.transaction().execute(async tx => {
    await lockWallet(tx, caller.id);
    const now = clock.now();
    const lines = await readSavingLines(tx, caller, now);
    const line = lines.find(each => each.interval_id === intervalId);
    if (!line) throw notFound();

    if (
      est_cost_cents !== undefined &&
      est_cost_cents !== line.est_cost_cents
    ) {
      await performAction(tx, caller, now, {
        type: 'change_interval',
        id: intervalId,
        input: {est_cost_cents},
      });
    }
    if (due_on === undefined) return;
    const target = {user_id: caller.id, cycle_key: line.cycle_key};
    await tx
      .deleteFrom('plan_targets')
      .where(row => row.and(target))
      .execute();
    if (due_on !== null)
      await tx
        .insertInto('plan_targets')
        .values({...target, due_on})
        .execute();
  });
}
