import {sql} from 'kysely';
import type {Db} from '../database/tables';
import {lockGarage} from '../garage/writer';
import {ERASED_SERVICE} from '../payments/tables';
import type {Account} from './account';
import {PARTY_COLUMN} from './blockers';

// What other people's records say about someone who is deleted.

export const CLOSED_SHOP = 'Closed shop';
const REMOVED_REASON = 'Removed when an account was deleted';

/** Lower case, with no accents or punctuation, and a space around every word. */
function spaced(words: string): string {
  const plain = words.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return ` ${plain.replace(/[^\p{L}\p{N}]+/gu, ' ').trim()} `;
}

/** A shop's name counts only whole, since its words are often those of a service. */
async function namesOf(tx: Db, userId: string): Promise<string[]> {
  const {email, display_name, business_name} = await tx
    .selectFrom('users')
    .leftJoin('vendors', 'vendors.id', 'users.id')
    .select(['email', 'display_name', 'business_name'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  if (email === null) return [];
  return [email, business_name ?? '', ...spaced(display_name).split(' ')]
    .map(spaced)
    .filter(name => name.trim().length > 1);
}

/** A clerk types each payment's description, and may have put a name in it. */
export async function unnamePayments(
  tx: Db,
  {user_id, role}: Account,
): Promise<void> {
  const names = await namesOf(tx, user_id);
  if (names.length === 0) return;
  const typed = await tx
    .selectFrom('payments')
    .select('service_type')
    .distinct()
    .where(PARTY_COLUMN[role], '=', user_id)
    .execute();
  const naming = typed
    .map(payment => payment.service_type)
    .filter(words => names.some(name => spaced(words).includes(name)));
  await tx
    .updateTable('payments')
    .set({service_type: ERASED_SERVICE})
    .where(PARTY_COLUMN[role], '=', user_id)
    .where(sql<boolean>`service_type = any(${naming}::text[])`)
    .execute();
}

/** A reason is about both sides. An open dispute keeps its own, for the operator to decide on. */
export async function removeDisputeReasons(
  tx: Db,
  {user_id, role}: Account,
): Promise<void> {
  await tx
    .updateTable('disputes')
    .from('payments')
    .set({reason: REMOVED_REASON})
    .whereRef('payments.id', '=', 'disputes.payment_id')
    .where(PARTY_COLUMN[role], '=', user_id)
    .where('status', '!=', 'open')
    .where('reason', '!=', REMOVED_REASON)
    .execute();
}

/** A service logged from a receipt copies the shop's name. A new version takes the change to the driver's phones. */
export async function unnameLoggedServices(
  tx: Db,
  shopId: string,
): Promise<void> {
  const {rows} = await sql<{user_id: string; id: string}>`
    with sales as (select id::text, driver_id from payments where vendor_id = ${shopId})
    select user_id, id from garage_records
    where user_id in (select driver_id from sales) and kind = 'service'
      and record->>'payment_id' in (select id from sales) and record->>'shop' <> ${CLOSED_SHOP}
    order by user_id`.execute(tx);
  for (const {user_id, id} of rows) {
    await lockGarage(tx, user_id);
    await sql`
      with garage as (
        update garages set version = version + 1 where user_id = ${user_id} returning version
      )
      update garage_records
      set version = garage.version, record = record || jsonb_build_object('shop', ${CLOSED_SHOP}::text)
      from garage where user_id = ${user_id} and id = ${id} and kind = 'service'`.execute(
      tx,
    );
  }
}
