const {readFileSync} = require('node:fs');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

// react-native-ui-lib optionally requires this CSS parser, for SVG files that
// Sixprime never loads. It would add 0.5 MB of bytecode.
const SVG_CSS_PATTERN = /node_modules[/\\]react-native-svg[/\\]css[/\\]/;

module.exports = mergeConfig(defaultConfig, {
  // Metro's own cache key ignores Babel's configuration.
  cacheVersion: readFileSync(require.resolve('./babel.config'), 'utf8'),
  resolver: {blockList: [defaultConfig.resolver.blockList, SVG_CSS_PATTERN]},
});
