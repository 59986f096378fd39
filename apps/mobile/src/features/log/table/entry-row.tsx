import { classifyGlucose, getEntryReading, roundToDecimals } from '@miqdar/clinical';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MISSING_VALUE } from '../../../components/quantity-text';
import { useAppSelector } from '../../../data/hooks';
import { selectTargetRange } from '../../../data/profile/selectors';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import type { LogEntry } from '../../../database/schema';
import { formatDate, isolateText, useTranslation } from '../../../i18n';
import { ListGroupCell, Text, Touchable } from '../../../ui';
import { describeQuantities } from '../log-text';
import { ReadingBadge } from '../reading-badge';
import { TableColumns } from './table-columns';

/** A longer amount is set smaller, so that carbs and insulin never read as one number. */
const FULL_SIZE_MAX_LENGTH = 4;

/** A screen reader has no column titles here, so each cell's label names its quantity. */
export function EntryRow({ entry }: { entry: LogEntry }): ReactNode {
  const { t, language } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const targetRange = useAppSelector(selectTargetRange);
  const reading = getEntryReading(entry);
  const phrases = describeQuantities(entry, unit, t);
  const readingLabel =
    reading === null
      ? undefined
      : `${phrases.glucose}, ${t(`glucose.classes.${classifyGlucose(reading, targetRange)}`)}`;

  return (
    <ListGroupCell isFirst={false} isLast={false}>
      <Touchable
        accessibilityHint={t('log.entry.editTitle')}
        onPress={() => router.navigate({ pathname: '/entry', params: { id: entry.id } })}
        className="min-h-control justify-center px-card py-2"
      >
        <TableColumns
          time={
            <Text size="caption" color="textSecondary">
              {formatDate(entry.takenAt, 'time', language)}
            </Text>
          }
          glucose={
            <LabelledCell label={readingLabel}>
              <ReadingBadge reading={reading} />
            </LabelledCell>
          }
          carbs={
            <LabelledCell label={phrases.carbs}>
              <Amount value={entry.carbsG} />
            </LabelledCell>
          }
          insulin={
            <LabelledCell label={phrases.insulin}>
              <Amount value={entry.insulinUnits} />
              <InsulinKindLabel insulinKind={entry.insulinKind} />
            </LabelledCell>
          }
          note={<NoteCell note={entry.note} context={entry.context} />}
        />
      </Touchable>
    </ListGroupCell>
  );
}

type LabelledCellProps = { label: string | undefined; children: ReactNode };

function LabelledCell({ label, children }: LabelledCellProps): ReactNode {
  return (
    <View role="group" aria-label={label} aria-hidden={label === undefined} className="items-start">
      {children}
    </View>
  );
}

function Amount({ value }: { value: number | null }): ReactNode {
  const text = value === null ? MISSING_VALUE : String(roundToDecimals(value, 2));
  return (
    <View className="min-h-7 justify-center">
      <Text
        isMono
        size={text.length > FULL_SIZE_MAX_LENGTH ? 'caption' : 'body'}
        weight={value === null ? 'regular' : 'semibold'}
        color={value === null ? 'textSecondary' : 'text'}
      >
        {text}
      </Text>
    </View>
  );
}

function InsulinKindLabel({ insulinKind }: Pick<LogEntry, 'insulinKind'>): ReactNode {
  const { t } = useTranslation();
  if (insulinKind === null) return null;
  const label = t(`log.insulinKinds.${insulinKind}`);
  return insulinKind === 'rapid' ? (
    <Text size="caption" color="textSecondary" className="-mt-1">
      {label}
    </Text>
  ) : (
    <View className="-ms-1.5 -mt-0.5 rounded-checkbox bg-primaryContainer px-1.5">
      <Text size="caption" weight="semibold" color="primary">
        {label}
      </Text>
    </View>
  );
}

function NoteCell({ note, context }: Pick<LogEntry, 'note' | 'context'>): ReactNode {
  const { t } = useTranslation();
  if (note === '' && context === 'other') return null;
  return (
    <View className="max-w-full flex-row flex-wrap gap-x-2 pt-1">
      {note !== '' && (
        <Text size="caption" numberOfLines={2} className="max-w-full">
          {isolateText(note)}
        </Text>
      )}
      {context !== 'other' && (
        <Text size="caption" color="textSecondary">
          {t(`log.contexts.${context}`)}
        </Text>
      )}
    </View>
  );
}
