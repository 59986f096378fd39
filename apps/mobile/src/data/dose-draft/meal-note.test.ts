import { expect, test } from '@jest/globals';
import { createMealNote } from './meal-note';

test('names each food once', () => {
  expect(createMealNote(['Rice, cooked', 'موز', 'Rice, cooked'])).toBe('Rice, cooked + موز');
});

test('keeps a note of exactly 200 characters whole', () => {
  const names = ['a'.repeat(100), 'b'.repeat(97)];

  expect(createMealNote(names)).toBe(names.join(' + '));
});

test('replaces the names that do not fit with an ellipsis', () => {
  expect(createMealNote(['a'.repeat(100), 'b'.repeat(98)])).toBe(`${'a'.repeat(100)} + …`);
});

test('cuts a single name that exceeds the limit', () => {
  expect(createMealNote(['a'.repeat(300)])).toHaveLength(200);
});
