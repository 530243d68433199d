import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import type {IntlShape} from 'react-intl';
import type {MediaItem} from '../../domain/media';
import {
  formatDate,
  formatDuration,
  formatFocalLength,
} from '../../helpers/format';
import {mediaMessages} from './messages';

const DAYS_PER_WEEK = 7;

/** Returns "Today", "Yesterday", a weekday within the last week, or the date. */
export const formatDay = (
  intl: IntlShape,
  date: string,
  nowMs: number,
): string => {
  const ageDays = differenceInCalendarDays(nowMs, date);
  if (ageDays === 0) {
    return intl.formatMessage(mediaMessages.today);
  }
  if (ageDays === 1) {
    return intl.formatMessage(mediaMessages.yesterday);
  }
  const isWithinWeek = ageDays > 0 && ageDays < DAYS_PER_WEEK;
  return formatDate(intl, date, isWithinWeek ? 'EEEE' : 'PPP');
};

/** Returns "50 mm", or "Collage" for an item without a focal length. */
export const formatLens = (intl: IntlShape, focalMm: number | null): string =>
  focalMm === null
    ? intl.formatMessage(mediaMessages.collage)
    : formatFocalLength(intl, focalMm);

/** Returns the item's accessible name. */
export const formatItemLabel = (intl: IntlShape, item: MediaItem): string =>
  [
    intl.formatMessage(mediaMessages[item.type]),
    formatLens(intl, item.focalMm),
    item.durationMs !== null && formatDuration(item.durationMs),
    item.favorite && intl.formatMessage(mediaMessages.favorite),
    formatDate(intl, item.createdAt, 'PPp'),
  ]
    .filter(Boolean)
    .join(', ');
