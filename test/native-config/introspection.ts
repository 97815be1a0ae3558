import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;
type ResourceXml = AndroidConfig.Resources.ResourceXML;

export interface NativeConfig {
  android: {
    manifest: AndroidManifest;
    gradleProperties: object[];
    styles: ResourceXml;
    colors: ResourceXml;
    colorsNight: ResourceXml;
  };
  ios: { infoPlist: Record<string, unknown>; entitlements: object };
}

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile');
const { resolve: resolveModule } = createRequire(import.meta.url);

function runJsonCommand<Output>(executable: string, commandArguments: string[]): Output {
  const output = execFileSync(
    process.execPath,
    [resolveModule(executable), ...commandArguments, '--json'],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1' },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

/** The native files as the config plugins would write them. */
export function introspectNativeConfig(): NativeConfig {
  type Output = { _internal: { modResults: NativeConfig } };
  return runJsonCommand<Output>('expo/bin/cli', ['config', '--type', 'introspect'])._internal
    .modResults;
}

function listAndroidLibraryDirectories(): string[] {
  type Project = { sourceDir: string };
  const { modules } = runJsonCommand<{ modules: { projects?: Project[] }[] }>(
    'expo/bin/autolinking',
    ['resolve', '--platform', 'android'],
  );
  const { dependencies } = runJsonCommand<{
    dependencies: Record<string, { platforms: { android: Project } }>;
  }>('expo/bin/autolinking', ['react-native-config', '--platform', 'android']);
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

/** The sorted permissions of the app and its linked npm libraries, less those that it blocks. */
export async function listMergedAndroidPermissions(
  appManifest: AndroidManifest,
): Promise<string[]> {
  const libraryManifests = await Promise.all(
    listAndroidLibraryDirectories()
      .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)),
  );
  const permissions = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );

  const names = new Set(permissions.map(({ $ }) => $['android:name']));
  for (const { $ } of appManifest.manifest['uses-permission'] ?? []) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

/** The packages for which CocoaPods does not use Expo's precompiled framework. */
export function listIosSourceBuilds(): string[] {
  type Output = { configuration?: { buildFromSource: string[] } };
  const output = runJsonCommand<Output>('expo/bin/autolinking', ['resolve', '--platform', 'apple']);
  return output.configuration?.buildFromSource ?? [];
}
