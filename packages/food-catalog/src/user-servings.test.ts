import { describe, expect, test } from 'vitest';
import type { FoodPortion } from './portions';
import { calculateLabelServing, calculateRecipeServing } from './user-servings';

describe('calculateLabelServing', () => {
  test('keeps carbsG of a label per serving', () => {
    expect(calculateLabelServing({ basis: 'perServing', carbsG: 18, servingG: 30 })).toEqual({
      kind: 'serving',
      serving: { servingG: 30, carbsG: 18, carbsPer100G: 60 },
    });
  });

  test('scales a label per 100 g to servingG', () => {
    expect(calculateLabelServing({ basis: 'per100G', carbsG: 65, servingG: 25 })).toEqual({
      kind: 'serving',
      serving: { servingG: 25, carbsG: 16.3, carbsPer100G: 65 },
    });
  });

  test('accepts carbsG equal to servingG', () => {
    const result = calculateLabelServing({ basis: 'perServing', carbsG: 4, servingG: 4 });

    expect(result.kind).toBe('serving');
  });

  test.each([
    { basis: 'perServing', carbsG: 30.1, servingG: 30 },
    { basis: 'per100G', carbsG: 100.1, servingG: 250 },
  ] as const)('refuses $carbsG g $basis in a serving of $servingG g', (label) => {
    expect(calculateLabelServing(label)).toEqual({ kind: 'carbsExceedWeight' });
  });

  test.each([-1, NaN])('rejects carbsG of %s', (carbsG) => {
    expect(() => calculateLabelServing({ basis: 'per100G', carbsG, servingG: 30 })).toThrow(
      'carbsG',
    );
  });
});

describe('calculateRecipeServing', () => {
  const ingredients: FoodPortion[] = [
    { food: { servingG: 185, carbsG: 148 }, portion: { kind: 'servings', multiplier: 2 } },
    { food: { servingG: 100, carbsG: 6 }, portion: { kind: 'weight', weightG: 400 } },
  ];

  test('divides the total by servingCount', () => {
    const result = calculateRecipeServing(ingredients, { kind: 'servings', servingCount: 6 });

    expect(result).toMatchObject({ serving: { carbsG: 53.3 } });
  });

  test('marks the cooked weight as unknown when divided by servingCount', () => {
    const result = calculateRecipeServing(ingredients, { kind: 'servings', servingCount: 6 });

    expect(result).toMatchObject({ serving: { isCookedWeightUnknown: true } });
  });

  test('spreads the total over cookedWeightG', () => {
    const result = calculateRecipeServing(ingredients, {
      kind: 'cookedWeight',
      cookedWeightG: 1600,
      servingG: 250,
    });

    expect(result).toEqual({
      kind: 'serving',
      serving: { servingG: 250, carbsG: 50, carbsPer100G: 20 },
    });
  });

  test('refuses a cookedWeightG below the total carbs', () => {
    const result = calculateRecipeServing(ingredients, {
      kind: 'cookedWeight',
      cookedWeightG: 1.6,
      servingG: 100,
    });

    expect(result).toEqual({ kind: 'carbsExceedWeight' });
  });

  test('rejects an empty ingredient list', () => {
    expect(() => calculateRecipeServing([], { kind: 'servings', servingCount: 4 })).toThrow(
      'ingredients.length',
    );
  });
});
