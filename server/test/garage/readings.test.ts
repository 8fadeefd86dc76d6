import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {addImported} from '../../src/garage/history';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';
import {addCar, CAR, refusalOf} from './support';

const server = useTestServer();
beforeEach(() => server.clock.set('2026-06-30T14:00:00Z'));

const milesOf = async car =>
  (await car.readings()).map(each => each.odometer_mi);
const correct = (car, {id}, change) =>
  car.owner.patch(`/mileage/${id}`, change);

test('a new vehicle starts with one reading, and can be changed and deleted', async () => {
  const car = await addCar(server, 30_000, {nickname: ' Blue '});
  expect(await car.read()).toMatchObject({
    ...CAR,
    nickname: 'Blue',
    odometer_mi: 30_000,
  });
  expect(await milesOf(car)).toEqual([30_000]);
  expect(await ok(car.owner.patch(car.path, {year: 2021}))).toMatchObject({
    year: 2021,
    nickname: 'Blue',
  });

  const [reading] = await car.readings();
  await ok(car.owner.delete(car.path));
  expect((await ok(car.owner.get('/vehicles'))).items).toEqual([]);
  for (const path of [
    car.path,
    `${car.path}/mileage`,
    `/mileage/${reading.id}`,
  ])
    expect((await car.owner.get(path)).status).toBe(404);
});

test('acceptance check 3: 29,000 after 30,000 is refused, and names the reading to correct', async () => {
  const car = await addCar(server, 30_000);
  const [{id}] = await car.readings();
  expect(await car.log(29_000, {confirm_jump: true})).toMatchObject({
    status: 422,
    body: {
      error: 'odometer_too_low',
      field: 'odometer_mi',
      message:
        '29,000 mi is below the earlier reading of 30,000 mi on Jun 30, 2026. If that one is wrong, correct it first.',
      reading: {id},
    },
  });
  expect(await milesOf(car)).toEqual([30_000]);
});

test.each([
  [30_000, 30_000, undefined],
  [30_000, 35_000, undefined],
  [30_000, 35_001, 'jump_unconfirmed'],
  [198_800, 1_999_105, 'jump_unconfirmed'],
  [198_800, 203_800, undefined],
  [198_800, 203_801, 'jump_unconfirmed'],
])('from %i, logging %i is refused with %s', async (last, typed, refusal) => {
  const car = await addCar(server, last);
  await car.addInterval({every_mi: 5_000, last_done_mi: last});
  expect(await refusalOf(car.log(typed))).toBe(refusal);
  if (refusal) {
    expect(await milesOf(car)).toEqual([last]);
    expect(await car.notices()).toEqual([]);
    await ok(car.log(typed, {confirm_jump: true}));
  }
  expect((await car.read()).odometer_mi).toBe(typed);
});

describe('a reading is checked against its neighbours in time', () => {
  const withHistory = async () => {
    const car = await addCar(server, 30_000, {
      logged_at: '2026-06-01T12:00:00Z',
    });
    const middle = await ok(
      car.log(30_400, {logged_at: '2026-06-10T12:00:00Z'}),
    );
    const last = await ok(car.log(31_000));
    return {car, middle, last};
  };

  test('when it is back-dated', async () => {
    const {car} = await withHistory();
    for (const [miles, when, refusal] of [
      [30_401, {logged_on: '2026-06-05'}, 'odometer_too_high'],
      [29_999, {logged_on: '2026-06-05'}, 'odometer_too_low'],
      [30_401, {logged_at: '2026-06-10T11:00:00Z'}, 'odometer_too_high'],
      [30_399, {logged_at: '2026-06-10T13:00:00Z'}, 'odometer_too_low'],
      [31_100, {logged_on: '2026-07-01'}, 'future_date'],
      [30_200, {logged_on: '2026-06-05'}, undefined],
      [30_390, {logged_on: '2026-06-10'}, undefined],
      [10_000, {logged_on: '2024-01-01'}, undefined],
      [20_000, {logged_on: '2025-01-01'}, undefined],
    ]) {
      expect([miles, await refusalOf(car.log(miles, when))]).toEqual([
        miles,
        refusal,
      ]);
    }
    expect(await milesOf(car)).toEqual([
      31_000, 30_400, 30_390, 30_200, 30_000, 20_000, 10_000,
    ]);
  });

  test('when it is corrected or moved', async () => {
    const {car, middle} = await withHistory();
    for (const [change, refusal] of [
      [{odometer_mi: 31_001}, 'odometer_too_high'],
      [{odometer_mi: 29_999}, 'odometer_too_low'],
      [{logged_on: '2026-05-01'}, 'odometer_too_high'],
      [{odometer_mi: 30_900}, undefined],
      [{odometer_mi: 30_100, logged_on: '2026-06-20'}, undefined],
    ]) {
      expect(await refusalOf(correct(car, middle, change))).toBe(refusal);
    }
    expect((await car.readings())[1]).toMatchObject({
      id: middle.id,
      odometer_mi: 30_100,
      logged_on: '2026-06-20',
    });
  });

  test('and can be deleted, unless it is the only one', async () => {
    const {car, middle, last} = await withHistory();
    await ok(car.owner.delete(`/mileage/${last.id}`));
    expect((await car.read()).odometer_mi).toBe(30_400);
    await ok(car.owner.delete(`/mileage/${middle.id}`));
    const [only] = await car.readings();
    expect(await refusalOf(car.owner.delete(`/mileage/${only.id}`))).toBe(
      'only_reading',
    );
  });

  test('also among readings made at one instant', async () => {
    const car = await addCar(server, 30_000);
    const middle = await ok(car.log(30_100));
    await ok(car.log(30_200));
    expect(await refusalOf(correct(car, middle, {odometer_mi: 30_300}))).toBe(
      'odometer_too_high',
    );
    expect(await refusalOf(correct(car, middle, {odometer_mi: 29_900}))).toBe(
      'odometer_too_low',
    );
    await ok(correct(car, middle, {odometer_mi: 30_150}));
  });
});

