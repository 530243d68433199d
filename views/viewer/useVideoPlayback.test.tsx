import {fireEvent} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {
  advanceTime,
  getScreen,
  press,
  runAndSettle,
} from '../../test/support/app';
import {
  dragPager,
  launchToViewer,
  performGesture,
} from '../../test/support/gallery';
import {createTestServices} from '../../test/support/services';

const VIDEO = {type: 'video', durationMs: 20_000};

const getPlayer = () => getScreen().getByTestId('video-player');
const getScrubber = () => getScreen().getByLabelText('Playback position');
const getPositionText = () => getScrubber().props['aria-valuetext'];

/** The test layout makes the track 390 pt wide. */
const scrubThrough = xs =>
  performGesture(
    'scrubber-pan',
    xs.map(x => ({x})),
  );

it('plays the video that was opened, until Pause', async () => {
  await launchToViewer([VIDEO]);
  expect(getPlayer().props.isPaused).toBe(false);

  await press('Pause');

  expect(getPlayer().props.isPaused).toBe(true);
});

it('offers no Edit or Crop for a video', async () => {
  await launchToViewer([VIDEO]);

  expect(getScreen().getByRole('button', {name: 'Edit'})).toBeDisabled();
  expect(getScreen().getByRole('button', {name: 'Crop'})).toBeDisabled();
});

it('returns to the start at the end', async () => {
  await launchToViewer([VIDEO]);
  await runAndSettle(() => getPlayer().props.onProgress(19_900));

  await runAndSettle(() => getPlayer().props.onEnd());

  expect(getPlayer().props.isPaused).toBe(true);
  expect(getPositionText()).toBe('0:00 of 0:20');
});

it('explains a video that does not play', async () => {
  await launchToViewer([VIDEO]);

  await runAndSettle(() => getPlayer().props.onError());

  expect(getScreen().getByText('Can’t open this video')).toBeOnTheScreen();
});

describe('stops', () => {
  it('when paged away', async () => {
    await launchToViewer([VIDEO, {}]);

    await dragPager(-300);
    expect(getScreen().queryByTestId('video-player')).toBeNull();
    await dragPager(300);

    expect(getPlayer().props.isPaused).toBe(true);
  });

  it('when another screen covers it', async () => {
    const {services} = await launchToViewer([VIDEO]);

    await runAndSettle(() => services.navigator.push('Settings', {}));
    await press('Back');

    expect(getPlayer().props.isPaused).toBe(true);
  });

  it('in the background', async () => {
    const {services} = await launchToViewer([VIDEO]);

    await runAndSettle(() => services.appLifecycle.foreground.set(false));
    await runAndSettle(() => services.appLifecycle.foreground.set(true));

    expect(getPlayer().props.isPaused).toBe(true);
  });
});

describe('the scrubber', () => {
  it('follows playback', async () => {
    await launchToViewer([VIDEO]);

    await runAndSettle(() => getPlayer().props.onProgress(7200));

    expect(getPositionText()).toBe('0:07 of 0:20');
  });

  it('seeks the player to the finger', async () => {
    const seekTo = jest.fn();
    const VideoPlayer = ({ref}) => {
      useImperativeHandle(ref, () => ({seekTo}));
      return null;
    };
    await launchToViewer([VIDEO], 0, {...createTestServices(), VideoPlayer});

    await scrubThrough([10, 50, 100, 195]);

    expect(seekTo).toHaveBeenLastCalledWith(10_000);
  });

  it('steps by a tenth with a screen reader', async () => {
    await launchToViewer([VIDEO]);

    fireEvent(getScrubber(), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });
    await advanceTime();

    expect(getPositionText()).toBe('0:02 of 0:20');
  });
});
