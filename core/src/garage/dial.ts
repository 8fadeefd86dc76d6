import {compareText} from './order';
import {allReadings} from './readingLog';
import {isEarlier, isNoLater} from './readingTime';
import type {Reading, ReadingLog, ReadingTime} from './records';

const offsetOf = (swap: Reading | undefined): number =>
  swap ? swap.odometer_mi - (swap.new_dial_mi ?? swap.odometer_mi) : 0;

/** What to add to today's dial to get the true mileage. */
export function currentOffset(swaps: Reading[]): number {
  return offsetOf(swaps[swaps.length - 1]);
}

/** The true mileage behind what the dial showed at some time. */
export function trueMiles(
  swaps: Reading[],
  dialMi: number,
  time: ReadingTime,
): number {
  let miles = dialMi;
  for (const swap of swaps) {
    if (isEarlier(time, swap)) break;
    const onNewDial = dialMi + offsetOf(swap);
    // With no time on the day of the swap, the dial that fits is the one that was read.
    const fitsBetter =
      Math.abs(onNewDial - swap.odometer_mi) <
      Math.abs(miles - swap.odometer_mi);
    if (isNoLater(swap, time) || fitsBetter) miles = onNewDial;
  }
  return miles;
}

/** A swap itself was read on the old dial. */
function isPast(swap: Reading, reading: Reading): boolean {
  if (swap.id === reading.id) return false;
  return swap.odometer_mi === reading.odometer_mi
    ? isNoLater(swap, reading)
    : swap.odometer_mi < reading.odometer_mi;
}

/** What the dial showed at a reading. */
export function dialMiles(swaps: Reading[], reading: Reading): number {
  return (
    reading.odometer_mi -
    currentOffset(swaps.filter(swap => isPast(swap, reading)))
  );
}

/** The readings that were taken after a swap, in the order that they were taken. */
export function readingsPast(swap: Reading, log: ReadingLog): Reading[] {
  return allReadings(log)
    .filter(reading => isPast(swap, reading))
    .sort(
      (a, b) =>
        a.odometer_mi - b.odometer_mi ||
        compareText(a.logged_on, b.logged_on) ||
        compareText(a.logged_at, b.logged_at),
    );
}

/** How far correcting a swap moves the true mileage of the readings after it. */
export function offsetChange(
  old: Reading | undefined,
  corrected: Reading | undefined,
): number {
  return old?.new_dial_mi == null || corrected?.new_dial_mi == null
    ? 0
    : offsetOf(corrected) - offsetOf(old);
}
