import { describe, expect, test } from 'vitest';

import { roundToDecimals } from './rounding';
import { convertToMgdl, formatQuantity } from './units';

describe('convertToMgdl', () => {
  test('multiplies mmol/L by 18 without rounding', () => {
    expect(convertToMgdl(3.9, 'mmol')).toBeCloseTo(70.2, 12);
  });

  test('returns mg/dL unchanged', () => {
    expect(convertToMgdl(70.2, 'mgdl')).toBe(70.2);
  });
});

describe('formatQuantity', () => {
  test.each([
    ['isf', 72, 'mgdl', '72'],
    ['isf', 1800 / 7, 'mgdl', '257.1'],
    ['isf', 1800, 'mgdl', '1800'],
    ['isf', 72, 'mmol', '4.0'],
    ['raiseFactor', 3.6, 'mgdl', '3.6'],
    ['raiseFactor', 3.6, 'mmol', '0.20'],
    ['targetDefault', 120, 'mmol', '6.7'],
    ['carbRatio', 500 / 30, 'mmol', '16.67'],
    ['activeInsulin', 1.005, 'mgdl', '1.01'],
    ['glucose', -0.01, 'mmol', '0.0'],
  ] as const)('formats %s %s in %s as %s', (name, storedValue, unit, expected) => {
    expect(formatQuantity(name, storedValue, unit)).toBe(expected);
  });
});

test('roundToDecimals never returns negative zero', () => {
  expect(roundToDecimals(-0.001, 2)).toBe(0);
});
