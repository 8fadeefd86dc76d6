import {join} from 'node:path';
import envPaths from 'env-paths';

const isCheckout = import.meta.filename.endsWith('.ts');
const packageRoot = join(import.meta.dirname, '../..');

export const previewDir = join(packageRoot, 'dist/preview');

export const defaultDataDir = isCheckout
  ? join(packageRoot, '.data')
  : envPaths('vehicle-maintenance-savings', {suffix: ''}).data;
