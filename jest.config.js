const ES_MODULE_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@shopify',
  '@ant-design',
  'expo.*',
  'uilib-native',
  'react-intl',
  '@formatjs',
  'intl-messageformat',
  'immer',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.tsx'],
  testMatch: ['**/*.test.{ts,tsx}'],
  // These have their own runners: `npm run test:server` and `npm run test:native`.
  testPathIgnorePatterns: [
    '/node_modules/',
    '<rootDir>/server/',
    '<rootDir>/test/native/',
  ],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  testTimeout: 60_000,
};
