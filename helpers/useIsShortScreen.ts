import {useSafeAreaFrame} from 'react-native-safe-area-context';

const SHORT_SCREEN_HEIGHT = 700;

export const useIsShortScreen = (): boolean =>
  useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
