import {DAY_MS, HOUR_MS, MINUTE_MS} from '@vms/core/duration';
import {expect, test} from 'vitest';
import {eraseRoadsideData, hasActiveAssist} from '../../src/roadside/erasure';
import {ok} from '../support/client';
import {
  assistAfter,
  helperAt,
  milesFrom,
  newSpot,
  strandedAt,
} from '../support/roadside';
import {useTestServer} from '../support/server';

const server = useTestServer();
const PRIVATE = {
  note: 'Behind the quarry gate',
  display_name: 'Quillon Sample',
};
const rowsOf = (table, column, id) =>
  server.db.selectFrom(table).selectAll().where(column, '=', id).execute();

/** Every readable route and every step but accepting, as this helper. */
async function everyReplyTo(helper, assistId) {
  const routes = server.endpoints.filter(
    ({method, path}) =>
      path !== '/pay-activity' &&
      (method === 'GET' || /^\/assists\/:id\/(?!accept)/.test(path)),
  );
  const replies = [];
  for (const {method, path} of routes)
    replies.push(
      (await helper.send(method, path.replace(/:\w+/g, assistId))).body,
    );
  return replies;
}

function expectNothingPrivate(replies, {spot, driver}) {
  const text = JSON.stringify(replies);
  // The helper is south-west of the spot, so none of their own digits are the spot's.
  const coordinates = [spot.lat, spot.lon].flatMap(value => [
    value.toFixed(2),
    String(value).slice(0, -2),
  ]);
  for (const secret of [
    ...coordinates,
    'quarry',
    'Quillon',
    driver.id,
    driver.email,
  ])
    expect(text).not.toContain(secret);
  expect(text).not.toMatch(/"(lat|lon|note|requester_name)":/);
}

async function privateScene() {
  const spot = newSpot();
  const helper = await helperAt(server, milesFrom(spot, 4, 225));
  return {spot, helper, driver: await strandedAt(server, spot, PRIVATE)};
}

test('no reply gives a helper the spot, name or note before accepting or after withdrawing', async () => {
  const scene = await privateScene();
  const {helper, driver, spot} = scene;
  expect(Object.keys((await helper.nearby())[0]).sort()).toEqual([
    'age_ms',
    'distance_mi',
    'id',
    'needs',
    'opened_at',
    'problem_type',
  ]);
  expectNothingPrivate(await everyReplyTo(helper, driver.assist.id), scene);

  expect(await ok(helper.post(`${driver.path}/accept`))).toMatchObject({
    ...spot,
    note: PRIVATE.note,
    requester_name: 'Quillon',
  });
  const loser = await helperAt(server, milesFrom(spot, 5, 225));
  const replies = [
    (await loser.post(`${driver.path}/accept`)).body,
    await everyReplyTo(loser, driver.assist.id),
    await ok(helper.post(`${driver.path}/withdraw`)),
    (await helper.post(`${driver.path}/accept`)).body,
    await everyReplyTo(helper, driver.assist.id),
  ];
  expectNothingPrivate(replies, scene);
});

test.each([
  ['a cancellation', ({driver}) => ok(driver.post(`${driver.path}/cancel`))],
  [
    'resolving',
    ({helper, driver}) => ok(helper.post(`${driver.path}/resolve`)),
  ],
  ['four hours', () => server.clock.advance(4 * HOUR_MS)],
])('the helper’s access ends with %s', async (_name, end) => {
  const scene = await privateScene();
  const {helper, driver} = scene;
  for (const step of ['accept', 'arrive'])
    await ok(helper.post(`${driver.path}/${step}`));
  const last = await end(scene);
  expectNothingPrivate(
    [
      last?.party === 'helper' && last,
      (await helper.post(`${driver.path}/accept`)).body,
      await everyReplyTo(helper, driver.assist.id),
    ],
    scene,
  );
});

test('distances and counts cannot tell two spots in one grid cell apart', async () => {
  const corners = [
    {lat: 45.0051, lon: -100.0049},
    {lat: 45.0149, lon: -99.9951},
  ];
  for (const corner of corners) await strandedAt(server, corner);
  const asker = await server.driver();
  const countAt = ({lat, lon}) =>
    ok(asker.get(`/helpers/count?lat=${lat}&lon=${lon}`));

  for (const miles of [2.6, 5.9, 9.1]) {
    const helper = await helperAt(server, milesFrom(corners[0], miles, 35));
    const [first, second] = await helper.nearby();
    expect(first.distance_mi).toBe(second.distance_mi);
  }
  await helperAt(server, milesFrom(corners[0], 10.3, 35));
  expect(await countAt(corners[0])).toEqual(await countAt(corners[1]));
});

