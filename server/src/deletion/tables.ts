import type {Role} from '@vms/core/api/accounts';

export interface DeletionRow {
  user_id: string;
  role: Role;
  requested_at: Date;
  purge_at: Date;
  purged_at: Date | null;
  /** The email address, encrypted. It goes at the purge, or once no money is outstanding. */
  sealed_contact: Buffer | null;
  /** All that shops had refunded before the freeze. What they refund later is owed. */
  shop_refund_cents: number;
  is_card_forgotten: boolean;
  /** The figures in the last mail, so that each change is told once. */
  told: string | null;
  /** When the job next has work here, unless the balance first moves from `seen_cents`. */
  due_at: Date | null;
  seen_cents: number;
}

export interface CardRefundRow {
  id: string;
  user_id: string;
  charge_id: string;
  amount_cents: number;
  status: 'pending' | 'succeeded' | 'refused';
  refusal: string | null;
  /** Nobody asks the processor about it before this, so it has one asker at a time. */
  ask_at: Date;
  created_at: Date;
}

export interface SettlementRow {
  id: string;
  user_id: string;
  role: Role;
  amount_cents: number;
  /** The transfer's or cheque's own number. */
  reference: string;
  created_at: Date;
}

declare module '../database/tables' {
  interface Tables {
    deletions: DeletionRow;
    /** The sign-ins that a deletion ended. Their phones may still ask for its outcome. */
    deleted_sessions: {id: string; user_id: string; expires_at: Date};
    card_refunds: CardRefundRow;
    /** Owed money that the operator paid by hand. */
    settlements: SettlementRow;
  }
}

export const deletionSchema = `
  create table deletions (
    user_id uuid primary key references users,
    role text not null,
    requested_at timestamptz not null,
    purge_at timestamptz not null,
    purged_at timestamptz,
    sealed_contact bytea,
    shop_refund_cents bigint not null,
    is_card_forgotten boolean not null,
    told text,
    due_at timestamptz,
    seen_cents bigint not null
  );

  create table deleted_sessions (
    id uuid primary key,
    user_id uuid not null references deletions,
    expires_at timestamptz not null
  );
  create index on deleted_sessions (expires_at);

  create table card_refunds (
    id uuid primary key,
    user_id uuid not null references deletions,
    charge_id uuid not null references card_charges,
    amount_cents bigint not null check (amount_cents > 0),
    status text not null check (status in ('pending', 'succeeded', 'refused')),
    refusal text,
    ask_at timestamptz not null,
    created_at timestamptz not null
  );
  create index on card_refunds (user_id, created_at, id);

  create table settlements (
    id uuid primary key,
    user_id uuid not null references deletions,
    role text not null,
    amount_cents bigint not null check (amount_cents > 0),
    reference text not null,
    created_at timestamptz not null,
    unique (user_id, reference)
  );
`;
