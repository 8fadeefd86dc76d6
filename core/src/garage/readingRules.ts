import {daysBetween} from '../calendar';
import {paceOn} from './forecast';
import {problem, type Problem} from './problems';
import {readingsAround, withReadings} from './readingLog';
import {isEarlier, isNoLater} from './readingTime';
import type {Reading, ReadingLog} from './records';
import {dayText, milesText} from './wording';

export const MAX_JUMP_MI = 5_000;
/** An entry with no time may be below a reading of its day, but not by a whole day's drive. */
const DAY_OF_DRIVING_MI = 1_000;
const UNUSUAL_PACE_MULTIPLE = 3;
const ORDINARY_TRIP_MI = 300;

interface Neighbours {
  /** The highest reading that it may not be below. */
  floor: Reading | undefined;
  /** The lowest reading that it may not be above. */
  ceiling: Reading | undefined;
  /** The reading that it follows. */
  previous: Reading | undefined;
  /** Whether another reading already shows that the car got this far. */
  isReached: boolean;
}

function neighboursOf(
  log: ReadingLog,
  reading: Reading,
  old: Reading | undefined,
): Neighbours {
  const others = old ? withReadings(log, [], new Set([old.id])) : log;
  const {before, on, after} = readingsAround(others, reading.logged_on);
  const miles = reading.odometer_mi;
  // A corrected reading keeps its place among those made at the same instant.
  const placeOf = (other: Reading): 'earlier' | 'later' | 'unknown' => {
    const isTied = isNoLater(other, reading) && !isEarlier(other, reading);
    if (isTied && old?.logged_at === reading.logged_at) {
      if (other.odometer_mi < old.odometer_mi) return 'earlier';
      const isAbove = other.odometer_mi > old.odometer_mi;
      return isAbove && other.timing === 'at' ? 'later' : 'unknown';
    }
    if (isNoLater(other, reading)) return 'earlier';
    if (isEarlier(reading, other)) return 'later';
    const isFarAbove = other.odometer_mi - miles >= DAY_OF_DRIVING_MI;
    return !old && other.timing === 'at' && isFarAbove ? 'earlier' : 'unknown';
  };

  let [floor, previous] = [before, before];
  let ceiling: Reading | undefined;
  for (const other of on) {
    if (other.odometer_mi <= miles) previous = other;
    const place = placeOf(other);
    if (place === 'earlier') floor = other;
    if (place === 'later') ceiling ??= other;
  }
  const isReached =
    after !== undefined || on.some(other => other.odometer_mi >= miles);
  return {floor, ceiling: ceiling ?? after, previous, isReached};
}

function against(other: Reading): Pick<Problem, 'field' | 'reading'> {
  const {id, odometer_mi, logged_on, source} = other;
  return {field: 'odometer_mi', reading: {id, odometer_mi, logged_on, source}};
}

const describe = (other: Reading): string =>
  `${milesText(other.odometer_mi)} on ${dayText(other.logged_on)}`;

/** Checks a new or corrected reading against its neighbours in time. `old` is the reading that it replaces. */
export function checkReading(
  log: ReadingLog,
  reading: Reading,
  old: Reading | undefined,
  isJumpConfirmed: boolean,
): Problem | null {
  const {floor, ceiling, previous, isReached} = neighboursOf(log, reading, old);
  const miles = reading.odometer_mi;
  if (floor && miles < floor.odometer_mi) {
    return problem('odometer_too_low', {
      ...against(floor),
      message: `${milesText(miles)} is below the earlier reading of ${describe(floor)}. If that one is wrong, correct it first.`,
    });
  }
  if (ceiling && miles > ceiling.odometer_mi) {
    return problem('odometer_too_high', {
      ...against(ceiling),
      message: `${milesText(miles)} is above the later reading of ${describe(ceiling)}. If that one is wrong, correct it first.`,
    });
  }
  if (!previous || isReached || isJumpConfirmed) return null;
  const jump_mi = miles - previous.odometer_mi;
  if (jump_mi <= MAX_JUMP_MI) return null;
  return problem('jump_unconfirmed', {
    ...against(previous),
    jump_mi,
    message: `That is ${milesText(jump_mi)} more than the reading of ${describe(previous)}. Confirm it if it is right.`,
  });
}

export interface Distance {
  previous: Reading;
  miles: number;
  days: number;
  /** Far above what this car usually does in that time. */
  is_unusual: boolean;
}

/** How far the car has gone since the reading before this one, if there is one. */
export function distanceSincePrevious(
  log: ReadingLog,
  reading: Reading,
  old: Reading | undefined,
): Distance | null {
  const {previous} = neighboursOf(log, reading, old);
  if (!previous) return null;
  const miles = reading.odometer_mi - previous.odometer_mi;
  const days = daysBetween(previous.logged_on, reading.logged_on);
  const others = old ? withReadings(log, [], new Set([old.id])) : log;
  const pace = paceOn(others, previous.logged_on);
  const usualMiles = (pace.miles / pace.days) * Math.max(1, days);
  const is_unusual =
    miles > usualMiles * UNUSUAL_PACE_MULTIPLE + ORDINARY_TRIP_MI;
  return {previous, miles, days, is_unusual};
}
