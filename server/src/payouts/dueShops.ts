import type {Db} from '../database/tables';
import {lockShops, releasePayments, shopsWithPayable} from './shopBooks';

export interface DueShop {
  vendor_id: string;
  released_cents: number;
  next_payout_id: string;
  bank_account_id: string;
  sealed: Buffer;
  last4: string;
}

export const LEFT_OUT_REASONS = {
  suspended: 'the shop is suspended',
  no_bank_details: 'it has no bank details',
  bank_details_bounced: 'a payout came back; set its bank details again',
};

export interface LeftOut {
  vendor_id: string;
  email: string | null;
  business_name: string;
  payable_cents: number;
  reason: keyof typeof LEFT_OUT_REASONS;
}

async function lockAndRelease(tx: Db, now: Date): Promise<string[]> {
  // In this order, a shop that the nightly job releases meanwhile is still in one list.
  const newlyOwed = await shopsWithPayable(tx, now);
  const alreadyOwed = await tx
    .selectFrom('shop_books')
    .select('vendor_id')
    .where('released_cents', '>', 0)
    .execute();
  const shopIds = [
    ...new Set([...alreadyOwed.map(shop => shop.vendor_id), ...newlyOwed]),
  ];
  await lockShops(tx, shopIds);
  await releasePayments(tx, shopIds, now);
  return shopIds;
}

/** Locks every shop that is owed money, and sorts out those that cannot be paid. */
export async function findDueShops(
  tx: Db,
  now: Date,
): Promise<{due: DueShop[]; leftOut: LeftOut[]}> {
  const shopIds = await lockAndRelease(tx, now);
  const owed = await tx
    .selectFrom('shop_books')
    .innerJoin('vendors', 'vendors.id', 'shop_books.vendor_id')
    .innerJoin('users', 'users.id', 'vendors.id')
    .leftJoin('bank_accounts', 'bank_accounts.vendor_id', 'vendors.id')
    .selectAll('shop_books')
    .select(['email', 'business_name', 'status'])
    .select(['bank_accounts.id as bank_account_id', 'sealed', 'last4'])
    .select('has_bounced')
    .where(row => row('vendors.id', '=', row.fn.any<string>(row.val(shopIds))))
    .where('released_cents', '>', 0)
    .orderBy('vendors.id')
    .execute();

  const due: DueShop[] = [];
  const leftOut: LeftOut[] = [];
  for (const shop of owed) {
    const {vendor_id, email, business_name, bank_account_id, sealed, last4} =
      shop;
    const leaveOut = (reason: LeftOut['reason']): number =>
      leftOut.push({
        vendor_id,
        email,
        business_name,
        payable_cents: shop.released_cents,
        reason,
      });
    if (shop.status !== 'approved') leaveOut('suspended');
    else if (!bank_account_id || !sealed || !last4) leaveOut('no_bank_details');
    else if (shop.has_bounced) leaveOut('bank_details_bounced');
    else due.push({...shop, bank_account_id, sealed, last4});
  }
  return {due, leftOut};
}
