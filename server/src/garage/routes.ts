import {DONE} from '@vms/core/api/fields';
import * as api from '@vms/core/api/garage';
import {syncGarage} from '@vms/core/api/sync';
import type {IntervalStatus} from '@vms/core/garage/due';
import {likelyDueRange} from '@vms/core/garage/farDates';
import {DEFAULT_PREFERENCES, type Change} from '@vms/core/garage/records';
import type {Router} from '../http/router';
import type {Services} from '../services';
import {DriverGarage} from './driverGarage';
import {pageOfHistory, pageOfShortList} from './lists';
import {loadVehicles} from './loadVehicle';
import {findRecord, readRecentPoints} from './records';
import {sync} from './sync';
import {
  intervalView,
  mileageView,
  serviceView,
  vehicleView,
  warningsView,
} from './views';

function vehicleRoutes(router: Router, services: Services): void {
  router.on(api.listVehicles, async ({caller, query}) => {
    const {today} = new DriverGarage(services, caller);
    const vehicles = await loadVehicles(services.db, caller.id, today);
    return pageOfShortList(
      vehicles.map(each => vehicleView(caller.id, each)),
      query,
    );
  });

  router.on(api.addVehicle, async ({caller, body: input}) => {
    const garage = new DriverGarage(services, caller);
    const {record} = await garage.perform({type: 'add_vehicle', input});
    return vehicleView(caller.id, await garage.vehicleOf(record));
  });

  router.on(api.readVehicle, async ({caller, params: {id}}) =>
    vehicleView(
      caller.id,
      await new DriverGarage(services, caller).vehicle(id),
    ),
  );

  router.on(api.changeVehicle, async ({caller, params: {id}, body: input}) => {
    const garage = new DriverGarage(services, caller);
    await garage.perform({type: 'change_vehicle', id, input});
    return vehicleView(caller.id, await garage.vehicle(id));
  });
}

function mileageRoutes(router: Router, services: Services): void {
  router.on(api.listMileage, async ({caller, params: {id}, query}) => {
    const {vehicle} = await new DriverGarage(services, caller).vehicle(id);
    const page = await pageOfHistory(
      services.db,
      caller.id,
      id,
      'readings',
      query,
    );
    return {
      ...page,
      items: page.items.map(each => mileageView(each, vehicle.swaps)),
    };
  });

  router.on(api.logMileage, async ({caller, params, body: input}) => {
    const garage = new DriverGarage(services, caller);
    const {record, swaps} = await garage.perform({
      type: 'add_reading',
      vehicle_id: params.id,
      input,
    });
    return mileageView(record, swaps);
  });

  router.on(api.readMileage, async ({caller, params: {id}}) => {
    const garage = new DriverGarage(services, caller);
    const record = await garage.record(id);
    return mileageView(record, (await garage.vehicleOf(record)).vehicle.swaps);
  });

  router.on(api.correctMileage, async ({caller, params: {id}, body: input}) => {
    const garage = new DriverGarage(services, caller);
    const {record, swaps} = await garage.perform({
      type: 'change_reading',
      id,
      input,
    });
    return mileageView(record, swaps);
  });
}

async function statusOf(
  garage: DriverGarage,
  record: Change,
): Promise<IntervalStatus> {
  return intervalView((await garage.vehicleOf(record)).summary, record.id);
}

function intervalRoutes(router: Router, services: Services): void {
  router.on(api.listIntervals, async ({caller, params: {id}, query}) => {
    const {summary} = await new DriverGarage(services, caller).vehicle(id);
    return pageOfShortList(summary.intervals, query);
  });

  router.on(api.addInterval, async ({caller, params, body: input}) => {
    const garage = new DriverGarage(services, caller);
    const {record} = await garage.perform({
      type: 'add_interval',
      vehicle_id: params.id,
      input,
    });
    return statusOf(garage, record);
  });

  router.on(api.readInterval, async ({caller, params: {id}}) => {
    const garage = new DriverGarage(services, caller);
    return statusOf(garage, await garage.record(id));
  });

  router.on(api.readForecast, async ({caller, params: {id}}) => {
    const garage = new DriverGarage(services, caller);
    const status = await statusOf(garage, await garage.record(id));
    const points = await readRecentPoints(
      services.db,
      caller.id,
      status.vehicle_id,
    );
    return {
      estimated_due_on: status.estimated_due_on,
      likely_range: likelyDueRange(status, points, garage.today),
    };
  });

  router.on(api.changeInterval, async ({caller, params: {id}, body: input}) => {
    const garage = new DriverGarage(services, caller);
    const {record} = await garage.perform({type: 'change_interval', id, input});
    return statusOf(garage, record);
  });
}

function serviceRoutes(router: Router, services: Services): void {
  router.on(api.listServices, async ({caller, params: {id}, query}) => {
    await new DriverGarage(services, caller).vehicle(id);
    const page = await pageOfHistory(
      services.db,
      caller.id,
      id,
      'services',
      query,
    );
    return {...page, items: page.items.map(serviceView)};
  });

  router.on(api.logService, async ({caller, params, body: input}) => {
    const garage = new DriverGarage(services, caller);
    const {record} = await garage.perform({
      type: 'add_service',
      vehicle_id: params.id,
      input,
    });
    return serviceView(record);
  });

  router.on(api.readService, async ({caller, params: {id}}) =>
    serviceView(await findRecord(services.db, caller.id, id)),
  );

  router.on(api.correctService, async ({caller, params: {id}, body: input}) => {
    const garage = new DriverGarage(services, caller);
    const {record} = await garage.perform({type: 'change_service', id, input});
    return serviceView(record);
  });
}

const DELETIONS = [
  [api.deleteVehicle, 'vehicle'],
  [api.deleteMileage, 'reading'],
  [api.deleteInterval, 'interval'],
  [api.undoService, 'service'],
] as const;

export function garageRoutes(router: Router, services: Services): void {
  vehicleRoutes(router, services);
  mileageRoutes(router, services);
  intervalRoutes(router, services);
  serviceRoutes(router, services);

  for (const [endpoint, kind] of DELETIONS) {
    router.on(endpoint, async ({caller, params: {id}}) => {
      await new DriverGarage(services, caller).perform({
        type: 'remove',
        kind,
        id,
      });
      return DONE;
    });
  }

  router.on(api.readWarnings, async ({caller}) =>
    warningsView(
      await findRecord(services.db, caller.id, DEFAULT_PREFERENCES.id),
    ),
  );

  router.on(api.changeWarnings, async ({caller, body: input}) => {
    const garage = new DriverGarage(services, caller);
    const {record} = await garage.perform({type: 'change_preferences', input});
    return warningsView(record);
  });

  router.on(syncGarage, ({caller, body}) => sync(services, caller, body));
}
