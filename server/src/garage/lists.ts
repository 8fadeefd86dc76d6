import {day, id as idField} from '@vms/core/api/fields';
import {DEFAULT_PAGE_SIZE, type Page, type PageQuery} from '@vms/core/api/page';
import type {Change} from '@vms/core/garage/records';
import {sql} from 'kysely';
import type {Db} from '../database/tables';
import {invalidField, type Refusal} from '../http/refusal';
import {NEWEST_FIRST} from './records';
import type {RecordRow} from './tables';

const badCursor = (): Refusal =>
  invalidField('cursor', 'cursor must be a next_cursor from this list');

/** Pages a list that has a small limit of its own, and so comes whole unless `limit` says otherwise. */
export function pageOfShortList<Item>(
  items: Item[],
  {cursor = '0', limit = items.length}: PageQuery,
): Page<Item> {
  if (!/^\d{1,4}$/.test(cursor)) throw badCursor();
  const end = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), end),
    next_cursor: end < items.length ? String(end) : null,
  };
}

function olderThan(cursor: string | undefined): ReturnType<typeof sql> {
  if (!cursor) return sql`true`;
  const [, date, miles, id] = /^(.+)_(-?\d{1,7})_(.+)$/.exec(cursor) ?? [];
  if (!miles || day.validate(date).error || idField.validate(id).error)
    throw badCursor();
  return sql`(day, odometer_mi, id) < (${date}::date, ${miles}::integer, ${id}::uuid)`;
}

/** A vehicle's readings or services, newest first. */
export async function pageOfHistory(
  db: Db,
  userId: string,
  vehicleId: string,
  list: 'readings' | 'services',
  {cursor, limit = DEFAULT_PAGE_SIZE}: PageQuery,
): Promise<Page<Change>> {
  const {rows} = await sql<
    Pick<RecordRow, 'id' | 'record' | 'day' | 'odometer_mi'>
  >`
    select id, record, day, odometer_mi from garage_records
    where user_id = ${userId} and vehicle_id = ${vehicleId} and ${olderThan(cursor)}
      and ${list === 'readings' ? sql`odometer_mi >= 0` : sql`kind = 'service'`}
    ${sql.raw(NEWEST_FIRST)} limit ${limit + 1}`.execute(db);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(({record}) => record),
    next_cursor: last ? `${last.day}_${last.odometer_mi}_${last.id}` : null,
  };
}
