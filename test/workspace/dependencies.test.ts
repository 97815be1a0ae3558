import { readFileSync } from 'node:fs';
import ts from 'typescript';
import { expect, it } from 'vitest';

const WORKSPACES = ['apps/mobile', 'apps/server', 'dev/preview', 'packages/shared'];
const PACKAGE_NAME_PATTERN = /^(?!\.|node:)(@[^/]+\/)?[^/]+/;

function readDependencies(directory: string): Record<string, string> {
  const manifest = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
  return { ...manifest.dependencies, ...manifest.devDependencies };
}

function listImportedPackages(filePath: string) {
  const { importedFiles } = ts.preProcessFile(readFileSync(filePath, 'utf8'), true, true);
  return importedFiles.flatMap(({ fileName }) => fileName.match(PACKAGE_NAME_PATTERN)?.[0] ?? []);
}

const rootDependencies = readDependencies('.');

it('declares in the root package.json each package that dev/, test/ and bench/ import', () => {
  const sourcePaths = ts.sys.readDirectory('.', ['.ts', '.tsx'], WORKSPACES, [
    'dev',
    'test',
    'bench',
  ]);

  const importedPackages = new Set(sourcePaths.flatMap(listImportedPackages));

  expect(importedPackages).toContain('vitest');
  expect([...importedPackages].filter((name) => !rootDependencies[name])).toEqual([]);
});

// With two ranges, npm can install two copies, and a test would then mock the unused one.
it.each(WORKSPACES)('uses the same version ranges in the root and in %s', (workspace) => {
  const mismatches = Object.entries(readDependencies(workspace)).filter(
    ([name, range]) => rootDependencies[name] && rootDependencies[name] !== range,
  );

  expect(mismatches).toEqual([]);
});
