import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {COLUMN_COUNT} from '../../domain/galleryRows';
import {spacing} from '../../helpers/theme';

/** Returns the side of a square tile. The Gallery is portrait, even below a rotated Viewer. */
export const useTileSize = (): number => {
  const {width, height} = useSafeAreaFrame();
  const gapsWidth = spacing.tileGap * (COLUMN_COUNT - 1);
  return (Math.min(width, height) - gapsWidth) / COLUMN_COUNT;
};
