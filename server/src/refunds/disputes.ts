import {
  disputeRefusals,
  type Dispute,
  type NewDispute,
} from '@vms/core/api/disputes';
import {v7 as uuidv7} from 'uuid';
import type {Caller} from '../accounts/sessions';
import type {Db} from '../database/tables';
import {notFound, Refusal} from '../http/refusal';
import {refuseIfFrozen} from '../ledger/wallets';
import {toDispute} from '../payments/receipts';
import type {DisputeRow} from '../payments/tables';
import type {Services} from '../services';
import {
  isWindowOpen,
  leftToRefund,
  lockPayment,
  type LockedPayment,
} from './lockedPayment';
import {announceDispute, announceOutcome, type DisputeOutcome} from './notices';

export function fileDispute(
  {db, clock}: Services,
  driver: Caller,
  {txn_id, reason}: NewDispute,
): Promise<Dispute> {
  return db.transaction().execute(async tx => {
    const payment = await lockPayment(tx, txn_id, driver);
    await refuseIfFrozen(tx, driver.id);
    const now = clock.now();
    if (payment.dispute) throw new Refusal(disputeRefusals.already_disputed);
    if (!isWindowOpen(payment, now))
      throw new Refusal(disputeRefusals.dispute_window_closed);
    if (leftToRefund(payment) === 0)
      throw new Refusal(disputeRefusals.already_refunded);

    const dispute: DisputeRow = {
      id: uuidv7(),
      payment_id: payment.id,
      reason,
      status: 'open',
      created_at: now,
      closed_at: null,
    };
    await tx.insertInto('disputes').values(dispute).execute();
    await announceDispute(tx, now, payment);
    return toDispute(dispute);
  });
}

export async function lockDispute(
  tx: Db,
  disputeId: string,
  party?: Caller,
): Promise<LockedPayment & {dispute: DisputeRow}> {
  const {payment_id} = await tx
    .selectFrom('disputes')
    .select('payment_id')
    .where('id', '=', disputeId)
    .executeTakeFirstOrThrow(notFound);
  const payment = await lockPayment(tx, payment_id, party);
  return {...payment, dispute: payment.dispute as DisputeRow};
}

/** Closes the open dispute of a locked payment and tells the parties. */
export async function closeDispute(
  tx: Db,
  now: Date,
  payment: LockedPayment,
  outcome: DisputeOutcome,
  refundedCents = 0,
): Promise<DisputeRow> {
  await announceOutcome(tx, now, payment, outcome, refundedCents);
  return tx
    .updateTable('disputes')
    .set({status: outcome, closed_at: now})
    .where('payment_id', '=', payment.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function withdrawOwnDispute(
  {db, clock}: Services,
  driver: Caller,
  disputeId: string,
): Promise<Dispute> {
  return db.transaction().execute(async tx => {
    const payment = await lockDispute(tx, disputeId, driver);
    const {dispute} = payment;
    if (dispute.status === 'withdrawn') return toDispute(dispute);
    if (dispute.status !== 'open')
      throw new Refusal(disputeRefusals.dispute_decided);
    return toDispute(await closeDispute(tx, clock.now(), payment, 'withdrawn'));
  });
}
