import {later} from '@vms/core/duration';
import {REFUND_WINDOW_MS} from '@vms/core/payCode';
import type {Selectable} from 'kysely';
import type {Caller} from '../accounts/sessions';
import type {Db} from '../database/tables';
import {notFound} from '../http/refusal';
import {lockWallet} from '../ledger/wallets';
import type {DisputeRow, PaymentRow} from '../payments/tables';
import {lockShops} from '../payouts/shopBooks';

export interface LockedPayment extends Selectable<PaymentRow> {
  dispute: DisputeRow | undefined;
}

/** Locks both sides of a payment, then reads it. With a `party`, it must be theirs. */
export async function lockPayment(
  tx: Db,
  paymentId: string,
  party?: Caller,
): Promise<LockedPayment> {
  const read = (): Promise<Selectable<PaymentRow>> =>
    tx
      .selectFrom('payments')
      .selectAll()
      .where('id', '=', paymentId)
      .executeTakeFirstOrThrow(notFound);

  const {driver_id, vendor_id} = await read();
  if (party && party.id !== driver_id && party.id !== vendor_id)
    throw notFound();
  await lockWallet(tx, driver_id);
  await lockShops(tx, [vendor_id]);
  const dispute = await tx
    .selectFrom('disputes')
    .selectAll()
    .where('payment_id', '=', paymentId)
    .executeTakeFirst();
  return {...(await read()), dispute};
}

/** Release for payout also closes the window, in case another server's clock runs ahead. */
export function isWindowOpen(payment: LockedPayment, now: Date): boolean {
  return (
    payment.payout_id === null &&
    now < later(payment.created_at, REFUND_WINDOW_MS)
  );
}

export function leftToRefund(payment: LockedPayment): number {
  return payment.amount_cents - payment.refunded_cents;
}
