// Lets this file import TypeScript modules and plugins.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import { version } from './package.json';
import { parseApiUrl } from './src/device/network/parseApiUrl';
import { LANGUAGES } from './src/i18n/locale';
import { USAGE_DESCRIPTIONS } from './src/i18n/usageDescriptions';
import { darkTheme, fixedColors, lightTheme } from './src/theme/colors';

const APPLICATION_ID = 'app.toeboard.mobile';

const buildSettingsSchema = z.object({
  APP_VARIANT: z.enum(['development', 'release']).default('release'),
  APP_BUILD_NUMBER: z.coerce.number().int().positive().default(1),
});

type BuildSettings = z.infer<typeof buildSettingsSchema>;

const {
  NSCameraUsageDescription: cameraPermission,
  NSMicrophoneUsageDescription: microphonePermission,
  NSPhotoLibraryUsageDescription: photosPermission,
  NSLocationWhenInUseUsageDescription: locationWhenInUsePermission,
} = USAGE_DESCRIPTIONS.en;

function buildConfig({ APP_VARIANT, APP_BUILD_NUMBER }: BuildSettings): ExpoConfig {
  const isDevelopment = APP_VARIANT === 'development';
  // With its own identifier, a development build installs beside the release and shares no data.
  const applicationId = isDevelopment ? `${APPLICATION_ID}.dev` : APPLICATION_ID;
  return {
    name: isDevelopment ? 'Toeboard Dev' : 'Toeboard',
    slug: 'toeboard',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    updates: { enabled: false },
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, { ios: USAGE_DESCRIPTIONS[language] }]),
    ),
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(APP_BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        // Plain HTTP is allowed only on the local network, for the development server.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: applicationId,
      versionCode: APP_BUILD_NUMBER,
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
      // Only the development build may answer the link in Metro's QR code.
      ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
      ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
      ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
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
      [
        './plugins/withAndroidAccentColor.ts',
        { light: lightTheme.tones.info.foreground, dark: darkTheme.tones.info.foreground },
      ],
      ['./plugins/withAsyncStorageSize.ts', { sizeMegabytes: 256 }],
      './plugins/withIosBackupExclusion.ts',
    ],
  };
}

/** A function, because Expo loads this module once, before it sets `NODE_ENV` and reads `.env`. */
export default function getConfig(): ExpoConfig {
  // Fails a release build whose app would otherwise throw the same error at launch.
  if (process.env.NODE_ENV === 'production') {
    parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: true });
  }
  return buildConfig(buildSettingsSchema.parse(process.env));
}
