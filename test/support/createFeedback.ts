import {randomUUID} from 'node:crypto';

export const DIAGNOSTICS = {
  appVersion: '1.0.0',
  deviceModel: 'Pixel 9',
  osName: 'Android',
  osVersion: '16',
  locale: 'en-GB',
};

/** Returns a valid body for `POST /feedback`. */
export const createFeedback = (overrides = {}) => ({
  id: randomUUID(),
  category: 'idea',
  text: 'Please add a 40 mm lens.',
  includeDiagnostics: false,
  ...overrides,
});
