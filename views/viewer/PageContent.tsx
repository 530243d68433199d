import {Image} from 'expo-image';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {EmptyState} from '../../components/EmptyState';
import {mediaMessages} from '../../components/media/messages';
import {Thumbnail} from '../../components/media/Thumbnail';
import {fitInside, type Size} from '../../domain/geometry';
import type {MediaItem} from '../../domain/media';
import {
  applyInset,
  type BarHeights,
  getZoomBetweenBars,
  NO_ZOOM,
} from '../../domain/pager';
import {useServices} from '../../helpers/services';
import {fillParent} from '../../helpers/theme';
import {useItemUri} from '../../helpers/useMediaUri';
import {messages} from './messages';
import type {VideoPlayback} from './useVideoPlayback';
import type {ZoomValues} from './useZoom';

interface Props {
  item: MediaItem;
  screenSize: Size;
  barHeights: BarHeights;
  /** `zoom`, `isZoomed` and `playback` apply only to the current page. */
  isCurrent: boolean;
  zoom: ZoomValues;
  isZoomed: boolean;
  playback: VideoPlayback;
  isUnreadable: boolean;
  onUnreadable(itemId: string): void;
}

export const PageContent = ({
  item,
  screenSize,
  barHeights,
  isCurrent,
  zoom,
  isZoomed,
  playback,
  isUnreadable,
  onUnreadable,
}: Props) => {
  const {formatMessage} = useIntl();
  const {VideoPlayer} = useServices();
  const uri = useItemUri(item);
  const {width, height} = fitInside(item, screenSize);
  const inset = getZoomBetweenBars({width, height}, screenSize, barHeights);
  const {x, y, scale, insetFraction} = zoom;
  const zoomStyle = useAnimatedStyle(() => {
    const transform = applyInset(
      isCurrent ? {x: x.get(), y: y.get(), scale: scale.get()} : NO_ZOOM,
      inset,
      insetFraction.get(),
    );
    return {
      transform: [
        {translateX: transform.x},
        {translateY: transform.y},
        {scale: transform.scale},
      ],
    };
  });

  const {type} = item;
  if (uri === null || isUnreadable) {
    const [icon, title, body] =
      uri === null
        ? ([
            'sdCard',
            mediaMessages.cardRemoved,
            messages.cardRemovedBody,
          ] as const)
        : ([
            'warning',
            messages.unreadableTitle,
            messages.unreadableBody,
          ] as const);
    return (
      <View style={[fillParent, barHeights]}>
        <EmptyState
          icon={icon}
          title={formatMessage(title, {type})}
          body={formatMessage(body, {type})}
        />
      </View>
    );
  }

  const reportError = () => onUnreadable(item.id);
  return (
    <Animated.View
      testID={isCurrent ? 'viewer-picture' : undefined}
      style={[{width, height}, zoomStyle]}>
      <Thumbnail item={item} />
      {type === 'photo' && (
        <Image
          source={{uri}}
          cachePolicy="memory"
          priority={isCurrent ? 'high' : 'normal'}
          onError={reportError}
          style={fillParent}
        />
      )}
      {type === 'photo' && isCurrent && isZoomed && (
        // The image above is decoded at the size of the screen.
        <Image
          source={{uri}}
          cachePolicy="none"
          allowDownscaling={false}
          style={fillParent}
        />
      )}
      {type === 'video' && isCurrent && (
        <VideoPlayer
          {...playback.playerProps}
          uri={uri}
          onError={reportError}
          style={fillParent}
        />
      )}
    </Animated.View>
  );
};
