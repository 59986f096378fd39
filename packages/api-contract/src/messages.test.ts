import { expect, test } from 'vitest';
import { messageFieldsSchema } from './messages';

test.each([
  [9, false],
  [10, true],
  [1000, true],
  [1001, false],
])('a body of %i characters is valid: %s', (length, isValid) => {
  const result = messageFieldsSchema.safeParse({ name: 'Name', body: 'س'.repeat(length) });

  expect(result.success).toBe(isValid);
});

test('does not count surrounding whitespace towards the minimum', () => {
  const result = messageFieldsSchema.safeParse({ name: 'Name', body: '   short   ' });

  expect(result.success).toBe(false);
});

test('reads a missing childAge as null', () => {
  expect(messageFieldsSchema.parse({ name: 'Name', body: 'A question' }).childAge).toBeNull();
});
