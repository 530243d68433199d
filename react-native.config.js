module.exports = {
  assets: ['assets/fonts', 'node_modules/@ant-design/icons-react-native/fonts'],
};
