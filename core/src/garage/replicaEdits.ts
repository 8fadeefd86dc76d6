import type {ActionContext, GarageAction} from './actions';
import {checkEdit} from './editRules';
import {editsFor, recordIdOf} from './edits';
import type {OrProblem, Problem} from './problems';
import {findReading} from './readingLog';
import {distanceSincePrevious, type Distance} from './readingRules';
import {
  readingOf,
  vehicleIdOf,
  type Edit,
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

/** Changing a refused record starts from what the driver typed, not from what the server kept. */
function refusedVersion(
  {corrections}: Replica,
  action: GarageAction,
  kept: GarageRecord | undefined,
): GarageRecord | undefined {
  if (action.type === 'remove' || !('id' in action)) return undefined;
  const change = corrections.find(each => each.change.id === action.id)?.change;
  if (!change || change.kind === 'removal') return undefined;
  return kept && kept.updated_at > change.updated_at
    ? {...change, updated_at: kept.updated_at}
    : change;
}

function plan(
  replica: Replica,
  action: GarageAction,
  context: ActionContext,
): OrProblem<{id: string; edits: Edit[]; kept: GarageRecord | undefined}> {
  const id = recordIdOf(action);
  const kept = id === undefined ? undefined : findRecord(replica, id);
  const old = refusedVersion(replica, action, kept) ?? kept;
  const vehicleId =
    'vehicle_id' in action ? action.vehicle_id : old && vehicleIdOf(old);
  const planned = editsFor(
    action,
    {old, vehicle: vehicleOf(replica, vehicleId)},
    context,
  );
  return 'problem' in planned ? planned : {...planned, kept};
}

function check(
  replica: Replica,
  edit: Edit,
  old: GarageRecord | undefined,
  now: Date,
): Problem | null {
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
  for (const edit of planned.edits) {
    const {change} = edit;
    const old = change.id === planned.id ? planned.kept : undefined;
    const problem = check(next, edit, old, context.now);
    if (problem) return {problem};
    next = {...withChanges(next, [change], !old), queue: [...next.queue, edit]};
    if (change.kind !== 'vehicle') next = discardCorrection(next, change.id);
  }
  return {replica: next, id: planned.id};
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
  const [edit] = planned.edits;
  const reading = readingOf(edit?.change);
  if (!edit || !reading)
    return {problem: null, odometer_mi: null, distance: null};
  const months = findVehicle(replica, reading.vehicle_id)?.months ?? [];
  return {
    problem: check(replica, edit, planned.kept, moment.now),
    odometer_mi: reading.odometer_mi,
    distance: distanceSincePrevious(months, reading, readingOf(planned.kept)),
  };
}
