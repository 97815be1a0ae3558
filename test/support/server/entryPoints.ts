import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../../../apps/server', import.meta.url));

const ENTRY_POINTS = { server: 'src/main.ts', admin: 'src/admin/main.ts' };

/** A process starts from a bundle in less than half the time that it takes under tsx. */
export async function bundleEntryPoints(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: SERVER_DIRECTORY,
    entryPoints: ENTRY_POINTS,
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    format: 'esm',
    keepNames: true,
    packages: 'external',
    // Node cannot load this package's TypeScript, so it cannot stay external.
    alias: { '@toeboard/shared': '../../packages/shared' },
  });
}

/** Node's arguments for the bundle in TEST_BUNDLE_DIRECTORY, or else for the source under tsx. */
export function getNodeArguments(entryPoint: keyof typeof ENTRY_POINTS): string[] {
  const bundleDirectory = process.env.TEST_BUNDLE_DIRECTORY;
  if (bundleDirectory) return [path.join(bundleDirectory, `${entryPoint}.js`)];
  return ['--import', 'tsx', path.join(SERVER_DIRECTORY, ENTRY_POINTS[entryPoint])];
}
