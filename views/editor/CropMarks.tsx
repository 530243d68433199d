import {StyleSheet, View} from 'react-native';
import {GuideCorners} from '../../components/GuideCorners';
import {centerContent, colors, fillParent} from '../../helpers/theme';

const HANDLE_THICKNESS = 2.5;
const HANDLE_LENGTH = 20;
const LINE_COLOR = 'rgba(255, 255, 255, 0.55)';

/** The outline, thirds and handles of a crop frame that fills the parent view. */
export const CropMarks = () => (
  <>
    <View style={styles.outline} />
    <View style={styles.middleColumn} />
    <View style={styles.middleRow} />
    <View style={styles.handles}>
      <GuideCorners armLength={HANDLE_LENGTH} />
      <View style={[styles.horizontalHandle, styles.top]} />
      <View style={[styles.horizontalHandle, styles.bottom]} />
      <View style={[styles.verticalHandle, styles.left]} />
      <View style={[styles.verticalHandle, styles.right]} />
    </View>
  </>
);

const line = {...fillParent, borderColor: LINE_COLOR};
const handle = {position: 'absolute', backgroundColor: colors.text} as const;

const styles = StyleSheet.create({
  outline: {...line, borderWidth: 1},
  middleColumn: {
    ...line,
    left: '33.33%',
    right: '33.33%',
    borderLeftWidth: 0.5,
    borderRightWidth: 0.5,
  },
  middleRow: {
    ...line,
    top: '33.33%',
    bottom: '33.33%',
    borderTopWidth: 0.5,
    borderBottomWidth: 0.5,
  },
  handles: {...fillParent, ...centerContent, margin: -HANDLE_THICKNESS + 0.5},
  horizontalHandle: {
    ...handle,
    width: HANDLE_LENGTH,
    maxWidth: '12%',
    height: HANDLE_THICKNESS,
  },
  verticalHandle: {
    ...handle,
    width: HANDLE_THICKNESS,
    height: HANDLE_LENGTH,
    maxHeight: '12%',
  },
  top: {top: 0},
  bottom: {bottom: 0},
  left: {left: 0},
  right: {right: 0},
});
