import {
  calculateExchangePoints,
  calculatePortionWeight,
  canWeighFood,
  COUNTRIES,
  findSourceCredit,
  type Food,
  type Portion,
} from '@miqdar/food-catalog';
import { getLocalizedName } from '../../data/foods/localized-name';
import type { LibraryFood } from '../../data/foods/user-food';
import type { FoodSnapshot } from '../../database/schema';
import type { Translate, Translator } from '../../i18n';

type DescribedFood = FoodSnapshot & Pick<Food, 'servingReference'>;

export const ONE_SERVING: Portion = { kind: 'servings', multiplier: 1 };

const SEPARATOR = ' · ';
const NO_BREAK_SPACE = '\u00a0';
const REGIONAL_DATASET = 'arab-dishes';

export function formatShortGrams(value: number, t: Translate): string {
  return `${value}${NO_BREAK_SPACE}${t('quantity.gramsSymbol')}`;
}

export function formatPoints(carbsG: number, exchangeGrams: number): string {
  return calculateExchangePoints(carbsG, exchangeGrams).toFixed(1);
}

export function formatPortionWeight(food: DescribedFood, portion: Portion, t: Translate): string {
  const weight = formatShortGrams(calculatePortionWeight(food, portion), t);
  const isApproximate = portion.kind === 'servings' && food.servingReference !== undefined;
  return isApproximate ? `${t('foods.approximately')}${NO_BREAK_SPACE}${weight}` : weight;
}

/** Returns null when the serving is only a weight, such as "100 g". */
function getMeasureName(food: DescribedFood, { language, t }: Translator): string | null {
  if (food.servingLabel === `${food.servingG} g`) return null;
  const label = language === 'ar' ? (food.servingLabelAr ?? food.servingLabel) : food.servingLabel;
  return label === '' ? t('foods.unnamedServing') : label;
}

/** For example "1 cup · 158 g". */
export function describeServing(food: DescribedFood, translator: Translator): string {
  return describePortion(food, ONE_SERVING, translator);
}

/** Adds the country to a regional dish, whose figures differ from one country's table to another's. */
export function describeServingAndCountry(food: Food, translator: Translator): string {
  const serving = describeServing(food, translator);
  return food.country && food.sourceReference?.dataset === REGIONAL_DATASET
    ? serving + SEPARATOR + getLocalizedName(COUNTRIES[food.country], translator.language)
    : serving;
}

/** For example "2 × 1 cup = 316 g", or "150 g" for a weighed portion. */
export function describePortion(
  food: DescribedFood,
  portion: Portion,
  translator: Translator,
): string {
  const weight = formatPortionWeight(food, portion, translator.t);
  const measureName = getMeasureName(food, translator);
  if (portion.kind === 'weight' || measureName === null) return weight;

  const [measure, separator] =
    portion.multiplier === 1
      ? [measureName, SEPARATOR]
      : [`${portion.multiplier} × ${measureName}`, ' = '];
  return canWeighFood(food) ? measure + separator + weight : measure;
}

export function describeSource(food: LibraryFood, { language, t }: Translator): string {
  if (food.source === 'user') {
    return t(food.ingredients ? 'foods.detail.recipeSource' : 'foods.detail.labelSource');
  }
  const credit = food.sourceReference && findSourceCredit(food.sourceReference);
  if (!credit || !food.country) return t('foods.detail.feedSource');

  const publisher = language === 'ar' ? credit.publisherAr : credit.publisherEn;
  const country = getLocalizedName(COUNTRIES[food.country], language);
  return t('foods.detail.tableSource', { publisher, country });
}
