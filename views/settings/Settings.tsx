import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {FormRow} from '../../components/forms/FormRow';
import {FormSection} from '../../components/forms/FormSection';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {ScreenContent} from '../../components/ScreenContent';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {UnlockSheet} from '../../components/unlock/UnlockSheet';
import {formatBytes} from '../../helpers/format';
import {useServices} from '../../helpers/services';
import {selectHasAdvancedAccess} from '../../store/access';
import {selectCaptureSettings} from '../../store/captureSettings';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  refreshVolumes,
  removeAllSourceImages,
} from '../../store/library/storageThunks';
import {updateSettings} from '../../store/settings';
import {selectSourceImagesSizeBytes} from '../../store/storage';
import {AccessCard} from './AccessCard';
import {messages} from './messages';
import {StorageSection} from './StorageSection';
import {SupportSection} from './SupportSection';

export const Settings = () => {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {appInfo} = useServices();
  const dispatch = useAppDispatch();
  const hasAccess = useAppSelector(selectHasAdvancedAccess);
  const {hasWatermark} = useAppSelector(selectCaptureSettings);
  const originalsSizeBytes = useAppSelector(selectSourceImagesSizeBytes);
  const [openSheet, setOpenSheet] = useState<
    'unlock' | 'removeOriginals' | null
  >(null);

  useEffect(() => {
    dispatch(refreshVolumes());
  }, [dispatch]);

  const closeSheet = () => setOpenSheet(null);
  const setWatermark = (watermark: boolean) =>
    dispatch(updateSettings({watermark}));
  const removeOriginals = () => {
    closeSheet();
    dispatch(removeAllSourceImages());
  };

  return (
    <>
      <ScreenContent isCovered={openSheet !== null}>
        <ScrollScreen title={formatMessage(messages.title)}>
          <AccessCard />
          <FormSection title={formatMessage(messages.photosSection)}>
            <SwitchRow
              title={formatMessage(messages.watermark)}
              description={formatMessage(messages.watermarkDetail)}
              isLocked={!hasAccess}
              value={hasWatermark}
              onChange={hasAccess ? setWatermark : () => setOpenSheet('unlock')}
            />
            <FormRow
              title={formatMessage(messages.quality)}
              description={formatMessage(messages.qualityDetail)}>
              <Text color="textSecondary">
                {formatMessage(messages.qualityValue)}
              </Text>
            </FormRow>
          </FormSection>
          <StorageSection
            onRemoveOriginals={() => setOpenSheet('removeOriginals')}
          />
          <SupportSection />
          <Text variant="caption" color="textSecondary" style={styles.version}>
            {formatMessage(messages.version, {version: appInfo.appVersion})}
          </Text>
        </ScrollScreen>
      </ScreenContent>
      {openSheet === 'unlock' && (
        <UnlockSheet
          feature={{kind: 'watermark'}}
          onUnlock={() => setWatermark(true)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'removeOriginals' && (
        <ConfirmSheet
          title={formatMessage(messages.removeTitle)}
          body={formatMessage(messages.removeBody, {
            size: formatBytes(intl, originalsSizeBytes),
          })}
          confirmLabel={formatMessage(messages.removeConfirm)}
          onConfirm={removeOriginals}
          onCancel={closeSheet}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({version: {textAlign: 'center'}});
