import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { array, boolean, object, string, superRefine } from 'zod/mini';
import type { RestoreChoices } from '../../data/backup/apply-restore-plan';
import { isAmbiguousName } from '../../data/backup/merge-profiles';
import type { RestorePlan } from '../../data/backup/restore-plan';
import { createNameSchema } from '../../data/profile/name-schema';
import { useTranslation } from '../../i18n';

export type RestoreFormControl = Control<RestoreChoices>;

type RestoreForm = UseFormReturn<RestoreChoices> & {
  /** By index in `plan.people`: whether the user has to give the person a name. */
  needsName: boolean[];
};

export function useRestoreForm(plan: RestorePlan, initialChoices?: RestoreChoices): RestoreForm {
  const { t } = useTranslation();
  const needsName = plan.people.map(({ profile }) => profile.name).map(isAmbiguousName);
  const nameSchema = needsName.includes(true) ? createNameSchema(t) : string();
  const peopleSchema = array(
    object({ profileId: string(), name: nameSchema, keepsStoredValues: boolean() }),
  ).check(
    superRefine((people, context) => {
      people
        .map(({ name }) => name)
        .map(isAmbiguousName)
        .forEach((isAmbiguous, index) => {
          if (isAmbiguous && needsName[index]) {
            context.addIssue({
              code: 'custom',
              path: [index, 'name'],
              message: t('profile.name.duplicate'),
            });
          }
        });
    }),
  );

  const form = useForm<RestoreChoices>({
    defaultValues: initialChoices ?? {
      people: plan.people.map(({ profile }) => ({
        profileId: profile.id,
        name: profile.name,
        keepsStoredValues: false,
      })),
      keepsStoredUnits: false,
    },
    resolver: zodResolver(object({ people: peopleSchema, keepsStoredUnits: boolean() })),
  });
  return { ...form, needsName };
}
