// The part of the configuration that belongs to whoever publishes the app. See docs/phone-apps.md.
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { APP_LINK_PREFIXES } from '../../packages/protocol/src/app-links.ts';

const isStoreBuild = process.env.EAS_BUILD_PROFILE === 'production';

/** A store keeps an app's first id for good, so a store build must not fall back on the example. */
function appId(name: string, platform: string): string {
  const id = process.env[name];
  if (!id && isStoreBuild && process.env.EAS_BUILD_PLATFORM === platform) {
    throw new Error(`A store build needs ${name}.`);
  }
  return id || 'com.example.homepoker';
}

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
const googleIosClientId =
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || 'unset.apps.googleusercontent.com';

// The app would stop at its launch.
if (serverUrl && !(/^https?:\/\//.test(serverUrl) && URL.canParse(serverUrl))) {
  throw new Error('EXPO_PUBLIC_SERVER_URL must be an address such as https://poker.example.com.');
}

/** Links open an app only over HTTPS. */
const linkHost = serverUrl.startsWith('https://') ? new URL(serverUrl).hostname : null;

if (isStoreBuild && !linkHost) {
  throw new Error('A store build needs EXPO_PUBLIC_SERVER_URL, with an https:// address.');
}

export default ({ config }: ConfigContext): Partial<ExpoConfig> => ({
  ...config,
  ios: {
    ...config.ios,
    bundleIdentifier: appId('IOS_BUNDLE_ID', 'ios'),
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    ...config.android,
    package: appId('ANDROID_PACKAGE', 'android'),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: APP_LINK_PREFIXES.map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
  },
  plugins: [
    ...(config.plugins ?? []),
    // Google's pods need this plugin to build, whether or not its sign-in is used.
    [
      'react-native-nitro-google-signin',
      { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
    ],
  ],
});
