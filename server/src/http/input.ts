import type {Endpoint} from '@vms/core/api/endpoint';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type Joi from 'joi';
import {invalidField} from './refusal';

const IDEMPOTENCY_KEY = /^[\x20-\x7e]{1,255}$/;

type Check = (value: unknown) => unknown;

export interface Input<Body, Query, Params> {
  body: Body;
  query: Query;
  params: Params;
  idempotencyKey: string | null;
}

/** JSON bodies are parsed, an empty body is no body, and any other type arrives as bytes. */
export function registerBodyParsers(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  http.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) =>
      text === '' ? done(null) : void parseJson(request, text, done),
  );
  http.addContentTypeParser<Buffer>(
    '*',
    {parseAs: 'buffer'},
    (_request, bytes, done) => done(null, bytes.length > 0 ? bytes : undefined),
  );
}

function checkerFor(
  part: string,
  schema: Joi.AnySchema | undefined,
  convert: boolean,
): Check {
  if (!schema) return () => undefined;
  const configured = schema
    .label(part)
    .prefs({convert, errors: {wrap: {label: false}}});
  return value => {
    const {error, value: checked} = configured.validate(value);
    if (error)
      throw invalidField(
        error.details[0]?.path.join('.') || part,
        error.message,
      );
    return checked;
  };
}

function bodyCheckerFor({body: schema, consumes}: Endpoint): Check {
  if (consumes) {
    return body => {
      if (Buffer.isBuffer(body)) return body;
      throw invalidField('body', `body must be a file, sent as ${consumes}`);
    };
  }
  // With conversion on, "45" would pass for an amount.
  const check = checkerFor('body', schema, false);
  return (body = {}) => {
    if (schema && Buffer.isBuffer(body))
      throw invalidField('body', 'body must be sent as application/json');
    return check(body);
  };
}

function readIdempotencyKey(request: FastifyRequest): string | null {
  const key = request.headers['idempotency-key'];
  if (key === undefined) return null;
  if (typeof key === 'string' && IDEMPOTENCY_KEY.test(key)) return key;
  throw invalidField(
    'Idempotency-Key',
    'Idempotency-Key must be 1 to 255 printable ASCII characters',
  );
}

export function inputReaderFor<Body, Query, Params>(
  endpoint: Endpoint<unknown, Body, Query, Params>,
): (request: FastifyRequest) => Input<Body, Query, Params> {
  const checkParams = checkerFor('path', endpoint.params, true);
  const checkQuery = checkerFor('query', endpoint.query, true);
  const checkBody = bodyCheckerFor(endpoint);
  return request => ({
    params: checkParams(request.params) as Params,
    query: checkQuery(request.query) as Query,
    body: checkBody(request.body) as Body,
    idempotencyKey: endpoint.idempotent ? readIdempotencyKey(request) : null,
  });
}
