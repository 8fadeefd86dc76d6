import {addDays, daysBetween, type Day} from '@vms/core/calendar';
import {latestReading, readingsAround} from '@vms/core/garage/readingLog';
import type {Reading, ReadingLog} from '@vms/core/garage/records';

const STEPS = 36;
const SECTIONS = 3;

/** Real readings from `since` on, at most one a day, thinned so that ten years draw as fast as ten days. */
export function chartReadings(log: ReadingLog, since: Day): Reading[] {
  const start = readingsAround(log, since);
  const [first, last] = [start.on[0] ?? start.after, latestReading(log)];
  if (!first || !last) return [];
  const days = daysBetween(first.logged_on, last.logged_on);
  const picked = new Set<Reading>();
  for (let step = 0; step <= STEPS; step += 1) {
    const day = addDays(first.logged_on, Math.round((days * step) / STEPS));
    const {before, on} = readingsAround(log, day);
    picked.add(on[on.length - 1] ?? before ?? first);
  }
  return [...picked];
}

/** Round miles for the grid lines, enclosing both values. */
export function chartScale(
  low: number,
  high: number,
): {base: number; step: number; sections: number} {
  const rough = Math.max(1, (high - low) / SECTIONS);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find(each => each * power >= rough) ?? 10);
  const base = Math.floor(low / step) * step;
  return {base, step, sections: Math.max(1, Math.ceil((high - base) / step))};
}
