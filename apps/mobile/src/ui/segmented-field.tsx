import type { ReactNode } from 'react';
import { Field, type FieldProps } from './field';
import { SegmentedControl, type Option } from './segmented-control';

type SegmentedFieldProps<Value> = FieldProps & {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SegmentedFieldProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <SegmentedControl
        accessibilityLabel={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
