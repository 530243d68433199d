import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {EditingScreen} from '../../components/editing/EditingScreen';
import {ScreenContent} from '../../components/ScreenContent';
import {SegmentedControl} from '../../components/SegmentedControl';
import {UnlockSheet} from '../../components/unlock/UnlockSheet';
import {
  applyLensChoice,
  createEditDraft,
  hasEditChanges,
  type LensChoice,
} from '../../domain/editDraft';
import {useLiveState} from '../../helpers/useLiveState';
import type {PreviewImage} from '../../services/photoRenderer';
import type {EditorTab} from '../../services/screens';
import {useAppDispatch} from '../../store/hooks';
import {saveEdit} from '../../store/library/editThunks';
import type {EditorSource} from '../../store/library/selectors';
import {AdjustPanel} from './AdjustPanel';
import {CropPanel} from './CropPanel';
import {LensPanel} from './LensPanel';
import {LensUnavailable} from './LensUnavailable';
import {messages} from './messages';
import {PhotoStage} from './PhotoStage';

interface Props {
  source: EditorSource;
  preview: PreviewImage;
  initialTab: EditorTab;
}

const TABS: EditorTab[] = ['adjust', 'crop', 'lens'];

export const PhotoEditor = ({source, preview, initialTab}: Props) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {initialParams} = source;
  const draft = useLiveState(
    createEditDraft(initialParams, preview.sourceSize),
  );
  const [tab, setTab] = useState(initialTab);
  const [lockedChoice, setLockedChoice] = useState<LensChoice | null>(null);

  return (
    <>
      <ScreenContent isCovered={lockedChoice !== null}>
        <EditingScreen
          title={formatMessage(messages.title)}
          hasChanges={hasEditChanges(initialParams, draft.value.params)}
          onSave={() => dispatch(saveEdit(source, draft.value.params))}>
          <PhotoStage
            image={preview.image}
            initialParams={initialParams}
            draft={draft}
            isCropping={tab === 'crop'}
          />
          <View style={styles.panel}>
            {tab === 'adjust' && <AdjustPanel draft={draft} />}
            {tab === 'crop' && <CropPanel draft={draft} />}
            {tab === 'lens' &&
              (source.hasSourceImage ? (
                <LensPanel
                  image={preview.image}
                  initialParams={initialParams}
                  draft={draft}
                  onSelectLocked={setLockedChoice}
                />
              ) : (
                <LensUnavailable item={source.item} />
              ))}
          </View>
          <SegmentedControl<EditorTab>
            segments={TABS.map(value => ({
              value,
              label: formatMessage(messages[value]),
            }))}
            selectedValue={tab}
            onSelect={setTab}
          />
        </EditingScreen>
      </ScreenContent>
      {lockedChoice && (
        <UnlockSheet
          feature={lockedChoice}
          onUnlock={() =>
            draft.setValue(applyLensChoice(draft.value, lockedChoice))
          }
          onClose={() => setLockedChoice(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  panel: {minHeight: 152, justifyContent: 'space-evenly'},
});
