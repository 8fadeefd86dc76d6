import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import ownedRequests from '../access/ownedRequests';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';

const server = useTestServer();

const WRONG_TYPES = [null, true, {}, [], [null], {a: {b: []}}, '7', 7.5];
const NUMBERS = [0, -1, 2 ** 31, 2 ** 53 - 1, 1e300, -1e300, 5e-324];
const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '😀'.repeat(30),
    'x'.repeat(3_000),
    `'"\\{,}%_;--`,
    '__proto__',
    '=1+1\r\n',
    '\u202eNULL',
  ],
  ...[
    '0000-00-00',
    '2027-02-30',
    '1900-01-01',
    '2199-12-31',
    '1900-01-01T00:00:00+14:00',
    '2199-12-31T23:59:59-14:00',
  ],
  randomUUID(),
];

// JSON Schema cannot express these formats, so a field's name picks a value that passes.
const PLAUSIBLE_TEXT = [
  [/(^|_)ids?$/, () => randomUUID()],
  [/(_on|day)$/, () => '2027-01-05'],
  [/_at$/, () => '2027-01-05T12:00:00Z'],
  [/email/, () => `${randomUUID()}@example.com`],
  [/./, () => 'Sample text'],
];

function plausible(schema, name) {
  const variant = (schema.anyOf ?? schema.oneOf)?.[0] ?? schema;
  const type = [variant.type].flat()[0];
  if (variant.enum) return variant.enum[0];
  if (type === 'object')
    return Object.fromEntries(
      (variant.required ?? []).map(key => [
        key,
        plausible(variant.properties[key], key),
      ]),
    );
  if (type === 'array')
    return variant.items ? [plausible(variant.items, name)] : [];
  if (type === 'boolean') return true;
  if (type === 'string')
    return PLAUSIBLE_TEXT.find(([pattern]) => pattern.test(name))[1]();
  return Math.min(
    Math.max(1, variant.minimum ?? 1),
    variant.maximum ?? Infinity,
  );
}

/** Values for one field: wrong in type, odd, and at the edges of what the document allows. */
function* oddValues(schema, name, valid = plausible(schema, name)) {
  yield* [
    ...WRONG_TYPES,
    ...(schema.enum ?? []),
    ...[schema.minimum, schema.maximum].filter(Number.isFinite),
  ];
  if (typeof valid === 'number') yield* NUMBERS;
  if (typeof valid === 'string') yield* TEXTS;
  for (const [key, field] of Object.entries(schema.properties ?? {})) {
    for (const value of oddValues(field, key)) yield {...valid, [key]: value};
  }
  if (schema.items)
    for (const value of oddValues(schema.items, name)) yield [value, value];
}

function* oddRequests({parameters, requestBody}, {path, body, headers}) {
  const inQuery = parameters.filter(parameter => parameter.in === 'query');
  const query = Object.fromEntries(
    inQuery
      .filter(each => each.required)
      .map(each => [each.name, plausible(each.schema, each.name)]),
  );
  const [bare, given] = path.split('?');
  const urlWith = extra =>
    `${bare}?${new URLSearchParams({...query, ...Object.fromEntries(new URLSearchParams(given)), ...extra})}`;
  const schema = requestBody?.content['application/json']?.schema;
  const valid = body ?? (schema && plausible(schema, 'body'));

  yield {url: urlWith({}), body: valid, headers};
  for (const {name, schema: field} of inQuery) {
    for (const value of oddValues(field, name))
      yield {url: urlWith({[name]: value}), body: valid, headers};
  }
  if (schema)
    for (const value of oddValues(schema, 'body', valid))
      yield {url: urlWith({}), body: JSON.stringify(value)};
  else if (requestBody)
    for (const text of TEXTS) yield {url: urlWith({}), body: text, headers};
}

test(
  'no request made from the OpenAPI document gets a 5xx',
  {timeout: 600_000},
  async () => {
    const {paths} = await ok(server.nobody.get('/openapi.json'));
    const failures = [];
    const statuses = [];

    for (const [template, operations] of Object.entries(paths)) {
      for (const [verb, operation] of Object.entries(operations)) {
        const method = verb.toUpperCase();
        const fixture =
          ownedRequests[`${method} ${template.replace(/\{(\w+)\}/g, ':$1')}`];
        const {owner, ...request} = fixture
          ? await fixture(server)
          : {
              path: template,
              owner: await (operation.tags[0] === 'vendor'
                ? server.shop()
                : server.driver({balanceCents: 1_000})),
            };

        for (const {url, body, headers} of oddRequests(operation, request)) {
          const {status} = await owner.send(method, url, body, headers);
          statuses.push(status);
          if (status >= 500)
            failures.push(
              `${status} ${method} ${url} ${JSON.stringify(body)}`.slice(
                0,
                300,
              ),
            );
        }
      }
    }
    expect(failures).toEqual([]);
    // Enough of them must get past validation for the handlers to have been tried.
    expect(statuses.filter(status => status === 200).length).toBeGreaterThan(
      200,
    );
    expect((await server.operator('books check')).is_balanced).toBe(true);
  },
);
