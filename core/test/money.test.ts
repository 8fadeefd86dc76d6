import fc from 'fast-check';
import {expect, test} from 'vitest';
import {centsToDecimal, formatMoney, parseMoney} from '../src/money';

test.each([
  ['19.99', 1_999],
  ['$19.99', 1_999],
  ['19,99', 1_999],
  ['1,234.50', 123_450],
  ['1,234', 123_400],
  ['1.234,50', 123_450],
  ['1\u00a0234,50', 123_450],
  [' $ 45 ', 4_500],
  ['45.', 4_500],
  ['.5', 50],
  ['４５．５', 4_550],
  ['0.29', 29],
])('%j is %i cents', (typed, cents) => {
  expect(parseMoney(typed)).toEqual({cents});
});

test.each([
  ['4.555', 'decimals'],
  ['-1', 'negative'],
  ['$-1', 'negative'],
  ['', 'empty'],
  ['$', 'empty'],
  ['.', 'unreadable'],
  ['1e3', 'unreadable'],
  ['1,2,3', 'unreadable'],
  ['9'.repeat(20), 'unreadable'],
])('%j is refused as %s', (typed, problem) => {
  expect(parseMoney(typed)).toEqual({problem});
});

test('whatever is printed reads back as the same cents', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 1e13}), cents => {
      expect(parseMoney(formatMoney(cents))).toEqual({cents});
      expect(parseMoney(centsToDecimal(cents))).toEqual({cents});
    }),
    {seed: 1},
  );
});

test('a debit keeps its sign', () => {
  expect(formatMoney(-123_405)).toBe('-$1,234.05');
});
