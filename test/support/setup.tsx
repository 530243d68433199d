import {setUpTests} from 'react-native-reanimated';

setUpTests();

// ApplicationMock calls remx's deprecated `connect`, which logs a warning.
jest.mock('remx', () => {
  const remx = jest.requireActual('remx');
  return {...remx, connect: () => remx.observer};
});

jest.mock('expo-image', () => {
  const {View} = jest.requireActual('react-native');
  return {
    Image: Object.assign(props => <View {...props} />, {
      prefetch: async () => true,
    }),
  };
});
