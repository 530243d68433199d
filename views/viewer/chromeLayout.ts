import type {EdgeInsets} from 'react-native-safe-area-context';
import {ACTION_BUTTON_HEIGHT} from '../../components/media/ActionButton';
import type {Size} from '../../domain/geometry';
import type {BarHeights} from '../../domain/pager';
import {MIN_TARGET_SIZE, TOP_BAR_HEIGHT} from '../../helpers/theme';

export const CAPTION_HEIGHT = MIN_TARGET_SIZE;
export const FILMSTRIP_HEIGHT = 56;

export const isLandscape = ({width, height}: Size): boolean => width > height;

/** In landscape the bars lie over the picture, which would otherwise be too small. */
export const getBarHeights = (
  screenSize: Size,
  insets: EdgeInsets,
): BarHeights =>
  isLandscape(screenSize)
    ? {top: 0, bottom: 0}
    : {
        top: insets.top + TOP_BAR_HEIGHT,
        bottom:
          CAPTION_HEIGHT +
          FILMSTRIP_HEIGHT +
          ACTION_BUTTON_HEIGHT +
          insets.bottom,
      };
