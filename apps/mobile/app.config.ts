// Lets this file import TypeScript modules and plugins.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { parseApiUrl } from './src/device/network/parseApiUrl';
import { darkTheme, fixedColors, lightTheme } from './src/theme/colors';

const APPLICATION_ID = 'app.toeboard.mobile';

const cameraPermission =
  'Toeboard uses the camera to take photos and videos for your safety reports.';
const microphonePermission =
  'Toeboard uses the microphone to record sound in the videos that you add to a report.';
const photosPermission =
  'Toeboard adds the photos and videos that you choose to your safety reports.';
const locationWhenInUsePermission =
  'Toeboard reads your location once for each report, to record where it happened. It never tracks you.';

const config: ExpoConfig = {
  name: 'Toeboard',
  slug: 'toeboard',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Plain HTTP is allowed only on the local network, for the development server.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: fixedColors.white,
    },
    // The system's photo picker needs no storage permission, and the app reads no Wi-Fi details.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-background-task',
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    [
      'expo-location',
      {
        locationWhenInUsePermission,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    './plugins/withoutPushNotifications.ts',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: lightTheme.colors.primary },
    ],
    // Its rules keep tokens, files and databases out of a device transfer, which ignores allowBackup.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: lightTheme.colors.header,
        dark: { backgroundColor: darkTheme.colors.header },
      },
    ],
    ['./plugins/withAsyncStorageSize.ts', { sizeMegabytes: 256 }],
    './plugins/withIosBackupExclusion.ts',
  ],
};

/** A function, because Expo loads this module once, before it sets `NODE_ENV` and reads `.env`. */
export default function getConfig(): ExpoConfig {
  // Fails a release build whose app would otherwise throw the same error at launch.
  if (process.env.NODE_ENV === 'production') {
    parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: true });
  }
  return config;
}
