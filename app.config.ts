import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const PAGE_COLOR = '#07060B';
const ACCENT_COLOR = '#8B5CF6';
const appId = process.env.APP_ID ?? 'com.example.cryptosocialtrading';

/** Shared profile links open in the app only from an https server, which publishes the association files. */
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const linkHost = serverUrl?.startsWith('https://') ? new URL(serverUrl).host : undefined;

const config: ExpoConfig = {
  name: 'Crypto Social Trading',
  slug: 'crypto-social-trading',
  version: '0.1.0',
  scheme: 'cryptosocialtrading',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: false,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PAGE_COLOR,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // Notifications are local and shown at once, so none is pushed or kept for after a restart.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/p/', '/u/'].map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
          },
        ]
      : [],
  },
  web: { output: 'single', themeColor: PAGE_COLOR, favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: PAGE_COLOR }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-local-authentication', { faceIDPermission: 'Face ID confirms that it is you who signs a trade.' }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo for your profile.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};

/** expo-notifications asks for the push entitlement, which local notifications do not need. */
export default withEntitlementsPlist(config, (mod) => {
  delete mod.modResults['aps-environment'];
  return mod;
});
