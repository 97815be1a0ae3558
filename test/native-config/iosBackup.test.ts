import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { expect, it } from 'vitest';
import { insertBackupExclusion } from '../../apps/mobile/plugins/withIosBackupExclusion';

/** The file that `expo prebuild` starts from. */
function readTemplateAppDelegate(): string {
  const expoDirectory = path.dirname(createRequire(import.meta.url).resolve('expo/package.json'));
  const tarArguments = ['-xzOf', 'template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'];
  return execFileSync('tar', tarArguments, { cwd: expoDirectory, encoding: 'utf8' });
}

it('excludes the document directory from backups before React Native starts', () => {
  expect(insertBackupExclusion(readTemplateAppDelegate())).toMatch(
    /didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*startReactNative/s,
  );
});

it('changes nothing on a second prebuild', () => {
  const source = insertBackupExclusion(readTemplateAppDelegate());

  expect(insertBackupExclusion(source)).toBe(source);
});
