import type {Day} from '@vms/core/calendar';
import type {AgreedAmount} from '@vms/core/savings/amount';
import type {Month, Schedule} from '@vms/core/savings/schedule';

export interface PlanRow extends AgreedAmount, Schedule {
  user_id: string;
  /** When `next_on` begins for the driver, so that the job reads only what is due. */
  run_at: Date | null;
}

export interface ContributionRow {
  charge_id: string;
  user_id: string;
  month: Month;
  is_retry: boolean;
  /** True until the plan has acted on the card's answer. */
  is_open: boolean;
  may_retry: boolean;
  retry_at: Date | null;
}

declare module '../database/tables' {
  interface Tables {
    savings_plans: PlanRow;
    /** The driver's own date for one cycle of one interval. */
    plan_targets: {user_id: string; cycle_key: string; due_on: Day};
    contributions: ContributionRow;
    /** How a contribution is divided. A share counts for as long as its charge has not failed. */
    contribution_shares: {
      charge_id: string;
      user_id: string;
      cycle_key: string;
      cents: number;
    };
  }
}

export const savingsSchema = `
  create table savings_plans (
    user_id uuid primary key references users,
    monthly_cents bigint check (monthly_cents > 0),
    is_override boolean not null,
    contribution_day integer not null check (contribution_day between 1 and 28),
    next_on date check (next_on is null or monthly_cents is not null),
    run_at timestamptz,
    last_month text
  );
  create index on savings_plans (run_at) where run_at is not null;

  create table plan_targets (
    user_id uuid not null references users,
    cycle_key text not null,
    due_on date not null,
    primary key (user_id, cycle_key)
  );

  -- The key allows one charge and one retry a month, whatever the code does.
  create table contributions (
    charge_id uuid not null unique references card_charges,
    user_id uuid not null references users,
    month text not null,
    is_retry boolean not null,
    is_open boolean not null,
    may_retry boolean not null,
    retry_at timestamptz,
    primary key (user_id, month, is_retry)
  );
  create index on contributions (charge_id) where is_open;
  create index on contributions (retry_at) where retry_at is not null;

  create table contribution_shares (
    charge_id uuid not null references card_charges,
    user_id uuid not null references users,
    cycle_key text not null,
    cents bigint not null check (cents > 0),
    primary key (user_id, cycle_key, charge_id)
  );
`;
