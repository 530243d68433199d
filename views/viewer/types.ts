import type {Size} from '../../domain/geometry';
import type {MediaItem} from '../../domain/media';

export interface CurrentItemProps {
  /** In the Gallery's order. */
  items: MediaItem[];
  index: number;
  /** `items[index]`. */
  item: MediaItem;
  screenSize: Size;
}
