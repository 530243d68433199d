import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('unlock', {
  overline: 'Advanced look',
  focalTitle: 'Shoot at {focalMm} mm',
  moodTitle: 'Shoot in {mood}',
  gradeTitle: 'Grade your colour',
  watermarkTitle: 'Sign your photos',
  allTitle: 'Every lens, every look',
  offerBody:
    'Opens 50, 85 and 135 mm, three more moods, colour grading and the watermark.',
  watchAd: 'Watch ad to unlock for 30 min',
  subscribe: 'Subscribe',
  adUnavailable: 'Ad unavailable, try again later',
  unlockedOverline: 'Unlocked',
  timeLeft: '{time} left',
  unlockedBody: 'Every lens, mood and setting is yours until the time is up.',
  done: 'Done',
});
