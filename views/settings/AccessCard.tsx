import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useUnlockTimeLeft} from '../../components/unlock/useUnlockTimeLeft';
import {formatSubscription} from '../../helpers/format';
import {planMessages} from '../../helpers/messages';
import {useServices} from '../../helpers/services';
import {colors, fillParent, radii, spacing} from '../../helpers/theme';
import {
  selectEntitlement,
  selectIsSubscriber,
  selectUnlock,
} from '../../store/access';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';

const UnlockTimeLeft = () =>
  useIntl().formatMessage(messages.unlockedDetail, {time: useUnlockTimeLeft()});

/** The subscription status, with the way to the Paywall. */
export const AccessCard = () => {
  const intl = useIntl();
  const {Gradient, navigator} = useServices();
  const isSubscriber = useAppSelector(selectIsSubscriber);
  const entitlement = useAppSelector(selectEntitlement);
  const isUnlocked = useAppSelector(selectUnlock) !== null;

  const getStatus = () => {
    if (isSubscriber) {
      return {
        title: planMessages.subscriber,
        detail: formatSubscription(intl, entitlement),
      };
    }
    return isUnlocked
      ? {title: messages.unlocked, detail: <UnlockTimeLeft />}
      : {
          title: messages.freePlan,
          detail: intl.formatMessage(messages.freePlanDetail),
        };
  };
  const {title, detail} = getStatus();

  return (
    <View style={styles.card}>
      <Gradient
        isHorizontal
        colors={[colors.accentTint, colors.transparent]}
        style={fillParent}
      />
      <View style={styles.texts}>
        <Text variant="number">{intl.formatMessage(title)}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      <Button
        isCompact
        variant={isSubscriber ? 'secondary' : 'primary'}
        label={intl.formatMessage(
          isSubscriber ? messages.manage : messages.seePlans,
        )}
        onPress={() => navigator.push('Paywall', {})}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.sheet,
  },
  texts: {flex: 1},
});
