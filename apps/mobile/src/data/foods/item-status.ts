import {
  calculateMealCarbs,
  calculatePortionCarbs,
  canWeighFood,
  type Food,
  type Portion,
} from '@miqdar/food-catalog';
import type { FoodItem } from '../../database/schema';
import type { FoodsById } from './selectors';
import type { LibraryFood } from './user-food';

/** How an item compares with its food as the library has it now. */
export type ItemStatus = 'current' | 'changed' | 'removed' | 'outdatedRecipe';

export function createItem(food: Food, portion: Portion): FoodItem {
  return {
    food: {
      id: food.id,
      nameAr: food.nameAr,
      nameEn: food.nameEn,
      category: food.category,
      servingLabel: food.servingLabel,
      servingLabelAr: food.servingLabelAr,
      servingG: food.servingG,
      carbsG: food.carbsG,
      carbsPer100G: food.carbsPer100G,
      isCookedWeightUnknown: food.isCookedWeightUnknown,
    },
    portion,
  };
}

/** A new serving counts as a change: "2 servings" would then be another amount of food. */
function hasChanged({ food: snapshot, portion }: FoodItem, food: Food): boolean {
  const isSameAmount =
    portion.kind === 'weight'
      ? canWeighFood(food)
      : food.servingG === snapshot.servingG && food.servingLabel === snapshot.servingLabel;
  return (
    !isSameAmount ||
    calculatePortionCarbs(food, portion) !== calculatePortionCarbs(snapshot, portion)
  );
}

function compareWithLibrary(item: FoodItem, foodsById: FoodsById): ItemStatus {
  const food = foodsById.get(item.food.id);
  if (food === undefined) return 'removed';
  return hasChanged(item, food) ? 'changed' : 'current';
}

export function isRecipeOutdated({ ingredients = [] }: LibraryFood, foodsById: FoodsById): boolean {
  return ingredients.some((item) => compareWithLibrary(item, foodsById) !== 'current');
}

export function getItemStatus(item: FoodItem, foodsById: FoodsById): ItemStatus {
  const food = foodsById.get(item.food.id);
  return food && isRecipeOutdated(food, foodsById)
    ? 'outdatedRecipe'
    : compareWithLibrary(item, foodsById);
}

/** Returns null until the user has reviewed every item that is not `current`. */
export function calculateVerifiedCarbs(items: FoodItem[], foodsById: FoodsById): number | null {
  const isVerified = items.every((item) => getItemStatus(item, foodsById) === 'current');
  return isVerified ? calculateMealCarbs(items) : null;
}
