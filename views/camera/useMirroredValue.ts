import {useState} from 'react';
import {type DerivedValue, useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

/** Copies a shared value into React state for a readout. Call it in a leaf: it renders the caller on each change. */
export const useMirroredValue = <Value>(
  sharedValue: DerivedValue<Value>,
  initialValue: Value,
): Value => {
  const [value, setValue] = useState(initialValue);
  useAnimatedReaction(
    () => sharedValue.get(),
    current => scheduleOnRN(setValue, current),
  );
  return value;
};
