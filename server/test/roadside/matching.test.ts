import {MINUTE_MS, SECOND_MS} from '@vms/core/duration';
import {travelled} from '@vms/core/roadside/distance';
import {expect, test} from 'vitest';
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
const KIT = ['jumper_cables', 'spare_tyre_tools', 'fuel_can', 'tow_strap'];
const count = async (driver, query) =>
  (await ok(driver.get(`/helpers/count?${new URLSearchParams(query)}`))).count;

test('a helper with cables 8 miles away sees a dead battery, and one 12 miles away does not', async () => {
  const spot = newSpot();
  const near = await helperAt(server, milesFrom(spot, 8));
  const far = await helperAt(server, milesFrom(spot, 12, 90));
  const {assist} = await strandedAt(server, spot);

  expect(await near.nearby()).toMatchObject([{id: assist.id, distance_mi: 8}]);
  expect(await far.nearby()).toEqual([]);
  expect((await far.post(`/assists/${assist.id}/accept`)).status).toBe(404);
  expect(assist.helpers_nearby).toBe(1);
});

test.each([
  ['flat_tyre', undefined, ['spare_tyre_tools']],
  ['dead_battery', undefined, ['jumper_cables']],
  ['out_of_fuel', undefined, ['fuel_can']],
  ['lockout', undefined, []],
  ['other', undefined, []],
  ['other', ['tow_strap'], ['tow_strap']],
])('%s asking for %j needs %j', async (problem_type, asked, needs) => {
  const spot = newSpot();
  const equipped = await helperAt(server, spot, {equipment: needs});
  const otherwise = await helperAt(server, spot, {
    equipment: KIT.filter(item => !needs.includes(item)),
  });
  const {assist} = await strandedAt(server, spot, {problem_type, needs: asked});

  expect(assist.needs).toEqual(needs);
  expect(await equipped.nearby()).toHaveLength(1);
  expect(await otherwise.nearby()).toHaveLength(needs.length ? 0 : 1);
});

test.each([
  ['in Colorado', {lat: 37.4321, lon: -105.1234}, 45],
  ['in Alaska', {lat: 71.2906, lon: -156.7886}, 270],
  ['across the date line', {lat: 51.9123, lon: 179.9512}, 90],
])('the radius is 16,093.44 m inclusive %s', async (_where, spot, bearing) => {
  const inside = await helperAt(server, travelled(spot, 16_093.44, bearing));
  const outside = await helperAt(server, travelled(spot, 16_093.45, bearing));
  const driver = await strandedAt(server, spot);

  expect(await inside.nearby()).toHaveLength(1);
  expect(await outside.nearby()).toEqual([]);
  expect(driver.assist.helpers_nearby).toBeGreaterThan(0);
  await inside.offer({available: false});
  expect((await driver.status()).helpers_nearby).toBe(0);
});

test('seen 15:00 ago matches, and 15:01 does not', async () => {
  const {helper, driver} = await assistAfter(server);
  server.clock.advance(15 * MINUTE_MS);
  expect(await helper.nearby()).toHaveLength(1);
  expect((await driver.status()).helpers_nearby).toBe(1);

  server.clock.advance(SECOND_MS);
  expect(await helper.nearby()).toEqual([]);
  expect((await driver.status()).helpers_nearby).toBe(0);
  // Saving a choice with no position is no sighting.
  expect(
    (await helper.offer({last_lat: null, last_lon: null})).is_on_call,
  ).toBe(false);
  expect((await helper.offer()).is_on_call).toBe(true);
});

test.each([{available: false}, {opted_in: false}])(
  'a helper with %j does not match',
  async change => {
    const {helper, driver} = await assistAfter(server);
    await helper.offer(change);
    expect(await helper.nearby()).toEqual([]);
    expect((await driver.status()).helpers_nearby).toBe(0);
  },
);

test('the requester never matches their own request', async () => {
  const spot = newSpot();
  const both = await helperAt(server, spot);
  const {id, helpers_nearby} = await ok(
    both.post('/assists', {problem_type: 'lockout', ...spot}),
  );
  expect([
    helpers_nearby,
    await count(both, spot),
    await both.nearby(),
  ]).toEqual([0, 0, []]);
  expect((await both.post(`/assists/${id}/accept`)).status).toBe(404);
});

test('a request that nobody matches stays open for a later arrival', async () => {
  const spot = newSpot();
  const driver = await strandedAt(server, spot);
  expect(driver.assist).toMatchObject({state: 'open', helpers_nearby: 0});

  server.clock.advance(20 * MINUTE_MS);
  const late = await helperAt(server, milesFrom(spot, 3));
  expect(await late.nearby()).toMatchObject([{age_ms: 20 * MINUTE_MS}]);
  expect((await driver.status()).helpers_nearby).toBe(1);
});

test('the count is of free helpers who are equipped for the problem', async () => {
  const {spot, helper, path} = await assistAfter(server);
  await helperAt(server, spot, {equipment: ['tow_strap']});
  const asker = await server.driver();

  expect(await count(asker, spot)).toBe(2);
  expect(await count(asker, {...spot, problem_type: 'dead_battery'})).toBe(1);
  expect(
    await count(asker, {...spot, problem_type: 'other', tow_strap: true}),
  ).toBe(1);
  expect(await count(asker, {...spot, problem_type: 'out_of_fuel'})).toBe(0);
  await ok(helper.post(`${path}/accept`));
  expect(await count(asker, spot)).toBe(1);
});

test('the list pages through matching requests only', async () => {
  const spot = newSpot();
  const helper = await helperAt(server, spot);
  const wanted = [];
  for (const problem_type of [
    'lockout',
    'flat_tyre',
    'other',
    'flat_tyre',
    'lockout',
  ]) {
    const {assist} = await strandedAt(server, spot, {problem_type});
    if (assist.needs.length === 0) wanted.unshift(assist.id);
    server.clock.advance(SECOND_MS);
  }
  const first = await ok(helper.get('/assists/nearby?limit=2'));
  const second = await ok(
    helper.get(`/assists/nearby?cursor=${first.next_cursor}`),
  );
  expect([...first.items, ...second.items].map(({id}) => id)).toEqual(wanted);
  expect(second.next_cursor).toBeNull();
});

test.each([
  ['POST', '/assists', {problem_type: 'ufo', lat: 1, lon: 1}, 'problem_type'],
  ['POST', '/assists', {problem_type: 'other', lat: 91, lon: 1}, 'lat'],
  ['POST', '/assists', {problem_type: 'other', lat: 1}, 'lon'],
  [
    'POST',
    '/assists',
    {problem_type: 'lockout', needs: ['tow_strap'], lat: 1, lon: 1},
    'needs',
  ],
  [
    'POST',
    '/assists',
    {problem_type: 'other', note: 'x'.repeat(501), lat: 1, lon: 1},
    'note',
  ],
  [
    'PUT',
    '/helper-profile',
    {opted_in: true, available: true, equipment: ['winch']},
    'equipment.0',
  ],
  [
    'PUT',
    '/helper-profile',
    {
      opted_in: true,
      available: true,
      equipment: [],
      last_lat: 1,
      last_lon: null,
    },
    'body',
  ],
])('%s %s refuses bad input (%#)', async (method, path, body, field) => {
  expect(await (await server.driver()).send(method, path, body)).toMatchObject({
    status: 400,
    body: {error: 'invalid_request', field},
  });
});
