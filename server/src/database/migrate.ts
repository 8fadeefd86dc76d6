import {Migrator, sql, type Migration} from 'kysely';
import {PlainError} from '../lib/plainError';
import {idOfSecret} from '../lib/secrets';
import type {Settings} from '../settings';
import {baseSchema, type Db} from './tables';

/** SQL by name. Migrations run in the order of their names, and a released one never changes. */
export type Migrations = Record<string, string>;

export async function migrate(
  db: Db,
  subjectMigrations: Migrations[],
): Promise<void> {
  const all: Migrations = Object.assign(
    {'0000_base': baseSchema},
    ...subjectMigrations,
  );
  const migrations = Object.entries(all).map(
    ([name, text]): [string, Migration] => [
      name,
      {up: async tx => void (await sql.raw(text).execute(tx))},
    ],
  );
  const {error} = await new Migrator({
    db,
    provider: {getMigrations: async () => Object.fromEntries(migrations)},
  }).migrateToLatest();

  if (error instanceof Error && / is missing/.test(error.message)) {
    throw new PlainError(
      'This database was written by a newer release. Upgrade the server.',
    );
  }
  if (error) throw error;
}

/** A database keeps the mode and key that it first ran with, so test money can never turn live. */
export async function checkInstallation(
  db: Db,
  {VMS_MODE, ENCRYPTION_KEY}: Settings,
): Promise<void> {
  const fingerprint = ENCRYPTION_KEY
    ? idOfSecret(ENCRYPTION_KEY.toLowerCase())
    : null;
  await db
    .insertInto('installation')
    .values({mode: VMS_MODE, key_fingerprint: fingerprint})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const first = await db
    .selectFrom('installation')
    .selectAll()
    .executeTakeFirstOrThrow();

  if (first.mode !== VMS_MODE) {
    throw new PlainError(
      `This database holds ${first.mode} money, so it cannot run with VMS_MODE=${VMS_MODE}.`,
    );
  }
  if (first.key_fingerprint && first.key_fingerprint !== fingerprint) {
    throw new PlainError(
      'ENCRYPTION_KEY is not the key that this database was set up with.',
    );
  }
}
