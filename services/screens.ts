export type EditorTab = 'adjust' | 'crop' | 'lens';

/** The props of each screen, by screen name. */
export interface ScreenParams {
  Welcome: {};
  Camera: {};
  Gallery: {};
  Viewer: {itemId: string};
  Slideshow: {itemIds: string[]};
  Editor: {itemId: string; initialTab: EditorTab};
  Collage: {itemIds: string[]};
  Paywall: {};
  Promotion: {
    kind: 'rewarded' | 'interstitial';
    /** Called once, when the screen unmounts. */
    onClose(isCompleted: boolean): void;
  };
  Settings: {};
  Feedback: {};
  Privacy: {};
  Licenses: {};
}

export type ScreenName = keyof ScreenParams;

/** The screens that also rotate to landscape. */
export const ROTATING_SCREENS: readonly ScreenName[] = ['Viewer', 'Slideshow'];
