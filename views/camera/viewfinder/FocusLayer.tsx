import {type RefObject, useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {clamp, type Point, type Size} from '../../../domain/geometry';
import {toFeedPoint, toViewPoint} from '../../../domain/viewfinder';
import {fillParent} from '../../../helpers/theme';
import type {CameraControls} from '../../../services/camera';
import {messages} from '../messages';
import {ExposureSlider, SLIDER_SIZE} from './ExposureSlider';
import {FocusRing, RING_RADIUS} from './FocusRing';
import {useExposure} from './useExposure';

const RING_TIMEOUT_MS = 4000;
const TAP_MAX_DISTANCE = 10;

/** Beside the ring, on the right if there is room, and always inside the viewfinder. */
const getSliderOrigin = (ringCenter: Point, size: Size): Point => {
  const maxX = size.width - SLIDER_SIZE.width;
  const rightX = ringCenter.x + RING_RADIUS;
  const leftX = ringCenter.x - RING_RADIUS - SLIDER_SIZE.width;
  return {
    x: clamp(rightX <= maxX ? rightX : leftX, 0, maxX),
    y: clamp(
      ringCenter.y - SLIDER_SIZE.height / 2,
      0,
      size.height - SLIDER_SIZE.height,
    ),
  };
};

const isOnSlider = ({x, y}: Point, origin: Point) =>
  x >= origin.x &&
  x <= origin.x + SLIDER_SIZE.width &&
  y >= origin.y &&
  y <= origin.y + SLIDER_SIZE.height;

interface Props {
  controlsRef: RefObject<CameraControls | null>;
  size: Size;
  magnification: number;
}

/** A tap focuses, a vertical drag then changes the exposure, and a double tap resets it. */
export const FocusLayer = ({controlsRef, size, magnification}: Props) => {
  const {formatMessage} = useIntl();
  const exposure = useExposure(controlsRef);
  const [feedPoint, setFeedPoint] = useState<Point>({x: 0.5, y: 0.5});
  const [isRingVisible, setIsRingVisible] = useState(false);

  const {isDragging, releasedEv} = exposure;
  useEffect(() => {
    if (!isRingVisible || isDragging) {
      return undefined;
    }
    const timer = setTimeout(() => setIsRingVisible(false), RING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isRingVisible, isDragging, feedPoint, releasedEv]);

  const ringCenter = toViewPoint(feedPoint, size, magnification);
  const sliderOrigin = getSliderOrigin(ringCenter, size);
  const isSliderVisible = isRingVisible || isDragging || releasedEv !== 0;

  const focusAt = (viewPoint: Point) => {
    const point = toFeedPoint(viewPoint, size, magnification);
    controlsRef.current?.focusAt(point);
    setFeedPoint(point);
    setIsRingVisible(true);
  };
  const tap = Gesture.Tap()
    .withTestId('focus-tap')
    .maxDistance(TAP_MAX_DISTANCE)
    .runOnJS(true)
    .onStart(event => {
      if (!isSliderVisible || !isOnSlider(event, sliderOrigin)) {
        focusAt(event);
      }
    });
  const doubleTap = Gesture.Tap()
    .withTestId('exposure-reset')
    .numberOfTaps(2)
    .maxDistance(RING_RADIUS)
    .runOnJS(true)
    .onStart(() => exposure.setEv(0));

  return (
    <GestureDetector
      gesture={Gesture.Race(
        exposure.pan.enabled(isSliderVisible),
        Gesture.Simultaneous(tap, doubleTap),
      )}>
      <View collapsable={false} style={fillParent}>
        <View
          accessible
          role="button"
          aria-label={formatMessage(messages.viewfinder)}
          accessibilityHint={formatMessage(messages.focusHint)}
          accessibilityActions={[{name: 'activate'}]}
          onAccessibilityAction={() =>
            focusAt({x: size.width / 2, y: size.height / 2})
          }
          style={fillParent}
        />
        {isRingVisible && (
          <FocusRing
            key={`${feedPoint.x},${feedPoint.y}`}
            center={ringCenter}
          />
        )}
        {isSliderVisible && (
          <ExposureSlider exposure={exposure} origin={sliderOrigin} />
        )}
      </View>
    </GestureDetector>
  );
};
