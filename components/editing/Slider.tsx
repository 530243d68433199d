import type {PropsWithChildren} from 'react';
import {type AccessibilityActionEvent, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {type DerivedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {clamp} from '../../domain/geometry';
import {useServices} from '../../helpers/services';
import {MIN_TARGET_SIZE, spacing} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';

export interface SliderProps {
  /** The accessible name. */
  label: string;
  value: number;
  /** Follows `onDrag`. */
  liveValue: DerivedValue<number>;
  min: number;
  max: number;
  /** The value that a double tap restores. */
  defaultValue: number;
  /** The change of one accessibility action. */
  step: number;
  /** A worklet, called with each integer that a drag passes. */
  onDrag(value: number): void;
  /** Called on release. */
  onChange(value: number): void;
}

const DRAG_START_DISTANCE = 4;
const TAP_MAX_DISTANCE = 12;
const DOUBLE_TAP_MAX_DELAY_MS = 250;

/** Keeps a thumb at either end inside the touch target. */
const SLIDER_INSET = spacing.screenMargin;

const ACCESSIBILITY_ACTIONS = [
  {name: 'increment'},
  {name: 'decrement'},
  {name: 'activate'},
];

/** The gestures and accessibility of an integer slider. `children` draw its track. */
export const Slider = ({
  label,
  value,
  liveValue,
  min,
  max,
  defaultValue,
  step,
  onDrag,
  onChange,
  children,
}: PropsWithChildren<SliderProps>) => {
  const {triggerTick} = useServices().haptics;
  const {size: trackSize, onLayout} = useLayoutSize();
  const unitsPerPoint = trackSize ? (max - min) / trackSize.width : 0;
  const startValue = useSharedValue(0);
  const draggedValue = useSharedValue(0);

  const getValueAt = (origin: number, offsetX: number) => {
    'worklet';
    // Adding 0 turns −0 into 0.
    return clamp(Math.round(origin + offsetX * unitsPerPoint), min, max) + 0;
  };

  // A drag is relative, so that touching the track never makes the value jump.
  const pan = Gesture.Pan()
    .withTestId('slider-pan')
    .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .onStart(() => {
      startValue.set(liveValue.get());
      draggedValue.set(liveValue.get());
    })
    .onUpdate(event => {
      const previousValue = draggedValue.get();
      const nextValue = getValueAt(startValue.get(), event.translationX);
      if (nextValue === previousValue) {
        return;
      }
      if (previousValue !== 0 && previousValue * nextValue <= 0) {
        scheduleOnRN(triggerTick);
      }
      draggedValue.set(nextValue);
      onDrag(nextValue);
    })
    .onEnd(() => scheduleOnRN(onChange, draggedValue.get()));
  const doubleTap = Gesture.Tap()
    .withTestId('slider-double-tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
    .onStart(() => {
      scheduleOnRN(triggerTick);
      scheduleOnRN(onChange, defaultValue);
    });
  const tap = Gesture.Tap()
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart(event =>
      scheduleOnRN(onChange, getValueAt(min, event.x - SLIDER_INSET)),
    );

  const handleAction = ({
    nativeEvent: {actionName},
  }: AccessibilityActionEvent) => {
    const change = actionName === 'increment' ? step : -step;
    onChange(
      actionName === 'activate'
        ? defaultValue
        : clamp(value + change, min, max),
    );
  };

  return (
    <GestureDetector
      gesture={Gesture.Race(pan, Gesture.Exclusive(doubleTap, tap))}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={String(value)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAction}
        style={styles.target}>
        <View onLayout={onLayout} style={styles.track}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  target: {height: MIN_TARGET_SIZE, paddingHorizontal: SLIDER_INSET},
  track: {flex: 1, justifyContent: 'center', pointerEvents: 'none'},
});
