module.exports = {
  assets: ['assets/fonts', 'node_modules/@ant-design/icons-react-native/fonts'],
  dependencies: {
    // Backs react-native-ui-lib's text measurement, which Sixprime does not call.
    'wix-react-native-text-size': {platforms: {android: null, ios: null}},
  },
};
