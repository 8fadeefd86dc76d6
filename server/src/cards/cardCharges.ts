import type {Job} from '../jobs/job';
import {postEntries} from '../ledger/entries';
import {lockWallet} from '../ledger/wallets';
import type {Services} from '../services';
import type {CardOutcome} from './processor';
import type {CardChargeRow} from './tables';

function recordOutcome(
  {db, clock}: Services,
  charge: CardChargeRow,
  outcome: 'succeeded' | 'failed',
): Promise<void> {
  return db.transaction().execute(async tx => {
    await lockWallet(tx, charge.user_id);
    const changed = await tx
      .updateTable('card_charges')
      // A refusal is not remembered, so its key may be used again.
      .set({
        status: outcome,
        idempotency_key: outcome === 'failed' ? null : undefined,
      })
      .where('id', '=', charge.id)
      .where('status', 'not in', ['succeeded', outcome])
      .returning('id')
      .executeTakeFirst();
    if (!changed || outcome === 'failed') return;
    await postEntries(
      tx,
      [
        {
          kind: 'card_charge',
          sourceId: charge.id,
          wallet: charge.user_id,
          amountCents: charge.amount_cents,
        },
      ],
      clock.now(),
    );
  });
}

/**
 * Takes a saved, pending charge to the processor and books the answer, once.
 * With no answer it stays pending and is asked about again under the same id.
 */
export async function settleCharge(
  services: Services,
  charge: CardChargeRow,
): Promise<CardOutcome> {
  const {
    id,
    user_id: userId,
    card_ref: cardRef,
    amount_cents: amountCents,
  } = charge;
  const outcome = await services.cards
    .charge({id, userId, cardRef, amountCents})
    .catch((err: unknown) => {
      services.log.warn({err, card_charge_id: id}, 'card outcome unknown');
      return 'pending' as const;
    });
  if (outcome !== 'pending') await recordOutcome(services, charge, outcome);
  return outcome;
}

export function pendingCharges(
  {db}: Services,
  userId?: string,
): Promise<CardChargeRow[]> {
  const pending = db
    .selectFrom('card_charges')
    .selectAll()
    .where('status', '=', 'pending');
  return (userId ? pending.where('user_id', '=', userId) : pending).execute();
}

export async function settlePendingCharges(
  services: Services,
  userId?: string,
): Promise<void> {
  for (const charge of await pendingCharges(services, userId))
    await settleCharge(services, charge);
}

export const settleCardCharges: Job = {
  name: 'settle-card-charges',
  cron: '* * * * *',
  run: services => settlePendingCharges(services),
};
