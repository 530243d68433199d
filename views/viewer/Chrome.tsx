import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BackButton} from '../../components/BackButton';
import {IconButton} from '../../components/IconButton';
import {formatDay} from '../../components/media/formatItem';
import {TopBar} from '../../components/TopBar';
import {formatDate} from '../../helpers/format';
import {useServices} from '../../helpers/services';
import {colors, fillParent, TRANSITION_MS} from '../../helpers/theme';
import {Caption} from './Caption';
import {isLandscape} from './chromeLayout';
import {Filmstrip} from './Filmstrip';
import {ItemActions} from './ItemActions';
import {messages} from './messages';
import type {CurrentItemProps} from './types';
import type {VideoPlayback} from './useVideoPlayback';
import {VideoControls} from './VideoControls';

const FADE_DISTANCE = 80;

interface Props extends CurrentItemProps {
  dismissDistance: SharedValue<number>;
  isReadable: boolean;
  isVisible: boolean;
  playback: VideoPlayback;
  onOpenSheet(sheet: 'info' | 'delete'): void;
}

/** The bars above and below the picture. */
export const Chrome = ({
  items,
  index,
  item,
  screenSize,
  dismissDistance,
  isReadable,
  isVisible,
  playback,
  onOpenSheet,
}: Props) => {
  const intl = useIntl();
  const {clock} = useServices();
  const insets = useSafeAreaInsets();
  const opacity = useDerivedValue(() =>
    withTiming(isVisible ? 1 : 0, {duration: TRANSITION_MS}),
  );
  const fadeStyle = useAnimatedStyle(() => ({
    opacity:
      opacity.get() *
      interpolate(dismissDistance.get(), [0, FADE_DISTANCE], [1, 0], 'clamp'),
  }));
  const isSideBySide = isLandscape(screenSize);
  const videoControls = item.durationMs !== null && isReadable && (
    <VideoControls durationMs={item.durationMs} playback={playback} />
  );

  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.chrome, isVisible ? styles.interactive : styles.inert]}>
      <Animated.View style={[styles.bar, fadeStyle]}>
        <TopBar
          title={formatDay(intl, item.createdAt, clock.getNowMs())}
          subtitle={formatDate(intl, item.createdAt, 'p')}
          left={<BackButton />}
          right={
            <IconButton
              icon="info-circle"
              label={intl.formatMessage(messages.info)}
              onPress={() => onOpenSheet('info')}
            />
          }
        />
      </Animated.View>
      <Animated.View
        style={[
          styles.bar,
          fadeStyle,
          {
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        {videoControls || (!isSideBySide && <Caption item={item} />)}
        <View style={isSideBySide && styles.sideBySide}>
          <View style={isSideBySide && styles.sideFilmstrip}>
            <Filmstrip items={items} index={index} />
          </View>
          <View style={isSideBySide && styles.sideActions}>
            <ItemActions
              item={item}
              isReadable={isReadable}
              onDelete={() => onOpenSheet('delete')}
            />
          </View>
        </View>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  chrome: {...fillParent, justifyContent: 'space-between'},
  interactive: {pointerEvents: 'box-none'},
  inert: {pointerEvents: 'none'},
  bar: {backgroundColor: colors.overlay},
  sideBySide: {flexDirection: 'row'},
  sideFilmstrip: {flex: 1},
  sideActions: {width: 380},
});
