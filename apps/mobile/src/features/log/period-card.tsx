import { calculateGlucoseStatistics, getEntryReadings } from '@miqdar/clinical';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MISSING_VALUE } from '../../components/quantity-text';
import { useAppSelector } from '../../data/hooks';
import type { TimeRange } from '../../data/log/local-days';
import { selectTargetRange } from '../../data/profile/selectors';
import type { LogEntry } from '../../database/schema';
import { useTranslation } from '../../i18n';
import { Card, Divider, IconButton, SkeletonBlock, Text } from '../../ui';
import { CHART_HEIGHT } from './chart/chart-axes';
import { ChartLegend } from './chart/chart-caption';
import { GlucoseChart } from './chart/glucose-chart';
import { PeriodChips } from './period-chips';
import { SummaryFigures } from './statistics/summary-figures';

type PeriodCardProps = {
  /** Null while loading. */
  entries: LogEntry[] | null;
  range: TimeRange;
  displayedDayMs: number;
};

export function PeriodCard({ entries, range, displayedDayMs }: PeriodCardProps): ReactNode {
  const { t } = useTranslation();
  const targetRange = useAppSelector(selectTargetRange);
  const statistics = calculateGlucoseStatistics(getEntryReadings(entries ?? []), targetRange);

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <View accessible className="grow basis-16 items-start">
          <Text size="title" weight="semibold" isMono>
            {statistics.readingCount > 0 ? `${statistics.classPercents.inRange}%` : MISSING_VALUE}
          </Text>
          <Text size="caption" color="textSecondary">
            {t('log.statistics.inRange')}
          </Text>
        </View>
        <PeriodChips />
      </View>
      {entries ? (
        <GlucoseChart entries={entries} range={range} displayedDayMs={displayedDayMs} />
      ) : (
        <View className="gap-1">
          <ChartLegend range={range} />
          <View style={{ height: CHART_HEIGHT }}>
            <SkeletonBlock className="flex-1" />
          </View>
        </View>
      )}
      <Divider />
      <View className="flex-row items-center gap-2">
        <View accessible className="flex-1 flex-row">
          {entries ? (
            <SummaryFigures statistics={statistics} />
          ) : (
            <SkeletonBlock className="h-9 flex-1" />
          )}
        </View>
        <IconButton
          variant="tinted"
          icon="barChart"
          label={t('log.statistics.title')}
          onPress={() => router.navigate('/statistics')}
        />
      </View>
    </Card>
  );
}
