module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/native/*.test.ts'],
  testTimeout: 120_000,
};
