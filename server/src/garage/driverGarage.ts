import {dayInZone, type Day} from '@vms/core/calendar';
import type {GarageAction} from '@vms/core/garage/actions';
import {vehicleIdOf, type Change} from '@vms/core/garage/records';
import {notFound} from '../http/refusal';
import type {Services} from '../services';
import {loadVehicle, type LoadedVehicle} from './loadVehicle';
import {performAction, type Performed} from './perform';
import {findRecord, type Driver} from './records';

/** One driver's garage, as the routes use it. Whatever is missing or someone else's is a 404. */
export class DriverGarage {
  constructor(
    private readonly services: Services,
    private readonly driver: Driver,
  ) {}

  get today(): Day {
    return dayInZone(this.services.clock.now(), this.driver.time_zone);
  }

  perform(action: GarageAction): Promise<Performed> {
    const {db, clock} = this.services;
    return db
      .transaction()
      .execute(tx => performAction(tx, this.driver, clock.now(), action));
  }

  async record(id: string): Promise<Change> {
    const record = await findRecord(this.services.db, this.driver.id, id);
    if (!record) throw notFound();
    return record;
  }

  async vehicle(id: string | null): Promise<LoadedVehicle> {
    const loaded =
      id &&
      (await loadVehicle(this.services.db, this.driver.id, id, this.today));
    if (!loaded) throw notFound();
    return loaded;
  }

  vehicleOf(record: Change): Promise<LoadedVehicle> {
    return this.vehicle(vehicleIdOf(record));
  }
}
