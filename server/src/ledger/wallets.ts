import {commonRefusals} from '@vms/core/api/refusals';
import type {Db} from '../database/tables';
import {Refusal} from '../http/refusal';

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

/** Ends the driver's use of the wallet for good. The mark is on the locked row, so no charge can miss it. */
export async function freezeWallet(tx: Db, driverId: string): Promise<void> {
  await tx
    .updateTable('wallets')
    .set({is_frozen: true})
    .where('user_id', '=', driverId)
    .execute();
}

/** For a driver's request that was let in just before their account was deleted. Lock the wallet first. */
export async function refuseIfFrozen(tx: Db, driverId: string): Promise<void> {
  const {is_frozen} = await tx
    .selectFrom('wallets')
    .select('is_frozen')
    .where('user_id', '=', driverId)
    .executeTakeFirstOrThrow();
  if (is_frozen) throw new Refusal(commonRefusals.unauthorized);
}
