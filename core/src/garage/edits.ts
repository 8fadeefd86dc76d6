import {changeSchemas} from '../api/garageRecords';
import type {ActionContext, GarageAction, Target} from './actions';
import {offsetChange, readingsPast} from './dial';
import {
  draftInterval,
  draftReading,
  draftService,
  withPlainDay,
  type Draft,
} from './drafts';
import {problem, validated, type OrProblem} from './problems';
import {latestReading} from './readingLog';
import {timeAt} from './readingTime';
import {
  DEFAULT_PREFERENCES,
  readingOf,
  type Change,
  type Edit,
  type GarageRecord,
} from './records';

const NOT_FOUND = {problem: problem('not_found')};

/** The record that an action changes. One that it adds has an id only if the caller chose it. */
export function recordIdOf(action: GarageAction): string | undefined {
  if (action.type === 'change_preferences') return DEFAULT_PREFERENCES.id;
  return 'id' in action ? action.id : action.input.id;
}

/** A form leaves `undefined` where a request leaves nothing. */
function given<Input extends object>(input: Input): Input {
  const entries = Object.entries(input).filter(
    ([, value]) => value !== undefined,
  );
  return Object.fromEntries(entries) as Input;
}

function draftOf(
  action: GarageAction,
  {old, vehicle}: Target,
  context: ActionContext,
): Draft<Change> {
  if (action.type === 'change_preferences')
    return {
      draft: {...DEFAULT_PREFERENCES, ...old, ...given(action.input)} as Change,
    };
  if (action.type === 'add_vehicle') {
    const {make, model, year, nickname = null} = action.input;
    const created_at = context.now.toISOString();
    return {draft: {kind: 'vehicle', make, model, year, nickname, created_at}};
  }
  if (!vehicle) return NOT_FOUND;

  switch (action.type) {
    case 'add_reading':
      return draftReading(action.input, undefined, vehicle, context);
    case 'add_interval':
      return draftInterval(given(action.input), undefined, vehicle, context);
    case 'add_service':
      return draftService(given(action.input), undefined, vehicle, context);
    case 'change_vehicle': {
      const {odometer_mi, confirm_jump, ...details} = given(action.input);
      return old?.kind === 'vehicle'
        ? {draft: {...old, ...details}}
        : NOT_FOUND;
    }
    case 'change_interval':
      return old?.kind === 'interval'
        ? draftInterval(given(action.input), old, vehicle, context)
        : NOT_FOUND;
    case 'change_service':
      return old?.kind === 'service'
        ? draftService(given(action.input), old, vehicle, context)
        : NOT_FOUND;
    case 'change_reading': {
      if (old?.kind === 'reading')
        return draftReading(action.input, old, vehicle, context);
      if (old?.kind !== 'service' || !readingOf(old)) return NOT_FOUND;
      const {odometer_mi, logged_at, logged_on, new_dial_mi, note} =
        withPlainDay(action.input);
      if (new_dial_mi != null) return {problem: problem('service_reading')};
      const done_on = logged_at
        ? timeAt(logged_at, context).logged_on
        : logged_on;
      return draftService(
        given({odometer_mi, done_on, note}),
        old,
        vehicle,
        context,
      );
    }
    case 'remove':
      if (old?.kind === action.kind)
        return {draft: {kind: 'removal', vehicle_id: vehicle.record.id}};
      return action.kind === 'reading' && readingOf(old)
        ? {problem: problem('service_reading')}
        : NOT_FOUND;
  }
}

/** An edit is later than the version that it was made from, even on a phone whose clock is slow. */
function stampAfter(old: GarageRecord | undefined, now: Date): string {
  const after = old ? Date.parse(old.updated_at) + 1 : 0;
  return new Date(Math.max(now.getTime(), after)).toISOString();
}