test('a time in the future is taken as now', async () => {
  const car = await addCar(server, 30_000);
  expect(
    await ok(car.log(30_100, {logged_at: '2031-01-01T00:00:00Z'})),
  ).toMatchObject({
    logged_at: '2026-06-30T14:00:00.000Z',
    logged_on: '2026-06-30',
  });
});

test('imported readings on one day have no order among themselves', async () => {
  const car = await addCar(server, 30_000);
  const readings = [20_011, 20_010].map(odometer_mi => ({
    odometer_mi,
    logged_on: '2025-03-01',
  }));
  await server.db.transaction().execute(tx =>
    addImported(tx, car.owner.user, server.clock.now(), car.id, {
      readings,
      services: [],
    }),
  );
  const [, higher] = await car.readings();
  await ok(correct(car, higher, {odometer_mi: 20_005}));
  expect(await refusalOf(car.log(20_009, {logged_on: '2025-03-02'}))).toBe(
    'odometer_too_low',
  );
});

test('a replaced odometer is an offset for every later entry', async () => {
  const car = await addCar(server, 199_000, {
    logged_at: '2026-05-01T12:00:00Z',
  });
  const oil = await car.addInterval({every_mi: 5_000, last_done_mi: 198_000});
  await ok(
    car.log(200_000, {new_dial_mi: 15_000, logged_at: '2026-06-01T12:00:00Z'}),
  );
  expect(await car.read()).toMatchObject({
    odometer_mi: 200_000,
    dial_mi: 15_000,
  });

  const later = await ok(car.log(15_300));
  expect(later).toMatchObject({odometer_mi: 200_300, dial_mi: 15_300});
  expect((await car.interval(oil)).miles_left).toBe(2_700);
  expect(
    (await ok(correct(car, later, {odometer_mi: 15_310}))).odometer_mi,
  ).toBe(200_310);
  expect(
    (await ok(car.markDone([oil], '2026-06-30', 15_320))).odometer_mi,
  ).toBe(200_320);

  for (const [dial, logged_on, miles] of [
    [199_500, '2026-05-15', 199_500],
    [199_990, '2026-06-01', 199_990],
    [15_010, '2026-06-01', 200_010],
  ]) {
    expect(await ok(car.log(dial, {logged_on}))).toMatchObject({
      odometer_mi: miles,
      dial_mi: dial,
    });
  }

  await ok(car.log(16_000, {new_dial_mi: 0}));
  expect((await ok(car.log(50))).odometer_mi).toBe(201_050);
});

