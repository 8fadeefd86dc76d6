import {Kysely, PostgresDialect, type PostgresPool} from 'kysely';
import type {Log} from '../log';
import type {Settings} from '../settings';
import {lockFolder} from './folderLock';
import type {SqlPool} from './pool';
import {connectToPostgres} from './postgres';
import type {Db, Tables} from './tables';

export async function openPool(settings: Settings, log: Log): Promise<SqlPool> {
  if (settings.DATABASE_URL)
    return connectToPostgres(settings.DATABASE_URL, log);
  const unlock = lockFolder(settings.DATA_DIR);
  // Loaded late, since a server on PostgreSQL has no use for its memory.
  const {openEmbedded} = await import('./embedded');
  return openEmbedded(settings.DATA_DIR, unlock, log);
}

export function queryBuilderOn(pool: SqlPool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({pool: pool as PostgresPool}),
  });
}
