import type {FastifyInstance} from 'fastify';
import {buildApi, buildServices, type Parts} from './build';
import {systemClock} from './clock';
import {openPool} from './database/open';
import {scheduleJobs} from './jobs/schedule';
import {PlainError} from './lib/plainError';
import {createLog} from './log';
import {openOperatorDoor} from './operator/door';
import type {Services} from './services';
import type {Settings} from './settings';
import {commands, jobs} from './subjects';

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests and jobs under way, then closes the database. */
  stop(): Promise<void>;
}

interface Extras extends Pick<Parts, 'adapters'> {
  addRoutes?(http: FastifyInstance, services: Services): Promise<void>;
}

const SWEEP_IDLE_EVERY_MS = 50;

async function listen(
  http: FastifyInstance,
  {HOST: host, PORT: port}: Settings,
): Promise<string> {
  try {
    return await http.listen({host, port});
  } catch (error) {
    const {code, message} = error as NodeJS.ErrnoException;
    throw new PlainError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT.`
        : `Cannot listen on ${host}:${port}: ${message}`,
    );
  }
}

async function drain(http: FastifyInstance): Promise<void> {
  // A kept-alive connection that was busy when closing began would otherwise stay open.
  const sweep = setInterval(
    () => http.server.closeIdleConnections(),
    SWEEP_IDLE_EVERY_MS,
  );
  await http.close();
  clearInterval(sweep);
}

export async function serve(
  settings: Settings,
  {adapters, addRoutes}: Extras = {},
): Promise<RunningServer> {
  const log = createLog(settings.LOG_LEVEL);
  const pool = await openPool(settings, log);
  const closers = [() => pool.end()];
  const stop = async (): Promise<void> => {
    for (const close of closers.splice(0).reverse()) await close();
  };

  try {
    const services = await buildServices({
      settings,
      clock: systemClock,
      log,
      pool,
      adapters,
    });
    const {http} = await buildApi(services);
    await addRoutes?.(http, services);
    if (!settings.DATABASE_URL)
      closers.push(await openOperatorDoor(services, commands));
    closers.push(await scheduleJobs(services, jobs));
    closers.push(() => drain(http));
    return {url: await listen(http, settings), services, stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
