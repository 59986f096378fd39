import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { calculateVerifiedCarbs } from '../../../data/foods/item-status';
import { selectFoodsById } from '../../../data/foods/selectors';
import { useAppSelector } from '../../../data/hooks';
import { useTranslation } from '../../../i18n';
import {
  Button,
  Card,
  FieldError,
  ListRow,
  NumberField,
  SectionTitle,
  SegmentedField,
  Text,
  useFormField,
} from '../../../ui';
import { CarbsFigures } from '../carbs-row';
import { ItemList } from '../meal/item-list';
import type { UserFoodControl } from './use-user-food-form';

const YIELD_KINDS = ['servings', 'cookedWeight'] as const;

type RecipeFieldsProps = { control: UserFoodControl; onAddIngredient: () => void };

export function RecipeFields({ control, onAddIngredient }: RecipeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'definition.ingredients' });
  const totalCarbsG = calculateVerifiedCarbs(field.value, useAppSelector(selectFoodsById));
  const error = fieldState.error?.message;

  return (
    <>
      <SectionTitle>{t('foods.recipe.ingredients')}</SectionTitle>
      <Text size="label" color="textSecondary" className="-mt-2 px-1">
        {t('foods.recipe.ingredientsHint')}
      </Text>
      <Button
        variant="secondary"
        icon="plus"
        label={t('foods.recipe.addIngredient')}
        onPress={onAddIngredient}
      />
      {error !== undefined && <FieldError message={error} />}
      {field.value.length > 0 && (
        <ItemList
          items={field.value}
          onChange={field.onChange}
          footer={
            totalCarbsG !== null && (
              <ListRow
                title={t('foods.recipe.totalCarbs')}
                trailing={<CarbsFigures carbsG={totalCarbsG} />}
              />
            )
          }
        />
      )}
      <YieldFields control={control} />
    </>
  );
}

function YieldFields({ control }: { control: UserFoodControl }): ReactNode {
  const { t } = useTranslation();
  const { field: kindField } = useController({ control, name: 'definition.recipeYield.kind' });
  const servingCountField = useFormField(control, 'definition.recipeYield.servingCount');
  const cookedWeightField = useFormField(control, 'definition.recipeYield.cookedWeightG');
  const servingWeightField = useFormField(control, 'definition.recipeYield.servingG');

  return (
    <Card className="gap-gap">
      <SegmentedField
        label={t('foods.recipe.yield')}
        options={YIELD_KINDS.map((value) => ({
          value,
          label: t(`foods.recipe.yields.${value}`),
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      {kindField.value === 'servings' ? (
        <NumberField label={t('foods.recipe.servingCount')} {...servingCountField} />
      ) : (
        <>
          <NumberField
            label={t('foods.recipe.cookedWeight')}
            hint={t('foods.recipe.cookedWeightHint')}
            unit={t('quantity.gramsSymbol')}
            {...cookedWeightField}
          />
          <NumberField
            label={t('foods.form.servingWeight')}
            unit={t('quantity.gramsSymbol')}
            {...servingWeightField}
          />
        </>
      )}
    </Card>
  );
}
