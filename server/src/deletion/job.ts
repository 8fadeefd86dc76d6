import {sql} from 'kysely';
import type {Job} from '../jobs/job';
import {sweep} from '../lib/sweep';
import {shopBalances} from '../payouts/shopBooks';
import {carryOn} from './carryOn';

/** Every deletion, with its account's `balance_cents`. */
export const deletionsWithBalances = sql`(
  select *, case role
    when 'driver' then (select balance_cents from wallets where user_id = deletions.user_id)
    else (select balance_cents from (${shopBalances}) as shops where id = deletions.user_id)
  end as balance_cents
  from deletions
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
