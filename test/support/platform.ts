import {Platform} from 'react-native';

/** Jest's preset reports iOS. Call `jest.restoreAllMocks()` after the test. */
export const simulateAndroid = (apiLevel = 36) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
};
