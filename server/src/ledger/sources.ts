import {sql, type RawBuilder} from 'kysely';
import {MOVEMENTS, type EntryKind} from './entries';

/** Where the records behind one kind of entry are kept. Each value is SQL. */
interface Source {
  /** Its rows have an `id` and an `amount_cents`. */
  table: string;
  /** Which rows are booked, if not all. */
  where?: string;
  wallet?: string;
  shop?: string;
  /** The payment that it belongs to, for the receipt number on statements. */
  payment?: string;
  detail?: string;
}

/**
 * Every such record has exactly one entry. The books check and the statements
 * both read this list.
 */
const SOURCES: Record<EntryKind, Source> = {
  card_charge: {
    table: 'card_charges',
    where: `status = 'succeeded'`,
    wallet: 'user_id',
    detail: 'kind',
  },
  card_refund: {
    table: 'card_refunds',
    where: `status = 'succeeded'`,
    wallet: 'user_id',
    detail: `'Account deleted'::text`,
  },
  payment: {
    table: 'payments',
    wallet: 'driver_id',
    shop: 'vendor_id',
    payment: 'id',
    detail: 'service_type',
  },
  refund: {
    table: 'refunds',
    wallet: 'driver_id',
    shop: 'vendor_id',
    payment: 'payment_id',
  },
  payout: {table: 'payouts', shop: 'vendor_id', detail: `'Trace ' || trace`},
  payout_return: {
    table: 'payouts',
    where: `status = 'returned'`,
    shop: 'vendor_id',
    detail: 'return_reason',
  },
  manual_refund: {
    table: 'settlements',
    where: `role = 'driver'`,
    wallet: 'user_id',
    detail: 'reference',
  },
  manual_payout: {
    table: 'settlements',
    where: `role = 'vendor'`,
    shop: 'user_id',
    detail: 'reference',
  },
};

function selectFrom(kind: EntryKind, source: Source): string {
  const [debit, credit] = MOVEMENTS[kind];
  const owners: Record<string, string> = {
    wallet: source.wallet ?? 'null::uuid',
    shop: source.shop ?? 'null::uuid',
  };
  return `
    select id as source_id, '${kind}'::entry_kind as kind, amount_cents,
      '${debit}'::book as debit_book, ${owners[debit] ?? 'null::uuid'} as debit_owner,
      '${credit}'::book as credit_book, ${owners[credit] ?? 'null::uuid'} as credit_owner,
      ${owners.wallet} as wallet, ${owners.shop} as shop,
      ${source.payment ?? 'null::uuid'} as payment_id, ${source.detail ?? 'null::text'} as detail
    from ${source.table} where ${source.where ?? 'true'}`;
}

/** The entries that the records call for, as a subquery. */
export const sourceRecords: RawBuilder<unknown> = sql.raw(
  `(${Object.entries(SOURCES)
    .map(([kind, source]) => selectFrom(kind as EntryKind, source))
    .join(' union all ')})`,
);
