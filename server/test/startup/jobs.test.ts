import {expect, test, vi} from 'vitest';
import {DatabaseUnavailable} from '../../src/database/pool';
import {scheduleJobs} from '../../src/jobs/schedule';
import {createLog} from '../../src/log';
import {useTestServer} from '../support/server';

let isDown = false;
const logLines = [];
const server = useTestServer({
  log: createLog('warn', {write: line => logLines.push(line)}),
  wrapPool: pool => ({
    ...pool,
    connect: () =>
      isDown ? Promise.reject(new DatabaseUnavailable('down')) : pool.connect(),
  }),
});

// Vitest fails the run on the unhandled rejection that would end a real server.
test('a job runs at start-up, and an outage as it ends is only logged', async () => {
  const run = vi.fn(async () => {
    isDown = true;
  });
  const stop = await scheduleJobs(server.services, [
    {name: 'sample', cron: '0 0 1 1 *', run},
  ]);
  await vi.waitFor(
    () => expect(logLines.join('')).toContain('cannot use the database'),
    {timeout: 60_000},
  );
  expect(run).toHaveBeenCalledOnce();
  isDown = false;
  await stop();
});
