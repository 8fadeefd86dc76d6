import {DAY_MS} from '@vms/core/duration';
import {beforeEach, expect, test} from 'vitest';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';
import {addCar, syncingPhone} from './support';

const server = useTestServer();
beforeEach(() => server.clock.set('2026-06-30T14:00:00Z'));

const NEAR = {
  every_mi: 5_000,
  last_done_mi: 25_400,
  last_done_on: '2026-01-15',
};

async function reminded(fields) {
  const car = await addCar(server, 30_000);
  const oil = await car.addInterval(fields);
  const phone = syncingPhone(server, car.owner);
  await phone.sync();
  expect(phone.seen()).toHaveLength(1);
  const change = async input => {
    await ok(car.owner.patch(`/intervals/${oil.id}`, input));
    await phone.sync();
  };
  return {car, oil, phone, change};
}

test('correcting the last-done date does not repeat the reminder', async () => {
  const {car, oil, phone, change} = await reminded(NEAR);
  await change({last_done_on: '2026-01-16'});
  expect(await car.notices()).toHaveLength(1);
  expect(phone.seen()).toHaveLength(1);
  // What has been saved toward the job is kept under this key.
  expect((await car.interval(oil)).cycle_key).toBe(oil.cycle_key);
});

test('correcting a mistyped year withdraws the false reminder', async () => {
  const {car, phone, change} = await reminded({
    every_months: 6,
    last_done_on: '2025-05-15',
  });
  await change({last_done_on: '2026-05-15'});
  expect(await car.notices()).toEqual([]);
  expect(phone.takenBack).toHaveLength(1);
});

test('entering the service that last-done already names does not repeat the reminder', async () => {
  const {car, oil, phone} = await reminded(NEAR);
  await ok(car.markDone([oil], NEAR.last_done_on, 25_412));
  await phone.sync();
  expect(await car.notices()).toHaveLength(1);
  expect(phone.seen()).toHaveLength(1);
});

test.each([0, 1])(
  'typing in a job done %i days after the interval was added re-arms the reminder',
  async days => {
    const {car, phone, change} = await reminded(NEAR);
    server.clock.advance(days * DAY_MS);
    const last_done_on = server.clock.now().toISOString().slice(0, 10);
    await change({last_done_mi: 30_000, last_done_on});
    await ok(car.log(34_500));
    await phone.sync();
    expect(phone.seen()).toHaveLength(2);
  },
);
