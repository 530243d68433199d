import type {CanvasKit as CanvasKitApi} from 'canvaskit-wasm';

// Set by index.html.
declare const CanvasKit: CanvasKitApi;

/**
 * Skia opens a WebGL context for each offscreen surface and never closes it, and
 * a page gets about 16. This makes all of them use one, as they do on a phone.
 */
export const shareOffscreenContext = () => {
  const openContext = CanvasKit.GetWebGLContext.bind(CanvasKit);
  const createGrContext = CanvasKit.MakeWebGLContext.bind(CanvasKit);
  const sharedHandle = openContext(new OffscreenCanvas(1, 1));
  const sharedGrContext = createGrContext(sharedHandle);

  CanvasKit.GetWebGLContext = (canvas, options) =>
    canvas instanceof OffscreenCanvas
      ? sharedHandle
      : openContext(canvas, options);
  CanvasKit.MakeWebGLContext = handle =>
    handle === sharedHandle ? sharedGrContext : createGrContext(handle);
};
