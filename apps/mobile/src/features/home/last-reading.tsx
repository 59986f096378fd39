import { classifyGlucose, DAY_MS, formatGlucose, MINUTE_MS } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GlucoseClassBadge } from '../../components/glucose-badge';
import { useAppSelector } from '../../data/hooks';
import { selectTargetRange } from '../../data/profile/selectors';
import { selectGlucoseUnit } from '../../data/settings/slice';
import { formatAge, useTranslation } from '../../i18n';
import { Text } from '../../ui';
import { Sparkline } from './sparkline';
import type { TimedReading } from './use-home-status';

const STALE_READING_AGE_MS = 180 * MINUTE_MS;

type LastReadingProps = { lastReading: TimedReading; readings: TimedReading[]; nowMs: number };

export function LastReading({ lastReading, readings, nowMs }: LastReadingProps): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const targetRange = useAppSelector(selectTargetRange);
  const ageMs = nowMs - lastReading.takenAt;
  const isStale = ageMs >= STALE_READING_AGE_MS;

  return (
    <View accessible>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text size="label" color="onHeroSecondary">
          {t('home.lastReading', { age: formatAge(ageMs, t) })}
        </Text>
        <GlucoseClassBadge
          glucoseClass={classifyGlucose(lastReading.reading, targetRange)}
          isStale={isStale}
        />
      </View>
      <View className="flex-row items-center justify-between gap-card">
        <View className="flex-row items-baseline gap-2">
          <Text
            size="result"
            weight="semibold"
            isMono
            color={isStale ? 'onHeroSecondary' : 'onHero'}
          >
            {formatGlucose(lastReading.reading, unit)}
          </Text>
          <Text size="label" color="onHeroSecondary">
            {t(`glucose.units.${unit}`)}
          </Text>
        </View>
        <Sparkline
          readings={readings.filter(({ takenAt }) => takenAt >= nowMs - DAY_MS)}
          targetRange={targetRange}
        />
      </View>
    </View>
  );
}
