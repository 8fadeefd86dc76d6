import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  boxesAround,
  metresBetween,
  travelled,
} from '../../src/roadside/distance';

const at = (lat, lon) => ({lat, lon});
const between = (min, max) => fc.double({min, max, noNaN: true});

test('Nashville to Los Angeles is the figure in Rosetta Code’s haversine task', () => {
  expect(
    metresBetween(at(36.12, -86.67), at(33.94, -118.4), 6_372_800),
  ).toBeCloseTo(2_887_259.950_607, 3);
});

test('Los Angeles to New York is the Aviation Formulary’s 2,144 nautical miles', () => {
  const lax = at(33 + 57 / 60, -(118 + 24 / 60));
  const jfk = at(40 + 38 / 60, -(73 + 47 / 60));
  expect(Math.round(metresBetween(lax, jfk, 10_800 / Math.PI))).toBe(2_144);
});

test.each([
  ['equator to pole', at(0, 20), at(90, -70), 90],
  ['opposite points', at(12, 30), at(-12, -150), 180],
  ['across the date line', at(0, 179.95), at(0, -179.95), 0.1],
  ['one place', at(61.2, -149.9), at(61.2, -149.9), 0],
])('%s is its arc of the mean sphere', (_name, from, to, arcDegrees) => {
  expect(metresBetween(from, to)).toBeCloseTo(
    (6_371_008.8 * Math.PI * arcDegrees) / 180,
    0,
  );
});

test('the boxes round a circle hold all of it, at the poles and the date line too', () => {
  fc.assert(
    fc.property(
      fc.oneof(between(-89.99, 89.99), between(89.5, 89.99)),
      fc.oneof(between(-180, 180), between(179.7, 180), between(-180, -179.7)),
      between(0, 15_999),
      between(0, 360),
      (lat, lon, metres, bearing) => {
        const point = travelled({lat, lon}, metres, bearing);
        expect(metresBetween({lat, lon}, point)).toBeCloseTo(metres, 0);
        return boxesAround({lat, lon}, 16_000).some(
          ({south, north, west, east}) =>
            point.lat >= south &&
            point.lat <= north &&
            point.lon >= west &&
            point.lon <= east,
        );
      },
    ),
    {seed: 6, numRuns: 3_000},
  );
});
