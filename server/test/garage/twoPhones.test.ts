import {DAY_MS, HOUR_MS, SECOND_MS} from '@vms/core/duration';
import {todayOf} from '@vms/core/garage/readingTime';
import {syncRequest} from '@vms/core/garage/replicaSync';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';
import {addCar, backUp, syncingPhone} from './support';

const server = useTestServer();
const RUNS = Number(process.env.SYNC_RUNS ?? 12);
/** Keeps a whole run inside one sign-in. */
const LONGEST_RUN_MS = 85 * DAY_MS;

const pick = (items, n: number) => items[n % items.length];
const logged = (phone, {car}) =>
  phone.readings(car.id).filter(each => each.source === 'log');

function log(phone, world, odometer_mi: number, more = {}) {
  const input = {odometer_mi, confirm_jump: true, ...more};
  const {id} = phone.attempt({
    type: 'add_reading',
    vehicle_id: world.car.id,
    input,
  });
  if (id) world.entered.set(id, phone);
}

function remove(phone, world, kind: string, record) {
  if (record && phone.attempt({type: 'remove', kind, id: record.id}).id)
    world.removed.add(record.id);
}

const NETWORK = {
  sync: phone => phone.sync(),
  dropReply: phone => phone.send(),
  async holdReply(phone, world) {
    world.late.push(await phone.send());
  },
  holdRequest(phone, world) {
    const request = syncRequest(phone.replica);
    world.late.push(async () => (await phone.send(request))());
  },
  // What is held stays held, so it can arrive again.
  deliverLate: (_phone, world, n) => pick(world.late, n)?.(),
  restart: phone => phone.restart(),
};

const DRIVING = {
  drive(phone, world, n) {
    world.odometer += n;
    log(phone, world, world.odometer);
  },
  markDone(phone, world, n) {
    const input = {
      interval_ids: [pick(world.intervals, n).id],
      done_on: todayOf(phone.moment()),
      odometer_mi: world.odometer,
      confirm_jump: true,
    };
    const {id} = phone.attempt({
      type: 'add_service',
      vehicle_id: world.car.id,
      input,
    });
    if (id) world.entered.set(id, phone);
  },
  wait(_phone, world, n) {
    const ms = n * HOUR_MS;
    if (server.clock.now().getTime() + ms < world.endsAt)
      server.clock.advance(ms);
  },
  changeCost: (phone, world, n) =>
    phone.do({
      type: 'change_interval',
      id: pick(world.intervals, n).id,
      input: {est_cost_cents: n},
    }),
  changeWarning: (phone, _world, n) =>
    phone.do({
      type: 'change_preferences',
      input: {miles_ahead: n, days_ahead: n % 20},
    }),
};

const MISTAKES = {
  mistype: (phone, world, n) =>
    log(phone, world, world.odometer + (n - 200) * 10),
  backDate(phone, world, n) {
    const logged_at = new Date(phone.moment().now - n * HOUR_MS).toISOString();
    log(phone, world, world.odometer - n, {logged_at});
  },
  correct(phone, world, n) {
    const refused = phone.replica.corrections
      .map(each => each.change)
      .filter(each => each.odometer_mi);
    const reading = pick([...refused, ...phone.readings(world.car.id)], n);
    const input = {odometer_mi: (reading?.odometer_mi ?? 0) + (n % 100) - 50};
    if (reading) phone.attempt({type: 'change_reading', id: reading.id, input});
  },
  // The first reading is spared, since deleting a vehicle's only reading is refused.
  deleteReading: (phone, world, n) =>
    remove(
      phone,
      world,
      'reading',
      pick(
        logged(phone, world).filter(({id}) => world.entered.has(id)),
        n,
      ),
    ),
  undo: (phone, world, n) =>
    remove(
      phone,
      world,
      'service',
      pick(phone.vehicle(world.car.id).services, n),
    ),
};

const RESTORES = {
  async backUp(_phone, world) {
    world.restore = await backUp(server);
  },
  restore: (_phone, world) => world.restore(),
};

