import { AndroidConfig, withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

const FIREBASE_MESSAGING_PERMISSION = 'com.google.android.c2dm.permission.RECEIVE';

/** From expo-application, which expo-notifications uses to register a push token. */
const INSTALL_REFERRER_PERMISSION =
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE';

/** From ShortcutBadger. The app sets no badge count. */
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/**
 * Removes what expo-notifications adds beyond local notifications. List it before that plugin,
 * because the mods of an earlier plugin run later.
 */
const withoutPushNotifications: ConfigPlugin = (config) =>
  withEntitlementsPlist(
    AndroidConfig.Permissions.withBlockedPermissions(config, [
      FIREBASE_MESSAGING_PERMISSION,
      INSTALL_REFERRER_PERMISSION,
      ...BADGE_PERMISSIONS,
    ]),
    (entitlementsConfig) => {
      delete entitlementsConfig.modResults['aps-environment'];
      return entitlementsConfig;
    },
  );

export default withoutPushNotifications;
