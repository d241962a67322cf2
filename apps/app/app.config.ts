// The part of the configuration that belongs to whoever publishes the app. See docs/phone-apps.md.
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { APP_LINK_PREFIXES } from '../../packages/protocol/src/app-links.ts';

const {
  EXPO_PUBLIC_SERVER_URL = '',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'unset.apps.googleusercontent.com',
  IOS_BUNDLE_ID = 'com.example.homepoker',
  ANDROID_PACKAGE = 'com.example.homepoker',
  GOOGLE_SERVICES_FILE,
  EAS_BUILD_PROFILE,
} = process.env;

/** Links open an app only over HTTPS. */
const linkHost = EXPO_PUBLIC_SERVER_URL.startsWith('https://')
  ? new URL(EXPO_PUBLIC_SERVER_URL).hostname
  : null;

if (EAS_BUILD_PROFILE === 'production' && !linkHost) {
  throw new Error('A store build needs EXPO_PUBLIC_SERVER_URL, with an https:// address.');
}

export default ({ config }: ConfigContext): Partial<ExpoConfig> => ({
  ...config,
  ios: {
    ...config.ios,
    bundleIdentifier: IOS_BUNDLE_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    ...config.android,
    package: ANDROID_PACKAGE,
    googleServicesFile: GOOGLE_SERVICES_FILE,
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
      { iosUrlScheme: EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.') },
    ],
  ],
});
