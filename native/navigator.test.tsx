import {act, render, screen, within} from '@testing-library/react-native';
import {Text} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';
import {getScreenOptions} from './navigationOptions';
import {createNavigator} from './navigator';

// ApplicationMock calls remx's deprecated `connect`, which logs a warning.
jest.mock('remx', () => {
  const remx = jest.requireActual('remx');
  return {...remx, connect: () => remx.observer};
});

const SCREEN_NAMES = ['Camera', 'Gallery', 'Viewer', 'Editor'];

const Screen = ({screenId, params}) => (
  <Text testID={screenId}>{params.itemId}</Text>
);

const launch = async () => {
  mockNativeComponents();
  const navigator = createNavigator();
  const loadedNames = [];
  const startNavigation = () => {
    SCREEN_NAMES.forEach(name =>
      navigator.registerScreen(name, () => {
        loadedNames.push(name);
        return Screen;
      }),
    );
    navigator.subscribeToLaunch(() => navigator.setRoot('Camera'));
  };
  render(<ApplicationMock entryPoint={startNavigation} />);
  await act(async () => {});
  return {navigator, loadedNames};
};

const getVisibleScreenId = () =>
  within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID)).getByTestId(/-\d+$/).props
    .testID;

const open = async (navigator, name, params = {}) => {
  await act(async () => navigator.push(name, params));
  return getVisibleScreenId();
};

describe('navigator', () => {
  it('passes params to the pushed screen', async () => {
    const {navigator} = await launch();

    await open(navigator, 'Viewer', {itemId: 'item-a'});

    expect(screen.getByText('item-a')).toBeTruthy();
  });

  it('loads only the screens that are shown', async () => {
    const {loadedNames} = await launch();

    expect(new Set(loadedNames)).toEqual(new Set(['Camera']));
  });

  it('opens one screen on a double tap', async () => {
    const {navigator} = await launch();

    await act(async () => {
      navigator.push('Gallery', {});
      navigator.push('Gallery', {});
    });

    expect(screen.getAllByTestId(/^Gallery/)).toHaveLength(1);
  });

  it('ignores a second pop of the same screen', async () => {
    const {navigator} = await launch();
    const galleryId = await open(navigator, 'Gallery');
    const viewerId = await open(navigator, 'Viewer');

    await act(async () => {
      navigator.pop(viewerId);
      navigator.pop(viewerId);
    });

    expect(getVisibleScreenId()).toBe(galleryId);
  });

  it('keeps the top screen when a covered screen is popped', async () => {
    const {navigator} = await launch();
    const viewerId = await open(navigator, 'Viewer');
    const editorId = await open(navigator, 'Editor');

    await act(async () => navigator.pop(viewerId));

    expect(getVisibleScreenId()).toBe(editorId);
  });

  it('skips a popped covered screen on the way back', async () => {
    const {navigator} = await launch();
    const viewerId = await open(navigator, 'Viewer');
    const editorId = await open(navigator, 'Editor');
    await act(async () => navigator.pop(viewerId));

    await act(async () => navigator.pop(editorId));

    expect(getVisibleScreenId()).toMatch(/^Camera/);
  });

  it('reopens a screen that a native gesture popped', async () => {
    const {navigator} = await launch();
    const galleryId = await open(navigator, 'Gallery');
    await act(() => Navigation.pop(galleryId));

    const visibleId = await open(navigator, 'Gallery');

    expect(visibleId).toMatch(/^Gallery/);
  });

  it('returns to the root from any depth', async () => {
    const {navigator} = await launch();
    await open(navigator, 'Gallery');
    await open(navigator, 'Viewer');

    await act(async () => navigator.popToRoot());

    expect(getVisibleScreenId()).toMatch(/^Camera/);
  });

  it('reports when a screen is covered and uncovered', async () => {
    const {navigator} = await launch();
    const listener = jest.fn();
    navigator.subscribeToVisibility(getVisibleScreenId(), listener);

    const galleryId = await open(navigator, 'Gallery');
    await act(async () => navigator.pop(galleryId));

    expect(listener.mock.calls.slice(-2)).toEqual([[false], [true]]);
  });

  it('reports the root as visible after popToRoot', async () => {
    const {navigator} = await launch();
    const listener = jest.fn();
    navigator.subscribeToVisibility(getVisibleScreenId(), listener);
    await open(navigator, 'Gallery');

    await act(async () => navigator.popToRoot());

    expect(listener).toHaveBeenLastCalledWith(true);
  });
});

describe('getScreenOptions', () => {
  it.each([
    ['Camera', ['portrait']],
    ['Viewer', ['portrait', 'landscape']],
    ['Slideshow', ['portrait', 'landscape']],
  ])('gives %s the orientations %j', (name, expectedOrientations) => {
    expect(getScreenOptions(name).layout.orientation).toEqual(
      expectedOrientations,
    );
  });

  it.each(['Editor', 'Collage', 'Feedback', 'Promotion'])(
    'disables the pop gesture on %s',
    name => {
      expect(getScreenOptions(name).popGesture).toBe(false);
    },
  );
});
