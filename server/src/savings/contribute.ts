import {addMonths, startOfDay} from '@vms/core/calendar';
import {formatMoney} from '@vms/core/money';
import {chargeCents, isRiseWaiting} from '@vms/core/savings/amount';
import {divideContribution} from '@vms/core/savings/formula';
import {
  firstContributionOn,
  monthOf,
  type Month,
} from '@vms/core/savings/schedule';
import {askAbout, bookOutcome, settleCharge} from '../cards/cardCharges';
import {saveCharge} from '../cards/chargeRecords';
import {collectSavedCard, savedCard} from '../cards/savedCard';
import type {CardChargeRow} from '../cards/tables';
import type {Db} from '../database/tables';
import {lockWallet} from '../ledger/wallets';
import {notify} from '../notifications/notify';
import type {Services} from '../services';
import {cancelRetries, stopPlan, storePlan} from './plans';
import {outlookFor, readStanding, type Standing} from './standing';

type Decision = (
  tx: Db,
  standing: Standing,
  now: Date,
) => Promise<CardChargeRow | undefined>;

/** Decides under the wallet's lock, commits, and only then goes to the card. */
async function chargeIfDue(
  services: Services,
  userId: string,
  decide: Decision,
): Promise<void> {
  await collectSavedCard(services, userId);
  const charge = await services.db.transaction().execute(async tx => {
    await lockWallet(tx, userId);
    const saver = await tx
      .selectFrom('users')
      .select(['id', 'time_zone', 'deleted_at'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (saver.deleted_at) {
      await stopPlan(tx, userId);
      return undefined;
    }
    const now = services.clock.now();
    return decide(tx, await readStanding(tx, saver, now), now);
  });
  if (charge) await settleCharge(services, charge);
}

async function saveContribution(
  tx: Db,
  standing: Standing,
  now: Date,
  {month, is_retry}: {month: Month; is_retry: boolean},
): Promise<CardChargeRow | undefined> {
  const {saver, plan, today} = standing;
  const user_id = saver.id;
  const {lines, computed_cents} = outlookFor(standing);
  const amount_cents = chargeCents(plan, computed_cents);
  if (amount_cents === 0) return undefined;

  const card = await savedCard(tx, user_id);
  if (!card) throw new Error('A running plan has no card');
  const nextMonthBegins = addMonths(`${monthOf(today)}-01`, 1);
  const charge = await saveCharge(
    tx,
    {
      user_id,
      kind: 'contribution',
      amount_cents,
      card_ref: card.card_ref,
      idempotency_key: null,
      send_until: startOfDay(nextMonthBegins, saver.time_zone),
    },
    now,
  );
  const ids = {charge_id: charge.id, user_id};
  await tx
    .insertInto('contributions')
    .values({...ids, month, is_retry, is_open: true, may_retry: !is_retry})
    .execute();
  const shares = divideContribution(amount_cents, lines).map(
    ({line, cents}) => ({...ids, cycle_key: line.cycle_key, cents}),
  );
  if (shares.length > 0)
    await tx.insertInto('contribution_shares').values(shares).execute();

  if (isRiseWaiting(plan, computed_cents)) {
    await notify(tx, now, {
      user_id,
      kind: 'plan_rise',
      event_key: `plan_rise:${month}`,
      title: 'Your plan needs more each month',
      body: `Your services now call for more than ${formatMoney(amount_cents)} a month. You will not be charged more until you confirm the new amount.`,
    });
  }
  return charge;
}

export function contributeMonthly(
  services: Services,
  userId: string,
): Promise<void> {
  return chargeIfDue(services, userId, async (tx, standing, now) => {
    const {saver, plan, today} = standing;
    if (plan.next_on === null) return undefined;
    const {next_on} = outlookFor(standing).dates;
    if (next_on > today) {
      // Another process was first, a whole month was missed, or the driver's zone moved.
      await storePlan(tx, saver, {...plan, next_on});
      return undefined;
    }

    const month = monthOf(today);
    const ran = {...plan, last_month: month};
    await storePlan(tx, saver, {
      ...ran,
      next_on: firstContributionOn(ran, today),
    });
    await cancelRetries(tx, userId);
    return saveContribution(tx, standing, now, {month, is_retry: false});
  });
}

export async function retryContribution(
  services: Services,
  first: CardChargeRow,
): Promise<void> {
  // A failed charge can still go through, and then a retry would take the money twice.
  const outcome = await askAbout(services, first);
  await bookOutcome(services, first, outcome);
  if (outcome.status === 'pending') return;

  await chargeIfDue(services, first.user_id, async (tx, standing, now) => {
    const [latest] = standing.recent;
    if (latest?.charge_id !== first.id || !latest.retry_at) return undefined;
    await cancelRetries(tx, first.user_id);
    if (outlookFor(standing).dates.retry_on === null) return undefined;
    const {month} = latest;
    return saveContribution(tx, standing, now, {month, is_retry: true});
  });
}
