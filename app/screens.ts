import type {ComponentType} from 'react';
import type {ScreenName, ScreenParams} from '../services/screens';
import {Paywall} from '../views/paywall/Paywall';
import {Promotion} from '../views/promotion/Promotion';
import {Welcome} from '../views/welcome/Welcome';

type ScreenLoaders = {
  [Name in ScreenName]?: () => ComponentType<ScreenParams[Name]>;
};

// Metro's inline requires evaluate a screen's module when its loader is first called.
export const SCREEN_LOADERS: ScreenLoaders = {
  Paywall: () => Paywall,
  Promotion: () => Promotion,
  Welcome: () => Welcome,
};
