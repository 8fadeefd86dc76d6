import {join} from 'node:path';
import {build} from 'esbuild';

const ROOT = join(import.meta.dirname, '..');

/** Compiles the server and core to plain JavaScript, and returns the path of `vms`. */
export async function buildServer(): Promise<string> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: {vms: 'server/src/main.ts'},
    outdir: 'dist/server',
    alias: {'@vms/core': './core/src'},
    bundle: true,
    splitting: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
  });
  return join(ROOT, 'dist/server/vms.js');
}
