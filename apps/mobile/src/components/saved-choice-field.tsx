import type { ReactNode } from 'react';
import { useTranslation } from '../i18n';
import { SegmentedField, useAsyncAction, type Option } from '../ui';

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
    <SegmentedField
      label={label}
      hint={hint}
      error={saveAction.hasFailed ? t('common.saveFailed') : undefined}

      options={options}
      value={value}
      onChange={saveAction.run}
    />
  );
}
