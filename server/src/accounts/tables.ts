import type {HomeArea, Role, VendorStatus} from '@vms/core/api/accounts';

export interface UserRow {
  id: string;
  role: Role;
  /** Null, like the password, once the account is deleted. */
  email: string | null;
  password_hash: string | null;
  email_proved_at: Date | null;
  display_name: string;
  time_zone: string;
  home_area: HomeArea | null;
  created_at: Date;
  deleted_at: Date | null;
}

export interface VendorRow {
  /** The id of the account that owns the shop. */
  id: string;
  business_name: string;
  lat: number | null;
  lon: number | null;
  status: VendorStatus;
}

declare module '../database/tables' {
  interface Tables {
    users: UserRow;
    vendors: VendorRow;
    /** `id` is the hash of the bearer token. */
    sessions: {id: string; user_id: string; expires_at: Date};
    /** An account has one code at most: the newest. */
    sign_in_codes: {
      user_id: string;
      code_hash: string;
      tries_left: number;
      expires_at: Date;
    };
  }
}

export const accountsSchema = `
  create table users (
    id uuid primary key,
    role text not null check (role in ('driver', 'vendor')),
    email text unique,
    password_hash text,
    email_proved_at timestamptz,
    display_name text not null,
    time_zone text not null,
    home_area jsonb,
    created_at timestamptz not null,
    deleted_at timestamptz
  );

  create table vendors (
    id uuid primary key references users,
    business_name text not null,
    lat double precision,
    lon double precision,
    status text not null check (status in ('pending', 'approved', 'suspended'))
  );

  create table sessions (
    id uuid primary key,
    user_id uuid not null references users,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);
`;

export const signInCodesSchema = `
  create table sign_in_codes (
    user_id uuid primary key references users,
    code_hash text not null,
    tries_left integer not null,
    expires_at timestamptz not null
  );
`;
