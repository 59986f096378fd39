import { expect, test } from 'vitest';
import { formatDuration, parseDuration } from './duration';

test.each([
  ['3:45', 225],
  ['٣:٤٥', 225],
  ['1:02:03', 3723],
  ['3', null],
  ['3:75', null],
])('parseDuration("%s") is %s', (text, expectedSeconds) => {
  expect(parseDuration(text)).toBe(expectedSeconds);
});

test('parseDuration reads what formatDuration writes for more than an hour', () => {
  expect(parseDuration(formatDuration(3723))).toBe(3723);
});
