import {
  listPayoutPayments,
  listPayouts,
  readPayout,
  readShopBalance,
  type Payout,
} from '@vms/core/api/payouts';
import {sql} from 'kysely';
import {newestFirst, toPage} from '../database/paging';
import {notFound} from '../http/refusal';
import type {Router} from '../http/router';
import {selectPayments, toPaymentSummary} from '../payments/receipts';
import type {Services} from '../services';
import {shopBalance} from './shopBooks';
import type {PayoutRow} from './tables';

function toPayout(row: PayoutRow): Payout {
  return {
    id: row.id,
    amount_cents: row.amount_cents,
    status: row.status,
    payment_count: row.payment_count,
    bank_last4: row.bank_last4,
    return_reason: row.return_reason,
    created_at: row.created_at.toISOString(),
    sent_at: row.sent_at?.toISOString() ?? null,
  };
}

export function payoutRoutes(
  router: Router,
  {db, clock, isTestMoney}: Services,
): void {
  const payoutsOf = (shopId: string) =>
    db.selectFrom('payouts').selectAll().where('vendor_id', '=', shopId);
  const ownPayout = (shopId: string, id: string): Promise<PayoutRow> =>
    payoutsOf(shopId).where('id', '=', id).executeTakeFirstOrThrow(notFound);

  router.on(readShopBalance, ({caller}) =>
    shopBalance(db, caller.id, clock.now()),
  );

  router.on(listPayouts, async ({caller, query}) => {
    const page = newestFirst(payoutsOf(caller.id), 'payouts', query);
    return toPage((await page.execute()).map(toPayout), query);
  });

  router.on(readPayout, async ({caller, params}) =>
    toPayout(await ownPayout(caller.id, params.id)),
  );

  router.on(listPayoutPayments, async ({caller, params, query}) => {
    const payout = await ownPayout(caller.id, params.id);
    const listed = db
      .selectFrom('payout_payments')
      .select('id')
      .where('payout_id', '=', payout.id);
    const page = newestFirst(listed, 'payout_payments', query);
    const rows = await selectPayments(db)
      .where(sql<boolean>`payments.id = any(array(${page}))`)
      .orderBy('payments.created_at', 'desc')
      .orderBy('payments.id', 'desc')
      .execute();
    return toPage(
      rows.map(row => toPaymentSummary(row, isTestMoney)),
      query,
    );
  });
}
