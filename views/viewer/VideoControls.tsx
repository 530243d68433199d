import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {mediaMessages} from '../../components/media/messages';
import {spacing} from '../../helpers/theme';
import {CAPTION_HEIGHT} from './chromeLayout';
import {Scrubber} from './Scrubber';
import type {VideoPlayback} from './useVideoPlayback';

interface Props {
  durationMs: number;
  playback: VideoPlayback;
}

export const VideoControls = ({durationMs, playback}: Props) => {
  const {formatMessage} = useIntl();
  const {isPlaying, togglePlayback} = playback;
  return (
    <View style={styles.controls}>
      <IconButton
        icon={isPlaying ? 'pauseFilled' : 'playFilled'}
        label={formatMessage(
          isPlaying ? mediaMessages.pause : mediaMessages.play,
        )}
        onPress={togglePlayback}
      />
      <Scrubber durationMs={durationMs} playback={playback} />
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    height: CAPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.screenMargin,
  },
});
