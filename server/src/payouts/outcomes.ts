import {id as uuid} from '@vms/core/api/fields';
import {formatMoney} from '@vms/core/money';
import {sql} from 'kysely';
import type {Db} from '../database/tables';
import {postEntries} from '../ledger/entries';
import {PlainError} from '../lib/plainError';
import {notify} from '../notifications/notify';
import {recordAction} from '../operator/audit';
import type {Services} from '../services';
import {findRun, type Run, type RunPayout} from './runRecords';
import {lockRuns} from './runs';
import {lockShops} from './shopBooks';

/** What a shop is told for the return codes that a credit can get. */
const RETURN_REASONS: Record<string, string> = {
  R02: 'The account is closed',
  R03: 'The bank found no such account',
  R04: 'The account number is not valid',
  R16: 'The account is frozen',
  R20: 'The account cannot take payments',
  R23: 'The account holder refused it',
};
const VOID_REASON = 'We could not send it to the bank';

type Returnable = Pick<RunPayout, 'id' | 'vendor_id' | 'amount_cents'>;

/** The money, and the payments that it was for, join the locked shop's next payout. */
async function putBack(
  tx: Db,
  now: Date,
  {id, vendor_id, amount_cents}: Returnable,
  reason: string,
  advice: string,
): Promise<void> {
  await sql`
    with marked as (
      update payouts set status = 'returned', return_reason = ${reason} where id = ${id}
    ), credited as (
      update shop_books
      set released_cents = released_cents + ${amount_cents}, returned_cents = returned_cents + ${amount_cents}
      where vendor_id = ${vendor_id}
      returning next_payout_id
    )
    insert into payout_payments
    select next_payout_id, created_at, id from credited, payout_payments where payout_id = ${id}`.execute(
    tx,
  );
  await postEntries(
    tx,
    [
      {
        kind: 'payout_return',
        sourceId: id,
        shop: vendor_id,
        amountCents: amount_cents,
      },
    ],
    now,
  );
  await notify(tx, now, {
    user_id: vendor_id,
    kind: 'payout_returned',
    event_key: `payout_returned:${id}`,
    title: 'A payout came back',
    body: `${reason}. ${formatMoney(amount_cents)} is back in your balance. ${advice}`,
    links: {payout_id: id},
  });
}

/** Ends a prepared run. Ending it the same way again changes nothing. */
export function closeRun(
  {db, clock}: Services,
  runId: string,
  status: 'sent' | 'void',
): Promise<Run> {
  return db.transaction().execute(async tx => {
    await lockRuns(tx);
    const run = await findRun(tx, runId);
    if (run.status === status) return run;
    if (run.status !== 'prepared')
      throw new PlainError(`That run is already ${run.status}.`);

    const now = clock.now();
    await tx
      .updateTable('payout_runs')
      .set({status})
      .where('id', '=', runId)
      .execute();
    if (status === 'sent') {
      await tx
        .updateTable('payouts')
        .set({status, sent_at: now})
        .where('run_id', '=', runId)
        .execute();
    } else {
      const shopIds = run.payouts.map(payout => payout.vendor_id);
      await lockShops(tx, shopIds);
      for (const payout of run.payouts)
        await putBack(tx, now, payout, VOID_REASON, 'It goes out next time.');
    }
    await recordAction(tx, now, `payouts ${status}`, runId);
    return findRun(tx, runId);
  });
}

/** `traceOrId` names the payout. Marking it again changes nothing. */
export function markReturned(
  {db, clock}: Services,
  traceOrId: string,
  code: string,
): Promise<Returnable> {
  return db.transaction().execute(async tx => {
    await lockRuns(tx);
    const found = await tx
      .selectFrom('payouts')
      .select(['id', 'vendor_id', 'amount_cents', 'status', 'bank_account_id'])
      .where(uuid.validate(traceOrId).error ? 'trace' : 'id', '=', traceOrId)
      .executeTakeFirst();
    if (!found) throw new PlainError(`No payout has the trace ${traceOrId}.`);
    const {status, bank_account_id, ...payout} = found;
    // Its line is still in a file that may yet be sent, which would pay it twice.
    if (status === 'prepared')
      throw new PlainError('Mark its run sent first, or void the whole run.');
    if (status === 'returned') return payout;

    const now = clock.now();
    await lockShops(tx, [payout.vendor_id]);
    const bounced = await tx
      .updateTable('bank_accounts')
      .set({has_bounced: true})
      .where('vendor_id', '=', payout.vendor_id)
      .where('id', '=', bank_account_id)
      .returning('id')
      .executeTakeFirst();
    await putBack(
      tx,
      now,
      payout,
      `${RETURN_REASONS[code] ?? 'The bank returned it'} (${code})`,
      bounced
        ? 'Confirm your bank details with us to be paid again.'
        : 'It goes to your new account next time.',
    );
    await recordAction(tx, now, 'payouts returned', payout.id, {code});
    return payout;
  });
}
