const { AndroidConfig, withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications brings these in through Firebase Cloud Messaging and ShortcutBadger. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.google.android.c2dm.permission.RECEIVE',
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
 * Removes the permissions for remote push and icon badges, which the app does not use.
 * Mods run in reverse order, so this plugin is listed before expo-notifications.
 */
module.exports = function withLocalNotificationsOnly(config) {
  const androidConfig = AndroidConfig.Permissions.withBlockedPermissions(
    config,
    UNUSED_ANDROID_PERMISSIONS,
  );
  return withEntitlementsPlist(androidConfig, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
