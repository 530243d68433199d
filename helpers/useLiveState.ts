import {useState} from 'react';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';

export interface LiveState<Value> {
  /** What React renders. It changes when a gesture ends. */
  value: Value;
  /** Equals `value`, except while a gesture writes to it. */
  liveValue: SharedValue<Value>;
  setValue(value: Value): void;
}

export const useLiveState = <Value>(initialValue: Value): LiveState<Value> => {
  const [value, setRenderedValue] = useState(initialValue);
  const liveValue = useSharedValue(initialValue);
  const setValue = (nextValue: Value) => {
    liveValue.set(nextValue);
    setRenderedValue(nextValue);
  };
  return {value, liveValue, setValue};
};
