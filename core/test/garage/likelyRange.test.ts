import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {addDays, daysBetween} from '../../src/calendar';
import {likelyRange} from '../../src/garage/likelyRange';

const START = '2024-01-01';

/** Weekly readings of a car that covers `milesInWeek(week)`. */
function weekly(weeks, milesInWeek) {
  let miles = 20_000;
  return Array.from({length: weeks + 1}, (_, week) => ({
    day: addDays(START, 7 * week),
    miles: (miles += milesInWeek(week)),
  }));
}

function daysAhead(points, milesToGo, forecastDays) {
  const {day} = points.at(-1);
  const range = likelyRange(points, milesToGo, addDays(day, forecastDays));
  return [daysBetween(day, range.earliest), daysBetween(day, range.latest)];
}

describe('the likely range', () => {
  it('is wide with a single reading', () => {
    expect(daysAhead([{day: START, miles: 30_000}], 3300, 100)).toEqual([
      66,
      expect.toBeOneOf([150, 151]),
    ]);
  });

  it('narrows as a steady car shows its habits', () => {
    const widths = [2, 52, 156].map(weeks => {
      const [earliest, latest] = daysAhead(
        weekly(weeks, () => 350),
        5000,
        100,
      );
      return latest - earliest;
    });
    expect(widths[0]).toBeGreaterThan(widths[1]);
    expect(widths[1]).toBeGreaterThan(widths[2]);
    expect(widths[2]).toBeLessThan(25);
  });

  it('is wider for a car whose pace swings', () => {
    const swinging = weekly(156, week => (week % 52 < 26 ? 175 : 525));
    const [earliest, latest] = daysAhead(swinging, 5000, 100);
    expect(earliest).toBeLessThan(80);
    expect(latest).toBeGreaterThan(130);
  });

  it('remembers the usual pace after a road trip', () => {
    const points = weekly(156, week => (week === 155 ? 4000 : 175));
    const [earliest, latest] = daysAhead(points, 5000, 75);
    expect(earliest).toBeLessThan(75);
    expect(latest).toBeGreaterThan(200);
  });

  it('is the forecast alone when nothing is left to drive', () => {
    expect(
      likelyRange(
        weekly(9, () => 300),
        -20,
        START,
      ),
    ).toEqual({
      earliest: START,
      latest: START,
    });
  });

  it('holds the forecast whatever the readings are, even out of order', () => {
    const step = fc.tuple(fc.nat(400), fc.integer({min: -300, max: 9000}));
    const property = fc.property(
      fc.array(step, {minLength: 1, maxLength: 40}),
      fc.integer({min: 1, max: 100_000}),
      fc.integer({min: 1, max: 30_000}),
      (steps, milesToGo, forecastDays) => {
        let [day, miles] = [START, 50_000];
        const points = steps.map(([days, driven]) => ({
          day: (day = addDays(day, days)),
          miles: (miles += driven),
        }));
        const [earliest, latest] = daysAhead(points, milesToGo, forecastDays);
        expect(earliest).toBeGreaterThanOrEqual(0);
        expect(earliest).toBeLessThanOrEqual(forecastDays);
        expect(latest).toBeGreaterThanOrEqual(forecastDays);
      },
    );
    fc.assert(property, {seed: 5, numRuns: 300});
  });
});
