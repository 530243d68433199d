const PHONE_PLATFORMS = ['android', 'ios'];

// Both settings shrink the Hermes bytecode.
const PHONE_CONFIG = {
  // Expo's CLI selects this profile itself; React Native's does not. It keeps
  // the classes and async functions that Hermes runs natively.
  presets: [
    ['babel-preset-expo', {unstable_transformProfile: 'hermes-stable'}],
  ],
  // react-native-navigation imports all of lodash for one function.
  plugins: [['transform-imports', {lodash: {transform: 'lodash/${member}'}}]],
};

module.exports = api =>
  api.caller(caller => PHONE_PLATFORMS.includes(caller?.platform))
    ? PHONE_CONFIG
    : {presets: ['babel-preset-expo']};
