import {Gesture} from 'react-native-gesture-handler';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Size} from '../../domain/geometry';
import {
  applyInset,
  clampZoom,
  dragPosition,
  getDoubleTapScale,
  getSwipeTargetIndex,
  NO_ZOOM,
  projectDrag,
  scaleAboutPoint,
  shouldDismiss,
  type Zoom,
} from '../../domain/pager';
import {SETTLE_TIMING, type ZoomValues} from './useZoom';

const MAX_TAP_DISTANCE = 12;
const DOUBLE_TAP_DELAY_MS = 250;

/** What the pan gesture moves. It is chosen at the first movement, and a pinch overrides it. */
type DragMode = 'none' | 'page' | 'dismiss' | 'zoom';

interface Options {
  pageCount: number;
  /** The distance between two pages. */
  pageStride: number;
  screenSize: Size;
  /** The current picture, fitted to the screen. */
  pictureSize: Size;
  inset: Zoom;
  isZoomable: boolean;
  /** The scroll position, in pages. */
  position: SharedValue<number>;
  /** The page that `position` rests on, or is moving to. */
  targetIndex: SharedValue<number>;
  dismissDistance: SharedValue<number>;
  zoom: ZoomValues;
  onSwipe(index: number): void;
  onZoomEnd(isZoomed: boolean): void;
  onTap(): void;
  onDismiss(): void;
}

/** Drives only shared values. The callbacks run when a gesture ends. */
export const usePagerGesture = ({
  pageCount,
  pageStride,
  screenSize,
  pictureSize,
  inset,
  isZoomable,
  position,
  targetIndex,
  dismissDistance,
  zoom,
  onSwipe,
  onZoomEnd,
  onTap,
  onDismiss,
}: Options) => {
  const dragMode = useSharedValue<DragMode>('none');
  const isPinching = useSharedValue(false);

  const settlePage = () => {
    'worklet';
    position.set(withTiming(targetIndex.get(), SETTLE_TIMING));
    dismissDistance.set(withTiming(0, SETTLE_TIMING));
  };
  /** Moves the inset into the zoom without moving the picture, so that it follows the fingers. */
  const beginZoom = () => {
    'worklet';
    zoom.setZoom(applyInset(zoom.getZoom(), inset, zoom.insetFraction.get()));
    zoom.insetFraction.set(0);
  };
  const endZoom = (requestedZoom: Zoom) => {
    'worklet';
    const target = clampZoom(requestedZoom, pictureSize, screenSize);
    zoom.animateZoom(target);
    zoom.animateInset(target.scale === 1);
    scheduleOnRN(onZoomEnd, target.scale > 1);
  };

  const pinch = Gesture.Pinch()
    .withTestId('viewer-pinch')
    .enabled(isZoomable)
    .onStart(() => {
      isPinching.set(true);
      settlePage();
      beginZoom();
    })
    .onChange(({scaleChange, focalX, focalY, numberOfPointers}) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers === 2) {
        const focus = {x: focalX, y: focalY};
        zoom.setZoom(
          scaleAboutPoint(zoom.getZoom(), scaleChange, focus, screenSize),
        );
      }
    })
    .onEnd(() => {
      isPinching.set(false);
      endZoom(zoom.getZoom());
    });

  const pan = Gesture.Pan()
    .withTestId('viewer-pan')
    .averageTouches(true)
    .onChange(({changeX, changeY, translationX, translationY}) => {
      if (
        isPinching.get() ||
        (dragMode.get() === 'none' && zoom.scale.get() > 1)
      ) {
        dragMode.set('zoom');
      } else if (dragMode.get() === 'none' && (translationX || translationY)) {
        const isHorizontal = Math.abs(translationX) >= Math.abs(translationY);
        dragMode.set(isHorizontal ? 'page' : 'dismiss');
      }

      if (dragMode.get() === 'zoom') {
        zoom.x.set(zoom.x.get() + changeX);
        zoom.y.set(zoom.y.get() + changeY);
      } else if (dragMode.get() === 'page') {
        position.set(
          dragPosition(position.get(), -changeX / pageStride, pageCount),
        );
      } else if (dragMode.get() === 'dismiss') {
        dismissDistance.set(Math.max(0, translationY));
      }
    })
    .onEnd(({velocityX, velocityY}, isCompleted) => {
      const mode = dragMode.get();
      dragMode.set('none');
      if (mode === 'zoom') {
        endZoom({
          x: projectDrag(zoom.x.get(), velocityX),
          y: projectDrag(zoom.y.get(), velocityY),
          scale: zoom.scale.get(),
        });
      } else if (isCompleted && mode === 'page') {
        const index = getSwipeTargetIndex(
          targetIndex.get(),
          position.get(),
          -velocityX / pageStride,
          pageCount,
        );
        targetIndex.set(index);
        settlePage();
        scheduleOnRN(onSwipe, index);
      } else if (
        isCompleted &&
        shouldDismiss(dismissDistance.get(), velocityY) &&
        mode === 'dismiss'
      ) {
        dismissDistance.set(withTiming(screenSize.height, SETTLE_TIMING));
        scheduleOnRN(onDismiss);
      } else {
        settlePage();
      }
    });

  const doubleTap = Gesture.Tap()
    .withTestId('viewer-double-tap')
    .enabled(isZoomable)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .onEnd((focus, isCompleted) => {
      if (!isCompleted) {
        return;
      }
      if (zoom.scale.get() > 1) {
        endZoom(NO_ZOOM);
        return;
      }
      beginZoom();
      const factor =
        getDoubleTapScale(pictureSize, screenSize) / zoom.scale.get();
      endZoom(scaleAboutPoint(zoom.getZoom(), factor, focus, screenSize));
    });

  const singleTap = Gesture.Tap()
    .withTestId('viewer-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd((_event, isCompleted) => {
      if (isCompleted) {
        scheduleOnRN(onTap);
      }
    });

  return Gesture.Race(
    Gesture.Simultaneous(pinch, pan),
    Gesture.Exclusive(doubleTap, singleTap),
  );
};
