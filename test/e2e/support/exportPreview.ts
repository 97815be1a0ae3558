import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../../dev/preview');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/**
 * The bundle inlines this host, and each worker's Chromium resolves it to that worker's server.
 * One bundle therefore serves every port, and Metro's cache stays valid from run to run.
 */
export const API_HOST = 'toeboard-api.localhost';

/** Global setup: builds the preview's production bundle in E2E_BUNDLE_DIRECTORY. */
export default function exportPreview(): void {
  const bundleDirectory = mkdtempSync(path.join(tmpdir(), 'toeboard-e2e-'));
  process.once('exit', () => rmSync(bundleDirectory, { recursive: true, force: true }));
  process.env.E2E_BUNDLE_DIRECTORY = bundleDirectory;

  console.log('Exporting the browser preview');
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', bundleDirectory],
    {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: `http://${API_HOST}` },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}
