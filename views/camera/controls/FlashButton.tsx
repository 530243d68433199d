import {useIntl} from 'react-intl';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectSettings, updateSettings} from '../../../store/settings';
import {messages} from '../messages';
import type {CameraDevice} from '../useCameraDevice';
import {GlyphButton} from './GlyphButton';

const NEXT_FLASH_MODES = {off: 'auto', auto: 'on', on: 'off'} as const;
const FLASH_ICONS = {
  off: 'flashOff',
  auto: 'flashAuto',
  on: 'flashOn',
} as const;

/** Cycles the flash in photo mode, and switches the torch in video mode. */
export const FlashButton = ({device}: {device: CameraDevice}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const storedFlash = useAppSelector(state => selectSettings(state).flash);
  const {lens, isTorchOn, hasProblem} = device;

  if (device.mode === 'video') {
    return (
      <GlyphButton
        role="switch"
        aria-checked={isTorchOn}
        icon={isTorchOn ? 'flashOn' : 'flashOff'}
        color={isTorchOn ? 'accent' : 'text'}
        label={formatMessage(messages.torch)}
        disabled={hasProblem || !lens?.hasTorch}
        onPress={device.toggleTorch}
      />
    );
  }
  const flash =
    storedFlash === 'torch' || lens?.hasFlash === false ? 'off' : storedFlash;
  return (
    <GlyphButton
      icon={FLASH_ICONS[flash]}
      color={flash === 'off' ? 'text' : 'accent'}
      label={formatMessage(messages.flash, {flash})}
      disabled={hasProblem || !lens?.hasFlash}
      onPress={() => dispatch(updateSettings({flash: NEXT_FLASH_MODES[flash]}))}
    />
  );
};
