import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Touchable} from '../../../components/Touchable';
import type {MediaType} from '../../../domain/media';
import {
  centerContent,
  colors,
  radii,
  TRANSITION_MS,
} from '../../../helpers/theme';
import {messages} from '../messages';
import type {Shutter} from '../useShutter';

const DISC_SIZE = 62;
const STOP_SCALE = 0.5;
const STOP_CORNER_RADIUS = 14;

interface Props {
  mode: MediaType;
  shutter: Shutter;
}

export const ShutterButton = ({mode, shutter}: Props) => {
  const {formatMessage} = useIntl();
  const {isRecording} = shutter;
  const discStyle = useAnimatedStyle(() => {
    const timing = {duration: TRANSITION_MS};
    return {
      borderRadius: withTiming(
        isRecording ? STOP_CORNER_RADIUS : DISC_SIZE / 2,
        timing,
      ),
      transform: [{scale: withTiming(isRecording ? STOP_SCALE : 1, timing)}],
    };
  });
  const videoLabel = isRecording
    ? messages.stopRecording
    : messages.startRecording;

  return (
    <Touchable
      aria-label={formatMessage(
        mode === 'photo' ? messages.takePhoto : videoLabel,
      )}
      disabled={shutter.isDisabled}
      onPress={shutter.press}
      style={styles.ring}>
      <Animated.View
        style={[styles.disc, mode === 'video' && styles.videoDisc, discStyle]}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  ring: {
    ...centerContent,
    width: 76,
    height: 76,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.text,
  },
  disc: {width: DISC_SIZE, height: DISC_SIZE, backgroundColor: colors.text},
  videoDisc: {backgroundColor: colors.danger},
});
