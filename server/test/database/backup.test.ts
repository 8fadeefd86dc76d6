import {execFileSync} from 'node:child_process';
import {rmSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {findPostgres} from '../../../scripts/postgres';
import {runVms} from '../../../scripts/serverProcess';
import {apiClient, ok} from '../support/client';
import {createTestDatabase, onPostgres} from '../support/database';
import {startTestServer} from '../support/server';

// The same commands as in docs/going-live.md.
function backUpAndRestore(from, to) {
  if (onPostgres()) {
    const dump = join(to.DATA_DIR, 'vms.dump');
    execFileSync(join(findPostgres(), 'pg_dump'), [
      '--format=custom',
      '--exclude-schema=pgboss',
      `--file=${dump}`,
      from.DATABASE_URL,
    ]);
    execFileSync(join(findPostgres(), 'pg_restore'), [
      '--single-transaction',
      '--no-owner',
      `--dbname=${to.DATABASE_URL}`,
      dump,
    ]);
  } else {
    rmSync(to.DATA_DIR, {recursive: true});
    execFileSync('cp', ['-a', from.DATA_DIR, to.DATA_DIR]);
  }
}

test('a restored backup balances, and carries on taking payments', async () => {
  const [original, restored] = [
    await createTestDatabase(),
    await createTestDatabase(),
  ];
  const before = await startTestServer({database: original});
  const [driver, shop] = [
    await before.driver({balanceCents: 10_000}),
    await before.shop(),
  ];
  await shop.sellTo(driver, 4_500);
  const nonce = await driver.payCode();
  await before.close();

  backUpAndRestore(original.env, restored.env);
  await original.drop();
  expect(await runVms(['books', 'check'], restored.env)).toMatchObject({
    code: 0,
  });

  const after = await startTestServer({database: restored});
  await ok(
    apiClient(after.url, shop.token).post('/charges', {
      nonce,
      service_type: 'Tires',
      amount_cents: 500,
    }),
  );
  expect(
    (await ok(apiClient(after.url, driver.token).get('/wallet'))).balance_cents,
  ).toBe(5_000);
  await after.close();
  await restored.drop();
});
