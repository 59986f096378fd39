import type { FeedFood } from '@miqdar/api-contract';
import { loadBundledFoods, type Food } from '@miqdar/food-catalog';
import { createItem } from '../../apps/mobile/src/data/foods/item-status';
import { convertUserFood } from '../../apps/mobile/src/data/foods/user-food';
import type { FoodItem, SavedMeal, UserFood } from '../../apps/mobile/src/database/schema';
import { NOW_MS } from './fixtures';

export function getBundledFood(foodId: string): Food {
  const food = loadBundledFoods().find(({ id }) => id === foodId);
  if (food === undefined) throw new Error(`foodId must name a bundled food, received ${foodId}`);
  return food;
}

export function createServings(food: Food, multiplier = 1): FoodItem {
  return createItem(food, { kind: 'servings', multiplier });
}

/** 44.2 g of carbs in a cup of 158 g. */
export const RICE = getBundledFood('fndds-56205008');
/** 145 g of carbs in a cup of 185 g. */
export const RAW_RICE = getBundledFood('ciqual-9119');
/** 27 g of carbs in one fruit. */
export const BANANA = getBundledFood('sr-09040');

/** A feed correction of RICE, with an invented figure. */
export const CORRECTED_RICE: FeedFood = {
  id: RICE.id,
  nameAr: RICE.nameAr,
  nameEn: RICE.nameEn,
  category: RICE.category,
  servingLabel: RICE.servingLabel,
  servingLabelAr: 'كوب',
  servingG: RICE.servingG,
  carbsG: 50,
  updatedAt: new Date(NOW_MS).toISOString(),
};

export const OAT_BAR: UserFood = {
  id: 'user-food-1',
  name: 'Oaty bar',
  category: 'snacks',
  servingLabel: '1 bar',
  definition: { kind: 'label', label: { basis: 'perServing', carbsG: 20, servingG: 30 } },
  updatedAt: NOW_MS,
};

/** 58 g of carbs in each of five servings. */
export const MAQLUBA: UserFood = {
  id: 'user-food-2',
  name: 'Our maqluba',
  category: 'dishes',
  servingLabel: '',
  definition: {
    kind: 'recipe',
    ingredients: [createServings(RAW_RICE, 2)],
    recipeYield: { kind: 'servings', servingCount: 5 },
  },
  updatedAt: NOW_MS,
};

/** 64.2 g of carbs. */
export const LUNCH_BOX: SavedMeal = {
  id: 'saved-meal-1',
  name: 'Lunch box',
  items: [createServings(RICE), createServings(convertUserFood(OAT_BAR))],
  updatedAt: NOW_MS,
};
