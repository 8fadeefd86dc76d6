import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {onPostgres} from '../support/database';
import {simulate} from './simulate';

const {SIMULATION_SEED, SIMULATION_STEPS, SIMULATION_RUNS} = process.env;
const steps = Number(SIMULATION_STEPS ?? (onPostgres() ? 2_000 : 400));
const seeds = Array.from(
  {length: Number(SIMULATION_RUNS ?? 1)},
  (_, index) => Number(SIMULATION_SEED ?? 1) + index,
);
const isCustom = Boolean(SIMULATION_SEED ?? SIMULATION_STEPS);

const MUST_BE_REACHED = [
  'topUp: committed unseen',
  'charge: ok',
  'charge: rolled back',
  'charge: committed unseen',
  'charge: reply dropped',
  'charge: insufficient_funds',
  'charge: idempotency_mismatch',
  'charge: token_expired',
  'charge: token_used',
  'refund: ok',
  'refund: refund_too_large',
  'refund: refund_window_closed',
  'dispute: ok',
  'dispute: dispute_window_closed',
  'closeDispute: ok',
  'payOut: ok',
  'closeRun: ok',
  'returnPayout: ok',
  'refundByOperator: ok',
];

test.each(seeds)(
  `the server agrees with the model for ${steps} steps of seed %i`,
  {timeout: 300_000 + steps * 200},
  async seed => {
    const endings = await simulate({seed, steps});
    if (isCustom) console.log(JSON.stringify({seed, steps, endings}));
    else if (onPostgres())
      expect(MUST_BE_REACHED.filter(each => !endings[each])).toEqual([]);
  },
);

const forgetting = (column: string, when: string) => db =>
  sql
    .raw(
      `create function forget() returns trigger language plpgsql as $$
         begin new.${column} = null; return new; end $$;
       create trigger forget before ${when} for each row execute function forget()`,
    )
    .execute(db);

// The books still balance under both bugs, so only the model can notice.
test.each([
  ['a refund forgets its key', 'idempotency_key', 'insert on refunds'],
  ['a code forgets that it paid', 'payment_id', 'update on pay_tokens'],
])('it catches a planted bug: %s', async (_bug, column, when) => {
  await expect(
    simulate({seed: 1, steps: 2_000, plantBug: forgetting(column, when)}),
  ).rejects.toThrow(
    /^Seed 1, step \d+ \((refund|charge|scan|cancel)\): Expected values/,
  );
});
