import type { ReactNode } from 'react';
import { useTranslation } from '../../../i18n';
import { Text } from '../../../ui';
import type { EntryFormState } from './use-entry-form';

/** In screen order. */
const FIELDS = [
  { name: 'glucose', labelKey: 'log.columns.glucose' },
  { name: 'takenAt', labelKey: 'log.columns.time' },
  { name: 'carbs', labelKey: 'log.entry.carbs' },
  { name: 'insulin', labelKey: 'log.entry.insulin' },
  { name: 'insulinKind', labelKey: 'log.entry.insulinKind' },
  { name: 'note', labelKey: 'log.columns.note' },
] as const;

/** Names the first invalid field beside Save, as the keyboard can hide that field's own error. */
export function InvalidFieldNotice({ errors }: Pick<EntryFormState, 'errors'>): ReactNode {
  const { t } = useTranslation();
  const field = FIELDS.find(({ name }) => errors[name] !== undefined);
  return (
    field && (
      <Text size="label" weight="semibold" color="low" isCentered>
        {t('log.entry.errors.notSaved', { field: t(field.labelKey) })}
      </Text>
    )
  );
}
