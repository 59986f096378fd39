import {
  calculateLabelServing,
  calculateRecipeServing,
  type PackageLabel,
  type RecipeYield,
} from '@miqdar/food-catalog';
import {
  array,
  custom,
  discriminatedUnion,
  enum as enumeration,
  literal,
  minLength,
  object,
  refine,
  string,
  trim,
  type ZodMiniType,
} from 'zod/mini';
import { calculateVerifiedCarbs } from '../../../data/foods/item-status';
import type { FoodsById } from '../../../data/foods/selectors';
import type { UserFoodFields } from '../../../data/foods/thunks';
import { calculateUserServing } from '../../../data/foods/user-food';
import type { FoodItem, UserFoodDefinition } from '../../../database/schema';
import type { Translate } from '../../../i18n';
import { createAmountSchema, createFoodNameSchema } from '../field-rules';

export type LabelValues = {
  kind: 'label';
  label: { basis: PackageLabel['basis']; carbsG: string; servingG: string };
};

export type RecipeValues = {
  kind: 'recipe';
  ingredients: FoodItem[];
  recipeYield:
    | { kind: 'servings'; servingCount: string }
    | { kind: 'cookedWeight'; cookedWeightG: string; servingG: string };
};

/** The fields of a UserFood, with each number as typed. */
export type FormValues = {
  name: string;
  category: string;
  servingLabel: string;
  definition: LabelValues | RecipeValues;
};

type DefinitionSchema = ZodMiniType<UserFoodDefinition, FormValues['definition']>;

function isServingWithinDish(recipeYield: RecipeYield): boolean {
  return recipeYield.kind === 'servings' || recipeYield.servingG <= recipeYield.cookedWeightG;
}

export function createDefinitionSchema(foodsById: FoodsById, t: Translate): DefinitionSchema {
  const labelSchema = object({
    basis: enumeration(['perServing', 'per100G']),
    carbsG: createAmountSchema('labelCarbsG', t),
    servingG: createAmountSchema('servingG', t),
  }).check(
    refine((label) => calculateLabelServing(label).kind === 'serving', {
      path: ['carbsG'],
      error: t('foods.errors.carbsExceedWeight'),
    }),
  );

  const ingredientsSchema = array(custom<FoodItem, FoodItem>()).check(
    minLength(1, { error: t('foods.errors.noIngredients'), abort: true }),
    refine(
      (items) => calculateVerifiedCarbs(items, foodsById) !== null,
      t('foods.errors.unreviewedIngredients'),
    ),
  );

  const yieldSchema = discriminatedUnion('kind', [
    object({ kind: literal('servings'), servingCount: createAmountSchema('servingCount', t) }),
    object({
      kind: literal('cookedWeight'),
      cookedWeightG: createAmountSchema('cookedWeightG', t),
      servingG: createAmountSchema('servingG', t),
    }),
  ]).check(
    refine(isServingWithinDish, {
      path: ['servingG'],
      error: t('foods.errors.servingExceedsDish'),
    }),
  );

  return discriminatedUnion('kind', [
    object({ kind: literal('label'), label: labelSchema }),
    object({
      kind: literal('recipe'),
      ingredients: ingredientsSchema,
      recipeYield: yieldSchema,
    }).check(
      refine(
        ({ ingredients, recipeYield }) =>
          calculateRecipeServing(ingredients, recipeYield).kind === 'serving',
        {
          path: ['recipeYield', 'cookedWeightG'],
          error: t('foods.errors.cookedWeightTooLow'),
        },
      ),
    ),
  ]);
}

export function createFormSchema(
  definitionSchema: DefinitionSchema,
  t: Translate,
): ZodMiniType<UserFoodFields, FormValues> {
  return object({
    name: createFoodNameSchema(t),
    category: string(),
    servingLabel: string().check(trim()),
    definition: definitionSchema,
  });
}

/** Returns null while `values` are incomplete or refused. */
export function calculateServingCarbs(
  definitionSchema: DefinitionSchema,
  values: FormValues['definition'],
): number | null {
  const parsed = definitionSchema.safeParse(values);
  const result = parsed.success ? calculateUserServing(parsed.data) : null;
  return result?.kind === 'serving' ? result.serving.carbsG : null;
}
