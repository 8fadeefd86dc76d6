import {formatMoney} from '@vms/core/money';
import {v7 as uuidv7} from 'uuid';
import type {Db} from '../database/tables';
import {postEntries, type Entry} from '../ledger/entries';
import {PlainError} from '../lib/plainError';
import {recordAction} from '../operator/audit';
import {releasePayments} from '../payouts/shopBooks';
import type {Services} from '../services';
import {underLock} from './account';
import {readStanding} from './standing';
import type {DeletionRow, SettlementRow} from './tables';

async function bookSettlement(
  tx: Db,
  settlement: SettlementRow,
): Promise<void> {
  const {id, user_id, role, amount_cents, created_at} = settlement;
  await tx.insertInto('settlements').values(settlement).execute();
  if (role === 'vendor') {
    await releasePayments(tx, [user_id], created_at);
    await tx
      .updateTable('shop_books')
      .set(row => ({released_cents: row('released_cents', '-', amount_cents)}))
      .where('vendor_id', '=', user_id)
      .execute();
  }
  const paid = {sourceId: id, amountCents: amount_cents};
  const entry: Entry =
    role === 'driver'
      ? {...paid, kind: 'manual_refund', wallet: user_id}
      : {...paid, kind: 'manual_payout', shop: user_id};
  await postEntries(tx, [entry], created_at);
}

/** Records owed money as paid. Returns false if this payment was already recorded. */
export function settle(
  {db, clock}: Services,
  deletion: DeletionRow,
  amount_cents: number,
  reference: string,
): Promise<boolean> {
  const {user_id, role} = deletion;
  return underLock(db, deletion, async tx => {
    const earlier = await tx
      .selectFrom('settlements')
      .select('amount_cents')
      .where(row => row.and({user_id, reference}))
      .executeTakeFirst();
    if (earlier?.amount_cents === amount_cents) return false;
    if (earlier)
      throw new PlainError(
        `${reference} is already recorded, for ${formatMoney(earlier.amount_cents)}.`,
      );

    const now = clock.now();
    const {owed_cents} = (await readStanding(tx, deletion, now)).money;
    if (amount_cents > owed_cents)
      throw new PlainError(
        `That is more than the ${formatMoney(owed_cents)} owed.`,
      );
    await bookSettlement(tx, {
      id: uuidv7(),
      user_id,
      role,
      amount_cents,
      reference,
      created_at: now,
    });
    await recordAction(tx, now, 'deletions settle', user_id, {
      amount_cents,
      reference,
    });
    return true;
  });
}
