import type { Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { InputHandle } from './input';

type FormFieldProps = {
  ref: Ref<InputHandle>;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

/** Returns the props that bind a TextField or NumberField to a react-hook-form string field. */
export function useFormField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPathByValue<Values, string>,
): FormFieldProps {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value,
    error: fieldState.error?.message,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
  };
}
