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
  ],
  testMatch: ['**/*.test.{ts,tsx}'],
  // These directories have their own runners: see the scripts in package.json.
  testPathIgnorePatterns: [
    '/node_modules/',
    '<rootDir>/server/',
    '<rootDir>/test/browser/',
  ],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  testTimeout: 60_000,
};
