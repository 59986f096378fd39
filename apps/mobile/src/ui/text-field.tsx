import type { ReactNode } from 'react';
import { useTranslation } from '../i18n/use-translation';
import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './input';
import { Text } from './text';

export type TextFieldProps = FieldProps & InputProps;

export function TextField({ label, hint, error, className, ...props }: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <Input aria-label={label} isInvalid={error !== undefined} {...props} />
    </Field>
  );
}

export type NumberFieldProps = TextFieldProps & { unit?: string };

/** Holds the text exactly as typed; the caller parses it with `parseDecimal`. */
export function NumberField({ unit, ...props }: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      isNumeric
      inputMode="decimal"
      autoComplete="off"
      // The iOS decimal keypad has no return key; these two props add a Done button above it.
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('common.done')}
      accessibilityHint={unit}
      trailing={
        unit !== undefined && (
          <Text size="caption" color="textSecondary" maxFontSizeMultiplier={1.15}>
            {unit}
          </Text>
        )
      }
      {...props}
    />
  );
}
