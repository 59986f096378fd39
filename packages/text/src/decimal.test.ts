import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { isBlank, parseDecimal } from './decimal';

describe('parseDecimal', () => {
  test.each([
    ['Western digits', '192', 192],
    ['Arabic-Indic digits', '١٩٢', 192],
    ['Persian digits', '۴۵۶', 456],
    ['zero', '0', 0],
    ['a full stop', '7.5', 7.5],
    ['a comma', '7,5', 7.5],
    ['an Arabic comma', '٧،٥', 7.5],
    ['an Arabic decimal separator', '٧٫٥', 7.5],
    ['a leading separator', '.5', 0.5],
    ['two decimals', '1,25', 1.25],
    ['surrounding spaces', ' \u00a07.5\t', 7.5],
    ['surrounding direction marks', '\u200f\u2066٧٫٥\u2069\u061c', 7.5],
  ])('accepts %s', (_description, text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test.each([
    ['empty text', ''],
    ['only spaces', '  '],
    ['only a separator', '.'],
    ['a trailing separator', '7.'],
    ['a minus sign', '-5'],
    ['a plus sign', '+5'],
    ['an exponent', '1e2'],
    ['a hexadecimal prefix', '0x10'],
    ['Infinity', 'Infinity'],
    ['two separators', '1.2,3'],
    ['three decimals', '1,200'],
    ['an Arabic thousands separator', '١٬٢٠'],
    ['an inner space', '1 20'],
    ['an inner direction mark', '1\u200f20'],
    ['a unit', '60g'],
    ['a vulgar fraction', '1½'],
    ['more digits than a double holds', '9007199254740993'],
  ])('rejects %s', (_description, text) => {
    expect(parseDecimal(text)).toBeNull();
  });

  test('reads every two-decimal number in every digit set and separator', () => {
    const digitSets = fc.constantFrom('0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹');
    const separators = fc.constantFrom('.', ',', '،', '٫');

    fc.assert(
      fc.property(fc.nat(999_999), digitSets, separators, (hundredths, digits, separator) => {
        const text = (hundredths / 100)
          .toFixed(2)
          .replace('.', separator)
          .replace(/\d/g, (digit) => digits.charAt(Number(digit)));

        expect(parseDecimal(text)).toBe(hundredths / 100);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('isBlank', () => {
  test.each([
    ['', true],
    [' \u200f', true],
    ['0', false],
  ])('for %j returns %s', (text, expected) => {
    expect(isBlank(text)).toBe(expected);
  });
});
