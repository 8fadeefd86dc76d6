import type {Db} from '../database/tables';

export async function openWallet(tx: Db, driverId: string): Promise<void> {
  await tx.insertInto('wallets').values({user_id: driverId}).execute();
}

export async function walletBalance(db: Db, driverId: string): Promise<number> {
  const wallet = await db
    .selectFrom('wallets')
    .select('balance_cents')
    .where('user_id', '=', driverId)
    .executeTakeFirstOrThrow();
  return wallet.balance_cents;
}

/**
 * A wallet's row is the lock on all of that driver's money and pay codes. Take
 * it before any other lock. Returns the balance.
 */
export async function lockWallet(tx: Db, driverId: string): Promise<number> {
  const wallet = await tx
    .selectFrom('wallets')
    .select('balance_cents')
    .where('user_id', '=', driverId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return wallet.balance_cents;
}
