import type { ReactNode } from 'react';
import { LOG_CONTEXTS } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { Card, Field, TextField, useFormField } from '../../../ui';
import { Select } from '../../../ui/select';
import type { EntryFormState } from './use-entry-form';

export function DetailsSection({ form }: { form: EntryFormState }): ReactNode {
  const { t } = useTranslation();
  const noteField = useFormField(form.control, 'note');

  return (
    <Card className="gap-gap">
      <Field label={t('log.entry.context')}>
        <Select
          accessibilityLabel={t('log.entry.context')}
          options={LOG_CONTEXTS.map((value) => ({ value, label: t(`log.contexts.${value}`) }))}
          value={form.values.context}
          onChange={(context) => form.updateValue('context', context)}
        />
      </Field>
      <TextField
        {...noteField}
        multiline
        label={t('log.columns.note')}
        placeholder={t('log.entry.notePlaceholder')}
        onChangeText={(text) => form.updateValue('note', text)}
      />
    </Card>
  );
}
