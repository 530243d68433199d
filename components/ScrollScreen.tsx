import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../helpers/theme';
import {BackButton} from './BackButton';
import {TopBar} from './TopBar';

/** A top bar with Back, above a scrolling column of sections. */
export const ScrollScreen = ({
  title,
  children,
}: PropsWithChildren<{title: string}>) => {
  const insets = useSafeAreaInsets();
  return (
    <>
      <TopBar title={title} left={<BackButton />} />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom + spacing.xl},
        ]}>
        {children}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
  },
});
