import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FOOD_NAME_MAX_LENGTH, SERVING_LABEL_MAX_LENGTH } from '../../../data/foods/limits';
import { isolateText, useTranslation } from '../../../i18n';
import {
  Card,
  DeleteDialog,
  Field,
  IconButton,
  navigateBack,
  SaveButton,
  Screen,
  ScreenBody,
  TextField,
  useFormField,
} from '../../../ui';
import { Select } from '../../../ui/select';
import { CarbsHero } from '../carbs-hero';
import { getCategoryOptions } from '../category-options';
import { LibraryGate } from '../library-gate';
import type { FormValues } from './form-schemas';
import { IngredientPicker } from './ingredient-picker';
import { LabelFields } from './label-fields';
import { RecipeFields } from './recipe-fields';
import { useUserFoodForm } from './use-user-food-form';

type UserFoodFormProps = { title: string; defaultValues: FormValues; foodId?: string };

export function UserFoodForm({ title, defaultValues, foodId }: UserFoodFormProps): ReactNode {
  const { t, language } = useTranslation();
  const form = useUserFoodForm(defaultValues, foodId);
  const { control } = form;
  const nameField = useFormField(control, 'name');
  const servingLabelField = useFormField(control, 'servingLabel');
  const { field: categoryField } = useController({ control, name: 'category' });
  const [isPicking, setIsPicking] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  if (isPicking) {
    return (
      <>
        <IngredientPicker
          onAdd={(item) => {
            form.addIngredient(item);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
        {form.discardDialog}
      </>
    );
  }

  return (
    <Screen
      title={title}
      onBack={navigateBack}
      actions={
        foodId !== undefined && (
          <IconButton
            icon="trash"
            color="low"
            label={t('foods.form.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
    >
      <LibraryGate>
        <ScreenBody
          footer={
            <SaveButton
              label={t('common.save')}
              isPending={form.isSaving}
              hasFailed={form.hasSaveFailed}
              onPress={form.submitForm}
            />
          }
        >
          <Card>
            <TextField
              label={t('foods.form.name')}
              maxLength={FOOD_NAME_MAX_LENGTH}
              {...nameField}
            />
          </Card>
          {defaultValues.definition.kind === 'label' ? (
            <LabelFields control={control} />
          ) : (
            <RecipeFields control={control} onAddIngredient={() => setIsPicking(true)} />
          )}
          <CarbsHero label={t('foods.form.servingCarbs')} carbsG={form.servingCarbsG} />
          <Card className="gap-gap">
            <TextField
              label={t('foods.form.servingName')}
              placeholder={t('foods.unnamedServing')}
              maxLength={SERVING_LABEL_MAX_LENGTH}
              {...servingLabelField}
            />
            <Field label={t('foods.search.category')}>
              <Select
                accessibilityLabel={t('foods.search.category')}
                options={getCategoryOptions(language)}
                value={categoryField.value}
                onChange={categoryField.onChange}
              />
            </Field>
          </Card>
        </ScreenBody>
      </LibraryGate>
      {isDeleting && foodId !== undefined && (
        <DeleteDialog
          title={t('foods.deleteTitle', { name: isolateText(defaultValues.name) })}
          message={t('foods.form.deleteMessage')}
          onConfirm={() => form.deleteFood(foodId)}
          onCancel={() => setIsDeleting(false)}
        />
      )}
      {form.discardDialog}
    </Screen>
  );
}
