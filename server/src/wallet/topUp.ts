import {commonRefusals} from '@vms/core/api/refusals';
import {walletRefusals, type WalletTxn} from '@vms/core/api/wallet';
import {SECOND_MS} from '@vms/core/duration';
import {v7 as uuidv7} from 'uuid';
import {settleCharge} from '../cards/cardCharges';
import {collectSavedCard, savedCard} from '../cards/savedCard';
import type {CardChargeRow} from '../cards/tables';
import {Refusal} from '../http/refusal';
import {lockWallet} from '../ledger/wallets';
import {within} from '../lib/within';
import type {Services} from '../services';
import {cardChargeTxn} from './transactions';

/** The app gives up after 15 seconds, so a slower card is answered `pending`. */
const CARD_WAIT_MS = 8 * SECOND_MS;

async function findOrSaveCharge(
  services: Services,
  userId: string,
  amountCents: number,
  key: string | null,
): Promise<CardChargeRow> {
  await collectSavedCard(services, userId);
  const card = await savedCard(services, userId);

  return services.db.transaction().execute(async tx => {
    await lockWallet(tx, userId);
    const earlier = await tx
      .selectFrom('card_charges')
      .selectAll()
      .where('user_id', '=', userId)
      .where('idempotency_key', '=', key)
      .executeTakeFirst();
    if (earlier && earlier.amount_cents !== amountCents)
      throw new Refusal(commonRefusals.idempotency_mismatch);
    if (earlier) return earlier;
    if (!card) throw new Refusal(walletRefusals.no_card);

    return tx
      .insertInto('card_charges')
      .values({
        id: uuidv7(),
        user_id: userId,
        kind: 'topup',
        amount_cents: amountCents,
        card_ref: card.card_ref,
        status: 'pending',
        idempotency_key: key,
        created_at: services.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export async function topUpWallet(
  services: Services,
  userId: string,
  amountCents: number,
  key: string | null,
): Promise<WalletTxn> {
  const charge = await findOrSaveCharge(services, userId, amountCents, key);
  if (charge.status !== 'pending') return cardChargeTxn(charge);

  const status =
    (await within(CARD_WAIT_MS, settleCharge(services, charge))) ?? 'pending';
  if (status === 'failed') throw new Refusal(walletRefusals.card_declined);
  return cardChargeTxn({...charge, status});
}
