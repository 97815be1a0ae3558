import { listPlatformDirectories } from './test/support/jest/listPlatformDirectories.js';

// Name prefixes of the packages that are published as ES modules, JSX or Flow.
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'react-redux',
  '@reduxjs',
  'immer',
  'p-limit',
  'yocto-queue',
];

// The tests of code that can differ by platform. `npm run test:android` runs the others too.
const PLATFORM_TESTS = [
  '**/{index,App}.test.tsx',
  '**/src/{components,device,navigation}/**/*.test.tsx',
  ...listPlatformDirectories().map((directory) => `**/src/${directory}/*.test.tsx`),
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps', '<rootDir>/dev', '<rootDir>/packages', '<rootDir>/test'],
    testMatch,
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: './test/support/jest/babel.config.cjs',
          caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setup.ts'],
  };
}

export default {
  projects: [createProject('ios', ['**/*.test.tsx']), createProject('android', PLATFORM_TESTS)],
  // With a cold cache, a worker's first test also compiles the lazily imported modules.
  testTimeout: 120_000,
  maxWorkers: '100%',
  // A worker's heap grows with each file that mounts the app.
  workerIdleMemoryLimit: '1GB',
};
