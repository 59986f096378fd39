import type { GlucoseUnit } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { PersonPlan } from '../../data/backup/restore-plan';
import { isolateText, useTranslation, type Translate } from '../../i18n';
import { Card, TextField, useFormField } from '../../ui';
import { CardHeading } from './card-heading';
import { ChangeSection } from './change-table';
import { FactorSummary } from './factor-summary';
import type { RestoreFormControl } from './use-restore-form';
import type { ValueChange } from './value-changes';

type FormProps = { person: PersonPlan; index: number; control: RestoreFormControl };
type PersonCardProps = FormProps & {
  changes: ValueChange[];
  unit: GlucoseUnit;
  needsName: boolean;
};

export function getPersonTitle(name: string, t: Translate): string {
  return name === '' ? t('backup.preview.unnamed') : name;
}

export function PersonCard({ changes, unit, needsName, ...formProps }: PersonCardProps): ReactNode {
  const { t } = useTranslation();
  const { person, index, control } = formProps;
  const { field: keepField } = useController({
    control,
    name: `people.${index}.keepsStoredValues`,
  });
  const isReplaced = person.kind === 'replaced';

  return (
    <Card className="gap-gap">
      <CardHeading
        icon="person"
        title={getPersonTitle(person.profile.name, t)}
        subtitle={describePerson(person, t)}
      />
      {needsName && <NameField {...formProps} />}
      {changes.length === 0 ? (
        <FactorSummary profile={person.profile} unit={unit} />
      ) : (
        <ChangeSection
          changes={changes}
          keepsStoredValues={!isReplaced || keepField.value}
          onKeepChange={isReplaced ? keepField.onChange : undefined}
        />
      )}
    </Card>
  );
}

function NameField({ person, index, control }: FormProps): ReactNode {
  const { t } = useTranslation();
  const nameField = useFormField(control, `people.${index}.name`);
  const label = t(
    person.kind === 'added' ? 'backup.preview.backupName' : 'backup.preview.storedName',
  );
  return (
    <TextField
      label={label}
      hint={t('backup.preview.nameHint')}
      autoCapitalize="words"
      {...nameField}
    />
  );
}

function describePerson(person: PersonPlan, t: Translate): string {
  const { added, updated } = person.entries;
  const parts = [t(`backup.preview.kinds.${person.kind}`)];
  if (
    person.kind === 'replaced' &&
    !['', person.profile.name].includes(person.storedProfile.name)
  ) {
    parts.push(t('backup.preview.previousName', { name: isolateText(person.storedProfile.name) }));
  }
  if (person.kind === 'notInBackup')
    parts.push(t('backup.preview.storedEntries', { count: person.storedEntryCount }));
  if (added.length > 0) parts.push(t('backup.preview.addedEntries', { count: added.length }));
  if (updated.length > 0)
    parts.push(t('backup.preview.updatedCount', { updatedCount: updated.length }));
  return parts.join('\n');
}
