import type {Role} from '@vms/core/api/accounts';
import type {Db} from '../database/tables';
import {lockWallet} from '../ledger/wallets';
import {lockShops} from '../payouts/shopBooks';
import type {DeletionRow} from './tables';

export type Account = {user_id: string; role: Role};

/** Runs `work` holding the lock on this account's money, which also guards its deletion. */
export function underLock<Result>(
  db: Db,
  {user_id, role}: Account,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async tx => {
    if (role === 'driver') await lockWallet(tx, user_id);
    else await lockShops(tx, [user_id]);
    return work(tx);
  });
}

export function findDeletionOf(
  db: Db,
  userId: string,
): Promise<DeletionRow | undefined> {
  return db
    .selectFrom('deletions')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
}

export function changeDeletion(
  db: Db,
  userId: string,
  change: Partial<DeletionRow>,
): Promise<DeletionRow> {
  return db
    .updateTable('deletions')
    .set(change)
    .where('user_id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
