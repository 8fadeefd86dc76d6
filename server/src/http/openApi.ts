import type {Endpoint} from '@vms/core/api/endpoint';
import {commonRefusals, type RefusalKind} from '@vms/core/api/refusals';
import type Joi from 'joi';

type Json = Record<string, unknown>;

function jsonSchema(schema: Joi.AnySchema): Json {
  const {$schema, ...rest} = schema['~standard'].jsonSchema.input({
    target: 'draft-2020-12',
  });
  return rest;
}

function parameters(
  place: 'path' | 'query',
  schema: Joi.AnySchema | undefined,
): Json[] {
  if (!schema) return [];
  const {properties, required = []} = jsonSchema(schema) as {
    properties: Json;
    required?: string[];
  };
  return Object.entries(properties).map(([name, field]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: field,
  }));
}

function content(schema: Joi.AnySchema, mediaType: string | undefined): Json {
  return mediaType
    ? {[mediaType]: {schema: {type: 'string'}}}
    : {'application/json': {schema: jsonSchema(schema)}};
}

function refusalResponses(kinds: readonly RefusalKind[]): Json {
  const responses = kinds.map(({status}) => [
    status,
    {
      description: kinds
        .filter(kind => kind.status === status)
        .map(kind => kind.code)
        .join(', '),
      content: {
        'application/json': {schema: {$ref: '#/components/schemas/Refusal'}},
      },
    },
  ]);
  return Object.fromEntries(responses);
}

function operation(endpoint: Endpoint): Json {
  const {access, body, params, query, idempotent} = endpoint;
  const refusals = [
    (body ?? params ?? query) && commonRefusals.invalid_request,
    access !== 'public' && commonRefusals.unauthorized,
    (access === 'driver' || access === 'vendor') && commonRefusals.wrong_role,
    params && commonRefusals.not_found,
    idempotent && commonRefusals.idempotency_mismatch,
    body && commonRefusals.too_large,
    commonRefusals.unavailable,
    ...(endpoint.refusals ?? []),
  ].filter(kind => !!kind);
  const idempotencyKey = {
    name: 'Idempotency-Key',
    in: 'header',
    schema: {type: 'string', minLength: 1, maxLength: 255},
  };

  return {
    summary: endpoint.summary,
    tags: [access],
    security: access === 'public' ? [] : [{bearer: []}],
    parameters: [
      ...parameters('path', params),
      ...parameters('query', query),
      ...(idempotent ? [idempotencyKey] : []),
    ],
    requestBody: body && {content: content(body, endpoint.consumes)},
    responses: {
      200: {
        description: 'Done',
        content: content(endpoint.reply, endpoint.produces),
      },
      ...refusalResponses(refusals),
    },
  };
}

export function openApiDocument(endpoints: readonly Endpoint[]): Json {
  const paths: Record<string, Json> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [endpoint.method.toLowerCase()]: operation(endpoint),
    };
  }
  return {
    openapi: '3.1.0',
    info: {title: 'Vehicle Maintenance Savings', version: '1'},
    paths,
    components: {
      securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}},
      schemas: {
        Refusal: {
          type: 'object',
          required: ['error'],
          properties: {
            error: {type: 'string'},
            message: {type: 'string'},
            field: {type: 'string'},
          },
        },
      },
    },
  };
}
