import {sql} from 'kysely';

/** Every table in every schema, as `schema.table`. */
export async function allTables(db) {
  const {rows} = await sql`
    select table_schema || '.' || table_name as name from information_schema.tables
    where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')
    order by 1`.execute(db);
  return rows.map(row => row.name);
}

/** The tables that hold any of these texts, in any case and in any column, json and bytea included. */
export async function tablesHolding(db, texts: string[]) {
  const needles = texts.flatMap(text => [
    text.toLowerCase(),
    Buffer.from(text).toString('hex'),
  ]);
  const found = [];
  for (const table of await allTables(db)) {
    const {rows} =
      await sql`select lower(each::text) as text from ${sql.table(table)} as each`.execute(
        db,
      );
    if (rows.some(row => needles.some(needle => row.text.includes(needle))))
      found.push(table.replace('public.', ''));
  }
  return found;
}
