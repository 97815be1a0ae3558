import { defaultExclude, defineConfig } from 'vitest/config';
import { DATABASE_WORKER_COUNT } from './test/support/server/workerCount.ts';

const DATABASE_TESTS = [
  '{apps/server,dev/launcher}/**/*.test.ts',
  'test/{contract,crash,docs,simulation,sync}/**/*.test.ts',
];

const PROJECT_OPTIONS = {
  // The crash, upload and simulation tests take up to a minute on a busy machine.
  testTimeout: 180_000,
  hookTimeout: 180_000,
  expect: { poll: { timeout: 30_000 } },
  // The files of a worker share its modules, so a test must restore any global that it changes.
  isolate: false,
};

// Vitest runs every *.test.ts file, in Node. Jest runs the *.test.tsx files, under React Native.
export default defineConfig({
  test: {
    maxWorkers: DATABASE_WORKER_COUNT,
    projects: [
      {
        test: {
          ...PROJECT_OPTIONS,
          name: 'database',
          include: DATABASE_TESTS,
          globalSetup: [
            'test/support/server/setUpBundles.ts',
            'test/support/server/setUpTemplateDatabase.ts',
          ],
        },
      },
      {
        test: {
          ...PROJECT_OPTIONS,
          name: 'unit',
          include: ['{apps,packages,dev,test}/**/*.test.ts'],
          exclude: [...defaultExclude, ...DATABASE_TESTS],
        },
      },
    ],
  },
});
