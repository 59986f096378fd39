import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Card, NumberField, SegmentedField, useFormField } from '../../../ui';
import type { EntryFormState } from './use-entry-form';

const INSULIN_KINDS = ['rapid', 'basal'] as const;

export function DoseSection({ form }: { form: EntryFormState }): ReactNode {
  const { t } = useTranslation();
  const carbsField = useFormField(form.control, 'carbs');
  const insulinField = useFormField(form.control, 'insulin');

  return (
    <Card className="gap-gap">
      <View className="flex-row gap-gap">
        <NumberField
          {...carbsField}
          label={t('log.entry.carbs')}
          unit={t('quantity.gramsSymbol')}
          onChangeText={(text) => form.updateValue('carbs', text)}
          className="flex-[5]"
        />
        <NumberField
          {...insulinField}
          label={t('log.entry.insulin')}
          unit={t('quantity.unitsSymbol')}
          onChangeText={(text) => form.updateValue('insulin', text)}
          className="flex-[6]"
        />
      </View>
      <SegmentedField
        label={t('log.entry.insulinKind')}
        error={form.errors.insulinKind?.message}
        options={INSULIN_KINDS.map((value) => ({ value, label: t(`log.insulinKinds.${value}`) }))}
        value={form.values.insulinKind}
        onChange={(insulinKind) => form.updateValue('insulinKind', insulinKind)}
      />
    </Card>
  );
}
