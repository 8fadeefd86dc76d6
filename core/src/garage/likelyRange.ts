import {addDays, daysBetween, type Day} from '../calendar';
import {countLeading} from './readingLog';

export interface MileagePoint {
  day: Day;
  miles: number;
}

export interface LikelyRange {
  earliest: Day;
  latest: Day;
}

/** How many past stretches are timed, however long the history is. */
const STRETCHES = 48;
/** Older driving says little about this year's. */
export const MEMORY_DAYS = 3 * 365;
/** Four times in five, a normal variable is within this many deviations of its mean. */
const FOUR_IN_FIVE = 1.28;

// What is assumed of a car until it has shown its own habits: its pace drifts by about
// 15%, and a single day's distance varies by about as much as its average.
const ASSUMED_DRIFT = 0.15;
const ASSUMED_DAILY_SPREAD = 1;
/** The assumption counts for as much as this many stretches of real driving. */
const ASSUMPTION_WEIGHT = 2;

/** A guess made with no driving to go on may be out by half. */
const BLIND_SPREAD = Math.log(1.5);
const MAX_DAYS = 100 * 365;

/**
 * The days between which a car will probably have gone `milesToGo` past its last
 * reading. It aims to be right four times in five, and always holds `forecast`.
 *
 * `points` are true mileages, oldest first. Only a few hundred of them are looked at.
 */
export function likelyRange(
  points: readonly MileagePoint[],
  milesToGo: number,
  forecast: Day,
): LikelyRange {
  const last = points[points.length - 1];
  const forecastDays = last ? daysBetween(last.day, forecast) : 0;
  if (!last || milesToGo <= 0 || forecastDays <= 0) {
    return {earliest: forecast, latest: forecast};
  }

  // Times are compared as logarithms, since twice as long is as likely as half as long.
  const expected = Math.log(forecastDays);
  const past = pastStretches(points, last, milesToGo);
  const [low, high] = past
    ? learnedBounds(past, expected)
    : [expected - BLIND_SPREAD, expected + BLIND_SPREAD];

  const latestDays = Math.max(forecastDays, Math.min(Math.exp(high), MAX_DAYS));
  return {
    earliest: addDays(last.day, Math.floor(Math.exp(low))),
    latest: addDays(last.day, Math.ceil(latestDays)),
  };
}

interface PastStretches {
  /** The logarithm of the days that each took. */
  logDays: number[];
  /** They overlap, so they hold only this many stretches' worth of evidence. */
  independent: number;
  spanDays: number;
}

/** Student's prediction interval for one more stretch, widened to take in the forecast. */
function learnedBounds(
  {logDays, independent, spanDays}: PastStretches,
  expected: number,
): [number, number] {
  const usual = mean(logDays);
  const seenVariance = mean(logDays.map(each => (each - usual) ** 2));
  const assumedVariance =
    ASSUMED_DRIFT ** 2 +
    ASSUMED_DAILY_SPREAD ** 2 / Math.min(Math.exp(usual), spanDays);

  const freedom = ASSUMPTION_WEIGHT + independent - 1;
  const variance =
    (ASSUMPTION_WEIGHT * assumedVariance + independent * seenVariance) /
    freedom;
  const reach = FOUR_IN_FIVE * Math.sqrt(variance * (1 + 1 / independent));

  // The recent pace may be a new habit, so it gets some room on its far side too.
  const margin = ASSUMED_DRIFT / 2;
  return [
    Math.min(usual - reach, expected - margin),
    Math.max(usual + reach, expected + margin),
  ];
}

/** Times the same distance from evenly spaced days of the past. */
function pastStretches(
  points: readonly MileagePoint[],
  last: MileagePoint,
  milesToGo: number,
): PastStretches | undefined {
  // Days count from the last reading, so all of these are zero or less.
  const dayOf = (point: MileagePoint): number =>
    daysBetween(last.day, point.day);
  const milesOf = (point: MileagePoint): number => point.miles;
  const milesOn = (day: number): number => along(points, dayOf, day, milesOf);
  const dayAt = (miles: number): number => along(points, milesOf, miles, dayOf);

  const firstDay = Math.max(dayOf(points[0] ?? last), -MEMORY_DAYS);
  const covered = last.miles - milesOn(firstDay);
  if (firstDay === 0 || covered <= 0) return undefined;

  // A short history is timed over half of what it covers, and scaled up.
  const stretch = Math.min(milesToGo, covered / 2);
  const lastStart = dayAt(last.miles - stretch);
  const logDays = Array.from({length: STRETCHES}, (_, index) => {
    const start = firstDay + ((lastStart - firstDay) * index) / (STRETCHES - 1);
    const days = dayAt(milesOn(start) + stretch) - start;
    return Math.log(Math.max(1, (days * milesToGo) / stretch));
  });

  const gaps =
    points.length - Math.max(1, firstReaching(points, dayOf, firstDay));
  return {
    logDays,
    independent: Math.max(1, Math.min(covered / stretch, gaps)),
    spanDays: -firstDay,
  };
}

type Measure = (point: MileagePoint) => number;

function firstReaching(
  points: readonly MileagePoint[],
  measure: Measure,
  value: number,
): number {
  const short = countLeading(points, point => measure(point) < value);
  return Math.min(short, points.length - 1);
}

/** Where the line through the readings first reaches `value` on one axis, read off the other. */
function along(
  points: readonly MileagePoint[],
  known: Measure,
  value: number,
  wanted: Measure,
): number {
  const index = firstReaching(points, known, value);
  const [before, after] = [points[index - 1], points[index]];
  if (!after) return 0;
  if (!before || known(after) <= value) return wanted(after);
  const share = (value - known(before)) / (known(after) - known(before));
  return wanted(before) + share * (wanted(after) - wanted(before));
}

function mean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
