import {beforeEach, describe, expect, test} from 'vitest';
import {readSavingLines} from '../../src/garage/savingLines';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';
import {addCar, refusalOf} from './support';

const server = useTestServer();
beforeEach(() => server.clock.set('2026-06-01T14:00:00Z'));

const DUE_AT_30_600 = {every_mi: 5_000, last_done_mi: 25_600};
const DUE_ON_JULY_15 = {every_months: 6, last_done_on: '2026-01-15'};

async function carWith(odometer: number, fields, form?) {
  const car = await addCar(server, odometer, {
    driver: await server.driver(form),
  });
  return {car, oil: await car.addInterval(fields)};
}

async function countsAfter(car, readings: number[]) {
  const counts = [];
  for (const miles of readings) {
    await ok(car.log(miles));
    counts.push((await car.notices()).length);
  }
  return counts;
}

/** Straight from the table, since asking the API would itself record what is due. */
const recorded = car =>
  server.db
    .selectFrom('notices')
    .select('kind')
    .where('user_id', '=', car.owner.id)
    .execute();

describe('acceptance check 2', () => {
  test('as written, 29,950 is refused and sends nothing', async () => {
    const {car} = await carWith(30_000, DUE_AT_30_600);
    expect(await refusalOf(car.log(29_950))).toBe('odometer_too_low');
    expect(await car.notices()).toEqual([]);
  });

  test('with its vehicle, one reminder comes at 30,100', async () => {
    const {car, oil} = await carWith(30_000, DUE_AT_30_600);
    expect(await countsAfter(car, [30_099, 30_100, 30_110])).toEqual([0, 1, 1]);
    expect(await car.notices()).toMatchObject([
      {
        interval_id: oil.id,
        vehicle_id: car.id,
        due_reason: 'miles',
        read: false,
      },
    ]);
  });

  test('with its readings, one reminder comes at 29,950', async () => {
    const {car} = await carWith(29_800, {
      every_mi: 5_000,
      last_done_mi: 25_400,
    });
    expect(await countsAfter(car, [29_950, 29_960])).toEqual([1, 1]);
  });
});

test('a cycle has one reminder, whatever else happens to it', async () => {
  const {car, oil} = await carWith(30_100, {
    ...DUE_AT_30_600,
    ...DUE_ON_JULY_15,
  });
  await ok(car.owner.post('/notifications/read', {}));
  const first = await car.notices();
  expect(first).toMatchObject([{read: true}]);

  await ok(car.owner.patch(`/intervals/${oil.id}`, {est_cost_cents: 12_000}));
  await ok(car.owner.patch('/notification-preferences', {miles_ahead: 100}));
  await ok(car.log(30_550));
  server.clock.set('2026-07-20T14:00:00Z');
  await server.runJob('date-reminders');
  expect(await car.notices()).toEqual(first);
});

test('a service re-arms the reminder, and undoing it goes back without another', async () => {
  const {car, oil} = await carWith(30_100, DUE_AT_30_600);
  const first = await car.notices();
  const {id} = await ok(car.markDone([oil], '2026-06-01', 30_200));
  expect(await countsAfter(car, [34_699, 34_700])).toEqual([1, 2]);
  await ok(car.owner.delete(`/services/${id}`));
  expect(await car.notices()).toEqual(first);
});

test('typing a new last-done re-arms it too', async () => {
  const {car, oil} = await carWith(30_100, DUE_AT_30_600);
  await ok(car.owner.patch(`/intervals/${oil.id}`, {last_done_mi: 30_100}));
  expect(await countsAfter(car, [34_599, 34_600])).toEqual([0, 1]);
});

test.each([[{warn_mi: 200}], [{}]])(
  'a 400-mile interval with %j warns halfway',
  async own => {
    const {car} = await carWith(10_000, {
      every_mi: 400,
      last_done_mi: 10_000,
      ...own,
    });
    expect(await countsAfter(car, [10_199, 10_200])).toEqual([0, 1]);
  },
);

test("an interval's own warning distance beats the preference", async () => {
  const {car} = await carWith(29_000, {...DUE_AT_30_600, warn_mi: 1_000});
  expect(await countsAfter(car, [29_599, 29_600])).toEqual([0, 1]);
});

test('a longer warning applies at once, to every vehicle', async () => {
  const {car} = await carWith(30_000, DUE_AT_30_600);
  await (
    await addCar(server, 30_000, {driver: car.owner})
  ).addInterval(DUE_AT_30_600);
  const path = '/notification-preferences';
  expect(await ok(car.owner.get(path))).toEqual({
    days_ahead: 14,
    miles_ahead: 500,
  });
  await ok(car.owner.patch(path, {miles_ahead: 600}));
  expect(await recorded(car)).toHaveLength(2);
  expect(await ok(car.owner.patch(path, {days_ahead: 7}))).toEqual({
    days_ahead: 7,
    miles_ahead: 600,
  });
});

