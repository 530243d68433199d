import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {mediaMessages} from '../../components/media/messages';
import {TopBar} from '../../components/TopBar';
import {useScreen} from '../../helpers/screen';
import {colors, fillParent, spacing, TRANSITION_MS} from '../../helpers/theme';
import {messages} from './messages';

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
    <Animated.View
      entering={FadeIn.duration(TRANSITION_MS)}
      style={styles.controls}>
      <View style={styles.topBar}>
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
      </View>
      <Button
        icon="playFilled"
        label={formatMessage(messages.resume)}
        onPress={onResume}
        style={[styles.resume, {marginBottom: insets.bottom + spacing.xl}]}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  controls: {
    ...fillParent,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  topBar: {backgroundColor: colors.overlay},
  resume: {alignSelf: 'center'},
});
