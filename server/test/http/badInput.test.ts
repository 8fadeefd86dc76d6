import {expect, test} from 'vitest';
import {createLog} from '../../src/log';
import {ok, PASSWORD} from '../support/client';
import {useTestServer} from '../support/server';

const logLines = [];
const server = useTestServer({
  log: createLog('debug', {write: line => logLines.push(line)}),
});
const sale = {
  nonce: 'A'.repeat(16),
  service_type: 'Oil change',
  amount_cents: 100,
};

test.each([
  ['broken JSON', '{"nonce": ', {}, 400, undefined],
  ['a list', '[]', {}, 400, 'body'],
  ['null', 'null', {}, 400, 'body'],
  ['no body', '', {}, 400, 'nonce'],
  [
    'deep nesting',
    `{"nonce":${'['.repeat(5_000)}${']'.repeat(5_000)}}`,
    {},
    400,
    'nonce',
  ],
  ['a prototype key', '{"__proto__": {"amount_cents": 1}}', {}, 400, undefined],
  [
    'another media type',
    'nonce=1',
    {'content-type': 'text/plain'},
    400,
    'body',
  ],
  ['an oversized body', {...sale, nonce: 'A'.repeat(20_000)}, {}, 413, 'body'],
  ['an unknown field', {...sale, tip_cents: 1}, {}, 400, 'tip_cents'],
  ['a NUL', {...sale, service_type: 'Oil\0'}, {}, 400, 'service_type'],
  [
    'half an emoji',
    {...sale, service_type: 'Oil \ud83d'},
    {},
    400,
    'service_type',
  ],
  ['blank text', {...sale, service_type: '  '}, {}, 400, 'service_type'],
  [
    'an overlong key',
    sale,
    {'idempotency-key': 'k'.repeat(256)},
    400,
    'Idempotency-Key',
  ],
])(
  '%s is refused with a message',
  async (_name, body, headers, status, field) => {
    const reply = await (await server.shop()).post('/charges', body, headers);
    expect([reply.status, reply.body.field]).toEqual([status, field]);
    expect(reply.body.message).toMatch(/\w/);
  },
);

test.each([
  ['/payments/1', 'id'],
  ['/wallet/transactions?cursor=nonsense', 'cursor'],
  ['/wallet/transactions?limit=0', 'limit'],
  ['/payments/%zz', undefined],
])('%s is an invalid request', async (path, field) => {
  const {status, body} = await (await server.driver()).get(path);
  expect([status, body.error, body.field]).toEqual([
    400,
    'invalid_request',
    field,
  ]);
});

test('an unknown path is a 404 in the same shape', async () => {
  expect(await server.nobody.get('/nothing-here')).toMatchObject({
    status: 404,
    body: {error: 'not_found'},
  });
});

test('the OpenAPI document lists every route with its fields', async () => {
  const {paths} = await ok(server.nobody.get('/openapi.json'));
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(
    server.endpoints.length,
  );
  expect(
    paths['/charges'].post.requestBody.content[
      'application/json'
    ].schema.required.sort(),
  ).toEqual(['amount_cents', 'nonce', 'service_type']);
});

test('the fullest log holds no secrets', async () => {
  const [driver, shop] = [
    await server.driver({balanceCents: 1_000}),
    await server.shop(),
  ];
  const {setup_url} = await ok(driver.post('/wallet/card'));
  await server.nobody.get(setup_url);
  const code = await driver.payCode();
  await ok(shop.charge(code, 100));

  const log = logLines.join('');
  expect(log).toContain('POST /charges');
  for (const secret of [
    PASSWORD,
    driver.token,
    shop.token,
    driver.email,
    code,
    setup_url.split('/').at(-1),
  ]) {
    expect(log).not.toContain(secret);
  }
});
