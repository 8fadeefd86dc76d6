import type {Page, PageQuery} from '@vms/core/api/page';
import type {WalletTxn} from '@vms/core/api/wallet';
import type {CardChargeRow} from '../cards/tables';
import {newestFirst, toPage} from '../database/paging';
import type {Db} from '../database/tables';
import type {CardRefundRow} from '../deletion/tables';
import {receiptNumberOf} from '../payments/receiptNumber';

interface ShopMovement {
  id: string;
  payment_id: string;
  driver_id: string;
  vendor_id: string;
  business_name: string;
  service_type: string;
  amount_cents: number;
  created_at: Date;
}

type CardMovement = Pick<WalletTxn, 'kind'> &
  Pick<
    CardChargeRow,
    'id' | 'user_id' | 'amount_cents' | 'status' | 'created_at'
  >;

export function cardChargeTxn({
  id,
  user_id,
  kind,
  amount_cents,
  status,
  created_at,
}: CardMovement): WalletTxn {
  return {
    id,
    user_id,
    kind,
    amount_cents,
    status,
    vendor_id: null,
    business_name: null,
    service_type: null,
    payment_id: null,
    external_ref: id,
    created_at: created_at.toISOString(),
  };
}

function cardRefundTxn(refund: CardRefundRow): WalletTxn {
  return cardChargeTxn({
    ...refund,
    kind: 'refund',
    amount_cents: -refund.amount_cents,
    status: refund.status === 'refused' ? 'failed' : refund.status,
  });
}

function shopTxn(
  kind: 'payment' | 'refund',
  {driver_id, ...movement}: ShopMovement,
): WalletTxn {
  return {
    ...movement,
    user_id: driver_id,
    kind,
    amount_cents:
      kind === 'payment' ? -movement.amount_cents : movement.amount_cents,
    status: 'succeeded',
    external_ref: receiptNumberOf(movement.payment_id),
    created_at: movement.created_at.toISOString(),
  };
}

const SHOP_COLUMNS = [
  'payments.id as payment_id',
  'payments.driver_id',
  'payments.vendor_id',
  'business_name',
  'service_type',
] as const;

/** Reads one page from each source and keeps the newest page of them all. */
export async function walletTransactions(
  db: Db,
  driverId: string,
  page: PageQuery,
): Promise<Page<WalletTxn>> {
  const withShops = db
    .selectFrom('payments')
    .innerJoin('vendors', 'vendors.id', 'payments.vendor_id')
    .select(SHOP_COLUMNS);
  const [cardRefunds, cardCharges, payments, refunds] = await Promise.all([
    newestFirst(
      db.selectFrom('card_refunds').selectAll().where('user_id', '=', driverId),
      'card_refunds',
      page,
    ).execute(),
    newestFirst(
      db.selectFrom('card_charges').selectAll().where('user_id', '=', driverId),
      'card_charges',
      page,
    ).execute(),
    newestFirst(
      withShops
        .select(['payments.id', 'amount_cents', 'created_at'])
        .where('driver_id', '=', driverId),
      'payments',
      page,
    ).execute(),
    newestFirst(
      withShops
        .innerJoin('refunds', 'refunds.payment_id', 'payments.id')
        .select(['refunds.id', 'refunds.amount_cents', 'refunds.created_at'])
        .where('refunds.driver_id', '=', driverId),
      'refunds',
      page,
    ).execute(),
  ]);

  const found = [
    ...cardRefunds.map(cardRefundTxn),
    ...cardCharges.map(cardChargeTxn),
    ...payments.map(payment => shopTxn('payment', payment)),
    ...refunds.map(refund => shopTxn('refund', refund)),
  ].sort((a, b) => (a.created_at + a.id < b.created_at + b.id ? 1 : -1));
  return toPage(found, page);
}
