import {useState} from 'react';
import {useIntl} from 'react-intl';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import PageControl from 'react-native-ui-lib/pageControl';
import {Button} from '../../components/Button';
import {useServices} from '../../helpers/services';
import {colors, spacing} from '../../helpers/theme';
import {useAppDispatch} from '../../store/hooks';
import {requestPermission} from '../../store/permissionThunks';
import {updateSettings} from '../../store/settings';
import {FocalIllustration} from './FocalIllustration';
import {GalleryIllustration} from './GalleryIllustration';
import {messages} from './messages';
import {MoodIllustration} from './MoodIllustration';
import {WelcomeCard} from './WelcomeCard';

const CARDS = [
  {
    title: messages.focalTitle,
    body: messages.focalBody,
    Illustration: FocalIllustration,
  },
  {
    title: messages.colorTitle,
    body: messages.colorBody,
    Illustration: MoodIllustration,
  },
  {
    title: messages.galleryTitle,
    body: messages.galleryBody,
    Illustration: GalleryIllustration,
  },
];

export const Welcome = () => {
  const {formatMessage} = useIntl();
  const {width} = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const {navigator} = useServices();
  const dispatch = useAppDispatch();
  const [cardIndex, setCardIndex] = useState(0);
  const [isStarting, setIsStarting] = useState(false);

  const handleScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) =>
    setCardIndex(Math.round(event.nativeEvent.contentOffset.x / width));

  const handleStart = async () => {
    setIsStarting(true);
    await dispatch(requestPermission('camera'));
    await dispatch(requestPermission('microphone'));
    dispatch(updateSettings({onboarded: true}));
    navigator.setRoot('Camera');
  };

  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={handleScroll}>
        {CARDS.map(({title, body, Illustration}) => (
          <WelcomeCard
            key={title.id}
            width={width}
            title={formatMessage(title)}
            body={formatMessage(body)}>
            <Illustration />
          </WelcomeCard>
        ))}
      </ScrollView>
      <View
        style={[styles.footer, {paddingBottom: insets.bottom + spacing.sm}]}>
        <View
          accessible
          role="img"
          aria-label={formatMessage(messages.cardPosition, {
            position: cardIndex + 1,
            count: CARDS.length,
          })}>
          <PageControl
            numOfPages={CARDS.length}
            currentPage={cardIndex}
            size={7}
            spacing={spacing.sm}
            color={colors.accent}
            inactiveColor={colors.raised}
          />
        </View>
        <Button
          label={formatMessage(messages.start)}
          isBusy={isStarting}
          onPress={handleStart}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  footer: {
    gap: spacing.xl,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
});
