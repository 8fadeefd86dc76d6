import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {readSavingLines} from '../../src/garage/savingLines';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';
import {addCar, refusalOf} from './support';

const server = useTestServer();
beforeEach(() => server.clock.set('2026-06-30T14:00:00Z'));

const noonOn = (day: string) => ({logged_at: `${day}T12:00:00Z`});
const savingLines = car =>
  readSavingLines(server.db, car.owner.user, server.clock.now());

describe('due dates', () => {
  test('miles or months, whichever comes first', async () => {
    server.clock.set('2026-03-01T14:00:00Z');
    const car = await addCar(server, 30_000, noonOn('2026-01-15'));
    const oil = await car.addInterval({
      every_mi: 5_000,
      every_months: 6,
      last_done_mi: 30_000,
      last_done_on: '2026-01-15',
    });
    await ok(car.log(32_500));
    expect(await car.interval(oil)).toMatchObject({
      is_due: false,
      progress_by_miles: 0.5,
      progress_by_time: 45 / 181,
    });
    await ok(car.log(35_000));
    expect(await car.interval(oil)).toMatchObject({
      is_due: true,
      due_reason: 'miles',
      due_mi: 35_000,
      due_on: '2026-07-15',
    });
  });

  test.each([
    ['2024-11-30', 3, '2025-02-28'],
    ['2023-08-31', 6, '2024-02-29'],
    ['2024-02-29', 12, '2025-02-28'],
    ['2027-08-31', 6, '2028-02-29'],
  ])(
    '%s plus %i months is %s, and stays there when overdue',
    async (last_done_on, every_months, due_on) => {
      server.clock.set('2030-01-01T00:00:00Z');
      const car = await addCar(server, 0);
      expect(await car.addInterval({last_done_on, every_months})).toMatchObject(
        {
          due_on,
          estimated_due_on: due_on,
          is_due: true,
          progress_by_time: 1,
        },
      );
    },
  );

  test("today is the driver's day", async () => {
    server.clock.set('2026-07-15T02:30:00Z');
    const driver = await server.driver({time_zone: 'America/Chicago'});
    const car = await addCar(server, 30_000, {driver});
    const item = await car.addInterval({
      every_months: 6,
      last_done_on: '2026-01-15',
    });
    expect(item).toMatchObject({is_due: false, days_left: 1});
    expect((await car.read()).last_reading_on).toBe('2026-07-14');
    server.clock.set('2026-07-15T05:00:00Z');
    expect((await car.interval(item)).is_due).toBe(true);
  });

  test('a picked date is the same day in every zone', async () => {
    const driver = await server.driver({time_zone: 'America/New_York'});
    const car = await addCar(server, 30_000, {driver});
    const oil = await car.addInterval({every_months: 12});
    await ok(car.markDone([oil], '2025-09-08', 25_000));
    for (const time_zone of [
      'America/New_York',
      'Pacific/Pago_Pago',
      'Pacific/Kiritimati',
    ]) {
      await ok(driver.patch('/me', {time_zone}));
      expect((await car.services())[0].done_on).toBe('2025-09-08');
      expect((await car.readings())[1].logged_on).toBe('2025-09-08');
      expect((await car.interval(oil)).due_on).toBe('2026-09-08');
    }
  });

  test('the most urgent comes first', async () => {
    const car = await addCar(server, 30_000);
    for (const [service_type, fields] of Object.entries({
      far: {every_mi: 30_000},
      near: {every_mi: 5_000, last_done_mi: 25_400},
      later: {every_months: 3},
      overdue: {every_months: 1, last_done_on: '2026-01-01'},
    })) {
      await car.addInterval({service_type, ...fields});
    }
    expect((await car.intervals()).map(each => each.service_type)).toEqual([
      'overdue',
      'near',
      'later',
      'far',
    ]);
  });

  test('an unknown last-done counts from the day it was added, and follows a correction', async () => {
    const car = await addCar(server, 301_464);
    const oil = await car.addInterval({every_mi: 5_000, every_months: 6});
    const [first] = await car.readings();
    await ok(car.owner.patch(`/mileage/${first.id}`, {odometer_mi: 30_146}));
    server.clock.set('2026-07-20T14:00:00Z');
    await ok(car.log(31_000));
    expect(await car.interval(oil)).toMatchObject({
      is_last_done_known: false,
      due_mi: 35_146,
      due_on: '2026-12-30',
    });

    await ok(car.markDone([oil], '2026-03-01', 27_000));
    expect(await car.interval(oil)).toMatchObject({
      is_last_done_known: true,
      due_mi: 32_000,
      due_on: '2026-09-01',
    });
  });

  test.each([
    [{}, 'invalid_request'],
    [{every_mi: 0}, 'invalid_request'],
    [{every_months: -1}, 'invalid_request'],
    [{every_mi: null, every_months: null}, 'invalid_request'],
    [{every_mi: 400, warn_mi: 400}, 'invalid_request'],
    [{every_mi: 400, est_cost_cents: 10.5}, 'invalid_request'],
    [{every_mi: 400, last_done_mi: 256_000}, 'last_done_ahead'],
    [{every_months: 6, last_done_on: '2026-07-01'}, 'future_date'],
  ])('the interval %j is refused with %s', async (fields, refusal) => {
    const car = await addCar(server, 30_000);
    const reply = car.owner.post(`${car.path}/intervals`, {
      service_type: 'Oil',
      ...fields,
    });
    expect(await refusalOf(reply)).toBe(refusal);
  });

  test('a change cannot take away the only limit', async () => {
    const car = await addCar(server, 30_000);
    const {id} = await car.addInterval({every_mi: 5_000});
    expect(
      await refusalOf(car.owner.patch(`/intervals/${id}`, {every_mi: null})),
    ).toBe('invalid_request');
  });
});

