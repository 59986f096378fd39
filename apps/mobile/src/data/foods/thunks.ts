import { freeze } from '@reduxjs/toolkit';
import type { Transaction } from '../../database/database';
import type { SavedMeal, UserFood } from '../../database/schema';
import { clearOutdatedCarbs } from '../dose-draft/meal-thunks';
import type { AppThunk, ThunkExtra } from '../state';
import { loadCatalogFoods } from './catalog-repository';
import {
  deleteFavorite,
  deleteSavedMeal,
  deleteUserFood,
  findFavoriteIds,
  findRecentIds,
  findSavedMeals,
  findUserFoods,
  insertFavorite,
  upsertRecentFood,
  upsertSavedMeal,
  upsertUserFood,
} from './repository';
import {
  libraryChanged,
  libraryFailed,
  libraryLoaded,
  libraryRequested,
  type FoodLibrary,
} from './slice';

/** Without `id`, a new food is created. */
export type UserFoodFields = Omit<UserFood, 'id' | 'updatedAt'> & { id?: string };

export function loadFoodLibrary(): AppThunk {
  return async (dispatch, _getState, { database, logError }) => {
    dispatch(libraryRequested());
    try {
      const library = await database.transaction(async (transaction) => ({
        // Immer skips a frozen array instead of visiting every field of every food.
        catalogFoods: freeze(await loadCatalogFoods(transaction)),
        userFoods: await findUserFoods(transaction),
        savedMeals: await findSavedMeals(transaction),
        favoriteIds: await findFavoriteIds(transaction),
        recentIds: await findRecentIds(transaction),
      }));
      dispatch(libraryLoaded(library));
      dispatch(clearOutdatedCarbs());
    } catch (error) {
      logError(error);
      dispatch(libraryFailed());
    }
  };
}

export function saveUserFood({ id, ...fields }: UserFoodFields): AppThunk {
  return writeLibrary(async (transaction, { createId, getNowMs }) => {
    const foodId = id ?? createId();
    await upsertUserFood(transaction, { ...fields, id: foodId, updatedAt: getNowMs() });
    await upsertRecentFood(transaction, foodId);
    return {
      userFoods: await findUserFoods(transaction),
      recentIds: await findRecentIds(transaction),
    };
  });
}

export function removeUserFood(foodId: string): AppThunk {
  return writeLibrary(async (transaction) => {
    await deleteUserFood(transaction, foodId);
    return {
      userFoods: await findUserFoods(transaction),
      favoriteIds: await findFavoriteIds(transaction),
      recentIds: await findRecentIds(transaction),
    };
  });
}

/** Replaces the saved meal that has the same `name`, if there is one. */
export function saveMeal({ name, items }: Pick<SavedMeal, 'name' | 'items'>): AppThunk {
  return writeLibrary(async (transaction, { createId, getNowMs }) => {
    const replacedMeal = (await findSavedMeals(transaction)).find((meal) => meal.name === name);
    const id = replacedMeal?.id ?? createId();
    await upsertSavedMeal(transaction, { id, name, items, updatedAt: getNowMs() });
    return { savedMeals: await findSavedMeals(transaction) };
  });
}

export function removeSavedMeal(mealId: string): AppThunk {
  return writeLibrary(async (transaction) => {
    await deleteSavedMeal(transaction, mealId);
    return { savedMeals: await findSavedMeals(transaction) };
  });
}

export function setFavorite(foodId: string, isFavorite: boolean): AppThunk {
  return writeLibrary(async (transaction, { getNowMs }) => {
    if (isFavorite) {
      await insertFavorite(transaction, { id: foodId, updatedAt: getNowMs() });
    } else {
      await deleteFavorite(transaction, foodId);
    }
    return { favoriteIds: await findFavoriteIds(transaction) };
  });
}

/** Logs a failure instead of rejecting: a full disk must not interrupt a dose. */
export function addRecentFood(foodId: string): AppThunk {
  const writeRecentIds = writeLibrary(async (transaction) => {
    await upsertRecentFood(transaction, foodId);
    return { recentIds: await findRecentIds(transaction) };
  });
  return (dispatch, _getState, { logError }) => dispatch(writeRecentIds).catch(logError);
}

function writeLibrary(
  runWrite: (transaction: Transaction, extra: ThunkExtra) => Promise<Partial<FoodLibrary>>,
): AppThunk {
  return async (dispatch, _getState, extra) => {
    const changes = await extra.database.transaction((transaction) => runWrite(transaction, extra));
    dispatch(libraryChanged(changes));
    dispatch(clearOutdatedCarbs());
  };
}
