import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDays, addMonths} from '../../src/calendar';
import {
  contributionsBefore,
  firstContributionOn,
  nextAfterDayChange,
  nextContributionOn,
  retryOn,
} from '../../src/savings/schedule';

test.each([
  ['2027-01-06', 15, null, '2027-01-15'],
  ['2027-01-15', 15, null, '2027-01-15'],
  ['2027-12-16', 15, null, '2028-01-15'],
  ['2027-01-06', 15, '2027-01', '2027-02-15'],
  // The driver flew west after February's charge.
  ['2027-01-31', 1, '2027-02', '2027-03-01'],
])('on %s, day %i after month %s is %s', (today, day, last_month, first) => {
  expect(firstContributionOn({contribution_day: day, last_month}, today)).toBe(
    first,
  );
});

const running = {contribution_day: 15, next_on: '2027-01-15', last_month: null};

test('a missed day is owed within its month only', () => {
  expect(nextContributionOn(running, '2027-01-31')).toBe('2027-01-15');
  expect(nextContributionOn(running, '2027-03-01')).toBe('2027-03-15');
});

test('a changed day neither skips nor repeats a month', () => {
  expect(nextAfterDayChange(running, 20, '2027-01-10')).toBe('2027-01-20');
  expect(nextAfterDayChange(running, 5, '2027-01-10')).toBe('2027-01-15');
  const ran = {...running, next_on: '2027-02-15', last_month: '2027-01'};
  expect(nextAfterDayChange(ran, 20, '2027-01-16')).toBe('2027-02-20');
});

test("a retry may cross the month's end, but not the next contribution", () => {
  expect(retryOn('2027-02-28', '2027-03-28')).toBe('2027-03-03');
  expect(retryOn('2027-01-30', '2027-02-01')).toBeNull();
});

test('the months left are the contribution dates before the due date', () => {
  const dayOfMonth = fc.integer({min: 1, max: 28});
  const daysAway = fc.integer({min: -60, max: 800});
  fc.assert(
    fc.property(dayOfMonth, dayOfMonth, daysAway, (first, day, away) => {
      const next_on = addDays('2027-01-31', first);
      const dueOn = addDays(next_on, away);
      const later = Array.from({length: 30}, (_, month) =>
        addMonths(addDays('2027-02-28', day), month),
      );
      const dates = {retry_on: '2027-01-18', next_on, contribution_day: day};
      expect(contributionsBefore(dueOn, dates)).toBe(
        [dates.retry_on, next_on, ...later].filter(on => on < dueOn).length,
      );
    }),
    {seed: 1, numRuns: 500},
  );
});
