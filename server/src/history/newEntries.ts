import {hash} from 'node:crypto';
import type {LineNote} from '@vms/core/api/history';
import {trueMiles} from '@vms/core/garage/dial';
import type {Reading} from '@vms/core/garage/records';
import type {Db} from '../database/tables';
import type {VehicleHistory} from '../garage/history';
import {findRecords} from '../garage/records';
import {entriesOf} from './exportCsv';
import {inTurns} from './inTurns';
import type {Entry} from './reader/entries';
import {storedText} from './reader/words';

const IDS_PER_QUERY = 2_000;

export interface NewEntry extends Entry {
  id: string;
}

export interface Sifted {
  fresh: NewEntry[];
  alreadyThere: number;
  skipped: LineNote[];
}

type Facts = Pick<Entry, 'day' | 'miles' | 'work' | 'newDialMiles'>;

/** Two entries with one key record the same event. */
function keyOf({day, miles, work, newDialMiles}: Facts): string {
  const what = work
    ? `${work.cost_cents} ${storedText(work.service_type, Infinity).toLowerCase()}`
    : newDialMiles;
  return `${day} ${miles} ${what}`;
}

/** Another tracker holds what the dial showed, which is not the true mileage once it was replaced. */
function inTrueMiles(entry: Entry, swaps: Reading[]): Entry {
  if (entry.miles === null || entry.isFromOwnExport || swaps.length === 0)
    return entry;
  const time = {logged_on: entry.day, logged_at: '', timing: 'day'} as const;
  return {...entry, miles: trueMiles(swaps, entry.miles, time)};
}

async function withoutRepeats(
  entries: Entry[],
  skipped: LineNote[],
): Promise<Entry[]> {
  const firsts = new Map<string, Entry>();
  await inTurns(entries, entry => {
    // Two tires bought on one day differ only in their notes.
    const key = entry.isFromOwnExport
      ? String(entry.line)
      : `${keyOf(entry)} ${entry.work && entry.note}`;
    const first = firsts.get(key);
    firsts.set(key, first ? {...first, note: first.note ?? entry.note} : entry);
    if (first)
      skipped.push({
        line: entry.line,
        reason: `It repeats line ${first.line}.`,
      });
  });
  return [...firsts.values()];
}

/** A version 8 UUID. The uuid package's named ids take several times as long. */
function idFrom(name: string): string {
  return hash('sha256', name).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}

function countOne(counts: Map<string, number>, key: string): number {
  const count = (counts.get(key) ?? 0) + 1;
  counts.set(key, count);
  return count;
}

/**
 * Leaves the entries that the vehicle lacks. An entry's id comes from what it says, so one
 * that was imported before and then corrected or deleted does not come back.
 */
export async function siftEntries(
  db: Db,
  userId: string,
  history: VehicleHistory,
  entries: Entry[],
): Promise<Sifted> {
  const sifted: Sifted = {fresh: [], alreadyThere: 0, skipped: []};
  const swaps = history.readings.filter(
    ({new_dial_mi}) => new_dial_mi !== null,
  );
  const held = new Map<string, number>();
  await inTurns(entriesOf(history), entry => countOne(held, keyOf(entry)));

  const seen = new Map<string, number>();
  const unmatched: NewEntry[] = [];
  const inMiles = entries.map(entry => inTrueMiles(entry, swaps));
  await inTurns(await withoutRepeats(inMiles, sifted.skipped), entry => {
    const key = keyOf(entry);
    const nth = countOne(seen, key);
    if (nth <= (held.get(key) ?? 0)) sifted.alreadyThere += 1;
    else
      unmatched.push({
        id: idFrom(`${history.vehicle.id} ${nth} ${key}`),
        ...entry,
      });
  });

  for (let start = 0; start < unmatched.length; start += IDS_PER_QUERY) {
    const batch = unmatched.slice(start, start + IDS_PER_QUERY);
    const earlier = await findRecords(
      db,
      userId,
      batch.map(({id}) => id),
    );
    await inTurns(batch, entry => {
      const kind = earlier.get(entry.id)?.kind;
      if (!kind) sifted.fresh.push(entry);
      else if (kind !== 'removal') sifted.alreadyThere += 1;
      else
        sifted.skipped.push({
          line: entry.line,
          reason: 'It was imported before, and you deleted it.',
        });
    });
  }
  return sifted;
}
