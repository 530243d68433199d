import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {FormRow} from '../../components/forms/FormRow';
import {FormSection} from '../../components/forms/FormSection';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {SegmentedControl} from '../../components/SegmentedControl';
import {formatBytes} from '../../helpers/format';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectFreeBytes,
  selectIsMediaAccessBannerVisible,
} from '../../store/library/selectors';
import {requestPermissionOrOpenSettings} from '../../store/permissionThunks';
import {selectSettings, updateSettings} from '../../store/settings';
import {
  selectIsCardPresent,
  selectSourceImagesSizeBytes,
} from '../../store/storage';
import {messages} from './messages';

const LOCATIONS = ['internal', 'sd'] as const;

export const StorageSection = ({
  onRemoveOriginals,
}: {
  onRemoveOriginals(): void;
}) => {
  const intl = useIntl();
  const {formatMessage} = intl;
  const dispatch = useAppDispatch();
  const {storage, copyToDeviceGallery} = useAppSelector(selectSettings);
  const isCardPresent = useAppSelector(selectIsCardPresent);
  const freeBytes = useAppSelector(selectFreeBytes) ?? 0;
  const isGalleryAccessDenied = useAppSelector(
    selectIsMediaAccessBannerVisible,
  );
  const originalsSizeBytes = useAppSelector(selectSourceImagesSizeBytes);

  return (
    <FormSection title={formatMessage(messages.storageSection)}>
      {isCardPresent && (
        <FormRow
          title={formatMessage(messages.saveTo)}
          description={formatMessage(messages.freeSpace, {
            size: formatBytes(intl, freeBytes),
          })}>
          <SegmentedControl
            segments={LOCATIONS.map(value => ({
              value,
              label: formatMessage(messages[value]),
            }))}
            selectedValue={storage}
            onSelect={value => dispatch(updateSettings({storage: value}))}
          />
        </FormRow>
      )}
      <SwitchRow
        title={formatMessage(messages.copyToGallery)}
        description={formatMessage(messages.copyToGalleryDetail)}
        value={copyToDeviceGallery}
        onChange={value =>
          dispatch(updateSettings({copyToDeviceGallery: value}))
        }
      />
      {isGalleryAccessDenied && (
        <FormRow
          title={formatMessage(messages.galleryAccess)}
          description={formatMessage(messages.galleryAccessDenied)}>
          <Button
            isCompact
            variant="secondary"
            label={formatMessage(messages.allowAccess)}
            onPress={() =>
              dispatch(requestPermissionOrOpenSettings('deviceGallery'))
            }
          />
        </FormRow>
      )}
      <FormRow
        title={formatMessage(messages.originals)}
        description={formatMessage(
          originalsSizeBytes > 0
            ? messages.originalsDetail
            : messages.noOriginals,
          {
            size: formatBytes(intl, originalsSizeBytes),
          },
        )}>
        {originalsSizeBytes > 0 && (
          <Button
            isCompact
            variant="secondary"
            label={formatMessage(messages.remove)}
            onPress={onRemoveOriginals}
          />
        )}
      </FormRow>
    </FormSection>
  );
};