test('a position moves three times at once, then once a minute, and opting out earns no more', async () => {
  const spot = newSpot();
  const helper = await helperAt(server, spot);
  const moves = async miles =>
    !(await helper.moveTo(milesFrom(spot, miles))).position_ignored;
  expect([await moves(0.1), await moves(0.2), await moves(0.3)]).toEqual([
    true,
    true,
    false,
  ]);

  await helper.offer({opted_in: false});
  expect(await helper.offer()).toMatchObject({
    opted_in: true,
    last_lat: null,
    position_ignored: true,
  });
  server.clock.advance(MINUTE_MS);
  expect([await moves(0.3), await moves(0.4)]).toEqual([true, false]);
});

test('a position moves no faster than a car, until it is too old to match', async () => {
  const spot = newSpot();
  const helper = await helperAt(server, spot);
  const {last_seen} = await ok(helper.get('/helper-profile'));
  server.clock.advance(3 * MINUTE_MS);
  expect(await helper.moveTo(milesFrom(spot, 6.1))).toMatchObject({
    position_ignored: true,
    last_lat: spot.lat,
    last_seen,
  });
  expect((await helper.moveTo(milesFrom(spot, 5.9))).position_ignored).toBe(
    false,
  );

  server.clock.advance(16 * MINUTE_MS);
  expect((await helper.moveTo(milesFrom(spot, 300))).position_ignored).toBe(
    false,
  );
});

test('opting out erases the position, and later reports are not kept', async () => {
  const helper = await helperAt(server, newSpot());
  await helper.offer({opted_in: false});
  await helper.moveTo(newSpot());
  expect(await rowsOf('helper_profiles', 'user_id', helper.id)).toMatchObject([
    {lat: null, lon: null, last_seen: null, available: false},
  ]);
});

test('the spot and note are erased a day after a request closes', async () => {
  const {spot, driver} = await privateScene();
  const stored = async () => {
    await server.runJob('erase-assist-spots');
    return (await rowsOf('assists', 'id', driver.assist.id))[0];
  };
  server.clock.advance(10 * MINUTE_MS);
  await ok(driver.post(`${driver.path}/cancel`));
  server.clock.advance(DAY_MS - 1);
  expect(await stored()).toMatchObject(spot);

  server.clock.advance(1);
  expect(await driver.status()).not.toHaveProperty('lat');
  expect(await stored()).toMatchObject({lat: null, lon: null, note: ''});
});

test('an assist is active for both parties until its time is up', async () => {
  const {helper, driver} = await assistAfter(server, ['accept']);
  const areActive = async accounts =>
    Promise.all(
      accounts.map(({id}) =>
        hasActiveAssist(server.db, id, server.clock.now()),
      ),
    );
  expect(await areActive([helper, driver, await server.driver()])).toEqual([
    true,
    true,
    false,
  ]);
  server.clock.advance(4 * HOUR_MS);
  expect(await areActive([helper, driver])).toEqual([false, false]);
});

test('erasing a user leaves no row that names them, and strands nobody', async () => {
  const {spot, helper, driver} = await assistAfter(server, [
    'accept',
    'arrive',
    'resolve',
  ]);
  const waiting = await strandedAt(server, spot);
  await ok(helper.post(`${waiting.path}/accept`));
  await ok(helper.post('/assists', {problem_type: 'other', ...spot}));

  await server.db
    .transaction()
    .execute(tx => eraseRoadsideData(tx, helper.id, server.clock.now()));
  for (const table of ['assists', 'assist_withdrawals', 'helper_profiles'])
    expect(
      JSON.stringify(await server.db.selectFrom(table).selectAll().execute()),
    ).not.toContain(helper.id);
  expect([
    (await driver.status()).state,
    (await waiting.status()).state,
  ]).toEqual(['resolved', 'open']);
});

test('a matching helper can read an open request by its id, with only the rough distance', async () => {
  const {helper, driver, spot} = await privateScene();
  const [listed] = await helper.nearby();
  expect(await ok(helper.get(driver.path))).toMatchObject({
    state: 'open',
    distance_mi: listed.distance_mi,
  });
  const far = await helperAt(server, milesFrom(spot, 12));
  expect((await far.get(driver.path)).status).toBe(404);

  for (const step of ['accept', 'withdraw'])
    await ok(helper.post(`${driver.path}/${step}`));
  expect((await helper.get(driver.path)).status).toBe(404);
});

test('opting out needs no other field, and keeps the equipment', async () => {
  const helper = await helperAt(server, newSpot());
  expect(
    await ok(helper.put('/helper-profile', {opted_in: false})),
  ).toMatchObject({
    user_id: helper.id,
    available: false,
    last_lat: null,
    equipment: ['jumper_cables'],
  });
});
