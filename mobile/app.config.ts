import type { ExpoConfig } from 'expo/config';
import { withDangerousMod, withEntitlementsPlist } from 'expo/config-plugins';
import { version } from './package.json';

// A school changes these three for its own build. See docs/phones.md.
const NAME = 'Campus';
const APP_ID = 'example.campus.app';
const SCHEME = 'campus';

const BRAND = '#0D7377';
const CAMERA_REASON = `${NAME} uses the camera to scan a group's join code.`;

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const linkHost = serverUrl?.startsWith('https://') ? new URL(serverUrl).hostname : undefined;

const config: ExpoConfig = {
  name: NAME,
  slug: 'campus',
  version,
  scheme: SCHEME,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    package: APP_ID,
    // A backup would copy cached messages off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND,
    },
    // Libraries ask for these, for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, pathPrefix: '/join/' },
          },
        ]
      : undefined,
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: `${NAME} uses the photos that you choose for messages, posts and your profile.`,
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND }],
    '@react-native-community/datetimepicker',
  ],
};

// This runs only when a native project is generated. Such an app could never reach its server.
function demandServer<Config>(unchanged: Config): Config {
  if (/^https?:\/\/./.test(serverUrl ?? '')) return unchanged;
  throw new Error(
    'Set EXPO_PUBLIC_SERVER_URL in mobile/.env to your server, such as https://campus.your-school.edu'
  );
}
withDangerousMod(config, ['android', demandServer]);
withDangerousMod(config, ['ios', demandServer]);

// Alerts are raised on the phone, so the remote push entitlement of expo-notifications goes.
export default withEntitlementsPlist(config, withPlist => {
  delete withPlist.modResults['aps-environment'];
  return withPlist;
});
