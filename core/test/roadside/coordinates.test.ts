import {expect, test} from 'vitest';
import {
  formatCoordinates,
  parseCoordinates,
} from '../../src/roadside/coordinates';

const DENVER = {lat: 39.7392, lon: -104.9903};

test.each([
  formatCoordinates(DENVER),
  ' 39.7392 -104.9903 ',
  '(39.7392,−104.9903)',
  '39.7392° N, 104.9903° W',
])('%j is read', typed => {
  expect(parseCoordinates(typed)).toEqual(DENVER);
});

test.each(['', '80202', '12 34', '-104.9903, 39.7392', '12.5 Mile Rd'])(
  '%j is no position',
  typed => {
    expect(parseCoordinates(typed)).toBeUndefined();
  },
);
