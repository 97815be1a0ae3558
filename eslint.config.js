import { builtinModules } from 'node:module';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|bench)(/|$)|^@toeboard/preview',
  message: 'Product code must not import dev/, test/ or bench/.',
};
const MOBILE_IMPORTS = {
  regex: '^@toeboard/mobile|^(\\.\\./)+(apps/)?mobile(/|$)',
  message: 'Only dev/, test/ and bench/ may import apps/mobile.',
};
const SERVER_IMPORTS = {
  regex: '^@toeboard/server|^(\\.\\./)+(apps/)?server(/|$)',
  message: 'Only dev/, test/ and bench/ may import apps/server.',
};
const REACT_IMPORTS = {
  regex:
    '^(react|expo|@react-|@expo|@shopify)|^(\\.\\./)+(App|components|device|hooks|i18n|navigation|providers|screens|theme)(/|$)',
  message: 'This code also runs in Node, so it must not import React, Expo or the UI layer.',
};
const NODE_IMPORTS = {
  regex: `^node:|^(${builtinModules.join('|')})$`,
  message: 'This code runs on the phone, which has no Node modules.',
};

const DYNAMIC_IMPORT = {
  selector: 'ImportExpression',
  message: 'Use a static import: no-restricted-imports does not check import().',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, ...patterns] }],
      'no-restricted-syntax': ['error', DYNAMIC_IMPORT],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.data/',
    'test-results/',
    'playwright-report/',
    'apps/mobile/{android,ios}/',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      // Reducers remove entities from Immer drafts with `delete`.
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: [...TEST_FILES, '**/*.cjs'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  restrictImports(['packages/**'], [MOBILE_IMPORTS, SERVER_IMPORTS, REACT_IMPORTS, NODE_IMPORTS]),
  restrictImports(['apps/server/**'], [MOBILE_IMPORTS]),
  restrictImports(['apps/mobile/**'], [SERVER_IMPORTS, NODE_IMPORTS]),
  restrictImports(
    ['apps/mobile/src/{store,sync,storage,reminders}/**'],
    [SERVER_IMPORTS, NODE_IMPORTS, REACT_IMPORTS],
  ),
);
