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

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps', '<rootDir>/dev', '<rootDir>/packages', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setup.ts'],
  };
}

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
