// Generates the iOS and Android projects as an owner's build would, and checks what they ask for.
import { deepStrictEqual, match, ok } from 'node:assert';
import { cpSync, existsSync, globSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { APP, ROOT, run } from './steps.ts';

// A copy, since generating in place would overwrite a developer's own ios/ and android/.
const PROJECT = join(ROOT, 'apps/.prebuild');

const OWNER = {
  EXPO_PUBLIC_SERVER_URL: 'https://poker.example.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  IOS_BUNDLE_ID: 'com.example.poker',
  ANDROID_PACKAGE: 'com.example.poker',
  GOOGLE_SERVICES_FILE: '',
};

const ANDROID_PERMISSIONS = {
  CAMERA: "a server's QR code",
  INTERNET: 'the server',
  MODIFY_AUDIO_SETTINGS: "the blind clock's sound",
  POST_NOTIFICATIONS: 'pushes and blinds alerts',
  READ_CONTACTS: 'inviting from contacts',
  RECEIVE_BOOT_COMPLETED: 'blinds alerts that outlast a restart',
  SCHEDULE_EXACT_ALARM: 'blinds alerts that ring on time',
  VIBRATE: 'haptics',
};

const IOS_PERMISSIONS = ['Camera', 'Contacts', 'LocalNetwork'];

const IOS_ENTITLEMENTS = {
  // Signing for the store changes it to production.
  'aps-environment': 'development',
  'com.apple.developer.applesignin': ['Default'],
  'com.apple.developer.associated-domains': ['applinks:poker.example.com'],
  'com.apple.developer.usernotifications.time-sensitive': true,
};

const read = (path: string): string => readFileSync(join(PROJECT, path), 'utf8');

function checkIos(): void {
  const readPlist = (name: string): Record<string, unknown> => ({
    ...(plist.default.parse(read(`ios/HomePoker/${name}`)) as object),
  });
  deepStrictEqual(readPlist('HomePoker.entitlements'), IOS_ENTITLEMENTS);
  const info = readPlist('Info.plist');
  const asked = Object.keys(info).flatMap((key) => /^NS(.+)UsageDescription$/.exec(key)?.[1] ?? []);
  deepStrictEqual(asked.sort(), IOS_PERMISSIONS);
  deepStrictEqual(info.UIBackgroundModes, undefined);
  deepStrictEqual(
    { ...(info.NSAppTransportSecurity as object) },
    { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
  );
  match(JSON.stringify(info.CFBundleURLTypes), /"homepoker".*"com.googleusercontent.apps.1-ios"/);
  ok(existsSync(join(PROJECT, 'ios/HomePoker/SplashScreen.storyboard')));
}

function checkAndroid(): void {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  // Gradle merges each library's own manifest into the app's.
  const libraries = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml', {
    cwd: ROOT,
  });
  const merged = [manifest, ...libraries.map((path) => readFileSync(join(ROOT, path), 'utf8'))];
  const tags = merged.join().match(/<uses-permission[^>]+>/g) ?? [];
  const names = (list: string[]): Set<string | undefined> =>
    new Set(list.map((tag) => /name="(?:android\.permission\.)?([^"]+)"/.exec(tag)?.[1]));
  const removed = names(tags.filter((tag) => tag.includes('tools:node="remove"')));
  deepStrictEqual(names(tags).difference(removed), new Set(Object.keys(ANDROID_PERMISSIONS)));

  const verified = /<intent-filter android:autoVerify="true".*?<\/intent-filter>/s.exec(manifest);
  for (const path of ['/join/', '/claim/', '/watch/', '/link']) {
    const data = `android:host="poker.example.com" android:pathPrefix="${path}"`;
    ok(verified?.[0].includes(data), `Links to ${path} do not open the Android app`);
  }
}

rmSync(PROJECT, { recursive: true, force: true });
try {
  for (const name of ['package.json', 'app.json', 'app.config.ts', 'assets']) {
    cpSync(join(APP, name), join(PROJECT, name), { recursive: true });
  }
  Object.assign(process.env, OWNER);
  run('expo', ['prebuild', '--no-install'], PROJECT);
  checkIos();
  checkAndroid();
  console.log('The native projects ask for what they should, and nothing more.');
} finally {
  rmSync(PROJECT, { recursive: true, force: true });
}
