import babel from '@babel/core';
import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {defineConfig, type Plugin} from 'vite';

const here = (file: string): string => path.resolve(import.meta.dirname, file);

/** Without Reanimated's Babel plugin, a production build silently never animates. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /(\/app\/src|@gorhom\/bottom-sheet\/lib)\/.*\.[jt]sx?$/,
      code: /react-native-reanimated|['"]worklet['"]/,
    },
    async handler(code, filename) {
      const result = await babel.transformAsync(code, {
        filename,
        cwd: here('..'),
        babelrc: false,
        configFile: false,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['jsx', 'typescript'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

const serviceWorker: Plugin = {
  name: 'service-worker',
  enforce: 'post',
  generateBundle(_options, bundle) {
    const assets = JSON.stringify(
      Object.keys(bundle)
        .filter(file => file.startsWith('assets/'))
        .map(file => `/${file}`),
    );
    const build = createHash('sha256').update(assets).digest('hex');
    this.emitFile({
      type: 'asset',
      fileName: 'service-worker.js',
      source: [
        `const ASSETS = ${assets};`,
        `const CACHE = 'preview-${build}';`,
        readFileSync(here('service-worker.js'), 'utf8'),
      ].join('\n'),
    });
  },
};

export default defineConfig({
  root: here('.'),
  plugins: [worklets, serviceWorker],
  define: {global: 'globalThis', __DEV__: 'false'},
  resolve: {
    extensions: [
      '.web.tsx',
      '.web.ts',
      '.web.mjs',
      '.web.js',
      '.tsx',
      '.ts',
      '.mjs',
      '.js',
      '.jsx',
      '.json',
    ],
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {
        find: /^react-native-linear-gradient$/,
        replacement: here('LinearGradient.tsx'),
      },
    ],
  },
  build: {
    outDir: here('../../dist/preview'),
    emptyOutDir: true,
    // The server's Content-Security-Policy allows files, not data: addresses.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      checks: {pluginTimings: false},
      onLog(level, log, next) {
        if (log.code !== 'MODULE_LEVEL_DIRECTIVE') next(level, log);
      },
    },
  },
});
