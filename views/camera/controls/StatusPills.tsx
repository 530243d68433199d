import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useUnlockTimeLeft} from '../../../components/unlock/useUnlockTimeLeft';
import {formatTimer} from '../../../helpers/format';
import {colors, MIN_TARGET_SIZE, radii, spacing} from '../../../helpers/theme';
import {useNowMs} from '../../../helpers/useNowMs';
import {useAppSelector} from '../../../store/hooks';
import {selectRecordingStartedAtMs} from '../../../store/recording';
import {messages} from '../messages';

export const RecordingTimer = () => {
  const {formatMessage} = useIntl();
  const nowMs = useNowMs();
  const startedAtMs = useAppSelector(selectRecordingStartedAtMs);
  const time = formatTimer(nowMs - (startedAtMs ?? nowMs));
  return (
    <View
      accessible
      role="timer"
      aria-label={formatMessage(messages.recordingTime, {time})}
      style={[styles.pill, styles.recordingPill]}>
      <View style={styles.dot} />
      <Text variant="number" color="chrome">
        {time}
      </Text>
    </View>
  );
};

export const UnlockPill = ({onPress}: {onPress(): void}) => {
  const {formatMessage} = useIntl();
  const time = useUnlockTimeLeft();
  return (
    <Touchable
      aria-label={formatMessage(messages.unlockTimeLeft, {time})}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.pill, styles.unlockPill]}>
        <Icon name="unlock" size={14} color="accent" />
        <Text variant="numberSmall" color="accent">
          {time}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {minHeight: MIN_TARGET_SIZE, justifyContent: 'center'},
  pill: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
  },
  recordingPill: {backgroundColor: colors.danger},
  unlockPill: {backgroundColor: colors.accentTint},
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.chrome,
  },
});
