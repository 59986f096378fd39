import { describe, expect, test } from 'vitest';

import { calculateBolus, type BolusInput } from './bolus';

function createBolusInput(overrides: Partial<BolusInput>): BolusInput {
  return {
    glucoseMgdl: 120,
    targetMgdl: 120,
    targetLowMgdl: 70,
    carbsG: 0,
    activeInsulinUnits: 0,
    carbRatio: 20,
    isf: 72,
    doseIncrementUnits: 0.5,
    ...overrides,
  };
}

describe('total', () => {
  test('adds the meal dose and the correction', () => {
    const result = calculateBolus(createBolusInput({ glucoseMgdl: 192, carbsG: 60 }));

    expect(result).toMatchObject({ kind: 'dose', mealUnits: 3, correctionUnits: 1, totalUnits: 4 });
  });

  test('subtracts active insulin', () => {
    const result = calculateBolus(createBolusInput({ carbsG: 60, activeInsulinUnits: 1 }));

    expect(result).toMatchObject({ totalUnits: 2 });
  });

  test('is 0 when active insulin exceeds the need', () => {
    const result = calculateBolus(createBolusInput({ carbsG: 20, activeInsulinUnits: 5 }));

    expect(result).toMatchObject({ totalUnits: 0, isRoundedDown: false });
  });
});

describe('rounding down to the pen increment', () => {
  test.each([
    [59.99, 0.5, 2.5, true],
    [60, 0.5, 3, false],
    [60.01, 0.5, 3, true],
    [70, 0.5, 3.5, false],
    [79.99, 1, 3, true],
    [80, 1, 4, false],
  ] as const)(
    '%s g at an increment of %s gives %s units',
    (carbsG, doseIncrementUnits, totalUnits, isRoundedDown) => {
      const result = calculateBolus(createBolusInput({ carbsG, doseIncrementUnits }));

      expect(result).toMatchObject({ totalUnits, isRoundedDown });
    },
  );

  test('rounds the sum and not its parts', () => {
    const result = calculateBolus(createBolusInput({ carbsG: 5, glucoseMgdl: 138 }));

    expect(result).toMatchObject({ mealUnits: 0.25, correctionUnits: 0.25, totalUnits: 0.5 });
  });

  test('loses no increment to floating-point error', () => {
    const result = calculateBolus(createBolusInput({ carbsG: 46, activeInsulinUnits: 0.8 }));

    expect(result).toMatchObject({ totalUnits: 1.5, isRoundedDown: false });
  });
});

describe('glucose below target', () => {
  test.each([
    [70, 0, true],
    [119, 0, true],
    [120, 0, false],
    [121, 1 / 72, false],
  ])('%s mg/dL gives a correction of %s', (glucoseMgdl, correctionUnits, isBelowTarget) => {
    const result = calculateBolus(createBolusInput({ glucoseMgdl, carbsG: 60 }));

    expect(result).toMatchObject({ correctionUnits, isBelowTarget, totalUnits: 3 });
  });
});

describe('no insulin in the low state', () => {
  test.each([
    [69, 70, 'lowGlucose'],
    [70, 70, 'dose'],
    [71, 70, 'dose'],
    [89, 90, 'lowGlucose'],
    [19.8, 70, 'lowGlucose'],
  ])('%s mg/dL with targetLow %s gives %s', (glucoseMgdl, targetLowMgdl, expected) => {
    const result = calculateBolus(createBolusInput({ glucoseMgdl, targetLowMgdl, carbsG: 60 }));

    expect(result.kind).toBe(expected);
  });

  test.each([{ carbRatio: null }, { targetMgdl: NaN }, { carbsG: 900 }])(
    'a low takes precedence over %o',
    (overrides) => {
      const result = calculateBolus(createBolusInput({ glucoseMgdl: 60, ...overrides }));

      expect(result).toEqual({ kind: 'lowGlucose' });
    },
  );
});

describe('input validation', () => {
  test.each(['carbRatio', 'isf'])('reports missingFactors when %s is null', (fieldName) => {
    const result = calculateBolus(createBolusInput({ [fieldName]: null }));

    expect(result).toEqual({ kind: 'missingFactors' });
  });

  test.each([
    ['glucoseMgdl', 19],
    ['glucoseMgdl', 601],
    ['glucoseMgdl', NaN],
    ['targetLowMgdl', 69],
    ['targetLowMgdl', NaN],
    ['targetMgdl', 79],
    ['targetMgdl', 201],
    ['carbsG', -1],
    ['carbsG', 500.01],
    ['activeInsulinUnits', -0.5],
    ['activeInsulinUnits', 100.01],
    ['carbRatio', 0],
    ['isf', Infinity],
    ['doseIncrementUnits', 0.1],
  ])('rejects %s of %s', (fieldName, value) => {
    const result = calculateBolus(createBolusInput({ [fieldName]: value }));

    expect(result).toEqual({ kind: 'invalidInput', fieldName });
  });

  test('rejects a target that is not above targetLow', () => {
    const result = calculateBolus(createBolusInput({ targetMgdl: 90, targetLowMgdl: 90 }));

    expect(result).toEqual({ kind: 'invalidInput', fieldName: 'targetMgdl' });
  });

  test.each([
    ['glucoseMgdl', 33.3],
    ['targetMgdl', 4.4],
    ['targetMgdl', 11.1],
    ['targetLowMgdl', 5.6],
    ['isf', 0.3],
    ['isf', 100],
  ])('accepts %s at its displayed limit of %s mmol/L', (fieldName, valueMmol) => {
    const result = calculateBolus(createBolusInput({ [fieldName]: valueMmol * 18 }));

    expect(result.kind).toBe('dose');
  });
});
