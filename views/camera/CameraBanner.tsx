import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import type {IconName} from '../../components/icons/Icon';
import {spacing} from '../../helpers/theme';
import type {PermissionName} from '../../services/permissions';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectIsMediaAccessBannerVisible,
  selectIsStorageAlmostFull,
} from '../../store/library/selectors';
import {requestPermissionOrOpenSettings} from '../../store/permissionThunks';
import {messages} from './messages';

interface Warning {
  id: 'storage' | 'microphone' | 'liveColor' | 'mediaAccess';
  icon: IconName;
  /** The permission that resolves the warning. */
  permission?: PermissionName;
}

/** In order of priority. */
const WARNINGS: Warning[] = [
  {id: 'storage', icon: 'warning'},
  {id: 'microphone', icon: 'audio-muted', permission: 'microphone'},
  {id: 'liveColor', icon: 'info-circle'},
  {id: 'mediaAccess', icon: 'picture', permission: 'deviceGallery'},
];

interface Props {
  /** The banner keeps its space, so that the viewfinder holds still. */
  isHidden: boolean;
  isVideoSilent: boolean;
  isLiveColorUnavailable: boolean;
}

/** Shows one warning at a time. A dismissed warning returns at the next launch. */
export const CameraBanner = ({
  isHidden,
  isVideoSilent,
  isLiveColorUnavailable,
}: Props) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const [dismissedIds, setDismissedIds] = useState<Warning['id'][]>([]);
  const isActiveById = {
    storage: useAppSelector(selectIsStorageAlmostFull),
    microphone: isVideoSilent,
    liveColor: isLiveColorUnavailable,
    mediaAccess: useAppSelector(selectIsMediaAccessBannerVisible),
  };

  const warning = WARNINGS.find(
    ({id}) => isActiveById[id] && !dismissedIds.includes(id),
  );
  if (!warning) {
    return null;
  }
  const {id, icon, permission} = warning;
  return (
    <View
      aria-hidden={isHidden}
      style={[styles.anchor, isHidden && styles.hidden]}>
      <Banner icon={icon} text={formatMessage(messages[`${id}Warning`])}>
        {permission && (
          <Button
            isCompact
            variant="link"
            label={formatMessage(messages.allow)}
            onPress={() =>
              dispatch(requestPermissionOrOpenSettings(permission))
            }
          />
        )}
        {id !== 'storage' && (
          <IconButton
            icon="close"
            color="textSecondary"
            label={formatMessage(messages.dismiss)}
            onPress={() => setDismissedIds([...dismissedIds, id])}
          />
        )}
      </Banner>
    </View>
  );
};

const styles = StyleSheet.create({
  anchor: {marginHorizontal: spacing.sm, marginVertical: spacing.xs},
  hidden: {opacity: 0, pointerEvents: 'none'},
});
