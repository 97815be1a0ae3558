import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { TestProject } from 'vitest/node';
import { bundleEntryPoints, SERVER_DIRECTORY } from './entryPoints';

/** Global setup: bundles the server and the admin command in TEST_BUNDLE_DIRECTORY. */
export default async function setUpBundles(project: TestProject) {
  // At the depth of src/db, a bundle resolves the same packages and migrations as the source.
  const bundleDirectory = path.join(SERVER_DIRECTORY, 'dist', `test-${process.pid}`);
  await bundleEntryPoints(bundleDirectory);
  project.onTestsRerun(() => bundleEntryPoints(bundleDirectory));
  process.env.TEST_BUNDLE_DIRECTORY = bundleDirectory;
  return () => rm(bundleDirectory, { recursive: true, force: true });
}
