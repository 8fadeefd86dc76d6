import {commonRefusals} from '@vms/core/api/refusals';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import {queryPool, type SqlPool} from '../database/pool';
import {idOfSecret} from '../lib/secrets';
import {Refusal} from './refusal';

export interface Allowance {
  tries: number;
  perSeconds: number;
}

export interface RateLimit {
  /** Counts one try, and refuses when the allowance is used up. */
  spend(key: string): Promise<void>;
  /** Takes back a try that turned out to be honest. */
  giveBack(key: string): Promise<void>;
}

function rateLimit(limiter: RateLimiterAbstract): RateLimit {
  // Keys hold emails and addresses, so only their hashes are kept.
  return {
    async spend(key) {
      await limiter.consume(idOfSecret(key)).catch((outcome: unknown) => {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        throw new Refusal(commonRefusals.rate_limited, {
          retryAfterSeconds: Math.ceil(outcome.msBeforeNext / 1000),
        });
      });
    },
    async giveBack(key) {
      await limiter.reward(idOfSecret(key));
    },
  };
}

/** Counted in each process. It guards against floods, where the exact count does not matter. */
export function processRateLimit({tries, perSeconds}: Allowance): RateLimit {
  return rateLimit(
    new RateLimiterMemory({points: tries, duration: perSeconds}),
  );
}

/** Counted in the database, across processes and restarts. It guards against guessing. */
export function sharedRateLimit(
  pool: SqlPool,
  name: string,
  {tries, perSeconds}: Allowance,
): RateLimit {
  return rateLimit(
    new RateLimiterPostgres({
      storeClient: {
        query: ({text, values}: {text: string; values: unknown[]}) =>
          queryPool(pool, text, values),
      },
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points: tries,
      duration: perSeconds,
    }),
  );
}
