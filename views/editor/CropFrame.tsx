import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  type CropBounds,
  type CropHandle,
  dragCrop,
  findCropHandle,
  scaleCrop,
} from '../../domain/crop';
import type {CropRect, Point, Rect} from '../../domain/geometry';
import {getRectStyle} from '../../helpers/rectStyle';
import {
  colors,
  fillParent,
  MIN_TARGET_SIZE,
  spacing,
} from '../../helpers/theme';
import {CropMarks} from './CropMarks';
import {useCropAccessibility} from './useCropAccessibility';

interface Props {
  crop: CropRect;
  bounds: CropBounds;
  /** Where the parent view shows the whole image. */
  photoRect: Rect;
  /** Called on release. */
  onChange(crop: CropRect): void;
}

interface Drag {
  handle: CropHandle;
  startCrop: CropRect;
  startPoint: Point;
}

/** Room around the photo for the handles, clear of the system's edge gestures. */
export const CROP_MARGIN = {width: spacing.xl, height: spacing.lg};

const HANDLE_HIT_SLOP = MIN_TARGET_SIZE / 2;

/** Fills its parent, so that a handle can be grabbed from outside the photo. */
export const CropFrame = ({crop, bounds, photoRect, onChange}: Props) => {
  const accessibilityProps = useCropAccessibility(crop, bounds, onChange);
  const liveCrop = useSharedValue(crop);
  const drag = useSharedValue<Drag | null>(null);
  useEffect(() => liveCrop.set(crop), [liveCrop, crop]);

  const pan = Gesture.Pan()
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({x, y}) => {
      const startCrop = liveCrop.get();
      const handle = findCropHandle(
        {x: x - photoRect.x, y: y - photoRect.y},
        scaleCrop(startCrop, photoRect),
        HANDLE_HIT_SLOP,
      );
      drag.set(handle && {handle, startCrop, startPoint: {x, y}});
    })
    .onUpdate(({x, y}) => {
      const currentDrag = drag.get();
      if (currentDrag) {
        const {handle, startCrop, startPoint} = currentDrag;
        const offset = {
          x: (x - startPoint.x) / photoRect.width,
          y: (y - startPoint.y) / photoRect.height,
        };
        liveCrop.set(dragCrop(startCrop, handle, offset, bounds));
      }
    })
    .onEnd(() => scheduleOnRN(onChange, liveCrop.get()));

  const surroundStyle = useAnimatedStyle(() => {
    const {x, y, width, height} = scaleCrop(liveCrop.get(), photoRect);
    return {
      borderLeftWidth: x,
      borderTopWidth: y,
      borderRightWidth: Math.max(0, photoRect.width - x - width),
      borderBottomWidth: Math.max(0, photoRect.height - y - height),
    };
  });
  const frameStyle = useAnimatedStyle(() =>
    getRectStyle(scaleCrop(liveCrop.get(), photoRect)),
  );

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={fillParent}>
        <View style={getRectStyle(photoRect)}>
          <Animated.View style={[styles.surround, surroundStyle]} />
          <Animated.View {...accessibilityProps} style={frameStyle}>
            <CropMarks />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  surround: {...fillParent, borderColor: colors.scrim},
});
