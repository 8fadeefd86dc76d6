import {expect, test} from 'vitest';
import {backtest} from '../../../bench/backtest/backtest';
import {addDays} from '../../src/calendar';
import {driverKinds, syntheticHistory} from './syntheticDrivers';

test.each(driverKinds)(
  'the range usually holds the true date for %s drivers',
  kind => {
    const results = Array.from({length: 12}, (_, seed) =>
      backtest(syntheticHistory(kind, seed + 1), 5000),
    );
    const held =
      results.reduce((sum, each) => sum + each.held_percent, 0) /
      results.length;
    expect(held).toBeGreaterThan(60);
  },
);

test('the back-test forecasts from earlier readings only', () => {
  // 50 miles a day for 1,000 days, then 5. Nothing before the change hints at it.
  const points = Array.from({length: 21}, (_, index) => ({
    day: addDays('2020-01-01', index * 50),
    miles: index * 2500,
  }));
  const slowed = {day: addDays('2020-01-01', 2000), miles: 55_000};
  const [steady, surprised] = [points, [...points, slowed]].map(each =>
    backtest(each, 5000),
  );
  const misses = ({forecasts, held_percent}) =>
    Math.round(forecasts * (1 - held_percent / 100));
  expect(surprised.forecasts - steady.forecasts).toBe(2);
  expect(misses(surprised) - misses(steady)).toBe(2);
});
