import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {apiClient, ok} from '../support/client';
import {useTestServer} from '../support/server';
import ownedRequests from './ownedRequests';

const server = useTestServer();
const routeOf = ({method, path}) => `${method} ${path}`;
const call = (client, {method, path}) =>
  client.send(method, path.replace(/:\w+/g, randomUUID()));
const guarded = () =>
  server.endpoints.filter(({access}) => access !== 'public');

test('only these routes are public', () => {
  const open = server.endpoints
    .filter(({access}) => access === 'public')
    .map(routeOf);
  expect(open.filter(route => !route.startsWith('POST /auth/'))).toEqual([
    'GET /health',
  ]);
});

test('every other route refuses nobody, a made-up token and an ended sign-in', async () => {
  const signedOut = await server.driver();
  await ok(signedOut.post('/auth/signout'));
  for (const endpoint of guarded()) {
    for (const client of [
      server.nobody,
      apiClient(server.url, 'made-up'),
      signedOut,
    ]) {
      const {status, body} = await call(client, endpoint);
      expect([routeOf(endpoint), status, body.error]).toEqual([
        routeOf(endpoint),
        401,
        'unauthorized',
      ]);
    }
  }
});

test('a route for one role refuses the other', async () => {
  const wrongRole = {
    driver: await server.shop(),
    vendor: await server.driver(),
  };
  for (const endpoint of guarded().filter(({access}) => access !== 'account')) {
    const {status, body} = await call(wrongRole[endpoint.access], endpoint);
    expect([routeOf(endpoint), status, body.error]).toEqual([
      routeOf(endpoint),
      403,
      'wrong_role',
    ]);
  }
});

test('every route that names a record is tried as another user', () => {
  const untried = server.endpoints
    .filter(({params}) => params)
    .map(routeOf)
    .filter(route => !ownedRequests[route]);
  expect(untried).toEqual([]);
});

test.each(Object.keys(ownedRequests))(
  "%s is a 404 for someone else's record",
  async route => {
    const {method, access} = server.endpoints.find(
      endpoint => routeOf(endpoint) === route,
    );
    const {owner, path, body, headers} = await ownedRequests[route](server);
    const strangers = [
      access !== 'vendor' && (await server.driver()),
      access !== 'driver' && (await server.shop()),
    ];

    for (const stranger of strangers.filter(Boolean)) {
      expect(await stranger.send(method, path, body, headers)).toMatchObject({
        status: 404,
        body: {error: 'not_found'},
      });
    }
    await ok(owner.send(method, path, body, headers));
  },
);
