import type {DisputeStatus} from '@vms/core/api/disputes';
import type {Generated} from 'kysely';

export interface PayTokenRow {
  /** The hash of the code. */
  id: string;
  driver_id: string;
  created_at: Date;
  /** A scan moves this to the end of the shop's hold. */
  expires_at: Date;
  held_by: string | null;
  refusals: Generated<number>;
  is_cancelled: Generated<boolean>;
  payment_id: string | null;
}

/** Replaces a description that named a deleted account. */
export const ERASED_SERVICE = 'Service (details erased)';

export interface PaymentRow {
  id: string;
  driver_id: string;
  vendor_id: string;
  amount_cents: number;
  created_at: Date;
  service_type: string;
  idempotency_key: string | null;
  refunded_cents: Generated<number>;
  payout_id: string | null;
}

export interface RefundRow {
  id: string;
  payment_id: string;
  driver_id: string;
  vendor_id: string;
  amount_cents: number;
  idempotency_key: string | null;
  created_at: Date;
}

export interface DisputeRow {
  id: string;
  payment_id: string;
  reason: string;
  status: DisputeStatus;
  created_at: Date;
  closed_at: Date | null;
}

declare module '../database/tables' {
  interface Tables {
    pay_tokens: PayTokenRow;
    payments: PaymentRow;
    refunds: RefundRow;
    disputes: DisputeRow;
  }
}

export const paymentsSchema = `
  create table pay_tokens (
    id uuid primary key,
    driver_id uuid not null references wallets,
    created_at timestamptz not null,
    expires_at timestamptz not null,
    held_by uuid,
    refusals smallint not null default 0,
    is_cancelled boolean not null default false,
    payment_id uuid
  ) with (fillfactor = 70);
  create index on pay_tokens (driver_id, created_at);

  -- No foreign key to the shop: it would make every charge lock a busy shop's row.
  -- Accounts are never removed, and the books check looks for strays.
  create table payments (
    id uuid primary key,
    driver_id uuid not null,
    vendor_id uuid not null,
    amount_cents bigint not null check (amount_cents > 0),
    created_at timestamptz not null,
    service_type text not null,
    idempotency_key text collate "C",
    refunded_cents bigint not null default 0 check (refunded_cents between 0 and amount_cents),
    payout_id uuid
  );
  create unique index payments_by_key on payments (idempotency_key, vendor_id) where idempotency_key is not null;
  create index payments_by_driver on payments (driver_id, created_at, id);
  create index payments_by_vendor on payments (vendor_id, created_at, id);

  -- A receipt number spells the last 40 bits of the payment's id, which are random.
  create function receipt_bits(id uuid) returns bytea language sql immutable parallel safe
    return substr(uuid_send(id), 12);
  create index payments_by_receipt on payments (receipt_bits(id));

  create table refunds (
    id uuid primary key,
    payment_id uuid not null references payments,
    driver_id uuid not null,
    vendor_id uuid not null,
    amount_cents bigint not null check (amount_cents > 0),
    idempotency_key text,
    created_at timestamptz not null,
    unique (vendor_id, idempotency_key)
  );
  create index on refunds (payment_id);
  create index on refunds (driver_id, created_at, id);

  create table disputes (
    id uuid primary key,
    payment_id uuid not null unique references payments,
    reason text not null,
    status text not null check (status in ('open', 'refunded', 'rejected', 'withdrawn')),
    created_at timestamptz not null,
    closed_at timestamptz
  );
  create index on disputes (created_at) where status = 'open';
`;
