import type {ComponentType} from 'react';
import type {ScreenName, ScreenParams} from './screens';
import type {Unsubscribe} from './unsubscribe';

export interface ScreenHostProps<Name extends ScreenName = ScreenName> {
  /** Identifies one mounted instance of a screen. */
  screenId: string;
  params: ScreenParams[Name];
}

/** One stack of full-screen views, each of which draws its own top bar. */
export interface Navigator {
  /** `loadComponent` is called when the screen is first shown. */
  registerScreen<Name extends ScreenName>(
    name: Name,
    loadComponent: () => ComponentType<ScreenHostProps<Name>>,
  ): void;
  /** Android calls `listener` again each time it recreates the activity. */
  subscribeToLaunch(listener: () => void): void;
  setRoot(name: 'Welcome' | 'Camera'): void;
  /** Ignored if `name` is already on top, so a double tap opens one screen. */
  push<Name extends ScreenName>(name: Name, params: ScreenParams[Name]): void;
  /** Removes that screen from the stack. Ignored if it has already been removed. */
  pop(screenId: string): void;
  popToRoot(): void;
  /** A screen counts as visible from its mount until `listener` receives false. */
  subscribeToVisibility(
    screenId: string,
    listener: (isVisible: boolean) => void,
  ): Unsubscribe;
  /** Android's Back. The newest listener runs first, and returns true to consume the press. */
  subscribeToBackPress(listener: () => boolean): Unsubscribe;
}
