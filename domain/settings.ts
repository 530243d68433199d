import {type ColorSettings, NEUTRAL_COLOR} from './color';
import {FALLBACK_FOCAL_MM} from './focal';
import type {StorageLocation} from './media';

export const FLASH_MODES = ['off', 'auto', 'on', 'torch'] as const;

export type FlashMode = (typeof FLASH_MODES)[number];

export type LensPosition = 'back' | 'front';

export interface Settings extends ColorSettings {
  onboarded: boolean;
  grid: boolean;
  flash: FlashMode;
  lens: LensPosition;
  focalMm: number;
  watermark: boolean;
  storage: StorageLocation;
  copyToDeviceGallery: boolean;
  galleryOpensSinceAd: number;
  lastInterstitialAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  ...NEUTRAL_COLOR,
  onboarded: false,
  grid: false,
  flash: 'off',
  lens: 'back',
  focalMm: FALLBACK_FOCAL_MM,
  watermark: false,
  storage: 'internal',
  copyToDeviceGallery: true,
  galleryOpensSinceAd: 0,
  lastInterstitialAt: null,
};
