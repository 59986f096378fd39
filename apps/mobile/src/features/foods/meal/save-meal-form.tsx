import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'zod/mini';
import { mealChanged, selectMealItems, selectMealName } from '../../../data/dose-draft/meal-slice';
import { NAME_MAX_LENGTH } from '../../../data/foods/limits';
import { selectSavedMeals } from '../../../data/foods/slice';
import { saveMeal } from '../../../data/foods/thunks';
import { useAppDispatch, useAppSelector } from '../../../data/hooks';
import { useTranslation } from '../../../i18n';
import {
  Button,
  ErrorBanner,
  TextField,
  useAsyncAction,
  useFormField,
  useToast,
} from '../../../ui';
import { createNameSchema } from '../field-rules';

export function SaveMealForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const items = useAppSelector(selectMealItems);
  const initialName = useAppSelector(selectMealName);
  const savedMeals = useAppSelector(selectSavedMeals);
  const { control, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(object({ name: createNameSchema(t) })),
  });
  const nameField = useFormField(control, 'name');
  const replacedMeal = savedMeals.find((meal) => meal.name === nameField.value.trim());

  const saveAction = useAsyncAction(async (name: string) => {
    await dispatch(saveMeal({ id: replacedMeal?.id, name, items }));
    dispatch(mealChanged({ name }));
    toast.showSuccess(t('foods.savedMeals.saved'));
    onSaved();
  });
  const submitForm = handleSubmit(({ name }) => saveAction.run(name));

  return (
    <>
      <TextField
        label={t('foods.savedMeals.name')}
        placeholder={t('foods.savedMeals.namePlaceholder')}
        hint={replacedMeal && t('foods.savedMeals.replaceHint')}
        maxLength={NAME_MAX_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
        {...nameField}
      />
      {saveAction.hasFailed && <ErrorBanner message={t('common.saveFailed')} />}
      <Button label={t('common.save')} isPending={saveAction.isPending} onPress={submitForm} />
    </>
  );
}
