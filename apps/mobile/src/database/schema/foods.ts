import type { FeedFood } from '@miqdar/api-contract';
import type { Food, PackageLabel, Portion, RecipeYield } from '@miqdar/food-catalog';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A food as it was when its portion was chosen, so that a later change to it can be detected. */
export type FoodSnapshot = Pick<
  Food,
  | 'id'
  | 'nameAr'
  | 'nameEn'
  | 'category'
  | 'servingLabel'
  | 'servingLabelAr'
  | 'servingG'
  | 'carbsG'
  | 'carbsPer100G'
  | 'isCookedWeightUnknown'
>;

/** One food of a meal, or one ingredient of a recipe. */
export type FoodItem = { food: FoodSnapshot; portion: Portion };

export type UserFoodDefinition =
  | { kind: 'label'; label: PackageLabel }
  | { kind: 'recipe'; ingredients: FoodItem[]; recipeYield: RecipeYield };

// Bundled, feed and user foods each have a table, so that writing one kind cannot alter another.

export const bundledFoods = sqliteTable('bundled_foods', {
  position: integer().primaryKey(),
  food: text({ mode: 'json' }).$type<Food>().notNull(),
});

/** One row, holding the CATALOG_VERSION of `bundled_foods`. */
export const catalogVersions = sqliteTable('catalog_versions', { version: text().primaryKey() });

export const feedFoods = sqliteTable('feed_foods', {
  id: text().primaryKey(),
  /** Null when the feed has unpublished the food. */
  food: text({ mode: 'json' }).$type<FeedFood>(),
});

/** Carbs are calculated from `definition` on every read, so the two cannot disagree. */
export const userFoods = sqliteTable('user_foods', {
  id: text().primaryKey(),
  name: text().notNull(),
  category: text().notNull(),
  /** Empty when the user did not name the serving. */
  servingLabel: text().notNull(),
  definition: text({ mode: 'json' }).$type<UserFoodDefinition>().notNull(),
  updatedAt: integer().notNull(),
});

export const savedMeals = sqliteTable('saved_meals', {
  id: text().primaryKey(),
  name: text().notNull(),
  items: text({ mode: 'json' }).$type<FoodItem[]>().notNull(),
  updatedAt: integer().notNull(),
});

/** `id` is the id of a bundled, feed or user food. */
export const favoriteFoods = sqliteTable('favorite_foods', {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
});

/** `position` 0 is the most recently used food. */
export const recentFoods = sqliteTable('recent_foods', {
  id: text().primaryKey(),
  position: integer().notNull(),
});

export type UserFood = typeof userFoods.$inferSelect;
export type SavedMeal = typeof savedMeals.$inferSelect;
export type FavoriteFood = typeof favoriteFoods.$inferSelect;
