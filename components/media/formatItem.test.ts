import {createIntl} from 'react-intl';
import {formatDay} from './formatItem';

const intl = createIntl({locale: 'en'});
const NOW_MS = new Date(2027, 0, 10, 0, 5).getTime();

describe('formatDay', () => {
  it.each([
    [10, 'Today'],
    [9, 'Yesterday'],
    [4, 'Monday'],
    [3, '3 January 2027'],
    [11, '11 January 2027'],
  ])('on 10 January names day %i "%s"', (day, expected) => {
    const date = new Date(2027, 0, day, 23, 55).toISOString();

    expect(formatDay(intl, date, NOW_MS)).toBe(expected);
  });
});
