const { BRAND_COLOR } = require('@lukluk/domain/branding/colors');
const { APP_ID, LINKED_PATHS } = require('@lukluk/domain/sharing/appLinks');
const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');
const { version } = require('./package.json');
const english = require('./assets/locales/en.json');

const { PUBLIC_URL, SERVER_PORT, SENTRY_DSN, APP_STORE_URL, BUILD } = process.env;

// The stores take only a build whose number is higher than the last.
const buildNumber = [...version.split('.'), BUILD || 0].reduce(
  (sum, part) => sum * 100 + Number(part),
  0,
);

// Phones hand a web address to an app only over HTTPS.
const linkedHost = PUBLIC_URL?.startsWith('https:') ? new URL(PUBLIC_URL).hostname : undefined;

function refusePlainHttp(config) {
  if (PUBLIC_URL && !linkedHost) {
    throw new Error('PUBLIC_URL must begin with https: an installed app may not use plain HTTP.');
  }
  return config;
}

/** As a plugin it runs only for a native project, and leaves the web build alone. */
const withHttpsOnly = (config) =>
  withInfoPlist(withAndroidManifest(config, refusePlainHttp), refusePlainHttp);

module.exports = {
  name: 'Lukluk',
  slug: 'lukluk',
  scheme: 'lukluk',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: './assets/locales/en.json', fr: './assets/locales/fr.json' },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    appStoreUrl: APP_STORE_URL || 'https://apps.apple.com/',
    supportsTablet: true,
    associatedDomains: linkedHost && [`applinks:${linkedHost}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APP_ID}`,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    intentFilters: linkedHost && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: LINKED_PATHS.map((pathPrefix) => ({ scheme: 'https', host: linkedHost, pathPrefix })),
      },
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    withHttpsOnly,
    // Without it, an app built with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 140, backgroundColor: BRAND_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-image-picker',
      {
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: english.ios.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
  extra: { serverUrl: PUBLIC_URL, serverPort: SERVER_PORT, sentryDsn: SENTRY_DSN },
};
