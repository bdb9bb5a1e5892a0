// Tests assert formatted dates.
process.env.TZ = 'UTC';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/react-native-skia',
  '@litertjs',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  // Loads CanvasKit, so that Skia's imperative API draws real pixels.
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
  transform: {
    '\\.(ttf|tflite)$': '<rootDir>/test/jest/dataUriTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};
