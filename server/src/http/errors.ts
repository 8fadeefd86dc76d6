import {commonRefusals} from '@vms/core/api/refusals';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {DatabaseUnavailable} from '../database/pool';
import {Refusal} from './refusal';

/** The route's pattern, not its URL, which can hold a place or a card page's secret. */
export function routeOf({method, routeOptions}: FastifyRequest): string {
  return `${method} ${routeOptions.url ?? 'unknown'}`;
}

function asRefusal(error: Error, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;

  const {statusCode = 500} = error as FastifyError;
  if (statusCode === 413) {
    const message = `The request's body is over the limit of ${request.routeOptions.bodyLimit} bytes.`;
    return new Refusal(commonRefusals.too_large, {message, field: 'body'});
  }
  if (statusCode < 500)
    return new Refusal(commonRefusals.invalid_request, {
      message: error.message,
    });

  const route = routeOf(request);
  if (error instanceof DatabaseUnavailable) {
    request.log.warn({route, reason: error.message}, 'database unavailable');
    return new Refusal(commonRefusals.unavailable, {retryAfterSeconds: 1});
  }
  request.log.error({route, err: error}, 'request failed');
  return new Refusal(commonRefusals.internal_error);
}

export function answerError(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error, request);
  const {retryAfterSeconds} = refusal.details;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply
    .code(refusal.kind.status)
    .header('cache-control', 'no-store')
    .send(refusal.body);
}
