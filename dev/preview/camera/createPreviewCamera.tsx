import {BASE_FOCAL_MM} from '../../../domain/focal';
import {rotateSize, type Size} from '../../../domain/geometry';
import {createCameraState} from '../../camera/cameraState';
import {createSimulatedCamera} from '../../camera/createSimulatedCamera';
import type {PictureProps, Sensor} from '../../camera/sensor';
import type {FakeFileStorage} from '../../fileStorage.fake';
import {createObservable} from '../../observable';
import {useObservable} from '../../useObservable';
import {addSensorExif} from './addSensorExif';
import {createContext, encodeJpeg, recordCanvas} from './canvas';
import {drawScene} from './drawScene';
import {ScenePicture} from './ScenePicture';

const PHOTO_SIZE: Size = {width: 3024, height: 4032};
const VIDEO_SIZE: Size = {width: 1080, height: 1920};

// The sway of a hand-held phone, which shows that a recording plays.
const SWAY_AMPLITUDE_PX = 2;
const SWAY_PERIOD_MS = 2000;

// Makes up for the frames that MediaRecorder drops as it starts and stops.
const TRAILING_DURATION_MS = 300;

const DEFAULT_SCENE_NAME = 'mountain_path';

/** The files in dev/scenes, which the preview serves at its root. */
export const SCENE_NAMES = [
  'autumn_ridge',
  'dandelions',
  'dogs_at_window',
  'fig_bowl',
  'forest_stream',
  'mountain_path',
  'paint_brushes',
  'sunset',
  'wine_table',
];

interface Scene {
  name: string;
  bitmap: ImageBitmap;
  /** When set, every photo is exactly these bytes. */
  sensorJpeg: Uint8Array | null;
}

const fetchScene = async (name: string): Promise<Scene> => {
  const response = await fetch(`/${name}.jpg`);
  const bitmap = await createImageBitmap(await response.blob());
  return {name, bitmap, sensorJpeg: null};
};

const readSceneFile = async (file: File): Promise<Scene> => ({
  name: file.name,
  bitmap: await createImageBitmap(file),
  sensorJpeg: new Uint8Array(await file.arrayBuffer()),
});

export const createPreviewCamera = async (fileStorage: FakeFileStorage) => {
  const state = createCameraState();
  const scene = createObservable(await fetchScene(DEFAULT_SCENE_NAME));
  let sceneLoad = Promise.resolve();
  const frameSizes = {
    photo: createObservable(PHOTO_SIZE),
    video: createObservable(VIDEO_SIZE),
  };

  // A scene file is the sensor's whole frame, whichever lens is in use.
  const getSceneView = () => {
    const lensFocalMm = state.feedConfig.get()?.lensFocalMm ?? BASE_FOCAL_MM;
    return {
      zoom: scene.get().sensorJpeg ? 1 : lensFocalMm / BASE_FOCAL_MM,
      exposureEv: state.exposureEv.get(),
    };
  };
  const createUprightContext = (frameSize: Size) =>
    createContext(rotateSize(frameSize, state.glyphRotation.get()));

  const Picture = ({liveFrame}: PictureProps) => {
    const config = useObservable(state.feedConfig);
    const mode = config?.mode ?? 'photo';
    const {bitmap, sensorJpeg} = useObservable(scene);
    const rotation = useObservable(state.glyphRotation);
    const exposureEv = useObservable(state.exposureEv);
    return (
      <ScenePicture
        zoom={getSceneView().zoom}
        exposureEv={exposureEv}
        scene={bitmap}
        frameSize={useObservable(frameSizes[mode])}
        rotation={sensorJpeg && mode === 'photo' ? 0 : rotation}
        isMirrored={config?.position === 'front'}
        liveFrame={liveFrame}
      />
    );
  };

  const sensor: Sensor = {
    frameSizes,
    Picture,
    captureJpeg: async () => {
      await sceneLoad;
      const {bitmap, sensorJpeg} = scene.get();
      if (sensorJpeg) {
        return sensorJpeg;
      }
      const context = createUprightContext(PHOTO_SIZE);
      const view = getSceneView();
      drawScene(context, bitmap, view);
      return addSensorExif(await encodeJpeg(context), view.exposureEv);
    },
    startEncoder: () => {
      const context = createUprightContext(VIDEO_SIZE);
      const startedAtMs = performance.now();
      const stopRecording = recordCanvas(context, () => {
        const phase = (performance.now() - startedAtMs) / SWAY_PERIOD_MS;
        drawScene(context, scene.get().bitmap, {
          ...getSceneView(),
          offsetXPx: SWAY_AMPLITUDE_PX * Math.sin(2 * Math.PI * phase),
        });
      });
      return async () => {
        await new Promise(resolve => setTimeout(resolve, TRAILING_DURATION_MS));
        return stopRecording();
      };
    },
  };

  const showScene = (nextScene: Promise<Scene>) => {
    const shown = nextScene.then(({name, bitmap, sensorJpeg}) => {
      scene.set({name, bitmap, sensorJpeg});
      frameSizes.photo.set(
        sensorJpeg ? {width: bitmap.width, height: bitmap.height} : PHOTO_SIZE,
      );
    });
    sceneLoad = shown.catch(() => {});
    return shown;
  };

  return {
    ...createSimulatedCamera(state, sensor, fileStorage),
    scene,
    /** Shows one of `SCENE_NAMES`, cropped to the sensor's aspect ratio. */
    loadScene: (name: string) => showScene(fetchScene(name)),
    /** Makes the JPEG the sensor's frame, unchanged. Rejects if it does not decode. */
    loadSceneFile: (file: File) => showScene(readSceneFile(file)),
  };
};

export type PreviewCamera = Awaited<ReturnType<typeof createPreviewCamera>>;
