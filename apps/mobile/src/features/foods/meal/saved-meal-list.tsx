import { calculateMealCarbs } from '@miqdar/food-catalog';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { calculateVerifiedCarbs } from '../../../data/foods/item-status';
import { selectFoodsById } from '../../../data/foods/selectors';
import { useAppSelector } from '../../../data/hooks';
import type { SavedMeal } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { ListGroup, SectionTitle } from '../../../ui';
import { CarbsRow } from '../carbs-row';
import { SavedMealSheet } from './saved-meal-sheet';

type SavedMealListProps = { meals: SavedMeal[]; className?: string };

export function SavedMealList({ meals, className }: SavedMealListProps): ReactNode {
  const { t } = useTranslation();
  const foodsById = useAppSelector(selectFoodsById);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMeal = meals.find((meal) => meal.id === selectedId);
  if (meals.length === 0) return null;

  return (
    <View className={clsx('gap-gap', className)}>
      <SectionTitle>{t('foods.savedMeals.title')}</SectionTitle>
      <ListGroup>
        {meals.map(({ id, name, items }) => (
          <CarbsRow
            key={id}
            icon="cutlery"
            title={name}
            subtitle={t('foods.foodCount', { count: items.length })}
            carbsG={calculateMealCarbs(items)}
            warning={
              calculateVerifiedCarbs(items, foodsById) === null
                ? t('foods.review.badge')
                : undefined
            }
            onPress={() => setSelectedId(id)}
          />
        ))}
      </ListGroup>
      {selectedMeal && <SavedMealSheet meal={selectedMeal} onClose={() => setSelectedId(null)} />}
    </View>
  );
}
