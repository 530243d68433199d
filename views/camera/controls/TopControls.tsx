import {useIntl} from 'react-intl';
import {TopBar} from '../../../components/TopBar';
import {useServices} from '../../../helpers/services';
import {selectIsSubscriber, selectUnlock} from '../../../store/access';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectSettings, updateSettings} from '../../../store/settings';
import {messages} from '../messages';
import type {CameraDevice} from '../useCameraDevice';
import {FlashButton} from './FlashButton';
import {GlyphButton} from './GlyphButton';
import {RecordingTimer, UnlockPill} from './StatusPills';

interface Props {
  device: CameraDevice;
  isRecording: boolean;
  onUnlockPress(): void;
}

export const TopControls = ({device, isRecording, onUnlockPress}: Props) => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const dispatch = useAppDispatch();
  const hasGrid = useAppSelector(state => selectSettings(state).grid);
  const hasTimedAccess = useAppSelector(
    state => selectUnlock(state) !== null && !selectIsSubscriber(state),
  );

  return (
    <TopBar
      left={
        <>
          <FlashButton device={device} />
          <GlyphButton
            role="switch"
            aria-checked={hasGrid}
            icon="thirdsGrid"
            color={hasGrid ? 'accent' : 'text'}
            label={formatMessage(messages.grid)}
            disabled={device.hasProblem}
            onPress={() => dispatch(updateSettings({grid: !hasGrid}))}
          />
        </>
      }
      center={
        isRecording ? (
          <RecordingTimer />
        ) : (
          hasTimedAccess && <UnlockPill onPress={onUnlockPress} />
        )
      }
      right={
        <GlyphButton
          icon="setting"
          label={formatMessage(messages.settings)}
          disabled={isRecording}
          onPress={() => navigator.push('Settings', {})}
        />
      }
    />
  );
};
