import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {openPool} from '../../src/database/open';
import {createLog} from '../../src/log';
import {readSettings} from '../../src/settings';

// Creating an embedded database takes seconds, so each test file copies this empty one.
export default async function setup(project) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'vms-template-'));
  const pool = await openPool(readSettings({DATA_DIR}), createLog('error'));
  await pool.end();
  project.provide('embeddedTemplate', DATA_DIR);
  return () => rmSync(DATA_DIR, {recursive: true, force: true});
}
