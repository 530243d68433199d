const {readFileSync} = require('node:fs');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's own cache key ignores Babel's configuration.
  cacheVersion: readFileSync(require.resolve('./babel.config'), 'utf8'),
});
