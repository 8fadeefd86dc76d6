import {addDays} from '@vms/core/calendar';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {intervalFinder} from '../../src/history/namedIntervals';
import {putInOrder} from '../../src/history/ordering';

const on = (day: number, miles: number) => ({
  day: addDays('2025-01-01', day),
  miles,
});
const contradict = (a, b) =>
  (a.day < b.day && a.miles > b.miles) || (b.day < a.day && b.miles > a.miles);
const fit = (points, existing) =>
  points.every(a => [...points, ...existing].every(b => !contradict(a, b)));

test('no larger set of rows is in order, and each skipped row names one that it contradicts', async () => {
  const points = maxLength =>
    fc.array(
      fc.tuple(fc.nat(6), fc.nat(8)).map(pair => on(...pair)),
      {maxLength},
    );
  await fc.assert(
    fc.asyncProperty(points(8), points(2), async (rows, existing) => {
      const {kept, conflicts} = await putInOrder(rows, existing);
      const subsets = Array.from({length: 2 ** rows.length}, (_, bits) =>
        rows.filter((_, index) => bits & (1 << index)),
      );
      const most = Math.max(
        ...subsets
          .filter(subset => fit(subset, existing))
          .map(({length}) => length),
      );
      expect([fit(kept, existing), kept.length, conflicts.length]).toEqual([
        true,
        most,
        rows.length - most,
      ]);
      expect(
        conflicts.every(({point, against}) => contradict(point, against)),
      ).toBe(true);
    }),
    {seed: 4, numRuns: 500},
  );
});

test.each([
  [[1000, 110, 1200, 1300], 110],
  [[1000, 1100, 1020, 1300], 1020],
  [[1000, 1100, 1390, 1300, 1400], 1390],
  [[1000, 1100, 12000, 1300], 12000],
])(
  'of two rows that could go from %j, the one off the trend does',
  async (miles, typo) => {
    const {conflicts} = await putInOrder(
      miles.map((each, week) => on(7 * week, each)),
    );
    expect(conflicts.map(({point}) => point.miles)).toEqual([typo]);
  },
);

test.each([
  ['Oil Change', ['Oil and filter']],
  [
    'Air filter, engine oil, oil filter',
    ['Oil and filter', 'Engine air filter'],
  ],
  ['Changed oil & rotated tires', ['Oil and filter', 'Tire rotation']],
  ['New tyres', ['Four tires']],
  ['Wipers', ['Wiper blades (pair)']],
  ['timing belt replacement', ['Timing belt']],
  ['Oil Filter', []],
  ['Check tires and oil', []],
  ['Oil leak', []],
  ['Service', []],
])('"%s" counts for %j', (name, expected) => {
  const intervals = [
    'Oil and filter',
    'Tire rotation',
    'Engine air filter',
    'Cabin air filter',
    'Four tires',
    'Wiper blades (pair)',
    'Timing belt',
  ];
  const named = intervalFinder(intervals.map(service_type => ({service_type})))(
    name,
  );
  expect(named.map(({service_type}) => service_type)).toEqual(expected);
});
