import {checkHealth} from '@vms/core/api/health';
import Fastify, {LogController, type FastifyBaseLogger} from 'fastify';
import {callerFinder} from './accounts/sessions';
import {adaptersFor, type Adapters} from './adapters';
import type {Clock} from './clock';
import {checkInstallation, migrate} from './database/migrate';
import {queryBuilderOn} from './database/open';
import {queryPool, type SqlPool} from './database/pool';
import {answerError, routeOf} from './http/errors';
import {registerBodyParsers} from './http/input';
import {openApiDocument} from './http/openApi';
import {servePreview} from './http/preview';
import {notFound} from './http/refusal';
import {Router} from './http/router';
import {createVault} from './lib/vault';
import type {Log} from './log';
import type {Services} from './services';
import type {Settings} from './settings';
import {subjects} from './subjects';

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

export interface Parts {
  settings: Settings;
  clock: Clock;
  log: Log;
  pool: SqlPool;
  /** Stand-ins for the adapters that the settings would choose. */
  adapters?: Partial<Adapters>;
}

/** Brings the database up to date and joins the parts. */
export async function buildServices({
  adapters,
  ...parts
}: Parts): Promise<Services> {
  const {settings, pool} = parts;
  const db = queryBuilderOn(pool);
  await migrate(
    db,
    subjects.map(subject => subject.migrations ?? {}),
  );
  await checkInstallation(db, settings);
  const base = {
    ...parts,
    db,
    vault: createVault(settings),
    isTestMoney: settings.VMS_MODE === 'test',
  };
  return {...base, ...adaptersFor(base), ...adapters};
}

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
