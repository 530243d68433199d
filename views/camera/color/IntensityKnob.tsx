import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  clampPercent,
  getKnobTurn,
  INTENSITY_STEP,
  reachesIntensityStep,
} from '../../../domain/colorControls';
import {useServices} from '../../../helpers/services';
import {messages} from '../messages';
import type {ColorControlProps} from './colorControlProps';
import {KnobFace} from './KnobFace';

/** Angles are unstable near the center, so a drag that starts there is read as a straight line. */
const CENTER_RADIUS = 20;
const INTENSITY_PER_POINT = 0.6;

export const IntensityKnob = ({
  size,
  color,
  liveColor,
  onCommit,
}: ColorControlProps) => {
  const {formatMessage} = useIntl();
  const {triggerTick} = useServices().haptics;
  const intensity = useDerivedValue(() => liveColor.get().moodIntensity);
  const exactIntensity = useSharedValue(0);
  const lastOffset = useSharedValue({x: 0, y: 0});
  const isRotary = useSharedValue(true);

  const pan = Gesture.Pan()
    .withTestId('intensity-knob')
    .minDistance(0)
    .onBegin(({x, y}) => {
      const offset = {x: x - size / 2, y: y - size / 2};
      lastOffset.set(offset);
      isRotary.set(Math.hypot(offset.x, offset.y) > CENTER_RADIUS);
      exactIntensity.set(liveColor.get().moodIntensity);
    })
    .onUpdate(({x, y}) => {
      const start = lastOffset.get();
      const end = {x: x - size / 2, y: y - size / 2};
      const change = isRotary.get()
        ? getKnobTurn(start, end)
        : (end.x - start.x + start.y - end.y) * INTENSITY_PER_POINT;
      lastOffset.set(end);
      exactIntensity.set(clampPercent(exactIntensity.get() + change));

      const previousColor = liveColor.get();
      const moodIntensity = Math.round(exactIntensity.get());
      if (moodIntensity !== previousColor.moodIntensity) {
        liveColor.set({...previousColor, moodIntensity});
        if (reachesIntensityStep(previousColor.moodIntensity, moodIntensity)) {
          scheduleOnRN(triggerTick);
        }
      }
    })
    .onEnd(() => scheduleOnRN(onCommit, liveColor.get()));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={formatMessage(messages.intensity)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={color.moodIntensity}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent: {actionName}}) => {
          const step =
            actionName === 'increment' ? INTENSITY_STEP : -INTENSITY_STEP;
          onCommit({
            ...color,
            moodIntensity: clampPercent(color.moodIntensity + step),
          });
        }}
        style={[styles.knob, {width: size, height: size}]}>
        <KnobFace
          size={size}
          intensity={intensity}
          initialIntensity={color.moodIntensity}
        />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  knob: {alignSelf: 'center'},
});
