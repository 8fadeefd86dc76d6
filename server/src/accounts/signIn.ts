import {accountRefusals, type SignedIn} from '@vms/core/api/accounts';
import {sharedRateLimit} from '../http/rateLimit';
import {Refusal} from '../http/refusal';
import type {Services} from '../services';
import {passwordMatches} from './passwords';
import {readUser} from './profile';
import {startSession} from './sessions';

export async function signInAs(
  services: Services,
  userId: string,
): Promise<SignedIn> {
  const token = await startSession(services.db, userId, services.clock.now());
  const user = await readUser(services, userId);
  return {token, user, status: user.vendor?.status};
}

type Attempt = (
  email: string,
  address: string,
  check: () => Promise<string>,
) => Promise<string>;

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

  return async (email, address, check) => {
    const limits = [
      [perPair, `${email} ${address}`],
      [perAddress, address],
      [perEmail, email],
    ] as const;
    // Counted before the check, so that guesses sent all at once are counted too.
    for (const [limit, key] of limits) await limit.spend(key);
    const userId = await check();
    for (const [limit, key] of limits) await limit.giveBack(key);
    return userId;
  };
}

export async function userWithPassword(
  {db}: Services,
  email: string,
  password: string,
): Promise<string> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
  const isMatch = await passwordMatches(user?.password_hash, password);
  if (!user || !isMatch) throw new Refusal(accountRefusals.wrong_credentials);
  return user.id;
}
