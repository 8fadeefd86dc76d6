import {fsyncSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {sql} from 'kysely';
import {expect, test, vi} from 'vitest';
import {tidyEmbedded} from '../../src/database/embedded';
import {openOperatorDoor} from '../../src/operator/door';
import {commands} from '../../src/subjects';
import {apiClient, ok} from '../support/client';
import {useTestServer} from '../support/server';

vi.mock('node:fs', async original => {
  const fs = await original();
  return {...fs, fsyncSync: vi.fn(fs.fsyncSync)};
});

const server = useTestServer();

test('every charge reaches the disk before it is answered', async () => {
  const [driver, shop] = [
    await server.driver({balanceCents: 1_000}),
    await server.shop(),
  ];
  for (let sale = 0; sale < 10; sale += 1) {
    const code = await driver.payCode();
    fsyncSync.mockClear();
    await ok(shop.charge(code, 1));
    expect(fsyncSync).toHaveBeenCalled();
  }
});

test('upkeep vacuums and checkpoints', async () => {
  const state = async () =>
    (
      await sql`select (select checkpoint_lsn::text from pg_control_checkpoint()) as checkpoint,
                      (select reltuples from pg_class where relname = 'installation') as counted`.execute(
        server.db,
      )
    ).rows[0];
  const before = await state();
  await tidyEmbedded(server.services.pool);
  const after = await state();
  expect([before.counted, after.counted]).toEqual([-1, 1]);
  expect(after.checkpoint).not.toBe(before.checkpoint);
});

test("the operator's door opens only to the secret in the data folder", async () => {
  const close = await openOperatorDoor(server.services, commands);
  const file = join(server.database.env.DATA_DIR, 'operator.json');
  const {url, secret} = JSON.parse(readFileSync(file, 'utf8'));
  const knock = {name: 'vendors list', input: {}};

  expect(statSync(file).mode & 0o077).toBe(0);
  expect(
    (await apiClient(url, (await server.shop()).token).post('/', knock)).status,
  ).toBe(401);
  expect(
    (await ok(apiClient(url).post('/', knock, {authorization: secret}))).result,
  ).not.toHaveLength(0);
  await close();
});
