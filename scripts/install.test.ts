import {execFile} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {expect, onTestFinished, test} from 'vitest';
import {
  apiClient,
  ok,
  signUpDriver,
  signUpShop,
} from '../server/test/support/client';
import {runVms, startServerProcess} from './serverProcess';

const ROOT = join(import.meta.dirname, '..');
const npm = (cwd, ...args) => promisify(execFile)('npm', args, {cwd});

const sources = {
  async 'a packed file'(folder) {
    await npm(ROOT, 'pack', '--pack-destination', folder);
    return join(
      folder,
      readdirSync(folder).find(name => name.endsWith('.tgz')),
    );
  },
  // This installs what is committed.
  'a git URL': async () => `git+${pathToFileURL(ROOT)}`,
};

test.each(Object.keys(sources))(
  'installed from %s, vms serves the preview and takes a payment',
  async source => {
    const folder = mkdtempSync(join(tmpdir(), 'vms-install-'));
    onTestFinished(() => rmSync(folder, {recursive: true, force: true}));
    const home = join(folder, 'home');
    mkdirSync(home);
    writeFileSync(join(folder, 'package.json'), '{}');
    await npm(folder, 'install', await sources[source](folder));
    expect(
      readdirSync(join(folder, 'node_modules')).filter(name =>
        /react|metro/.test(name),
      ),
    ).toEqual([]);

    const [env, vms] = [{HOME: home}, [join(folder, 'node_modules/.bin/vms')]];
    const server = await startServerProcess(env, vms);
    try {
      const page = await ok(apiClient(server.url).get('/'));
      await ok(apiClient(server.url).get(/src="([^"]+\.js)"/.exec(page)[1]));

      const [driver, shop] = [
        await signUpDriver(server.url, {balanceCents: 10_000}),
        await signUpShop(server.url),
      ];
      expect(
        await runVms(['vendors', 'approve', shop.email], env, vms),
      ).toMatchObject({code: 0});
      await shop.sellTo(driver, 4_500);
      expect(await driver.balance()).toBe(5_500);
      await ok(driver.post('/geo/resolve', {address: '78701'}));
      expect(await runVms(['books', 'check'], env, vms)).toMatchObject({
        code: 0,
      });
    } finally {
      await server.stop();
    }
    expect(readdirSync(home, {recursive: true})).toContainEqual(
      expect.stringMatching(/vehicle-maintenance-savings.database$/),
    );
    expect(
      existsSync(
        join(folder, 'node_modules/vehicle-maintenance-savings/.data'),
      ),
    ).toBe(false);
  },
);
