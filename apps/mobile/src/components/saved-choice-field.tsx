import type { ReactNode } from 'react';
import { useTranslation } from '../i18n';
import { Field, SegmentedControl, useAsyncAction, type Option } from '../ui';

type SavedChoiceFieldProps<Value> = {
  label: string;
  hint?: string;
  options: Option<Value>[];
  value: Value;
  onSave: (value: Value) => Promise<void>;
};

/** A setting that is saved as soon as an option is pressed. */
export function SavedChoiceField<Value extends string | number>({
  label,
  hint,
  options,
  value,
  onSave,
}: SavedChoiceFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const saveAction = useAsyncAction(onSave);
  return (
    <Field
      label={label}
      hint={hint}
      error={saveAction.hasFailed ? t('common.saveFailed') : undefined}
    >
      <SegmentedControl
        accessibilityLabel={label}
        options={options}
        value={value}
        onChange={saveAction.run}
      />
    </Field>
  );
}
