import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig} from 'eslint/config';
import typescript from 'typescript-eslint';

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', {patterns: [{group, message}]}],
});

// Node and Chromium have these, so no test would notice them.
const missingFromHermes = {
  globals: ['Buffer', 'TextDecoder', 'structuredClone', 'crypto'],
  properties: [
    {property: 'toSorted'},
    {object: 'Object', property: 'groupBy'},
    {object: 'Map', property: 'groupBy'},
    ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(
      property => ({object: 'Intl', property}),
    ),
  ],
};

const noAmbientClock = [
  'error',
  ...[
    "NewExpression[callee.name='Date'][arguments.length=0]",
    "CallExpression[callee.object.name='Date'][callee.property.name='now']",
    "CallExpression[callee.name='moment'][arguments.length=0]",
  ].map(selector => ({selector, message: 'Take the time from the clock.'})),
];

export default defineConfig(
  {ignores: ['**/dist', 'app/android', 'app/ios']},
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}', '**/*.test.{ts,tsx}'],
    rules: {'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['{core,server,app}/src/**', 'app/App.tsx', 'bench/**'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', {max: 300, skipBlankLines: true}],
    },
  },
  {
    files: ['core/src/**', 'app/src/**', 'app/App.tsx'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...missingFromHermes.globals],
      'no-restricted-properties': ['error', ...missingFromHermes.properties],
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      ...forbidImports(
        ['node:*', 'react*', '@vms/*', '**/app/**', '**/server/**'],
        'core is pure and imports neither side.',
      ),
      'no-restricted-syntax': noAmbientClock,
    },
  },
  {
    files: ['server/src/**'],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      ...forbidImports(['@vms/app*', '**/app/**'], 'Share it through core.'),
      'no-restricted-syntax': noAmbientClock,
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['app/src/**', 'app/App.tsx'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      ...forbidImports(
        ['node:*', '@vms/server*', '**/server/**'],
        'Share it through core.',
      ),
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
);
