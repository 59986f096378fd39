import { getFoodCategoryIcon } from '@miqdar/design-tokens';
import { calculatePortionCarbs } from '@miqdar/food-catalog';
import type { ReactNode } from 'react';
import { getItemStatus } from '../../../data/foods/item-status';
import { getLocalizedName } from '../../../data/foods/localized-name';
import { selectFoodsById } from '../../../data/foods/selectors';
import { useAppSelector } from '../../../data/hooks';
import type { FoodItem } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { CarbsRow } from '../carbs-row';
import { describePortion } from '../food-text';

type ItemRowProps = { item: FoodItem; onPress?: () => void };

export function ItemRow({ item, onPress }: ItemRowProps): ReactNode {
  const translator = useTranslation();
  const foodsById = useAppSelector(selectFoodsById);
  const status = getItemStatus(item, foodsById);
  const libraryFood = foodsById.get(item.food.id);
  const food = libraryFood && status === 'current' ? libraryFood : item.food;

  return (
    <CarbsRow
      icon={getFoodCategoryIcon(food.category)}
      title={getLocalizedName(food, translator.language)}
      subtitle={describePortion(food, item.portion, translator)}
      carbsG={calculatePortionCarbs(food, item.portion)}
      warning={status === 'current' ? undefined : translator.t(`foods.review.${status}`)}
      onPress={onPress}
    />
  );
}
