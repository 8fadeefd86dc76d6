import {later, MINUTE_MS} from '@vms/core/duration';
import {v7 as uuidv7} from 'uuid';
import type {RefundOutcome} from '../cards/processor';
import {postEntries} from '../ledger/entries';
import {sweep} from '../lib/sweep';
import type {Services} from '../services';
import {underLock} from './account';
import {readStanding} from './standing';
import type {CardRefundRow, DeletionRow} from './tables';

/**
 * Longer than the processor's calls can take. With two askers at once, one could
 * hear "refused" and try another charge while the other's refund went through.
 */
export const ASKING_TURN_MS = 2 * MINUTE_MS;

/** Saves the refunds before the processor hears of them, and returns those that are due to be asked about. */
function saveRefunds(
  {db, clock}: Services,
  deletion: DeletionRow,
): Promise<{id: string}[]> {
  const {user_id} = deletion;
  return underLock(db, deletion, async tx => {
    const now = clock.now();
    for (const part of (await readStanding(tx, deletion, now)).unsaved) {
      await tx
        .insertInto('card_refunds')
        .values({
          ...part,
          id: uuidv7(),
          user_id,
          status: 'pending',
          ask_at: now,
          created_at: now,
        })
        .execute();
    }
    return tx
      .selectFrom('card_refunds')
      .select('id')
      .where(row => row.and({user_id, status: 'pending'}))
      .where('ask_at', '<=', now)
      .orderBy('id')
      .execute();
  });
}

function bookRefund(
  {db, clock}: Services,
  {id, user_id, amount_cents}: CardRefundRow,
  outcome: RefundOutcome,
): Promise<void> {
  return underLock(db, {user_id, role: 'driver'}, async tx => {
    const booked = await tx
      .updateTable('card_refunds')
      .set({
        status: outcome.status,
        refusal: outcome.status === 'refused' ? outcome.reason : null,
      })
      .where(row => row.and({id, status: 'pending'}))
      .returning('status')
      .executeTakeFirst();
    if (booked?.status !== 'succeeded') return;
    await postEntries(
      tx,
      [
        {
          kind: 'card_refund',
          sourceId: id,
          wallet: user_id,
          amountCents: amount_cents,
        },
      ],
      clock.now(),
    );
  });
}

async function askCard(services: Services, id: string): Promise<void> {
  const {db, clock, cards, log} = services;
  const now = clock.now();
  const refund = await db
    .updateTable('card_refunds')
    .set({ask_at: later(now, ASKING_TURN_MS)})
    .where(row => row.and({id, status: 'pending'}))
    .where('ask_at', '<=', now)
    .returningAll()
    .executeTakeFirst();
  if (!refund) return;

  const {charge_id: chargeId, amount_cents: amountCents} = refund;
  const outcome = await cards
    .readRefund(id)
    .then(known => known ?? cards.refund({id, chargeId, amountCents}))
    .catch((err: unknown) =>
      log.warn({err, card_refund_id: id}, 'card refund outcome unknown'),
    );
  if (outcome) await bookRefund(services, refund, outcome);
}

/** Refunds a frozen wallet against its charges, newest first. What one charge refuses goes to the next. */
export async function refundToCards(
  services: Services,
  deletion: DeletionRow,
): Promise<void> {
  const asked = new Set<string>();
  for (;;) {
    const due = await saveRefunds(services, deletion);
    const unasked = due.filter(({id}) => !asked.has(id));
    if (unasked.length === 0) return;
    for (const {id} of unasked) asked.add(id);
    await sweep(unasked, ({id}) => askCard(services, id));
  }
}
