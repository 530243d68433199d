import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import type {MediaType} from '../../../domain/media';
import {MIN_TARGET_SIZE, spacing} from '../../../helpers/theme';
import {messages} from '../messages';

const MODES: MediaType[] = ['photo', 'video'];

interface Props {
  selectedMode: MediaType;
  isDisabled: boolean;
  onSelect(mode: MediaType): void;
}

export const ModeSwitch = ({selectedMode, isDisabled, onSelect}: Props) => {
  const {formatMessage} = useIntl();
  return (
    <View role="tablist" style={styles.row}>
      {MODES.map(mode => (
        <Touchable
          key={mode}
          role="tab"
          aria-label={formatMessage(messages[mode])}
          aria-selected={mode === selectedMode}
          disabled={isDisabled}
          onPress={() => onSelect(mode)}
          style={styles.tab}>
          <Text
            variant="overline"
            color={mode === selectedMode ? 'accent' : 'textSecondary'}
            style={styles.label}>
            {formatMessage(messages[mode])}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center'},
  tab: {
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  label: {fontSize: 13},
});
