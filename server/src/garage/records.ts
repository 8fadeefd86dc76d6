import type {Day} from '@vms/core/calendar';
import {MEMORY_DAYS, type MileagePoint} from '@vms/core/garage/likelyRange';
import {withReadings} from '@vms/core/garage/readingLog';
import {
  readingOf,
  vehicleIdOf,
  type Change,
  type ReadingLog,
} from '@vms/core/garage/records';
import {sql} from 'kysely';
import {prepared} from '../database/prepared';
import type {Db} from '../database/tables';
import {NO_ODOMETER, type RecordRow} from './tables';

export interface Driver {
  id: string;
  time_zone: string;
}

export type Found = Pick<RecordRow, 'record'>;

/** The readings of vehicle $2 of user $1, services with an odometer among them. */
export const READINGS = `garage_records where user_id = $1 and vehicle_id = $2 and odometer_mi >= 0`;
export const OLDEST_FIRST = 'order by day, odometer_mi, id';
export const NEWEST_FIRST = 'order by day desc, odometer_mi desc, id desc';

const selectByIds = prepared<Found, [userId: string, ids: string[]]>(
  'garage_by_ids',
  // A subquery for each id keeps the plan on the primary key, whatever the statistics say.
  `select found.record from unnest($2::uuid[]) as wanted (id),
   lateral (select record from garage_records where id = wanted.id and user_id = $1 limit 1) found`,
);

/** Deleted records are found as removals. */
export async function findRecords(
  db: Db,
  userId: string,
  ids: string[],
): Promise<Map<string, Change>> {
  const rows = ids.length > 0 ? await selectByIds(db, userId, ids) : [];
  return new Map(rows.map(({record}) => [record.id, record]));
}

export async function findRecord(
  db: Db,
  userId: string,
  id: string,
): Promise<Change | undefined> {
  return (await findRecords(db, userId, [id])).get(id);
}

/** In the order that they were added. */
export async function listVehicleIds(
  db: Db,
  userId: string,
): Promise<string[]> {
  const {rows} = await sql<{id: string}>`
    select id from garage_records where user_id = ${userId} and kind = 'vehicle'
    order by record->>'created_at' collate "C", id`.execute(db);
  return rows.map(({id}) => id);
}

const selectIntervalCount = prepared<
  {count: number},
  [userId: string, vehicleId: string]
>(
  'garage_interval_count',
  `select count(*) from garage_records where user_id = $1 and vehicle_id = $2 and kind = 'interval'`,
);

export async function countIntervals(
  db: Db,
  userId: string,
  vehicleId: string,
): Promise<number> {
  const [row] = await selectIntervalCount(db, userId, vehicleId);
  return row?.count ?? 0;
}

const selectAround = prepared<
  Found,
  [userId: string, vehicleId: string, day: Day]
>(
  'garage_readings_around',
  `(select record from ${READINGS} and day < $3 ${NEWEST_FIRST} limit 2)
   union all (select record from ${READINGS} and day = $3)
   union all (select record from ${READINGS} and day > $3 ${OLDEST_FIRST} limit 2)`,
);

/** A day's readings and two on each side, since one of them may be the reading that is being moved. */
export async function readLogAround(
  db: Db,
  userId: string,
  vehicleId: string,
  day: Day,
): Promise<ReadingLog> {
  const rows = await selectAround(db, userId, vehicleId, day);
  return withReadings(
    [],
    rows.flatMap(({record}) => readingOf(record) ?? []),
  );
}

const selectRecentPoints = prepared<
  MileagePoint,
  [userId: string, vehicleId: string]
>(
  'garage_recent_points',
  `with horizon as (select max(day) - ${MEMORY_DAYS} as start from ${READINGS})
   select day, odometer_mi as miles from ${READINGS}
     and day >= coalesce((select max(day) from ${READINGS} and day < (select start from horizon)), '-infinity')
   ${OLDEST_FIRST}`,
);

/** As much of the log as a likely range is drawn from, oldest first. */
export function readRecentPoints(
  db: Db,
  userId: string,
  vehicleId: string,
): Promise<MileagePoint[]> {
  return selectRecentPoints(db, userId, vehicleId);
}

function rowOf(record: Change, version: number): Omit<RecordRow, 'user_id'> {
  const reading = readingOf(record);
  return {
    id: record.id,
    version,
    record,
    kind: record.kind,
    vehicle_id: vehicleIdOf(record),
    day:
      record.kind === 'service' ? record.done_on : (reading?.logged_on ?? null),
    odometer_mi: reading?.odometer_mi ?? NO_ODOMETER,
    is_swap: reading !== undefined && reading.new_dial_mi !== null,
  };
}

const INSERT = `
  insert into garage_records (user_id, id, version, record, kind, vehicle_id, day, odometer_mi, is_swap)
  select $1, row.* from jsonb_to_recordset($2::text::jsonb) as row (
    id uuid, version bigint, record jsonb, kind text, vehicle_id uuid,
    day date, odometer_mi integer, is_swap boolean)
  on conflict (id, user_id)`;

type Insert = [userId: string, rows: string];

const upsert = prepared<never, Insert>(
  'garage_upsert',
  `${INSERT} do update set version = excluded.version, record = excluded.record, kind = excluded.kind,
     day = excluded.day, odometer_mi = excluded.odometer_mi, is_swap = excluded.is_swap`,
);
const insertNew = prepared<Pick<RecordRow, 'kind'>, Insert>(
  'garage_insert_new',
  `${INSERT} do nothing returning kind`,
);

export async function storeRecord(
  tx: Db,
  userId: string,
  record: Change,
  version: number,
): Promise<void> {
  await upsert(tx, userId, JSON.stringify([rowOf(record, version)]));
}

/** Skips ids that are taken or were deleted, and returns the kind of each record that it added. */
export async function storeNewRecords(
  tx: Db,
  userId: string,
  records: Change[],
  firstVersion: number,
): Promise<Change['kind'][]> {
  const rows = records.map((record, index) =>
    rowOf(record, firstVersion + index),
  );
  const added = await insertNew(tx, userId, JSON.stringify(rows));
  return added.map(({kind}) => kind);
}
