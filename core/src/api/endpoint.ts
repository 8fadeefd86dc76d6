import type Joi from 'joi';
import type {RefusalKind} from './refusals';

/** Who may call: anyone, any signed-in account, or one role. */
export type Access = 'public' | 'account' | 'driver' | 'vendor';

/** One route of the API. The server, the app and the OpenAPI document all read it. */
export interface Endpoint<
  Reply = unknown,
  Body = unknown,
  Query = unknown,
  Params = unknown,
  Caller extends Access = Access,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters are written `:id`. */
  path: string;
  access: Caller;
  summary: string;
  params?: Joi.AnySchema<Params>;
  query?: Joi.AnySchema<Query>;
  body?: Joi.AnySchema<Body>;
  reply: Joi.AnySchema<Reply>;
  /** Takes an optional Idempotency-Key header. */
  idempotent?: true;
  /** Media types, where the body or the reply is not JSON. */
  consumes?: string;
  produces?: string;
  /** Bodies are limited to 16 KiB unless this says otherwise. */
  maxBodyBytes?: number;
  /** Those beyond `commonRefusals`. */
  refusals?: readonly RefusalKind[];
}

export function endpoint<
  Caller extends Access,
  Reply,
  Body = undefined,
  Query = undefined,
  Params = undefined,
>(
  definition: Endpoint<Reply, Body, Query, Params, Caller>,
): Endpoint<Reply, Body, Query, Params, Caller> {
  return definition;
}
