import {setImmediate} from 'node:timers/promises';
import {daysBetween} from '@vms/core/calendar';
import type {MileagePoint} from '@vms/core/garage/likelyRange';
import {countLeading} from '@vms/core/garage/readingLog';
import {inTurns} from './inTurns';

export interface Conflict<Point> {
  point: Point;
  /** The reading that it contradicts. */
  against: MileagePoint;
  /** Whether the vehicle had that reading already. */
  isExisting: boolean;
}

export interface Ordered<Point> {
  kept: Point[];
  conflicts: Conflict<Point>[];
}

/** Readings on one day have no order of their own, so the lower is taken as the earlier. */
export function byDayThenMiles(a: MileagePoint, b: MileagePoint): number {
  if (a.day === b.day) return a.miles - b.miles;
  return a.day < b.day ? -1 : 1;
}

/** Finds a higher reading on an earlier day, or a lower one on a later day. */
function contradictionFinder(
  sorted: readonly MileagePoint[],
): (point: MileagePoint) => MileagePoint | undefined {
  const running = (
    points: readonly MileagePoint[],
    sign: 1 | -1,
  ): MileagePoint[] => {
    let best: MileagePoint | undefined;
    return points.map(
      point =>
        (best = best && sign * (best.miles - point.miles) > 0 ? best : point),
    );
  };
  const highestUpTo = running(sorted, 1);
  const lowestFrom = running(sorted.toReversed(), -1).reverse();

  return ({day, miles}) => {
    const before =
      highestUpTo[countLeading(sorted, each => each.day < day) - 1];
    if (before && before.miles > miles) return before;
    const after = lowestFrom[countLeading(sorted, each => each.day <= day)];
    return after && after.miles < miles ? after : undefined;
  };
}

/** For each value, the length of the longest run that ends there and never falls. */
function runLengths(values: readonly number[]): number[] {
  const lowestEnds: number[] = [];
  return values.map(value => {
    const length = countLeading(lowestEnds, end => end <= value);
    lowestEnds[length] = value;
    return length + 1;
  });
}

/** How many of the points have to go for the rest to be in order. */
export function countOutOfOrder(points: readonly MileagePoint[]): number {
  const miles = points.toSorted(byDayThenMiles).map(point => point.miles);
  return points.length - runLengths(miles).reduce((a, b) => Math.max(a, b), 0);
}

/** How far a point is from the line through trusted ones, which runs on at their average pace. */
function distanceFromTrend(
  trusted: readonly MileagePoint[],
  point: MileagePoint,
): number {
  const index = countLeading(trusted, each => each.day <= point.day);
  const [before, after] = [trusted[index - 1], trusted[index]];
  const [from, to] =
    before && after ? [before, after] : [trusted[0], trusted.at(-1)];
  const near = before ?? after;
  if (!from || !to || !near) return 0;
  const pace = (to.miles - from.miles) / (daysBetween(from.day, to.day) || 1);
  return Math.abs(
    near.miles + pace * daysBetween(near.day, point.day) - point.miles,
  );
}

/** The longest run that never falls. Where several are as long, the one that fits the trend. */
async function longestRun<Point extends MileagePoint>(
  sorted: readonly Point[],
  existing: readonly MileagePoint[],
): Promise<Point[]> {
  const upTo = runLengths(sorted.map(point => point.miles));
  const onFrom = runLengths(
    sorted.map(point => -point.miles).reverse(),
  ).reverse();
  const longest = upTo.reduce((a, b) => Math.max(a, b), 0);
  if (longest === sorted.length) return [...sorted];

  // The points that can stand at each place of some longest run.
  const places: Point[][] = Array.from({length: longest}, () => []);
  await inTurns(sorted, (point, index) => {
    const place = (upTo[index] ?? 0) - 1;
    if (place + (onFrom[index] ?? 0) === longest) places[place]?.push(point);
  });
  const trusted = existing
    .concat(places.filter(rivals => rivals.length === 1).flat())
    .sort(byDayThenMiles);

  let previous: Point | undefined;
  return inTurns(places, rivals => {
    const canFollow = rivals.filter(
      point =>
        !previous ||
        (point.day >= previous.day && point.miles >= previous.miles),
    );
    return (previous = canFollow.reduce((best, point) =>
      distanceFromTrend(trusted, point) < distanceFromTrend(trusted, best)
        ? point
        : best,
    ));
  });
}

/**
 * Keeps as many points as can be in order, with each other and with `existing`,
 * which all stay. Takes n log n. The kept points come back oldest first.
 */
export async function putInOrder<Point extends MileagePoint>(
  points: readonly Point[],
  existing: readonly MileagePoint[] = [],
): Promise<Ordered<Point>> {
  const conflicts: Conflict<Point>[] = [];
  const fitting = async (
    candidates: readonly Point[],
    fixed: readonly MileagePoint[],
    isExisting: boolean,
  ): Promise<Point[]> => {
    const found = await inTurns(candidates, contradictionFinder(fixed));
    await setImmediate();
    return candidates.filter((point, index) => {
      const against = found[index];
      if (against) conflicts.push({point, against, isExisting});
      return !against;
    });
  };

  const fixed = existing.toSorted(byDayThenMiles);
  const candidates = await fitting(
    points.toSorted(byDayThenMiles),
    fixed,
    true,
  );
  const run = await longestRun(candidates, fixed);
  // The run is as long as can be, so every point outside it contradicts it.
  const kept =
    run.length < candidates.length
      ? await fitting(candidates, run, false)
      : run;
  return {kept, conflicts};
}
