import PgBoss from 'pg-boss';
import {queryPool} from '../database/pool';
import type {Services} from '../services';
import type {Job} from './job';

const POLL_SECONDS = 10;
const STOP_WAIT_MS = 5_000;

/** Runs the jobs on their schedules until the returned function is called. */
export async function scheduleJobs(
  services: Services,
  jobs: Job[],
): Promise<() => Promise<void>> {
  const {pool, log} = services;
  const boss = new PgBoss({
    db: {executeSql: (text, values) => queryPool(pool, text, values)},
    archiveCompletedAfterSeconds: 3_600,
    deleteAfterDays: 1,
  });
  boss.on('error', err => log.warn({err}, 'job queue error'));
  await boss.start();

  for (const {name, cron, run} of jobs) {
    // A short queue holds one waiting job, so runs never pile up.
    await boss.createQueue(name, {name, policy: 'short'});
    await boss.schedule(name, cron);
    await boss.send(name, {});
    await boss.work(name, {pollingIntervalSeconds: POLL_SECONDS}, () =>
      run(services).catch((err: unknown) => {
        log.error({err, job: name}, 'job failed');
        // The queue stores what is thrown, and a database error can quote personal data.
        throw new Error(`${name} failed; see the log`);
      }),
    );
  }
  return () => boss.stop({timeout: STOP_WAIT_MS});
}
