import { inArray } from 'drizzle-orm';
import { splitIntoBatches } from '../database/batches';
import type { Database } from '../database/connection';
import { foods, unpublishedFoods, type FoodRow } from '../database/schema';
import { recordFeedChanges, withFeedLock } from './changes';

export type FoodInput = Omit<FoodRow, 'updatedAt'>;

/** Adds or replaces all of the foods or none, and publishes any that was unpublished. */
export function saveFoods(database: Database, inputs: FoodInput[]): Promise<void> {
  return withFeedLock(database, async (transaction) => {
    const updatedAt = new Date();
    for (const batch of splitIntoBatches(inputs)) {
      const ids = batch.map((food) => food.id);
      await transaction.delete(unpublishedFoods).where(inArray(unpublishedFoods.id, ids));
      await transaction.delete(foods).where(inArray(foods.id, ids));
      await transaction.insert(foods).values(batch.map((food) => ({ ...food, updatedAt })));
      await recordFeedChanges(transaction, 'foods', ids);
    }
  });
}

/** Accepts the id of a bundled food too. A row in foods is kept, so it can be saved again. */
export function unpublishFood(database: Database, id: string): Promise<void> {
  return withFeedLock(database, async (transaction) => {
    await transaction.insert(unpublishedFoods).values({ id }).onConflictDoNothing();
    await recordFeedChanges(transaction, 'foods', [id]);
  });
}
