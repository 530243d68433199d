import {createContext, use, useEffect, useEffectEvent} from 'react';
import {useServices} from './services';

export interface ScreenHandle {
  /** False while another screen covers this one. */
  isVisible: boolean;
  /** Removes this screen from the stack. */
  close(): void;
}

export const ScreenContext = createContext<ScreenHandle | null>(null);

export const useScreen = (): ScreenHandle => {
  const screen = use(ScreenContext);
  if (!screen) {
    throw new Error('useScreen requires a ScreenContext provider');
  }
  return screen;
};

/** While `isEnabled` and the screen is visible, Android's Back calls `onBackPress` and does not pop. */
export const useBackPress = (onBackPress: () => void, isEnabled = true) => {
  const {navigator} = useServices();
  const {isVisible} = useScreen();
  const consumeBackPress = useEffectEvent(() => {
    if (isVisible) {
      onBackPress();
    }
    return isVisible;
  });

  useEffect(
    () =>
      isEnabled
        ? navigator.subscribeToBackPress(() => consumeBackPress())
        : undefined,
    [navigator, isEnabled],
  );
};
