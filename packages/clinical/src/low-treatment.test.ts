import { describe, expect, test } from 'vitest';

import {
  calculateHouseholdEquivalents,
  calculateLowTreatment,
  getLowTreatmentPlan,
  type LowTreatmentInput,
} from './low-treatment';

const INPUT: LowTreatmentInput = {
  glucoseMgdl: 60,
  targetMgdl: 120,
  targetLowMgdl: 70,
  raiseFactor: 3.6,
};

const PLAN_INPUT = {
  reading: 60,
  targetMgdl: 120,
  targetDefaultMgdl: 130,
  targetLowMgdl: 70,
  raiseFactor: 3.6,
  doctorCarbsG: null,
};

describe('calculateLowTreatment', () => {
  test.each([
    [69, 15],
    [66, 15],
    [65, 16],
    [60, 17],
    [48, 20],
    [20, 28],
  ])('%s mg/dL needs %s g', (glucoseMgdl, carbsG) => {
    expect(calculateLowTreatment({ ...INPUT, glucoseMgdl })).toEqual({ kind: 'treatment', carbsG });
  });

  test.each([70, 70.2, 71])('%s mg/dL is not low', (glucoseMgdl) => {
    expect(calculateLowTreatment({ ...INPUT, glucoseMgdl })).toEqual({ kind: 'notLow' });
  });

  test('adds no gram through floating-point error', () => {
    const result = calculateLowTreatment({ ...INPUT, glucoseMgdl: 51, raiseFactor: 2.3 });

    expect(result).toEqual({ kind: 'treatment', carbsG: 30 });
  });

  test.each([
    ['glucoseMgdl', 19],
    ['targetLowMgdl', NaN],
    ['targetMgdl', 201],
    ['raiseFactor', 0],
  ])('rejects %s of %s', (fieldName, value) => {
    const result = calculateLowTreatment({ ...INPUT, [fieldName]: value });

    expect(result).toEqual({ kind: 'invalidInput', fieldName });
  });
});

describe('a low is never blocked', () => {
  test.each([null, 0, NaN])('gives 15 g for a raiseFactor of %s', (raiseFactor) => {
    expect(getLowTreatmentPlan({ ...PLAN_INPUT, raiseFactor })).toMatchObject({ carbsG: 15 });
  });

  test.each([null, 12, NaN])('uses the default target for a target of %s', (targetMgdl) => {
    const plan = getLowTreatmentPlan({ ...PLAN_INPUT, targetMgdl });

    expect(plan).toMatchObject({ targetMgdl: 130, carbsG: 20 });
  });

  test('accepts a derived raiseFactor outside the typed range', () => {
    const plan = getLowTreatmentPlan({ ...PLAN_INPUT, raiseFactor: 0.25 });

    expect(plan).toMatchObject({ calculatedCarbsG: 240 });
  });
});

describe('the amount to give for a low', () => {
  test("is the doctor's amount when the profile has one", () => {
    const plan = getLowTreatmentPlan({ ...PLAN_INPUT, doctorCarbsG: 8 });

    expect(plan).toMatchObject({ carbsG: 8, calculatedCarbsG: 17, isDoctorAmount: true });
  });

  test.each([
    [62, { calculatedCarbsG: 29, carbsG: 29, isLargeResult: false }],
    [60, { calculatedCarbsG: 30, carbsG: 30, isLargeResult: false }],
    [58, { calculatedCarbsG: 31, carbsG: 15, isLargeResult: true }],
  ])('at %s mg/dL and a raiseFactor of 2 is %o', (reading, expected) => {
    expect(getLowTreatmentPlan({ ...PLAN_INPUT, reading, raiseFactor: 2 })).toMatchObject(expected);
  });

  test.each([
    [4, false],
    [5, true],
  ])('with a raiseFactor of %s has isMinimumApplied %s', (raiseFactor, isMinimumApplied) => {
    const plan = getLowTreatmentPlan({ ...PLAN_INPUT, raiseFactor });

    expect(plan).toMatchObject({ carbsG: 15, isMinimumApplied });
  });
});

describe('meter limits', () => {
  test('treats LO as 20 mg/dL', () => {
    const plan = getLowTreatmentPlan({ ...PLAN_INPUT, reading: 'LO' });

    expect(plan).toMatchObject({ glucoseMgdl: 20, carbsG: 28 });
  });

  test('has no treatment for HI', () => {
    expect(getLowTreatmentPlan({ ...PLAN_INPUT, reading: 'HI' })).toBeNull();
  });
});

describe('household equivalents', () => {
  test.each([
    [2, 20, 0.5],
    [15, 150, 3.5],
    [17, 170, 4],
    [21, 210, 5],
  ])('%s g is %s mL of juice or %s teaspoons of sugar', (carbsG, juiceMl, sugarTeaspoons) => {
    expect(calculateHouseholdEquivalents(carbsG)).toEqual({ juiceMl, sugarTeaspoons });
  });
});
