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
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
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

  it('has no entitlements', () => {
    expect(config.ios.entitlements).toEqual({});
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
