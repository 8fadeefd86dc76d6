import type {Day} from '@vms/core/calendar';
import type {Change} from '@vms/core/garage/records';

/** Stands in `odometer_mi` for a record that is no reading, so that the column can be sorted and paged. */
export const NO_ODOMETER = -1;

export interface RecordRow {
  user_id: string;
  id: string;
  /** The garage's version when this row last changed. */
  version: number;
  /** The record as phones hold it. The columns below repeat the parts that are searched. */
  record: Change;
  kind: Change['kind'];
  vehicle_id: string | null;
  day: Day | null;
  odometer_mi: number;
  is_swap: boolean;
}

declare module '../database/tables' {
  interface Tables {
    /** A driver's row is the lock on their garage, and deleting it deletes all the rest. */
    garages: {user_id: string; version: number};
    garage_records: RecordRow;
    /** What tells this database's versions from those that a restore has lost. */
    garage_commits: {user_id: string; first_version: number; mark: string};
    /** The edits that have been applied, so that sending one again does nothing. */
    garage_edits: {user_id: string; id: string; applied_at: Date};
    /** When the calendar next matters to a vehicle's reminders. */
    garage_checks: {
      user_id: string;
      vehicle_id: string;
      check_on: Day;
      check_at: Date;
    };
  }
}

export const garageSchema = `
  create table garages (
    user_id uuid primary key references users,
    version bigint not null
  );

  create table garage_records (
    user_id uuid not null references garages on delete cascade,
    id uuid not null,
    version bigint not null,
    record jsonb not null,
    kind text not null check (kind in
      ('vehicle', 'reading', 'interval', 'service', 'preferences', 'removal')),
    vehicle_id uuid,
    day date,
    odometer_mi integer not null,
    is_swap boolean not null,
    primary key (id, user_id)
  );
  create unique index on garage_records (user_id, version);
  create index on garage_records (vehicle_id, user_id, day, odometer_mi, id)
    where odometer_mi >= 0;
  create index on garage_records (vehicle_id, user_id, day, odometer_mi, id)
    where kind = 'service';
  create index on garage_records (vehicle_id, user_id) where kind = 'interval' or is_swap;
  create index on garage_records (user_id) where kind = 'vehicle';

  create table garage_commits (
    user_id uuid not null references garages on delete cascade,
    first_version bigint not null,
    mark text not null,
    primary key (user_id, first_version)
  );

  create table garage_edits (
    user_id uuid not null references garages on delete cascade,
    id uuid not null,
    applied_at timestamptz not null,
    primary key (user_id, id)
  );
  create index on garage_edits (applied_at);

  create table garage_checks (
    user_id uuid not null references garages on delete cascade,
    vehicle_id uuid not null,
    check_on date not null,
    check_at timestamptz not null,
    primary key (user_id, vehicle_id)
  );
  create index on garage_checks (check_at);
`;
