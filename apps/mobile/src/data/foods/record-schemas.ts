import { canWeighFood } from '@miqdar/food-catalog';
import { maxTime } from 'date-fns/constants';
import {
  array,
  boolean,
  discriminatedUnion,
  enum as enumeration,
  gte,
  int,
  literal,
  lte,
  maxLength,
  minLength,
  number,
  object,
  optional,
  refine,
  string,
  type ZodMiniType,
} from 'zod/mini';
import type { FavoriteFood, SavedMeal, UserFood } from '../../database/schema';
import {
  AMOUNT_LIMITS,
  FOOD_NAME_MAX_LENGTH,
  SERVING_LABEL_MAX_LENGTH,
  type AmountName,
} from './limits';
import { calculateUserServing } from './user-food';

// An aborting check keeps a refused value from reaching calculateUserServing, which would throw.
const ABORT = { abort: true };

function createAmountSchema(name: AmountName): ZodMiniType<number> {
  const { min, max } = AMOUNT_LIMITS[name];
  return number().check(gte(min, ABORT), lte(max));
}

const nonnegativeSchema = number().check(gte(0));
const nameSchema = string().check(minLength(1), maxLength(FOOD_NAME_MAX_LENGTH));
const recordFields = {
  id: string().check(minLength(1)),
  updatedAt: int().check(gte(0), lte(maxTime)),
};

const itemSchema = object({
  food: object({
    id: string(),
    nameAr: string(),
    nameEn: string(),
    category: string(),
    servingLabel: string(),
    servingLabelAr: optional(string()),
    servingG: nonnegativeSchema,
    carbsG: nonnegativeSchema,
    carbsPer100G: optional(nonnegativeSchema),
    isCookedWeightUnknown: optional(boolean()),
  }),
  portion: discriminatedUnion('kind', [
    object({ kind: literal('servings'), multiplier: createAmountSchema('multiplier') }),
    object({ kind: literal('weight'), weightG: createAmountSchema('weightG') }),
  ]),
}).check(refine(({ food, portion }) => portion.kind === 'servings' || canWeighFood(food), ABORT));

const itemsSchema = array(itemSchema).check(minLength(1, ABORT));

const definitionSchema = discriminatedUnion('kind', [
  object({
    kind: literal('label'),
    label: object({
      basis: enumeration(['perServing', 'per100G']),
      carbsG: createAmountSchema('labelCarbsG'),
      servingG: createAmountSchema('servingG'),
    }),
  }),
  object({
    kind: literal('recipe'),
    ingredients: itemsSchema,
    recipeYield: discriminatedUnion('kind', [
      object({ kind: literal('servings'), servingCount: createAmountSchema('servingCount') }),
      object({
        kind: literal('cookedWeight'),
        cookedWeightG: createAmountSchema('cookedWeightG'),
        servingG: createAmountSchema('servingG'),
      }),
    ]),
  }),
]).check(refine((definition) => calculateUserServing(definition).kind === 'serving'));

// These validate rows that come from outside the app, against the limits of its forms.

export const userFoodSchema: ZodMiniType<UserFood> = object({
  ...recordFields,
  name: nameSchema,
  category: string(),
  servingLabel: string().check(maxLength(SERVING_LABEL_MAX_LENGTH)),
  definition: definitionSchema,
});

export const savedMealSchema: ZodMiniType<SavedMeal> = object({
  ...recordFields,
  name: nameSchema,
  items: itemsSchema,
});

export const favoriteFoodSchema: ZodMiniType<FavoriteFood> = object(recordFields);
