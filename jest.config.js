import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const SCRIPTS = '\\.[jt]sx?$';

function screenTests(platform, preset) {
  const [transformer, babelOptions] = preset.transform[SCRIPTS];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.js'],
    transform: {
      [SCRIPTS]: [
        transformer,
        {
          caller: babelOptions.caller,
          configFile: './app/babel.config.js',
          // Metro handles import() in the app; Jest needs it compiled.
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
  };
}

export default {
  projects: [screenTests('ios', iosPreset), screenTests('android', androidPreset)],
  // The first test of a run also waits for Babel to compile React Native.
  testTimeout: 180_000,
};
