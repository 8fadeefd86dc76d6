import {formatMoney} from '@vms/core/money';
import {sql, type RawBuilder} from 'kysely';
import {shopBalances} from '../payouts/shopBooks';
import type {Book} from './entries';
import {sourceRecords} from './sources';

/** One record on which two parts of the books disagree. A null amount is a missing row. */
export interface Disagreement {
  id: string;
  subject: string;
  stored_cents: number | null;
  expected_cents: number | null;
}

export interface Comparison {
  query: RawBuilder<Disagreement>;
  explain(found: Disagreement): string;
}

const money = (cents: number | null): string => formatMoney(cents ?? 0);

/** `stored` has a row, `(id, cents)`, for every account that exists. */
function balancesIn(book: Book, stored: RawBuilder<unknown>): Comparison {
  return {
    query: sql`
      select id, ${book}::text as subject, stored.cents as stored_cents, booked.cents as expected_cents
      from (${stored}) as stored (id, cents)
      full join (
        select id, sum(cents) as cents from (
          select credit_owner, amount_cents from entries where credit_book = ${book}
          union all
          select debit_owner, -amount_cents from entries where debit_book = ${book}
        ) as sides (id, cents) group by id
      ) as booked using (id)
      where stored.cents is distinct from coalesce(booked.cents, 0)`,
    explain: ({stored_cents, expected_cents}) =>
      stored_cents === null
        ? `has entries worth ${money(expected_cents)}, but no such account exists`
        : `holds ${money(stored_cents)}, but its entries add up to ${money(expected_cents)}`,
  };
}

const entriesAgainstRecords: Comparison = {
  query: sql`
    select source_id as id, kind::text as subject,
      entry.amount_cents as stored_cents, record.amount_cents as expected_cents
    from entries as entry full join ${sourceRecords} as record using (source_id, kind)
    where (entry.amount_cents, entry.debit_book, entry.debit_owner, entry.credit_book, entry.credit_owner)
      is distinct from
      (record.amount_cents, record.debit_book, record.debit_owner, record.credit_book, record.credit_owner)`,
  explain({stored_cents, expected_cents}) {
    if (stored_cents === null)
      return `is for ${money(expected_cents)} and has no entry`;
    if (expected_cents === null)
      return `has an entry of ${money(stored_cents)} that no record calls for`;
    return stored_cents === expected_cents
      ? 'has an entry that names other accounts than its record'
      : `is for ${money(expected_cents)}, but its entry is for ${money(stored_cents)}`;
  },
};

const refundTotals: Comparison = {
  query: sql`
    select id, 'payment' as subject, refunded_cents as stored_cents, refunded.cents as expected_cents
    from (select id, refunded_cents from payments where refunded_cents > 0) as marked
    full join (
      select payment_id as id, sum(amount_cents) as cents from refunds group by payment_id
    ) as refunded using (id)
    where refunded_cents is distinct from refunded.cents`,
  explain: ({stored_cents, expected_cents}) =>
    `shows ${money(stored_cents)} refunded, but its refunds add up to ${money(expected_cents)}`,
};

export const comparisons: Comparison[] = [
  balancesIn('wallet', sql`select user_id, balance_cents from wallets`),
  balancesIn('shop', shopBalances),
  entriesAgainstRecords,
  refundTotals,
];
