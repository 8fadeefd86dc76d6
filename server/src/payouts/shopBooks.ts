import type {ShopBalance} from '@vms/core/api/payouts';
import {later} from '@vms/core/duration';
import {REFUND_WINDOW_MS} from '@vms/core/payCode';
import {sql, type RawBuilder} from 'kysely';
import {v7 as uuidv7} from 'uuid';
import type {Db} from '../database/tables';
import type {Job} from '../jobs/job';

/*
 * A charge never touches the shop's row, so a shop's balance has two parts:
 * its unreleased payments, added up when read, and one running figure for all
 * that came before.
 */

/** Every shop's `(id, balance_cents)`. */
export const shopBalances: RawBuilder<unknown> = sql`
  select vendors.id, coalesce(released_cents, 0) + coalesce(unreleased.cents, 0) as balance_cents
  from vendors
  left join shop_books on vendor_id = vendors.id
  left join (
    select vendor_id as id, sum(amount_cents - refunded_cents) as cents
    from payments where payout_id is null group by vendor_id
  ) as unreleased on unreleased.id = vendors.id`;

// A scalar subquery, so that one shop's balance never reads other shops' disputes.
function isPayableAt(now: Date): RawBuilder<boolean> {
  return sql`payments.created_at <= ${later(now, -REFUND_WINDOW_MS)}
    and (select status from disputes where payment_id = payments.id) is distinct from 'open'`;
}

/**
 * A shop's row is the lock on its refunds, disputes and payouts. Take it after
 * any wallet. It is made on first use.
 */
export async function lockShops(tx: Db, shopIds: string[]): Promise<void> {
  await sql`
    insert into shop_books (vendor_id, next_payout_id)
    select * from unnest(${shopIds}::uuid[], ${shopIds.map(() => uuidv7())}::uuid[]) order by 1
    on conflict (vendor_id) do update set released_cents = shop_books.released_cents`.execute(
    tx,
  );
}

export async function shopsWithPayable(db: Db, now: Date): Promise<string[]> {
  const shops = await db
    .selectFrom('payments')
    .select('vendor_id')
    .distinct()
    .where('payout_id', 'is', null)
    .where(isPayableAt(now))
    .execute();
  return shops.map(shop => shop.vendor_id);
}

/** Moves the payable payments of these locked shops into their running figures. No balance changes. */
export async function releasePayments(
  tx: Db,
  shopIds: string[],
  now: Date,
): Promise<void> {
  await sql`
    with released as (
      update payments set payout_id = book.next_payout_id
      from shop_books as book
      where book.vendor_id = any(${shopIds}::uuid[]) and payments.vendor_id = book.vendor_id
        and payout_id is null and ${isPayableAt(now)}
      returning payments.*
    ), listed as (
      insert into payout_payments select payout_id, created_at, id from released
    )
    update shop_books set released_cents = released_cents + cents
    from (
      select vendor_id as id, sum(amount_cents - refunded_cents) as cents from released group by vendor_id
    ) as totals
    where vendor_id = totals.id`.execute(tx);
}

/** Keeps a balance cheap to read even for a shop that is never paid out. */
export const releasePayablePayments: Job = {
  name: 'release-payable-payments',
  cron: '40 4 * * *',
  async run({db, clock}) {
    for (const shopId of await shopsWithPayable(db, clock.now())) {
      await db.transaction().execute(async tx => {
        await lockShops(tx, [shopId]);
        await releasePayments(tx, [shopId], clock.now());
      });
    }
  },
};

/** One statement, so its parts are from one instant. */
export async function shopBalance(
  db: Db,
  shopId: string,
  now: Date,
): Promise<ShopBalance> {
  const {rows} = await sql<Omit<ShopBalance, 'held_cents'>>`
    select coalesce(released_cents, 0) + unreleased.cents as balance_cents,
      coalesce(released_cents, 0) + unreleased.payable as payable_cents,
      coalesce(returned_cents, 0) as returned_cents,
      paid.*,
      (select last4 from bank_accounts where vendor_id = ${shopId} and not has_bounced) as bank_last4
    from (
      select coalesce(sum(amount_cents - refunded_cents), 0) as cents,
        coalesce(sum(amount_cents - refunded_cents) filter (where ${isPayableAt(now)}), 0) as payable
      from payments where vendor_id = ${shopId} and payout_id is null
    ) as unreleased
    cross join (
      select coalesce(sum(amount_cents) filter (where status = 'prepared'), 0) as prepared_cents,
        coalesce(sum(amount_cents) filter (where status = 'sent'), 0) as sent_cents
      from payouts where vendor_id = ${shopId}
    ) as paid
    left join shop_books on vendor_id = ${shopId}`.execute(db);
  const found = rows[0] as Omit<ShopBalance, 'held_cents'>;
  return {
    ...found,
    held_cents: found.balance_cents - found.payable_cents,
    // Refunds since the return may have used some of it up.
    returned_cents: Math.max(
      0,
      Math.min(found.returned_cents, found.payable_cents),
    ),
  };
}
