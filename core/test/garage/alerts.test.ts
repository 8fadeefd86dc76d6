import {expect, test} from 'vitest';
import {MAX_SCHEDULED_ALERTS} from '../../src/garage/alerts';
import {PRESETS} from '../../src/garage/presets';
import {phoneAt} from './phone';

function withDateInterval(timeZone?: string) {
  const phone = phoneAt('2026-01-15T18:00:00Z', timeZone);
  const car = phone.addCar(30_000);
  const oil = phone.addInterval(car, {
    every_months: 6,
    last_done_on: '2026-01-15',
  });
  return {phone, car, oil};
}

const fireTimes = phone =>
  [...phone.pending.values()].map(each => each.fire_at);

test('a mileage reminder is raised once, across restarts and when the date nears too', () => {
  const phone = phoneAt('2026-06-01T12:00:00Z');
  const car = phone.addCar(30_000);
  phone.addInterval(car, {
    every_mi: 5_000,
    last_done_mi: 25_600,
    every_months: 6,
    last_done_on: '2026-01-15',
  });
  phone.log(car, 30_099);
  expect(phone.shown).toEqual([]);
  phone.log(car, 30_100);
  phone.log(car, 30_110);
  phone.at('2026-07-20T12:00:00Z');
  phone.restart();
  expect(phone.shown).toMatchObject([
    {
      title: 'Oil is due soon',
      body: '2020 Sample Sedan: Due at 30,600 mi, in 500 mi.',
    },
  ]);
  expect(phone.pending.size).toBe(0);
});

test("a date reminder arrives with the app closed, at 9:00 in the driver's zone, and not again on opening", () => {
  const {phone} = withDateInterval('America/Chicago');
  expect(fireTimes(phone)).toEqual(['2026-07-01T14:00:00.000Z']);
  phone.at('2026-07-03T12:00:00Z');
  phone.deliver();
  expect(phone.shown).toHaveLength(1);
  phone.restart();
  expect(phone.shown).toHaveLength(1);
});

test('opening the app before 9:00 on the day raises the reminder in place of the scheduled one', () => {
  const {phone} = withDateInterval();
  phone.at('2026-07-01T07:00:00Z');
  phone.open();
  phone.at('2026-07-01T10:00:00Z');
  phone.open();
  expect(phone.shown).toHaveLength(1);
});

test('the schedule follows the preferences, the zone and the next service', () => {
  const {phone, car, oil} = withDateInterval();
  phone.do({type: 'change_preferences', input: {days_ahead: 1}});
  expect(fireTimes(phone)).toEqual(['2026-07-14T09:00:00.000Z']);
  phone.timeZone = 'Asia/Tokyo';
  phone.open();
  expect(fireTimes(phone)).toEqual(['2026-07-14T00:00:00.000Z']);
  phone.at('2026-02-01T03:00:00Z');
  phone.markDone(car, [oil], 30_500);
  expect(fireTimes(phone)).toEqual(['2026-07-31T00:00:00.000Z']);
});

test('deleting a vehicle cancels what is scheduled', () => {
  const {phone, car} = withDateInterval();
  phone.remove('vehicle', car);
  expect(phone.pending.size).toBe(0);
  expect(phone.ledger).toEqual({raised: {}, scheduled: {}});
});

test('with nothing to do, the ledger is the same object', () => {
  const {phone} = withDateInterval();
  const {ledger} = phone;
  expect(phone.open()).toMatchObject({cancel: [], raise: [], schedule: []});
  expect(phone.ledger).toBe(ledger);
});

test('a false reminder is taken back, and the real one still fires', () => {
  const phone = phoneAt('2026-06-01T12:00:00Z');
  const car = phone.addCar(154_000);
  phone.addInterval(car, {every_mi: 5_000, last_done_mi: 153_000});
  const typo = phone.log(car, 301_464, {confirm_jump: true});
  phone.correct(typo, {odometer_mi: 154_754});
  expect(phone.takenBack).toEqual([phone.shown[0].event_key]);
  phone.log(car, 157_500);
  expect(phone.seen()).toHaveLength(2);
});

test('undoing a service does not raise its old reminder again', () => {
  const phone = phoneAt('2026-06-01T12:00:00Z');
  const car = phone.addCar(30_200);
  const oil = phone.addInterval(car, {every_mi: 5_000, last_done_mi: 25_600});
  phone.remove('service', phone.markDone(car, [oil], 30_200));
  expect(phone.shown).toHaveLength(1);
});

test('the nudge is scheduled for the day that the forecast will call for it', () => {
  const phone = phoneAt('2026-01-01T12:00:00Z');
  const car = phone.addCar(30_000);
  phone.addInterval(car, {every_mi: 5_000, last_done_mi: 30_000});
  phone.at('2026-03-02T12:00:00Z');
  phone.log(car, 30_060);
  // A mile a day until 1 January leaves the window; then 33 a day covers 4,440 miles in 135 days.
  expect([...phone.pending.values()]).toMatchObject([
    {kind: 'log_mileage', on: '2026-07-15'},
  ]);
  phone.at('2026-09-01T12:00:00Z');
  phone.restart();
  expect(phone.shown.map(each => each.kind)).toEqual(['log_mileage']);
});

test('only the soonest alerts are scheduled, and later ones take their places', () => {
  const phone = phoneAt('2026-01-01T12:00:00Z');
  const car = phone.addCar(0);
  for (let months = 70; months > 0; months -= 1)
    phone.addInterval(car, {every_months: months});
  expect(phone.pending.size).toBe(MAX_SCHEDULED_ALERTS);
  expect(fireTimes(phone).sort()[0]).toBe('2026-01-18T09:00:00.000Z');
  phone.at('2026-04-01T12:00:00Z');
  phone.open();
  expect([phone.shown.length, phone.pending.size]).toEqual([
    3,
    MAX_SCHEDULED_ALERTS,
  ]);
});

test('a car set up from every preset, with no history known, raises nothing', () => {
  const phone = phoneAt('2026-01-01T12:00:00Z');
  const car = phone.addCar(120_000);
  for (const preset of PRESETS) phone.addInterval(car, preset);
  expect(phone.shown).toEqual([]);
  expect(phone.summary(car).intervals.map(each => each.state)).toEqual(
    PRESETS.map(() => 'ok'),
  );
});

test('nothing is raised from half a download', () => {
  const {phone} = withDateInterval();
  phone.pending.clear();
  phone.ledger = {raised: {}, scheduled: {}};
  phone.replica = {...phone.replica, is_downloading: true};
  phone.at('2026-08-01T12:00:00Z');
  expect(phone.open().raise).toEqual([]);
});
