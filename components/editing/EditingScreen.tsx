import {type PropsWithChildren, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {MediaItem} from '../../domain/media';
import {useBackPress, useScreen} from '../../helpers/screen';
import {
  centerContent,
  colors,
  fillParent,
  radii,
  spacing,
} from '../../helpers/theme';
import {revealItem} from '../../store/gallery';
import {useAppDispatch} from '../../store/hooks';
import {ConfirmSheet} from '../ConfirmSheet';
import {ScreenContent} from '../ScreenContent';
import {Text} from '../Text';
import {EditingBar} from './EditingBar';
import {messages} from './messages';

interface Props extends PropsWithChildren {
  title: string;
  hasChanges: boolean;
  /** Resolves with null if the save failed, which keeps the screen open. */
  onSave(): Promise<MediaItem | null>;
}

/** A screen that ends in Save, or in Cancel with a confirmation. */
export const EditingScreen = ({title, hasChanges, onSave, children}: Props) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const {close} = useScreen();
  const [phase, setPhase] = useState<'editing' | 'confirming' | 'saving'>(
    'editing',
  );
  const isSaving = phase === 'saving';

  const requestClose = () => {
    if (isSaving) {
      return;
    }
    if (hasChanges) {
      setPhase('confirming');
    } else {
      close();
    }
  };
  useBackPress(requestClose);

  const saveAndClose = async () => {
    setPhase('saving');
    const item = await onSave();
    if (item) {
      dispatch(revealItem(item.id));
      close();
    } else {
      setPhase('editing');
    }
  };

  return (
    <>
      <ScreenContent isCovered={phase === 'confirming'}>
        <EditingBar
          title={title}
          isSaving={isSaving}
          onCancel={requestClose}
          onSave={saveAndClose}
        />
        <View style={styles.content}>
          <View
            aria-hidden={isSaving}
            // Otherwise a change of `aria-hidden` re-attaches the canvas.
            collapsable={false}
            style={[
              styles.content,
              isSaving && styles.inert,
              {paddingBottom: Math.max(insets.bottom, spacing.sm)},
            ]}>
            {children}
          </View>
          {isSaving && (
            <View style={styles.savingScrim}>
              <View role="alert" style={styles.savingLabel}>
                <Text variant="label">{formatMessage(messages.saving)}</Text>
              </View>
            </View>
          )}
        </View>
      </ScreenContent>
      {phase === 'confirming' && (
        <ConfirmSheet
          title={formatMessage(messages.discardTitle)}
          body={formatMessage(messages.discardBody)}
          confirmLabel={formatMessage(messages.discard)}
          cancelLabel={formatMessage(messages.keepEditing)}
          onConfirm={close}
          onCancel={() => setPhase('editing')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1},
  inert: {pointerEvents: 'none'},
  savingScrim: {...fillParent, ...centerContent, backgroundColor: colors.scrim},
  savingLabel: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
});