test.each(['correcting', 'deleting'])(
  '%s a typo withdraws its reminder, and the real one still fires',
  async fix => {
    const {car, oil} = await carWith(154_754, {
      every_mi: 5_000,
      last_done_mi: 153_000,
    });
    const {id} = await ok(car.log(301_464, {confirm_jump: true}));
    expect(await car.notices()).toHaveLength(1);

    const path = `/mileage/${id}`;
    await ok(
      fix === 'deleting'
        ? car.owner.delete(path)
        : car.owner.patch(path, {odometer_mi: 154_754}),
    );
    expect((await car.read()).odometer_mi).toBe(154_754);
    expect((await car.interval(oil)).miles_left).toBe(3_246);
    expect(await countsAfter(car, [157_499, 157_500])).toEqual([0, 1]);
  },
);

test('lengthening an interval withdraws its date reminder', async () => {
  const {car, oil} = await carWith(0, {...DUE_ON_JULY_15, every_months: 1});
  expect(await car.notices()).toHaveLength(1);
  await ok(car.owner.patch(`/intervals/${oil.id}`, {every_months: 12}));
  expect(await car.notices()).toEqual([]);
});

describe('a date reminder', () => {
  test("is recorded by the job at the driver's midnight, once", async () => {
    const {car} = await carWith(0, DUE_ON_JULY_15, {
      time_zone: 'America/Chicago',
    });
    for (const [time, count] of [
      ['2026-07-01T04:59:00Z', 0],
      ['2026-07-01T05:00:00Z', 1],
      ['2026-07-16T05:00:00Z', 1],
    ]) {
      server.clock.set(time);
      await server.runJob('date-reminders');
      expect(await recorded(car)).toHaveLength(count);
    }
    expect(await car.notices()).toMatchObject([
      {due_reason: 'date', body: '2020 Sample Sedan: Due on Jul 15, 2026.'},
    ]);
    const checks = server.db
      .selectFrom('garage_checks')
      .selectAll()
      .where('user_id', '=', car.owner.id);
    expect(await checks.execute()).toEqual([]);
  });

  test.each([
    ['UTC', '2026-07-01T00:00:00Z'],
    ['Asia/Tokyo', '2026-06-30T15:00:00Z'],
    ['America/Los_Angeles', '2026-07-01T07:00:00Z'],
  ])(
    'is right between runs of the job, after a move to %s',
    async (time_zone, midnight) => {
      const {car} = await carWith(0, DUE_ON_JULY_15, {time_zone: 'UTC'});
      await ok(car.owner.patch('/me', {time_zone}));
      server.clock.set(new Date(Date.parse(midnight) - 1));
      expect(await car.notices()).toEqual([]);
      server.clock.advance(1);
      expect(await car.notices()).toHaveLength(1);
    },
  );
});

describe('the nudge', () => {
  test('comes once when the last reading is over 14 days old, and a forecast sends no reminder', async () => {
    const {car} = await carWith(30_000, DUE_AT_30_600);
    await car.addInterval({
      service_type: 'Tires',
      every_mi: 5_000,
      last_done_mi: 25_700,
    });
    for (const [day, count] of [
      ['06-15', 0],
      ['06-16', 1],
      ['08-20', 1],
    ]) {
      server.clock.set(`2026-${day}T14:00:00Z`);
      await server.runJob('date-reminders');
      expect(await recorded(car)).toEqual(
        Array(count).fill({kind: 'log_mileage'}),
      );
    }

    await ok(car.log(30_090));
    server.clock.set('2026-08-29T14:00:00Z');
    expect(await car.notices('log_mileage')).toHaveLength(1);
    expect(await countsAfter(car, [30_100])).toEqual([1]);
  });

  test('waits until the forecast says that the service is near', async () => {
    const {car} = await carWith(30_000, {
      every_mi: 2_150,
      last_done_mi: 30_000,
    });
    server.clock.set('2026-07-20T14:00:00Z');
    expect(await car.notices('log_mileage')).toEqual([]);
    server.clock.set('2026-07-21T14:00:00Z');
    expect(await car.notices('log_mileage')).toMatchObject([
      {vehicle_id: car.id},
    ]);
  });
});

test('deleting a vehicle or an interval cancels its reminders and saving lines, and moves no money', async () => {
  const {car, oil} = await carWith(30_100, DUE_AT_30_600, {
    balanceCents: 5_000,
  });
  const sold = await addCar(server, 30_100, {driver: car.owner});
  await sold.addInterval(DUE_AT_30_600);
  await sold.addInterval(DUE_ON_JULY_15);

  await ok(car.owner.delete(sold.path));
  server.clock.set('2026-07-20T14:00:00Z');
  expect(await car.notices()).toMatchObject([{interval_id: oil.id}]);
  expect(
    await readSavingLines(server.db, car.owner.user, server.clock.now()),
  ).toMatchObject([{interval_id: oil.id}]);
  await ok(car.owner.delete(`/intervals/${oil.id}`));
  expect(await car.notices()).toEqual([]);
  expect(await car.owner.balance()).toBe(5_000);
});
