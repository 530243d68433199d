import type {IntlShape} from 'react-intl';
import {formatLens} from '../../components/media/formatItem';
import {isNeutralGrade} from '../../domain/color';
import type {Exposure, MediaItem} from '../../domain/media';
import {
  formatBytes,
  formatDimensions,
  formatDuration,
  formatMegapixels,
} from '../../helpers/format';
import {moodMessages} from '../../helpers/messages';
import type {Message} from '../../i18n/createMessages';
import {infoMessages} from './messages';

/** Cameras show a longer exposure as a decimal, and a shorter one as a fraction. */
const MAX_FRACTIONAL_EXPOSURE_SECONDS = 0.25;

export interface Fact {
  label: string;
  value: string;
}

const formatExposureTime = ({formatMessage}: IntlShape, seconds: number) =>
  seconds <= MAX_FRACTIONAL_EXPOSURE_SECONDS
    ? formatMessage(infoMessages.shortExposure, {
        denominator: Math.round(1 / seconds),
      })
    : formatMessage(infoMessages.longExposure, {seconds});

const formatExposure = (
  intl: IntlShape,
  {exposureTimeSeconds, fNumber, iso}: Exposure,
) =>
  [
    exposureTimeSeconds && formatExposureTime(intl, exposureTimeSeconds),
    fNumber && intl.formatMessage(infoMessages.aperture, {fNumber}),
    iso && intl.formatMessage(infoMessages.iso, {iso}),
  ]
    .filter(Boolean)
    .join(' · ');

const formatMood = (
  {formatMessage}: IntlShape,
  {moodId, moodIntensity}: MediaItem,
) => {
  if (moodId === null) {
    return null;
  }
  return moodIntensity
    ? formatMessage(infoMessages.moodValue, {
        mood: formatMessage(moodMessages[moodId]),
        intensity: moodIntensity,
      })
    : formatMessage(moodMessages.natural);
};

/** The three cards of the Info sheet. */
export const getHeadlineFacts = (intl: IntlShape, item: MediaItem): Fact[] => [
  {
    label: intl.formatMessage(
      item.focalMm === null ? infoMessages.photos : infoMessages.focalLength,
    ),
    value: formatLens(intl, item.focalMm),
  },
  {label: formatDimensions(intl, item), value: formatMegapixels(intl, item)},
  {
    label: intl.formatMessage(infoMessages.size),
    value: formatBytes(intl, item.sizeBytes),
  },
];

/** The rows of the Info sheet. A fact that the item lacks has no row. */
export const getDetailFacts = (intl: IntlShape, item: MediaItem): Fact[] => {
  const {formatMessage} = intl;
  const {durationMs, exposure, grade, storage} = item;
  const rows: [Message, string | null][] = [
    [
      infoMessages.duration,
      durationMs === null ? null : formatDuration(durationMs),
    ],
    [infoMessages.mood, formatMood(intl, item)],
    [
      infoMessages.grade,
      isNeutralGrade(grade) ? null : formatMessage(infoMessages.gradeValue),
    ],
    [infoMessages.exposure, exposure && formatExposure(intl, exposure)],
    [infoMessages.savedTo, formatMessage(infoMessages[storage])],
    [infoMessages.location, formatMessage(infoMessages.none)],
  ];
  return rows.flatMap(([label, value]) =>
    value ? {label: formatMessage(label), value} : [],
  );
};
