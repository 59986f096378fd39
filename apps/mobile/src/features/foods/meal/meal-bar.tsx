import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { selectMealItems } from '../../../data/dose-draft/meal-slice';
import { selectMealCarbs } from '../../../data/dose-draft/meal-thunks';
import { useAppSelector } from '../../../data/hooks';
import { useTranslation } from '../../../i18n';
import { Icon, Text, Touchable } from '../../../ui';
import { formatShortGrams } from '../food-text';

export function MealBar(): ReactNode {
  const { t } = useTranslation();
  const itemCount = useAppSelector(selectMealItems).length;
  const carbsG = useAppSelector(selectMealCarbs);
  if (itemCount === 0) return null;

  const summary = t('foods.meal.summary', {
    foods: t('foods.foodCount', { count: itemCount }),
    carbs: carbsG === null ? t('foods.review.badge') : formatShortGrams(carbsG, t),
  });

  return (
    <Touchable
      onPress={() => router.navigate('/meal')}
      className="mx-screen my-2 min-h-control flex-row items-center gap-1 rounded-pill bg-primary py-1.5 pe-3.5 ps-5"
    >
      <Text weight="semibold" color="onPrimary" className="flex-1">
        {summary}
      </Text>
      <Text weight="semibold" color="onPrimary">
        {t('foods.meal.open')}
      </Text>
      <Icon name="chevronForward" color="onPrimary" size={18} />
    </Touchable>
  );
}
