import {createHash} from 'node:crypto';
import {dayInZone, type Day} from '@vms/core/calendar';
import {sumCents} from '@vms/core/money';
import {sql} from 'kysely';
import {v7 as uuidv7} from 'uuid';
import type {Db} from '../database/tables';
import {postEntries} from '../ledger/entries';
import {PlainError} from '../lib/plainError';
import {recordAction} from '../operator/audit';
import type {Services} from '../services';
import {BANK_ZONE, bankTime, nextBankingDay} from './bankingDays';
import {findDueShops, type DueShop, type LeftOut} from './dueShops';
import {
  FILE_MODIFIERS,
  MAX_CREDIT_CENTS,
  traceNumber,
  writeBankFile,
  type BankAccount,
  type PayingBank,
} from './nacha';
import {payingBankFor} from './payingBank';

interface PlannedPayout {
  shop: DueShop;
  amountCents: number;
  serial: number;
}

/** Runs and their outcomes take turns. Take this before any shop. */
export async function lockRuns(tx: Db): Promise<void> {
  await sql`lock table payout_runs in share row exclusive mode`.execute(tx);
}

async function nextModifier(tx: Db, day: Day): Promise<string> {
  const earlier = await tx
    .selectFrom('payout_runs')
    .select('id')
    .where('file_day', '=', day)
    .execute();
  const modifier = FILE_MODIFIERS[earlier.length];
  if (modifier) return modifier;
  throw new PlainError(
    `A bank takes ${FILE_MODIFIERS.length} files a day. Run again tomorrow.`,
  );
}

/** Payouts are never deleted, so no serial, and no trace, is used twice. */
async function planPayouts(tx: Db, shops: DueShop[]): Promise<PlannedPayout[]> {
  const {last} = await tx
    .selectFrom('payouts')
    .select(sql<number>`coalesce(max(serial), 0)`.as('last'))
    .executeTakeFirstOrThrow();
  return shops.map((shop, index) => ({
    shop,
    amountCents: Math.min(shop.released_cents, MAX_CREDIT_CENTS),
    serial: last + index + 1,
  }));
}

async function saveRun(
  tx: Db,
  {vault}: Services,
  now: Date,
  bank: PayingBank,
  planned: PlannedPayout[],
): Promise<string> {
  const id = uuidv7();
  const day = dayInZone(now, BANK_ZONE);
  const modifier = await nextModifier(tx, day);
  const effectiveOn = nextBankingDay(day);
  const file = writeBankFile({
    bank,
    day,
    time: bankTime(now),
    modifier,
    effectiveOn,
    credits: planned.map(({shop, amountCents, serial}) => ({
      ...(JSON.parse(vault.open(shop.sealed, shop.vendor_id)) as BankAccount),
      amountCents,
      serial,
      reference: `PO-${String(serial).padStart(4, '0')}`,
    })),
  });
  await tx
    .insertInto('payout_runs')
    .values({
      id,
      status: 'prepared',
      file_day: day,
      file_modifier: modifier,
      effective_on: effectiveOn,
      sealed_file: vault.seal(file, id),
      file_sha256: createHash('sha256').update(file).digest('hex'),
      created_at: now,
    })
    .execute();
  return id;
}

async function bookPayouts(
  tx: Db,
  now: Date,
  runId: string,
  bank: PayingBank,
  planned: PlannedPayout[],
): Promise<void> {
  const rows = planned.map(({shop, amountCents, serial}) => ({
    id: shop.next_payout_id,
    vendor_id: shop.vendor_id,
    amount_cents: amountCents,
    bank_account_id: shop.bank_account_id,
    bank_last4: shop.last4,
    serial,
    trace: traceNumber(bank, serial),
    following_id: uuidv7(),
  }));
  await sql`
    with planned as (
      select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as (
        id uuid, vendor_id uuid, amount_cents bigint, bank_account_id uuid,
        bank_last4 text, serial integer, trace text, following_id uuid
      )
    ), debited as (
      update shop_books
      set released_cents = released_cents - amount_cents, returned_cents = 0, next_payout_id = following_id
      from planned where planned.vendor_id = shop_books.vendor_id
    )
    insert into payouts (
      id, vendor_id, amount_cents, bank_account_id, bank_last4, serial, trace,
      run_id, status, created_at, payment_count
    )
    select id, vendor_id, amount_cents, bank_account_id, bank_last4, serial, trace,
      ${runId}::uuid, 'prepared', ${now}::timestamptz,
      (select count(*) from payout_payments where payout_id = planned.id)
    from planned`.execute(tx);
  await postEntries(
    tx,
    rows.map(row => ({
      kind: 'payout',
      sourceId: row.id,
      shop: row.vendor_id,
      amountCents: row.amount_cents,
    })),
    now,
  );
}

/** Fixes the payouts, their entries and their bank file together. With nothing to pay there is no run. */
export function runPayouts(
  services: Services,
): Promise<{runId: string | null; leftOut: LeftOut[]}> {
  return services.db.transaction().execute(async tx => {
    await lockRuns(tx);
    const now = services.clock.now();
    const bank = await payingBankFor(tx, services.isTestMoney);
    const {due, leftOut} = await findDueShops(tx, now);
    if (due.length === 0) return {runId: null, leftOut};

    const planned = await planPayouts(tx, due);
    const runId = await saveRun(tx, services, now, bank, planned);
    await bookPayouts(tx, now, runId, bank, planned);
    await recordAction(tx, now, 'payouts run', runId, {
      payout_count: planned.length,
      total_cents: sumCents(planned.map(payout => payout.amountCents)),
    });
    return {runId, leftOut};
  });
}
