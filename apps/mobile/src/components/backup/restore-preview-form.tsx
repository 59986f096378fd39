import type { GlucoseUnit } from '@miqdar/clinical';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { RestoreChoices } from '../../data/backup/apply-restore-plan';
import { hasChanges, type PersonPlan } from '../../data/backup/restore-plan';
import type { RestorePreview } from '../../data/backup/thunks';
import { useAppSelector } from '../../data/hooks';
import { useTranslation, type Translator } from '../../i18n';
import { Button, Card, ErrorBanner, ScreenBody, Text } from '../../ui';
import { CardHeading } from './card-heading';
import { ChangeSection } from './change-table';
import { getPersonTitle, PersonCard } from './person-card';
import { PlanHeader, SharedChangeList } from './plan-summary';
import { ReplaceDialog, type Replacement } from './replace-dialog';
import { useRestoreForm } from './use-restore-form';
import { getProfileChanges, getUnitChanges, type ValueChange } from './value-changes';

type RestorePreviewFormProps = {
  preview: RestorePreview;
  /** The choices of a restore that failed, which the form starts from. */
  failedChoices: RestoreChoices | undefined;
  onRestore: (choices: RestoreChoices) => void;
  onClose: () => void;
};

export function RestorePreviewForm({
  preview,
  failedChoices,
  onRestore,
  onClose,
}: RestorePreviewFormProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { plan } = preview;
  const storedSettings = useAppSelector((state) => state.settings);
  const { control, handleSubmit, setValue, needsName } = useRestoreForm(plan, failedChoices);
  const keepsStoredUnits = useWatch({ control, name: 'keepsStoredUnits' });
  const [unconfirmedChoices, setUnconfirmedChoices] = useState<RestoreChoices | null>(null);

  const unit = (keepsStoredUnits ? storedSettings : plan.settings).unitPref;
  const unitChanges = getUnitChanges(storedSettings, plan.settings, t);

  function listReplacements(choices: RestoreChoices): Replacement[] {
    const replacements = choices.people.map(({ name, keepsStoredValues }, index) => {
      const person = plan.people[index];
      const isReplaced = person?.kind === 'replaced' && !keepsStoredValues;
      return {
        title: getPersonTitle(name, t),
        changes: isReplaced ? getPersonChanges(person, unit, translator) : [],
      };
    });
    if (!choices.keepsStoredUnits)
      replacements.push({ title: t('backup.changes.units'), changes: unitChanges });
    return replacements.filter(({ changes }) => changes.length > 0);
  }

  const submitChoices = handleSubmit((choices) =>
    listReplacements(choices).length > 0 ? setUnconfirmedChoices(choices) : onRestore(choices),
  );

  const footer = hasChanges(plan) ? (
    <>
      {failedChoices && <ErrorBanner message={t('backup.restore.failed')} />}
      <Button label={t('backup.restore.confirm')} onPress={submitChoices} />
    </>
  ) : (
    <Button label={t('common.done')} onPress={onClose} />
  );

  return (
    <ScreenBody footer={footer}>
      <PlanHeader {...preview} />
      {plan.people.map((person, index) => (
        <PersonCard
          key={person.profile.id}
          person={person}
          index={index}
          control={control}
          changes={getPersonChanges(person, unit, translator)}
          unit={unit}
          needsName={needsName[index] === true}
        />
      ))}
      {unitChanges.length > 0 && (
        <Card className="gap-gap">
          <CardHeading icon="glucoseMeter" title={t('backup.changes.units')} />
          <ChangeSection
            changes={unitChanges}
            keepsStoredValues={keepsStoredUnits}
            onKeepChange={(isKept) => setValue('keepsStoredUnits', isKept)}
          />
        </Card>
      )}
      <SharedChangeList plan={plan} />
      {plan.blankProfileId === null && hasChanges(plan) && (
        <Text size="label" color="textSecondary" className="px-1">
          {t('backup.preview.mergeNote')}
        </Text>
      )}
      {unconfirmedChoices && (
        <ReplaceDialog
          replacements={listReplacements(unconfirmedChoices)}
          onConfirm={() => onRestore(unconfirmedChoices)}
          onCancel={() => setUnconfirmedChoices(null)}
        />
      )}
    </ScreenBody>
  );
}

function getPersonChanges(
  person: PersonPlan,
  unit: GlucoseUnit,
  translator: Translator,
): ValueChange[] {
  if (person.kind === 'replaced')
    return getProfileChanges(person.storedProfile, person.profile, unit, translator);
  if (person.kind === 'kept')
    return getProfileChanges(person.profile, person.backupProfile, unit, translator);
  return [];
}
