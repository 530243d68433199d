import {useEffect, useEffectEvent} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import mountainImage from '../../assets/images/mountain_path.jpg';
import {Button} from '../../components/Button';
import {GuidedPicture} from '../../components/GuidedPicture';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {TopBar} from '../../components/TopBar';
import {formatFocalLength} from '../../helpers/format';
import {useScreen} from '../../helpers/screen';
import {useServices} from '../../helpers/services';
import {colors, radii, spacing, TOP_BAR_HEIGHT} from '../../helpers/theme';
import type {ScreenParams} from '../../services/screens';
import {messages} from './messages';
import {useElapsedSeconds} from './useElapsedSeconds';

const REWARD_SECONDS = 15;
const SLIDE_SECONDS = 5;
const SLIDE_FOCAL_LENGTHS = [50, 85, 135] as const;

/** The focal length that the whole picture stands for. */
const PICTURE_FOCAL_MM = 34;

/** The app's own ad for the advanced focal lengths. */
export const Promotion = ({kind, onClose}: ScreenParams['Promotion']) => {
  const intl = useIntl();
  const insets = useSafeAreaInsets();
  const {navigator} = useServices();
  const {close} = useScreen();
  const elapsedSeconds = useElapsedSeconds();
  const seconds = Math.max(0, REWARD_SECONDS - elapsedSeconds);
  const isCompleted = kind === 'rewarded' && seconds === 0;
  // The last slide stays once the sequence has ended.
  const focalMm =
    SLIDE_FOCAL_LENGTHS[Math.floor(elapsedSeconds / SLIDE_SECONDS)] ?? 135;

  const reportClose = useEffectEvent(() => onClose(isCompleted));
  useEffect(() => () => reportClose(), []);
  useEffect(() => {
    if (isCompleted) {
      close();
    }
  }, [isCompleted, close]);

  return (
    <>
      <View style={styles.picture}>
        <GuidedPicture
          assetId={mountainImage}
          guideFraction={PICTURE_FOCAL_MM / focalMm}
          topInset={insets.top + TOP_BAR_HEIGHT}
        />
        <TopBar
          left={
            <Text variant="label" color="textOnAccent" style={styles.adLabel}>
              {intl.formatMessage(messages.adLabel)}
            </Text>
          }
          title={
            kind === 'rewarded'
              ? intl.formatMessage(messages.rewardCountdown, {seconds})
              : undefined
          }
          right={
            <IconButton
              icon="close"
              background="scrim"
              label={intl.formatMessage(messages.close)}
              onPress={close}
            />
          }
        />
      </View>
      <View style={[styles.texts, {paddingBottom: insets.bottom + spacing.lg}]}>
        <Text variant="overline" color="accent">
          {formatFocalLength(intl, focalMm)}
        </Text>
        <Text role="heading" variant="hero">
          {intl.formatMessage(messages[`title${focalMm}`])}
        </Text>
        <Text color="textSecondary">
          {intl.formatMessage(messages[`body${focalMm}`])}
        </Text>
        {kind === 'interstitial' && (
          <Button
            label={intl.formatMessage(messages.seePlans)}
            onPress={() => {
              navigator.push('Paywall', {});
              close();
            }}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  picture: {flex: 1},
  adLabel: {
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.thumbnail / 2,
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
  texts: {gap: spacing.sm, paddingHorizontal: spacing.xl},
  button: {marginTop: spacing.lg},
});
