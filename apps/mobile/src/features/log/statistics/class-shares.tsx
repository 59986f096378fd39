import {
  formatGlucose,
  GLUCOSE_CLASSES,
  THRESHOLDS,
  type GlucoseClass,
  type GlucoseStatistics,
} from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../../data/hooks';
import { selectTargetRange } from '../../../data/profile/selectors';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import { useTranslation } from '../../../i18n';
import { Card, Text, useTheme } from '../../../ui';
import { formatTargetRange } from '../log-text';

/** Highest first, as on the chart. */
const DISPLAYED_CLASSES = [...GLUCOSE_CLASSES].reverse();

export function ClassShares({ statistics }: { statistics: GlucoseStatistics }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unit = useAppSelector(selectGlucoseUnit);
  const targetRange = useAppSelector(selectTargetRange);
  const { classCounts, classPercents } = statistics;

  const formatBound = (side: 'under' | 'over', valueMgdl: number): string =>
    t(`log.statistics.${side}`, { value: formatGlucose(valueMgdl, unit) });
  const boundTexts: Record<GlucoseClass, string> = {
    veryHigh: formatBound('over', THRESHOLDS.ketoneCheckMgdl),
    high: formatBound('over', targetRange.targetHighMgdl),
    inRange: formatTargetRange(targetRange, unit),
    low: formatBound('under', targetRange.targetLowMgdl),
    veryLow: formatBound('under', THRESHOLDS.severeLowMgdl),
  };

  return (
    <Card className="gap-3.5">
      {DISPLAYED_CLASSES.map((glucoseClass) => (
        <View key={glucoseClass} accessible role="summary" className="gap-1.5">
          <View className="flex-row items-baseline gap-2">
            <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
              <Text weight="semibold">{t(`glucose.classes.${glucoseClass}`)}</Text>
              <Text size="caption" color="textSecondary">
                {boundTexts[glucoseClass]}
              </Text>
            </View>
            <Text size="caption" color="textSecondary">
              {t('log.statistics.readingCount', { count: classCounts[glucoseClass] })}
            </Text>
            <View className="min-w-9 items-end">
              <Text
                size="subheading"
                weight="semibold"
                isMono
                color={classCounts[glucoseClass] > 0 ? glucoseClass : 'textSecondary'}
              >
                {`${classPercents[glucoseClass]}%`}
              </Text>
            </View>
          </View>
          <View className="h-2 flex-row overflow-hidden rounded-pill bg-neutralContainer">
            <View
              className="rounded-pill"
              style={{
                width: `${classPercents[glucoseClass]}%`,
                backgroundColor: colors[glucoseClass],
              }}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}
