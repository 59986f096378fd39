import { describe, expect, test } from '@jest/globals';
import {
  BANANA,
  createServings,
  MAQLUBA,
  RAW_RICE,
  RICE,
} from '../../../../../test/support/food-fixtures';
import { calculateVerifiedCarbs, createItem, getItemStatus } from './item-status';
import type { FoodsById } from './selectors';
import { convertUserFood, type LibraryFood } from './user-food';

const WEIGHED_RICE = createItem(RICE, { kind: 'weight', weightG: 100 });
const RECIPE = convertUserFood(MAQLUBA);

function createLibrary(...foods: LibraryFood[]): FoodsById {
  return new Map(foods.map((food) => [food.id, food]));
}

describe('getItemStatus', () => {
  test.each([
    [{}, 'current'],
    [{ nameEn: 'Boiled rice' }, 'current'],
    [{ carbsG: 50 }, 'changed'],
    [{ servingG: 100 }, 'changed'],
    [{ servingLabel: '1 plate' }, 'changed'],
  ])('servings of a food updated with %j are %s', (changes, expectedStatus) => {
    const library = createLibrary({ ...RICE, ...changes });

    expect(getItemStatus(createServings(RICE, 2), library)).toBe(expectedStatus);
  });

  test.each([
    [{ servingLabel: '1 plate' }, 'current'],
    [{ carbsPer100G: 35 }, 'changed'],
    [{ isCookedWeightUnknown: true }, 'changed'],
  ])('a weighed portion of a food updated with %j is %s', (changes, expectedStatus) => {
    expect(getItemStatus(WEIGHED_RICE, createLibrary({ ...RICE, ...changes }))).toBe(
      expectedStatus,
    );
  });

  test('a food that left the library is removed', () => {
    expect(getItemStatus(WEIGHED_RICE, createLibrary(BANANA))).toBe('removed');
  });

  test('a recipe with a corrected ingredient is outdated', () => {
    const library = createLibrary(RECIPE, { ...RAW_RICE, carbsG: 150 });

    expect(getItemStatus(createServings(RECIPE), library)).toBe('outdatedRecipe');
  });

  test('a recipe with a removed ingredient is outdated', () => {
    expect(getItemStatus(createServings(RECIPE), createLibrary(RECIPE))).toBe('outdatedRecipe');
  });
});

describe('calculateVerifiedCarbs', () => {
  const items = [createServings(RICE, 2), createServings(BANANA)];

  test('adds current items', () => {
    expect(calculateVerifiedCarbs(items, createLibrary(RICE, BANANA))).toBe(115.4);
  });

  test('gives no partial total when one food is removed', () => {
    expect(calculateVerifiedCarbs(items, createLibrary(RICE))).toBeNull();
  });
});
