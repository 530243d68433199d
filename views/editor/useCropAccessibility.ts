import {useIntl} from 'react-intl';
import type {ViewProps} from 'react-native';
import {type CropBounds, dragCrop} from '../../domain/crop';
import {type CropRect, toPixelRect} from '../../domain/geometry';
import {formatDimensions} from '../../helpers/format';
import {cropMessages} from './messages';

/** A fraction of the image. */
const STEP = 0.05;

const MOVE_OFFSETS = {
  moveLeft: {x: -STEP, y: 0},
  moveRight: {x: STEP, y: 0},
  moveUp: {x: 0, y: -STEP},
  moveDown: {x: 0, y: STEP},
};

type MoveName = keyof typeof MOVE_OFFSETS;

const growCrop = (crop: CropRect, growth: number, bounds: CropBounds) =>
  dragCrop(
    dragCrop(crop, {x: -1, y: -1}, {x: -growth, y: -growth}, bounds),
    {x: 1, y: 1},
    {x: growth, y: growth},
    bounds,
  );

/** Returns the props with which a screen reader resizes and moves the crop. */
export const useCropAccessibility = (
  crop: CropRect,
  bounds: CropBounds,
  onChange: (crop: CropRect) => void,
): ViewProps => {
  const intl = useIntl();
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': intl.formatMessage(cropMessages.label),
    'aria-valuetext': formatDimensions(
      intl,
      toPixelRect(crop, bounds.imageSize),
    ),
    accessibilityActions: [
      {name: 'increment'},
      {name: 'decrement'},
      ...(Object.keys(MOVE_OFFSETS) as MoveName[]).map(name => ({
        name,
        label: intl.formatMessage(cropMessages[name]),
      })),
    ],
    onAccessibilityAction: ({nativeEvent: {actionName}}) =>
      onChange(
        actionName in MOVE_OFFSETS
          ? dragCrop(
              crop,
              {x: 0, y: 0},
              MOVE_OFFSETS[actionName as MoveName],
              bounds,
            )
          : growCrop(crop, actionName === 'increment' ? STEP : -STEP, bounds),
      ),
  };
};
