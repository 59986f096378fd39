import { expect, test } from '@jest/globals';
import { MINUTE_MS } from '@miqdar/clinical';
import * as ar from './ar';
import * as en from './en';
import { formatAge, formatDate } from './format-date';
import { translators } from './translator';

/** Maps each message's path to its placeholders. A plural is represented by its `other` form. */
function collectPlaceholders(catalog: object, prefix = ''): [string, string[]][] {
  return Object.entries(catalog).flatMap(([key, value]): [string, string[]][] => {
    const message = value.one === undefined ? value : value.other;
    if (typeof message !== 'string') return collectPlaceholders(message, `${prefix}${key}.`);
    return [[prefix + key, [...new Set(message.match(/%\{\w+\}/g))].sort()]];
  });
}

test('uses the same placeholders in both languages', () => {
  expect(Object.fromEntries(collectPlaceholders(ar))).toEqual(
    Object.fromEntries(collectPlaceholders(en)),
  );
});

test.each([
  [0, 'الآن'],
  [1, 'قبل دقيقة'],
  [2, 'قبل دقيقتين'],
  [5, 'قبل 5 دقائق'],
  [25, 'قبل 25 دقيقة'],
  [120, 'قبل ساعتين'],
])('formats an age of %d minutes with its Arabic plural', (minuteCount, expected) => {
  expect(formatAge(minuteCount * MINUTE_MS, translators.ar.t)).toBe(expected);
});

test('formats Arabic dates in the Gregorian calendar with Western digits', () => {
  expect(formatDate(Date.parse('2027-01-10T12:00:00Z'), 'dayMonthYear', 'ar')).toBe(
    '10 يناير 2027',
  );
});
