import {BackHandler} from 'react-native';
import {type Layout, Navigation} from 'react-native-navigation';
import type {Navigator} from '../services/navigator';
import type {ScreenName} from '../services/screens';
import {createCommandQueue} from './commandQueue';
import {DEFAULT_OPTIONS, getScreenOptions} from './navigationOptions';

interface StackEntry {
  screenId: string;
  name: ScreenName;
  /** The library pops only the top screen, so a covered screen waits until it is on top. */
  isPopPending: boolean;
}

interface VisibilitySubscriber {
  screenId: string;
  listener(isVisible: boolean): void;
}

export const createNavigator = (): Navigator => {
  // The library has no way to query its stack.
  let stack: StackEntry[] = [];
  let screenCount = 0;
  const enqueueCommand = createCommandQueue();
  const visibilitySubscribers = new Set<VisibilitySubscriber>();

  const notifyVisibility = (screenId: string, isVisible: boolean) =>
    visibilitySubscribers.forEach(subscriber => {
      if (subscriber.screenId === screenId) {
        subscriber.listener(isVisible);
      }
    });

  const appendEntry = (name: ScreenName, params: object): Layout => {
    const screenId = `${name}-${++screenCount}`;
    stack.push({screenId, name, isPopPending: false});
    return {
      component: {
        id: screenId,
        name,
        passProps: {screenId, params},
        options: getScreenOptions(name),
      },
    };
  };

  const popPendingEntries = () => {
    const topEntry = stack.at(-1);
    if (topEntry?.isPopPending && stack.length > 1) {
      stack.pop();
      enqueueCommand(() => Navigation.pop(topEntry.screenId));
      popPendingEntries();
    }
  };

  // `willAppear` rather than `didAppear`, so that the camera starts during the transition.
  Navigation.events().registerComponentWillAppearListener(({componentId}) =>
    notifyVisibility(componentId, true),
  );
  Navigation.events().registerComponentDidDisappearListener(({componentId}) =>
    notifyVisibility(componentId, false),
  );
  Navigation.events().registerScreenPoppedListener(({componentId}) => {
    if (stack.some(entry => entry.screenId === componentId)) {
      stack = stack.filter(entry => entry.screenId !== componentId);
      popPendingEntries();
    }
  });

  return {
    registerScreen: (name, loadComponent) => {
      Navigation.registerComponent(name, loadComponent);
    },
    subscribeToLaunch: listener => {
      Navigation.events().registerAppLaunchedListener(() => {
        Navigation.setDefaultOptions(DEFAULT_OPTIONS);
        listener();
      });
    },
    setRoot: name => {
      stack = [];
      const root = {stack: {children: [appendEntry(name, {})]}};
      enqueueCommand(() => Navigation.setRoot({root}));
    },
    push: (name, params) => {
      const topEntry = stack.at(-1);
      if (topEntry && topEntry.name !== name) {
        const layout = appendEntry(name, params);
        enqueueCommand(() => Navigation.push(topEntry.screenId, layout));
      }
    },
    pop: screenId => {
      const entry = stack.find(candidate => candidate.screenId === screenId);
      if (entry) {
        entry.isPopPending = true;
        popPendingEntries();
      }
    },
    popToRoot: () => {
      const [rootEntry] = stack;
      if (rootEntry && stack.length > 1) {
        stack = [rootEntry];
        enqueueCommand(() => Navigation.popToRoot(rootEntry.screenId));
        notifyVisibility(rootEntry.screenId, true);
      }
    },
    subscribeToVisibility: (screenId, listener) => {
      const subscriber = {screenId, listener};
      visibilitySubscribers.add(subscriber);
      return () => visibilitySubscribers.delete(subscriber);
    },
    subscribeToBackPress: listener => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        listener,
      );
      return () => subscription.remove();
    },
  };
};
