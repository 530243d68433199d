import {type IntlShape, useIntl} from 'react-intl';
import type {AdvancedFeature} from '../../domain/access';
import {moodMessages} from '../../helpers/messages';
import {useServices} from '../../helpers/services';
import {Button} from '../Button';
import {SheetActions, SheetMessage} from '../SheetMessage';
import {messages} from './messages';
import {WatchAdButton} from './WatchAdButton';

const formatTitle = ({formatMessage}: IntlShape, feature: AdvancedFeature) => {
  switch (feature.kind) {
    case 'focal':
      return formatMessage(messages.focalTitle, {focalMm: feature.focalMm});
    case 'mood':
      return formatMessage(messages.moodTitle, {
        mood: formatMessage(moodMessages[feature.moodId]),
      });
    default:
      return formatMessage(messages[`${feature.kind}Title`]);
  }
};

export const UnlockOffer = ({feature}: {feature: AdvancedFeature}) => {
  const intl = useIntl();
  const {navigator} = useServices();
  return (
    <>
      <SheetMessage
        overline={intl.formatMessage(messages.overline)}
        title={formatTitle(intl, feature)}
        body={intl.formatMessage(messages.offerBody)}
      />
      <SheetActions>
        <WatchAdButton />
        <Button
          variant="secondary"
          label={intl.formatMessage(messages.subscribe)}
          onPress={() => navigator.push('Paywall', {})}
        />
      </SheetActions>
    </>
  );
};
