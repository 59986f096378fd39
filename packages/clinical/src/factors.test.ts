import { describe, expect, test } from 'vitest';

import {
  calculateFactors,
  getFactorConfirmationReasons,
  getOverriddenFactorNames,
  resolveRaiseFactor,
  type ProfileFactors,
} from './factors';

const NO_FACTORS: ProfileFactors = { tdd: null, carbRatio: null, isf: null, raiseFactor: null };
const TYPED_FACTORS: ProfileFactors = { tdd: null, carbRatio: 20, isf: 100, raiseFactor: null };

function createDerivedFactors(tdd: number): ProfileFactors {
  return { tdd, ...calculateFactors(tdd), raiseFactor: null };
}

function getReasonKinds(savedFactors: ProfileFactors, newFactors: ProfileFactors): string[] {
  return getFactorConfirmationReasons(savedFactors, newFactors).map((reason) => reason.kind);
}

describe('calculateFactors', () => {
  test('applies the 500 and 1800 rules', () => {
    expect(calculateFactors(25)).toEqual({ carbRatio: 20, isf: 72, raiseFactor: 3.6 });
  });

  test('does not round', () => {
    expect(calculateFactors(7)).toMatchObject({ carbRatio: 500 / 7, isf: 1800 / 7 });
  });

  test.each([0, 0.99, 300.01, NaN])('throws for tdd %s', (tdd) => {
    expect(() => calculateFactors(tdd)).toThrow(`tdd must be between 1 and 300, received ${tdd}`);
  });
});

describe('resolveRaiseFactor', () => {
  test('follows isf and carbRatio without an override', () => {
    expect(resolveRaiseFactor(TYPED_FACTORS)).toBe(5);
  });

  test('prefers the override', () => {
    expect(resolveRaiseFactor({ ...TYPED_FACTORS, raiseFactor: 8 })).toBe(8);
  });

  test('returns null when isf is missing', () => {
    expect(resolveRaiseFactor({ ...TYPED_FACTORS, isf: null })).toBeNull();
  });
});

describe('getOverriddenFactorNames', () => {
  test('returns none for factors derived from tdd', () => {
    expect(getOverriddenFactorNames(createDerivedFactors(7))).toEqual([]);
  });

  test('returns the factor that differs from its formula', () => {
    expect(getOverriddenFactorNames({ ...createDerivedFactors(25), isf: 90 })).toEqual(['isf']);
  });

  test('returns both factors when there is no tdd', () => {
    expect(getOverriddenFactorNames(TYPED_FACTORS)).toEqual(['carbRatio', 'isf']);
  });
});

describe('confirmation before factors are saved', () => {
  test('needs none for ordinary first factors', () => {
    expect(getReasonKinds(NO_FACTORS, createDerivedFactors(25))).toEqual([]);
  });

  test.each([
    ['carbRatio', 25.99, []],
    ['carbRatio', 26, []],
    ['carbRatio', 26.01, ['largeChange']],
    ['carbRatio', 14, []],
    ['carbRatio', 13.99, ['largeChange']],
    ['isf', 130, []],
    ['isf', 131, ['largeChange']],
    ['tdd', 13, []],
    ['tdd', 13.01, ['largeChange']],
  ])('for a change of %s to %s returns %j', (name, value, expected) => {
    const savedFactors = { ...TYPED_FACTORS, tdd: 10 };

    expect(getReasonKinds(savedFactors, { ...savedFactors, [name]: value })).toEqual(expected);
  });

  test.each([
    ['carbRatio', 2.99, ['unusualValue']],
    ['carbRatio', 3, []],
    ['carbRatio', 150, []],
    ['carbRatio', 150.01, ['unusualValue']],
    ['isf', 9.99, ['unusualValue']],
    ['isf', 10, []],
    ['isf', 500, []],
    ['isf', 500.01, ['unusualValue']],
  ])('for a first %s of %s returns %j', (name, value, expected) => {
    expect(getReasonKinds(NO_FACTORS, { ...TYPED_FACTORS, [name]: value })).toEqual(expected);
  });

  test('names the overrides that derived factors would replace', () => {
    const savedFactors = { ...createDerivedFactors(25), carbRatio: 18, raiseFactor: 5 };

    expect(getFactorConfirmationReasons(savedFactors, createDerivedFactors(26))).toEqual([
      { kind: 'overridesReplaced', names: ['carbRatio', 'raiseFactor'] },
    ]);
  });

  test('needs none when an override is edited slightly', () => {
    expect(getReasonKinds(TYPED_FACTORS, { ...TYPED_FACTORS, carbRatio: 18 })).toEqual([]);
  });
});
