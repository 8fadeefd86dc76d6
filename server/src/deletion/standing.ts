import type {DeletionMoney} from '@vms/core/api/deletion';
import {sumCents} from '@vms/core/money';
import type {CardChargeRow} from '../cards/tables';
import type {Db} from '../database/tables';
import {walletBalance} from '../ledger/wallets';
import {shopBalance} from '../payouts/shopBooks';
import type {CardRefundRow, DeletionRow} from './tables';

export type RefundPart = Pick<CardRefundRow, 'charge_id' | 'amount_cents'>;

/** Worked out afresh from the books each time, so there is no second figure to fall out of step. */
export interface Standing {
  money: DeletionMoney;
  balanceCents: number;
  /** The card refunds that are called for and not yet saved. */
  unsaved: RefundPart[];
  /** A refund or charge has no final answer. A failed charge can still succeed. */
  isCardBusy: boolean;
}

export const totalOf = (rows: {amount_cents: number}[]): number =>
  sumCents(rows.map(row => row.amount_cents));

export async function shopRefundTotal(db: Db, userId: string): Promise<number> {
  return totalOf(
    await db
      .selectFrom('refunds')
      .select('amount_cents')
      .where('driver_id', '=', userId)
      .execute(),
  );
}

/** Takes from each charge in turn what it has left. One that refused a refund is not asked again. */
function spreadOver(
  charges: CardChargeRow[],
  refunds: CardRefundRow[],
  cents: number,
): RefundPart[] {
  const leftOf = new Map(charges.map(each => [each.id, each.amount_cents]));
  for (const {charge_id, amount_cents, status} of refunds) {
    const left = (leftOf.get(charge_id) ?? 0) - amount_cents;
    leftOf.set(charge_id, status === 'refused' ? 0 : left);
  }
  const parts: RefundPart[] = [];
  for (const [charge_id, left] of leftOf) {
    const amount_cents = Math.min(cents, left);
    if (amount_cents <= 0) continue;
    parts.push({charge_id, amount_cents});
    cents -= amount_cents;
  }
  return parts;
}

async function driverStanding(
  tx: Db,
  {user_id, shop_refund_cents}: DeletionRow,
  settled_cents: number,
): Promise<Standing> {
  const balanceCents = await walletBalance(tx, user_id);
  const charges = await tx
    .selectFrom('card_charges')
    .selectAll()
    .where('user_id', '=', user_id)
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const refunds = await tx
    .selectFrom('card_refunds')
    .selectAll()
    .where('user_id', '=', user_id)
    .execute();
  const having = <Row extends {status: string}>(
    rows: Row[],
    status: Row['status'],
  ): Row[] => rows.filter(row => row.status === status);

  // A refund stays in the wallet until the card confirms it, but is spoken for.
  const sentCents = totalOf(having(refunds, 'pending'));
  const lateCents = (await shopRefundTotal(tx, user_id)) - shop_refund_cents;
  const unsaved = spreadOver(
    having(charges, 'succeeded'),
    refunds,
    balanceCents - sentCents - Math.max(0, lateCents - settled_cents),
  );
  const on_its_way_cents = sentCents + totalOf(unsaved);
  return {
    money: {
      refunded_cents: totalOf(having(refunds, 'succeeded')),
      on_its_way_cents,
      owed_cents: balanceCents - on_its_way_cents,
      settled_cents,
      undecided_cents: totalOf(having(charges, 'pending')),
    },
    balanceCents,
    unsaved,
    isCardBusy: on_its_way_cents > 0 || charges.some(each => each.ask_at),
  };
}

async function shopStanding(
  tx: Db,
  shopId: string,
  settled_cents: number,
  now: Date,
): Promise<Standing> {
  const {balance_cents, payable_cents} = await shopBalance(tx, shopId, now);
  const owed_cents = Math.max(0, payable_cents);
  return {
    money: {
      refunded_cents: 0,
      on_its_way_cents: 0,
      owed_cents,
      settled_cents,
      undecided_cents: Math.max(0, balance_cents - owed_cents),
    },
    balanceCents: balance_cents,
    unsaved: [],
    isCardBusy: false,
  };
}

/** Call it under the account's lock or on a snapshot, so that its reads agree. */
export async function readStanding(
  tx: Db,
  deletion: DeletionRow,
  now: Date,
): Promise<Standing> {
  const settled = totalOf(
    await tx
      .selectFrom('settlements')
      .select('amount_cents')
      .where('user_id', '=', deletion.user_id)
      .execute(),
  );
  return deletion.role === 'driver'
    ? driverStanding(tx, deletion, settled)
    : shopStanding(tx, deletion.user_id, settled, now);
}

export function outstandingCents(money: DeletionMoney): number {
  return money.owed_cents + money.on_its_way_cents + money.undecided_cents;
}
