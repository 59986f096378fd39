import type { FeedFood } from '@miqdar/api-contract';
import { CATALOG_VERSION, loadBundledFoods, type Food } from '@miqdar/food-catalog';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { insertRows, splitIntoBatches } from '../../database/insert-rows';
import { bundledFoods, catalogVersions, feedFoods } from '../../database/schema';

/** Dispatch `feedFoodsChanged` after the transaction commits. */
export async function applyFeedFoods(
  transaction: Transaction,
  foods: readonly FeedFood[],
  unpublishedIds: readonly string[],
): Promise<void> {
  const rows = [
    ...foods.map((food) => ({ id: food.id, food })),
    ...unpublishedIds.map((id) => ({ id, food: null })),
  ];
  for (const batch of splitIntoBatches(rows)) {
    await transaction
      .insert(feedFoods)
      .values(batch)
      .onConflictDoUpdate({ target: feedFoods.id, set: { food: sql`excluded.food` } });
  }
}

/** Returns the bundled foods with the feed's additions, corrections and removals applied. */
export async function loadCatalogFoods(transaction: Transaction): Promise<Food[]> {
  const foods = await syncBundledFoods(transaction);
  const foodsById = new Map(foods.map((food) => [food.id, food]));
  for (const { id, food } of await transaction.select().from(feedFoods).orderBy(feedFoods.id)) {
    if (food === null) {
      foodsById.delete(id);
    } else {
      foodsById.set(id, convertFeedFood(food, foodsById.get(id)));
    }
  }
  return [...foodsById.values()];
}

/** Returns the stored bundled foods, after replacing them if CATALOG_VERSION has changed. */
async function syncBundledFoods(transaction: Transaction): Promise<Food[]> {
  const [stored] = await transaction.select().from(catalogVersions);
  if (stored?.version === CATALOG_VERSION) {
    const rows = await transaction.select().from(bundledFoods).orderBy(bundledFoods.position);
    return rows.map((row) => row.food);
  }

  const foods = loadBundledFoods();
  const rows = foods.map((food, position) => ({ position, food }));
  await transaction.delete(bundledFoods);
  await insertRows(transaction, bundledFoods, rows);
  await transaction.delete(catalogVersions);
  await transaction.insert(catalogVersions).values({ version: CATALOG_VERSION });
  return foods;
}

/** A correction keeps only the search fields: the bundled figures and source no longer apply. */
function convertFeedFood(food: FeedFood, bundledFood: Food | undefined): Food {
  return {
    ...food,
    servingLabelAr: food.servingLabelAr ?? undefined,
    source: 'feed',
    aliases: bundledFood?.aliases,
    searchPriority: bundledFood?.searchPriority,
  };
}
