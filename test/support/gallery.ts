import {userEvent} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  advanceTime,
  getScreen,
  launchAsSubscriber,
  press,
  pressElement,
  runAndSettle,
} from './app';
import {createItems} from './mediaItems';
import {createTestServices} from './services';

/** Stores the items before launch. The content of each file is its item's id. */
const storeItems = ({fileStorage, keyValueStore}, items) => {
  ['/internal/media', '/internal/thumbnails', '/sd/media'].forEach(path =>
    fileStorage.files.set(path, null),
  );
  for (const item of items) {
    const bytes = new TextEncoder().encode(item.id);
    keyValueStore.values.set(`media:${item.id}`, JSON.stringify(item));
    fileStorage.files.set(`/${item.storage}/${item.uri}`, bytes);
    fileStorage.files.set(`/internal/${item.thumbUri}`, bytes);
  }
};

/** Opens the Gallery on `createItems(overrides)`. An SD card is inserted if an item needs one. */
export const launchToGallery = async (
  overrides,
  fakes = createTestServices(),
) => {
  const items = createItems(overrides);
  storeItems(fakes, items);
  fakes.fileStorage.isSdMounted.set(items.some(item => item.storage === 'sd'));
  const app = await launchAsSubscriber(fakes);
  await press('Open gallery');
  return {...app, items};
};

export const getAccessibleName = element =>
  element.props['aria-label'] ?? element.props.accessibilityLabel;

/** In tree order, which is the visual order until the list recycles a row. */
export const getTiles = () => getScreen().queryAllByTestId('media-tile');

/** Returns each tile's name without its date, such as "Video, 35 mm, 0:12". */
export const getTileNames = () =>
  getTiles().map(tile =>
    getAccessibleName(tile).replace(/, \d+ \w+ \d{4}, [\d:]+/, ''),
  );

export const pressTile = index => pressElement(getTiles()[index]);

export const selectTiles = async (firstIndex, ...otherIndexes) => {
  await userEvent
    .setup({advanceTimers: jest.advanceTimersByTime})
    .longPress(getTiles()[firstIndex]);
  await advanceTime();
  for (const index of otherIndexes) {
    await pressTile(index);
  }
};

export const launchToViewer = async (overrides, index = 0, fakes) => {
  const app = await launchToGallery(overrides, fakes);
  await pressTile(index);
  return app;
};

/** Returns the images in `element`, at any depth. */
export const findImages = element =>
  element.findAll(node => typeof node.type === 'string' && node.props.source);

export const getImageUris = element =>
  findImages(element).map(image => image.props.source.uri);

export const getPager = () => getScreen().getByTestId('viewer-pager');

/** Returns the Viewer's position and item, such as "2 of 3: Photo, 50 mm". */
export const getCurrentPage = () => {
  const [type, lens] = getAccessibleName(getPager()).split(', ');
  return `${getPager().props['aria-valuetext']}: ${type}, ${lens}`;
};

/** Sends the events of a whole gesture to the handler with that test id. */
export const performGesture = async (testId, events = []) => {
  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId(testId), events),
  );
  await advanceTime(500);
};

/** Drags the Viewer's pager in two steps, and releases it at rest. */
export const dragPager = (translationX, translationY = 0) =>
  performGesture(
    'viewer-pan',
    [0, 0, 0.5, 1, 1].map(fraction => ({
      translationX: translationX * fraction,
      translationY: translationY * fraction,
      velocityX: 0,
      velocityY: 0,
    })),
  );
