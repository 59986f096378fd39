import { describe, expect, test } from 'vitest';

import { LIMITS, type QuantityName } from './limits';
import { convertToStoredValue, formatQuantity, GLUCOSE_UNITS } from './units';
import {
  getTargetOrderErrors,
  isValidStoredValue,
  parseGlucose,
  parseQuantity,
} from './validation';

describe('typed glucose that suggests the other unit', () => {
  test.each([
    ['20', 'mgdl', 20],
    ['600', 'mgdl', 600],
    ['١٩٢', 'mgdl', 192],
    ['1.1', 'mmol', 19.8],
    ['33.3', 'mmol', 599.4],
  ] as const)('accepts %s in %s', (text, unit, expectedMgdl) => {
    expect(parseGlucose(text, unit)).toEqual({
      kind: 'valid',
      glucoseMgdl: expect.closeTo(expectedMgdl, 9),
    });
  });

  test.each([
    ['19', 'mgdl', 'mayBeMmol', 'LO'],
    ['5.5', 'mgdl', 'mayBeMmol', 'LO'],
    ['22.5', 'mgdl', 'mayBeMmol', null],
    ['25.0', 'mgdl', 'mayBeMmol', null],
    ['601', 'mgdl', null, 'HI'],
    ['1.0', 'mmol', null, 'LO'],
    ['33.4', 'mmol', 'mayBeLowInMgdl', 'HI'],
    ['69', 'mmol', 'mayBeLowInMgdl', 'HI'],
    ['70', 'mmol', 'mayBeMgdl', 'HI'],
    ['71', 'mmol', 'mayBeMgdl', 'HI'],
  ] as const)('rejects %s in %s with the hint %s', (text, unit, unitHint, meterLimit) => {
    expect(parseGlucose(text, unit)).toEqual({ kind: 'rejected', unitHint, meterLimit });
  });

  test('reports blank text as empty', () => {
    expect(parseGlucose(' ', 'mgdl')).toEqual({ kind: 'empty' });
  });

  test('reports text with a letter as not a number', () => {
    expect(parseGlucose('12o', 'mgdl')).toEqual({ kind: 'notANumber' });
  });
});

describe('accepted ranges', () => {
  describe.each([
    ['tdd', 1, 300],
    ['carbRatio', 1, 500],
    ['isf', 5, 1800],
    ['raiseFactor', 0.5, 50],
    ['targetLow', 70, 100],
    ['targetDefault', 80, 200],
    ['targetHigh', 120, 250],
    ['carbs', 0, 500],
    ['rapidInsulin', 0.01, 100],
    ['basalInsulin', 0.01, 200],
    ['activeInsulin', 0, 100],
    ['givenInsulin', 0, 100],
    ['insulinDurationHours', 3, 6],
    ['doctorLowCarbs', 2, 30],
    ['exchangeGrams', 5, 20],
  ] as const)('%s from %s to %s', (name, min, max) => {
    test.each([min, max])('accepts %s', (value) => {
      expect(parseQuantity(name, String(value), 'mgdl')).toEqual({ kind: 'valid', value });
    });

    test.each([(min - 0.01).toFixed(2), (max + 0.01).toFixed(2)])('rejects %s', (text) => {
      expect(parseQuantity(name, text, 'mgdl').kind).not.toBe('valid');
    });
  });

  test('reports the range in the unit of the typed text', () => {
    expect(parseQuantity('targetDefault', '120', 'mmol')).toEqual({
      kind: 'outOfRange',
      min: 4.4,
      max: 11.1,
    });
  });

  test('converts an ISF typed in mmol/L to mg/dL', () => {
    expect(parseQuantity('isf', '4', 'mmol')).toEqual({ kind: 'valid', value: 72 });
  });

  test('does not convert a quantity that has no glucose unit', () => {
    expect(parseQuantity('carbRatio', '20', 'mmol')).toEqual({ kind: 'valid', value: 20 });
  });

  test('reports an empty field as missing, even where 0 is accepted', () => {
    expect(parseQuantity('carbs', '', 'mgdl')).toEqual({ kind: 'empty' });
  });
});

describe('limits as displayed', () => {
  const displayedLimits = (Object.keys(LIMITS) as QuantityName[]).flatMap((name) =>
    GLUCOSE_UNITS.flatMap((unit) =>
      [LIMITS[name].min, LIMITS[name].max].map((limit) => ({
        name,
        unit,
        text: formatQuantity(name, limit, unit),
      })),
    ),
  );

  test.each(displayedLimits)('accepts $name $text typed in $unit', ({ name, unit, text }) => {
    expect(parseQuantity(name, text, unit).kind).toBe('valid');
  });

  test.each(displayedLimits)('accepts $name $text stored from $unit', ({ name, unit, text }) => {
    expect(isValidStoredValue(name, convertToStoredValue(name, Number(text), unit))).toBe(true);
  });
});

describe('isValidStoredValue', () => {
  test.each([
    ['glucose', 19.4],
    ['glucose', 600.5],
    ['glucose', NaN],
    ['targetDefault', 79],
    ['targetLow', 101],
    ['isf', 4.99],
    ['raiseFactor', 50.05],
    ['carbs', -1],
    ['carbs', Infinity],
    ['rapidInsulin', 0],
  ] as const)('rejects %s %s', (name, value) => {
    expect(isValidStoredValue(name, value)).toBe(false);
  });
});

describe('target order', () => {
  test.each([
    [90, 89, 180, ['defaultNotAboveLow']],
    [90, 90, 180, ['defaultNotAboveLow']],
    [90, 91, 180, []],
    [70, 150, 149, ['highBelowDefault']],
    [70, 150, 150, []],
    [70, 150, 151, []],
  ])('for %s, %s and %s returns %j', (targetLow, targetDefault, targetHigh, expected) => {
    expect(getTargetOrderErrors({ targetLow, targetDefault, targetHigh })).toEqual(expected);
  });
});