function finish(
  drafted: Draft<Change>,
  identity: {id: string; vehicle_id?: string; updated_at: string},
): OrProblem<{value: Change}> {
  if ('problem' in drafted) return drafted;
  const {kind = 'removal'} = drafted.draft;
  return validated<Change>(changeSchemas[kind], {
    ...drafted.draft,
    ...identity,
  });
}

export interface Step {
  edit: Edit;
  /** The record that it replaces. */
  old: GarageRecord | undefined;
}

export interface Plan {
  /** The record that the action is about, as it will stand. */
  record: Change;
  steps: Step[];
}

const stepOf = (
  change: Change,
  old: GarageRecord | undefined,
  isConfirmed: boolean,
  {newId}: ActionContext,
): Step => ({
  edit: {id: newId(), change, ...(isConfirmed && {confirm_jump: true})},
  old,
});

/** Correcting a replaced odometer moves every later reading with it, in an order that keeps them rising. */
function withLaterReadings(
  step: Step,
  {old, vehicle}: Target,
  context: ActionContext,
): OrProblem<{steps: Step[]}> {
  const shift = offsetChange(readingOf(old), readingOf(step.edit.change));
  if (shift === 0 || old?.kind !== 'reading' || !vehicle)
    return {steps: [step]};
  const services = new Map(vehicle.services.map(each => [each.id, each]));
  const steps = [step];
  for (const reading of readingsPast(old, vehicle.months)) {
    const record = services.get(reading.id) ?? reading;
    const moved = finish(
      {draft: {...record, odometer_mi: reading.odometer_mi + shift}},
      {id: record.id, updated_at: stampAfter(record, context.now)},
    );
    if ('problem' in moved) return moved;
    steps.push(stepOf(moved.value, record, true, context));
  }
  return {steps: shift > 0 ? steps.reverse() : steps};
}

/** The reading that comes with a vehicle's details, if it says anything new. */
function odometerDraft(
  action: GarageAction,
  {vehicle}: Target,
  context: ActionContext,
): Draft<Change> | undefined {
  if (action.type === 'add_vehicle')
    return draftReading(
      action.input,
      undefined,
      {months: [], swaps: []},
      context,
    );
  if (action.type !== 'change_vehicle' || !vehicle) return undefined;
  const {odometer_mi} = action.input;
  const current = latestReading(vehicle.months)?.odometer_mi;
  return odometer_mi === undefined || odometer_mi === current
    ? undefined
    : draftReading({odometer_mi}, undefined, vehicle, context);
}

/** Turns an action into edits. Adding a record that is already there needs none, so a repeated request is harmless. */
export function planAction(
  action: GarageAction,
  target: Target,
  context: ActionContext,
): OrProblem<Plan> {
  const {old, refused} = target;
  const parent = 'vehicle_id' in action ? {vehicle_id: action.vehicle_id} : {};
  const isSameVehicle =
    !old || !('vehicle_id' in old) || old.vehicle_id === parent.vehicle_id;
  if (old && action.type === `add_${old.kind}` && isSameVehicle)
    return {record: old, steps: []};

  const id = recordIdOf(action) ?? context.newId();
  const updated_at = stampAfter(old, context.now);
  const draft = draftOf(action, {...target, old: refused ?? old}, context);
  const finished = finish(draft, {id, updated_at, ...parent});
  if ('problem' in finished) return finished;
  const record = finished.value;
  const isConfirmed =
    'input' in action &&
    'confirm_jump' in action.input &&
    action.input.confirm_jump === true;
  const step = stepOf(record, old, isConfirmed, context);

  const odometer = odometerDraft(action, target, context);
  if (!odometer) {
    const all = withLaterReadings(step, target, context);
    return 'problem' in all ? all : {record, ...all};
  }
  const reading = finish(odometer, {
    id: context.newId(),
    vehicle_id: id,
    updated_at,
  });
  if ('problem' in reading) return reading;
  return {
    record,
    steps: [step, stepOf(reading.value, undefined, isConfirmed, context)],
  };
}
