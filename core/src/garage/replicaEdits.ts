import type {ActionContext, GarageAction} from './actions';
import {checkEdit} from './editRules';
import {planAction, recordIdOf, type Plan, type Step} from './edits';
import type {OrProblem, Problem} from './problems';
import {findReading} from './readingLog';
import {distanceSincePrevious, type Distance} from './readingRules';
import {
  readingOf,
  vehicleIdOf,
  type GarageRecord,
  type Moment,
  type VehicleData,
} from './records';
import {findVehicle, listVehicles, withChanges, type Replica} from './replica';

export function findRecord(
  replica: Replica,
  id: string,
): GarageRecord | undefined {
  if (id === replica.preferences.id) return replica.preferences;
  const vehicles = listVehicles(replica);
  for (const {record, intervals, services} of vehicles) {
    const found = [record, ...intervals, ...services].find(
      each => each.id === id,
    );
    if (found) return found;
  }
  for (const {months} of vehicles) {
    const found = findReading(months, id);
    if (found) return found;
  }
  return undefined;
}

function vehicleOf(
  replica: Replica,
  id: string | null | undefined,
): VehicleData | undefined {
  return id ? findVehicle(replica, id) : undefined;
}

function refusedVersion(
  {corrections}: Replica,
  action: GarageAction,
): GarageRecord | undefined {
  if (action.type === 'remove' || !('id' in action)) return undefined;
  const change = corrections.find(each => each.change.id === action.id)?.change;
  return change?.kind === 'removal' ? undefined : change;
}

function plan(
  replica: Replica,
  action: GarageAction,
  context: ActionContext,
): OrProblem<Plan> {
  const id = recordIdOf(action);
  const old = id === undefined ? undefined : findRecord(replica, id);
  const refused = refusedVersion(replica, action);
  const known = old ?? refused;
  const vehicleId =
    'vehicle_id' in action ? action.vehicle_id : known && vehicleIdOf(known);
  return planAction(
    action,
    {old, refused, vehicle: vehicleOf(replica, vehicleId)},
    context,
  );
}

function check(replica: Replica, {edit, old}: Step, now: Date): Problem | null {
  const vehicle = vehicleOf(replica, vehicleIdOf(edit.change));
  const siblings =
    edit.change.kind === 'vehicle' ? listVehicles(replica) : vehicle?.intervals;
  return checkEdit(
    edit,
    {old, months: vehicle?.months ?? [], siblings: siblings?.length ?? 0},
    now,
  );
}

/** Forgets a refused edit. Given a vehicle's id, it forgets all of that vehicle's. */
export function discardCorrection(replica: Replica, id: string): Replica {
  const corrections = replica.corrections.filter(
    ({change}) => change.id !== id && vehicleIdOf(change) !== id,
  );
  return corrections.length === replica.corrections.length
    ? replica
    : {...replica, corrections};
}

/**
 * Checks an action, applies it and queues it for the server. `id` is the record that it made or changed.
 * A refused edit is corrected or confirmed by changing its record.
 */
export function act(
  replica: Replica,
  action: GarageAction,
  context: ActionContext,
): OrProblem<{replica: Replica; id: string}> {
  const planned = plan(replica, action, context);
  if ('problem' in planned) return planned;

  let next = replica;
  for (const step of planned.steps) {
    const problem = check(next, step, context.now);
    if (problem) return {problem};
    next = withChanges(next, [step.edit.change], !step.old);
  }
  const {id, kind} = planned.record;
  if (kind !== 'vehicle') next = discardCorrection(next, id);
  const queue = next.queue.concat(planned.steps.map(({edit}) => edit));
  return {replica: {...next, queue}, id};
}

export interface ReadingPreview {
  /** What saving it would run into. */
  problem: Problem | null;
  /** The true mileage, once the entry is complete. */
  odometer_mi: number | null;
  distance: Distance | null;
}

/** What a form shows while a reading or a service's odometer is typed. */
export function previewReading(
  replica: Replica,
  action: GarageAction,
  moment: Moment,
): ReadingPreview {
  const newId = (): string => 'ffffffff-ffff-ffff-ffff-ffffffffffff';
  const planned = plan(replica, action, {...moment, newId});
  if ('problem' in planned)
    return {...planned, odometer_mi: null, distance: null};
  const [step, ...more] = planned.steps;
  const reading = readingOf(planned.record);
  // A corrected swap takes several steps, which only saving can check.
  if (!step || !reading || more.length > 0)
    return {
      problem: null,
      odometer_mi: reading?.odometer_mi ?? null,
      distance: null,
    };
  const months = findVehicle(replica, reading.vehicle_id)?.months ?? [];
  return {
    problem: check(replica, step, moment.now),
    odometer_mi: reading.odometer_mi,
    distance: distanceSincePrevious(months, reading, readingOf(step.old)),
  };
}
