import {useDerivedValue, withTiming} from 'react-native-reanimated';
import {TRANSITION_MS} from '../../../helpers/theme';

/** Returns a shared value that follows `target` without overshoot. */
export const useTimedValue = (target: number) =>
  useDerivedValue(() => withTiming(target, {duration: TRANSITION_MS}));
