import {isEarlier, isNoLater} from './readingTime';
import type {Reading, ReadingTime} from './records';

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

/** What the dial showed at a reading. A swap itself was read on the old dial. */
export function dialMiles(swaps: Reading[], reading: Reading): number {
  const passed = swaps.filter(
    swap =>
      swap.id !== reading.id &&
      (swap.odometer_mi === reading.odometer_mi
        ? isNoLater(swap, reading)
        : swap.odometer_mi < reading.odometer_mi),
  );
  return reading.odometer_mi - currentOffset(passed);
}
