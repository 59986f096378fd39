import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { object } from 'zod/mini';
import { mealChanged, selectMealItems, selectMealName } from '../../../data/dose-draft/meal-slice';
import { FOOD_NAME_MAX_LENGTH } from '../../../data/foods/limits';
import { selectSavedMeals } from '../../../data/foods/slice';
import { saveMeal } from '../../../data/foods/thunks';
import { useAppDispatch, useAppSelector } from '../../../data/hooks';
import { useTranslation } from '../../../i18n';
import { FormSheet, TextField, useFormField } from '../../../ui';
import { createFoodNameSchema } from '../field-rules';

export function SaveMealSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectMealItems);
  const initialName = useAppSelector(selectMealName);
  const form = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(object({ name: createFoodNameSchema(t) })),
  });

  async function saveNamedMeal({ name }: { name: string }): Promise<void> {
    await dispatch(saveMeal({ name, items }));
    dispatch(mealChanged({ name }));
  }

  return (
    <FormSheet
      title={t('foods.savedMeals.save')}
      form={form}
      onSave={saveNamedMeal}
      onClose={onClose}
    >
      <MealNameField control={form.control} />
    </FormSheet>
  );
}

function MealNameField({ control }: { control: Control<{ name: string }> }): ReactNode {
  const { t } = useTranslation();
  const nameField = useFormField(control, 'name');
  const isNameTaken = useAppSelector(selectSavedMeals).some(
    (meal) => meal.name === nameField.value.trim(),
  );

  return (
    <TextField
      label={t('foods.savedMeals.name')}
      placeholder={t('foods.savedMeals.namePlaceholder')}
      hint={isNameTaken ? t('foods.savedMeals.replaceHint') : undefined}
      maxLength={FOOD_NAME_MAX_LENGTH}
      returnKeyType="done"
      {...nameField}
    />
  );
}
