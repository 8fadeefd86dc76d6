import {accountRefusals, wrongProofCode} from '@vms/core/api/accounts';
import type {Db} from '../database/tables';
import {Refusal} from '../http/refusal';
import type {Services} from '../services';
import {redeemCode} from './emailedCodes';
import {hashPassword} from './passwords';
import {startSession, type Caller} from './sessions';
import type {NewSession} from './signIn';

/** Returns whether this was the address's first proof. */
async function markProved(tx: Db, userId: string, now: Date): Promise<boolean> {
  const first = await tx
    .updateTable('users')
    .set({email_proved_at: now})
    .where('id', '=', userId)
    .where('email_proved_at', 'is', null)
    .returning('id')
    .executeTakeFirst();
  return first !== undefined;
}

/**
 * Anyone can sign up with someone else's address. So the first sign-in by code,
 * like any that sets a new password, ends the old password and every sign-in.
 */
export async function signInWithCode(
  services: Services,
  email: string,
  code: string,
  newPassword: string | undefined,
): Promise<NewSession> {
  const password_hash = newPassword ? await hashPassword(newPassword) : null;
  const now = services.clock.now();
  const session = await redeemCode(
    services,
    email,
    code,
    async (tx, userId) => {
      const isFirstProof = await markProved(tx, userId, now);
      if (isFirstProof || password_hash) {
        await tx
          .updateTable('users')
          .set({password_hash})
          .where('id', '=', userId)
          .execute();
        await tx.deleteFrom('sessions').where('user_id', '=', userId).execute();
      }
      return {userId, token: await startSession(tx, userId, now)};
    },
  );
  if (!session) throw new Refusal(accountRefusals.wrong_code, {field: 'code'});
  return session;
}

/** The caller has shown both the password and the mailbox, so the password stays. */
export async function proveOwnEmail(
  services: Services,
  caller: Caller,
  email: string,
  code: string,
): Promise<void> {
  const isProved = await redeemCode(services, email, code, async tx => {
    if (await markProved(tx, caller.id, services.clock.now())) {
      await tx
        .deleteFrom('sessions')
        .where('user_id', '=', caller.id)
        .where('id', '!=', caller.session_id)
        .execute();
    }
    return true;
  });
  if (!isProved) throw new Refusal(wrongProofCode, {field: 'code'});
}
