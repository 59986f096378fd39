import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { selectMealItems, type Meal } from '../../../data/dose-draft/meal-slice';
import { changeMeal } from '../../../data/dose-draft/meal-thunks';
import { calculateVerifiedCarbs } from '../../../data/foods/item-status';
import { selectFoodsById } from '../../../data/foods/selectors';
import { removeSavedMeal } from '../../../data/foods/thunks';
import { useAppDispatch, useAppSelector } from '../../../data/hooks';
import type { SavedMeal } from '../../../database/schema';
import { isolateText, useTranslation } from '../../../i18n';
import { Button, DeleteDialog, IconButton, Sheet, Text } from '../../../ui';
import { ButtonRow } from '../button-row';
import { CarbsHero } from '../carbs-hero';
import { ItemRow } from './item-row';

type SavedMealSheetProps = { meal: SavedMeal; onClose: () => void };

export function SavedMealSheet({ meal, onClose }: SavedMealSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentItems = useAppSelector(selectMealItems);
  const carbsG = calculateVerifiedCarbs(meal.items, useAppSelector(selectFoodsById));
  const [isDeleting, setIsDeleting] = useState(false);
  const hasCurrentMeal = currentItems.length > 0;

  function openMeal(changes: Partial<Meal>): void {
    dispatch(changeMeal(changes));
    onClose();
    router.navigate('/meal');
  }

  return (
    <Sheet onClose={onClose}>
      <View className="flex-row items-center justify-between gap-gap">
        <Text role="heading" size="heading" weight="bold" className="shrink">
          {meal.name}
        </Text>
        <IconButton
          icon="trash"
          variant="plain"
          color="low"
          label={t('foods.savedMeals.delete')}
          onPress={() => setIsDeleting(true)}
        />
      </View>
      <View className="-mx-card -my-2">
        {meal.items.map((item, index) => (
          <ItemRow key={index} item={item} />
        ))}
      </View>
      {carbsG !== null && <CarbsHero label={t('foods.meal.totalCarbs')} carbsG={carbsG} />}
      <ButtonRow>
        <Button
          className="grow"
          label={t(hasCurrentMeal ? 'foods.meal.replace' : 'foods.savedMeals.use')}
          onPress={() => openMeal({ items: meal.items, name: meal.name })}
        />
        {hasCurrentMeal && (
          <Button
            className="grow"
            variant="secondary"
            label={t('foods.addToMeal')}
            onPress={() => openMeal({ items: [...currentItems, ...meal.items] })}
          />
        )}
      </ButtonRow>
      {isDeleting && (
        <DeleteDialog
          title={t('foods.deleteTitle', { name: isolateText(meal.name) })}
          onConfirm={() => dispatch(removeSavedMeal(meal.id)).then(onClose)}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </Sheet>
  );
}
