import type { ContentLanguage } from '@miqdar/api-contract';
import { getFoodCategoryIcon } from '@miqdar/design-tokens';
import {
  findFoodCategory,
  findSourceCredit,
  FOOD_CATEGORIES,
  roundToOneDecimal,
  type Food,
} from '@miqdar/food-catalog';
import { STRINGS } from '../i18n';
import { calculateCarbsPer100G, type FoodWarning } from './food-changes';
import { parseLabelWeight, type FoodFields } from './food-fields';

export function getFoodCategoryName(categoryId: string, language: ContentLanguage): string {
  return findFoodCategory(categoryId)?.[language === 'ar' ? 'nameAr' : 'nameEn'] ?? categoryId;
}

function getFoodName(food: FoodFields, language: ContentLanguage): string {
  return language === 'ar' ? food.nameAr : food.nameEn;
}

function getSourceTitle({ sourceReference }: Food, language: ContentLanguage): string | undefined {
  const credit = sourceReference && findSourceCredit(sourceReference);
  return language === 'ar' ? credit?.titleAr : credit?.titleEn;
}

function describeWarning(warning: FoodWarning, language: ContentLanguage): string {
  const messages = STRINGS[language].foods.warnings;
  switch (warning.kind) {
    case 'largeChange':
      return messages[warning.basis](
        Number(warning.beforeG.toFixed(2)),
        Number(warning.afterG.toFixed(2)),
      );
    case 'renamed':
    case 'republished':
      return messages[warning.kind];
    case 'duplicateName':
      return messages.duplicateName(getFoodName(warning.existingFood, language));
  }
}

/** The values and functions that every food template receives. */
export function createFoodViewHelpers(language: ContentLanguage): object {
  return {
    categoryOptions: FOOD_CATEGORIES.map(({ id }) => [id, getFoodCategoryName(id, language)]),
    getCategoryName: (categoryId: string) => getFoodCategoryName(categoryId, language),
    getFoodName: (food: FoodFields) => getFoodName(food, language),
    getServingLabel: (food: FoodFields) =>
      (language === 'ar' && food.servingLabelAr) || food.servingLabel,
    getFoodCategoryIcon,
    parseLabelWeight,
    getCarbsPer100G: (food: FoodFields) => roundToOneDecimal(calculateCarbsPer100G(food)),
    getSourceTitle: (food: Food) => getSourceTitle(food, language),
    describeWarning: (warning: FoodWarning) => describeWarning(warning, language),
  };
}
