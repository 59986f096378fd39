import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object, refine } from 'zod/mini';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import { selectActiveProfile, selectProfiles } from '../../data/profile/selectors';
import { addProfile, saveProfile } from '../../data/profile/thunks';
import { useTranslation } from '../../i18n';
import { FormSheet, TextField, useFormField } from '../../ui';
import { createNameSchema, isSameName } from '../../data/profile/name-schema';

/** Also asks for the first person's name, which a family of one never had to give. */
export function AddPersonSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentProfile = useAppSelector(selectActiveProfile);
  const takenNames = useAppSelector(selectProfiles).map(({ name }) => name);
  const isCurrentNameMissing = currentProfile.name === '';

  const schema = object({
    currentName: createNameSchema(t),
    newName: createNameSchema(t, takenNames),
  }).check(
    refine(({ currentName, newName }) => !isSameName(currentName, newName), {
      path: ['newName'],
      error: t('profile.name.duplicate'),
    }),
  );
  const form = useForm({
    defaultValues: { currentName: currentProfile.name, newName: '' },
    resolver: zodResolver(schema),
  });
  const currentNameField = useFormField(form.control, 'currentName');
  const newNameField = useFormField(form.control, 'newName');

  async function saveNames({
    currentName,
    newName,
  }: {
    currentName: string;
    newName: string;
  }): Promise<void> {
    if (isCurrentNameMissing) await dispatch(saveProfile(currentProfile.id, { name: currentName }));
    await dispatch(addProfile(newName));
  }

  return (
    <FormSheet title={t('profile.people.add')} form={form} onSave={saveNames} onClose={onClose}>
      {isCurrentNameMissing && (
        <TextField
          label={t('profile.people.currentName')}
          autoCapitalize="words"
          {...currentNameField}
        />
      )}
      <TextField label={t('profile.people.newName')} autoCapitalize="words" {...newNameField} />
    </FormSheet>
  );
}
