import { calculateMealCarbs } from '@miqdar/food-catalog';
import { useState, type ReactNode } from 'react';
import { calculateVerifiedCarbs } from '../../../data/foods/item-status';
import { selectFoodsById } from '../../../data/foods/selectors';
import { useAppSelector } from '../../../data/hooks';
import type { SavedMeal } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { ListGroup } from '../../../ui';
import { CarbsListTitle } from '../carbs-list-title';
import { CarbsRow } from '../carbs-row';
import { SavedMealSheet } from './saved-meal-sheet';

export function SavedMealList({ meals }: { meals: SavedMeal[] }): ReactNode {
  const { t } = useTranslation();
  const foodsById = useAppSelector(selectFoodsById);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMeal = meals.find((meal) => meal.id === selectedId);
  if (meals.length === 0) return null;

  return (
    <>
      <CarbsListTitle>{t('foods.savedMeals.title')}</CarbsListTitle>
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
    </>
  );
}
