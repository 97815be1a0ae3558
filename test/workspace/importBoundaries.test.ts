import { ESLint } from 'eslint';
import tseslint from 'typescript-eslint';
import { expect, it } from 'vitest';

// The linted files do not exist, so they have no type information.
const eslint = new ESLint({ overrideConfig: tseslint.configs.disableTypeChecked });

async function listViolatedRules(filePath: string, source: string) {
  const [result] = await eslint.lintText(source, { filePath });
  return result!.messages.map(({ ruleId }) => ruleId);
}

it.each([
  ['apps/mobile/src', '../../../dev/demo'],
  ['apps/mobile/src', '../../server/src'],
  ['apps/mobile/src', 'node:fs'],
  ['apps/mobile/src', 'fs'],
  ['apps/mobile/src/store', 'expo-crypto'],
  ['apps/mobile/src/sync', '../App'],
  ['apps/mobile/src/storage', '../device/storage/fileStore'],
  ['apps/mobile/src/reminders', 'expo-notifications'],
  ['apps/server/src', '../../../test/support/server'],
  ['apps/server/src', '../../mobile/src/store'],
  ['packages/shared/src', '../../../apps/server/src'],
  ['packages/shared/src', 'crypto'],
  ['packages/shared/src', 'react'],
])('forbids %s to import %s', async (directory, specifier) => {
  const rules = await listViolatedRules(`${directory}/example.ts`, `import '${specifier}';`);

  expect(rules).toEqual(['no-restricted-imports']);
});

it('forbids a dynamic import in product code', async () => {
  const source = "await import('../../../dev/demo');";

  const rules = await listViolatedRules('apps/server/src/example.ts', source);

  expect(rules).toEqual(['no-restricted-syntax']);
});

it.each([
  ['apps/mobile/src/store/example.ts', '@toeboard/shared'],
  ['apps/mobile/src/example.test.ts', '../../../dev/demo'],
  ['apps/server/src/example.ts', 'node:fs'],
  ['dev/example.ts', '../apps/server/src'],
])('allows %s to import %s', async (filePath, specifier) => {
  expect(await listViolatedRules(filePath, `import '${specifier}';`)).toEqual([]);
});