describe('forecasts', () => {
  const DUE_AT_33_200 = {every_mi: 5_000, last_done_mi: 28_200};

  test('come from the last 90 days of driving', async () => {
    const car = await addCar(server, 30_000, noonOn('2026-05-01'));
    await ok(car.log(25_000, noonOn('2026-03-31')));
    await ok(car.log(31_200));
    expect((await car.read()).miles_per_day).toBe(20);
    expect((await car.addInterval(DUE_AT_33_200)).estimated_due_on).toBe(
      '2026-10-08',
    );
    await ok(car.log(26_700, noonOn('2026-04-01')));
    expect((await car.read()).miles_per_day).toBe(50);
  });

  test('are counted from the reading, whenever they are viewed', async () => {
    const car = await addCar(server, 30_000, noonOn('2026-06-01'));
    const oil = await car.addInterval({every_mi: 5_000, last_done_mi: 28_300});
    expect(oil.estimated_due_on).toBe('2026-09-09');
    server.clock.set('2026-09-20T14:00:00Z');
    expect(await car.interval(oil)).toMatchObject({
      estimated_due_on: '2026-09-09',
      is_due: false,
    });
  });

  test('assume 33 miles a day from readings on one day', async () => {
    const car = await addCar(server, 30_000);
    await ok(car.log(30_000));
    expect((await car.read()).miles_per_day).toBe(33);
  });

  test('give a parked car no mileage date, but a date to save for', async () => {
    const car = await addCar(server, 30_000, noonOn('2026-05-01'));
    await ok(car.log(30_000));
    const tires = await car.addInterval({
      every_mi: 3_300,
      last_done_mi: 30_000,
      est_cost_cents: 4_000,
    });
    const oil = await car.addInterval({
      every_mi: 330,
      every_months: 12,
      last_done_mi: 30_000,
    });
    expect([tires.estimated_due_on, oil.mileage_due_on]).toEqual([null, null]);
    expect(await savingLines(car)).toMatchObject([
      {interval_id: oil.id, due_on: '2027-06-30'},
      {interval_id: tires.id, due_on: '2026-10-08', est_cost_cents: 4_000},
    ]);
  });

  test('stay within the calendar for a car that barely moves', async () => {
    const car = await addCar(server, 30_000, noonOn('2026-04-02'));
    await ok(car.log(30_001));
    const {id, estimated_due_on} = await car.addInterval({every_mi: 1_000_000});
    expect(estimated_due_on).toMatch(/^2076-/);
    await ok(car.owner.get(`/intervals/${id}/forecast`));
  });

  test('have a likely range when they are far, which a month limit cuts short', async () => {
    const car = await addCar(server, 30_000, noonOn('2026-05-01'));
    await ok(car.log(31_200));
    const rangeOf = async fields => {
      const {id} = await car.addInterval(fields);
      return (await ok(car.owner.get(`/intervals/${id}/forecast`)))
        .likely_range;
    };
    const {earliest, latest} = await rangeOf(DUE_AT_33_200);
    expect([earliest < '2026-10-08', latest > '2026-10-08']).toEqual([
      true,
      true,
    ]);
    expect(
      await rangeOf({
        ...DUE_AT_33_200,
        every_months: 6,
        last_done_on: '2026-04-09',
      }),
    ).toEqual({earliest, latest: '2026-10-09'});
    expect(await rangeOf({every_mi: 5_000, last_done_mi: 26_400})).toBeNull();
    expect(await rangeOf({every_months: 12})).toBeNull();
  });
});

