import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('promotion', {
  adLabel: 'Ad',
  close: 'Close ad',
  rewardCountdown: 'Unlocks in {seconds} s',
  seePlans: 'See plans',
  title50: 'The way\nyou saw it.',
  body50:
    '50 mm frames a scene much as your eye does. Subscribers always have it.',
  title85: 'Made for\nportraits.',
  body85:
    'At 85 mm you step back, and faces keep their shape. Subscribers always have it.',
  title135: 'Bring the\ndistance close.',
  body135:
    '135 mm picks one detail out of the landscape. Subscribers always have it.',
});
