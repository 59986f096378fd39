import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { DateTimeField, FieldError } from '../../../ui';
import { formatDay } from '../log-text';
import { resolvePickedTime } from './picked-time';
import type { EntryFormState } from './use-entry-form';

export function TimeFields({ form, nowMs }: { form: EntryFormState; nowMs: number }): ReactNode {
  const translator = useTranslation();
  const valueMs = form.values.takenAt ?? nowMs;
  const error = form.errors.takenAt?.message;
  const sharedProps = {
    valueMs,
    isInvalid: error !== undefined,
    onChange: (pickedMs: number): void =>
      form.updateValue('takenAt', resolvePickedTime(pickedMs, valueMs)),
  };

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-gap">
        <DateTimeField
          {...sharedProps}
          mode="date"
          label={translator.t('log.entry.date')}
          valueText={formatDay(valueMs, nowMs, translator)}
          maximumMs={nowMs}
          className="grow basis-[165px]"
        />
        <DateTimeField
          {...sharedProps}
          mode="time"
          label={translator.t('log.columns.time')}
          className="grow"
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
