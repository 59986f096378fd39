import type { Food } from './food';

export type Portion =
  { kind: 'servings'; multiplier: number } | { kind: 'weight'; weightG: number };

/** The fields of a food that portion arithmetic reads. */
export type Serving = Pick<
  Food,
  'servingG' | 'carbsG' | 'carbsPer100G' | 'fiberG' | 'isCookedWeightUnknown'
>;

export type FoodPortion = { food: Serving; portion: Portion };

// Prevents 1.15 * 3, which is 3.4499999999999997, from rounding to 3.4.
const EPSILON = 1e-9;

/** Rounds half up. */
export function roundToOneDecimal(value: number): number {
  return Math.round(value * 10 + EPSILON) / 10;
}

export function assertPositive(parameterName: string, value: number): void {
  if (!Number.isFinite(value) || value <= 0) {
    throw new RangeError(`${parameterName} must be a finite number above 0, received ${value}`);
  }
}

export function canWeighFood(food: Serving): boolean {
  return food.isCookedWeightUnknown !== true && food.servingG > 0;
}

function getMultiplier(food: Serving, portion: Portion): number {
  if (portion.kind === 'servings') {
    assertPositive('multiplier', portion.multiplier);
    return portion.multiplier;
  }
  assertPositive('weightG', portion.weightG);
  if (!canWeighFood(food)) {
    throw new RangeError('portion.kind must be "servings" for a food with no known serving weight');
  }
  return portion.weightG / food.servingG;
}

/** Returns grams to one decimal. Throws a RangeError unless the amount is above 0. */
export function calculatePortionCarbs(food: Serving, portion: Portion): number {
  const multiplier = getMultiplier(food, portion);
  // carbsG is rounded, and a large weight of a small serving would multiply that error.
  if (portion.kind === 'weight' && food.carbsPer100G !== undefined) {
    return roundToOneDecimal((food.carbsPer100G * portion.weightG) / 100);
  }
  return roundToOneDecimal(food.carbsG * multiplier);
}

/** Returns grams to one decimal, or null when the food's fibre is unknown. */
export function calculatePortionFiber(food: Serving, portion: Portion): number | null {
  return food.fiberG === undefined
    ? null
    : roundToOneDecimal(food.fiberG * getMultiplier(food, portion));
}

export function calculatePortionWeight(food: Serving, portion: Portion): number {
  return roundToOneDecimal(food.servingG * getMultiplier(food, portion));
}

/** Adds the rounded items, so that the total equals the sum of the displayed rows. */
export function calculateMealCarbs(items: readonly FoodPortion[]): number {
  return roundToOneDecimal(
    items.reduce((sum, { food, portion }) => sum + calculatePortionCarbs(food, portion), 0),
  );
}

/** Returns points to one decimal. `carbsG` is that of the whole portion. */
export function calculateExchangePoints(carbsG: number, exchangeGrams: number): number {
  assertPositive('exchangeGrams', exchangeGrams);
  return roundToOneDecimal(carbsG / exchangeGrams);
}
