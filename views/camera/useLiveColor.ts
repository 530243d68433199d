import type {SkImage} from '@shopify/react-native-skia';
import {useEffect, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {isNeutralColor} from '../../domain/color';
import type {CameraDevice} from './useCameraDevice';
import type {Look} from './useLook';

/** The camera's frames and the color to draw them in. A drag writes to `color` without rendering. */
export const useLiveColor = (device: CameraDevice, look: Look) => {
  const frame = useSharedValue<SkImage | null>(null);
  const color = useSharedValue(look.color);
  useEffect(() => color.set(look.color), [color, look.color]);

  // Frame support differs by lens and mode, so a failure applies only where it happened.
  const configurationKey = [
    device.position,
    device.mode,
    device.lens?.lensFocalMm,
  ].join();
  const [failedKey, setFailedKey] = useState<string | null>(null);
  const hasFailed = failedKey === configurationKey;

  // The panel's swatches need frames even while the color is neutral.
  const isNeeded = look.colorTab !== null || !isNeutralColor(look.color);
  return {
    frame,
    color,
    isEnabled: isNeeded && !hasFailed,
    isUnavailable: isNeeded && hasFailed,
    handleError: () => setFailedKey(configurationKey),
  };
};

export type LiveColor = ReturnType<typeof useLiveColor>;
