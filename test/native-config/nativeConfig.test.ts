import { AndroidConfig } from 'expo/config-plugins';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  introspectNativeConfig,
  listMergedAndroidPermissions,
  type NativeConfig,
} from './introspection';

let config: NativeConfig;

beforeAll(() => {
  config = introspectNativeConfig();
});

describe('Android', () => {
  it("requests only the permissions that the app uses, its libraries' manifests included", async () => {
    expect(await listMergedAndroidPermissions(config.android.manifest)).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  it.each([
    ['Firebase messaging', 'com.google.android.c2dm.permission.RECEIVE'],
    ['install referrer', 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
    ['launcher badge', 'android.permission.READ_APP_BADGE'],
  ])('removes the %s permission that a Maven library adds', (_use, name) => {
    expect(config.android.manifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': name, 'tools:node': 'remove' },
    });
  });

  it('gives notifications their own status bar icon', () => {
    expect(config.android.manifest.manifest.application?.[0]?.['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.notifications.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    });
  });

  it('declares its languages to the system settings', () => {
    expect(config.android.manifest.manifest.application?.[0]?.$).toMatchObject({
      'android:localeConfig': '@xml/locales_config',
    });
  });

  it.each(['locale', 'uiMode'])('keeps its activity through a change of %s', (change) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.android.manifest);

    expect(activity.$['android:configChanges']?.split('|')).toContain(change);
  });

  it('disables over-the-air updates', () => {
    expect(config.android.manifest.manifest.application?.[0]?.['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it.each([
    ['colors', '#0958d9'],
    ['colorsNight', '#69b1ff'],
  ] as const)('defines the accent colour in %s as %s', (fileName, color) => {
    expect(config.android[fileName].resources.color).toContainEqual({
      $: { name: 'colorAccent' },
      _: color,
    });
  });

  it('applies the accent colour to the theme that system dialogs inherit', () => {
    const theme = config.android.styles.resources.style?.find(({ $ }) => $.name === 'AppTheme');

    expect(theme?.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
  });

  it('disables cloud backup', () => {
    expect(config.android.manifest.manifest.application?.[0]?.$).toMatchObject({
      'android:allowBackup': 'false',
    });
  });

  it('leaves tokens, files and databases out of a device transfer', () => {
    expect(config.android.manifest.manifest.application?.[0]?.$).toMatchObject({
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it.each([
    ['AsyncStorage_db_size_in_MB', '256'],
    ['expo.camera.barcode-scanner-enabled', 'false'],
  ])('sets the Gradle property %s to %s', (key, value) => {
    expect(config.android.gradleProperties).toContainEqual({ type: 'property', key, value });
  });
});

describe('iOS', () => {
  it('describes each permission that the app uses, and no other', () => {
    const entries = Object.entries(config.ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/camera.*report/),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/location.*report/),
      NSMicrophoneUsageDescription: expect.stringMatching(/microphone.*report/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/photos.*report/),
      // A build phase of expo-dev-launcher removes its own text from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('has no entitlements, not even for push notifications', () => {
    expect(config.ios.entitlements).toEqual({});
  });

  it('declares its languages to the system settings', () => {
    expect(config.ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'es']);
  });

  it("does not register the development client's URL scheme in a release", () => {
    expect(config.ios.infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ['app.toeboard.mobile'] },
    ]);
  });

  it('runs in the background only for scheduled tasks', () => {
    expect(config.ios.infoPlist).toMatchObject({
      UIBackgroundModes: ['fetch', 'processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  it('allows plain HTTP only on the local network', () => {
    expect(config.ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});
