import {randomBytes} from 'node:crypto';
import {prepared} from '../database/prepared';
import type {Db} from '../database/tables';

// A database restored from a backup hands out the same versions again. So each commit
// gets a random mark, and a cursor is a version with the mark of the commit that made it.

export const FIRST_CURSOR = '0';

const insertCommit = prepared<
  never,
  [userId: string, first: number, last: number, mark: string]
>(
  'garage_commit',
  `with garage as (update garages set version = $3 where user_id = $1)
   insert into garage_commits (user_id, first_version, mark) values ($1, $2, $4)`,
);

/** Records that this transaction used the versions from `first` to `last`. */
export async function commitVersions(
  tx: Db,
  userId: string,
  first: number,
  last: number,
): Promise<void> {
  await insertCommit(tx, userId, first, last, randomBytes(6).toString('hex'));
}

const selectMark = prepared<{mark: string}, [userId: string, version: number]>(
  'garage_mark',
  `select mark from garage_commits where user_id = $1 and first_version <= $2
   order by first_version desc limit 1`,
);

export async function cursorAt(
  db: Db,
  userId: string,
  version: number,
): Promise<string> {
  const [commit] = await selectMark(db, userId, version);
  return commit ? `${version}-${commit.mark}` : String(version);
}

export const versionOf = (cursor: string): number => parseInt(cursor, 10);

/** False when the database has lost changes that the cursor had passed. */
export async function isKnownCursor(
  db: Db,
  userId: string,
  cursor: string,
): Promise<boolean> {
  return cursor === (await cursorAt(db, userId, versionOf(cursor)));
}
