import {StyleSheet, View} from 'react-native';
import {colors, fillParent} from '../helpers/theme';

const THICKNESS = 2.5;

const CORNER_STYLES = [
  {top: 0, left: 0, borderTopWidth: THICKNESS, borderLeftWidth: THICKNESS},
  {top: 0, right: 0, borderTopWidth: THICKNESS, borderRightWidth: THICKNESS},
  {
    bottom: 0,
    left: 0,
    borderBottomWidth: THICKNESS,
    borderLeftWidth: THICKNESS,
  },
  {
    bottom: 0,
    right: 0,
    borderBottomWidth: THICKNESS,
    borderRightWidth: THICKNESS,
  },
];

interface Props {
  color?: keyof typeof colors;
  armLength?: number;
}

/** The brand mark: four corners at the edges of the parent view. */
export const GuideCorners = ({color = 'text', armLength = 18}: Props) => (
  <View style={styles.frame}>
    {CORNER_STYLES.map((cornerStyle, index) => (
      <View
        key={index}
        style={[
          styles.corner,
          cornerStyle,
          {width: armLength, height: armLength, borderColor: colors[color]},
        ]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  frame: {...fillParent, pointerEvents: 'none'},
  corner: {position: 'absolute'},
});
