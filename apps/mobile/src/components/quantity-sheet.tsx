import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object, type ZodMiniType } from 'zod/mini';
import { FormSheet, NumberField, useFormField } from '../ui';

type QuantitySheetProps<Value> = {
  title: string;
  label: string;
  hint: string;
  unit: string;
  initialValue: number | null;
  schema: ZodMiniType<Value, string>;
  onSave: (value: Value) => Promise<void>;
  onClose: () => void;
};

/** Edits one quantity that does not depend on the glucose unit. */
export function QuantitySheet<Value>({
  title,
  initialValue,
  schema,
  onSave,
  onClose,
  ...fieldProps
}: QuantitySheetProps<Value>): ReactNode {
  const form = useForm({
    defaultValues: { quantity: String(initialValue ?? '') },
    resolver: zodResolver(object({ quantity: schema })),
  });
  const quantityField = useFormField(form.control, 'quantity');

  return (
    <FormSheet
      title={title}
      form={form}
      onSave={({ quantity }) => onSave(quantity)}
      onClose={onClose}
    >
      <NumberField {...fieldProps} {...quantityField} />
    </FormSheet>
  );
}
