import { describe, expect, test } from 'vitest';

import { classifyGlucose, formatGlucose, getGlucoseWarning } from './glucose';
import { convertToMgdl } from './units';

const TARGET_RANGE = { targetLowMgdl: 70, targetHighMgdl: 180 };

describe('glucose thresholds compare whole mg/dL values', () => {
  test.each([
    ['LO', 'veryLow'],
    [53, 'veryLow'],
    [54, 'low'],
    [69.4, 'low'],
    [69.5, 'inRange'],
    [70, 'inRange'],
    [180, 'inRange'],
    [181, 'high'],
    [250, 'high'],
    [251, 'veryHigh'],
    ['HI', 'veryHigh'],
  ] as const)('classifies %s mg/dL as %s', (reading, expected) => {
    expect(classifyGlucose(reading, TARGET_RANGE)).toBe(expected);
  });

  test.each([
    [2.9, 'veryLow'],
    [3, 'low'],
    [3.8, 'low'],
    [3.9, 'inRange'],
    [10, 'inRange'],
    [10.1, 'high'],
    [13.9, 'high'],
    [14, 'veryHigh'],
  ])('classifies %s mmol/L as %s', (glucoseMmol, expected) => {
    expect(classifyGlucose(convertToMgdl(glucoseMmol, 'mmol'), TARGET_RANGE)).toBe(expected);
  });

  test('keeps 70 mg/dL in range when targetLow was typed as 3.9 mmol/L', () => {
    const targetLowMgdl = convertToMgdl(3.9, 'mmol');

    expect(classifyGlucose(70, { ...TARGET_RANGE, targetLowMgdl })).toBe('inRange');
  });

  test.each([
    [89, 'low'],
    [90, 'inRange'],
    [141, 'high'],
  ])('classifies %s mg/dL as %s in a target range of 90 to 140', (reading, expected) => {
    expect(classifyGlucose(reading, { targetLowMgdl: 90, targetHighMgdl: 140 })).toBe(expected);
  });
});

describe('severe low, ketone and meter limit warnings', () => {
  test.each([
    ['LO', 'meterLow'],
    [53, 'severeLow'],
    [54, null],
    [55, null],
    [249, null],
    [250, null],
    [250.2, null],
    [251, 'checkKetones'],
    ['HI', 'meterHigh'],
  ] as const)('for %s returns %s', (reading, expected) => {
    expect(getGlucoseWarning(reading)).toBe(expected);
  });
});

describe('formatGlucose', () => {
  test.each([
    [180, 'mmol', '10.0'],
    [70.2, 'mmol', '3.9'],
    [70.2, 'mgdl', '70'],
    ['LO', 'mmol', 'LO'],
  ] as const)('formats %s in %s as %s', (reading, unit, expected) => {
    expect(formatGlucose(reading, unit)).toBe(expected);
  });
});
