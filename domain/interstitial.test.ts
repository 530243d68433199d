import {shouldShowInterstitial} from './interstitial';

const FIFTH_OPEN = {
  galleryOpensSinceAd: 5,
  lastInterstitialAt: null,
  nowMs: Date.parse('2027-01-10T12:00:00Z'),
  isOnline: true,
  isRecording: false,
};

it.each([
  ['on the fifth open', {}],
  ['on a later open, when the fifth was skipped', {galleryOpensSinceAd: 6}],
  [
    '3 minutes after the last one',
    {lastInterstitialAt: '2027-01-10T11:57:00Z'},
  ],
  [
    'after the clock is set back a day',
    {lastInterstitialAt: '2027-01-11T12:00:00Z'},
  ],
])('shows an interstitial %s', (_, conditions) => {
  expect(shouldShowInterstitial({...FIFTH_OPEN, ...conditions})).toBe(true);
});

it.each([
  ['on the fourth open', {galleryOpensSinceAd: 4}],
  [
    'just under 3 minutes after the last one',
    {lastInterstitialAt: '2027-01-10T11:57:00.001Z'},
  ],
  ['offline', {isOnline: false}],
  ['during a recording', {isRecording: true}],
])('shows no interstitial %s', (_, conditions) => {
  expect(shouldShowInterstitial({...FIFTH_OPEN, ...conditions})).toBe(false);
});
