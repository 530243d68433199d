import {act, fireEvent} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {getAnimatedStyle} from 'react-native-reanimated';
import {selectItemPath} from '../../store/library/selectors';
import {selectLatestItem} from '../../store/media';
import {advanceTime, getScreen, press} from './app';

const TRANSITION_SETTLE_MS = 300;

// Reanimated reads `performance.now`, which the fake timers leave alone.
beforeEach(() => {
  jest.spyOn(performance, 'now').mockImplementation(() => jest.now());
});

export const getControl = (name, role = 'button') =>
  getScreen().getByRole(role, {name});

/** Resolves with the guide's width, as a fraction of the viewfinder's, once it has stopped moving. */
export const measureGuideFraction = async () => {
  await advanceTime(TRANSITION_SETTLE_MS);
  const guide = getScreen().getByTestId('guide', {includeHiddenElements: true});
  return parseFloat(getAnimatedStyle(guide).width) / 100;
};

export const getViewfinderSize = () => {
  const {width, height} = StyleSheet.flatten(
    getScreen().getByTestId('viewfinder').props.style,
  );
  return {width, height};
};

/** Sends a gesture through `events`, from touch to release. */
export const performGesture = async (testId, firstEvent, ...laterEvents) => {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      {...firstEvent, state: State.BEGAN},
      {...firstEvent, state: State.ACTIVE},
      ...laterEvents,
      {...(laterEvents.at(-1) ?? firstEvent), state: State.END},
    ]),
  );
  await advanceTime();
};

export const performAccessibilityAction = async (element, actionName) => {
  fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}});
  await advanceTime();
};

export const getLatestItem = ({store}) => selectLatestItem(store.getState());

export const getLatestItemPath = app =>
  selectItemPath(app.store.getState(), getLatestItem(app));

export const startVideo = async () => {
  await press('Video', 'tab');
  await press('Start recording');
};

/** Taps the locked control with that name, completes the ad and closes the sheet. */
export const unlockByAd = async (name, role = 'button') => {
  await press(name, role);
  await press('Watch ad to unlock for 30 min');
  await press('Done');
};
