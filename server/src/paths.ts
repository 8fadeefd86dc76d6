import {existsSync} from 'node:fs';
import {join} from 'node:path';
import envPaths from 'env-paths';

// Both server/src and its build, dist/server, are two folders down.
const packageRoot = join(import.meta.dirname, '../..');
const isCheckout =
  existsSync(join(packageRoot, 'server/src')) &&
  !packageRoot.includes('node_modules');

export const previewDir = join(packageRoot, 'dist/preview');

export const defaultDataDir = isCheckout
  ? join(packageRoot, '.data')
  : envPaths('vehicle-maintenance-savings', {suffix: ''}).data;
