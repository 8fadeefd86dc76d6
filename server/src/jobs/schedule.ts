import PgBoss from 'pg-boss';
import {queryPool, sqlState, type SqlResult} from '../database/pool';
import type {Services} from '../services';
import type {Job} from './job';

const POLL_SECONDS = 10;
const STOP_WAIT_MS = 5_000;
const DEADLOCK = '40P01';

/** Runs the jobs on their schedules until the returned function is called. */
export async function scheduleJobs(
  services: Services,
  jobs: Job[],
): Promise<() => Promise<void>> {
  const {pool, log} = services;
  let state: 'starting' | 'running' | 'stopping' = 'starting';

  // pg-boss does not await the statement that ends a job, so an outage at that moment would
  // end the process. It takes "no result" calmly, as it does from its own closed pool.
  const executeSql = (text: string, values: unknown[]): Promise<SqlResult> =>
    queryPool(pool, text, values).catch((err: unknown) => {
      // Processes that start together on a new database can deadlock while making the queues.
      if (sqlState(err) === DEADLOCK) return executeSql(text, values);
      if (state === 'starting') throw err;
      if (state === 'running')
        log.warn({err}, 'the job queue cannot use the database');
      return undefined as never;
    });

  const boss = new PgBoss({
    db: {executeSql},
    archiveCompletedAfterSeconds: 3_600,
    deleteAfterDays: 1,
  });
  boss.on('error', err => log.debug({err}, 'job queue error'));
  const stop = (): Promise<void> => {
    state = 'stopping';
    return boss.stop({timeout: STOP_WAIT_MS});
  };

  async function perform({name, run}: Job): Promise<void> {
    if (state === 'stopping') return;
    await run(services).catch((err: unknown) => {
      log.error({err, job: name}, 'job failed');
      // The queue stores what is thrown, and a database error can quote personal data.
      throw new Error(`${name} failed; see the log`);
    });
  }

  try {
    await boss.start();
    for (const {name, cron} of jobs) {
      // A short queue holds one waiting job, so runs never pile up.
      await boss.createQueue(name, {name, policy: 'short'});
      await boss.schedule(name, cron);
      await boss.send(name, {});
    }
  } catch (error) {
    await stop();
    throw error;
  }
  state = 'running';
  for (const job of jobs)
    await boss.work(job.name, {pollingIntervalSeconds: POLL_SECONDS}, () =>
      perform(job),
    );
  return stop;
}
