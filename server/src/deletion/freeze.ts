import {deletionRefusals} from '@vms/core/api/deletion';
import {HOUR_MS, later, MINUTE_MS} from '@vms/core/duration';
import {REFUND_WINDOW_MS} from '@vms/core/payCode';
import {withdrawUnsentCharges} from '../cards/chargeRecords';
import type {Db} from '../database/tables';
import {Refusal} from '../http/refusal';
import {freezeWallet} from '../ledger/wallets';
import type {Services} from '../services';
import {findDeletionOf, underLock, type Account} from './account';
import {blockersOf} from './blockers';
import {shopRefundTotal} from './standing';
import type {DeletionRow} from './tables';

/** Any request that was let in just before the freeze has ended by then. */
export const REQUESTS_END_MS = 2 * MINUTE_MS;
/** Outlasts a card page that was open at the freeze. */
const SHORTEST_WAIT_MS = HOUR_MS;

async function purgeTime(
  tx: Db,
  {user_id, role}: Account,
  now: Date,
): Promise<Date> {
  // A shop's last payout may yet come back from its bank.
  if (role === 'vendor') return later(now, REFUND_WINDOW_MS);
  const {paidAt} = await tx
    .selectFrom('payments')
    .select(({fn}) => fn.max<Date | null>('created_at').as('paidAt'))
    .where('driver_id', '=', user_id)
    .executeTakeFirstOrThrow();
  const soonest = later(now, SHORTEST_WAIT_MS);
  const windowEnd = paidAt && later(paidAt, REFUND_WINDOW_MS);
  return windowEnd && windowEnd > soonest ? windowEnd : soonest;
}

async function recordDeletion(
  tx: Db,
  {vault, isTestMoney}: Services,
  account: Account,
  now: Date,
): Promise<DeletionRow> {
  const {user_id, role} = account;
  const {email, email_proved_at} = await tx
    .updateTable('users')
    .set({deleted_at: now})
    .where('id', '=', user_id)
    .returning(['email', 'email_proved_at'])
    .executeTakeFirstOrThrow();
  // An unproved address may be a stranger's, and has held no live money.
  const contact = isTestMoney || email_proved_at ? email : null;
  return tx
    .insertInto('deletions')
    .values({
      ...account,
      requested_at: now,
      purge_at: await purgeTime(tx, account, now),
      sealed_contact: contact ? vault.seal(contact, user_id) : null,
      shop_refund_cents: await shopRefundTotal(tx, user_id),
      is_card_forgotten: role === 'vendor',
      due_at: later(now, REQUESTS_END_MS),
      seen_cents: 0,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Checks the blockers and freezes the account, as one step. From its commit the
 * deletion cannot be undone, and the job finishes whatever this process does not.
 */
export function freeze(
  services: Services,
  account: Account,
): Promise<DeletionRow> {
  const {user_id, role} = account;
  return underLock(services.db, account, async tx => {
    const earlier = await findDeletionOf(tx, user_id);
    if (earlier) return earlier;

    const now = services.clock.now();
    const blockers = await blockersOf(tx, account, now);
    if (blockers[0]) {
      throw new Refusal(deletionRefusals.deletion_blocked, {
        message: blockers[0].message,
        extra: {blockers},
      });
    }

    if (role === 'driver') {
      await freezeWallet(tx, user_id);
      await withdrawUnsentCharges(tx, {user_id});
    } else
      await tx
        .updateTable('vendors')
        .set({status: 'suspended'})
        .where('id', '=', user_id)
        .execute();
    const deletion = await recordDeletion(tx, services, account, now);
    await tx
      .insertInto('deleted_sessions')
      .columns(['id', 'user_id', 'expires_at'])
      .expression(
        tx
          .selectFrom('sessions')
          .select(['id', 'user_id', 'expires_at'])
          .where('user_id', '=', user_id),
      )
      .execute();
    return deletion;
  });
}
