import {sql} from 'kysely';
import type {Db} from '../database/tables';

/** Long reads see the books at one instant, and lock nothing while money keeps moving. */
export function onSnapshot<Result>(
  db: Db,
  read: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async tx => {
      await sql`set local work_mem = '32MB'`.execute(tx);
      return read(tx);
    });
}
