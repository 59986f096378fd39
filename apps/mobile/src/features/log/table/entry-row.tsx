import { classifyGlucose, getEntryReading, roundToDecimals } from '@miqdar/clinical';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../../data/hooks';
import { selectTargetRange } from '../../../data/profile/selectors';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import type { LogEntry } from '../../../database/schema';
import { formatDate, isolateText, useTranslation } from '../../../i18n';
import { ListGroupCell, Text, Touchable } from '../../../ui';
import { describeQuantities, MISSING_VALUE } from '../log-text';
import { ReadingBadge } from '../reading-badge';
import { TableColumns } from './table-columns';

export function EntryRow({ entry }: { entry: LogEntry }): ReactNode {
  const translator = useTranslation();
  const { t, language } = translator;
  const unit = useAppSelector(selectGlucoseUnit);
  const targetRange = useAppSelector(selectTargetRange);
  const reading = getEntryReading(entry);
  const timeText = formatDate(entry.takenAt, 'time', language);
  const contextText = entry.context === 'other' ? '' : t(`log.contexts.${entry.context}`);
  const spokenPhrases = [
    timeText,
    reading !== null && t(`glucose.classes.${classifyGlucose(reading, targetRange)}`),
    ...describeQuantities(entry, unit, translator),
    contextText,
    entry.note,
  ];

  return (
    <ListGroupCell isFirst={false} isLast={false}>
      <Touchable
        aria-label={spokenPhrases.filter(Boolean).join(', ')}
        accessibilityHint={t('log.entry.editTitle')}
        onPress={() => router.navigate({ pathname: '/entry', params: { id: entry.id } })}
        className="min-h-control justify-center px-card py-2"
      >
        <TableColumns
          time={
            <Text size="caption" color="textSecondary">
              {timeText}
            </Text>
          }
          glucose={<ReadingBadge reading={reading} />}
          carbs={<Amount value={entry.carbsG} />}
          insulin={
            <>
              <Amount value={entry.insulinUnits} />
              <InsulinKindLabel insulinKind={entry.insulinKind} />
            </>
          }
          note={<NoteCell note={entry.note} contextText={contextText} />}
        />
      </Touchable>
    </ListGroupCell>
  );
}

function Amount({ value }: { value: number | null }): ReactNode {
  return value === null ? (
    <Text isMono color="textSecondary">
      {MISSING_VALUE}
    </Text>
  ) : (
    <Text isMono weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
      {roundToDecimals(value, 2)}
    </Text>
  );
}

function InsulinKindLabel({ insulinKind }: Pick<LogEntry, 'insulinKind'>): ReactNode {
  const { t } = useTranslation();
  if (insulinKind === null) return null;
  const label = t(`log.insulinKinds.${insulinKind}`);
  return insulinKind === 'rapid' ? (
    <Text size="caption" color="textSecondary">
      {label}
    </Text>
  ) : (
    <View className="rounded-checkbox bg-primaryContainer px-1.5">
      <Text size="caption" weight="semibold" color="primary">
        {label}
      </Text>
    </View>
  );
}

function NoteCell({ note, contextText }: { note: string; contextText: string }): ReactNode {
  return (
    <>
      {note !== '' && (
        <Text size="caption" numberOfLines={2} className="max-w-full">
          {isolateText(note)}
        </Text>
      )}
      {contextText !== '' && (
        <Text size="caption" color="textSecondary">
          {contextText}
        </Text>
      )}
    </>
  );
}
