import {useEffect, useEffectEvent, useState, useSyncExternalStore} from 'react';
import type {Camera, CameraFeedProps} from '../../services/camera';
import {createCameraDriver} from './cameraDriver';
import {type DeviceLenses, loadLenses, selectLens} from './lenses';
import {LensFeed} from './LensFeed';
import {getGlyphRotation} from './orientationSensor';

export const createNativeCamera = (): Camera => {
  const driver = createCameraDriver();

  const Feed = (props: CameraFeedProps) => {
    const [lenses, setLenses] = useState<DeviceLenses | null>(null);
    const reportStatus = useEffectEvent(props.onStatusChange);

    useEffect(() => {
      reportStatus({state: 'starting'});
      loadLenses().then(setLenses, () => reportStatus({state: 'error'}));
    }, []);

    const lens = lenses && selectLens(lenses, props.position, props.focalMm);
    const hasNoCamera = lenses !== null && lens === null;
    useEffect(() => {
      if (hasNoCamera) {
        reportStatus({state: 'noCamera'});
      }
    }, [hasNoCamera]);

    return lens ? (
      <LensFeed
        {...props}
        driver={driver}
        lens={lens}
        canFlip={lenses.main.length > 1}
      />
    ) : null;
  };

  const {subscribe, getOrientation} = driver.orientationSensor;
  return {
    Feed,
    useGlyphRotation: () =>
      getGlyphRotation(useSyncExternalStore(subscribe, getOrientation)),
  };
};
