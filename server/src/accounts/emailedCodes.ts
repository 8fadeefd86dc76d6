import {randomInt} from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MINUTES,
} from '@vms/core/api/accounts';
import {later, MINUTE_MS} from '@vms/core/duration';
import type {Db} from '../database/tables';
import {sharedRateLimit} from '../http/rateLimit';
import type {Mail} from '../mail/mailer';
import type {Services} from '../services';
import {hashPassword, passwordMatches} from './passwords';

const TRIES_PER_CODE = 5;

function accountOf(db: Db, email: string) {
  return db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('deleted_at', 'is', null);
}

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your sign-in code`,
    text: [
      `Your Vehicle Maintenance Savings code is ${code}.`,
      `It works once, for ${SIGN_IN_CODE_MINUTES} minutes. Type it only into the app, and tell it to no one.`,
      'If you did not ask for it, ignore this email.',
    ].join('\n\n'),
  };
}

/** Does the same work for an address with no account, so that timing tells nothing. */
async function issueCode(
  {db, clock, mail, log}: Services,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  const fresh = {
    code_hash: await hashPassword(code),
    tries_left: TRIES_PER_CODE,
    expires_at: later(clock.now(), SIGN_IN_CODE_MINUTES * MINUTE_MS),
  };
  const account = await accountOf(db, email).executeTakeFirst();
  if (!account) return;

  // Not awaited: the reply would be slower, or fail, only for a real account.
  db.insertInto('sign_in_codes')
    .values({user_id: account.id, ...fresh})
    .onConflict(conflict => conflict.column('user_id').doUpdateSet(fresh))
    .execute()
    .then(() => mail.send(codeMail(email, code)))
    .catch((err: unknown) =>
      log.error({err, user_id: account.id}, 'sign-in code not sent'),
    );
}

/** The daily limit caps guessing too: 20 codes of 5 tries are 100 chances in a million. */
export function codeSender(
  services: Services,
): (email: string, address: string) => Promise<void> {
  const limit = (name: string, tries: number, perSeconds: number) =>
    sharedRateLimit(services.pool, name, {tries, perSeconds});
  const perAddress = limit('code-address', 100, 900);
  const perEmail = limit('code-email', 5, 900);
  const perEmailDaily = limit('code-email-day', 20, 86_400);

  return async (email, address) => {
    await perAddress.spend(address);
    await perEmail.spend(email);
    await perEmailDaily.spend(email);
    await issueCode(services, email);
  };
}

/**
 * Spends one try. A right code is used up in the same transaction as `unlock`,
 * so it opens one thing once. Returns null for a wrong or dead code.
 */
export async function redeemCode<Result>(
  {db, clock}: Services,
  email: string,
  typed: string,
  unlock: (tx: Db, userId: string) => Promise<Result>,
): Promise<Result | null> {
  const issued = await db
    .updateTable('sign_in_codes')
    .set(row => ({tries_left: row('tries_left', '-', 1)}))
    .where('user_id', '=', accountOf(db, email))
    .where('tries_left', '>', 0)
    .where('expires_at', '>', clock.now())
    .returning(['user_id', 'code_hash'])
    .executeTakeFirst();
  const digits = typed.replace(/[\s-]/g, '');
  const isMatch = await passwordMatches(issued?.code_hash, digits);
  if (!issued || !isMatch) return null;

  return db.transaction().execute(async tx => {
    const unused = await tx
      .deleteFrom('sign_in_codes')
      .where('user_id', '=', issued.user_id)
      .where('code_hash', '=', issued.code_hash)
      .returning('user_id')
      .executeTakeFirst();
    return unused ? unlock(tx, issued.user_id) : null;
  });
}
