import {
  BACKUP_FORMAT,
  MAX_BACKUP_MEGABYTES,
  type BackupProblem,
} from '../../data/backup/backup-format';
import { formatDate, isolateLtr, type TranslationKey, type Translator } from '../../i18n';

export type RestoreProblem = BackupProblem | { kind: 'unreadable' };

const MESSAGE_VALUES = {
  maxMegabytes: MAX_BACKUP_MEGABYTES,
  filePrefix: isolateLtr(BACKUP_FORMAT),
};

const FIELD_LABEL_KEYS: Partial<Record<string, TranslationKey>> = {
  glucoseMgdl: 'backup.problems.fields.glucoseMgdl',
  carbsG: 'backup.problems.fields.carbsG',
  insulinUnits: 'backup.problems.fields.insulinUnits',
  name: 'profile.name.label',
  tdd: 'factors.names.tdd',
  carbRatio: 'factors.names.carbRatio',
  isf: 'factors.names.isf',
  raiseFactor: 'factors.names.raiseFactor',
  targetLow: 'profile.targets.title',
  targetDefault: 'profile.targets.title',
  targetHigh: 'profile.targets.title',
  doseIncrementUnits: 'profile.increment.label',
  insulinDurationMinutes: 'profile.duration.title',
  doctorLowCarbsG: 'profile.lowAmount.title',
  ratioPeriods: 'profile.periods.title',
};

export function describeRestoreProblem(problem: RestoreProblem, translator: Translator): string {
  return formatProblem(problem, `backup.problems.${problem.kind}.description`, translator);
}

export function describeCreationProblem(problem: BackupProblem, translator: Translator): string {
  const key = problem.kind === 'tooLarge' ? 'backup.create.tooLarge' : 'backup.create.invalid';
  return formatProblem(problem, key, translator);
}

function formatProblem(
  problem: RestoreProblem,
  messageKey: TranslationKey,
  { t, language }: Translator,
): string {
  const message = t(messageKey, MESSAGE_VALUES);
  if (problem.kind !== 'invalidRecord') return message;

  const { sectionName, recordIndex, fieldName, takenAt } = problem;
  const location =
    takenAt === undefined
      ? t('backup.problems.location', {
          section: t(`backup.sections.${sectionName}`),
          recordNumber: recordIndex + 1,
        })
      : t('backup.problems.entryLocation', {
          date: formatDate(takenAt, 'dayMonthYear', language),
          time: formatDate(takenAt, 'time', language),
        });
  const labelKey = FIELD_LABEL_KEYS[fieldName];
  return labelKey ? `${location}: ${t(labelKey)}.\n${message}` : `${location}.\n${message}`;
}
