import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {inject} from 'vitest';
import {createScratchDatabase} from '../../../scripts/postgres';

export const onPostgres = () => inject('postgresUrl') !== undefined;

/** An empty database of the kind that this Vitest project tests, as the settings that name it. */
export async function createTestDatabase() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'vms-test-'));
  const scratch = onPostgres()
    ? await createScratchDatabase(inject('postgresUrl'))
    : undefined;
  if (!scratch) cpSync(inject('embeddedTemplate'), DATA_DIR, {recursive: true});
  return {
    env: {DATA_DIR, DATABASE_URL: scratch?.url},
    async drop() {
      await scratch?.drop();
      rmSync(DATA_DIR, {recursive: true, force: true});
    },
  };
}
