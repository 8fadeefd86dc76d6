import type {Day} from '@vms/core/calendar';
import {paceWindowStart} from '@vms/core/garage/forecast';
import {
  DEFAULT_PREFERENCES,
  type VehicleData,
  type Warnings,
} from '@vms/core/garage/records';
import {findVehicle, slotWith} from '@vms/core/garage/replica';
import {summarize, type VehicleSummary} from '@vms/core/garage/summary';
import {prepared} from '../database/prepared';
import type {Db} from '../database/tables';
import {
  listVehicleIds,
  NEWEST_FIRST,
  OLDEST_FIRST,
  READINGS,
  type Found,
} from './records';

export interface LoadedVehicle {
  vehicle: VehicleData;
  warnings: Warnings;
  summary: VehicleSummary;
}

/** Vehicle $2 of user $1 with its intervals and odometer swaps, and the user's preferences. */
const FRAME = `
  select record from garage_records where id = $2 and user_id = $1 and kind = 'vehicle'
  union all select record from garage_records where id = '${DEFAULT_PREFERENCES.id}' and user_id = $1
  union all select record from garage_records
    where vehicle_id = $2 and user_id = $1 and (kind = 'interval' or is_swap)`;

/** Walks back through the services, and stops once each interval's last one is found. Its first row is empty. */
const LAST_SERVICES = `last_services (record, day, odometer_mi, id, sought) as (
  select null::jsonb, 'infinity'::date, 0, $2::uuid,
    array(select record->>'id' from frame where record->>'kind' = 'interval')
  union all
  select older.*,
    array(select unnest(sought) except select jsonb_array_elements_text(older.record->'interval_ids'))
  from last_services as newer, lateral (
    select record, day, odometer_mi, id from garage_records
    where vehicle_id = $2 and user_id = $1 and kind = 'service'
      and (day, odometer_mi, id) < (newer.day, newer.odometer_mi, newer.id)
      and record->'interval_ids' ?| sought
    ${NEWEST_FIRST} limit 1) as older
  where cardinality(sought) > 0)`;

// Of the history, `summarize` reads only each interval's last service, the latest reading,
// and the readings on each side of the days that it counts from. One statement gives one snapshot.
const selectForSummary = prepared<
  Found,
  [userId: string, vehicleId: string, windowStart: Day]
>(
  'garage_summary',
  `with recursive frame as (${FRAME}),
   ${LAST_SERVICES},
   starts as (
     select $3::date as start
     union select (record->>'added_on')::date from frame
       where record->>'kind' = 'interval' and record->>'last_done_mi' is null
     union select day from last_services where odometer_mi < 0)
   select record from frame
   union all select record from last_services where record is not null
   union all (select record from ${READINGS} ${NEWEST_FIRST} limit 1)
   union all select record from starts, lateral (
     (select record from ${READINGS} and day < start ${NEWEST_FIRST} limit 1)
     union all (select record from ${READINGS} and day >= start ${OLDEST_FIRST} limit 1)) around`,
);

type Loaded = Omit<LoadedVehicle, 'summary'>;

function assemble(vehicleId: string, rows: Found[]): Loaded | undefined {
  const records = [
    ...new Map(rows.map(({record}) => [record.id, record])).values(),
  ];
  const vehicle = findVehicle(
    {vehicles: {[vehicleId]: slotWith(records)}},
    vehicleId,
  );
  const warnings =
    records.find(record => record.kind === 'preferences') ??
    DEFAULT_PREFERENCES;
  return vehicle && {vehicle, warnings};
}

/** A vehicle as it stands today, with only as much of its history as that takes. */
export async function loadVehicle(
  db: Db,
  userId: string,
  vehicleId: string,
  today: Day,
): Promise<LoadedVehicle | undefined> {
  const rows = await selectForSummary(
    db,
    userId,
    vehicleId,
    paceWindowStart(today),
  );
  const loaded = assemble(vehicleId, rows);
  return (
    loaded && {
      ...loaded,
      summary: summarize(loaded.vehicle, loaded.warnings, today),
    }
  );
}

export async function loadVehicles(
  db: Db,
  userId: string,
  today: Day,
): Promise<LoadedVehicle[]> {
  const all: LoadedVehicle[] = [];
  for (const id of await listVehicleIds(db, userId)) {
    const loaded = await loadVehicle(db, userId, id, today);
    if (loaded) all.push(loaded);
  }
  return all;
}

const selectEverything = prepared<Found, [userId: string, vehicleId: string]>(
  'garage_everything',
  `${FRAME}
   union all select record from ${READINGS}
   union all select record from garage_records
     where vehicle_id = $2 and user_id = $1 and kind = 'service' and odometer_mi < 0`,
);

/** A vehicle with the whole of its history. */
export async function loadWholeVehicle(
  db: Db,
  userId: string,
  vehicleId: string,
): Promise<Loaded | undefined> {
  return assemble(vehicleId, await selectEverything(db, userId, vehicleId));
}
