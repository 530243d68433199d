// Hermes has no Intl.PluralRules, which ICU plural messages require.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import type {Locale} from 'date-fns';
import {enGB} from 'date-fns/locale/en-GB';
import {enUS} from 'date-fns/locale/en-US';

/**
 * The text is English everywhere. The locale selects date and time formats, and
 * 'en' stands for British ones: the polyfill needs `Intl.Locale`, which Hermes
 * lacks, to match 'en-GB'.
 */
export const selectLocale = (deviceLocale: string): string =>
  deviceLocale.startsWith('en-US') ? 'en-US' : 'en';

export const getDateLocale = (locale: string): Locale =>
  locale === 'en-US' ? enUS : enGB;
