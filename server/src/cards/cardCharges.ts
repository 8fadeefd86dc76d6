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

/** Looks a charge up. One that the processor never received is sent under the same id, if it is still wanted. */
export async function askAbout(
  {db, clock, cards}: Services,
  charge: CardChargeRow,
): Promise<ChargeOutcome> {
  const request = requestFor(charge);
  const known = await cards.readCharge(request);
  if (known) return known;
  // Read again, since a sweep's list can be minutes old.
  const wanted = await db
    .selectFrom('card_charges')
    .select('id')
    .where(row => row.and({id: charge.id, status: 'pending'}))
    .where('send_until', '>', clock.now())
    .executeTakeFirst();
  return wanted ? cards.charge(request) : {status: 'failed'};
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
