import {fireEvent} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {
  advanceTime,
  getScreen,
  press,
  runAndSettle,
} from '../../test/support/app';
import {
  findImages,
  getImageUris,
  getTiles,
  launchToGallery,
} from '../../test/support/gallery';

const PHOTOS = [{}, {}, {}];

const getSlides = () => getScreen().getAllByTestId('slide');
const getItemId = slide => getImageUris(slide)[0].match(/item-\d/)[0];
const getCurrentSlide = () => getSlides().at(-2);
const getNextSlide = () => getSlides().at(-1);
const getOpacity = slide => getAnimatedStyle(slide).opacity;

/** Resolves at most 200 ms after the slideshow has started. */
const startSlideshow = async overrides => {
  const app = await launchToGallery(overrides);
  await press('Select');
  await press('Select all');
  await press('Slideshow');
  return app;
};

beforeEach(() => {
  // Animations read `performance.now`, which the fake timers leave alone.
  jest.spyOn(performance, 'now').mockImplementation(() => Date.now());
});

it('shows each photo for 3 s', async () => {
  await startSlideshow(PHOTOS);

  await advanceTime(2750);
  expect(getItemId(getCurrentSlide())).toBe('item-0');
  await advanceTime(250);
  expect(getItemId(getCurrentSlide())).toBe('item-1');
  await advanceTime(3000);
  expect(getItemId(getCurrentSlide())).toBe('item-2');
});

it('crossfades in 0.8 s', async () => {
  await startSlideshow(PHOTOS);
  await advanceTime(3000);

  await advanceTime(400);
  expect(getOpacity(getCurrentSlide())).toBeCloseTo(0.5, 1);
  await advanceTime(420);
  expect(getOpacity(getCurrentSlide())).toBe(1);
});

it('loads the next photo ahead, unseen', async () => {
  await startSlideshow(PHOTOS);

  expect(getItemId(getNextSlide())).toBe('item-1');
  expect(getOpacity(getNextSlide())).toBe(0);
});

it('skips videos, and starts again after the last photo', async () => {
  await startSlideshow([{}, {type: 'video'}, {}]);

  await advanceTime(3000);

  expect(getSlides().map(getItemId)).toEqual(['item-0', 'item-2', 'item-0']);
});

it('skips a photo that cannot be read', async () => {
  await startSlideshow(PHOTOS);

  fireEvent(findImages(getNextSlide())[0], 'error');
  await advanceTime(3000);

  expect(getItemId(getCurrentSlide())).toBe('item-2');
});

it('exits with a notice if no photo can be read', async () => {
  await startSlideshow([{}]);

  fireEvent(findImages(getCurrentSlide())[0], 'error');
  await advanceTime();

  expect(getScreen().getByText('Couldn’t open these photos')).toBeOnTheScreen();
});

it('pauses on a tap, until Resume', async () => {
  await startSlideshow(PHOTOS);

  await press('Pause');
  await advanceTime(7000);
  expect(getItemId(getCurrentSlide())).toBe('item-0');
  await press('Resume');
  await advanceTime(3000);

  expect(getItemId(getCurrentSlide())).toBe('item-1');
});

it('does not advance in the background', async () => {
  const {services} = await startSlideshow(PHOTOS);

  await runAndSettle(() => services.appLifecycle.foreground.set(false));
  await advanceTime(4000);

  expect(getItemId(getCurrentSlide())).toBe('item-0');
});

it('keeps the screen awake only while it plays', async () => {
  const {services} = await startSlideshow(PHOTOS);
  expect(services.wakeLock.isHeld()).toBe(true);

  await press('Pause');

  expect(services.wakeLock.isHeld()).toBe(false);
});

it('exits to the Gallery', async () => {
  await startSlideshow(PHOTOS);

  await press('Pause');
  await press('Exit slideshow');

  expect(getTiles()).toHaveLength(3);
});
