import { getFoodCategoryIcon } from '@miqdar/design-tokens';
import { calculatePortionCarbs } from '@miqdar/food-catalog';
import { memo, type ReactNode } from 'react';
import { isRecipeOutdated } from '../../../data/foods/item-status';
import { getLocalizedName } from '../../../data/foods/localized-name';
import { selectFoodsById } from '../../../data/foods/selectors';
import type { LibraryFood } from '../../../data/foods/user-food';
import { useAppSelector } from '../../../data/hooks';
import { useTranslation } from '../../../i18n';
import { CarbsRow } from '../carbs-row';
import { describeServingAndCountry, ONE_SERVING } from '../food-text';
import { openUserFoodForm } from '../routes';

type FoodRowProps = { food: LibraryFood; onSelect: (foodId: string) => void };

export const FoodRow = memo(function FoodRow({ food, onSelect }: FoodRowProps): ReactNode {
  const translator = useTranslation();
  const isOutdated = useAppSelector((state) => isRecipeOutdated(food, selectFoodsById(state)));
  return (
    <CarbsRow
      icon={getFoodCategoryIcon(food.category)}
      title={getLocalizedName(food, translator.language)}
      subtitle={describeServingAndCountry(food, translator)}
      carbsG={calculatePortionCarbs(food, ONE_SERVING)}
      warning={isOutdated ? translator.t('foods.review.outdatedRecipe') : undefined}
      onPress={() => (isOutdated ? openUserFoodForm('recipe', { id: food.id }) : onSelect(food.id))}
    />
  );
});
