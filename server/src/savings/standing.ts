import type {PlanLine} from '@vms/core/api/plan';
import type {WalletTxnStatus} from '@vms/core/api/wallet';
import {dayInZone, type Day} from '@vms/core/calendar';
import {computedCents, type Need} from '@vms/core/savings/formula';
import {
  contributionsBefore,
  nextContributionOn,
  retryOn,
  type ComingDates,
} from '@vms/core/savings/schedule';
import type {Db} from '../database/tables';
import {readSavingLines} from '../garage/savingLines';
import {storedPlan, type Saver, type StoredPlan} from './plans';
import type {ContributionRow} from './tables';

export interface Contribution extends ContributionRow {
  status: WalletTxnStatus;
  amount_cents: number;
}

type Goal = Omit<PlanLine, 'months'> & {
  cycle_key: string;
  needed_cents: number;
};

/** All that is known of one driver's saving at one moment. */
export interface Standing {
  saver: Saver;
  today: Day;
  plan: StoredPlan;
  goals: Goal[];
  /** The latest month's charge and its retry, at least. Newest first. */
  recent: Contribution[];
}

export interface Outlook {
  dates: ComingDates;
  lines: (Goal & Need)[];
  computed_cents: number;
}

async function readGoals(db: Db, saver: Saver, now: Date): Promise<Goal[]> {
  const lines = await readSavingLines(db, saver, now);
  if (lines.length === 0) return [];
  const cycles = lines.map(line => line.cycle_key);
  const targets = await db
    .selectFrom('plan_targets')
    .selectAll()
    .where('user_id', '=', saver.id)
    .where('cycle_key', 'in', cycles)
    .execute();
  const totals = await db
    .selectFrom('contribution_shares as shares')
    .innerJoin('card_charges', 'card_charges.id', 'shares.charge_id')
    .select(({fn}) => [
      'cycle_key',
      'status',
      fn.sum<number>('cents').as('cents'),
    ])
    .where('shares.user_id', '=', saver.id)
    .where('cycle_key', 'in', cycles)
    .groupBy(['cycle_key', 'status'])
    .execute();

  const targetOf = new Map(targets.map(row => [row.cycle_key, row.due_on]));
  const totalOf = new Map(
    totals.map(row => [`${row.status} ${row.cycle_key}`, row.cents]),
  );
  return lines.map(line => {
    const saved_cents = totalOf.get(`succeeded ${line.cycle_key}`) ?? 0;
    // Money on its way is not saved yet, but must not be collected a second time.
    const pendingCents = totalOf.get(`pending ${line.cycle_key}`) ?? 0;
    return {
      ...line,
      due_on: targetOf.get(line.cycle_key) ?? line.due_on,
      forecast_due_on: line.due_on,
      saved_cents,
      needed_cents: Math.max(
        0,
        line.est_cost_cents - saved_cents - pendingCents,
      ),
    };
  });
}

export async function readStanding(
  db: Db,
  saver: Saver,
  now: Date,
): Promise<Standing> {
  return {
    saver,
    today: dayInZone(now, saver.time_zone),
    plan: await storedPlan(db, saver.id),
    goals: await readGoals(db, saver, now),
    recent: await db
      .selectFrom('contributions')
      .innerJoin('card_charges', 'card_charges.id', 'contributions.charge_id')
      .selectAll('contributions')
      .select(['status', 'amount_cents'])
      .where('contributions.user_id', '=', saver.id)
      .orderBy('month', 'desc')
      .orderBy('is_retry', 'desc')
      .limit(2)
      .execute(),
  };
}

function comingDates({saver, today, plan, recent}: Standing): ComingDates {
  const next_on = nextContributionOn(plan, today);
  const [latest] = recent;
  let retry_on: Day | null = null;
  if (latest?.status === 'failed' && latest.may_retry) {
    retry_on = latest.retry_at
      ? dayInZone(latest.retry_at, saver.time_zone)
      : retryOn(today, next_on);
  }
  const isSuperseded = next_on <= today || (retry_on ?? '') >= next_on;
  return {
    next_on,
    retry_on: isSuperseded ? null : retry_on,
    contribution_day: plan.contribution_day,
  };
}

export function outlookFor(standing: Standing): Outlook {
  const dates = comingDates(standing);
  const lines = standing.goals.map(goal => ({
    ...goal,
    months: contributionsBefore(goal.due_on, dates),
  }));
  return {dates, lines, computed_cents: computedCents(lines)};
}
