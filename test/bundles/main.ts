import { exportBundles } from './exportBundles';
import { findBundleViolations } from './findBundleViolations';

console.log('Exporting the Android and iOS release bundles');

for (const [platform, bundle] of exportBundles()) {
  const violations = findBundleViolations(bundle);
  console.log(
    `${platform}: ${bundle.content.length} bytes, ${bundle.sourcePaths.length} sources, ${violations.length} violations`,
  );
  for (const violation of violations) console.error(`The ${platform} bundle ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}