async function play(moves, steps, skewMs = 0) {
  server.clock.set('2026-06-01T14:00:00Z');
  const driver = await server.driver({time_zone: 'America/Chicago'});
  const car = await addCar(server, 30_000, {driver});
  const intervals = [
    await car.addInterval({every_mi: 1_200, last_done_mi: 29_500}),
    await car.addInterval({every_mi: 2_000, every_months: 1}),
  ];
  const phones = [
    syncingPhone(server, driver, {skewMs}),
    syncingPhone(server, driver),
  ];
  const world = {
    car,
    intervals,
    phones,
    odometer: 30_000,
    endsAt: server.clock.now().getTime() + LONGEST_RUN_MS,
    entered: new Map(),
    removed: new Set(),
    late: [],
    restore: await backUp(server),
  };
  for (const phone of phones) await phone.sync();
  for (const {move, who, n} of steps) {
    server.clock.advance(SECOND_MS);
    await moves[move](phones[who], world, n);
  }
  for (const phone of [...phones, ...phones]) await phone.sync();
  return world;
}

async function expectConverged({car, phones, entered, removed}) {
  const fresh = syncingPhone(server, car.owner);
  await fresh.sync();
  for (const {replica} of phones)
    expect({...replica, corrections: []}).toEqual(fresh.replica);
  const {intervals} = fresh.summary(car.id);
  expect(await car.intervals()).toEqual(intervals);

  const readings = fresh.readings(car.id);
  const miles = readings.map(each => each.odometer_mi);
  expect(miles).toEqual(miles.toSorted((a, b) => a - b));
  const kept = new Set(readings.map(each => each.id));
  for (const [id, phone] of entered) {
    const isHeld = phone.replica.corrections.some(
      ({change}) => change.id === id,
    );
    expect(removed.has(id) ? !kept.has(id) : kept.has(id) || isHeld).toBe(true);
  }

  const {items} = await ok(car.owner.get('/notifications?limit=200'));
  for (const {state, cycle_key} of intervals.filter(
    each => each.state !== 'ok',
  )) {
    const isThis = each => each.event_key === `service_due:${cycle_key}`;
    expect([state, items.filter(isThis).length]).toEqual([state, 1]);
    for (const phone of phones) expect(phone.shown.some(isThis)).toBe(true);
  }
}

function stepsOf(moves) {
  const step = fc.record({
    move: fc.constantFrom('drive', 'drive', 'sync', ...Object.keys(moves)),
    who: fc.nat(1),
    n: fc.nat(600),
  });
  return fc.array(fc.noBias(step), {maxLength: 70, size: 'max'});
}

const count = (keys: string[], key: string) =>
  keys.filter(each => each === key).length;

test('two phones converge, lose no reading, and raise each reminder at most once', async () => {
  const moves = {...NETWORK, ...DRIVING};
  let raised = 0;
  await fc.assert(
    fc.asyncProperty(stepsOf(moves), async steps => {
      const world = await play(moves, steps);
      await expectConverged(world);
      for (const {shown, replica} of world.phones) {
        expect(replica.corrections).toEqual([]);
        expect(new Set(shown.map(each => each.event_key)).size).toBe(
          shown.length,
        );
        raised += shown.length;
      }
    }),
    {seed: 20_260_601, numRuns: RUNS},
  );
  expect(raised).toBeGreaterThan(RUNS);
});

test('with typos, deletions and a wrong clock, a reminder repeats only after it was taken back', async () => {
  const moves = {...NETWORK, ...DRIVING, ...MISTAKES};
  const skews = fc.constantFrom(0, -5 * HOUR_MS, 2 * DAY_MS);
  let refused = 0;
  await fc.assert(
    fc.asyncProperty(stepsOf(moves), skews, async (steps, skewMs) => {
      const world = await play(moves, steps, skewMs);
      // A phone's own view of "today" is compared below, so its clock is put right first.
      world.phones[0].setSkew(0);
      await expectConverged(world);
      for (const {shown, takenBack, replica} of world.phones) {
        const keys = shown.map(each => each.event_key);
        for (const key of keys)
          expect(count(keys, key)).toBeLessThanOrEqual(
            count(takenBack, key) + 1,
          );
        refused += replica.corrections.length;
      }
    }),
    {seed: 20_260_602, numRuns: RUNS},
  );
  expect(refused).toBeGreaterThan(0);
});

test('two phones converge and lose no reading when the database is restored at any point', async () => {
  const {deleteReading} = MISTAKES;
  const moves = {...NETWORK, ...DRIVING, ...RESTORES, deleteReading};
  await fc.assert(
    fc.asyncProperty(stepsOf(moves), async steps =>
      expectConverged(await play(moves, steps)),
    ),
    {seed: 20_260_603, numRuns: RUNS},
  );
});
