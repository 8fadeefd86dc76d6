import type {Wallet} from '@vms/core/api/wallet';
import {sql} from 'kysely';
import type {Db} from '../database/tables';

/** One statement, so a charge that settles meanwhile is in exactly one of the two figures. */
export function walletMoney(
  db: Db,
  driverId: string,
): Promise<Pick<Wallet, 'balance_cents' | 'pending_cents'>> {
  const pendingCents = sql<number>`(
    select coalesce(sum(amount_cents), 0) from card_charges
    where user_id = wallets.user_id and status = 'pending'
  )`;
  return db
    .selectFrom('wallets')
    .select(['balance_cents', pendingCents.as('pending_cents')])
    .where('user_id', '=', driverId)
    .executeTakeFirstOrThrow();
}
