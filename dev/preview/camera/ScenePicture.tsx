import {Skia} from '@shopify/react-native-skia';
import {useEffect, useMemo, useRef} from 'react';
import {fitInside, type Size} from '../../../domain/geometry';
import {getRgbaInfo} from '../../../imaging/surface';
import type {PictureProps} from '../../camera/sensor';
import {createContext} from './canvas';
import {drawScene, type SceneView} from './drawScene';

const MAX_PICTURE_SIZE: Size = {width: 1080, height: 1920};
const FILL_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;

interface Props extends PictureProps, SceneView {
  scene: ImageBitmap;
  frameSize: Size;
}

const copyToSkia = (context: CanvasRenderingContext2D) => {
  const {width, height} = context.canvas;
  const {data} = context.getImageData(0, 0, width, height);
  return Skia.Image.MakeImage(
    getRgbaInfo({width, height}),
    Skia.Data.fromBytes(new Uint8Array(data.buffer)),
    width * 4,
  );
};

/** The scene is still, so a frame is drawn only when a prop changes. */
export const ScenePicture = (props: Props) => {
  const {scene, frameSize, zoom, exposureEv, rotation, isMirrored, liveFrame} =
    props;
  const canvasRef = useRef<HTMLCanvasElement>(null);

  const frame = useMemo(() => {
    const {width, height} = fitInside(frameSize, MAX_PICTURE_SIZE);
    const context = createContext({
      width: Math.round(width),
      height: Math.round(height),
    });
    drawScene(context, scene, {zoom, exposureEv, rotation, isMirrored});
    return context;
  }, [scene, frameSize, zoom, exposureEv, rotation, isMirrored]);

  useEffect(() => {
    canvasRef.current?.getContext('2d')?.drawImage(frame.canvas, 0, 0);
  }, [frame]);

  useEffect(() => {
    if (!liveFrame) {
      return;
    }
    const image = copyToSkia(frame);
    liveFrame.set(image);
    return () => {
      liveFrame.set(null);
      image?.dispose();
    };
  }, [frame, liveFrame]);

  return (
    <canvas
      ref={canvasRef}
      data-testid="camera-feed"
      width={frame.canvas.width}
      height={frame.canvas.height}
      style={FILL_STYLE}
    />
  );
};
