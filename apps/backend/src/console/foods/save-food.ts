import type { Database } from '../../database/connection';
import { withFeedLock } from '../../feed/changes';
import { saveFoods } from '../../feed/foods';
import { computeFingerprint } from '../fingerprint';
import { createFoodInput, describeFoodChange, type FoodWarning } from './food-changes';
import type { FoodFields } from './food-fields';
import type { FoodEntry, FoodListLoader } from './food-list';

type FoodSubmission = {
  /** Undefined for a new food. */
  id: string | undefined;
  fields: FoodFields;
  version: string;
  confirmation: string;
};

type SaveResult =
  | { kind: 'saved'; id: string }
  | { kind: 'conflict' }
  /** `confirmation` is valid for this change alone, so other figures need a new one. */
  | { kind: 'unconfirmed'; warnings: FoodWarning[]; confirmation: string };

export function getFoodVersion(entry: FoodEntry | undefined): string {
  return computeFingerprint([entry?.food, entry?.status]);
}

export function saveFood(
  database: Database,
  loadFoodList: FoodListLoader,
  submission: FoodSubmission,
): Promise<SaveResult> {
  return withFeedLock(database, async (transaction) => {
    const foodList = await loadFoodList(transaction);
    const entry = submission.id === undefined ? undefined : foodList.entriesById.get(submission.id);
    if (entry && submission.version !== getFoodVersion(entry)) return { kind: 'conflict' };

    const change = describeFoodChange(entry, submission.fields, foodList);
    const confirmation = computeFingerprint(change);
    if (change.warnings.length > 0 && submission.confirmation !== confirmation) {
      return { kind: 'unconfirmed', warnings: change.warnings, confirmation };
    }

    const input = createFoodInput(change);
    // Publishing an unchanged bundled food would make the app drop its fibre figure and source.
    if (change.kind !== 'unchanged') await saveFoods(transaction, [input]);
    return { kind: 'saved', id: input.id };
  });
}
