import { expect, test } from 'vitest';

import { normalizeDigits } from './digits';

test.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'])('converts %s to Western digits', (digits) => {
  expect(normalizeDigits(digits)).toBe('0123456789');
});

test('keeps every character that is not a digit', () => {
  expect(normalizeDigits('+٢٠ هاتف ٫')).toBe('+20 هاتف ٫');
});
