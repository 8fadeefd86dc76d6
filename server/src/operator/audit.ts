import {v7 as uuidv7} from 'uuid';
import type {Db} from '../database/tables';
import type {AuditRow} from './tables';

/** Call it in the action's own transaction, so that neither can happen without the other. */
export async function recordAction(
  tx: Db,
  now: Date,
  action: string,
  subjectId: string | null,
  details: AuditRow['details'] = {},
): Promise<void> {
  await tx
    .insertInto('audit_log')
    .values({
      id: uuidv7(),
      action,
      subject_id: subjectId,
      details,
      created_at: now,
    })
    .execute();
}
