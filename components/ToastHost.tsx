import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  colors,
  radii,
  spacing,
  TOP_BAR_HEIGHT,
  TRANSITION_MS,
} from '../helpers/theme';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {dismissToast, selectCurrentToast} from '../store/toasts';
import {Text} from './Text';

const TOAST_DURATION_MS = 3500;

export const ToastHost = () => {
  const {formatMessage} = useIntl();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectCurrentToast);
  const toastId = toast?.id;
  const text = toast ? formatMessage(toast.message, toast.values) : '';

  useEffect(() => {
    if (toastId === undefined) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(text);
    // Not cleared on unmount, or each change of screen would restart the toast's duration.
    setTimeout(() => dispatch(dismissToast(toastId)), TOAST_DURATION_MS);
  }, [dispatch, toastId, text]);

  return toast ? (
    <View
      style={[styles.anchor, {top: insets.top + TOP_BAR_HEIGHT + spacing.sm}]}>
      <Animated.View
        key={toast.id}
        entering={FadeIn.duration(TRANSITION_MS)}
        style={styles.toast}>
        <Text variant="label" style={styles.text}>
          {text}
        </Text>
      </Animated.View>
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.raised,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  text: {textAlign: 'center'},
});
