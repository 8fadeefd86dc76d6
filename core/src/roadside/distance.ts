export interface Position {
  lat: number;
  lon: number;
}

export interface Box {
  south: number;
  north: number;
  west: number;
  east: number;
}

export const METRES_PER_MILE = 1_609.344;
const EARTH_RADIUS_M = 6_371_008.8;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const degrees = (angle: number): number => (angle * 180) / Math.PI;

/** Great-circle distance on a sphere, by the haversine formula. */
export function metresBetween(
  from: Position,
  to: Position,
  radiusM = EARTH_RADIUS_M,
): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lon - from.lon) / 2) ** 2;
  return 2 * radiusM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function milesBetween(from: Position, to: Position): number {
  return metresBetween(from, to) / METRES_PER_MILE;
}

/** The point at a distance and compass bearing from another. */
export function travelled(
  from: Position,
  metres: number,
  bearingDegrees: number,
): Position {
  const arc = metres / EARTH_RADIUS_M;
  const bearing = radians(bearingDegrees);
  const lat = radians(from.lat);
  const sinLat =
    Math.sin(lat) * Math.cos(arc) +
    Math.cos(lat) * Math.sin(arc) * Math.cos(bearing);
  const eastward = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return {
    lat: degrees(Math.asin(Math.max(-1, Math.min(1, sinLat)))),
    lon: ((from.lon + degrees(eastward) + 540) % 360) - 180,
  };
}

/** Boxes that together hold a circle: two where it crosses the date line. */
export function boxesAround({lat, lon}: Position, metres: number): Box[] {
  const arc = metres / EARTH_RADIUS_M;
  const band = {south: lat - degrees(arc), north: lat + degrees(arc)};
  if (band.south <= -90 || band.north >= 90)
    return [{...band, west: -180, east: 180}];

  const reach = degrees(Math.asin(Math.sin(arc) / Math.cos(radians(lat))));
  return [-360, 0, 360]
    .map(turn => ({
      ...band,
      west: lon + turn - reach,
      east: lon + turn + reach,
    }))
    .filter(({west, east}) => west <= 180 && east >= -180);
}

/** The centre of the grid cell that holds a position. */
export function snapped(
  {lat, lon}: Position,
  cellsPerDegree: number,
): Position {
  const snap = (value: number): number =>
    Math.round(value * cellsPerDegree) / cellsPerDegree;
  return {lat: snap(lat), lon: snap(lon)};
}

/** Metres east and north of a centre, treating the few miles between as flat. */
export function offsetFrom(
  centre: Position,
  to: Position,
): {east: number; north: number} {
  const eastward = ((to.lon - centre.lon + 540) % 360) - 180;
  return {
    east: radians(eastward) * EARTH_RADIUS_M * Math.cos(radians(centre.lat)),
    north: radians(to.lat - centre.lat) * EARTH_RADIUS_M,
  };
}