test('correcting a replaced odometer moves the readings and services after it', async () => {
  const car = await addCar(server, 199_000, {
    logged_at: '2026-05-01T12:00:00Z',
  });
  const oil = await car.addInterval({every_mi: 5_000});
  const swap = await ok(
    car.log(200_000, {new_dial_mi: 12_000, logged_at: '2026-06-01T12:00:00Z'}),
  );
  for (const dial of [15_300, 15_300, 15_400]) await ok(car.log(dial));
  await ok(car.markDone([oil], '2026-06-30', 15_350));

  await ok(correct(car, swap, {new_dial_mi: 15_000}));
  expect(await milesOf(car)).toEqual([
    200_400, 200_350, 200_300, 200_300, 200_000, 199_000,
  ]);
  await ok(correct(car, swap, {odometer_mi: 202_000}));
  expect(await car.read()).toMatchObject({
    odometer_mi: 202_400,
    dial_mi: 15_400,
  });
  expect(await refusalOf(correct(car, swap, {new_dial_mi: 15_301}))).toBe(
    'odometer_too_low',
  );
  expect((await car.interval(oil)).due_mi).toBe(207_350);
});

test('an id from the caller makes a repeat harmless, and a deleted one stays deleted', async () => {
  const [vehicleId, id] = [randomUUID(), randomUUID()];
  const car = await addCar(server, 30_000, {id: vehicleId});
  await addCar(server, 30_000, {id: vehicleId, driver: car.owner});
  expect(await ok(car.log(30_100, {id}))).toEqual(
    await ok(car.log(30_100, {id})),
  );
  expect(await milesOf(car)).toEqual([30_100, 30_000]);

  expect(await refusalOf(car.log(30_200, {id: vehicleId}))).toBe(
    'invalid_request',
  );
  const second = await addCar(server, 10, {driver: car.owner});
  expect(await refusalOf(second.log(20, {id}))).toBe('invalid_request');
  await ok(car.owner.delete(`/mileage/${id}`));
  expect(await refusalOf(car.log(30_100, {id}))).toBe('not_found');
});

test("using another driver's id touches nothing of theirs", async () => {
  const theirs = await addCar(server, 30_000);
  const mine = await addCar(server, 5, {id: theirs.id});
  await ok(mine.owner.delete(mine.path));
  expect(await milesOf(theirs)).toEqual([30_000]);
});

test('the history pages without gaps or repeats', async () => {
  const car = await addCar(server, 30_000);
  for (const miles of [30_000, 30_000, 30_001, 30_002])
    await ok(car.log(miles));
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(
      car.owner.get(`${car.path}/mileage?limit=2&cursor=${cursor}`),
    );
    paged.push(...page.items);
    cursor = page.next_cursor;
  }
  expect(paged).toEqual(await car.readings());
  expect(paged).toHaveLength(5);
  for (const path of [
    '/vehicles',
    `${car.path}/mileage`,
    `${car.path}/services`,
  ])
    expect(
      await refusalOf(car.owner.get(`${path}?cursor=2026-02-30_1_x`)),
    ).toBe('invalid_request');
});

test.each([
  {odometer_mi: -1},
  {odometer_mi: 10_000_000},
  {odometer_mi: 30_100.5},
  {odometer_mi: '30100'},
  {odometer_mi: 30_100, logged_on: '2026-02-30'},
  {odometer_mi: 30_100, logged_at: '2026-06-01T10:00'},
  {
    odometer_mi: 30_100,
    logged_on: '2026-06-30',
    logged_at: '2026-06-30T14:00:00Z',
  },
  {odometer_mi: 30_100, note: 'a\0b'},
  {},
])('the reading %j is refused as invalid', async body => {
  const car = await addCar(server, 30_000);
  expect(await refusalOf(car.owner.post(`${car.path}/mileage`, body))).toBe(
    'invalid_request',
  );
});

test('an account holds 50 vehicles, and a vehicle 100 intervals', async () => {
  const car = await addCar(server, 0);
  for (let count = 1; count < 50; count += 1)
    await addCar(server, 0, {driver: car.owner});
  expect(
    await refusalOf(car.owner.post('/vehicles', {...CAR, odometer_mi: 0})),
  ).toBe('garage_full');
  const page = await ok(car.owner.get('/vehicles?limit=49'));
  expect(
    (await ok(car.owner.get(`/vehicles?cursor=${page.next_cursor}`))).items,
  ).toHaveLength(1);

  const interval = {service_type: 'Oil', every_mi: 5_000};
  for (let count = 0; count < 100; count += 1) await car.addInterval(interval);
  expect(
    await refusalOf(car.owner.post(`${car.path}/intervals`, interval)),
  ).toBe('garage_full');
});
