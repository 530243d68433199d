import {useState} from 'react';
import {useIntl} from 'react-intl';
import {type AccessibilityActionEvent, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {SliderTrack} from '../../components/SliderTrack';
import {Text} from '../../components/Text';
import {clamp} from '../../domain/geometry';
import {formatDuration} from '../../helpers/format';
import {MIN_TARGET_SIZE, spacing} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {messages} from './messages';
import type {VideoPlayback} from './useVideoPlayback';

const THUMB_SIZE = 14;
const ACCESSIBILITY_STEP_COUNT = 10;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface Props {
  durationMs: number;
  playback: VideoPlayback;
}

/** The track moves on the UI thread. React renders only when the displayed second changes. */
export const Scrubber = ({durationMs, playback}: Props) => {
  const {formatMessage} = useIntl();
  const {positionMs, seekTo, setIsScrubbing} = playback;
  const {size, onLayout} = useLayoutSize();
  const trackWidth = size?.width ?? 1;
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const elapsedText = formatDuration(elapsedSeconds * 1000);
  const durationText = formatDuration(durationMs);

  useAnimatedReaction(
    () => Math.floor(positionMs.get() / 1000),
    (seconds, previousSeconds) => {
      if (seconds !== previousSeconds) {
        scheduleOnRN(setElapsedSeconds, seconds);
      }
    },
  );

  const scrubTo = ({x}: {x: number}) => {
    'worklet';
    const targetMs = clamp(x / trackWidth, 0, 1) * durationMs;
    positionMs.set(targetMs);
    scheduleOnRN(seekTo, targetMs);
  };
  const pan = Gesture.Pan()
    .withTestId('scrubber-pan')
    .minDistance(0)
    .onBegin(event => {
      scheduleOnRN(setIsScrubbing, true);
      scrubTo(event);
    })
    .onUpdate(scrubTo)
    .onFinalize(() => scheduleOnRN(setIsScrubbing, false));

  const stepPosition = ({nativeEvent}: AccessibilityActionEvent) => {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const stepMs = (direction * durationMs) / ACCESSIBILITY_STEP_COUNT;
    const targetMs = clamp(positionMs.get() + stepMs, 0, durationMs);
    positionMs.set(targetMs);
    seekTo(targetMs);
  };

  return (
    <View style={styles.scrubber}>
      <Text aria-hidden variant="numberSmall">
        {elapsedText}
      </Text>
      <GestureDetector gesture={pan}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={formatMessage(messages.playbackPosition)}
          aria-valuetext={formatMessage(messages.playbackValue, {
            position: elapsedText,
            duration: durationText,
          })}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepPosition}
          onLayout={onLayout}
          style={styles.target}>
          <SliderTrack
            value={positionMs}
            max={Math.max(1, durationMs)}
            thumbSize={THUMB_SIZE}
          />
        </View>
      </GestureDetector>
      <Text aria-hidden variant="numberSmall" color="textSecondary">
        {durationText}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  scrubber: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
  },
  target: {flex: 1, height: MIN_TARGET_SIZE, justifyContent: 'center'},
});
