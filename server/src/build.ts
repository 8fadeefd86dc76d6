import {adaptersFor, type Adapters} from './adapters';
import type {Clock} from './clock';
import {checkInstallation, migrate} from './database/migrate';
import {queryBuilderOn} from './database/open';
import type {SqlPool} from './database/pool';
import {createVault} from './lib/vault';
import type {Log} from './log';
import type {Services} from './services';
import type {Settings} from './settings';
import {subjects} from './subjects';

export interface Parts {
  settings: Settings;
  clock: Clock;
  log: Log;
  pool: SqlPool;
  /** Stand-ins for the adapters that the settings would choose. */
  adapters?: Partial<Adapters>;
}

/** Brings the database up to date and joins the parts. */
export async function buildServices({
  adapters,
  ...parts
}: Parts): Promise<Services> {
  const {settings, pool} = parts;
  const db = queryBuilderOn(pool);
  await migrate(
    db,
    subjects.map(subject => subject.migrations ?? {}),
  );
  await checkInstallation(db, settings);
  const base = {
    ...parts,
    db,
    vault: createVault(settings),
    isTestMoney: settings.VMS_MODE === 'test',
  };
  return {...base, ...adaptersFor(base), ...adapters};
}
