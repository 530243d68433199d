import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {callback} from 'react-native-nitro-modules';
import {NativePreviewView, type PreviewView} from 'react-native-vision-camera';
import type {Size} from '../../domain/geometry';
import type {CameraFeedProps} from '../../services/camera';
import type {CameraDriver} from './cameraDriver';
import type {Lens} from './lenses';
import {useSessionConfig} from './useSessionConfig';
import {useSessionState} from './useSessionState';
import {useStatusReport} from './useStatusReport';

interface Props extends CameraFeedProps {
  driver: CameraDriver;
  lens: Lens;
  canFlip: boolean;
}

export const LensFeed = (props: Props) => {
  const {ref, driver, lens, isActive, isTorchOn} = props;
  const {captureControls, lensControls, orientationSensor} = driver;
  const previewView = useRef<PreviewView>(null);
  const previewSize = useRef<Size>(null);

  // Stable, because the frame worklet captures it.
  const onLiveFrameError = useRef(props.onLiveFrameError);
  useEffect(() => {
    onLiveFrameError.current = props.onLiveFrameError;
  });
  const reportLiveFrameError = useCallback(
    () => onLiveFrameError.current(),
    [],
  );

  const config = useSessionConfig(lens, props, reportLiveFrameError);
  const session = useSessionState(driver.sessionManager, config, isActive);
  useStatusReport(session, props);

  useImperativeHandle(
    ref,
    () => ({
      ...captureControls,
      setExposureEv: lensControls.setExposureEv,
      focusAt: ({x, y}) => {
        if (previewView.current && previewSize.current) {
          // The view accounts for the sensor's rotation and the front camera's mirroring.
          const {width, height} = previewSize.current;
          lensControls.focusAt(
            previewView.current.createMeteringPoint(x * width, y * height),
          );
        }
      },
    }),
    [captureControls, lensControls],
  );

  useEffect(() => {
    lensControls.setTorchOn(isTorchOn);
  }, [lensControls, isTorchOn]);

  useEffect(
    () => (isActive ? orientationSensor.startUpdates() : undefined),
    [orientationSensor, isActive],
  );

  const hybridRef = useMemo(
    () =>
      callback((view: PreviewView) => {
        previewView.current = view;
      }),
    [],
  );

  return (
    <View
      style={StyleSheet.absoluteFill}
      testID="camera-feed"
      onLayout={event => {
        previewSize.current = event.nativeEvent.layout;
      }}>
      <NativePreviewView
        style={StyleSheet.absoluteFill}
        hybridRef={hybridRef}
        previewOutput={config.previewOutput}
        resizeMode="cover"
        // Android's default SurfaceView ignores clipping and transforms, which the magnified view needs.
        implementationMode="compatible"
      />
    </View>
  );
};
