import {afterAll, beforeAll, expect, test} from 'vitest';
import {freePort} from '../../../scripts/postgres';
import {runVms, startServerProcess} from '../../../scripts/serverProcess';
import {apiClient, ok, signUpDriver} from '../support/client';
import {createTestDatabase, onPostgres} from '../support/database';

let database;
let running;
let metricsPort;
beforeAll(async () => {
  database = await createTestDatabase();
  metricsPort = await freePort();
  running = await startServerProcess({
    ...database.env,
    METRICS_PORT: String(metricsPort),
  });
});
afterAll(async () => {
  await running.stop();
  await database.drop();
});

async function expectOneLine(env, words) {
  const {code, stderr} = await runVms(['serve'], env);
  expect([code, stderr.trim().split('\n')]).toEqual([
    1,
    [expect.stringContaining(words)],
  ]);
}

test('a bad setting gets one line', () =>
  expectOneLine({PORT: 'http'}, 'PORT must be a number'));

test('a busy port gets one line', async () => {
  const other = await createTestDatabase();
  await expectOneLine(
    {...other.env, PORT: new URL(running.url).port},
    'is in use. Stop what is using it',
  );
  await other.drop();
});

test.skipIf(onPostgres())('a locked data folder gets one line', () =>
  expectOneLine({...database.env, PORT: '0'}, 'is in use by another process'),
);

test.runIf(onPostgres())('an unreachable database gets one line', async () =>
  expectOneLine(
    {DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/vms`},
    'Cannot reach the database',
  ),
);

test('metrics count requests by route, on their own port only', async () => {
  await ok(apiClient(running.url).get('/health'));
  expect(
    await ok(apiClient(`http://127.0.0.1:${metricsPort}`).get('/metrics')),
  ).toContain('vms_request_seconds_count{route="GET /health",status="200"} 1');
  expect((await apiClient(running.url).get('/metrics')).status).toBe(404);
});

test('on a signal it answers a held request, exits cleanly and keeps its data', async () => {
  const driver = await signUpDriver(running.url, {balanceCents: 4_000});
  const {version} = await ok(driver.get('/pay-activity'));
  const held = driver.get(`/pay-activity?seen=${version}`);
  await driver.balance();

  const {code} = await running.stop('SIGTERM');
  expect([code, (await held).status]).toEqual([0, 200]);
  running = await startServerProcess(database.env);
  expect(
    (await ok(apiClient(running.url, driver.token).get('/wallet')))
      .balance_cents,
  ).toBe(4_000);
});
