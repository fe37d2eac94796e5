import { setDefaultLocale } from '@/testing/setDefaultLocale';
import { setTimeZone } from '@/testing/setTimeZone';
import { TIME_ZONES } from '@/testing/timeZones';

/** Returns a fresh copy of the module, because it caches its formatters. */
function loadFormatting(locale: string) {
  setDefaultLocale(locale);
  jest.resetModules();
  return jest.requireActual<typeof import('./formatting')>('./formatting');
}

it('formats dates in the phone’s locale', () => {
  const formatting = loadFormatting('en-GB');

  expect(formatting.formatDayMonth('2027-01-14')).toBe('14 January');
  expect(formatting.formatFullDate('2027-01-14')).toBe('14 January 2027');
  expect(formatting.formatWeekday('2027-01-14')).toBe('Thursday');
  expect(formatting.formatMonth('2027-01')).toBe('January 2027');
  expect(formatting.formatDateRange('2026-12-28', '2027-01-03')).toBe('28 Dec to 3 Jan');
});

// ICU versions differ in the space before AM and in a leading zero.
it.each([
  ['en-US', 0, /^12:00\sAM$/],
  ['en-US', 20, /^8:00\sPM$/],
  ['en-GB', 20, /^20:00$/],
])('formats an hour in %s: %d', (locale, hour, expected) => {
  expect(loadFormatting(locale).formatHour(hour)).toMatch(expected);
});

it.each(TIME_ZONES)('keeps a date key’s day in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(loadFormatting('en-US').formatWeekdayDate('2027-01-01')).toBe('Friday, January 1');
});

it('formats a timestamp in local time, even after the time zone changes', () => {
  const { formatTimestampDate, formatTimestampTime } = loadFormatting('en-GB');
  const formatTimestamp = (timestamp: string) =>
    `${formatTimestampDate(timestamp)} ${formatTimestampTime(timestamp)}`;

  setTimeZone('America/Chicago');
  expect(formatTimestamp('2027-01-15T01:05:00.000Z')).toBe('14 January 2027 19:05');

  setTimeZone('Asia/Tokyo');
  expect(formatTimestamp('2027-01-15T01:05:00.000Z')).toBe('15 January 2027 10:05');
});

it.each([
  [0, '0 days'],
  [1, '1 day'],
  [2, '2 days'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(loadFormatting('en-GB').formatCount(count, 'day')).toBe(expected);
});
