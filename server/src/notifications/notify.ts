import type {Notice, NoticeLinks} from '@vms/core/api/notifications';
import type {Basis} from '@vms/core/garage/reminders';
import {v7 as uuidv7} from 'uuid';
import type {Db} from '../database/tables';

export interface NewNotice extends Pick<
  Notice,
  'kind' | 'event_key' | 'title' | 'body'
> {
  user_id: string;
  links?: NoticeLinks;
  basis?: Basis;
}

/** Tells a user of an event, once per `event_key`. Call it in the event's own transaction. */
export async function notify(
  tx: Db,
  now: Date,
  {links = {}, ...notice}: NewNotice,
): Promise<void> {
  await tx
    .insertInto('notices')
    .values({...notice, links, id: uuidv7(), created_at: now})
    .onConflict(conflict =>
      conflict.columns(['user_id', 'event_key']).doNothing(),
    )
    .execute();
}
