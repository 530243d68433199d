import {format} from 'date-fns/format';
import type {IntlShape} from 'react-intl';
import type {Entitlement} from '../domain/access';
import type {Size} from '../domain/geometry';
import {getDateLocale} from '../i18n/locale';
import {commonMessages, planMessages} from './messages';

/** Returns "1:05". Fractions of a second are dropped. */
export const formatDuration = (durationMs: number): string => {
  const totalSeconds = Math.floor(Math.max(0, durationMs) / 1000);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
};

/** Returns "01:05". */
export const formatTimer = (durationMs: number): string =>
  formatDuration(durationMs).padStart(5, '0');

/** `pattern` is a date-fns pattern, such as "PPP" or "p". */
export const formatDate = (
  intl: IntlShape,
  date: string | number,
  pattern: string,
): string => format(date, pattern, {locale: getDateLocale(intl.locale)});

export const formatFocalLength = (intl: IntlShape, focalMm: number): string =>
  intl.formatMessage(commonMessages.focalLength, {focalMm});

export const formatMegapixels = (intl: IntlShape, size: Size): string =>
  intl.formatMessage(commonMessages.megapixels, {
    megapixels: (size.width * size.height) / 1e6,
  });

export const formatDimensions = (
  intl: IntlShape,
  {width, height}: Size,
): string => intl.formatMessage(commonMessages.dimensions, {width, height});

/** Uses decimal units, as both phone systems do. */
export const formatBytes = (intl: IntlShape, byteCount: number): string => {
  if (byteCount >= 1e9) {
    return intl.formatMessage(commonMessages.gigabytes, {
      value: byteCount / 1e9,
    });
  }
  if (byteCount >= 1e6) {
    return intl.formatMessage(commonMessages.megabytes, {
      value: byteCount / 1e6,
    });
  }
  return intl.formatMessage(commonMessages.kilobytes, {value: byteCount / 1e3});
};

export const formatSubscription = (
  intl: IntlShape,
  entitlement: Entitlement | null,
): string =>
  entitlement?.plan && entitlement.expiresAt
    ? intl.formatMessage(planMessages.status, {
        plan: intl.formatMessage(planMessages[entitlement.plan]),
        date: formatDate(intl, entitlement.expiresAt, 'PP'),
      })
    : intl.formatMessage(planMessages.allIncluded);
