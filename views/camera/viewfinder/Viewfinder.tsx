import {StyleSheet, View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {Spinner} from '../../../components/Spinner';
import {fitInside, type Size} from '../../../domain/geometry';
import {getMagnification} from '../../../domain/viewfinder';
import {
  centerContent,
  colors,
  fillParent,
  spacing,
} from '../../../helpers/theme';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import type {CameraDevice} from '../useCameraDevice';
import type {LiveColor} from '../useLiveColor';
import type {Look} from '../useLook';
import {FocusLayer} from './FocusLayer';
import {Guide} from './Guide';
import {GuideLabel} from './GuideLabel';
import {LivePicture} from './LivePicture';
import {useTimedValue} from './useTimedValue';

/** Assumed until the camera reports its frame size. */
const DEFAULT_ASPECT_RATIO: Size = {width: 3, height: 4};

interface Props {
  device: CameraDevice;
  look: Look;
  liveColor: LiveColor;
  blinkOpacity: SharedValue<number>;
  /** The height, at the bottom, that a sheet covers. */
  coveredHeight: number;
}

const Frame = ({
  device,
  look,
  liveColor,
  blinkOpacity,
  coveredHeight,
  bounds,
}: Props & {bounds: Size}) => {
  const {lens} = device;
  const {width, height} = fitInside(
    lens?.frameSize ?? DEFAULT_ASPECT_RATIO,
    bounds,
  );
  const size = {width, height};
  const guideFraction = look.guideRect.w;
  const magnification = look.isMagnified ? getMagnification(guideFraction) : 1;
  const visibleGuideFraction = guideFraction * magnification;

  // The frame centers above any sheet, and shrinks to fit above the Colour panel.
  // A transform, because a new layout would resize the camera's surface on every animation frame.
  const bottomInset = coveredHeight > 0 ? coveredHeight + spacing.sm : 0;
  const offsetY = useTimedValue(-bottomInset / 2);
  const scale = useTimedValue(
    look.colorTab ? Math.min(1, (bounds.height - bottomInset) / height) : 1,
  );
  const shrinkStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offsetY.get()}, {scale: scale.get()}],
  }));
  const blinkStyle = useAnimatedStyle(() => ({opacity: blinkOpacity.get()}));

  return (
    <Animated.View testID="viewfinder" style={[size, shrinkStyle]}>
      <View style={styles.frame}>
        <LivePicture
          device={device}
          focalMm={look.captureFocalMm}
          liveColor={liveColor}
          size={size}
          magnification={magnification}
        />
        <Guide sizeFraction={visibleGuideFraction} />
        {lens ? (
          <FocusLayer
            // A new key resets the focus point and the exposure.
            key={`${device.position}-${device.retryCount}`}
            controlsRef={device.controlsRef}
            size={size}
            magnification={magnification}
          />
        ) : (
          <Spinner />
        )}
        <Animated.View style={[styles.blink, blinkStyle]} />
      </View>
      {lens && look.colorTab === null && (
        <GuideLabel
          lens={lens}
          mode={device.mode}
          focalMm={look.focalMm}
          isMagnified={magnification > 1}
          hasMagnifyHint={look.unlockFeature === null}
          guideFraction={visibleGuideFraction}
          frameHeight={height}
        />
      )}
    </Animated.View>
  );
};

/** The whole frame at its real aspect ratio, as large as the space allows. */
export const Viewfinder = (props: Props) => {
  const {size, onLayout} = useLayoutSize();
  return (
    <View
      aria-hidden={props.device.hasProblem}
      onLayout={onLayout}
      style={styles.bounds}>
      {size && <Frame {...props} bounds={size} />}
    </View>
  );
};

const styles = StyleSheet.create({
  bounds: {...fillParent, ...centerContent, overflow: 'hidden'},
  frame: {
    ...fillParent,
    ...centerContent,
    overflow: 'hidden',
    backgroundColor: colors.sheet,
  },
  blink: {...fillParent, backgroundColor: colors.chrome, pointerEvents: 'none'},
});
