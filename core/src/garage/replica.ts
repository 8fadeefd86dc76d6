import {compareReadings, compareServices, compareText} from './order';
import type {Problem} from './problems';
import {withReadings} from './readingLog';
import {
  DEFAULT_PREFERENCES,
  readingOf,
  type Change,
  type Edit,
  type PreferencesRecord,
  type Removal,
  type VehicleData,
  type VehicleRecord,
} from './records';

/** A vehicle's readings can be downloaded before the vehicle itself. */
export interface VehicleSlot extends Omit<VehicleData, 'record'> {
  record: VehicleRecord | null;
}

/** An edit that the server refused. It is kept until the driver corrects or discards it. */
export interface Correction {
  change: Change;
  problem: Problem;
}

/**
 * A phone's copy of the garage, with its unsent edits already applied. It is plain
 * JSON and never changed in place: whatever an edit does not touch keeps its identity.
 */
export interface Replica {
  /** Null until the first sync. */
  cursor: string | null;
  /** The server has more changes than one reply held. */
  is_downloading: boolean;
  vehicles: Record<string, VehicleSlot>;
  preferences: PreferencesRecord;
  /** Oldest first. */
  queue: Edit[];
  corrections: Correction[];
  /** The server's deletions by record id, kept in case a restore loses them. */
  removals: Record<string, Removal>;
  /** While recovering from a restore: the records that the server has not yet shown that it holds. */
  unconfirmed: string[] | null;
}

export const EMPTY_REPLICA: Replica = {
  cursor: null,
  is_downloading: false,
  vehicles: {},
  preferences: DEFAULT_PREFERENCES,
  queue: [],
  corrections: [],
  removals: {},
  unconfirmed: null,
};

const EMPTY_SLOT: VehicleSlot = {
  record: null,
  intervals: [],
  services: [],
  swaps: [],
  months: [],
};

const hasArrived = (slot: VehicleSlot | undefined): slot is VehicleData =>
  Boolean(slot?.record);

export function findVehicle(
  {vehicles}: Pick<Replica, 'vehicles'>,
  id: string,
): VehicleData | undefined {
  const slot = vehicles[id];
  return hasArrived(slot) ? slot : undefined;
}

/** In the order that they were added. */
export function listVehicles({
  vehicles,
}: Pick<Replica, 'vehicles'>): VehicleData[] {
  return Object.values(vehicles)
    .filter(hasArrived)
    .sort(
      ({record: a}, {record: b}) =>
        compareText(a.created_at, b.created_at) || compareText(a.id, b.id),
    );
}

/** The ids of the records that have edits waiting to sync. */
export function waitingIds({queue}: Pick<Replica, 'queue'>): Set<string> {
  return new Set(queue.map(({change}) => change.id));
}

function replaced<Item extends {id: string}>(
  items: Item[],
  changedIds: ReadonlySet<string>,
  added: Item[],
  compare: (a: Item, b: Item) => number,
): Item[] {
  const kept = items.filter(({id}) => !changedIds.has(id));
  if (kept.length === items.length && added.length === 0) return items;
  return kept.concat(added).sort(compare);
}

/** Applies changes to one vehicle, at most one per record. `areNew` saves searching the history for older versions. */
export function slotWith(
  changes: Change[],
  slot: VehicleSlot = EMPTY_SLOT,
  areNew = false,
): VehicleSlot {
  const ids = new Set(areNew ? [] : changes.map(({id}) => id));
  const readings = changes.flatMap(change => readingOf(change) ?? []);
  return {
    record: changes.find(change => change.kind === 'vehicle') ?? slot.record,
    intervals: replaced(
      slot.intervals,
      ids,
      changes.filter(change => change.kind === 'interval'),
      (a, b) => compareText(a.id, b.id),
    ),
    services: replaced(
      slot.services,
      ids,
      changes.filter(change => change.kind === 'service'),
      compareServices,
    ),
    swaps: replaced(
      slot.swaps,
      ids,
      readings.filter(({new_dial_mi}) => new_dial_mi !== null),
      compareReadings,
    ),
    months: withReadings(slot.months, readings, ids),
  };
}

export function withChanges(
  replica: Replica,
  changes: Change[],
  areNew = false,
): Replica {
  let {preferences} = replica;
  const byVehicle = new Map<string, Change[]>();
  for (const change of changes) {
    if (change.kind === 'preferences') {
      preferences = change;
      continue;
    }
    const vehicleId = change.kind === 'vehicle' ? change.id : change.vehicle_id;
    const group = byVehicle.get(vehicleId) ?? [];
    group.push(change);
    byVehicle.set(vehicleId, group);
  }

  const vehicles =
    byVehicle.size > 0 ? {...replica.vehicles} : replica.vehicles;
  for (const [id, group] of byVehicle) {
    if (group.some(change => change.kind === 'removal' && change.id === id))
      delete vehicles[id];
    else if (vehicles[id] || group.some(({kind}) => kind !== 'removal'))
      vehicles[id] = slotWith(group, vehicles[id], areNew);
  }
  return {...replica, vehicles, preferences};
}
