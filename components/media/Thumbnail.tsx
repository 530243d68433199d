import {Image} from 'expo-image';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {MediaItem} from '../../domain/media';
import {centerContent, colors, fillParent} from '../../helpers/theme';
import {useThumbnailUri} from '../../helpers/useMediaUri';
import {Icon} from '../icons/Icon';

/** Fills its parent with the item's thumbnail, or with an icon if it has no readable one. */
export const Thumbnail = ({item}: {item: MediaItem}) => {
  const uri = useThumbnailUri(item);
  // A list recycles this component, so the failure is stored with its URI.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View aria-hidden style={styles.container}>
      {uri === null || uri === failedUri ? (
        <Icon
          name={item.type === 'video' ? 'video-camera' : 'picture'}
          color="textSecondary"
        />
      ) : (
        <Image
          source={{uri}}
          recyclingKey={item.id}
          cachePolicy="memory"
          onError={() => setFailedUri(uri)}
          style={fillParent}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    ...fillParent,
    ...centerContent,
    backgroundColor: colors.control,
    pointerEvents: 'none',
  },
});
