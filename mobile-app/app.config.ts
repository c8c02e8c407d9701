import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist, withXcodeProject } from 'expo/config-plugins';

import { version } from './package.json';

const BRAND_COLOR = '#2f4bff';
const BACKGROUND_COLORS = { light: '#f4f5fa', dark: '#0b1020' };

const LOCATION_USAGE_DESCRIPTIONS = {
  de: 'Gleisfunk zeigt dir Stationen in der Nähe und während einer Fahrt deinen nächsten Halt. Dein Standort bleibt auf diesem Handy.',
  en: 'Gleisfunk shows you nearby stations and, during a trip, your next stop. Your location stays on this phone.',
  es: 'Gleisfunk te muestra las estaciones cercanas y, durante un viaje, tu próxima parada. Tu ubicación se queda en este móvil.',
  tr: 'Gleisfunk yakınındaki istasyonları ve yolculuk sırasında sonraki durağını gösterir. Konumun bu telefonda kalır.',
};

/** Never shown. App Store Connect refuses a build without it, because expo-location links Core Motion. */
const MOTION_USAGE_DESCRIPTION = 'Gleisfunk does not read your motion or fitness data.';

/** Libraries and Expo's project template declare these; the app uses none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // From the dependencies of expo-notifications: push, the install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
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

/** expo-task-manager adds the `fetch` background mode, which the app does not use. */
function withLocationBackgroundModeOnly(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ['location'];
    return plistConfig;
  });
}

/** expo-notifications adds it. Local notifications do not need it, and a free team cannot sign it. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });
}

/** The `xcode` package has no type declarations. */
interface XcodeProject {
  addBuildProperty(name: string, value: string, configurationName: string): void;
}

/** Moves Hermes' debug information out of the iOS bundle, as Android's build does by default. */
function withReleaseSourceMap(config: ExpoConfig): ExpoConfig {
  return withXcodeProject(config, (projectConfig) => {
    const project = projectConfig.modResults as XcodeProject;
    project.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release');
    return projectConfig;
  });
}

function readBuildNumber(): number {
  const { APP_BUILD_NUMBER = '1' } = process.env;
  if (!/^[1-9]\d{0,8}$/.test(APP_BUILD_NUMBER)) {
    throw new RangeError(
      `APP_BUILD_NUMBER "${APP_BUILD_NUMBER}" is not an integer from 1 to 999999999`,
    );
  }
  return Number(APP_BUILD_NUMBER);
}

/** `assetDirectory` is the path of mobile-app/assets from the Expo project that is being built. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  const { APP_BUNDLE_IDENTIFIER, GOOGLE_MAPS_API_KEY, PUBLISHER_CONTACT, PUBLISHER_NAME } =
    process.env;
  const buildNumber = readBuildNumber();
  const notificationIcon = `${assetDirectory}/notification-icon.png`;

  const config: ExpoConfig = {
    name: 'Gleisfunk',
    slug: 'gleisfunk',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    locales: Object.fromEntries(
      Object.entries(LOCATION_USAGE_DESCRIPTIONS).map(([locale, description]) => [
        locale,
        { ios: { NSLocationWhenInUseUsageDescription: description } },
      ]),
    ),
    ios: {
      bundleIdentifier: APP_BUNDLE_IDENTIFIER,
      buildNumber: String(buildNumber),
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APP_BUNDLE_IDENTIFIER,
      versionCode: buildNumber,
      // A backup would copy recent trips and the sign-in off the device.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      // Without it, the system can deliver the get-off reminder minutes late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      // Without the scene life cycle, an app that is built with Xcode 27 crashes at launch on iOS 27.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      'expo-font',
      ['expo-localization', { supportedLocales: Object.keys(LOCATION_USAGE_DESCRIPTIONS) }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_USAGE_DESCRIPTIONS.en,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: MOTION_USAGE_DESCRIPTION,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: notificationIcon,
        },
      ],
      ['expo-notifications', { icon: notificationIcon, color: BRAND_COLOR }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: BACKGROUND_COLORS.light,
          dark: { backgroundColor: BACKGROUND_COLORS.dark },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    ],
    extra: { publisher: { name: PUBLISHER_NAME, contact: PUBLISHER_CONTACT } },
  };
  return withReleaseSourceMap(withoutPushEntitlement(withLocationBackgroundModeOnly(config)));
}

export default createAppConfig('./assets');
