import type {Options, ViewAnimationOptions} from 'react-native-navigation';
import {ROTATING_SCREENS, type ScreenName} from '../services/screens';

const BACKGROUND_COLOR = '#000000';
const FADE_DURATION_MS = 200;

/** These screens confirm or delay their exit, which iOS's edge swipe would bypass. */
const EXIT_GUARDED_SCREENS: readonly ScreenName[] = [
  'Editor',
  'Collage',
  'Feedback',
  'Promotion',
];

const FADING_SCREENS: readonly ScreenName[] = [
  'Paywall',
  'Promotion',
  'Slideshow',
];

const createFade = (from: number, to: number): ViewAnimationOptions => ({
  alpha: {from, to, duration: FADE_DURATION_MS},
});

const FADE_ANIMATIONS: Options['animations'] = {
  push: {waitForRender: true, content: {enter: createFade(0, 1)}},
  pop: {content: {exit: createFade(1, 0)}},
};

export const DEFAULT_OPTIONS: Options = {
  topBar: {visible: false},
  statusBar: {style: 'light', drawBehind: true, backgroundColor: 'transparent'},
  navigationBar: {drawBehind: true, backgroundColor: 'transparent'},
  layout: {
    backgroundColor: BACKGROUND_COLOR,
    componentBackgroundColor: BACKGROUND_COLOR,
    orientation: ['portrait'],
  },
  window: {backgroundColor: BACKGROUND_COLOR},
  animations: {setRoot: {waitForRender: true}, push: {waitForRender: true}},
};

export const getScreenOptions = (name: ScreenName): Options => ({
  popGesture: !EXIT_GUARDED_SCREENS.includes(name),
  layout: {
    orientation: ROTATING_SCREENS.includes(name)
      ? ['portrait', 'landscape']
      : ['portrait'],
  },
  ...(name === 'Slideshow' && {statusBar: {visible: false}}),
  ...(FADING_SCREENS.includes(name) && {animations: FADE_ANIMATIONS}),
});
