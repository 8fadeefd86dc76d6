import {dayInZone, startOfDay} from '@vms/core/calendar';
import {formatMoney} from '@vms/core/money';
import {RETRY_AFTER_DAYS, retryOn} from '@vms/core/savings/schedule';
import {lockWallet} from '../ledger/wallets';
import {notify} from '../notifications/notify';
import type {Services} from '../services';
import {storedPlan} from './plans';

/** Acts once on the card's answer: a failure is announced, and its one retry is set. */
export function followUp(
  {db, clock}: Services,
  {charge_id, user_id}: {charge_id: string; user_id: string},
): Promise<void> {
  return db.transaction().execute(async tx => {
    await lockWallet(tx, user_id);
    const open = await tx
      .selectFrom('contributions')
      .innerJoin('card_charges', 'card_charges.id', 'contributions.charge_id')
      .innerJoin('users', 'users.id', 'contributions.user_id')
      .select(['may_retry', 'status', 'amount_cents', 'time_zone'])
      .where('charge_id', '=', charge_id)
      .where('is_open', '=', true)
      .executeTakeFirst();
    if (!open) return;

    const now = clock.now();
    const hasFailed = open.status === 'failed';
    const {next_on} = await storedPlan(tx, user_id);
    const retry_on =
      hasFailed && open.may_retry && next_on
        ? retryOn(dayInZone(now, open.time_zone), next_on)
        : null;
    await tx
      .updateTable('contributions')
      .set({
        is_open: false,
        may_retry: retry_on !== null,
        retry_at: retry_on ? startOfDay(retry_on, open.time_zone) : null,
      })
      .where('charge_id', '=', charge_id)
      .execute();
    if (!hasFailed) return;

    const whatNext = retry_on
      ? `We will try once more in ${RETRY_AFTER_DAYS} days. You can replace the card in Wallet.`
      : 'We will not try this charge again. You can replace the card and top up in Wallet.';
    await notify(tx, now, {
      user_id,
      kind: 'contribution_failed',
      event_key: `contribution_failed:${charge_id}`,
      title: 'Your monthly saving did not go through',
      body: `Your card could not be charged ${formatMoney(open.amount_cents)}. ${whatNext}`,
    });
  });
}
