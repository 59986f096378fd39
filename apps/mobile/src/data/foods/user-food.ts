import {
  calculateLabelServing,
  calculateRecipeServing,
  type Food,
  type ServingResult,
} from '@miqdar/food-catalog';
import type { FoodItem, UserFood, UserFoodDefinition } from '../../database/schema';

/** A food of any source. Only a user's recipe has `ingredients`. */
export type LibraryFood = Food & { ingredients?: FoodItem[] };

export function calculateUserServing(definition: UserFoodDefinition): ServingResult {
  return definition.kind === 'label'
    ? calculateLabelServing(definition.label)
    : calculateRecipeServing(definition.ingredients, definition.recipeYield);
}

export function convertUserFood({ name, definition, updatedAt, ...fields }: UserFood): LibraryFood {
  const result = calculateUserServing(definition);
  if (result.kind === 'carbsExceedWeight') {
    throw new RangeError(`carbsG must not exceed the weight of user food ${fields.id}`);
  }
  return {
    ...fields,
    ...result.serving,
    nameAr: name,
    nameEn: name,
    source: 'user',
    updatedAt: new Date(updatedAt).toISOString(),
    ingredients: definition.kind === 'recipe' ? definition.ingredients : undefined,
  };
}
