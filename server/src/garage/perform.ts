import type {GarageAction} from '@vms/core/garage/actions';
import {planAction, recordIdOf} from '@vms/core/garage/edits';
import {problemKinds, type Problem} from '@vms/core/garage/problems';
import {todayOf} from '@vms/core/garage/readingTime';
import {
  readingOf,
  vehicleIdOf,
  type Change,
  type Reading,
} from '@vms/core/garage/records';
import {v7 as uuidv7} from 'uuid';
import type {Db} from '../database/tables';
import {notFound, Refusal} from '../http/refusal';
import {loadVehicle, loadWholeVehicle} from './loadVehicle';
import {findRecord, type Driver} from './records';
import {GarageWriter} from './writer';

function refusalFor({code, message, field, ...extra}: Problem): Refusal {
  return new Refusal(problemKinds[code], {message, field, extra});
}

export interface Performed {
  /** The record as it now stands. */
  record: Change;
  /** The vehicle's odometer swaps beforehand. */
  swaps: Reading[];
}

/** Carries out what a driver asks for, in the caller's transaction, or throws a refusal. */
export function performAction(
  tx: Db,
  driver: Driver,
  now: Date,
  action: GarageAction,
): Promise<Performed> {
  return GarageWriter.run(tx, driver, now, async writer => {
    const id = recordIdOf(action);
    const old = id ? await findRecord(tx, driver.id, id) : undefined;
    if (old?.kind === 'removal') throw notFound();
    const vehicleId =
      'vehicle_id' in action ? action.vehicle_id : old && vehicleIdOf(old);
    const isSwap = readingOf(old)?.new_dial_mi != null;
    const load = isSwap ? loadWholeVehicle : loadVehicle;
    const loaded = vehicleId
      ? await load(tx, driver.id, vehicleId, todayOf(writer.moment))
      : undefined;

    const context = {...writer.moment, newId: () => uuidv7()};
    const plan = planAction(action, {old, vehicle: loaded?.vehicle}, context);
    if ('problem' in plan) throw refusalFor(plan.problem);
    for (const step of plan.steps) {
      const problem = await writer.save(step.edit, step.old);
      if (problem) throw refusalFor(problem);
    }
    return {record: plan.record, swaps: loaded?.vehicle.swaps ?? []};
  });
}
