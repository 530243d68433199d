const baseConfig = require('../../jest.config');

module.exports = {
  ...baseConfig,
  rootDir: '../..',
  testMatch: ['<rootDir>/test/photos/*.check.ts'],
  testTimeout: 10 * 60_000,
};
