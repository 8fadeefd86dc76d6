import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {transform} from 'esbuild';
import type {FastifyInstance} from 'fastify';
import {systemClock} from '../../server/src/clock';
import {PAGE_HEADERS} from '../../server/src/http/pageHeaders';
import {serve, type RunningServer} from '../../server/src/serve';
import {readSettings} from '../../server/src/settings';
import {seedSamples, signInSamples} from './sampleAccounts';
import {sampleWeather} from './sampleWeather';

const readHere = (name: string): Promise<string> =>
  readFile(join(import.meta.dirname, name), 'utf8');

async function addDemoPage(http: FastifyInstance): Promise<void> {
  const page = await readHere('page.html');
  const {code} = await transform(await readHere('page.ts'), {loader: 'ts'});
  http.get('/demo', (_request, reply) =>
    reply.headers(PAGE_HEADERS).type('text/html').send(page),
  );
  http.get('/demo/page.js', (_request, reply) =>
    reply.type('text/javascript').send(code),
  );
  http.post('/demo/tokens', () => signInSamples(http.listeningOrigin));
}

/** Takes no database or outside address from the environment, so it can touch nothing real. */
export async function startDemo({
  PORT,
  HOST,
  DATA_DIR,
}: NodeJS.ProcessEnv): Promise<RunningServer> {
  const settings = readSettings({PORT, HOST, DATA_DIR});
  const server = await serve(
    {...settings, DATA_DIR: join(settings.DATA_DIR, 'demo')},
    {adapters: {weather: sampleWeather(systemClock)}, addRoutes: addDemoPage},
  );
  await seedSamples(server);
  return server;
}
