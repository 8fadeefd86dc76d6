import {CompiledQuery} from 'kysely';
import type {Db} from './tables';

const statementNames = new Map<string, string>();

export function preparedName(text: string): string | undefined {
  return statementNames.get(text);
}

/** A statement on a hot path, which PostgreSQL parses and plans once per connection. */
export function prepared<Row, Values extends unknown[]>(
  name: string,
  text: string,
): (db: Db, ...values: Values) => Promise<Row[]> {
  statementNames.set(text, name);
  const query = CompiledQuery.raw(text);
  return async (db, ...parameters) => {
    const {rows} = await db.executeQuery<Row>({...query, parameters});
    return rows;
  };
}
