import {randomBytes} from 'node:crypto';
import {paymentRefusals, type PayToken} from '@vms/core/api/payments';
import {DAY_MS, later} from '@vms/core/duration';
import {
  CROCKFORD_ALPHABET,
  PAY_CODE_LENGTH,
  PAY_CODE_LIFE_MS,
} from '@vms/core/payCode';
import {prepared} from '../database/prepared';
import {notFound, Refusal} from '../http/refusal';
import type {Job} from '../jobs/job';
import {lockWallet} from '../ledger/wallets';
import {batched} from '../lib/batched';
import type {Services} from '../services';
import {tokenIdOf} from './tokenRules';

/** Until then an old code is refused as used or expired; afterwards, as unknown. */
const TOKEN_RECORD_LIFE_MS = 7 * DAY_MS;

export function newNonce(): string {
  // 256 is a multiple of 32, so every character is equally likely.
  return Array.from(randomBytes(PAY_CODE_LENGTH), byte =>
    CROCKFORD_ALPHABET.charAt(byte % 32),
  ).join('');
}

const insertTokens = prepared<
  never,
  [ids: string[], driverIds: string[], now: Date, expiresAt: Date]
>(
  'insert_pay_tokens',
  `insert into pay_tokens (id, driver_id, created_at, expires_at)
   select *, $3::timestamptz, $4::timestamptz from unnest($1::uuid[], $2::uuid[])`,
);

export function tokenIssuer({
  db,
  clock,
}: Services): (driverId: string) => Promise<PayToken> {
  return batched(async (driverIds: string[]) => {
    const now = clock.now();
    const expiresAt = later(now, PAY_CODE_LIFE_MS);
    const tokens = driverIds.map((): PayToken => {
      const nonce = newNonce();
      return {
        id: tokenIdOf(nonce),
        nonce,
        expires_at: expiresAt.toISOString(),
        expires_in_ms: PAY_CODE_LIFE_MS,
      };
    });
    await insertTokens(
      db,
      tokens.map(token => token.id),
      driverIds,
      now,
      expiresAt,
    );
    return tokens;
  });
}

export function cancelToken(
  {db}: Services,
  driverId: string,
  tokenId: string,
): Promise<void> {
  return db.transaction().execute(async tx => {
    await lockWallet(tx, driverId);
    const token = await tx
      .updateTable('pay_tokens')
      .set({is_cancelled: true})
      .where('id', '=', tokenId)
      .where('driver_id', '=', driverId)
      .returning('payment_id')
      .executeTakeFirst();
    if (!token) throw notFound();
    if (token.payment_id) throw new Refusal(paymentRefusals.token_used);
  });
}

export const dropOldPayTokens: Job = {
  name: 'drop-old-pay-tokens',
  cron: '20 4 * * *',
  async run({db, clock}) {
    await db
      .deleteFrom('pay_tokens')
      .where('created_at', '<', later(clock.now(), -TOKEN_RECORD_LIFE_MS))
      .execute();
  },
};
