import {id as idField, instant} from '@vms/core/api/fields';
import {DEFAULT_PAGE_SIZE, type Page, type PageQuery} from '@vms/core/api/page';
import {sql, type SelectQueryBuilder} from 'kysely';
import {invalidField} from '../http/refusal';

function readCursor(cursor: string): [time: string, id: string] {
  const [time = '', id = ''] = Buffer.from(cursor, 'base64url')
    .toString()
    .split(' ');
  if (instant.validate(time).error || idField.validate(id).error) {
    throw invalidField('cursor', 'cursor must be a next_cursor from this list');
  }
  return [time, id];
}

/**
 * Narrows a query to one page, newest first, plus a row that tells whether
 * more follow. Give the table an index that ends in (time, id).
 */
export function newestFirst<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  table: Table & string,
  {cursor, limit = DEFAULT_PAGE_SIZE}: PageQuery,
  timeColumn = 'created_at',
): SelectQueryBuilder<Tables, Table, Row> {
  const time = sql.ref(`${table}.${timeColumn}`);
  const id = sql.ref(`${table}.id`);
  const page = query
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1);
  if (!cursor) return page;
  const [beforeTime, beforeId] = readCursor(cursor);
  return page.where(
    sql<boolean>`(${time}, ${id}) < (${beforeTime}::timestamptz, ${beforeId}::uuid)`,
  );
}

/** Turns what `newestFirst` found into the reply. */
export function toPage<
  Item extends {id: string} & Record<TimeKey, string>,
  TimeKey extends string = 'created_at',
>(
  found: Item[],
  {limit = DEFAULT_PAGE_SIZE}: PageQuery,
  timeKey = 'created_at' as TimeKey,
): Page<Item> {
  const items = found.slice(0, limit);
  const last = found.length > limit ? items.at(-1) : undefined;
  return {
    items,
    next_cursor: last
      ? Buffer.from(`${last[timeKey]} ${last.id}`).toString('base64url')
      : null,
  };
}
