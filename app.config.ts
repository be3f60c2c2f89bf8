import type { ExpoConfig } from 'expo/config';

const PAGE_COLOR = '#07060B';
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
  ios: {
    bundleIdentifier: appId,
    supportsTablet: false,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
  },
  android: {
    package: appId,
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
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
  web: { output: 'single', themeColor: PAGE_COLOR },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-web-browser',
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

export default config;
