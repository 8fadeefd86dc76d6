import type {PayoutStatus} from '@vms/core/api/payouts';
import type {Generated} from 'kysely';
import type {PayingBank} from './nacha';

export interface ShopBookRow {
  vendor_id: string;
  /** Released payments, less later refunds of them and payouts, plus returns. It may be negative. */
  released_cents: Generated<number>;
  /** Came back from the bank since the last payout. */
  returned_cents: Generated<number>;
  /** Released payments gather under this id until a run makes it a payout. */
  next_payout_id: string;
}

export interface BankAccountRow {
  vendor_id: string;
  /** New each time the details are set. */
  id: string;
  sealed: Buffer;
  last4: string;
  /** A payout to these details came back. */
  has_bounced: boolean;
}

export type RunStatus = 'prepared' | 'sent' | 'void';

export interface PayoutRunRow {
  id: string;
  status: RunStatus;
  file_day: string;
  file_modifier: string;
  effective_on: string;
  /** Null once its time as a record is over. */
  sealed_file: Buffer | null;
  file_sha256: string;
  created_at: Date;
}

export interface PayoutRow {
  id: string;
  run_id: string;
  vendor_id: string;
  amount_cents: number;
  status: PayoutStatus;
  payment_count: number;
  bank_account_id: string;
  bank_last4: string;
  serial: number;
  trace: string;
  return_reason: string | null;
  created_at: Date;
  sent_at: Date | null;
}

declare module '../database/tables' {
  interface Tables {
    shop_books: ShopBookRow;
    bank_accounts: BankAccountRow;
    paying_bank: {details: PayingBank};
    payout_runs: PayoutRunRow;
    payouts: PayoutRow;
    /** `id` and `created_at` are the payment's. */
    payout_payments: {payout_id: string; id: string; created_at: Date};
  }
}

export const payoutsSchema = `
  create index payments_unreleased on payments (vendor_id) where payout_id is null;

  create table shop_books (
    vendor_id uuid primary key references vendors,
    released_cents bigint not null default 0,
    returned_cents bigint not null default 0,
    next_payout_id uuid not null
  );

  create table bank_accounts (
    vendor_id uuid primary key references vendors,
    id uuid not null,
    sealed bytea not null,
    last4 text not null,
    has_bounced boolean not null
  );

  create table paying_bank (
    is_only_row boolean primary key default true check (is_only_row),
    details jsonb not null
  );

  create table payout_runs (
    id uuid primary key,
    status text not null check (status in ('prepared', 'sent', 'void')),
    file_day date not null,
    file_modifier text not null,
    effective_on date not null,
    sealed_file bytea,
    file_sha256 text not null,
    created_at timestamptz not null,
    unique (file_day, file_modifier)
  );

  create table payouts (
    id uuid primary key,
    run_id uuid not null references payout_runs,
    vendor_id uuid not null references vendors,
    amount_cents bigint not null check (amount_cents > 0),
    status text not null check (status in ('prepared', 'sent', 'returned')),
    payment_count integer not null,
    bank_account_id uuid not null,
    bank_last4 text not null,
    serial integer not null unique,
    trace text not null unique,
    return_reason text,
    created_at timestamptz not null,
    sent_at timestamptz
  );
  create index on payouts (run_id);
  create index on payouts (vendor_id, created_at, id);

  -- A payment is listed again under the payout that makes good a returned one.
  create table payout_payments (
    payout_id uuid not null,
    created_at timestamptz not null,
    id uuid not null,
    primary key (payout_id, created_at, id)
  );
`;