describe('services', () => {
  const OIL = {
    every_mi: 5_000,
    every_months: 6,
    last_done_mi: 25_600,
    last_done_on: '2026-02-01',
  };

  test('start the next cycle from when the job was really done', async () => {
    server.clock.set('2024-02-06T14:00:00Z');
    const car = await addCar(server, 6_500);
    const oil = await car.addInterval({
      ...OIL,
      last_done_mi: 1_000,
      last_done_on: '2023-08-01',
    });
    await ok(car.markDone([oil], '2024-02-06', 6_540));
    expect(await car.interval(oil)).toMatchObject({
      due_mi: 11_540,
      due_on: '2024-08-06',
      state: 'ok',
    });

    server.clock.set('2026-12-15T14:00:00Z');
    const other = await addCar(server, 100);
    const yearly = await other.addInterval({
      every_months: 12,
      last_done_on: '2025-12-31',
    });
    await ok(other.markDone([yearly], '2026-12-15', 100));
    expect((await other.interval(yearly)).due_on).toBe('2027-12-15');
  });

  test('cover several intervals, count as one reading, and can be undone', async () => {
    const car = await addCar(server, 30_000);
    const oil = await car.addInterval(OIL);
    const tires = await car.addInterval({...OIL, service_type: 'Tires'});
    const before = await car.intervals();
    const details = {
      cost_cents: 9_950,
      note: '=1+1',
      shop: 'Sample Garage',
      payment_id: randomUUID(),
    };
    const {id} = await ok(
      car.markDone([oil, tires], '2026-06-30', 30_050, details),
    );

    expect(await car.services()).toMatchObject([
      {id, service_type: 'Oil, Tires', ...details},
    ]);
    expect(await car.readings()).toMatchObject([
      {id, source: 'service', odometer_mi: 30_050},
      {},
    ]);
    expect((await car.intervals()).map(each => each.due_mi)).toEqual([
      35_050, 35_050,
    ]);
    expect(await refusalOf(car.log(30_040))).toBe('odometer_too_low');

    await ok(car.owner.delete(`/services/${id}`));
    expect(await car.intervals()).toEqual(before);
    expect(await car.readings()).toHaveLength(1);
  });

  test('never rewind last-done when an older one is entered later', async () => {
    const car = await addCar(server, 30_000);
    const oil = await car.addInterval(OIL);
    await ok(car.markDone([oil], '2025-08-01', 20_000));
    expect(await car.interval(oil)).toEqual(oil);

    const newest = await ok(car.markDone([oil], '2026-06-01', 29_500));
    await ok(car.markDone([oil], '2026-04-01', 28_000));
    expect((await car.interval(oil)).last_done_mi).toBe(29_500);
    await ok(car.owner.delete(`/services/${newest.id}`));
    expect((await car.interval(oil)).last_done_mi).toBe(28_000);
  });

  test('hold the only copy of their mileage, and keep their cycle when it is corrected', async () => {
    const car = await addCar(server, 30_000);
    const oil = await car.addInterval(OIL);
    expect(await refusalOf(car.markDone([oil], '2026-06-30', 300_500))).toBe(
      'jump_unconfirmed',
    );
    const {id} = await ok(
      car.markDone([oil], '2026-06-30', 300_500, {
        confirm_jump: true,
        note: 'Kept',
      }),
    );
    const [{cycle_key}] = await savingLines(car);
    await ok(car.owner.patch(`/services/${id}`, {cost_cents: 100}));

    await ok(car.owner.patch(`/mileage/${id}`, {odometer_mi: 30_050}));
    expect(await car.services()).toMatchObject([
      {odometer_mi: 30_050, cost_cents: 100, note: 'Kept'},
    ]);
    expect(await car.interval(oil)).toMatchObject({due_mi: 35_050, cycle_key});
    expect(await refusalOf(car.owner.delete(`/mileage/${id}`))).toBe(
      'service_reading',
    );
  });

  test("may be a little below today's reading, but not a digit below", async () => {
    const car = await addCar(server, 30_000);
    const oil = await car.addInterval(OIL);
    expect(await refusalOf(car.markDone([oil], '2026-06-30', 2_998))).toBe(
      'odometer_too_low',
    );
    await ok(car.markDone([oil], '2026-06-30', 29_980));
    expect((await car.read()).odometer_mi).toBe(30_000);
  });

  test("refuse a future date, another vehicle's interval, and no job at all", async () => {
    const car = await addCar(server, 30_000);
    const oil = await car.addInterval(OIL);
    const second = await addCar(server, 30_000, {driver: car.owner});
    expect(await refusalOf(car.markDone([oil], '2026-07-01', 30_000))).toBe(
      'future_date',
    );
    expect(await refusalOf(second.markDone([oil], '2026-06-30', 30_000))).toBe(
      'not_found',
    );
    expect(await refusalOf(car.markDone([], '2026-06-30', 30_000))).toBe(
      'invalid_request',
    );
  });

  test('stay in the history when their interval is deleted', async () => {
    const car = await addCar(server, 30_000);
    const oil = await car.addInterval(OIL);
    const {id} = await ok(car.markDone([oil], '2026-06-30', 30_000));
    await ok(car.owner.delete(`/intervals/${oil.id}`));
    const resent = await ok(
      car.owner.patch(`/services/${id}`, {
        interval_ids: [oil.id],
        cost_cents: 5,
      }),
    );
    expect(resent.service_type).toBe('Oil');
  });
});
