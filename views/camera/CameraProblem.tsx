import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {commonMessages} from '../../helpers/messages';
import {useServices} from '../../helpers/services';
import {colors, fillParent} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectPermissionStatus} from '../../store/permissions';
import {requestPermissionOrOpenSettings} from '../../store/permissionThunks';
import {messages} from './messages';
import type {CameraState} from './useCameraDevice';

const ICONS = {denied: 'lock', noCamera: 'camera', error: 'warning'} as const;

const PermissionButtons = () => {
  const {formatMessage} = useIntl();
  const {permissions} = useServices();
  const dispatch = useAppDispatch();
  const canRequest = useAppSelector(
    state => selectPermissionStatus(state, 'camera') === 'denied',
  );
  return (
    <>
      {canRequest && (
        <Button
          label={formatMessage(messages.allowCamera)}
          onPress={() => dispatch(requestPermissionOrOpenSettings('camera'))}
        />
      )}
      <Button
        variant={canRequest ? 'plain' : 'primary'}
        isCompact={canRequest}
        label={formatMessage(commonMessages.openSettings)}
        onPress={() => permissions.openSettings()}
      />
    </>
  );
};

interface Props {
  state: CameraState;
  onRetry(): void;
}

/** Covers the viewfinder when there is no picture, and says why. */
export const CameraProblem = ({state, onRetry}: Props) => {
  const {formatMessage} = useIntl();
  if (state === 'ready' || state === 'starting') {
    return null;
  }
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.cover}
      contentContainerStyle={styles.content}>
      <EmptyState
        icon={ICONS[state]}
        title={formatMessage(messages[`${state}Title`])}
        body={formatMessage(messages[`${state}Body`])}>
        {state === 'denied' && <PermissionButtons />}
        {state === 'error' && (
          <Button
            label={formatMessage(commonMessages.retry)}
            onPress={onRetry}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  cover: {...fillParent, backgroundColor: colors.chrome},
  content: {flexGrow: 1},
});
