import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {GuideCorners} from '../../../components/GuideCorners';
import {useServices} from '../../../helpers/services';
import {colors, fillParent} from '../../../helpers/theme';
import {useAppSelector} from '../../../store/hooks';
import {selectSettings} from '../../../store/settings';
import {useTimedValue} from './useTimedValue';

const FADE_COLORS = [colors.scrim, colors.transparent];

const Grid = () => (
  <View testID="grid" style={styles.grid}>
    <View style={styles.middleColumn} />
    <View style={styles.middleRow} />
  </View>
);

interface Props {
  /** The guide's width and height, as a fraction of the viewfinder's. */
  sizeFraction: number;
}

/** The focal crop. Only its surround is dimmed, so the inside shows the colors that are saved. */
export const Guide = ({sizeFraction}: Props) => {
  const {Gradient} = useServices();
  const hasGrid = useAppSelector(state => selectSettings(state).grid);
  const percent = useTimedValue(sizeFraction * 100);
  const heightStyle = useAnimatedStyle(() => ({
    height: `${percent.get()}%`,
  }));
  const widthStyle = useAnimatedStyle(() => ({
    width: `${percent.get()}%`,
  }));

  return (
    <View style={styles.overlay}>
      <View style={styles.surround}>
        <Gradient colors={FADE_COLORS} style={styles.fade} />
      </View>
      <Animated.View style={[styles.middle, heightStyle]}>
        <View style={styles.surround} />
        <Animated.View testID="guide" style={widthStyle}>
          {hasGrid && <Grid />}
          <View style={styles.outline} />
          <GuideCorners />
        </Animated.View>
        <View style={styles.surround} />
      </Animated.View>
      <View style={styles.surround}>
        <Gradient colors={[...FADE_COLORS].reverse()} style={styles.fade} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {...fillParent, pointerEvents: 'none'},
  middle: {flexDirection: 'row'},
  surround: {flex: 1, backgroundColor: colors.scrim},
  fade: {...fillParent, opacity: 0.5},
  outline: {
    ...fillParent,
    borderWidth: 1,
    borderColor: colors.text,
    opacity: 0.5,
  },
  grid: {...fillParent, opacity: 0.45},
  middleColumn: {
    ...fillParent,
    left: '33.33%',
    right: '33.33%',
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.text,
  },
  middleRow: {
    ...fillParent,
    top: '33.33%',
    bottom: '33.33%',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.text,
  },
});
