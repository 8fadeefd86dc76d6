import type {Endpoint} from '@vms/core/api/endpoint';
import {commonRefusals, type RefusalBody} from '@vms/core/api/refusals';
import {SECOND_MS} from '@vms/core/duration';
import axios, {type AxiosResponse} from 'axios';
import {API_URL} from '../constant/config';
import {UNANSWERED, type Refused} from './apiError';

type Part<Name extends string, Value> = [Value] extends [undefined]
  ? unknown
  : object extends Value
    ? {[Key in Name]?: Value}
    : {[Key in Name]: Value};

type Parts<Body, Query, Params> = Part<'body', Body> &
  Part<'query', Query> &
  Part<'params', Params> & {idempotencyKey?: string};

/** What one endpoint takes. It may be left out when no part is required. */
export type CallArgs<Body, Query, Params> =
  object extends Parts<Body, Query, Params>
    ? Parts<Body, Query, Params> | void
    : Parts<Body, Query, Params>;

export interface AnyArgs {
  body?: unknown;
  query?: object;
  params?: Record<string, string>;
  idempotencyKey?: string;
}

interface HttpWatcher {
  onUnreachable(): void;
  onUnauthorized(): void;
}

export const httpClient = axios.create({
  baseURL: API_URL,
  timeout: 15 * SECOND_MS,
  validateStatus: null,
});

let bearer: string | null = null;
let accountEpoch = 0;
let watcher: HttpWatcher | undefined;

export function setBearer(token: string | null): void {
  bearer = token;
}

export function watchHttp(next: HttpWatcher): void {
  watcher = next;
}

/** Replies still on their way belong to the last account, and must not reach the next. */
export function abandonRequests(): void {
  accountEpoch++;
}

function refusalIn({status, data}: AxiosResponse): Refused | undefined {
  if (status < 400 || status >= 500) return undefined;
  const {error, message, field, ...rest}: Partial<RefusalBody> =
    typeof data === 'object' ? (data ?? {}) : {};
  const extra = Object.keys(rest).length > 0 ? rest : undefined;
  return typeof error === 'string'
    ? {kind: 'refused', status, code: error, message, field, extra}
    : undefined;
}

// A Wi-Fi sign-in page also answers 200, but not with JSON.
function isReply(route: Endpoint, {status, data}: AxiosResponse): boolean {
  return (
    status < 300 && (route.produces !== undefined || typeof data === 'object')
  );
}

export async function send<Reply>(
  route: Endpoint<Reply>,
  args: AnyArgs = {},
  signal?: AbortSignal,
): Promise<Reply> {
  const token = route.access === 'public' ? null : bearer;
  const epoch = accountEpoch;
  const response = await httpClient
    .request({
      method: route.method,
      url: route.path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(args.params?.[name] ?? ''),
      ),
      params: args.query,
      data: route.body ? (args.body ?? {}) : args.body,
      headers: {
        Authorization: token ? `Bearer ${token}` : false,
        'Content-Type':
          route.consumes ?? (route.body ? 'application/json' : false),
        'Idempotency-Key': args.idempotencyKey ?? false,
      },
      signal,
    })
    .catch(() => undefined);

  if (signal?.aborted || epoch !== accountEpoch) throw UNANSWERED;
  if (response && isReply(route, response)) return response.data;

  const refusal = response && refusalIn(response);
  if (!refusal) {
    // A 424 is an outside source failing while our own server is well.
    if (response?.status !== 424) watcher?.onUnreachable();
    throw UNANSWERED;
  }
  if (refusal.code === commonRefusals.unauthorized.code && token === bearer)
    watcher?.onUnauthorized();
  throw refusal;
}

/** Calls an endpoint outside hooks. It rejects with an `ApiError`. */
export function callApi<Reply, Body, Query, Params>(
  route: Endpoint<Reply, Body, Query, Params>,
  ...[args, signal]: void extends CallArgs<Body, Query, Params>
    ? [args?: CallArgs<Body, Query, Params>, signal?: AbortSignal]
    : [args: CallArgs<Body, Query, Params>, signal?: AbortSignal]
): Promise<Reply> {
  return send(route, args as AnyArgs | undefined, signal);
}
