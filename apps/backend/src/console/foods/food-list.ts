import {
  createFoodIndex,
  loadBundledFoods,
  searchFoods,
  type Food,
  type FoodIndex,
} from '@miqdar/food-catalog';
import { normalizeSearchText } from '@miqdar/text';
import { desc, eq, max } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { feedChanges, foods, unpublishedFoods } from '../../database/schema';
import type { FoodInput } from '../../feed/foods';
import { getChangedFieldNames } from './food-fields';

export const FOOD_STATUSES = ['bundled', 'corrected', 'added', 'unpublished'] as const;
type FoodStatus = (typeof FOOD_STATUSES)[number];

/** `food` holds the figures that phones show, or last showed. */
export type FoodEntry = { food: FoodInput; status: FoodStatus; bundledFood: Food | undefined };

/** The bundled foods with the feed's corrections, additions and removals applied. */
export type FoodList = {
  entriesById: ReadonlyMap<string, FoodEntry>;
  /** A blank query returns every entry, latest change first. */
  search: (query: string) => FoodEntry[];
  /** Matches a whole Arabic or English name, in any spelling that search treats as equal. */
  findByName: (name: string) => FoodEntry[];
};

export type FoodListLoader = (database: Database) => Promise<FoodList>;

function convertToFoodInput(food: Food | FoodInput): FoodInput {
  const {
    id,
    nameAr,
    nameEn,
    category,
    servingLabel,
    servingLabelAr = null,
    servingG,
    carbsG,
  } = food;
  return { id, nameAr, nameEn, category, servingLabel, servingLabelAr, servingG, carbsG };
}

function getPublishedStatus(food: FoodInput, bundledFood: Food | undefined): FoodStatus {
  if (!bundledFood) return 'added';
  const isChanged = getChangedFieldNames(convertToFoodInput(bundledFood), food).length > 0;
  return isChanged ? 'corrected' : 'bundled';
}

/** A corrected food keeps the aliases and priority of the bundled one, as it does in the app. */
function convertToSearchableFood({ food, bundledFood }: FoodEntry): Food {
  return { source: 'feed', updatedAt: '', ...bundledFood, ...food, servingLabelAr: undefined };
}

function groupByName(entries: FoodEntry[]): Map<string, FoodEntry[]> {
  const entriesByName = new Map<string, FoodEntry[]>();
  for (const entry of entries) {
    for (const name of new Set([entry.food.nameAr, entry.food.nameEn].map(normalizeSearchText))) {
      const group = entriesByName.get(name) ?? [];
      group.push(entry);
      entriesByName.set(name, group);
    }
  }
  return entriesByName;
}

export function createFoodList(
  bundledFoods: Food[],
  feedFoods: FoodInput[],
  unpublishedIds: string[],
): FoodList {
  const bundledFoodsById = new Map(bundledFoods.map((food) => [food.id, food]));
  const unpublishedIdSet = new Set(unpublishedIds);
  const entriesById = new Map<string, FoodEntry>();
  for (const food of [...feedFoods, ...bundledFoods].map(convertToFoodInput)) {
    if (entriesById.has(food.id)) continue;
    const bundledFood = bundledFoodsById.get(food.id);
    const status = unpublishedIdSet.has(food.id)
      ? 'unpublished'
      : getPublishedStatus(food, bundledFood);
    entriesById.set(food.id, { food, status, bundledFood });
  }

  const entries = [...entriesById.values()];
  let index: FoodIndex | undefined;
  let entriesByName: Map<string, FoodEntry[]> | undefined;
  return {
    entriesById,
    findByName: (name) => {
      entriesByName ??= groupByName(entries);
      return entriesByName.get(normalizeSearchText(name)) ?? [];
    },
    search: (query) => {
      if (query === '') return entries;
      index ??= createFoodIndex(entries.map(convertToSearchableFood));
      const matches = searchFoods(index, query, { limit: entries.length });
      return matches.flatMap((food) => entriesById.get(food.id) ?? []);
    },
  };
}

async function queryFoodList(database: Database): Promise<FoodList> {
  const feedFoods = await database.select().from(foods).orderBy(desc(foods.updatedAt), foods.id);
  const unpublishedRows = await database.select().from(unpublishedFoods);
  return createFoodList(
    loadBundledFoods(),
    feedFoods,
    unpublishedRows.map((row) => row.id),
  );
}

/** The loader reuses the list and its search index until any process changes a food. */
export function createFoodListLoader(): FoodListLoader {
  let cache: { changedAtMs: number | undefined; foodList: FoodList } | undefined;

  return async (database) => {
    const [latestChange] = await database
      .select({ changedAt: max(feedChanges.changedAt) })
      .from(feedChanges)
      .where(eq(feedChanges.entityType, 'foods'));
    const changedAtMs = latestChange?.changedAt?.getTime();
    if (!cache || cache.changedAtMs !== changedAtMs) {
      cache = { changedAtMs, foodList: await queryFoodList(database) };
    }
    return cache.foodList;
  };
}
