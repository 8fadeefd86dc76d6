import type {Dispute} from '@vms/core/api/disputes';
import type {Payment} from '@vms/core/api/payments';
import type {PaymentSummary, Receipt, Refund} from '@vms/core/api/receipts';
import {later} from '@vms/core/duration';
import {REFUND_WINDOW_MS} from '@vms/core/payCode';
import {sql, type SelectQueryBuilder} from 'kysely';
import type {Caller} from '../accounts/sessions';
import type {Db, Tables} from '../database/tables';
import {notFound} from '../http/refusal';
import type {Services} from '../services';
import {receiptNumberOf} from './receiptNumber';
import type {DisputeRow, PaymentRow, RefundRow} from './tables';

export type PaymentFacts = Pick<
  PaymentRow,
  'id' | 'vendor_id' | 'service_type' | 'amount_cents' | 'created_at'
> & {business_name: string};
type SummaryRow = PaymentFacts & {
  refunded_cents: number;
  has_open_dispute: boolean;
};

export function selectPayments(
  db: Db,
): SelectQueryBuilder<Tables, 'payments' | 'vendors', SummaryRow> {
  return db
    .selectFrom('payments')
    .innerJoin('vendors', 'vendors.id', 'payments.vendor_id')
    .select([
      'payments.id',
      'vendor_id',
      'business_name',
      'service_type',
      'amount_cents',
      'created_at',
      'refunded_cents',
    ])
    .select(
      sql<boolean>`(select status from disputes where payment_id = payments.id) is not distinct from 'open'`.as(
        'has_open_dispute',
      ),
    );
}

export function toPayment(facts: PaymentFacts, isTestMoney: boolean): Payment {
  return {
    id: facts.id,
    receipt_number: receiptNumberOf(facts.id),
    vendor_id: facts.vendor_id,
    business_name: facts.business_name,
    service_type: facts.service_type,
    amount_cents: facts.amount_cents,
    test_money: isTestMoney,
    created_at: facts.created_at.toISOString(),
  };
}

export function toPaymentSummary(
  row: SummaryRow,
  isTestMoney: boolean,
): PaymentSummary {
  return {
    ...toPayment(row, isTestMoney),
    refunded_cents: row.refunded_cents,
    has_open_dispute: row.has_open_dispute,
  };
}

export function toRefund({
  id,
  payment_id,
  amount_cents,
  created_at,
}: RefundRow): Refund {
  return {id, payment_id, amount_cents, created_at: created_at.toISOString()};
}

export function toDispute({
  id,
  payment_id,
  reason,
  status,
  created_at,
  closed_at,
}: DisputeRow): Dispute {
  return {
    id,
    txn_id: payment_id,
    reason,
    status,
    created_at: created_at.toISOString(),
    closed_at: closed_at?.toISOString() ?? null,
  };
}

export async function receiptFor(
  {db, clock, isTestMoney}: Services,
  caller: Caller,
  paymentId: string,
): Promise<Receipt> {
  const payment = await selectPayments(db)
    .where('payments.id', '=', paymentId)
    .where(caller.role === 'driver' ? 'driver_id' : 'vendor_id', '=', caller.id)
    .executeTakeFirst();
  if (!payment) throw notFound();

  const [refunds, dispute] = await Promise.all([
    db
      .selectFrom('refunds')
      .selectAll()
      .where('payment_id', '=', paymentId)
      .orderBy('id')
      .execute(),
    db
      .selectFrom('disputes')
      .selectAll()
      .where('payment_id', '=', paymentId)
      .executeTakeFirst(),
  ]);
  const windowClosesAt = later(payment.created_at, REFUND_WINDOW_MS);
  return {
    ...toPayment(payment, isTestMoney),
    refunded_cents: payment.refunded_cents,
    refunds: refunds.map(toRefund),
    dispute: dispute ? toDispute(dispute) : null,
    window_closes_at: windowClosesAt.toISOString(),
    window_open: clock.now() < windowClosesAt,
  };
}
