import {checkHealth} from '@vms/core/api/health';
import Fastify, {LogController, type FastifyBaseLogger} from 'fastify';
import {callerFinder} from '../accounts/sessions';
import {queryPool} from '../database/pool';
import {answerError, routeOf} from './errors';
import {registerBodyParsers} from './input';
import {openApiDocument} from './openApi';
import {servePreview} from './preview';
import {notFound} from './refusal';
import {Router} from './router';
import type {Services} from '../services';
import {subjects} from '../subjects';

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

export async function buildApi(services: Services): Promise<Router> {
  const {settings, log, pool} = services;
  const http = Fastify({
    loggerInstance: log.child(
      {},
      {level: log.isLevelEnabled('warn') ? 'warn' : log.level},
    ) as FastifyBaseLogger,
    childLoggerFactory: logger => logger,
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES,
    frameworkErrors: answerError,
    // Requests on open connections are served to the end, and those connections then closed.
    return503OnClosing: false,
  });
  http.setErrorHandler(answerError);
  http.setNotFoundHandler((request, reply) =>
    answerError(notFound(), request, reply),
  );
  registerBodyParsers(http);
  if (log.isLevelEnabled('debug')) {
    http.addHook('onResponse', async (request, {statusCode, elapsedTime}) => {
      log.debug(
        {
          route: routeOf(request),
          status: statusCode,
          elapsed_ms: elapsedTime,
        },
        'request',
      );
    });
  }

  const router = new Router(http, callerFinder(services));
  router.on(checkHealth, async () => {
    await queryPool(pool, 'select 1');
    return {status: 'ok' as const, test_money: services.isTestMoney};
  });
  for (const subject of subjects) subject.routes?.(router, services);

  let document: unknown;
  http.get(
    '/openapi.json',
    async () => (document ??= openApiDocument(router.endpoints)),
  );
  await servePreview(http);
  return router;
}
