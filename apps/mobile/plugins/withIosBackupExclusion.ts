import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const SWIFT_STATEMENTS = `    do {
      var documentDirectory = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup: %@", error.localizedDescription)
    }`;

/** Adds to `application(_:didFinishLaunchingWithOptions:)`. Throws if its anchor is missing. */
export function insertBackupExclusion(appDelegateSource: string): string {
  return CodeGenerator.mergeContents({
    src: appDelegateSource,
    newSrc: SWIFT_STATEMENTS,
    tag: 'toeboard-backup-exclusion',
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    comment: '//',
  }).contents;
}

/**
 * Excludes the queue, drafts and media from iOS backups; expo-file-system has no such option. A
 * backup would outlive sign-out in a personal account, and a restore would send discarded work.
 */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = insertBackupExclusion(delegateConfig.modResults.contents);
    return delegateConfig;
  });

export default withIosBackupExclusion;
