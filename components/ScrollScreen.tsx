import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../helpers/theme';
import {BackButton} from './BackButton';
import {TopBar} from './TopBar';

interface Props extends PropsWithChildren {
  title: string;
  /** Shown at the end of the top bar. */
  action?: ReactNode;
}

/** A top bar with Back, above a scrolling column of sections. */
export const ScrollScreen = ({title, action, children}: Props) => {
  const insets = useSafeAreaInsets();
  return (
    <>
      <TopBar title={title} left={<BackButton />} right={action} />
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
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
