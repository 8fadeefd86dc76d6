import type {MonthProgress, Plan} from '@vms/core/api/plan';
import type {WalletTxnStatus} from '@vms/core/api/wallet';
import {sumCents} from '@vms/core/money';
import {chargeCents} from '@vms/core/savings/amount';
import {monthOf} from '@vms/core/savings/schedule';
import {savedCard} from '../cards/savedCard';
import type {Services} from '../services';
import type {Saver} from './plans';
import {outlookFor, readStanding, type Standing} from './standing';

function monthProgress(
  {recent, today}: Standing,
  nextCents: number,
): MonthProgress {
  const charges = recent.filter(({month}) => month === monthOf(today));
  const total = (wanted: WalletTxnStatus): number =>
    sumCents(
      charges
        .filter(({status}) => status === wanted)
        .map(charge => charge.amount_cents),
    );
  return {
    saved_cents: total('succeeded'),
    pending_cents: total('pending'),
    goal_cents: charges[0]?.amount_cents ?? nextCents,
  };
}

export async function viewPlan(
  {db, clock}: Services,
  saver: Saver,
): Promise<Plan> {
  const standing = await readStanding(db, saver, clock.now());
  const {plan, today} = standing;
  const {dates, lines, computed_cents} = outlookFor(standing);
  const amount_cents = chargeCents(plan, computed_cents);
  const dueOn = dates.retry_on ?? dates.next_on;
  return {
    id: saver.id,
    user_id: saver.id,
    status: plan.next_on === null ? 'paused' : 'active',
    monthly_cents: plan.monthly_cents,
    is_override: plan.is_override,
    contribution_day: plan.contribution_day,
    card_ref: (await savedCard(db, saver.id))?.card_ref ?? null,
    computed_cents,
    next_charge: {
      on: dueOn < today ? today : dueOn,
      amount_cents,
      is_retry: dates.retry_on !== null,
    },
    this_month: monthProgress(standing, amount_cents),
    lines: lines
      .sort((a, b) => Date.parse(a.due_on) - Date.parse(b.due_on))
      .map(({cycle_key, needed_cents, ...line}) => line),
  };
}
