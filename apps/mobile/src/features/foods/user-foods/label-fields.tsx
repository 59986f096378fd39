import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from '../../../i18n';
import { Card, NumberField, SegmentedField, useFormField } from '../../../ui';
import type { UserFoodControl } from './use-user-food-form';

const BASES = ['perServing', 'per100G'] as const;

export function LabelFields({ control }: { control: UserFoodControl }): ReactNode {
  const { t } = useTranslation();
  const { field: basisField } = useController({ control, name: 'definition.label.basis' });
  const carbsField = useFormField(control, 'definition.label.carbsG');
  const servingWeightField = useFormField(control, 'definition.label.servingG');

  return (
    <Card className="gap-gap">
      <SegmentedField
        label={t('foods.form.basis')}
        options={BASES.map((value) => ({ value, label: t(`foods.form.bases.${value}`) }))}
        value={basisField.value}
        onChange={basisField.onChange}
      />
      <NumberField
        label={t(`foods.form.labelCarbs.${basisField.value}`)}
        hint={t('foods.form.labelCarbsHint')}
        unit={t('quantity.gramsSymbol')}
        {...carbsField}
      />
      <NumberField
        label={t('foods.form.servingWeight')}
        hint={t('foods.form.servingWeightHint')}
        unit={t('quantity.gramsSymbol')}
        {...servingWeightField}
      />
    </Card>
  );
}
