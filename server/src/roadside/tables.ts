import type {HelperChoices} from '@vms/core/api/roadside';
import type {Equipment, ProblemType} from '@vms/core/roadside/matching';
import type {Progress} from '@vms/core/roadside/states';

export interface HelperRow extends HelperChoices {
  user_id: string;
  lat: number | null;
  lon: number | null;
  last_seen: Date | null;
  rested_at: Date | null;
}

export interface AssistRow extends Progress {
  id: string;
  requester_id: string;
  helper_id: string | null;
  problem_type: ProblemType;
  needs: Equipment[];
  /** Blanked, and the coordinates erased, a day after closing. */
  note: string;
  lat: number | null;
  lon: number | null;
  created_at: Date;
  updated_at: Date;
}

declare module '../database/tables' {
  interface Tables {
    helper_profiles: HelperRow;
    assists: AssistRow;
    assist_withdrawals: {assist_id: string; helper_id: string};
  }
}

export const roadsideSchema = `
  create table helper_profiles (
    user_id uuid primary key references users,
    opted_in boolean not null,
    available boolean not null,
    equipment text[] not null,
    lat double precision,
    lon double precision,
    last_seen timestamptz,
    rested_at timestamptz,
    check (opted_in or (lat is null and lon is null and not available))
  );
  create index helpers_available on helper_profiles
    using gist (point(lon, lat)) where available;

  create table assists (
    id uuid primary key,
    requester_id uuid not null references users,
    helper_id uuid references users,
    problem_type text not null,
    needs text[] not null,
    note text not null,
    lat double precision,
    lon double precision,
    state text not null check (state in
      ('open', 'accepted', 'arrived', 'resolved', 'cancelled', 'expired')),
    opened_at timestamptz not null,
    closes_at timestamptz not null,
    created_at timestamptz not null,
    updated_at timestamptz not null
  );
  create unique index on assists (requester_id)
    where state in ('open', 'accepted', 'arrived');
  create unique index on assists (helper_id)
    where state in ('open', 'accepted', 'arrived');
  create index on assists (requester_id, created_at);
  create index on assists (helper_id);
  create index assists_open on assists
    using gist (point(lon, lat)) where state = 'open';
  create index assists_with_a_spot on assists (closes_at) where lat is not null;

  create table assist_withdrawals (
    assist_id uuid not null references assists on delete cascade,
    helper_id uuid not null references users,
    primary key (helper_id, assist_id)
  );
  create index on assist_withdrawals (assist_id);
`;
