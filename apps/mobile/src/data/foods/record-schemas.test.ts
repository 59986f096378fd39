import { describe, expect, test } from '@jest/globals';
import {
  createServings,
  LUNCH_BOX,
  MAQLUBA,
  OAT_BAR,
  RAW_RICE,
} from '../../../../../test/support/food-fixtures';
import { createItem } from './item-status';
import { savedMealSchema, userFoodSchema } from './record-schemas';
import { convertUserFood } from './user-food';

const UNWEIGHABLE_ITEM = createItem(convertUserFood(MAQLUBA), { kind: 'weight', weightG: 100 });

describe('userFoodSchema', () => {
  test.each([OAT_BAR, MAQLUBA])('accepts $name unchanged', (food) => {
    expect(userFoodSchema.parse(food)).toEqual(food);
  });

  test.each([
    ['carbs above the weight', { carbsG: 31, servingG: 30 }],
    ['negative carbs', { carbsG: -1, servingG: 30 }],
    ['no weight', { carbsG: 0, servingG: 0 }],
  ])('refuses a label with %s', (_description, figures) => {
    const definition = { kind: 'label', label: { basis: 'perServing', ...figures } };

    expect(userFoodSchema.safeParse({ ...OAT_BAR, definition }).success).toBe(false);
  });

  test.each([
    ['no ingredients', { ingredients: [] }],
    ['a portion of zero', { ingredients: [createServings(RAW_RICE, 0)] }],
    ['grams of a food without a weight', { ingredients: [UNWEIGHABLE_ITEM] }],
    ['zero servings', { recipeYield: { kind: 'servings', servingCount: 0 } }],
  ])('refuses a recipe with %s', (_description, changes) => {
    const definition = { ...MAQLUBA.definition, ...changes };

    expect(userFoodSchema.safeParse({ ...MAQLUBA, definition }).success).toBe(false);
  });
});

describe('savedMealSchema', () => {
  test('accepts a saved meal unchanged', () => {
    expect(savedMealSchema.parse(LUNCH_BOX)).toEqual(LUNCH_BOX);
  });

  test('refuses a meal without foods', () => {
    expect(savedMealSchema.safeParse({ ...LUNCH_BOX, items: [] }).success).toBe(false);
  });
});
