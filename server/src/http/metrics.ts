import Fastify, {type FastifyInstance} from 'fastify';
import {collectDefaultMetrics, Histogram, Registry} from 'prom-client';
import {routeOf} from './errors';

/** Times the API's requests, and returns a second server that reports them to Prometheus. */
export function metricsServerFor(api: FastifyInstance): FastifyInstance {
  const register = new Registry();
  collectDefaultMetrics({register});
  const requests = new Histogram({
    name: 'vms_request_seconds',
    help: 'Time taken to answer, by route and status',
    labelNames: ['route', 'status'],
    registers: [register],
  });
  api.addHook('onResponse', (request, {statusCode, elapsedTime}, done) => {
    requests.observe(
      {route: routeOf(request), status: statusCode},
      elapsedTime / 1000,
    );
    done();
  });
  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
}
