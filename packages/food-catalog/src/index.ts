export { CATALOG_VERSION, loadBundledFoods } from './bundled-foods';
export { findFoodCategory, FOOD_CATEGORIES } from './categories';
export { COUNTRIES } from './countries';
export type { Food } from './food';
export {
  calculateExchangePoints,
  calculateMealCarbs,
  calculatePortionCarbs,
  calculatePortionFiber,
  calculatePortionWeight,
  canWeighFood,
  roundToOneDecimal,
  type Portion,
} from './portions';
export { createFoodIndex, type FoodIndex } from './search/food-index';
export { searchFoods } from './search/search-foods';
export { findSourceCredit, SOURCE_CREDITS, type SourceCredit } from './source-credits';
export {
  calculateLabelServing,
  calculateRecipeServing,
  type PackageLabel,
  type RecipeYield,
  type ServingResult,
} from './user-servings';
