import {allReadings} from '@vms/core/garage/readingLog';
import {timeOn, todayOf} from '@vms/core/garage/readingTime';
import type {
  IntervalRecord,
  Reading,
  ServiceRecord,
  VehicleRecord,
} from '@vms/core/garage/records';
import {v7 as uuidv7} from 'uuid';
import type {Db} from '../database/tables';
import {notFound} from '../http/refusal';
import {loadWholeVehicle} from './loadVehicle';
import {findRecords, type Driver} from './records';
import {GarageWriter} from './writer';

export interface VehicleHistory {
  vehicle: VehicleRecord;
  /** Oldest first, with those that services count as. */
  readings: Reading[];
  services: ServiceRecord[];
  intervals: IntervalRecord[];
}

export async function readHistory(
  db: Db,
  userId: string,
  vehicleId: string,
): Promise<VehicleHistory> {
  const loaded = await loadWholeVehicle(db, userId, vehicleId);
  if (!loaded) throw notFound();
  const {record, months, services, intervals} = loaded.vehicle;
  return {vehicle: record, readings: allReadings(months), services, intervals};
}

export type ImportedReading = Pick<Reading, 'logged_on' | 'odometer_mi'> &
  Partial<Pick<Reading, 'id' | 'new_dial_mi' | 'note'>>;

export type ImportedService = Pick<
  ServiceRecord,
  'done_on' | 'odometer_mi' | 'service_type'
> &
  Partial<
    Pick<ServiceRecord, 'id' | 'interval_ids' | 'cost_cents' | 'note' | 'shop'>
  >;

export interface Imported {
  readings: ImportedReading[];
  /** One with an odometer is also a reading. */
  services: ImportedService[];
  /** Readings of this vehicle that the import replaces. */
  removeIds?: string[];
}

/**
 * Adds rows that the caller has checked against the locked history, in time linear in their number.
 * An id that is taken, or whose record was deleted, is left out of the counts.
 */
export function addImported(
  tx: Db,
  driver: Driver,
  now: Date,
  vehicle_id: string,
  {readings, services, removeIds = []}: Imported,
): Promise<{readings_added: number; services_added: number}> {
  return GarageWriter.run(tx, driver, now, async writer => {
    const today = todayOf(writer.moment);
    const common = {vehicle_id, updated_at: now.toISOString()};
    const toReading = (row: ImportedReading): Reading => ({
      ...common,
      ...timeOn(row.logged_on, today, now),
      kind: 'reading',
      id: row.id ?? uuidv7(),
      source: 'import',
      odometer_mi: row.odometer_mi,
      new_dial_mi: row.new_dial_mi ?? null,
      note: row.note ?? null,
    });
    const toService = (row: ImportedService): ServiceRecord => {
      const {logged_on: done_on, ...time} = timeOn(row.done_on, today, now);
      return {
        ...common,
        ...time,
        kind: 'service',
        id: row.id ?? uuidv7(),
        done_on,
        odometer_mi: row.odometer_mi,
        service_type: row.service_type,
        interval_ids: row.interval_ids ?? [],
        cost_cents: row.cost_cents ?? null,
        note: row.note ?? null,
        shop: row.shop ?? null,
        payment_id: null,
      };
    };
    const added = await writer.addChecked(vehicle_id, [
      ...readings.map(toReading),
      ...services.map(toService),
    ]);

    for (const [id, old] of await findRecords(tx, driver.id, removeIds)) {
      if (old.kind === 'reading')
        await writer.save(
          {id: uuidv7(), change: {...common, kind: 'removal', id}},
          old,
        );
    }
    const readings_added = added.filter(kind => kind === 'reading').length;
    return {readings_added, services_added: added.length - readings_added};
  });
}
