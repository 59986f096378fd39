import { expect, test } from '@jest/globals';
import { getDayRange, getDayStartMs } from './local-days';

test.each([
  [
    'an hour that is the previous day in UTC',
    '2027-01-12T01:30+02:00',
    '2027-01-12T00:00+02:00',
    '2027-01-13T00:00+02:00',
  ],
  [
    'a day without midnight',
    '2027-04-30T12:00+03:00',
    '2027-04-30T01:00+03:00',
    '2027-05-01T00:00+03:00',
  ],
  [
    'a day of 25 hours',
    '2027-10-28T23:30+02:00',
    '2027-10-28T00:00+03:00',
    '2027-10-29T00:00+02:00',
  ],
])('getDayRange returns the local day for %s', (_description, time, expectedStart, expectedEnd) => {
  expect(getDayRange(Date.parse(time))).toEqual({
    startMs: Date.parse(expectedStart),
    endMs: Date.parse(expectedEnd),
  });
});

test.each([
  [1, '2026-12-31T00:00+02:00', '2027-12-31T00:00+02:00'],
  [-1, '2028-01-01T00:00+02:00', '2027-01-01T00:00+02:00'],
])('stepping by %i visits each day of 2027 once', (dayOffset, start, expectedEnd) => {
  const visitedDates = new Set<string>();
  let dayMs = Date.parse(start);

  for (let stepIndex = 0; stepIndex < 365; stepIndex += 1) {
    dayMs = getDayStartMs(dayMs, dayOffset);
    visitedDates.add(new Date(dayMs).toDateString());
  }

  expect(visitedDates.size).toBe(365);
  expect(dayMs).toBe(Date.parse(expectedEnd));
});
