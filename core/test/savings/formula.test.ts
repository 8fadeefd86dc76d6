import fc from 'fast-check';
import {expect, test} from 'vitest';
import {sumCents} from '../../src/money';
import {computedCents, divideContribution} from '../../src/savings/formula';

const needs = (...pairs) =>
  pairs.map(([needed_cents, months]) => ({needed_cents, months}));
const parts = (amount, lines) =>
  divideContribution(amount, lines).map(({cents}) => cents);
const anyNeeds = fc.array(
  fc.record({needed_cents: fc.nat(100_000), months: fc.nat(30)}),
  {maxLength: 12},
);

test.each([
  [3_000, needs([12_000, 12], [6_000, 3])],
  [2_750, needs([1_000, 3], [14_000, 6], [1_000, 12])],
  [667, needs([1_000, 3], [1_000, 3])],
  [9_000, needs([9_000, 0])],
  [0, needs()],
])('the monthly amount is %i', (cents, lines) => {
  expect(computedCents(lines)).toBe(cents);
});

test('a contribution follows the shares, and a surplus goes to no line', () => {
  const lines = needs([6_000, 3], [12_000, 12], [0, 1]);
  expect(parts(3_000, lines)).toEqual([2_000, 1_000]);
  expect(parts(600, lines)).toEqual([400, 200]);
  expect(parts(15_000, lines)).toEqual([6_000, 5_000]);
  expect(parts(500, needs([0, 4]))).toEqual([]);
});

test('no more is divided than was paid, and no line gets more than it needs', () => {
  fc.assert(
    fc.property(anyNeeds, fc.nat(200_000), (lines, amount) => {
      const divided = divideContribution(amount, lines);
      expect(sumCents(parts(amount, lines))).toBeLessThanOrEqual(amount);
      for (const {line, cents} of divided)
        expect(cents).toBeLessThanOrEqual(line.needed_cents);
    }),
    {seed: 1},
  );
});

test('paying the computed amount funds each line in time, exactly, and never raises the amount', () => {
  fc.assert(
    fc.property(anyNeeds, given => {
      const lines = given.map(line => ({...line}));
      let previous = Infinity;
      let paid = 0;
      for (let month = 0; month < 30; month += 1) {
        const amount = computedCents(lines);
        expect(amount).toBeLessThanOrEqual(previous);
        [previous, paid] = [amount, paid + amount];
        for (const {line, cents} of divideContribution(amount, lines))
          line.needed_cents -= cents;
        for (const line of lines) line.months -= 1;
        expect(
          lines.filter(line => line.months <= 0 && line.needed_cents > 0),
        ).toEqual([]);
      }
      expect(paid).toBe(sumCents(given.map(line => line.needed_cents)));
    }),
    {seed: 1, numRuns: 300},
  );
});
