import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Bundle } from './findBundleViolations';

const PLATFORMS = ['android', 'ios'];
const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

function runExpoExport(outputDirectory: string): void {
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--output-dir',
    outputDirectory,
    '--source-maps',
  ];
  // The Hermes compiler has no Linux build for Arm.
  if (process.arch === 'arm64') exportArguments.push('--no-bytecode');

  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', ...exportArguments], {
    cwd: MOBILE_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://toeboard.example.com',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readBundle(outputDirectory: string, platform: string): Bundle {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return { content: readFileSync(bundlePath), sourcePaths: sourceMap.sources };
}

/** Builds the release bundles and returns them by platform. */
export function exportBundles(): Map<string, Bundle> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'toeboard-bundles-'));
  try {
    runExpoExport(outputDirectory);
    return new Map(PLATFORMS.map((platform) => [platform, readBundle(outputDirectory, platform)]));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
