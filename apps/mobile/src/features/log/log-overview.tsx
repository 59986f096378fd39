import { spacing } from '@miqdar/design-tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getDayRange } from '../../data/log/local-days';
import type { LogEntry } from '../../database/schema';
import { useTranslation } from '../../i18n';
import {
  Card,
  ErrorState,
  IconTile,
  ScreenBody,
  SkeletonList,
  Text,
  useBottomPadding,
} from '../../ui';
import { DaySwitcher } from './day-switcher';
import { EmptyLog } from './empty-log';
import { useEntriesInRange, useHasEntries } from './log-queries';
import { PeriodCard } from './period-card';
import { DayTotals } from './table/day-totals';
import { EntryRow } from './table/entry-row';
import { TableHeader } from './table/table-header';
import { useDisplayedDays } from './use-displayed-days';

function renderEntry({ item }: { item: LogEntry }): ReactElement {
  return <EntryRow entry={item} />;
}

/** The period's chart above one day's table. */
export function LogOverview(): ReactNode {
  const { t } = useTranslation();
  const bottomPadding = useBottomPadding();
  const { todayMs, dayMs, periodRange } = useDisplayedDays();
  const hasEntriesResult = useHasEntries();
  const dayResult = useEntriesInRange(getDayRange(dayMs));
  const periodResult = useEntriesInRange(periodRange);

  const results = [hasEntriesResult, dayResult, periodResult];
  if (results.some(({ status }) => status === 'error')) {
    return (
      <ScreenBody>
        <ErrorState onRetry={() => results.forEach((result) => result.retry())} />
      </ScreenBody>
    );
  }
  if (hasEntriesResult.status === 'success' && !hasEntriesResult.data) {
    return (
      <ScreenBody>
        <EmptyLog title={t('log.empty.title')} description={t('log.empty.description')} />
      </ScreenBody>
    );
  }

  const dayEntries = dayResult.status === 'success' ? dayResult.data : [];
  return (
    <FlashList
      data={dayEntries}
      keyExtractor={(entry) => entry.id}
      renderItem={renderEntry}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom: bottomPadding }}
      ListHeaderComponent={
        <>
          <View className="gap-gap pb-gap pt-1">
            <PeriodCard
              entries={periodResult.status === 'success' ? periodResult.data : null}
              range={periodRange}
              displayedDayMs={dayMs}
            />
            <DaySwitcher dayMs={dayMs} todayMs={todayMs} />
          </View>
          {dayEntries.length > 0 && <TableHeader />}
        </>
      }
      ListEmptyComponent={
        dayResult.status === 'loading' ? <SkeletonList rowCount={4} /> : <EmptyDay />
      }
      ListFooterComponent={dayEntries.length > 0 ? <DayTotals entries={dayEntries} /> : null}
    />
  );
}

function EmptyDay(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="items-center gap-2">
      <IconTile name="calendar" tone="neutral" />
      <Text color="textSecondary" isCentered>
        {t('log.empty.day')}
      </Text>
    </Card>
  );
}
