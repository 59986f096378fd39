import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useAppSelector } from '../../../data/hooks';
import type { EntryFields } from '../../../data/log/thunks';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import type { LogEntry } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services/services-context';
import { createEntrySchema, EMPTY_VALUES, getEntryValues, type EntryValues } from './entry-schema';

type Form = UseFormReturn<EntryValues, unknown, EntryFields>;

export type EntryFormState = Pick<Form, 'control' | 'handleSubmit'> & {
  values: EntryValues;
  errors: FieldErrors<EntryValues>;
  isDirty: boolean;
  isReadingEdited: boolean;
  updateValue: <Name extends keyof EntryValues>(name: Name, value: EntryValues[Name]) => void;
};

export function useEntryForm(entry: LogEntry | null): EntryFormState {
  const { t } = useTranslation();
  const { getNowMs } = useServices();
  const unit = useAppSelector(selectGlucoseUnit);
  const { control, handleSubmit, watch, getValues, setValue, trigger, formState } = useForm({
    defaultValues: entry ? getEntryValues(entry, unit) : EMPTY_VALUES,
    resolver: zodResolver(createEntrySchema({ entry, unit, t, getNowMs })),
  });
  const { errors, isDirty, dirtyFields, isSubmitted } = formState;

  function updateValue(name: keyof EntryValues, value: EntryValues[keyof EntryValues]): void {
    // The time follows the clock until the first input, so that a late save does not move it.
    if (getValues('takenAt') === null) setValue('takenAt', getNowMs());
    setValue(name, value, { shouldDirty: true });
    // Some rules span fields, so a change to one can resolve the error of another.
    if (isSubmitted) void trigger();
  }

  return {
    control,
    handleSubmit,
    values: watch(),
    errors,
    isDirty,
    isReadingEdited: Boolean(dirtyFields.glucose || dirtyFields.meterLimit),
    updateValue,
  };
}
