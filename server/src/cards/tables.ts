import type {CardOutcome} from './processor';
import type {TestCard} from './testCards';

export interface CardChargeRow {
  id: string;
  user_id: string;
  kind: 'topup' | 'contribution';
  amount_cents: number;
  card_ref: string;
  status: CardOutcome;
  idempotency_key: string | null;
  created_at: Date;
}

declare module '../database/tables' {
  interface Tables {
    saved_cards: {user_id: string; card_ref: string; label: string};
    /** Card pages that were opened and whose outcome has not been collected. */
    card_setups: {id: string; user_id: string; created_at: Date};
    card_charges: CardChargeRow;
    test_card_pages: {id: string; test_card: TestCard | null; expires_at: Date};
    test_card_charges: {id: string; answers_at: Date};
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
    unique (user_id, idempotency_key)
  );
  create index on card_charges (user_id, created_at, id);
  create index on card_charges (user_id) where status = 'pending';

  create table test_card_pages (
    id uuid primary key,
    test_card text,
    expires_at timestamptz not null
  );

  create table test_card_charges (
    id uuid primary key,
    answers_at timestamptz not null
  );
`;
