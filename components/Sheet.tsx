import type {PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {
  type LayoutChangeEvent,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {commonMessages} from '../helpers/messages';
import {useBackPress} from '../helpers/screen';
import {
  colors,
  fillParent,
  radii,
  spacing,
  TRANSITION_MS,
} from '../helpers/theme';
import {Touchable} from './Touchable';

const DRAG_START_DISTANCE = 12;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface Props extends PropsWithChildren {
  /** The accessible name. */
  label: string;
  /** Called on a drag down, a tap outside and Android's Back. */
  onClose(): void;
  /** `clear` leaves the screen undimmed; `none` also leaves it interactive. */
  backdrop?: 'dimmed' | 'clear' | 'none';
  onLayout?(event: LayoutChangeEvent): void;
}

/** A bottom sheet. Render it, while open, as the last child of the screen's root view. */
export const Sheet = ({
  label,
  onClose,
  backdrop = 'dimmed',
  onLayout,
  children,
}: Props) => {
  const {formatMessage} = useIntl();
  const insets = useSafeAreaInsets();
  const dragY = useSharedValue(0);
  useBackPress(onClose);

  const pan = Gesture.Pan()
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(event => dragY.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onClose);
      } else {
        dragY.set(withTiming(0, {duration: TRANSITION_MS}));
      }
    });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: dragY.get()}],
  }));

  return (
    <>
      {backdrop !== 'none' && (
        <Animated.View
          entering={FadeIn.duration(TRANSITION_MS)}
          exiting={FadeOut.duration(TRANSITION_MS)}
          style={[fillParent, styles[backdrop]]}>
          <Pressable aria-hidden onPress={onClose} style={fillParent} />
        </Animated.View>
      )}
      <Animated.View
        role="dialog"
        aria-label={label}
        accessibilityViewIsModal={backdrop !== 'none'}
        onAccessibilityEscape={onClose}
        entering={SlideInDown.duration(TRANSITION_MS)}
        exiting={SlideOutDown.duration(TRANSITION_MS)}
        onLayout={onLayout}
        style={styles.anchor}>
        <GestureDetector gesture={pan}>
          <Animated.View
            style={[
              styles.sheet,
              {paddingBottom: Math.max(insets.bottom, spacing.xl)},
              dragStyle,
            ]}>
            <Touchable
              aria-label={formatMessage(commonMessages.close)}
              hitSlop={spacing.md}
              onPress={onClose}
              style={styles.handleTarget}>
              <View style={styles.handle} />
            </Touchable>
            {children}
          </Animated.View>
        </GestureDetector>
      </Animated.View>
    </>
  );
};

const styles = StyleSheet.create({
  // On Android, gesture handlers receive touches through a fully transparent view.
  clear: {backgroundColor: '#00000001'},
  dimmed: {backgroundColor: colors.scrim},
  anchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '92%',
    alignItems: 'center',
  },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    paddingHorizontal: spacing.screenMargin,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  handleTarget: {alignSelf: 'center', padding: spacing.sm},
  handle: {
    width: 36,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
});
