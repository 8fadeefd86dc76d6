import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDays} from '../../src/calendar';
import {suggestedWarning} from '../../src/garage/due';
import {compareReadings} from '../../src/garage/order';
import {
  allReadings,
  readingsAround,
  withReadings,
} from '../../src/garage/readingLog';
import {waitingIds} from '../../src/garage/replica';
import {phoneAt} from './phone';

test('saving a reading replaces one month of one vehicle and shares the rest', () => {
  const phone = phoneAt('2026-04-10T12:00:00Z');
  const [car, other] = [
    phone.addCar(10_000, {logged_at: '2026-02-01T12:00:00Z'}),
    phone.addCar(5),
  ];
  phone.addInterval(car, {every_mi: 5_000});
  phone.log(car, 10_500, {logged_on: '2026-03-01'});
  phone.log(car, 11_000);
  const before = phone.replica.vehicles;
  phone.log(car, 11_050);
  const after = phone.replica.vehicles;

  expect(after[other]).toBe(before[other]);
  expect(after[car].intervals).toBe(before[car].intervals);
  expect(
    after[car].months.map(
      (month, index) => month === before[car].months[index],
    ),
  ).toEqual([true, true, false]);
});

test('the log stays in order, and finds any day, through any additions and removals', () => {
  const entry = fc.record({
    id: fc.nat(30),
    day: fc.nat(200),
    miles: fc.nat(5),
    isRemoval: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(entry, {maxLength: 60}),
      fc.nat(200),
      (entries, asked) => {
        const model = new Map();
        let log = [];
        for (const {id, day, miles, isRemoval} of entries) {
          const reading = {
            id: `r${id}`,
            logged_on: addDays('2026-01-01', day),
            odometer_mi: miles,
          };
          log = withReadings(
            log,
            isRemoval ? [] : [reading],
            new Set([reading.id]),
          );
          if (isRemoval) model.delete(reading.id);
          else model.set(reading.id, reading);
        }
        const sorted = [...model.values()].sort(compareReadings);
        const day = addDays('2026-01-01', asked);
        expect(allReadings(log)).toEqual(sorted);
        expect(readingsAround(log, day)).toEqual({
          before: sorted.findLast(each => each.logged_on < day),
          on: sorted.filter(each => each.logged_on === day),
          after: sorted.find(each => each.logged_on > day),
        });
      },
    ),
    {seed: 4},
  );
});

test('a refused action changes nothing and queues nothing', () => {
  const phone = phoneAt('2026-06-01T12:00:00Z');
  const vehicle_id = phone.addCar(30_000);
  const {replica} = phone;
  for (const [input, code] of [
    [{odometer_mi: 29_000}, 'odometer_too_low'],
    [{odometer_mi: 35_001}, 'jump_unconfirmed'],
    [{odometer_mi: 30_000.5}, 'invalid_request'],
    [{odometer_mi: 30_100, logged_on: '2026-06-02'}, 'future_date'],
  ]) {
    expect(
      phone.attempt({type: 'add_reading', vehicle_id, input}).problem.code,
    ).toBe(code);
  }
  expect(phone.replica).toBe(replica);
});

test('a record that is edited twice waits once', () => {
  const phone = phoneAt('2026-06-01T12:00:00Z');
  const car = phone.addCar(30_000);
  phone.replica = {...phone.replica, queue: []};
  const id = phone.log(car, 30_100);
  phone.correct(id, {odometer_mi: 30_110});
  expect([...waitingIds(phone.replica)]).toEqual([id]);
});

test("while typing, the miles since the last reading are held against this car's usual", () => {
  const phone = phoneAt('2026-05-01T12:00:00Z');
  const car = phone.addCar(30_000);
  phone.at('2026-06-30T12:00:00Z');
  phone.log(car, 31_200);
  phone.at('2026-07-10T12:00:00Z');

  expect(phone.preview(car, {odometer_mi: 31_450})).toMatchObject({
    problem: null,
    distance: {miles: 250, days: 10, is_unusual: false},
  });
  expect(phone.preview(car, {odometer_mi: 34_150})).toMatchObject({
    problem: null,
    distance: {miles: 2_950, is_unusual: true},
  });
  expect(
    phone.preview(car, {odometer_mi: 3_145}).problem.reading.odometer_mi,
  ).toBe(31_200);
});

test('a reading taken now follows the last one, even when the clock has gone back', () => {
  const phone = phoneAt('2026-06-02T00:10:00Z');
  const car = phone.addCar(30_000);
  phone.at('2026-06-01T23:50:00Z');
  phone.log(car, 30_010);
  expect(phone.summary(car).odometer_mi).toBe(30_010);
});

test('the form halves a warning only when it would fire at once', () => {
  expect([400, 500, 501].map(miles => suggestedWarning(miles, 500))).toEqual([
    200,
    250,
    null,
  ]);
});
