import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {mediaMessages} from '../../components/media/messages';
import {TopBar} from '../../components/TopBar';
import {useScreen} from '../../helpers/screen';
import {colors, spacing, TRANSITION_MS} from '../../helpers/theme';
import {messages} from './messages';

const FADE_IN = FadeIn.duration(TRANSITION_MS);

interface Props {
  position: number;
  count: number;
  onResume(): void;
}

export const PauseControls = ({position, count, onResume}: Props) => {
  const {formatMessage} = useIntl();
  const insets = useSafeAreaInsets();
  const {close} = useScreen();
  return (
    <>
      <Animated.View entering={FADE_IN} style={styles.topBar}>
        <TopBar
          title={formatMessage(messages.paused)}
          subtitle={formatMessage(mediaMessages.position, {position, count})}
          left={
            <IconButton
              icon="close"
              label={formatMessage(messages.exit)}
              onPress={close}
            />
          }
        />
      </Animated.View>
      <Animated.View
        entering={FADE_IN}
        style={[styles.resume, {bottom: insets.bottom + spacing.xl}]}>
        <Button
          icon="playFilled"
          label={formatMessage(messages.resume)}
          onPress={onResume}
        />
      </Animated.View>
    </>
  );
};

const styles = StyleSheet.create({
  topBar: {backgroundColor: colors.overlay},
  resume: {position: 'absolute', alignSelf: 'center'},
});
