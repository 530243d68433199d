import {createIntl} from 'react-intl';
import {
  formatBytes,
  formatDuration,
  formatMegapixels,
  formatTimer,
} from './format';

const intl = createIntl({locale: 'en-GB', defaultLocale: 'en-GB'});

it.each([
  [0, '0:00'],
  [5999, '0:05'],
  [65_000, '1:05'],
  [6_000_000, '100:00'],
])('formats a duration of %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it('pads the minutes of a timer', () => {
  expect(formatTimer(5000)).toBe('00:05');
});

it.each([
  [48_400, '48 KB'],
  [1_440_000, '1.4 MB'],
  [41.2e9, '41.2 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatBytes(intl, byteCount)).toBe(expected);
});

it('formats megapixels with one decimal', () => {
  expect(formatMegapixels(intl, {width: 854, height: 1138})).toBe('1.0 MP');
});
