import {sql} from 'kysely';
import type {Job} from '../jobs/job';
import {sweep} from '../lib/sweep';
import {shopBalances} from '../payouts/shopBooks';
import {carryOn} from './carryOn';

/** Every deletion, with its account's `balance_cents`. */
export const deletionsWithBalances = sql`(
  select deletions.*, balance_cents from deletions join wallets using (user_id)
  union all
  select *, (select balance_cents from (${shopBalances}) as shops where id = user_id)
  from deletions where role = 'vendor'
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
