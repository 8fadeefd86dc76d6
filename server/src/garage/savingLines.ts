import {dayInZone, type Day} from '@vms/core/calendar';
import {vehicleName} from '@vms/core/garage/records';
import type {Db} from '../database/tables';
import {loadVehicles} from './loadVehicle';
import type {Driver} from './records';

export interface SavingLine {
  interval_id: string;
  vehicle_id: string;
  vehicle_name: string;
  service_type: string;
  est_cost_cents: number;
  cycle_key: string;
  due_on: Day;
}

/** Each of a driver's intervals, with the date to save for. It takes no lock. */
export async function readSavingLines(
  db: Db,
  driver: Driver,
  now: Date,
): Promise<SavingLine[]> {
  const vehicles = await loadVehicles(
    db,
    driver.id,
    dayInZone(now, driver.time_zone),
  );
  return vehicles.flatMap(({vehicle, summary}) =>
    summary.intervals.map(interval => ({
      interval_id: interval.id,
      vehicle_id: interval.vehicle_id,
      vehicle_name: vehicleName(vehicle.record),
      service_type: interval.service_type,
      est_cost_cents: interval.est_cost_cents,
      cycle_key: interval.cycle_key,
      due_on: interval.saving_due_on,
    })),
  );
}
