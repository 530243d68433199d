import type {ComponentType} from 'react';
import type {ScreenName, ScreenParams} from '../services/screens';
import {Camera} from '../views/camera/Camera';
import {Collage} from '../views/collage/Collage';
import {Editor} from '../views/editor/Editor';
import {Feedback} from '../views/feedback/Feedback';
import {Gallery} from '../views/gallery/Gallery';
import {Licenses} from '../views/licenses/Licenses';
import {Paywall} from '../views/paywall/Paywall';
import {Privacy} from '../views/privacy/Privacy';
import {Promotion} from '../views/promotion/Promotion';
import {Settings} from '../views/settings/Settings';
import {Slideshow} from '../views/slideshow/Slideshow';
import {Viewer} from '../views/viewer/Viewer';
import {Welcome} from '../views/welcome/Welcome';

type ScreenLoaders = {
  [Name in ScreenName]: () => ComponentType<ScreenParams[Name]>;
};

// Metro's inline requires evaluate a screen's module when its loader is first called.
export const SCREEN_LOADERS: ScreenLoaders = {
  Camera: () => Camera,
  Collage: () => Collage,
  Editor: () => Editor,
  Feedback: () => Feedback,
  Gallery: () => Gallery,
  Viewer: () => Viewer,
  Slideshow: () => Slideshow,
  Paywall: () => Paywall,
  Promotion: () => Promotion,
  Settings: () => Settings,
  Privacy: () => Privacy,
  Licenses: () => Licenses,
  Welcome: () => Welcome,
};
