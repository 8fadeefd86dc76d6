import {afterAll, beforeAll} from 'vitest';
import {buildServices} from '../../src/build';
import {buildApi} from '../../src/http/api';
import {openPool} from '../../src/database/open';
import {createLog} from '../../src/log';
import {runCommand} from '../../src/operator/command';
import {readSettings} from '../../src/settings';
import {commands, jobs} from '../../src/subjects';
import {apiClient, signUpDriver, signUpShop} from './client';
import {testClock} from './clock';
import {createTestDatabase} from './database';

// A reply that strays from its schema in core becomes a 500, in every test.
async function holdReplyToSchema(request, reply, payload) {
  const {endpoint} = request.routeOptions.config;
  if (!endpoint || reply.statusCode !== 200) return payload;
  const {error} = endpoint.reply.validate(JSON.parse(JSON.stringify(payload)), {
    convert: false,
  });
  if (error)
    throw new Error(`The reply does not match its schema: ${error.message}`);
  return payload;
}

function named(list, name: string) {
  const found = list.find(each => each.name === name);
  if (!found) throw new Error(`There is no "${name}".`);
  return found;
}

/**
 * The real server on a real port. Jobs run only when a test calls `runJob`.
 * Options: `env` (settings), `clock`, `adapters`, `log`, `wrapPool` (to inject
 * faults) and `database` (to share one; the caller then drops it).
 */
export async function startTestServer(options = {}) {
  const {
    env,
    adapters,
    clock = testClock(),
    log = createLog('error'),
    wrapPool = pool => pool,
  } = options;
  const database = options.database ?? (await createTestDatabase());
  const settings = readSettings({...database.env, ...env});
  const pool = wrapPool(await openPool(settings, log));
  const services = await buildServices({settings, clock, log, pool, adapters});
  const {http, endpoints} = await buildApi(services);
  http.addHook('preSerialization', holdReplyToSchema);
  const url = await http.listen({
    host: '127.0.0.1',
    port: Number(env?.PORT ?? 0),
  });

  const operator = async (name: string, input = {}) =>
    JSON.parse(
      JSON.stringify(await runCommand(services, named(commands, name), input)),
    );

  return {
    url,
    clock,
    services,
    db: services.db,
    database,
    endpoints,
    http,
    nobody: apiClient(url),
    operator,
    runJob: (name: string) => named(jobs, name).run(services),
    driver: (form?) => signUpDriver(url, form),
    pendingShop: (form?) => signUpShop(url, form),
    async shop(form?) {
      const shop = await signUpShop(url, form);
      await operator('vendors approve', {email: shop.email});
      return shop;
    },
    async close() {
      http.server.closeAllConnections();
      await http.close();
      await pool.end();
      if (!options.database) await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for the tests of a file. `options` may be a function, which runs in `beforeAll`. */
export function useTestServer(options?): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(
      server,
      await startTestServer(
        typeof options === 'function' ? await options() : options,
      ),
    );
  });
  afterAll(() => server.close());
  return server;
}
