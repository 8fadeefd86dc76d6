import type {NoticeKind, NoticeLinks} from '@vms/core/api/notifications';
import type {Basis} from '@vms/core/garage/reminders';
import type {Generated} from 'kysely';

export interface NoticeRow {
  id: string;
  user_id: string;
  kind: NoticeKind;
  event_key: string;
  title: string;
  body: string;
  links: NoticeLinks;
  /** For a reminder: what tells whether a later correction has made it false. */
  basis: Basis | null;
  read: Generated<boolean>;
  created_at: Date;
}

declare module '../database/tables' {
  interface Tables {
    notices: NoticeRow;
  }
}

export const notificationsSchema = `
  create table notices (
    id uuid primary key,
    user_id uuid not null references users,
    kind text not null,
    event_key text not null,
    title text not null,
    body text not null,
    links jsonb not null,
    basis jsonb,
    read boolean not null default false,
    created_at timestamptz not null,
    unique (user_id, event_key)
  );
  create index on notices (user_id, created_at, id);
`;
