import {
  assertPositive,
  calculateMealCarbs,
  calculatePortionWeight,
  roundToOneDecimal,
  type FoodPortion,
  type Serving,
} from './portions';

export type PackageLabel = { basis: 'perServing' | 'per100G'; carbsG: number; servingG: number };

export type RecipeYield =
  | { kind: 'servings'; servingCount: number }
  | { kind: 'cookedWeight'; cookedWeightG: number; servingG: number };

export type ServingResult = { kind: 'serving'; serving: Serving } | { kind: 'carbsExceedWeight' };

/** Scales the `carbsG` contained in `weightG` to a serving of `servingG`. */
function scaleToServing(carbsG: number, weightG: number, servingG: number): ServingResult {
  assertPositive('servingG', servingG);
  if (carbsG > weightG) {
    return { kind: 'carbsExceedWeight' };
  }
  return {
    kind: 'serving',
    serving: {
      servingG,
      carbsG: roundToOneDecimal((carbsG * servingG) / weightG),
      carbsPer100G: (carbsG * 100) / weightG,
    },
  };
}

export function calculateLabelServing({ basis, carbsG, servingG }: PackageLabel): ServingResult {
  if (!Number.isFinite(carbsG) || carbsG < 0) {
    throw new RangeError(`carbsG must be a finite number of at least 0, received ${carbsG}`);
  }
  return scaleToServing(carbsG, basis === 'per100G' ? 100 : servingG, servingG);
}

export function calculateRecipeServing(
  ingredients: readonly FoodPortion[],
  recipeYield: RecipeYield,
): ServingResult {
  assertPositive('ingredients.length', ingredients.length);
  const totalCarbsG = calculateMealCarbs(ingredients);

  if (recipeYield.kind === 'cookedWeight') {
    assertPositive('cookedWeightG', recipeYield.cookedWeightG);
    return scaleToServing(totalCarbsG, recipeYield.cookedWeightG, recipeYield.servingG);
  }

  assertPositive('servingCount', recipeYield.servingCount);
  const ingredientWeightG = ingredients.reduce(
    (sum, { food, portion }) => sum + calculatePortionWeight(food, portion),
    0,
  );
  return {
    kind: 'serving',
    serving: {
      servingG: roundToOneDecimal(ingredientWeightG / recipeYield.servingCount),
      carbsG: roundToOneDecimal(totalCarbsG / recipeYield.servingCount),
      // Rice nearly triples its weight when cooked, so a weighed plate would triple the dose.
      isCookedWeightUnknown: true,
    },
  };
}
