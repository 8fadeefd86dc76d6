import type {Kysely} from 'kysely';
import type {Mode} from '../settings';

/** Each subject adds its own tables to this, in its `tables.ts`. */
export interface Tables {
  installation: {mode: Mode; key_fingerprint: string | null};
  rate_limits: {key: string; points: number; expire: number | null};
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export const baseSchema = `
  create table installation (
    is_only_row boolean primary key default true check (is_only_row),
    mode text not null check (mode in ('test', 'live')),
    key_fingerprint uuid
  );

  create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );
`;
