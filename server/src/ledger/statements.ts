import {createWriteStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';
import {addDays, dayInZone, startOfDay, type Day} from '@vms/core/calendar';
import {centsToDecimal} from '@vms/core/money';
import {stringify} from 'csv-stringify/sync';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../database/tables';
import {receiptNumberOf} from '../payments/receiptNumber';
import {onSnapshot} from './snapshot';
import {sourceRecords} from './sources';
import type {EntryRow} from './tables';

const ROWS_PER_FETCH = 5_000;

export interface Account {
  book: 'wallet' | 'shop';
  id: string;
}

export interface StatementRequest {
  /** Without one, the statement is of the whole books. */
  account?: Account;
  /** Both days are included. */
  from?: Day;
  to?: Day;
  timeZone: string;
}

export interface StatementTotals {
  entry_count: number;
  opening_cents: number | null;
  closing_cents: number | null;
}

interface Line extends EntryRow {
  payment_id: string | null;
  detail: string | null;
  business_name: string | null;
}

/** Every number is cents. */
type Cell = string | number | null;

const SHARED_COLUMNS = [
  'date',
  'time_utc',
  'kind',
  'id',
  'receipt',
  'shop',
  'detail',
  'amount',
];
const ACCOUNT_COLUMNS = ['balance'];
const JOURNAL_COLUMNS = [
  'debit_book',
  'debit_account',
  'credit_book',
  'credit_account',
];

function toCsv(rows: Cell[][], isFirst = false): string {
  return stringify(rows, {
    // Without the mark, Excel misreads names that are not ASCII.
    bom: isFirst,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    escape_formulas: true,
    cast: {number: centsToDecimal},
  });
}

/** Entries have no index by owner, which would slow each charge, so an account's are found through its records. */
function entriesOf(account: Account | undefined): RawBuilder<unknown> {
  return sql`
    select entries.*, payment_id, detail, shop
    from entries left join ${sourceRecords} as record using (source_id, kind)
    where ${account ? sql`${sql.ref(account.book)} = ${account.id}` : sql`true`}`;
}

async function balanceBefore(
  tx: Db,
  account: Account,
  start: string,
): Promise<number> {
  const {rows} = await sql<{cents: number}>`
    select coalesce(sum(case when credit_book = ${account.book} then amount_cents else -amount_cents end), 0) as cents
    from (${entriesOf(account)}) as lines where created_at < ${start}::text::timestamptz`.execute(
    tx,
  );
  return rows[0]?.cents ?? 0;
}

async function* fetchLines(
  tx: Db,
  account: Account | undefined,
  start: string,
  end: string,
): AsyncGenerator<Line[]> {
  // A cursor is otherwise planned for a quick first row, however slow the rest.
  await sql`set local cursor_tuple_fraction = 1`.execute(tx);
  await sql`
    declare statement_lines no scroll cursor for
    select lines.*, business_name
    from (${entriesOf(account)}) as lines left join vendors on vendors.id = shop
    where created_at >= ${start}::text::timestamptz and created_at < ${end}::text::timestamptz
    order by created_at, source_id, kind`.execute(tx);
  for (;;) {
    const {rows} =
      await sql<Line>`fetch ${sql.lit(ROWS_PER_FETCH)} from statement_lines`.execute(
        tx,
      );
    if (rows.length === 0) return;
    yield rows;
  }
}

function describe(line: Line, timeZone: string): Cell[] {
  return [
    dayInZone(line.created_at, timeZone),
    line.created_at.toISOString(),
    line.kind,
    line.source_id,
    line.payment_id && receiptNumberOf(line.payment_id),
    line.business_name,
    line.detail,
  ];
}

/** Streams a statement into a CSV file, oldest entry first, holding few rows in memory. */
export function writeStatement(
  db: Db,
  {account, from, to, timeZone}: StatementRequest,
  path: string,
): Promise<StatementTotals> {
  const startOf = (day: Day): string => startOfDay(day, timeZone).toISOString();
  const start = from ? startOf(from) : '-infinity';
  const end = to ? startOf(addDays(to, 1)) : 'infinity';

  return onSnapshot(db, async tx => {
    const opening = account ? await balanceBefore(tx, account, start) : null;
    let balance = opening ?? 0;
    let count = 0;

    function amountsOf(line: Line): Cell[] {
      const {amount_cents, debit_book, debit_owner, credit_book} = line;
      if (!account)
        return [
          amount_cents,
          debit_book,
          debit_owner,
          credit_book,
          line.credit_owner,
        ];
      const cents = credit_book === account.book ? amount_cents : -amount_cents;
      balance += cents;
      return [cents, balance];
    }

    async function* csvText(): AsyncGenerator<string> {
      const ownColumns = account ? ACCOUNT_COLUMNS : JOURNAL_COLUMNS;
      yield toCsv([[...SHARED_COLUMNS, ...ownColumns]], true);
      for await (const lines of fetchLines(tx, account, start, end)) {
        count += lines.length;
        yield toCsv(
          lines.map(line => [...describe(line, timeZone), ...amountsOf(line)]),
        );
      }
    }

    await pipeline(csvText, createWriteStream(path, {mode: 0o600}));
    return {
      entry_count: count,
      opening_cents: opening,
      closing_cents: account ? balance : null,
    };
  });
}
