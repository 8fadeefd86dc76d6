import {copyFile} from 'node:fs/promises';
import {join} from 'node:path';
import {build} from 'esbuild';

const ROOT = join(import.meta.dirname, '..');
const OUT = join(ROOT, 'dist/server');
const KYSELY = join(ROOT, 'node_modules/kysely');

/** Compiles the server and core to plain JavaScript, and returns the path of `vms`. */
export async function buildServer(): Promise<string> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: {vms: 'server/src/main.ts'},
    outdir: OUT,
    alias: {
      '@vms/core': './core/src',
      // Loading its hundreds of files one by one would be a third of a command's time.
      kysely: join(KYSELY, 'dist/esm/index.js'),
    },
    bundle: true,
    splitting: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
  });
  await copyFile(join(KYSELY, 'LICENSE'), join(OUT, 'kysely.LICENSE'));
  return join(OUT, 'vms.js');
}
