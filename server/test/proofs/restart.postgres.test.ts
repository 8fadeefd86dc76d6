import {expect, onTestFinished, test} from 'vitest';
import {startLocalPostgres} from '../../../scripts/postgres';
import {runVms, startServerProcess} from '../../../scripts/serverProcess';
import {apiClient} from '../support/client';
import {createTestDatabase} from '../support/database';
import {openBusyCounter} from './busyCounter';

test(
  'a database that crashes or restarts gives 503s, and the server recovers by itself',
  {timeout: 300_000},
  async () => {
    // The other tests share a PostgreSQL, so this one stops its own.
    const postgres = await startLocalPostgres();
    onTestFinished(() => postgres.remove());
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    const env = {...database.env, DATABASE_URL: postgres.url};
    const {url, stop} = await startServerProcess(env);
    onTestFinished(async () => void (await stop()));
    const counter = await openBusyCounter(url, env);
    const health = async () => (await apiClient(url).get('/health')).status;

    for (const mode of ['immediate', 'fast'] as const) {
      const replies = await counter.sellUntil(url, 50, () =>
        postgres.stop(mode),
      );
      for (const reply of replies) {
        expect(reply).toMatchObject({
          status: 503,
          body: {error: 'unavailable', message: expect.any(String)},
        });
        expect(reply.headers.get('retry-after')).toBe('1');
      }
      expect(await health()).toBe(503);
      expect(await runVms(['books', 'check'], env)).toMatchObject({
        code: 1,
        stderr: expect.stringMatching(/^Cannot reach the database/),
      });

      await postgres.start();
      await expect.poll(health, {timeout: 60_000}).toBe(200);
      await counter.expectEachChargeOnce(url);
    }
  },
);
