import {Skia} from '@shopify/react-native-skia';
import {useEffect} from 'react';
import {View} from 'react-native';
import {rotateSize, type Size} from '../domain/geometry';
import type {Clock} from '../services/system';
import {createCameraState} from './camera/cameraState';
import {createPlainJpeg} from './camera/createPlainJpeg';
import {createSimulatedCamera} from './camera/createSimulatedCamera';
import type {PictureProps, Sensor} from './camera/sensor';
import type {FakeFileStorage} from './fileStorage.fake';
import {createObservable} from './observable';
import {useObservable} from './useObservable';
import {encodeFakeVideo} from './videoExporter.fake';

/** A photo is `sensorJpeg`, unchanged. A video is a file that the fake video exporter reads. */
export const createFakeCamera = (
  fileStorage: FakeFileStorage,
  clock: Clock,
) => {
  const state = createCameraState();
  const sensorJpeg = createObservable<Uint8Array>(createPlainJpeg());
  const frameSizes = {
    photo: createObservable<Size>({width: 3024, height: 4032}),
    video: createObservable<Size>({width: 1080, height: 1920}),
  };

  const Picture = ({liveFrame}: PictureProps) => {
    const jpeg = useObservable(sensorJpeg);
    useEffect(() => {
      if (!liveFrame) {
        return;
      }
      const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg));
      liveFrame.set(image);
      return () => {
        liveFrame.set(null);
        image?.dispose();
      };
    }, [liveFrame, jpeg]);
    return <View testID="camera-feed" />;
  };

  const sensor: Sensor = {
    frameSizes,
    Picture,
    captureJpeg: async () => sensorJpeg.get(),
    startEncoder: () => {
      const startedAtMs = clock.getNowMs();
      const size = rotateSize(
        frameSizes.video.get(),
        state.glyphRotation.get(),
      );
      const hasAudio = state.feedConfig.get()?.hasAudio ?? true;
      return async () =>
        encodeFakeVideo({
          ...size,
          durationMs: clock.getNowMs() - startedAtMs,
          hasAudio,
        });
    },
  };

  return {
    ...createSimulatedCamera(state, sensor, fileStorage),
    sensorJpeg,
    frameSizes,
  };
};
