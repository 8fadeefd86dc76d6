import {prepared, type Runner} from '../database/prepared';

/** `cards` and `bank` stand for the outside world. Wallets and shops have an owner. */
export type Book = 'cards' | 'wallet' | 'shop' | 'bank';

/** Every way that money may move: the book debited, then the book credited. */
export const MOVEMENTS = {
  card_charge: ['cards', 'wallet'],
  card_refund: ['wallet', 'cards'],
  payment: ['wallet', 'shop'],
  refund: ['shop', 'wallet'],
  payout: ['shop', 'bank'],
  payout_return: ['bank', 'shop'],
  manual_refund: ['wallet', 'bank'],
  manual_payout: ['shop', 'bank'],
} as const satisfies Record<string, readonly [Book, Book]>;

export type EntryKind = keyof typeof MOVEMENTS;

export type Entry = {
  [Kind in EntryKind]: {
    kind: Kind;
    /** The payment, refund, card charge or payout being booked. It can be booked once per kind. */
    sourceId: string;
    amountCents: number;
  } & Record<
    Extract<(typeof MOVEMENTS)[Kind][number], 'wallet' | 'shop'>,
    string
  >;
}[EntryKind];

function ownerIn(entry: Entry, book: Book): string | null {
  return (entry as Partial<Record<Book, string>>)[book] ?? null;
}

const insertEntries = prepared<never, [rows: string, now: Date]>(
  'insert_entries',
  `insert into entries
   select *, $2::timestamptz from json_to_recordset($1::text::json) as (
     source_id uuid, kind entry_kind, debit_book book, debit_owner uuid,
     credit_book book, credit_owner uuid, amount_cents bigint
   )`,
);

/**
 * The only way that money moves. The database updates the wallets from the
 * entries and refuses an overdraft. Call it in the transaction that writes the
 * source records, and lock the wallets first when there is more than one.
 */
export async function postEntries(
  tx: Runner,
  entries: Entry[],
  now: Date,
): Promise<void> {
  const rows = entries.map(entry => {
    const [debit, credit] = MOVEMENTS[entry.kind];
    return {
      source_id: entry.sourceId,
      kind: entry.kind,
      debit_book: debit,
      debit_owner: ownerIn(entry, debit),
      credit_book: credit,
      credit_owner: ownerIn(entry, credit),
      amount_cents: entry.amountCents,
    };
  });
  await insertEntries(tx, JSON.stringify(rows), now);
}
