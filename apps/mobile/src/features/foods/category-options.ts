import { getFoodCategoryIcon } from '@miqdar/design-tokens';
import { FOOD_CATEGORIES } from '@miqdar/food-catalog';
import { getLocalizedName } from '../../data/foods/localized-name';
import type { Language } from '../../i18n';
import type { SelectOption } from '../../ui/select';

export function getCategoryOptions(language: Language): SelectOption<string>[] {
  return FOOD_CATEGORIES.map((category) => ({
    value: category.id,
    label: getLocalizedName(category, language),
    icon: getFoodCategoryIcon(category.id),
  }));
}
