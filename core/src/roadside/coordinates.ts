import type {Position} from './distance';

const DEGREES = String.raw`([-+]?\d{1,3}\.\d+)\s*°?\s*`;
const PAIR = new RegExp(
  String.raw`^\(?${DEGREES}([NS])?[\s,;]+${DEGREES}([EW])?\)?$`,
  'i',
);

/** To about a metre, in the form that a dispatcher or a maps app takes. */
export function formatCoordinates({lat, lon}: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Reads decimal degrees as maps apps copy them: "39.74, -104.99" or "39.74° N, 104.99° W". */
export function parseCoordinates(typed: string): Position | undefined {
  const [, latText, northSouth, lonText, eastWest] =
    PAIR.exec(typed.trim().replace(/[−–]/g, '-')) ?? [];
  const signed = (text?: string, side = ''): number =>
    /[SW]/i.test(side) ? -Math.abs(Number(text)) : Number(text);
  const lat = signed(latText, northSouth);
  const lon = signed(lonText, eastWest);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? {lat, lon} : undefined;
}
