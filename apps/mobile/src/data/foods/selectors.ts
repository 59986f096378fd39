import { createFoodIndex } from '@miqdar/food-catalog';
import { createSelector } from '@reduxjs/toolkit';
import { selectCatalogFoods, selectFavoriteIds, selectRecentIds, selectUserFoods } from './slice';
import { convertUserFood, type LibraryFood } from './user-food';

export type FoodsById = ReadonlyMap<string, LibraryFood>;

/** Skips the id of a food that has been unpublished. */
function findFoods(foodsById: FoodsById, foodIds: string[]): LibraryFood[] {
  return foodIds.flatMap((foodId) => foodsById.get(foodId) ?? []);
}

/** The user's foods, then the catalog. A user food wins when both have the same id. */
export const selectFoods = createSelector(
  [selectUserFoods, selectCatalogFoods],
  (userFoods, catalogFoods): LibraryFood[] => {
    const userFoodIds = new Set(userFoods.map((food) => food.id));
    return [
      ...userFoods.map(convertUserFood),
      ...catalogFoods.filter((food) => !userFoodIds.has(food.id)),
    ];
  },
);

export const selectFoodsById = createSelector(
  [selectFoods],
  (foods): FoodsById => new Map(foods.map((food) => [food.id, food])),
);

export const selectFoodIndex = createSelector([selectFoods], createFoodIndex);

export const selectFavoriteFoods = createSelector([selectFoodsById, selectFavoriteIds], findFoods);

export const selectRecentFoods = createSelector([selectFoodsById, selectRecentIds], findFoods);
