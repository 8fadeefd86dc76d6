import type {Blocker} from '@vms/core/api/deletion';
import {formatMoney} from '@vms/core/money';
import {sql} from 'kysely';
import type {Db} from '../database/tables';
import {receiptNumberOf} from '../payments/receiptNumber';
import {shopBalance} from '../payouts/shopBooks';
import {hasActiveAssist} from '../roadside/erasure';
import type {Account} from './account';

export const PARTY_COLUMN = {driver: 'driver_id', vendor: 'vendor_id'} as const;

const DISPUTE_ADVICE = {
  driver: 'Wait for the decision, or withdraw the report.',
  vendor: 'Wait for the decision, or refund the payment in full.',
};

async function openDisputes(
  db: Db,
  {user_id, role}: Account,
): Promise<Blocker[]> {
  const disputes = await db
    .selectFrom('disputes')
    .innerJoin('payments', 'payments.id', 'disputes.payment_id')
    .select('payment_id')
    .where('status', '=', sql.lit('open' as const))
    .where(PARTY_COLUMN[role], '=', user_id)
    .orderBy('disputes.id')
    .execute();
  return disputes.map(({payment_id}) => ({
    kind: 'open_dispute',
    payment_id,
    message: `The report on receipt ${receiptNumberOf(payment_id)} is still open. ${DISPUTE_ADVICE[role]}`,
  }));
}

async function activeAssist(
  db: Db,
  driverId: string,
  now: Date,
): Promise<Blocker[]> {
  const message =
    'You are asking for or giving roadside help. Finish, cancel or withdraw from it first.';
  return (await hasActiveAssist(db, driverId, now))
    ? [{kind: 'active_assist', message}]
    : [];
}

async function notPaidOut(
  db: Db,
  shopId: string,
  now: Date,
): Promise<Blocker[]> {
  const money = await shopBalance(db, shopId, now);
  // A prepared payout has left the balance, but its file may still be voided.
  const cents = Math.max(0, money.balance_cents) + money.prepared_cents;
  const message = `${formatMoney(cents)} has not been paid out to you yet. Each payment joins a payout 7 days after the sale.`;
  return cents > 0 ? [{kind: 'not_paid_out', message}] : [];
}

export async function blockersOf(
  db: Db,
  account: Account,
  now: Date,
): Promise<Blocker[]> {
  const ownToRole = account.role === 'driver' ? activeAssist : notPaidOut;
  return [
    ...(await openDisputes(db, account)),
    ...(await ownToRole(db, account.user_id, now)),
  ];
}
