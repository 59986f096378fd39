export type AmountLimits = { min: number; max: number };

export const AMOUNT_LIMITS = {
  multiplier: { min: 0.1, max: 50 },
  weightG: { min: 1, max: 5000 },
  servingG: { min: 1, max: 2000 },
  labelCarbsG: { min: 0, max: 500 },
  servingCount: { min: 1, max: 200 },
  // The minimum refuses a weight typed in kilograms.
  cookedWeightG: { min: 20, max: 20000 },
} satisfies Record<string, AmountLimits>;

export type AmountName = keyof typeof AMOUNT_LIMITS;

export const FOOD_NAME_MAX_LENGTH = 60;
export const SERVING_LABEL_MAX_LENGTH = 30;
export const RECENT_FOOD_MAX_COUNT = 5;
