import {expect, test} from 'vitest';
import {comingDays, weatherFlags} from '../src/weather';

const MILD = {
  sky: 'clear',
  high_f: 70,
  low_f: 50,
  precipitation_percent: 0,
  precipitation_in: 0,
  wind_mph: 5,
};
const MORNING = new Date('2027-01-06T15:00:00Z');
const forecastOf = (...days) => ({
  utc_offset_seconds: -7 * 3_600,
  days: days.map((day, ahead) => ({
    ...MILD,
    day: `2027-01-0${6 + ahead}`,
    ...day,
  })),
});
const flags = (forecast, now = MORNING) =>
  weatherFlags(forecast, now).map(({kind, days_ahead}) => [kind, days_ahead]);

test.each([
  [{}, []],
  [{sky: 'rain', precipitation_percent: 50}, ['rain']],
  [{sky: 'rain', precipitation_percent: 49}, []],
  [{sky: 'drizzle', precipitation_percent: null}, ['rain']],
  [{sky: 'snow', precipitation_percent: 69, low_f: 32}, ['snow', 'frost']],
  [{sky: 'fog', wind_mph: 30, high_f: 100}, ['fog', 'wind', 'heat']],
  [{sky: null, low_f: null, high_f: null, wind_mph: null}, []],
])('a day of %j is flagged %j', (day, kinds) => {
  expect(flags(forecastOf(day)).map(([kind]) => kind)).toEqual(kinds);
});

test('a kind is flagged once, on its first day', () => {
  const wet = {sky: 'rain', precipitation_percent: 80};
  expect(flags(forecastOf({}, wet, {...wet, low_f: 20}))).toEqual([
    ['rain', 1],
    ['frost', 2],
  ]);
});

test('a saved forecast’s tomorrow becomes today at midnight in its own place', () => {
  const forecast = forecastOf(
    {low_f: 10},
    {sky: 'rain', precipitation_percent: 80},
  );
  expect(flags(forecast, new Date('2027-01-07T06:59:00Z'))).toEqual([
    ['frost', 0],
    ['rain', 1],
  ]);
  expect(flags(forecast, new Date('2027-01-07T07:00:00Z'))).toEqual([
    ['rain', 0],
  ]);
  expect(comingDays(forecast, new Date('2027-01-09T00:00:00Z'))).toEqual([]);
});
