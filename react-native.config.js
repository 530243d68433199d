const UNLINKED = {platforms: {android: null, ios: null}};

module.exports = {
  assets: ['assets/fonts', 'node_modules/@ant-design/icons-react-native/fonts'],
  // These back parts of react-native-ui-lib that Sixprime does not use.
  dependencies: {
    'uilib-native': UNLINKED,
    'wix-react-native-text-size': UNLINKED,
  },
};
