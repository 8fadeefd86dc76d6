import {sql} from 'kysely';
import type {Job} from '../jobs/job';
import {sweep} from '../lib/sweep';
import {shopBalances} from '../payouts/shopBooks';
import {carryOn} from './carryOn';

/** Every deletion, with its account's `balance_cents`. */
export const deletionsWithBalances = sql`(
  select deletions.*, coalesce(wallets.balance_cents, shops.balance_cents) as balance_cents
  from deletions
  left join wallets using (user_id)
  left join (${shopBalances}) as shops on shops.id = user_id
) as deletions`;

export const finishDeletions: Job = {
  name: 'finish-deletions',
  cron: '*/5 * * * *',
  async run(services) {
    const {db, clock} = services;
    const now = clock.now();
    await db
      .deleteFrom('deleted_sessions')
      .where('expires_at', '<=', now)
      .execute();
    // Watching the balance finds late money whatever brought it.
    const {rows} = await sql<{user_id: string}>`
      select user_id from ${deletionsWithBalances}
      where due_at <= ${now} or balance_cents <> seen_cents`.execute(db);
    await sweep(rows, ({user_id}) => carryOn(services, user_id));
  },
};
