import { describe, expect, test } from 'vitest';

import { resolveFactors, validateRatioPeriod, type RatioPeriod } from './ratio-periods';

const FACTORS = { carbRatio: 20, isf: 72, raiseFactor: null };

function createPeriod(id: string, startMinute: number, endMinute: number): RatioPeriod {
  return { id, name: id, startMinute, endMinute, carbRatio: 10, isf: 50 };
}

const BREAKFAST = createPeriod('breakfast', 360, 600);
const NIGHT = createPeriod('night', 1320, 240);
const PERIODS = [BREAKFAST, NIGHT];

describe('resolveFactors', () => {
  test.each([
    [359, undefined],
    [360, 'breakfast'],
    [599, 'breakfast'],
    [600, undefined],
    [1319, undefined],
    [1320, 'night'],
    [1439, 'night'],
    [0, 'night'],
    [239, 'night'],
    [240, undefined],
  ])('at minute %s uses the period %s', (minuteOfDay, expectedId) => {
    expect(resolveFactors(FACTORS, PERIODS, minuteOfDay).period?.id).toBe(expectedId);
  });

  test("uses the period's factors inside a period", () => {
    const factors = resolveFactors(FACTORS, PERIODS, 400);

    expect(factors).toMatchObject({ carbRatio: 10, isf: 50, raiseFactor: 5 });
  });

  test("uses the profile's factors outside every period", () => {
    const factors = resolveFactors(FACTORS, PERIODS, 700);

    expect(factors).toEqual({ carbRatio: 20, isf: 72, raiseFactor: 3.6, period: null });
  });

  test('keeps an overridden raiseFactor inside a period', () => {
    expect(resolveFactors({ ...FACTORS, raiseFactor: 8 }, PERIODS, 400).raiseFactor).toBe(8);
  });
});

describe('validateRatioPeriod', () => {
  test.each([
    [240, 360],
    [600, 1320],
  ])('accepts minutes %s to %s, which touch both neighbours', (startMinute, endMinute) => {
    expect(validateRatioPeriod(createPeriod('new', startMinute, endMinute), PERIODS)).toBeNull();
  });

  test.each([
    [300, 361, BREAKFAST],
    [599, 700, BREAKFAST],
    [400, 500, BREAKFAST],
    [300, 700, BREAKFAST],
    [1200, 0, NIGHT],
    [60, 120, NIGHT],
    [1380, 60, NIGHT],
  ])('rejects minutes %s to %s as an overlap', (startMinute, endMinute, otherPeriod) => {
    const error = validateRatioPeriod(createPeriod('new', startMinute, endMinute), PERIODS);

    expect(error).toEqual({ kind: 'overlap', otherPeriod });
  });

  test('does not compare an edited period with itself', () => {
    expect(validateRatioPeriod({ ...BREAKFAST, endMinute: 660 }, PERIODS)).toBeNull();
  });

  test('rejects equal start and end minutes', () => {
    expect(validateRatioPeriod(createPeriod('new', 700, 700), [])).toEqual({ kind: 'emptyRange' });
  });

  test.each([
    ['startMinute', -1],
    ['startMinute', 0.5],
    ['endMinute', 1440],
    ['carbRatio', 0],
    ['isf', 4],
  ])('rejects %s of %s', (fieldName, value) => {
    const error = validateRatioPeriod({ ...BREAKFAST, [fieldName]: value }, []);

    expect(error).toEqual({ kind: 'invalidField', fieldName });
  });
});
