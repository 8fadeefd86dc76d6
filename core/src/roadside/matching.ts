import {MINUTE_MS} from '../duration';
import {
  METRES_PER_MILE,
  metresBetween,
  milesBetween,
  snapped,
  type Position,
} from './distance';

export const EQUIPMENT = [
  'jumper_cables',
  'spare_tyre_tools',
  'fuel_can',
  'tow_strap',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const PROBLEM_TYPES = [
  'flat_tyre',
  'dead_battery',
  'out_of_fuel',
  'lockout',
  'other',
] as const;
export type ProblemType = (typeof PROBLEM_TYPES)[number];

export const MATCH_RADIUS_M = 10 * METRES_PER_MILE;
export const SEEN_WITHIN_MS = 15 * MINUTE_MS;

const GRID_CELLS_PER_DEGREE = 100;
/** Wide enough for two positions that each move to the centre of their grid cell. */
export const SEARCH_RADIUS_M = MATCH_RADIUS_M + METRES_PER_MILE;
// Rounding must not push a helper who is exactly on the edge outside it.
const ROUNDING_M = 1e-6;

const REQUIRED: Record<ProblemType, Equipment[]> = {
  flat_tyre: ['spare_tyre_tools'],
  dead_battery: ['jumper_cables'],
  out_of_fuel: ['fuel_can'],
  lockout: [],
  other: [],
};

export interface Helper {
  user_id: string;
  opted_in: boolean;
  available: boolean;
  equipment: Equipment[];
  position: Position | null;
  last_seen: Date | null;
}

export interface Plea extends Position {
  requester_id: string;
  needs: Equipment[];
}

/** What a problem requires. Only "other" may also ask for a tow strap. */
export function needsOf(
  problem: ProblemType,
  asked: readonly Equipment[] = [],
): Equipment[] {
  return problem === 'other' && asked.includes('tow_strap')
    ? ['tow_strap']
    : REQUIRED[problem];
}

export function isSeenLately(lastSeen: Date | null, now: Date): boolean {
  return !!lastSeen && now.getTime() - lastSeen.getTime() <= SEEN_WITHIN_MS;
}

export function isOnCall(
  helper: Helper,
  now: Date,
): helper is Helper & {position: Position} {
  return (
    helper.opted_in &&
    helper.available &&
    helper.position !== null &&
    isSeenLately(helper.last_seen, now)
  );
}

export function matches(helper: Helper, plea: Plea, now: Date): boolean {
  return (
    isOnCall(helper, now) &&
    helper.user_id !== plea.requester_id &&
    plea.needs.every(need => helper.equipment.includes(need)) &&
    metresBetween(helper.position, plea) <= MATCH_RADIUS_M + ROUNDING_M
  );
}

const cellOf = (position: Position): Position =>
  snapped(position, GRID_CELLS_PER_DEGREE);

/** What a helper is told before accepting. Three exact distances would give the spot away. */
export function roughMiles(helper: Position, spot: Position): number {
  return Math.round(milesBetween(helper, cellOf(spot)));
}

/** Measured from cell to cell, so that asking from many places finds nobody's door. */
export function roughCount(
  helpers: readonly Helper[],
  plea: Plea,
  now: Date,
): number {
  const roughPlea = {...plea, ...cellOf(plea)};
  return helpers.filter(({position, ...helper}) =>
    matches(
      {...helper, position: position && cellOf(position)},
      roughPlea,
      now,
    ),
  ).length;
}
