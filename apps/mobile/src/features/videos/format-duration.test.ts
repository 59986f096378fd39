import { expect, test } from '@jest/globals';
import { formatDuration } from './format-duration';

test.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [3599, '59:59'],
  [3605, '1:00:05'],
])('formats %d seconds as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
