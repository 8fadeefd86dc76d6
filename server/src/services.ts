import type {Adapters} from './adapters';
import type {Clock} from './clock';
import type {SqlPool} from './database/pool';
import type {Db} from './database/tables';
import type {Vault} from './lib/vault';
import type {Log} from './log';
import type {Settings} from './settings';

/** What every route, job and operator command works with. */
export interface Services extends Adapters {
  settings: Settings;
  clock: Clock;
  log: Log;
  db: Db;
  pool: SqlPool;
  vault: Vault;
  isTestMoney: boolean;
}
