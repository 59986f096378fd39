export { CATALOG_UPDATED_AT, CATALOG_VERSION, loadBundledFoods } from './bundled-foods';
export {
  findFoodCategory,
  FOOD_CATEGORIES,
  type FoodCategory,
  type FoodCategoryId,
} from './categories';
export { COUNTRIES, type CountryCode } from './countries';
export type { CarbsBasis, Food, ServingReference, SourceReference } from './food';
export {
  calculateExchangePoints,
  calculateMealCarbs,
  calculatePortionCarbs,
  calculatePortionFiber,
  calculatePortionWeight,
  canWeighFood,
  roundToOneDecimal,
  type FoodPortion,
  type Portion,
  type Serving,
} from './portions';
export { createFoodIndex, type FoodIndex } from './search/food-index';
export { searchFoods, type SearchOptions } from './search/search-foods';
export { findSourceCredit, SOURCE_CREDITS, type SourceCredit } from './source-credits';
export {
  calculateLabelServing,
  calculateRecipeServing,
  type PackageLabel,
  type RecipeYield,
  type ServingResult,
} from './user-servings';
