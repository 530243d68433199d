import {StyleSheet, View} from 'react-native';
import {type DerivedValue, useDerivedValue} from 'react-native-reanimated';
import {spacing} from '../../helpers/theme';
import {LiveText} from '../LiveText';
import {Text} from '../Text';

interface Props {
  label: string;
  liveValue: DerivedValue<number>;
}

/** The name and the value of the `Slider` below it. */
export const SliderHeader = ({label, liveValue}: Props) => {
  const text = useDerivedValue(() => String(liveValue.get()));
  return (
    <View aria-hidden style={styles.header}>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <LiveText text={text} variant="numberSmall" style={styles.value} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: spacing.screenMargin,
  },
  value: {width: 48, textAlign: 'right'},
});
