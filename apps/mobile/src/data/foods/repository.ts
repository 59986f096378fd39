import { desc, eq } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import {
  favoriteFoods,
  recentFoods,
  savedMeals,
  userFoods,
  type FavoriteFood,
  type SavedMeal,
  type UserFood,
} from '../../database/schema';
import { RECENT_FOOD_MAX_COUNT } from './limits';

export async function findUserFoods(transaction: Transaction): Promise<UserFood[]> {
  return transaction.select().from(userFoods).orderBy(userFoods.name);
}

export async function upsertUserFood(transaction: Transaction, food: UserFood): Promise<void> {
  await transaction
    .insert(userFoods)
    .values(food)
    .onConflictDoUpdate({ target: userFoods.id, set: food });
}

export async function deleteUserFood(transaction: Transaction, foodId: string): Promise<void> {
  await transaction.delete(userFoods).where(eq(userFoods.id, foodId));
  await transaction.delete(recentFoods).where(eq(recentFoods.id, foodId));
  await deleteFavorite(transaction, foodId);
}

export async function findSavedMeals(transaction: Transaction): Promise<SavedMeal[]> {
  return transaction.select().from(savedMeals).orderBy(savedMeals.name);
}

export async function upsertSavedMeal(transaction: Transaction, meal: SavedMeal): Promise<void> {
  await transaction
    .insert(savedMeals)
    .values(meal)
    .onConflictDoUpdate({ target: savedMeals.id, set: meal });
}

export async function deleteSavedMeal(transaction: Transaction, mealId: string): Promise<void> {
  await transaction.delete(savedMeals).where(eq(savedMeals.id, mealId));
}

/** Returns the newest favourite first. */
export async function findFavoriteIds(transaction: Transaction): Promise<string[]> {
  const rows = await transaction
    .select()
    .from(favoriteFoods)
    .orderBy(desc(favoriteFoods.updatedAt));
  return rows.map((row) => row.id);
}

export async function insertFavorite(
  transaction: Transaction,
  favorite: FavoriteFood,
): Promise<void> {
  await transaction.insert(favoriteFoods).values(favorite).onConflictDoNothing();
}

export async function deleteFavorite(transaction: Transaction, foodId: string): Promise<void> {
  await transaction.delete(favoriteFoods).where(eq(favoriteFoods.id, foodId));
}

/** Returns the most recently used food first. */
export async function findRecentIds(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.select().from(recentFoods).orderBy(recentFoods.position);
  return rows.map((row) => row.id);
}

export async function upsertRecentFood(transaction: Transaction, foodId: string): Promise<void> {
  const otherIds = (await findRecentIds(transaction)).filter((id) => id !== foodId);
  const rows = [foodId, ...otherIds].map((id, position) => ({ id, position }));
  await transaction.delete(recentFoods);
  await transaction.insert(recentFoods).values(rows.slice(0, RECENT_FOOD_MAX_COUNT));
}
