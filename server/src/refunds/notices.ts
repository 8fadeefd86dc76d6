import type {DisputeStatus} from '@vms/core/api/disputes';
import {formatMoney} from '@vms/core/money';
import type {Db} from '../database/tables';
import {notify, type NewNotice} from '../notifications/notify';
import {receiptNumberOf} from '../payments/receiptNumber';
import type {RefundRow} from '../payments/tables';
import type {LockedPayment} from './lockedPayment';

export type DisputeOutcome = Exclude<DisputeStatus, 'open'>;

type Wording = [title: string, body: string];

/** A notice names the receipt, never the other side or the driver's own words. */
async function tellParties(
  tx: Db,
  now: Date,
  payment: LockedPayment,
  event: Pick<NewNotice, 'kind' | 'event_key'>,
  wordings: {driver?: Wording; shop?: Wording},
): Promise<void> {
  const parties = [
    [payment.driver_id, wordings.driver],
    [payment.vendor_id, wordings.shop],
  ] as const;
  for (const [user_id, wording] of parties) {
    if (!wording) continue;
    await notify(tx, now, {
      ...event,
      user_id,
      title: wording[0],
      body: `Receipt ${receiptNumberOf(payment.id)}: ${wording[1]}`,
      links: {payment_id: payment.id},
    });
  }
}

export function announceRefund(
  tx: Db,
  payment: LockedPayment,
  refund: RefundRow,
  isByOperator: boolean,
): Promise<void> {
  const amount = formatMoney(refund.amount_cents);
  return tellParties(
    tx,
    refund.created_at,
    payment,
    {kind: 'refund_received', event_key: `refund:${refund.id}`},
    {
      driver: ['Refund received', `${amount} is back in your wallet.`],
      shop: isByOperator
        ? [
            'A payment was refunded',
            `we refunded ${amount} to the driver from your balance.`,
          ]
        : undefined,
    },
  );
}

export function announceDispute(
  tx: Db,
  now: Date,
  payment: LockedPayment,
): Promise<void> {
  return tellParties(
    tx,
    now,
    payment,
    {kind: 'dispute_opened', event_key: `dispute_opened:${payment.id}`},
    {
      shop: [
        'A driver reported a problem',
        'this payment is held until the report is decided or you refund it in full.',
      ],
    },
  );
}

export function announceOutcome(
  tx: Db,
  now: Date,
  payment: LockedPayment,
  outcome: DisputeOutcome,
  refundedCents: number,
): Promise<void> {
  const amount = formatMoney(refundedCents);
  const wordings: Record<DisputeOutcome, {driver?: Wording; shop: Wording}> = {
    refunded: {
      driver: [
        'Your report led to a refund',
        `${amount} is back in your wallet.`,
      ],
      shop: [
        'A report ended in a refund',
        `${amount} went back to the driver.`,
      ],
    },
    rejected: {
      driver: ['Your report was not upheld', 'the payment stands.'],
      shop: ['A report was not upheld', 'the payment stands.'],
    },
    withdrawn: {shop: ['A report was withdrawn', 'the payment stands.']},
  };
  return tellParties(
    tx,
    now,
    payment,
    {kind: 'dispute_decided', event_key: `dispute_decided:${payment.id}`},
    wordings[outcome],
  );
}
