import type {Day} from '../calendar';
import {compareReadings, compareText} from './order';
import type {Reading, ReadingLog} from './records';

const monthOf = (day: Day): string => day.slice(0, 7);

/** How many items at the start of a sorted list pass the test. */
export function countLeading<Item>(
  items: readonly Item[],
  passes: (item: Item) => boolean,
): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(items[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function latestReading(log: ReadingLog): Reading | undefined {
  const readings = log[log.length - 1]?.readings ?? [];
  return readings[readings.length - 1];
}

/** Oldest first. */
export function allReadings(log: ReadingLog): Reading[] {
  // Many times faster than flatMap.
  return ([] as Reading[]).concat(...log.map(({readings}) => readings));
}

export function* newestFirst(log: ReadingLog): Generator<Reading> {
  for (let index = log.length - 1; index >= 0; index -= 1)
    yield* [...(log[index]?.readings ?? [])].reverse();
}

export function findReading(log: ReadingLog, id: string): Reading | undefined {
  for (const reading of newestFirst(log)) if (reading.id === id) return reading;
  return undefined;
}

export interface DayOfReadings {
  /** The last reading of an earlier day. */
  before: Reading | undefined;
  on: Reading[];
  /** The first reading of a later day. */
  after: Reading | undefined;
}

export function readingsAround(log: ReadingLog, day: Day): DayOfReadings {
  const index = countLeading(log, ({month}) => month < monthOf(day));
  const nearby = allReadings(log.slice(Math.max(0, index - 1), index + 2));
  const start = countLeading(nearby, ({logged_on}) => logged_on < day);
  const end = countLeading(nearby, ({logged_on}) => logged_on <= day);
  return {
    before: nearby[start - 1],
    on: nearby.slice(start, end),
    after: nearby[end],
  };
}

/** Takes readings out by id and puts others in. Only the months that change are copied and sorted. */
export function withReadings(
  log: ReadingLog,
  added: Reading[],
  removedIds: ReadonlySet<string> = new Set(),
): ReadingLog {
  const isRemoved = ({id}: Reading): boolean => removedIds.has(id);
  const changed = new Map<string, Reading[]>();
  for (const reading of added) {
    const month = monthOf(reading.logged_on);
    const readings = changed.get(month) ?? [];
    readings.push(reading);
    changed.set(month, readings);
  }

  const months: ReadingLog = [];
  for (const old of log) {
    const additions = changed.get(old.month);
    if (additions || (removedIds.size > 0 && old.readings.some(isRemoved))) {
      const kept = old.readings.filter(reading => !isRemoved(reading));
      changed.set(old.month, kept.concat(additions ?? []));
    } else months.push(old);
  }
  if (changed.size === 0) return log;

  for (const [month, readings] of changed) {
    if (readings.length > 0)
      months.push({month, readings: readings.sort(compareReadings)});
  }
  return months.sort((a, b) => compareText(a.month, b.month));
}
