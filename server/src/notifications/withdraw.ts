import type {NoticeLinks} from '@vms/core/api/notifications';
import type {Basis} from '@vms/core/garage/reminders';
import {sql} from 'kysely';
import type {Db} from '../database/tables';

/** What each of these reminders was based on, for those that have been sent. */
export async function readBases(
  db: Db,
  userId: string,
  eventKeys: string[],
): Promise<Map<string, Basis | undefined>> {
  if (eventKeys.length === 0) return new Map();
  const rows = await db
    .selectFrom('notices')
    .select(['event_key', 'basis'])
    .where('user_id', '=', userId)
    .where('event_key', 'in', eventKeys)
    .execute();
  return new Map(rows.map(row => [row.event_key, row.basis ?? undefined]));
}

/** Takes notices back. Their events can then be announced again. */
export async function withdrawNotices(
  tx: Db,
  userId: string,
  eventKeys: string[],
): Promise<void> {
  if (eventKeys.length === 0) return;
  await tx
    .deleteFrom('notices')
    .where('user_id', '=', userId)
    .where('event_key', 'in', eventKeys)
    .execute();
}

export async function withdrawNoticesAbout(
  tx: Db,
  userId: string,
  links: NoticeLinks,
): Promise<void> {
  await tx
    .deleteFrom('notices')
    .where('user_id', '=', userId)
    .where(sql<boolean>`links @> ${JSON.stringify(links)}::text::jsonb`)
    .execute();
}
