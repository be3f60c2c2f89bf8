// Generates the iOS and Android projects in a copy of the app, and checks what they ask of a phone.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const HOST = 'app.example';
const IOS = 'ios/CryptoSocialTrading';
const ANDROID = 'android/app/src/main';

/** Prebuild rewrites package.json, so it never runs in the checkout. */
const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));

const textOf = (path: string): string => readFileSync(join(copy, path), 'utf8');
const found = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, name = '']) => name).sort();

function prebuild(): void {
  for (const path of ['package.json', 'app.config.ts', 'assets'])
    cpSync(path, join(copy, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  const command = ['node_modules/expo/bin/cli', 'prebuild', '--no-install'];
  const settings = {
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_URL: `https://${HOST}`,
  };
  execFileSync(process.execPath, command, {
    cwd: copy,
    encoding: 'utf8',
    env: { ...process.env, ...settings },
  });
}

function checkIos(): void {
  const entitlements = textOf(`${IOS}/CryptoSocialTrading.entitlements`);
  assert.deepEqual(found(entitlements, /<key>(.+?)</g), ['com.apple.developer.associated-domains']);
  assert.deepEqual(found(entitlements, /<string>(.+?)</g), [`applinks:${HOST}`]);
  // The development client's local-network entry is removed from release builds by its own build step.
  assert.deepEqual(found(textOf(`${IOS}/Info.plist`), /<key>NS(\w+)UsageDescription</g), [
    'FaceID',
    'LocalNetwork',
    'PhotoLibrary',
  ]);
  assert.doesNotMatch(textOf(`${IOS}/Info.plist`), /UIBackgroundModes/);
}

function checkAndroid(): void {
  const manifest = textOf(`${ANDROID}/AndroidManifest.xml`);
  const asked = found(
    manifest,
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
  );
  assert.deepEqual(asked, ['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:autoVerify="true"/);
  assert.deepEqual(found(manifest, /android:host="(.+?)"/g), [HOST, HOST]);
  assert.deepEqual(found(manifest, /android:pathPrefix="(.+?)"/g), ['/p/', '/u/']);
}

function checkPictures(): void {
  const pictures = [
    `${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
    `${IOS}/Images.xcassets/SplashScreenLogo.imageset/image.png`,
    `${ANDROID}/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp`,
    `${ANDROID}/res/drawable-xxxhdpi/splashscreen_logo.png`,
    `${ANDROID}/res/drawable-xxxhdpi/notification_icon.png`,
  ];
  assert.deepEqual(
    pictures.filter((path) => !existsSync(join(copy, path))),
    [],
  );
}

try {
  prebuild();
  checkIos();
  checkAndroid();
  checkPictures();
} finally {
  rmSync(copy, { recursive: true });
}
