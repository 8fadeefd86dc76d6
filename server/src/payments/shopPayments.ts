import type {Page} from '@vms/core/api/page';
import type {
  DayTakings,
  PaymentSearch,
  PaymentSummary,
} from '@vms/core/api/receipts';
import {addDays, dayInZone, startOfDay, type Day} from '@vms/core/calendar';
import {sql, type RawBuilder} from 'kysely';
import type {Caller} from '../accounts/sessions';
import {newestFirst, toPage} from '../database/paging';
import type {Services} from '../services';
import {receiptBits} from './receiptNumber';
import {selectPayments, toPaymentSummary} from './receipts';

function paidOn(day: Day, timeZone: string): RawBuilder<boolean> {
  return sql`payments.created_at >= ${startOfDay(day, timeZone)} and payments.created_at < ${startOfDay(addDays(day, 1), timeZone)}`;
}

export async function searchPayments(
  {db, isTestMoney}: Services,
  shop: Caller,
  search: PaymentSearch,
): Promise<Page<PaymentSummary>> {
  let payments = selectPayments(db).where('vendor_id', '=', shop.id);
  if (search.day) payments = payments.where(paidOn(search.day, shop.time_zone));
  if (search.receipt_number)
    payments = payments.where(
      sql`receipt_bits(payments.id)`,
      '=',
      receiptBits(search.receipt_number),
    );
  const rows = await newestFirst(payments, 'payments', search).execute();
  return toPage(
    rows.map(row => toPaymentSummary(row, isTestMoney)),
    search,
  );
}

export async function takingsOn(
  {db, clock}: Services,
  shop: Caller,
  day: Day = dayInZone(clock.now(), shop.time_zone),
): Promise<DayTakings> {
  const totals = await db
    .selectFrom('payments')
    .select([
      sql<number>`count(*)`.as('payment_count'),
      sql<number>`coalesce(sum(amount_cents), 0)`.as('paid_cents'),
      sql<number>`coalesce(sum(refunded_cents), 0)`.as('refunded_cents'),
    ])
    .where('vendor_id', '=', shop.id)
    .where(paidOn(day, shop.time_zone))
    .executeTakeFirstOrThrow();
  return {day, ...totals};
}
