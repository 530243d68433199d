import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {Text} from '../../components/Text';
import type {Rect} from '../../domain/geometry';
import {getRectStyle} from '../../helpers/rectStyle';
import {colors, radii, spacing} from '../../helpers/theme';
import {messages} from './messages';

interface Props {
  photoRect: Rect;
  /** True while the photo is held. */
  isComparing: SharedValue<boolean>;
}

const HOLD_DURATION_MS = 150;
const HOLD_MAX_DISTANCE = 100;

export const CompareArea = ({photoRect, isComparing}: Props) => {
  const {formatMessage} = useIntl();
  const hold = Gesture.LongPress()
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(HOLD_MAX_DISTANCE)
    .onStart(() => isComparing.set(true))
    .onFinalize(() => isComparing.set(false));
  const badgeStyle = useAnimatedStyle(() => ({
    opacity: isComparing.get() ? 1 : 0,
  }));

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="img"
        aria-label={formatMessage(messages.photo)}
        accessibilityHint={formatMessage(messages.compareHint)}
        style={[getRectStyle(photoRect), styles.area]}>
        <Animated.View style={[styles.badge, badgeStyle]}>
          <Text variant="overline" numberOfLines={1}>
            {formatMessage(messages.original)}
          </Text>
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  area: {alignItems: 'center'},
  badge: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.sheet,
  },
});
