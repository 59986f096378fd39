import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { formatDate } from '../i18n/format-date';
import { useTranslation } from '../i18n/use-translation';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useDateTimePicker, type DateTimeValueProps } from './use-date-time-picker';

const MODES = {
  date: { icon: 'calendar', dateStyle: 'dayMonthYear' },
  time: { icon: 'clock', dateStyle: 'time' },
} as const;

type DateTimeFieldProps = FieldProps &
  DateTimeValueProps & {
    /** Replaces the formatted `valueMs`. */
    valueText?: string;
    /** Marks the field when its error is shown elsewhere. */
    isInvalid?: boolean;
  };

export function DateTimeField({
  label,
  hint,
  error,
  className,
  valueText,
  isInvalid = error !== undefined,
  ...valueProps
}: DateTimeFieldProps): ReactNode {
  const { language } = useTranslation();
  const { openPicker, pickerModal } = useDateTimePicker(label, valueProps);
  const { icon, dateStyle } = MODES[valueProps.mode];
  const displayedText = valueText ?? formatDate(valueProps.valueMs, dateStyle, language);

  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <Touchable
        aria-label={`${label}: ${displayedText}`}
        onPress={openPicker}
        className={clsx(
          'min-h-control flex-row items-center gap-2 rounded-input border bg-surface px-3',
          isInvalid ? 'border-low' : 'border-inputBorder',
        )}
      >
        <Icon name={icon} size={18} />
        <Text className="shrink">{displayedText}</Text>
      </Touchable>
      {pickerModal}
    </Field>
  );
}
