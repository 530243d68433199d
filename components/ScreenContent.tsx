import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

/** The part of a screen behind its sheets. Android has no modal view, so this hides it from TalkBack. */
export const ScreenContent = ({
  isCovered,
  children,
}: PropsWithChildren<{isCovered: boolean}>) => (
  // If it were collapsable, a change of `aria-hidden` would re-attach a camera preview or a canvas.
  <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
    {children}
  </View>
);

const styles = StyleSheet.create({content: {flex: 1}});
