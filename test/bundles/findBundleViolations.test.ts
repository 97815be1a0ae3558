import { expect, it } from 'vitest';
import { DEMO_PASSWORD } from '../../dev/demo';
import { findBundleViolations } from './findBundleViolations';

function buildBundle({ sourcePath = '/apps/mobile/src/App.tsx', text = 'var app;' }) {
  return { content: Buffer.from(text), sourcePaths: ['/apps/mobile/index.ts', sourcePath] };
}

it.each([
  '/packages/shared/src/index.ts',
  '/apps/mobile/src/device/DeviceDependencies.ts',
  '/node_modules/some-library/dev/index.js',
])('accepts the source %s', (sourcePath) => {
  expect(findBundleViolations(buildBundle({ sourcePath }))).toEqual([]);
});

it.each([
  '/dev/demo/users.ts',
  '/test/support/builders/index.ts',
  '/bench/main.ts',
  '/apps/mobile/src/App.test.tsx',
])('reports the source %s', (sourcePath) => {
  expect(findBundleViolations(buildBundle({ sourcePath }))).toEqual([
    `contains the tooling source ${sourcePath}`,
  ]);
});

it('reports the demo password', () => {
  const bundle = buildBundle({ text: `var password = "${DEMO_PASSWORD}";` });

  expect(findBundleViolations(bundle)).toEqual(['contains the demo password']);
});

it('reports a source map whose paths have another format', () => {
  const bundle = { content: Buffer.from(''), sourcePaths: ['index.ts', '../../dev/demo/users.ts'] };

  expect(findBundleViolations(bundle)).toEqual(['does not list the source /apps/mobile/index.ts']);
});
