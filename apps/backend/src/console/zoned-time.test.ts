import { expect, test } from 'vitest';
import { createDateFormatters, parseLocalTime } from './zoned-time';

test.each([
  ['2027-01-15T08:00', 'Africa/Cairo', '2027-01-15T06:00Z'],
  ['2027-07-15T08:00', 'Africa/Cairo', '2027-07-15T05:00Z'],
  ['2027-01-15T01:00', 'Asia/Dubai', '2027-01-14T21:00Z'],
])('%s in %s is %s', (text, timeZone, expectedInstant) => {
  expect(parseLocalTime(text, timeZone)).toEqual({
    kind: 'instant',
    instant: new Date(expectedInstant),
  });
});

test.each([
  ['skips', '2025-04-25T00:30'],
  ['repeats', '2025-10-30T23:30'],
])('a time that daylight saving %s is ambiguous', (_effect, text) => {
  expect(parseLocalTime(text, 'Africa/Cairo')).toEqual({ kind: 'ambiguous' });
});

test.each(['', '2027-01-15', '2027-02-30T08:00', '2027-01-15T08:00+03:00'])(
  '"%s" is malformed',
  (text) => {
    expect(parseLocalTime(text, 'Africa/Cairo')).toEqual({ kind: 'malformed' });
  },
);

test('formatZonedDateTime names the offset of the time zone', () => {
  const { formatZonedDateTime } = createDateFormatters('en', 'Asia/Dubai');

  expect(formatZonedDateTime(new Date('2027-01-14T21:00Z'))).toMatch(
    /^15 Jan 2027, 1:00\sam GMT\+4$/,
  );
});
