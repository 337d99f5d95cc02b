// Takes back what Expo's template and the libraries ask for, and this app never uses.
// List it first: the changes of the first plugin are applied last.
import configPlugins from "expo/config-plugins.js";

const { AndroidConfig, withEntitlementsPlist, withInfoPlist } = configPlugins;

const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACTIVITY_RECOGNITION",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // These come with expo-notifications: push messages, the install referrer and icon badges.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

function dropPush(config) {
  delete config.modResults["aps-environment"];
  return config;
}

function dropBackgroundFetch(config) {
  const modes = config.modResults.UIBackgroundModes;
  config.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch");
  return config;
}

export const withoutUnusedAbilities = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(
    withInfoPlist(withEntitlementsPlist(config, dropPush), dropBackgroundFetch),
    UNUSED_ANDROID_PERMISSIONS,
  );
