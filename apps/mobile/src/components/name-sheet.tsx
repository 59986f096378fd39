import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'zod/mini';
import { useAppDispatch, useAppSelector } from '../data/hooks';
import { selectProfiles } from '../data/profile/selectors';
import { saveProfile } from '../data/profile/thunks';
import type { Profile } from '../database/schema';
import { useTranslation } from '../i18n';
import { FormSheet, TextField, useFormField } from '../ui';
import { createNameSchema } from '../data/profile/name-schema';

export function NameSheet({
  profile,
  onClose,
}: {
  profile: Profile;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const otherNames = useAppSelector(selectProfiles)
    .filter(({ id }) => id !== profile.id)
    .map(({ name }) => name);
  const form = useForm({
    defaultValues: { name: profile.name },
    resolver: zodResolver(object({ name: createNameSchema(t, otherNames) })),
  });
  const nameField = useFormField(form.control, 'name');

  return (
    <FormSheet
      title={t('profile.name.edit')}
      form={form}
      onSave={(changes) => dispatch(saveProfile(profile.id, changes))}
      onClose={onClose}
    >
      <TextField label={t('profile.name.label')} autoCapitalize="words" {...nameField} />
    </FormSheet>
  );
}
