import {sql} from 'kysely';
import type {Db, Tables} from '../database/tables';
import {eraseRoadsideData} from '../roadside/erasure';
import type {Account} from './account';
import {
  CLOSED_SHOP,
  removeDisputeReasons,
  unnameLoggedServices,
  unnamePayments,
} from './mentions';

type Eraser = (tx: Db, account: Account, now: Date) => Promise<unknown>;

/** How a table is erased, the rule that covers it, or why its rows stay. */
type Rule = Eraser | {goesWith: keyof Tables} | {kept: string};

const deleteRows =
  (table: keyof Tables, column = 'user_id'): Eraser =>
  (tx, {user_id}) =>
    sql`delete from ${sql.table(table)} where ${sql.ref(column)} = ${user_id}`.execute(
      tx,
    );

const ACCOUNTING = {kept: 'Accounting: ids, amounts and times'};
const NOBODY = {kept: 'It is about no account'};
const PROCESSOR = {kept: "The test card processor's own accounting"};

/**
 * Every table has a rule, and a test fails for one that has none. They run in this
 * order. `users` is last: other rules read it, and changing an email blocks every
 * transaction that refers to the row.
 */
export const DELETION_RULES: Partial<Record<keyof Tables, Rule>> = {
  sign_in_codes: deleteRows('sign_in_codes'),
  sessions: deleteRows('sessions'),

  card_setups: deleteRows('card_setups'),
  saved_cards: deleteRows('saved_cards'),
  bank_accounts: deleteRows('bank_accounts', 'vendor_id'),

  savings_plans: deleteRows('savings_plans'),
  plan_targets: deleteRows('plan_targets'),
  contributions: deleteRows('contributions'),
  contribution_shares: deleteRows('contribution_shares'),

  garages: deleteRows('garages'),
  garage_commits: {goesWith: 'garages'},
  garage_edits: {goesWith: 'garages'},
  garage_checks: {goesWith: 'garages'},
  garage_records: async (tx, {user_id, role}) =>
    role === 'vendor' && unnameLoggedServices(tx, user_id),

  assists: (tx, {user_id}, now) => eraseRoadsideData(tx, user_id, now),
  assist_withdrawals: {goesWith: 'assists'},
  helper_profiles: {goesWith: 'assists'},

  notices: deleteRows('notices'),
  disputes: removeDisputeReasons,
  payments: unnamePayments,

  vendors: (tx, {user_id}) =>
    tx
      .updateTable('vendors')
      .set({business_name: CLOSED_SHOP, lat: null, lon: null})
      .where('id', '=', user_id)
      .execute(),
  users: (tx, {user_id}) =>
    tx
      .updateTable('users')
      .set({
        email: null,
        password_hash: null,
        email_proved_at: null,
        display_name: '',
        time_zone: 'UTC',
        home_area: null,
      })
      .where('id', '=', user_id)
      .execute(),

  entries: ACCOUNTING,
  wallets: ACCOUNTING,
  card_charges: ACCOUNTING,
  card_refunds: ACCOUNTING,
  refunds: ACCOUNTING,
  settlements: ACCOUNTING,
  shop_books: ACCOUNTING,
  payouts: ACCOUNTING,
  payout_payments: ACCOUNTING,
  payout_runs: {kept: 'Encrypted bank files, which have their own life'},
  audit_log: {kept: 'It names people by id'},
  deletions: {kept: 'Its encrypted contact goes once no money is outstanding'},
  deleted_sessions: {kept: 'Hashes of tokens, dropped when they expire'},
  pay_tokens: {kept: 'Hashes of dead codes, dropped after 7 days'},
  rate_limits: {kept: 'Hashed keys, dropped within about a day'},
  test_card_pages: {kept: 'The processor drops them when it forgets the card'},
  test_card_charges: PROCESSOR,
  test_card_refunds: PROCESSOR,
  installation: NOBODY,
  paying_bank: NOBODY,
};

/** Ends every sign-in and removes all that is personal, under the account's lock. It may be repeated. */
export async function erase(
  tx: Db,
  account: Account,
  now: Date,
): Promise<void> {
  for (const rule of Object.values(DELETION_RULES))
    if (typeof rule === 'function') await rule(tx, account, now);
}
