import type {Replica, VehicleSlot} from '@vms/core/garage/replica';
import type {ReadingMonth} from '@vms/core/garage/records';
import {oneAtATime} from '../../lib/oneAtATime';
import type {GarageState} from '../../redux/garage';
import type {SliceStorage} from '../../redux/persisted';
import type {BulkStorage} from '../storage';
import {pieceStore, type Pieces} from './pieceStore';

const HEAD = 'head';
const EMPTY_PARTS = {record: null, intervals: [], services: [], swaps: []};

/** The head holds everything but the vehicles, and redux-persist's version. */
type Head = Omit<GarageState, 'replica'> & {replica: Omit<Replica, 'vehicles'>};

function toPieces({
  replica: {vehicles, ...rest},
  ...state
}: GarageState): Pieces {
  const pieces: Pieces = new Map([[HEAD, {...state, replica: rest}]]);
  for (const [id, {months, ...parts}] of Object.entries(vehicles)) {
    for (const [part, value] of Object.entries(parts))
      pieces.set(`${id}/${part}`, value);
    for (const each of months) pieces.set(`${id}/months/${each.month}`, each);
  }
  return pieces;
}

function fromPieces(pieces: Pieces, isWhole: boolean): GarageState | undefined {
  const head = pieces.get(HEAD) as Head | undefined;
  if (!head) return undefined;
  const vehicles: Record<string, VehicleSlot> = {};
  for (const name of [...pieces.keys()].sort()) {
    const [id = '', part] = name.split('/');
    if (!part) continue;
    const slot = (vehicles[id] ??= {...EMPTY_PARTS, months: []});
    if (part === 'months') slot.months.push(pieces.get(name) as ReadingMonth);
    else Object.assign(slot, {[part]: pieces.get(name)});
  }
  // Downloading everything again mends a damaged copy, and keeps the unsent edits.
  const restart = !isWhole && {cursor: null, is_downloading: true};
  return {...head, replica: {...head.replica, vehicles, ...restart}};
}

/** Keeps the replica as a row for each month of each vehicle, so that a save writes only what it touched. */
export function replicaStorage(
  storage: BulkStorage,
): SliceStorage<GarageState> {
  const store = pieceStore(storage);
  let newest: Pieces = new Map();
  const writeNewest = oneAtATime(() => store.write(newest));
  return {
    async read() {
      const {pieces, isWhole} = await store.read();
      return fromPieces(pieces, isWhole);
    },
    write(state) {
      newest = toPieces(state);
      return writeNewest();
    },
  };
}
