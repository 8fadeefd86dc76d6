import {defineConfig, type TestProjectConfiguration} from 'vitest/config';
import {findPostgres} from './scripts/postgres.ts';

const PATIENCE = {testTimeout: 120_000, hookTimeout: 120_000};

function serverProject(
  database: 'embedded' | 'postgres',
  other: string,
): TestProjectConfiguration {
  return {
    test: {
      ...PATIENCE,
      name: database,
      include: ['server/test/**/*.test.ts'],
      exclude: [`**/*.${other}.test.ts`],
      globalSetup: `server/test/support/${database}Setup.ts`,
    },
  };
}

const hasPostgres = findPostgres() !== undefined;
if (!hasPostgres) {
  const problem =
    'PostgreSQL is not installed, so the race tests and the rest of its suite cannot run.';
  if (process.env.CI === 'true') throw new Error(problem);
  console.warn(`\n!!! SKIPPED: ${problem}\n`);
}

export default defineConfig({
  test: {
    projects: [
      {test: {name: 'core', include: ['core/test/**/*.test.ts'], ...PATIENCE}},
      {
        test: {
          name: 'install',
          include: ['scripts/install.test.ts'],
          testTimeout: 900_000,
        },
      },
      serverProject('embedded', 'postgres'),
      ...(hasPostgres ? [serverProject('postgres', 'embedded')] : []),
      {
        test: {
          ...PATIENCE,
          name: 'e2e',
          include: ['e2e/**/*.test.ts'],
          globalSetup: 'server/test/support/embeddedSetup.ts',
        },
      },
    ],
  },
});
