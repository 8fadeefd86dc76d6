import {commonRefusals} from '@vms/core/api/refusals';
import {walletRefusals, type WalletTxn} from '@vms/core/api/wallet';
import {HOUR_MS, later, SECOND_MS} from '@vms/core/duration';
import {
  askAbout,
  bookOutcome,
  requestFor,
  unknownOutcome,
} from '../cards/cardCharges';
import {saveCharge} from '../cards/chargeRecords';
import {CardsNotReached, type ChargeOutcome} from '../cards/processor';
import type {CardChargeRow} from '../cards/tables';
import type {Db} from '../database/tables';
import {Refusal} from '../http/refusal';
import {lockWallet, refuseIfFrozen} from '../ledger/wallets';
import {within} from '../lib/within';
import type {Services} from '../services';
import {requireCard} from './guards';
import {cardChargeTxn} from './transactions';

/** The app gives up after 15 seconds, so a slower card is answered `pending`. */
const CARD_WAIT_MS = 7 * SECOND_MS;
/** Sent any later after an outage, a top-up would surprise the driver. */
const SEND_WITHIN_MS = HOUR_MS;

export interface TopUpRequest {
  userId: string;
  amountCents: number;
  key: string | null;
}

async function chargeUnderKey(
  db: Db,
  {userId, amountCents, key}: TopUpRequest,
): Promise<CardChargeRow | undefined> {
  if (key === null) return undefined;
  const earlier = await db
    .selectFrom('card_charges')
    .selectAll()
    .where('user_id', '=', userId)
    .where('idempotency_key', '=', key)
    .executeTakeFirst();
  if (earlier && earlier.amount_cents !== amountCents)
    throw new Refusal(commonRefusals.idempotency_mismatch);
  return earlier;
}

async function findOrSaveCharge(
  services: Services,
  request: TopUpRequest,
): Promise<{charge: CardChargeRow; isNew: boolean}> {
  const {db, clock} = services;
  // A repeat gets its first answer even while the processor is down.
  const earlier = await chargeUnderKey(db, request);
  if (earlier) return {charge: earlier, isNew: false};
  const {card_ref} = await requireCard(services, request.userId);

  return db.transaction().execute(async tx => {
    await lockWallet(tx, request.userId);
    await refuseIfFrozen(tx, request.userId);
    const rival = await chargeUnderKey(tx, request);
    if (rival) return {charge: rival, isNew: false};
    const now = clock.now();
    const charge = await saveCharge(
      tx,
      {
        user_id: request.userId,
        kind: 'topup',
        amount_cents: request.amountCents,
        card_ref,
        idempotency_key: request.key,
        send_until: later(now, SEND_WITHIN_MS),
      },
      now,
    );
    return {charge, isNew: true};
  });
}

export async function topUpWallet(
  services: Services,
  request: TopUpRequest,
): Promise<WalletTxn> {
  const {charge, isNew} = await findOrSaveCharge(services, request);
  if (charge.status !== 'pending') return cardChargeTxn(charge);

  let hasReplied = false;
  let refusal: Refusal = new Refusal(walletRefusals.card_declined);
  const asking = isNew
    ? services.cards.charge(requestFor(charge))
    : askAbout(services, charge);
  const settling = asking
    .catch((err: unknown): ChargeOutcome => {
      if (!isNew || !(err instanceof CardsNotReached))
        return unknownOutcome(services, charge, err);
      // Nothing was taken. Left pending, it would surprise the driver hours later.
      services.log.warn({err}, 'card processor not reached');
      refusal = new Refusal(walletRefusals.card_unavailable);
      return {status: 'failed'};
    })
    .then(outcome =>
      bookOutcome(services, charge, outcome, {tellDriver: hasReplied}),
    );

  const settled = (await within(CARD_WAIT_MS, settling)) ?? charge;
  hasReplied = true;
  if (settled.status === 'failed') throw refusal;
  return cardChargeTxn(settled);
}
