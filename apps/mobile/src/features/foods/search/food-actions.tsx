import { LIMITS } from '@miqdar/clinical';
import { calculateMealCarbs } from '@miqdar/food-catalog';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { selectMealItems } from '../../../data/dose-draft/meal-slice';
import { changeMeal, sendMealToCalculator } from '../../../data/dose-draft/meal-thunks';
import { addRecentFood } from '../../../data/foods/thunks';
import { useAppDispatch, useAppSelector } from '../../../data/hooks';
import type { FoodItem } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { Button, ConfirmDialog, FieldError, useToast } from '../../../ui';
import { ButtonRow } from '../button-row';
import { useRunOnce } from '../use-run-once';

type FoodActionsProps = { item: FoodItem | null; onDone: () => void };

/** Sends exactly the figure that the sheet shows; a total is sent only from the meal's own screen. */
export function FoodActions({ item, onDone }: FoodActionsProps): ReactNode {
  const { t, language } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const runOnce = useRunOnce();
  const mealItems = useAppSelector(selectMealItems);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasMeal = mealItems.length > 0;
  const isAboveLimit = item !== null && calculateMealCarbs([item]) > LIMITS.carbs.max;
  const isDisabled = item === null || isAboveLimit;

  function sendItem(): void {
    if (item === null) return;
    setIsConfirming(false);
    dispatch(changeMeal({ items: [item], name: '' }));
    dispatch(sendMealToCalculator(language));
    void dispatch(addRecentFood(item.food.id));
    onDone();
    router.navigate('/calculator/meal');
  }

  function addItem(): void {
    if (item === null) return;
    dispatch(changeMeal({ items: [...mealItems, item] }));
    void dispatch(addRecentFood(item.food.id));
    toast.showSuccess(t('foods.detail.addedToMeal'));
    onDone();
  }

  return (
    <>
      {isAboveLimit && (
        <FieldError message={t('foods.aboveDoseLimit', { max: LIMITS.carbs.max })} />
      )}
      <ButtonRow>
        <Button
          className="grow"
          variant={hasMeal ? 'secondary' : 'primary'}
          label={t(hasMeal ? 'foods.detail.useAlone' : 'foods.useInMealDose')}
          isDisabled={isDisabled}
          onPress={() => (mealItems.length > 1 ? setIsConfirming(true) : runOnce(sendItem))}
        />
        <Button
          className="grow"
          variant={hasMeal ? 'primary' : 'secondary'}
          label={t('foods.addToMeal')}
          isDisabled={isDisabled}
          onPress={() => runOnce(addItem)}
        />
      </ButtonRow>
      {isConfirming && (
        <ConfirmDialog
          title={t('foods.meal.replaceTitle')}
          message={t('foods.meal.clearMessage')}
          confirmLabel={t('foods.meal.replace')}
          onConfirm={sendItem}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
