import {randomBytes} from 'node:crypto';
import type {Role, VendorStatus} from '@vms/core/api/accounts';
import {DAY_MS, later} from '@vms/core/duration';
import {prepared} from '../database/prepared';
import type {Db} from '../database/tables';
import type {Job} from '../jobs/job';
import {batched} from '../lib/batched';
import {idOfSecret} from '../lib/secrets';
import type {Services} from '../services';

const SESSION_LIFE_MS = 90 * DAY_MS;

/** Who is calling, as read from the database for this very request. */
export interface Caller {
  id: string;
  session_id: string;
  role: Role;
  time_zone: string;
  email_proved: boolean;
  vendor_status: VendorStatus | null;
  business_name: string | null;
}

const findCallers = prepared<Caller, [sessionIds: string[], now: Date]>(
  'find_callers',
  `select u.id, s.id as session_id, u.role, u.time_zone,
          u.email_proved_at is not null as email_proved,
          v.status as vendor_status, v.business_name
   from sessions s
   join users u on u.id = s.user_id
   left join vendors v on v.id = u.id
   where s.id = any($1::uuid[]) and s.expires_at > $2 and u.deleted_at is null`,
);

/** Nothing is cached, so a sign-out or suspension holds at once in every process. */
export function callerFinder({
  db,
  clock,
}: Services): (token: string) => Promise<Caller | null> {
  return batched(async (tokens: string[]) => {
    const sessionIds = tokens.map(idOfSecret);
    const callers = await findCallers(
      db,
      [...new Set(sessionIds)],
      clock.now(),
    );
    const bySession = new Map(
      callers.map(caller => [caller.session_id, caller]),
    );
    return sessionIds.map(id => bySession.get(id) ?? null);
  });
}

export async function startSession(
  db: Db,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      id: idOfSecret(token),
      user_id: userId,
      expires_at: later(now, SESSION_LIFE_MS),
    })
    .execute();
  return token;
}

export async function endSession(db: Db, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export const dropExpiredSessions: Job = {
  name: 'drop-expired-sessions',
  cron: '10 4 * * *',
  async run({db, clock}) {
    await db
      .deleteFrom('sessions')
      .where('expires_at', '<=', clock.now())
      .execute();
  },
};
