import {HOUR_MS, later, MINUTE_MS} from '../duration';
import {milesBetween, type Position} from './distance';
import {isSeenLately} from './matching';

export const MOVE_EVERY_MS = MINUTE_MS;
const MOVES_AT_ONCE = 3;
const TOP_SPEED_MPH = 100;
const FIX_ERROR_MI = 1;

export interface Whereabouts {
  position: Position | null;
  last_seen: Date | null;
  /** Each move pushes this a minute on. It outlives the position, so opting out earns no moves. */
  rested_at: Date | null;
}

function isWithinReach(
  {position, last_seen}: Whereabouts,
  reported: Position,
  now: Date,
): boolean {
  // A position too old to match holds nobody back: they may have flown.
  if (!position || !last_seen || !isSeenLately(last_seen, now)) return true;
  const hours = (now.getTime() - last_seen.getTime()) / HOUR_MS;
  return (
    milesBetween(position, reported) <= FIX_ERROR_MI + TOP_SPEED_MPH * hours
  );
}

/**
 * A helper's whereabouts after a report, or null if it comes too soon or from too far.
 * Matching is exact, so a helper who could move freely could trace the 10-mile edge round a driver.
 */
export function afterReport(
  before: Whereabouts,
  reported: Position,
  now: Date,
): Whereabouts | null {
  const {position, rested_at} = before;
  if (position?.lat === reported.lat && position.lon === reported.lon)
    return {position, rested_at, last_seen: now};

  const owedMs = Math.max(0, (rested_at ?? now).getTime() - now.getTime());
  const isTooSoon = owedMs > (MOVES_AT_ONCE - 1) * MOVE_EVERY_MS;
  if (isTooSoon || !isWithinReach(before, reported, now)) return null;
  return {
    position: reported,
    last_seen: now,
    rested_at: later(now, owedMs + MOVE_EVERY_MS),
  };
}
