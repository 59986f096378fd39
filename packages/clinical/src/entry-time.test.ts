import { expect, test } from 'vitest';

import { isAllowedEntryTime, isCurrentReading } from './entry-time';
import { MINUTE_MS } from './time';

test('isAllowedEntryTime accepts up to 5 minutes after nowMs', () => {
  expect(isAllowedEntryTime(5 * MINUTE_MS, 0)).toBe(true);
  expect(isAllowedEntryTime(5 * MINUTE_MS + 1, 0)).toBe(false);
});

test('isCurrentReading ends 10 minutes after takenAtMs', () => {
  expect(isCurrentReading(0, 10 * MINUTE_MS - 1)).toBe(true);
  expect(isCurrentReading(0, 10 * MINUTE_MS)).toBe(false);
});
