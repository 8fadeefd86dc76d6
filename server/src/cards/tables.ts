import type {WalletTxnStatus} from '@vms/core/api/wallet';
import type {TestCard} from './testCards';

export interface CardChargeRow {
  id: string;
  user_id: string;
  kind: 'topup' | 'contribution';
  amount_cents: number;
  card_ref: string;
  status: WalletTxnStatus;
  idempotency_key: string | null;
  /** Why a pending charge waits for a person at the processor. */
  review_reason: string | null;
  /** When to ask the processor again. Null once the outcome can no longer change. */
  ask_at: Date | null;
  /** If the processor has not received it by then, it fails unsent. Null once withdrawn. */
  send_until: Date | null;
  created_at: Date;
}

export interface TestCardChargeRow {
  id: string;
  test_card: TestCard;
  amount_cents: number;
  created_at: Date;
}

declare module '../database/tables' {
  interface Tables {
    saved_cards: {user_id: string; card_ref: string; label: string};
    /** Card pages that were opened and whose outcome has not been collected. */
    card_setups: {id: string; user_id: string; created_at: Date};
    card_charges: CardChargeRow;
    test_card_pages: {
      id: string;
      user_id: string;
      test_card: TestCard | null;
      expires_at: Date;
    };
    test_card_charges: TestCardChargeRow;
    test_card_refunds: {id: string; charge_id: string; amount_cents: number};
  }
}

export const cardsSchema = `
  create table saved_cards (
    user_id uuid primary key references users,
    card_ref text not null,
    label text not null
  );

  create table card_setups (
    id uuid primary key,
    user_id uuid not null references users,
    created_at timestamptz not null
  );
  create index on card_setups (user_id);

  create table card_charges (
    id uuid primary key,
    user_id uuid not null references users,
    kind text not null check (kind in ('topup', 'contribution')),
    amount_cents bigint not null check (amount_cents > 0),
    card_ref text not null,
    status text not null check (status in ('pending', 'succeeded', 'failed')),
    idempotency_key text,
    created_at timestamptz not null,
    review_reason text,
    ask_at timestamptz,
  send_until timestamptz,
    unique (user_id, idempotency_key)
  );
  create index on card_charges (user_id, created_at, id);
  create index on card_charges (user_id) where status = 'pending';
  create index on card_charges (ask_at) where ask_at is not null;

  -- What an outside processor would keep, so nothing here refers to our tables.
  create table test_card_pages (
    id uuid primary key,
    user_id uuid not null,
    test_card text,
    expires_at timestamptz not null
  );
  create index on test_card_pages (user_id);

  create table test_card_charges (
    id uuid primary key,
    test_card text not null,
    amount_cents bigint not null,
    created_at timestamptz not null
  );

  create table test_card_refunds (
    id uuid primary key,
    charge_id uuid not null references test_card_charges,
    amount_cents bigint not null
  );
  create index on test_card_refunds (charge_id);
`;
