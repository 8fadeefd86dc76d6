import {DAY_MS, HOUR_MS, later, MINUTE_MS} from '@vms/core/duration';
import {formatMoney} from '@vms/core/money';
import {v7 as uuidv7} from 'uuid';
import type {Db} from '../database/tables';
import {postEntries} from '../ledger/entries';
import {lockWallet} from '../ledger/wallets';
import {notify} from '../notifications/notify';
import type {ChargeOutcome} from './processor';
import type {CardChargeRow} from './tables';

/** A failed charge is watched this long, in case the processor changes its mind. */
const LATE_SUCCESS_WINDOW_MS = 7 * DAY_MS;

type NewCharge = Pick<
  CardChargeRow,
  | 'user_id'
  | 'kind'
  | 'amount_cents'
  | 'card_ref'
  | 'idempotency_key'
  | 'send_until'
>;

/** Saves a charge before the processor hears of it, so that a crash cannot lose or repeat it. */
export function saveCharge(
  tx: Db,
  charge: NewCharge,
  now: Date,
): Promise<CardChargeRow> {
  return tx
    .insertInto('card_charges')
    .values({
      ...charge,
      id: uuidv7(),
      status: 'pending',
      ask_at: later(now, MINUTE_MS),
      created_at: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Stops a driver's pending charges from being sent. Those that the processor
 * already has still settle. The wallet must be locked.
 */
export async function withdrawUnsentCharges(
  tx: Db,
  which: Pick<CardChargeRow, 'user_id'> & Partial<Pick<CardChargeRow, 'kind'>>,
): Promise<void> {
  await tx
    .updateTable('card_charges')
    .set({send_until: null})
    .where(row => row.and({...which, status: 'pending'}))
    .execute();
}

/** The older a charge, the less often it is asked about. */
function nextAsk(
  {status, created_at}: Pick<CardChargeRow, 'status' | 'created_at'>,
  now: Date,
): Date | null {
  const ageMs = now.getTime() - created_at.getTime();
  const waitMs = Math.max(MINUTE_MS, ageMs);
  if (status === 'pending') return later(now, Math.min(waitMs, HOUR_MS));
  return status === 'failed' && ageMs < LATE_SUCCESS_WINDOW_MS
    ? later(now, Math.min(waitMs, DAY_MS))
    : null;
}

async function announce(
  tx: Db,
  {id, user_id, kind, status, amount_cents}: CardChargeRow,
  now: Date,
): Promise<void> {
  // The plan announces a failed contribution, since it knows about the retry.
  if (kind === 'contribution' && status === 'failed') return;
  const amount = formatMoney(amount_cents);
  const what = kind === 'topup' ? 'top-up' : 'monthly saving';
  await notify(tx, now, {
    user_id,
    kind: 'topup_settled',
    event_key: `card_charge:${id}:${status}`,
    ...(status === 'succeeded'
      ? {
          title: `${amount} added to your wallet`,
          body: `Your ${what} went through.`,
        }
      : {
          title: 'Your top-up did not go through',
          body: `Your card was not charged ${amount}. Try again, or replace the card in Wallet.`,
        }),
  });
}

/**
 * Books what the processor said, in the caller's transaction. A success is
 * credited once and is final; a failure gives way only to a success.
 */
export async function recordOutcome(
  tx: Db,
  {id, user_id}: CardChargeRow,
  outcome: ChargeOutcome,
  {now, tellDriver}: {now: Date; tellDriver: boolean},
): Promise<CardChargeRow> {
  await lockWallet(tx, user_id);
  const before = await tx
    .selectFrom('card_charges')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (before.status === 'succeeded') return before;

  const isSettled =
    outcome.status === 'succeeded' || outcome.status === 'failed';
  const status = isSettled ? outcome.status : before.status;
  const after = await tx
    .updateTable('card_charges')
    .set({
      status,
      ask_at: nextAsk({...before, status}, now),
      // A refusal is not remembered, so its key may be used again.
      ...(status === 'failed' && {idempotency_key: null}),
      ...(isSettled && {review_reason: null}),
      ...(outcome.status === 'review' && {review_reason: outcome.reason}),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

  if (status === 'succeeded') {
    await postEntries(
      tx,
      [
        {
          kind: 'card_charge',
          sourceId: id,
          wallet: user_id,
          amountCents: after.amount_cents,
        },
      ],
      now,
    );
  }
  if (tellDriver && status !== before.status) await announce(tx, after, now);
  return after;
}
