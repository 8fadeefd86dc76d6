import type {Job} from '../jobs/job';
import {sweep} from '../lib/sweep';
import type {Services} from '../services';
import {recordOutcome} from './chargeRecords';
import type {CardChargeRequest, ChargeOutcome} from './processor';
import type {CardChargeRow} from './tables';

const UNKNOWN: ChargeOutcome = {status: 'pending'};

export function requestFor(charge: CardChargeRow): CardChargeRequest {
  return {
    id: charge.id,
    userId: charge.user_id,
    cardRef: charge.card_ref,
    amountCents: charge.amount_cents,
  };
}

/** Turns a processor's error into "no answer yet". */
export function unknownOutcome(
  {log}: Services,
  charge: CardChargeRow,
  err: unknown,
): ChargeOutcome {
  log.warn({err, card_charge_id: charge.id}, 'card outcome unknown');
  return UNKNOWN;
}

export function bookOutcome(
  {db, clock}: Services,
  charge: CardChargeRow,
  outcome: ChargeOutcome,
  {tellDriver = true} = {},
): Promise<CardChargeRow> {
  return db
    .transaction()
    .execute(tx =>
      recordOutcome(tx, charge, outcome, {now: clock.now(), tellDriver}),
    );
}

/** Looks a charge up. Only a pending one that the processor never received is sent, under the same id. */
export async function askAbout(
  {cards}: Services,
  charge: CardChargeRow,
): Promise<ChargeOutcome> {
  const request = requestFor(charge);
  const known = await cards.readCharge(request);
  if (known) return known;
  return charge.status === 'pending'
    ? cards.charge(request)
    : {status: charge.status};
}

/** Books how a saved charge stands now. With no answer it stays as it is, to be asked about again. */
export async function settleCharge(
  services: Services,
  charge: CardChargeRow,
): Promise<CardChargeRow> {
  const outcome = await askAbout(services, charge).catch((err: unknown) =>
    unknownOutcome(services, charge, err),
  );
  return bookOutcome(services, charge, outcome);
}

export function pendingCharges(
  {db}: Services,
  userId: string,
): Promise<CardChargeRow[]> {
  return db
    .selectFrom('card_charges')
    .selectAll()
    .where('status', '=', 'pending')
    .where('user_id', '=', userId)
    .execute();
}

export async function settlePendingCharges(
  services: Services,
  userId: string,
): Promise<void> {
  await sweep(await pendingCharges(services, userId), charge =>
    settleCharge(services, charge),
  );
}

/** Books any answers that have come for a driver's pending charges. It never sends one. */
export async function collectChargeOutcomes(
  services: Services,
  userId: string,
): Promise<void> {
  await sweep(await pendingCharges(services, userId), async charge => {
    const outcome = await services.cards.readCharge(requestFor(charge));
    if (outcome?.status === 'succeeded' || outcome?.status === 'failed')
      await bookOutcome(services, charge, outcome);
  });
}

export const settleCardCharges: Job = {
  name: 'settle-card-charges',
  cron: '* * * * *',
  async run(services) {
    const due = await services.db
      .selectFrom('card_charges')
      .selectAll()
      .where('ask_at', '<=', services.clock.now())
      .orderBy('ask_at')
      .execute();
    await sweep(due, charge => settleCharge(services, charge));
  },
};
