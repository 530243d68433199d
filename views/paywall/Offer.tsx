import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {WatchAdButton} from '../../components/unlock/WatchAdButton';
import type {PlanId} from '../../domain/access';
import {commonMessages} from '../../helpers/messages';
import {useScreen} from '../../helpers/screen';
import {spacing} from '../../helpers/theme';
import {ManageButton} from './ManageButton';
import {messages} from './messages';
import {PaywallLayout} from './PaywallLayout';
import {PlanList} from './PlanList';
import {LoadingCard, StatusCard} from './StatusCard';
import {useCheckout} from './useCheckout';
import {usePlans} from './usePlans';

/** The Paywall of a free user. */
export const Offer = () => {
  const {formatMessage} = useIntl();
  const {state, reload} = usePlans();
  const {operation, outcome, purchase, restore} = useCheckout();
  const [chosenPlanId, setChosenPlanId] = useState<PlanId>();
  const {close} = useScreen();
  const planId =
    state.status === 'loaded'
      ? (chosenPlanId ?? state.plans[0]?.id)
      : undefined;

  const renderPlans = () => {
    switch (state.status) {
      case 'loading':
        return <LoadingCard />;
      case 'loaded':
        return (
          <PlanList
            plans={state.plans}
            selectedPlanId={planId}
            isBusy={operation !== null}
            onSelect={setChosenPlanId}
          />
        );
      default:
        return (
          <StatusCard
            icon={state.status === 'unavailable' ? 'shop' : 'disconnect'}
            title={formatMessage(messages[`${state.status}Title`])}
            body={formatMessage(messages[`${state.status}Body`])}
          />
        );
    }
  };

  const renderPrimaryAction = () => {
    switch (state.status) {
      case 'unavailable':
        return <WatchAdButton onUnlock={close} />;
      case 'unreachable':
        return (
          <Button
            label={formatMessage(commonMessages.retry)}
            onPress={reload}
          />
        );
      default:
        return (
          <>
            <Button
              label={formatMessage(messages.subscribe)}
              isBusy={operation === 'purchase'}
              isDisabled={!planId || operation === 'restore'}
              onPress={() => planId && purchase(planId)}
            />
            <Text
              variant="caption"
              color="textSecondary"
              style={styles.renewal}>
              {formatMessage(messages.renewal)}
            </Text>
          </>
        );
    }
  };

  const footer = (
    <>
      {outcome && (
        <Banner
          icon={outcome === 'pending' ? 'clock-circle' : 'info-circle'}
          text={formatMessage(messages[outcome])}
        />
      )}
      {renderPrimaryAction()}
      <View style={styles.links}>
        <Button
          isCompact
          variant="plain"
          label={formatMessage(messages.restore)}
          isBusy={operation === 'restore'}
          isDisabled={operation === 'purchase'}
          onPress={restore}
        />
        <ManageButton />
      </View>
    </>
  );

  return (
    <PaywallLayout title={formatMessage(messages.title)} footer={footer}>
      {renderPlans()}
    </PaywallLayout>
  );
};

const styles = StyleSheet.create({
  renewal: {textAlign: 'center'},
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    marginTop: -spacing.xs,
  },
});
