import type {ComponentType} from 'react';
import type {Navigator, ScreenHostProps} from '../../services/navigator';
import type {ScreenName} from '../../services/screens';
import {createObservable} from '../observable';

export interface StackEntry extends ScreenHostProps {
  name: ScreenName;
  Screen: ComponentType<ScreenHostProps>;
}

/** Holds the stack that `PhoneFrame` renders. */
export const createFakeNavigator = () => {
  const stack = createObservable<StackEntry[]>([]);
  const loaders = new Map<ScreenName, () => unknown>();
  let backListeners: (() => boolean)[] = [];
  let screenCount = 0;

  const createEntry = (
    name: ScreenName,
    params: StackEntry['params'],
  ): StackEntry => {
    const loadComponent = loaders.get(name);
    if (!loadComponent) {
      throw new Error(`Screen "${name}" is not registered`);
    }
    const Screen = loadComponent() as StackEntry['Screen'];
    return {name, params, Screen, screenId: `${name}-${++screenCount}`};
  };

  const navigator: Navigator = {
    registerScreen: (name, loadComponent) => loaders.set(name, loadComponent),
    subscribeToLaunch: listener => listener(),
    setRoot: name => stack.set([createEntry(name, {})]),
    push: (name, params) => {
      if (stack.get().at(-1)?.name !== name) {
        stack.set([...stack.get(), createEntry(name, params)]);
      }
    },
    pop: screenId =>
      stack.set(
        stack
          .get()
          .filter((entry, index) => index === 0 || entry.screenId !== screenId),
      ),
    popToRoot: () => stack.set(stack.get().slice(0, 1)),
    subscribeToVisibility: (screenId, listener) =>
      stack.subscribe(entries =>
        listener(entries.at(-1)?.screenId === screenId),
      ),
    subscribeToBackPress: listener => {
      backListeners = [listener, ...backListeners];
      return () => {
        backListeners = backListeners.filter(other => other !== listener);
      };
    },
  };

  const pressBack = () => {
    const topEntry = stack.get().at(-1);
    if (topEntry && !backListeners.some(listener => listener())) {
      navigator.pop(topEntry.screenId);
    }
  };
  return {...navigator, stack, pressBack};
};
