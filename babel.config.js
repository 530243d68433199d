const PHONE_PLATFORMS = ['android', 'ios'];

// Expo's CLI selects this profile itself; React Native's does not. It keeps the
// classes and async functions that Hermes runs natively, which shrinks the bytecode.
const HERMES_PRESET = [
  'babel-preset-expo',
  {unstable_transformProfile: 'hermes-stable'},
];

module.exports = api => ({
  presets: [
    api.caller(caller => PHONE_PLATFORMS.includes(caller?.platform))
      ? HERMES_PRESET
      : 'babel-preset-expo',
  ],
});
