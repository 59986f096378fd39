import { normalizeSearchText } from '@miqdar/text';
import { randomUUID } from 'node:crypto';
import type { FoodInput } from '../../feed/foods';
import { getChangedFieldNames, type FoodFields } from './food-fields';
import type { FoodEntry, FoodList } from './food-list';

/** A reason to ask for confirmation before a change is published. */
export type FoodWarning =
  | { kind: 'largeChange'; basis: 'serving' | 'per100G'; beforeG: number; afterG: number }
  | { kind: 'renamed' | 'republished' }
  | { kind: 'duplicateName'; existingFood: FoodInput };

export type FoodChange = {
  kind: 'added' | 'corrected' | 'republished' | 'unchanged';
  before: FoodInput | undefined;
  after: FoodFields;
  warnings: FoodWarning[];
};

const MAX_UNCONFIRMED_CHANGE_RATIO = 0.25;
// EPSILON prevents rounding from pushing a change of exactly 25%, such as 1.2 to 1.5, over the limit.
const EPSILON = 1e-9;

export function calculateCarbsPer100G({ carbsG, servingG }: FoodFields): number {
  return (carbsG * 100) / servingG;
}

/** Both figures matter: a parent either counts servings or weighs the food. */
function findLargeChange(before: FoodFields, after: FoodFields): FoodWarning[] {
  const comparisons = [
    { basis: 'serving', beforeG: before.carbsG, afterG: after.carbsG },
    {
      basis: 'per100G',
      beforeG: calculateCarbsPer100G(before),
      afterG: calculateCarbsPer100G(after),
    },
  ] as const;
  const comparison = comparisons.find(
    ({ beforeG, afterG }) =>
      Math.abs(afterG - beforeG) > beforeG * MAX_UNCONFIRMED_CHANGE_RATIO + EPSILON,
  );
  return comparison ? [{ kind: 'largeChange', ...comparison }] : [];
}

/** Two new names usually mean that a row carries the id of another food. */
function findRename(before: FoodFields, after: FoodFields): FoodWarning[] {
  const isRenamed = (['nameAr', 'nameEn'] as const).every(
    (name) =>
      before[name] !== after[name] &&
      normalizeSearchText(before[name]) !== normalizeSearchText(after[name]),
  );
  return isRenamed ? [{ kind: 'renamed' }] : [];
}

function findDuplicateName(after: FoodFields, foodList: FoodList): FoodWarning[] {
  const duplicate = [
    ...foodList.findByName(after.nameAr),
    ...foodList.findByName(after.nameEn),
  ].find((entry) => entry.status !== 'unpublished');
  return duplicate ? [{ kind: 'duplicateName', existingFood: duplicate.food }] : [];
}

/** `entry` is the food to replace, or undefined to add one. */
export function describeFoodChange(
  entry: FoodEntry | undefined,
  after: FoodFields,
  foodList: FoodList,
): FoodChange {
  if (!entry) {
    return {
      kind: 'added',
      before: undefined,
      after,
      warnings: findDuplicateName(after, foodList),
    };
  }
  const before = entry.food;
  const warnings = [...findLargeChange(before, after), ...findRename(before, after)];
  if (entry.status === 'unpublished') return { kind: 'republished', before, after, warnings };

  const isChanged = getChangedFieldNames(before, after).length > 0;
  return { kind: isChanged ? 'corrected' : 'unchanged', before, after, warnings };
}

export function createFoodInput({ before, after }: FoodChange): FoodInput {
  return { ...after, id: before?.id ?? `feed-${randomUUID()}` };
}
