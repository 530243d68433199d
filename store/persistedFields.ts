import {boolean, number, object, type Schema, string} from 'yup';
import {PLAN_IDS} from '../domain/access';
import {MOOD_IDS} from '../domain/color';
import {FEEDBACK_CATEGORIES, type FeedbackFormValues} from '../domain/feedback';
import {FOCAL_LOOKS} from '../domain/focal';
import {FLASH_MODES, type Settings} from '../domain/settings';
import type {AccessState} from './access';
import type {FieldSchemas} from './persistSlice';
import type {StorageState} from './storage';

const percentSchema = number().required().min(0).max(100);

const timestampSchema = string().defined().datetime({allowOffset: true});

const tintSchema = object({
  hue: number().required().min(0).max(360),
  amount: percentSchema,
}).required();

export const SETTINGS_FIELD_SCHEMAS: Record<keyof Settings, Schema> = {
  onboarded: boolean(),
  grid: boolean(),
  // A stored 'torch' is invalid, so the torch is never on at launch.
  flash: string().oneOf(FLASH_MODES.filter(mode => mode !== 'torch')),
  lens: string().oneOf(['back', 'front']),
  focalMm: number().oneOf(FOCAL_LOOKS.map(look => look.mm)),
  moodId: string().oneOf(MOOD_IDS),
  moodIntensity: percentSchema,
  grade: object({
    shadow: tintSchema,
    mid: tintSchema,
    highlight: tintSchema,
  }).nullable(),
  watermark: boolean(),
  storage: string().oneOf(['internal', 'sd']),
  copyToDeviceGallery: boolean(),
  galleryOpensSinceAd: number().integer().min(0),
  lastInterstitialAt: timestampSchema.nullable(),
};

export const ACCESS_FIELD_SCHEMAS: FieldSchemas<AccessState> = {
  unlock: object({expiresAt: timestampSchema}).nullable(),
  hasAnnouncedExpiry: boolean(),
  entitlement: object({
    active: boolean().required(),
    plan: string().oneOf(PLAN_IDS).defined().nullable(),
    expiresAt: timestampSchema.nullable(),
    lastCheckedAt: timestampSchema,
  }).nullable(),
};

export const STORAGE_FIELD_SCHEMAS: FieldSchemas<StorageState> = {
  wasCardMounted: boolean(),
  lastSequenceNumber: number().integer().min(0),
  hasRequestedDeviceGallery: boolean(),
};

export const FEEDBACK_FORM_FIELD_SCHEMAS: FieldSchemas<FeedbackFormValues> = {
  category: string().oneOf(FEEDBACK_CATEGORIES),
  text: string(),
  includeDiagnostics: boolean(),
};
