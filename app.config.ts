/// <reference types="node" />
import { existsSync, readFileSync } from 'node:fs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.saff.mobile';
const INDIGO = '#0B1326';
const GOLD = '#C99A2E';

const IOS_TEXTS = {
  en: {
    CFBundleDisplayName: 'Saff',
    NSCameraUsageDescription: 'Saff uses the camera to scan check-in codes at the door.',
    NSLocationWhenInUseUsageDescription:
      'Saff uses your location to list nearby mosques and to check you in when you arrive.',
    NSMotionUsageDescription: 'Saff does not use your motion or fitness activity.',
  },
  ar: {
    CFBundleDisplayName: 'صف',
    NSCameraUsageDescription: 'يستخدم «صف» الكاميرا لمسح رموز تسجيل الحضور عند الباب.',
    NSLocationWhenInUseUsageDescription:
      'يستخدم «صف» موقعك لعرض المساجد القريبة ولتسجيل حضورك عند وصولك.',
    NSMotionUsageDescription: 'لا يستخدم «صف» بيانات الحركة أو اللياقة.',
  },
};

/** Declared by Expo's template or by a library, for features that Saff does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WRITE_SETTINGS',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from expo-notifications' dependency ShortcutBadger.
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

const readVariable = (name: string): string => {
  // eslint-disable-next-line expo/no-dynamic-env-var -- Node evaluates this file; it is not bundled.
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set. See docs/phone-builds.md.`);
  return value;
};

const readIsRelease = (): boolean => {
  const variant = process.env.APP_VARIANT || 'release';
  if (variant !== 'release' && variant !== 'development') {
    throw new Error(`APP_VARIANT must be "release" or "development", but is "${variant}".`);
  }
  return variant === 'release';
};

const readApiBaseUrl = (isRelease: boolean): string => {
  const url = readVariable('API_BASE_URL');
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  if (!URL.canParse(url) || !protocols.includes(new URL(url).protocol)) {
    const requirement = isRelease ? 'an HTTPS URL in a release build' : 'an HTTP or HTTPS URL';
    throw new Error(`API_BASE_URL must be ${requirement}, but is "${url}".`);
  }
  return url;
};

const readFirebaseFilePath = (variableName: string, isRelease: boolean): string => {
  const path = readVariable(variableName);
  if (!existsSync(path)) throw new Error(`${variableName} is "${path}", which does not exist.`);
  if (isRelease && readFileSync(path, 'utf8').includes('saff-placeholder')) {
    throw new Error(
      `${variableName} is the placeholder "${path}". A release build needs the file of a real Firebase project.`,
    );
  }
  return path;
};

const readBuildNumber = (): number => {
  const value = process.env.BUILD_NUMBER || '1';
  if (!/^[1-9]\d{0,8}$/.test(value)) {
    throw new Error(`BUILD_NUMBER must be an integer from 1 to 999999999, but is "${value}".`);
  }
  return Number(value);
};

export default function createConfig(): ExpoConfig {
  const isRelease = readIsRelease();
  const apiBaseUrl = readApiBaseUrl(isRelease);
  const buildNumber = readBuildNumber();

  return {
    name: 'Saff',
    slug: 'saff',
    scheme: 'saff',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: {
      en: { ios: IOS_TEXTS.en },
      ar: { ios: IOS_TEXTS.ar, android: { app_name: IOS_TEXTS.ar.CFBundleDisplayName } },
    },
    extra: { apiBaseUrl },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(buildNumber),
      googleServicesFile: readFirebaseFilePath('GOOGLE_SERVICE_INFO_PLIST', isRelease),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Android needs no counterpart: only its debug manifest allows cleartext traffic.
        NSAppTransportSecurity: { NSAllowsLocalNetworking: !isRelease },
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: buildNumber,
      googleServicesFile: readFirebaseFilePath('GOOGLE_SERVICES_JSON', isRelease),
      // The offline cache shows where the user worships.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon-foreground.png',
        backgroundImage: './assets/adaptive-icon-background.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
      // React Native Firebase 26 links its iOS SDK as dynamic frameworks.
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
      ['expo-dev-client', { addGeneratedScheme: !isRelease }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: INDIGO },
      ],
      // Do not set supportsRTL: on iOS it resets the direction to the device's at each launch,
      // which overrides the language chosen in Settings.
      ['expo-localization', { supportedLocales: Object.keys(IOS_TEXTS) }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-camera',
        {
          cameraPermission: IOS_TEXTS.en.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: IOS_TEXTS.en.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // Never requested. The library links CoreMotion, so the App Store requires the text.
          motionUsagePermission: IOS_TEXTS.en.NSMotionUsageDescription,
        },
      ],
      [
        'expo-notifications',
        {
          icon: './assets/notification-icon.png',
          color: GOLD,
          defaultChannel: 'reservations',
          mode: isRelease ? 'production' : 'development',
        },
      ],
    ],
  };
}
