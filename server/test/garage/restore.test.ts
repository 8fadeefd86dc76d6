import {DAY_MS} from '@vms/core/duration';
import {beforeEach, expect, test} from 'vitest';
import {addImported} from '../../src/garage/history';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';
import {addCar, backUp, syncingPhone} from './support';

const server = useTestServer();
beforeEach(() => server.clock.set('2026-06-01T14:00:00Z'));

async function carWithPhone() {
  const car = await addCar(server, 30_000);
  const phone = syncingPhone(server, car.owner);
  await phone.sync();
  return {car, phone};
}

const milesOf = readings =>
  readings.map(each => each.odometer_mi).sort((a, b) => a - b);

async function expectInStep(phone, {owner}) {
  const fresh = syncingPhone(server, owner);
  await fresh.sync();
  expect(phone.replica).toEqual(fresh.replica);
}

test('a phone sends back what a restore lost: records, corrections and deletions', async () => {
  const {car, phone} = await carWithPhone();
  const sold = phone.addCar(5_000);
  const stray = phone.log(car.id, 30_050);
  const typo = phone.log(car.id, 301_000, {confirm_jump: true});
  const oil = phone.addInterval(car.id, {every_mi: 600, last_done_mi: 30_000});
  await phone.sync();
  const restore = await backUp(server);

  phone.remove('vehicle', sold);
  phone.remove('reading', stray);
  phone.correct(typo, {odometer_mi: 30_100});
  server.clock.advance(DAY_MS);
  phone.log(car.id, 36_000, {confirm_jump: true});
  phone.markDone(car.id, [oil], 36_000);
  phone.do({type: 'change_preferences', input: {miles_ahead: 50}});
  const bought = phone.addCar(100);
  await phone.sync();
  const shown = phone.shown.length;
  await restore();
  await phone.sync();

  expect(milesOf(await car.readings())).toEqual([
    30_000, 30_100, 36_000, 36_000,
  ]);
  const {items} = await ok(car.owner.get('/vehicles'));
  expect(items.map(({id}) => id)).toEqual([car.id, bought]);
  expect(await car.intervals()).toMatchObject([{remind_mi: 36_550}]);
  expect(phone.shown).toHaveLength(shown);
  await expectInStep(phone, car);
});

test('a restore is noticed after other edits have passed the cursor, and none is missed', async () => {
  const {car, phone} = await carWithPhone();
  const restore = await backUp(server);
  phone.log(car.id, 30_100);
  await phone.sync();
  await restore();
  server.clock.advance(DAY_MS);
  for (const miles of [30_200, 30_300]) await ok(car.log(miles));
  await phone.sync();

  const all = [30_000, 30_100, 30_200, 30_300];
  expect(milesOf(phone.readings(car.id))).toEqual(all);
  expect(milesOf(await car.readings())).toEqual(all);
});

test('edits that wait for a lost vehicle are kept, through dropped replies and restarts', async () => {
  const {car, phone} = await carWithPhone();
  const restore = await backUp(server);
  const bought = phone.addCar(100);
  await phone.sync();
  await restore();
  phone.log(bought, 200);
  phone.do({type: 'change_vehicle', id: bought, input: {nickname: 'Blue'}});
  for (let round = 0; round < 3; round += 1) {
    await phone.send();
    (await phone.send())();
    phone.restart();
  }

  expect(await ok(car.owner.get(`/vehicles/${bought}`))).toMatchObject({
    nickname: 'Blue',
    odometer_mi: 200,
  });
  expect(phone.readings(bought)).toHaveLength(2);
  await expectInStep(phone, car);
});

test.each(['first', 'second'])(
  'the later edit and a deletion still win when their phone syncs %s',
  async order => {
    const {car, phone: ahead} = await carWithPhone();
    const behind = syncingPhone(server, car.owner);
    const restore = await backUp(server);
    const rename = nickname =>
      ahead.do({type: 'change_vehicle', id: car.id, input: {nickname}});
    rename('Old');
    const stray = ahead.log(car.id, 30_100);
    for (const phone of [ahead, behind]) await phone.sync();
    server.clock.advance(DAY_MS);
    rename('New');
    ahead.remove('reading', stray);
    await ahead.sync();
    await restore();
    const phones = order === 'first' ? [ahead, behind] : [behind, ahead];
    for (const phone of [...phones, ...phones]) await phone.sync();

    expect(await car.read()).toMatchObject({
      nickname: 'New',
      odometer_mi: 30_000,
    });
    for (const phone of phones) await expectInStep(phone, car);
  },
);

test('of a history of several pages, only what was lost is sent back', async () => {
  const {car, phone} = await carWithPhone();
  const readings = Array.from({length: 1_200}, (_, odometer_mi) => ({
    logged_on: '2020-01-01',
    odometer_mi,
  }));
  await server.db.transaction().execute(tx =>
    addImported(tx, car.owner.user, server.clock.now(), car.id, {
      readings,
      services: [],
    }),
  );
  const restore = await backUp(server);
  const lost = phone.log(car.id, 30_100);
  await phone.sync();
  await restore();
  do (await phone.send())();
  while (phone.replica.is_downloading);

  expect(phone.replica.queue).toMatchObject([{change: {id: lost}}]);
});
