export interface AuditRow {
  id: string;
  action: string;
  /** The account, dispute or payout acted on. People are named by id alone. */
  subject_id: string | null;
  details: Record<string, string | number | boolean | null>;
  created_at: Date;
}

declare module '../database/tables' {
  interface Tables {
    audit_log: AuditRow;
  }
}

export const operatorSchema = `
  create table audit_log (
    id uuid primary key,
    action text not null,
    subject_id uuid,
    details jsonb not null,
    created_at timestamptz not null
  );
  create index on audit_log (created_at, id);
  create index on audit_log (subject_id);

  create trigger append_only before update or delete or truncate on audit_log
    for each statement execute function refuse_change();
`;
