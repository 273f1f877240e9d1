const { BRAND_COLOR } = require('@lukluk/domain/branding/colors');
const { version } = require('./package.json');
const english = require('./assets/locales/en.json');

const { PUBLIC_URL, SERVER_PORT, SENTRY_DSN, APP_STORE_URL } = process.env;

const APP_ID = 'vu.lukluk.app';
const LINKED_PATHS = ['/shops', '/products', '/deals', '/quotes', '/comparisons', '/business'];

// Phones hand a web address to an app only over HTTPS.
const linkedHost = PUBLIC_URL?.startsWith('https:') ? new URL(PUBLIC_URL).hostname : undefined;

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
    appStoreUrl: APP_STORE_URL || 'https://apps.apple.com/',
    supportsTablet: true,
    associatedDomains: linkedHost && [`applinks:${linkedHost}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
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
