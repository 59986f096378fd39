import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { selectFoodsById } from '../../../data/foods/selectors';
import { removeUserFood, saveUserFood, type UserFoodFields } from '../../../data/foods/thunks';
import { useAppDispatch, useAppSelector } from '../../../data/hooks';
import type { FoodItem } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { navigateBack, useAsyncAction, useDiscardGuard, useToast } from '../../../ui';
import {
  calculateServingCarbs,
  createDefinitionSchema,
  createFormSchema,
  type FormValues,
} from './form-schemas';

export type UserFoodControl = Control<FormValues, unknown, UserFoodFields>;

type UserFoodFormState = {
  control: UserFoodControl;
  servingCarbsG: number | null;
  isSaving: boolean;
  hasSaveFailed: boolean;
  discardDialog: ReactNode;
  addIngredient: (item: FoodItem) => void;
  submitForm: () => Promise<void>;
  deleteFood: (foodId: string) => Promise<void>;
};

/** Without `foodId`, saving creates a food. */
export function useUserFoodForm(
  defaultValues: FormValues,
  foodId: string | undefined,
): UserFoodFormState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const foodsById = useAppSelector(selectFoodsById);
  const definitionSchema = useMemo(() => createDefinitionSchema(foodsById, t), [foodsById, t]);
  const { control, formState, getValues, setValue, trigger, handleSubmit } = useForm({
    defaultValues,
    resolver: zodResolver(createFormSchema(definitionSchema, t)),
  });
  const { isDirty, isSubmitted } = formState;
  const definitionValues = useWatch({ control, name: 'definition' });
  const { discardDialog, disableGuard } = useDiscardGuard(isDirty);

  // The form revalidates only the edited field, but carbs are checked against the weight.
  useEffect(() => {
    if (isSubmitted) void trigger('definition');
  }, [definitionValues, isSubmitted, trigger]);

  function closeForm(): void {
    disableGuard();
    navigateBack();
  }

  const saveAction = useAsyncAction(async (fields: UserFoodFields) => {
    await dispatch(saveUserFood({ ...fields, id: foodId }));
    toast.showSuccess(t('foods.form.saved'));
    closeForm();
  });

  return {
    control,
    servingCarbsG: calculateServingCarbs(definitionSchema, definitionValues),
    isSaving: saveAction.isPending,
    hasSaveFailed: saveAction.hasFailed,
    discardDialog,
    addIngredient: (item) =>
      setValue('definition.ingredients', [item, ...getValues('definition.ingredients')], {
        shouldDirty: true,
        shouldValidate: isSubmitted,
      }),
    submitForm: handleSubmit((fields) => saveAction.run(fields)),
    deleteFood: (deletedId) => dispatch(removeUserFood(deletedId)).then(closeForm),
  };
}
