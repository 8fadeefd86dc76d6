import {SECOND_MS} from '@vms/core/duration';
import {beforeEach, expect, test} from 'vitest';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';
import {addCar, CAR, refusalOf} from './support';

const server = useTestServer();
beforeEach(() => server.clock.set('2026-06-30T14:00:00.400Z'));

test('PUT changes a record as PATCH does', async () => {
  const car = await addCar(server, 30_000);
  const oil = await car.addInterval({every_mi: 5_000});
  const {id} = await ok(car.log(30_100));
  for (const [path, change] of [
    [car.path, {year: 2021}],
    [`/mileage/${id}`, {odometer_mi: 30_110}],
    [`/intervals/${oil.id}`, {every_mi: 6_000}],
  ])
    expect(await ok(car.owner.put(path, change))).toMatchObject(change);
});

test("changing a vehicle's odometer logs a reading, under the same rules", async () => {
  const car = await addCar(server, 30_000);
  const save = (odometer_mi: number, more = {}) =>
    car.owner.patch(car.path, {...CAR, odometer_mi, ...more});
  await ok(save(30_000));
  expect(await car.readings()).toHaveLength(1);
  expect(await refusalOf(save(29_000, {year: 2001}))).toBe('odometer_too_low');
  expect(await refusalOf(save(35_001))).toBe('jump_unconfirmed');
  expect(await car.read()).toMatchObject({...CAR, odometer_mi: 30_000});

  await ok(save(35_001, {confirm_jump: true}));
  expect(await car.readings()).toMatchObject([{odometer_mi: 35_001}, {}]);
});

test('a plain day as logged_at is that day in every zone', async () => {
  const driver = await server.driver({time_zone: 'America/Los_Angeles'});
  const car = await addCar(server, 30_000, {driver, logged_at: '2026-05-01'});
  await ok(car.log(31_200, {logged_at: '2026-06-30'}));
  const {id} = await ok(car.log(30_500, {logged_at: '2026-06-01'}));
  await ok(driver.patch(`/mileage/${id}`, {logged_at: '2026-06-02'}));

  expect((await car.readings()).map(each => each.logged_on)).toEqual([
    '2026-06-30',
    '2026-06-02',
    '2026-05-01',
  ]);
  expect((await car.read()).miles_per_day).toBe(20);
  for (const [logged_at, code] of [
    ['2026-07-01', 'future_date'],
    ['2026-02-30', 'invalid_request'],
  ])
    expect(await refusalOf(car.log(31_300, {logged_at}))).toBe(code);
});

test('a time given to the second follows the readings of that second', async () => {
  const car = await addCar(server, 30_000);
  const time = {logged_at: '2026-06-30T14:00:00Z'};
  server.clock.advance(SECOND_MS / 10);
  await ok(car.log(30_001, time));
  await ok(car.log(30_002, time));
  expect(await refusalOf(car.log(29_990, time))).toBe('odometer_too_low');
});

test('vehicles and reminders carry their owner and sending time', async () => {
  const car = await addCar(server, 30_000);
  await car.addInterval({every_mi: 5_000, last_done_mi: 25_000});
  expect((await car.read()).user_id).toBe(car.owner.id);
  expect(await car.notices()).toMatchObject([
    {sent_at: '2026-06-30T14:00:00.400Z'},
  ]);
});
