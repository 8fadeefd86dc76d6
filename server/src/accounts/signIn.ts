import {accountRefusals, type SignedIn} from '@vms/core/api/accounts';
import {sharedRateLimit, type RateLimit} from '../http/rateLimit';
import {Refusal} from '../http/refusal';
import type {Services} from '../services';
import {passwordMatches} from './passwords';
import {readUser} from './profile';
import {startSession} from './sessions';

export interface NewSession {
  userId: string;
  token: string;
}

export async function signedInReply(
  services: Services,
  {userId, token}: NewSession,
): Promise<SignedIn> {
  const user = await readUser(services, userId);
  return {token, user, status: user.vendor?.status};
}

type Attempt = <Result>(
  guess: {email: string; address: string; isCode: boolean},
  check: () => Promise<Result>,
) => Promise<Result>;

/**
 * Limits wrong guesses. Right ones cost nothing, so a shop's shared Wi-Fi never
 * trips it, and the tightest limit is per address, so a stranger cannot easily
 * lock the owner out.
 */
export function guessLimiter({pool}: Services): Attempt {
  const perPair = sharedRateLimit(pool, 'guess-pair', {
    tries: 10,
    perSeconds: 900,
  });
  const perAddress = sharedRateLimit(pool, 'guess-address', {
    tries: 300,
    perSeconds: 900,
  });
  const perEmail = sharedRateLimit(pool, 'guess-email', {
    tries: 100,
    perSeconds: 3_600,
  });
  // Codes are short, so a few guesses at each of many accounts would add up.
  const codesPerAddress = sharedRateLimit(pool, 'guess-code', {
    tries: 100,
    perSeconds: 86_400,
  });

  return async ({email, address, isCode}, check) => {
    const limits: [RateLimit, string][] = [
      [perPair, `${email} ${address}`],
      [perAddress, address],
      [perEmail, email],
    ];
    if (isCode) limits.push([codesPerAddress, address]);
    // Counted before the check, so that guesses sent all at once are counted too.
    for (const [limit, key] of limits) await limit.spend(key);
    const result = await check();
    for (const [limit, key] of limits) await limit.giveBack(key);
    return result;
  };
}

/** Starts a session unless the password has been replaced since it was checked. */
function sessionUnderPassword(
  {db, clock}: Services,
  userId: string,
  passwordHash: string | null,
): Promise<NewSession> {
  return db.transaction().execute(async tx => {
    const unchanged = await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .where('password_hash', '=', passwordHash)
      .forShare()
      .executeTakeFirst();
    if (!unchanged) throw new Refusal(accountRefusals.wrong_credentials);
    return {userId, token: await startSession(tx, userId, clock.now())};
  });
}

export async function signInWithPassword(
  services: Services,
  email: string,
  password: string,
): Promise<NewSession> {
  const user = await services.db
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
  const isMatch = await passwordMatches(user?.password_hash, password);
  if (!user || !isMatch) throw new Refusal(accountRefusals.wrong_credentials);
  return sessionUnderPassword(services, user.id, user.password_hash);
}
