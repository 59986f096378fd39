import { calculateGlucoseStatistics, formatGlucose, getEntryReadings } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProfileNameBadge } from '../../../components/profile-name-badge';
import { useAppSelector } from '../../../data/hooks';
import { selectTargetRange } from '../../../data/profile/selectors';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import type { LogEntry } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import {
  ErrorState,
  HeroCard,
  HeroDivider,
  ListGroup,
  ListRow,
  navigateBack,
  Screen,
  ScreenBody,
  SectionTitle,
  SkeletonList,
  Text,
} from '../../../ui';
import { EmptyLog } from '../empty-log';
import { useEntriesInRange } from '../log-queries';
import { formatPeriod } from '../log-text';
import { PeriodChips } from '../period-chips';
import { useDisplayedDays } from '../use-displayed-days';
import { ClassShares } from './class-shares';
import { ContextAverages } from './context-averages';
import { SummaryFigures } from './summary-figures';

export function StatisticsScreen(): ReactNode {
  const { t, language } = useTranslation();
  const { periodRange } = useDisplayedDays();
  const result = useEntriesInRange(periodRange);

  return (
    <Screen title={t('log.statistics.title')} onBack={navigateBack} actions={<ProfileNameBadge />}>
      <ScreenBody>
        <View className="flex-row items-center gap-2">
          <Text weight="semibold" className="flex-1 px-1">
            {formatPeriod(periodRange, language)}
          </Text>
          <PeriodChips />
        </View>
        {result.status === 'loading' && <SkeletonList />}
        {result.status === 'error' && <ErrorState onRetry={result.retry} />}
        {result.status === 'success' && <PeriodStatistics entries={result.data} />}
      </ScreenBody>
    </Screen>
  );
}

function PeriodStatistics({ entries }: { entries: LogEntry[] }): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const targetRange = useAppSelector(selectTargetRange);
  const statistics = calculateGlucoseStatistics(getEntryReadings(entries), targetRange);
  const { readingCount, inRangeCount, classPercents, standardDeviationMgdl } = statistics;
  const unitText = t(`glucose.units.${unit}`);
  if (readingCount === 0) return <EmptyLog title={t('log.empty.period')} />;

  return (
    <>
      <HeroCard accessible role="summary" className="gap-2.5">
        <View className="flex-row items-center gap-card">
          <Text size="result" weight="semibold" isMono color="onHero">
            {`${classPercents.inRange}%`}
          </Text>
          <View className="flex-1">
            <Text weight="semibold" color="onHero">
              {t('log.statistics.inRange')}
            </Text>
            <Text size="label" color="onHeroSecondary">
              {t('log.statistics.inRangeCount', { inRangeCount, readingCount })}
            </Text>
          </View>
        </View>
        <HeroDivider />
        <SummaryFigures statistics={statistics} isOnHero />
      </HeroCard>
      <SectionTitle>{t('log.statistics.byClass')}</SectionTitle>
      <ClassShares statistics={statistics} />
      {standardDeviationMgdl !== null && (
        <ListGroup>
          <View accessible role="summary">
            <ListRow
              title={t('log.statistics.standardDeviation')}
              subtitle={t('log.statistics.standardDeviationHint')}
              trailing={
                <View className="items-end">
                  <Text size="heading" weight="semibold" isMono>
                    {formatGlucose(standardDeviationMgdl, unit)}
                  </Text>
                  <Text size="caption" color="textSecondary">
                    {unitText}
                  </Text>
                </View>
              }
            />
          </View>
        </ListGroup>
      )}
      <SectionTitle>{t('log.statistics.byContext', { unit: unitText })}</SectionTitle>
      <ContextAverages entries={entries} />
      <Text size="caption" color="textSecondary" className="px-1">
        {t('log.statistics.footnote')}
      </Text>
    </>
  );
}
