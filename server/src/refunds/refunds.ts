import {paymentRefusals} from '@vms/core/api/payments';
import {refundRefusals, type Refund} from '@vms/core/api/receipts';
import {commonRefusals} from '@vms/core/api/refusals';
import {v7 as uuidv7} from 'uuid';
import type {Caller} from '../accounts/sessions';
import type {Db} from '../database/tables';
import {Refusal} from '../http/refusal';
import {postEntries} from '../ledger/entries';
import {toRefund} from '../payments/receipts';
import type {RefundRow} from '../payments/tables';
import type {Services} from '../services';
import {closeDispute} from './disputes';
import {
  isWindowOpen,
  leftToRefund,
  lockPayment,
  type LockedPayment,
} from './lockedPayment';
import {announceRefund} from './notices';

interface RefundOrder {
  by: 'shop' | 'operator';
  /** All that is left, unless given. */
  amountCents?: number;
  idempotencyKey?: string | null;
}

async function bookRefund(
  tx: Db,
  payment: LockedPayment,
  refund: RefundRow,
): Promise<void> {
  const {id, driver_id, vendor_id, amount_cents, created_at} = refund;
  await tx.insertInto('refunds').values(refund).execute();
  await tx
    .updateTable('payments')
    .set(row => ({refunded_cents: row('refunded_cents', '+', amount_cents)}))
    .where('id', '=', payment.id)
    .execute();
  // A released payment is already in the shop's running figure, which may now go negative.
  if (payment.payout_id) {
    await tx
      .updateTable('shop_books')
      .set(row => ({released_cents: row('released_cents', '-', amount_cents)}))
      .where('vendor_id', '=', vendor_id)
      .execute();
  }
  await postEntries(
    tx,
    [
      {
        kind: 'refund',
        sourceId: id,
        shop: vendor_id,
        wallet: driver_id,
        amountCents: amount_cents,
      },
    ],
    created_at,
  );
}

/** The one way that a payment is refunded. The operator's refund, or a full one, ends an open dispute. */
export async function refundLocked(
  tx: Db,
  now: Date,
  payment: LockedPayment,
  {by, amountCents = leftToRefund(payment), idempotencyKey = null}: RefundOrder,
): Promise<RefundRow> {
  const left = leftToRefund(payment);
  if (left === 0 || amountCents > left)
    throw new Refusal(refundRefusals.refund_too_large);

  const refund: RefundRow = {
    id: uuidv7(),
    payment_id: payment.id,
    driver_id: payment.driver_id,
    vendor_id: payment.vendor_id,
    amount_cents: amountCents,
    idempotency_key: idempotencyKey,
    created_at: now,
  };
  await bookRefund(tx, payment, refund);

  const isFinal = by === 'operator' || amountCents === left;
  if (payment.dispute?.status === 'open' && isFinal)
    await closeDispute(tx, now, payment, 'refunded', amountCents);
  else await announceRefund(tx, payment, refund, by === 'operator');
  return refund;
}

function isSameRefund(
  earlier: RefundRow,
  payment: LockedPayment,
  amountCents: number | undefined,
): boolean {
  return (
    earlier.payment_id === payment.id &&
    (amountCents === undefined
      ? leftToRefund(payment) === 0
      : amountCents === earlier.amount_cents)
  );
}

export function refundByShop(
  {db, clock}: Services,
  shop: Caller,
  paymentId: string,
  {amountCents, idempotencyKey = null}: Omit<RefundOrder, 'by'>,
): Promise<Refund> {
  return db.transaction().execute(async tx => {
    const payment = await lockPayment(tx, paymentId, shop);
    const earlier = await tx
      .selectFrom('refunds')
      .selectAll()
      .where('vendor_id', '=', shop.id)
      .where('idempotency_key', '=', idempotencyKey)
      .executeTakeFirst();
    if (earlier && !isSameRefund(earlier, payment, amountCents))
      throw new Refusal(commonRefusals.idempotency_mismatch);
    if (earlier) return toRefund(earlier);

    const now = clock.now();
    if (shop.vendor_status !== 'approved')
      throw new Refusal(paymentRefusals.vendor_not_approved);
    if (!isWindowOpen(payment, now))
      throw new Refusal(refundRefusals.refund_window_closed);
    return toRefund(
      await refundLocked(tx, now, payment, {
        by: 'shop',
        amountCents,
        idempotencyKey,
      }),
    );
  });
}
