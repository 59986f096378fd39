import { FOOD_NAME_MAX_LENGTH } from '../../../data/foods/limits';
import type { UserFood, UserFoodDefinition } from '../../../database/schema';
import type { FormValues } from './form-schemas';

// The form keeps the fields of both kinds of yield, so that switching between them loses no text.
const EMPTY_YIELD = {
  kind: 'servings',
  servingCount: '',
  cookedWeightG: '',
  servingG: '',
} as const;

export function createEmptyValues(kind: UserFoodDefinition['kind'], name: string): FormValues {
  const commonValues = { name: name.trim().slice(0, FOOD_NAME_MAX_LENGTH), servingLabel: '' };
  return kind === 'label'
    ? {
        ...commonValues,
        category: 'snacks',
        definition: { kind, label: { basis: 'perServing', carbsG: '', servingG: '' } },
      }
    : {
        ...commonValues,
        category: 'dishes',
        definition: { kind, ingredients: [], recipeYield: EMPTY_YIELD },
      };
}

export function convertToValues({
  name,
  category,
  servingLabel,
  definition,
}: UserFood): FormValues {
  return { name, category, servingLabel, definition: convertDefinition(definition) };
}

function convertDefinition(definition: UserFoodDefinition): FormValues['definition'] {
  if (definition.kind === 'label') {
    const { basis, carbsG, servingG } = definition.label;
    return { kind: 'label', label: { basis, carbsG: String(carbsG), servingG: String(servingG) } };
  }
  const { recipeYield } = definition;
  const yieldValues =
    recipeYield.kind === 'servings'
      ? { servingCount: String(recipeYield.servingCount) }
      : {
          cookedWeightG: String(recipeYield.cookedWeightG),
          servingG: String(recipeYield.servingG),
        };
  return { ...definition, recipeYield: { ...EMPTY_YIELD, ...yieldValues, kind: recipeYield.kind } };
}
