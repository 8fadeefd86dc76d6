import type {FastifyInstance} from 'fastify';
import {buildServices, type Parts} from './build';
import {systemClock} from './clock';
import {openPool} from './database/open';
import {buildApi} from './http/api';
import {drain, listen} from './http/listen';
import {scheduleJobs} from './jobs/schedule';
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
  addRoutes?(http: FastifyInstance): Promise<void>;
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
    await addRoutes?.(http);
    if (settings.METRICS_PORT) {
      const metrics = (await import('./http/metrics')).metricsServerFor(http);
      closers.push(() => drain(metrics));
      await listen(metrics, '127.0.0.1', settings.METRICS_PORT, 'METRICS_PORT');
    }
    if (!settings.DATABASE_URL)
      closers.push(await openOperatorDoor(services, commands));
    closers.push(() => drain(http));
    const url = await listen(http, settings.HOST, settings.PORT, 'PORT');
    closers.push(await scheduleJobs(services, jobs));
    return {url, services, stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
