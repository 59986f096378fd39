import { formatGlucose } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../../data/hooks';
import type { TimeRange } from '../../../data/log/local-days';
import { selectTargetRange } from '../../../data/profile/selectors';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import { formatDate, useTranslation } from '../../../i18n';
import { Text, useAnnouncement } from '../../../ui';
import { formatPeriod, formatTargetRange } from '../log-text';
import { ReadingBadge } from '../reading-badge';
import type { ChartPoint } from './chart-layout';

const CAPTION_CLASS_NAME = 'min-h-7 flex-row flex-wrap items-center justify-between gap-x-2';

export function ChartLegend({ range }: { range: TimeRange }): ReactNode {
  const { t, language } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const targetRange = useAppSelector(selectTargetRange);
  return (
    <View accessible className={CAPTION_CLASS_NAME}>
      <Text size="caption" color="inRange">
        {t('log.chart.target', {
          range: formatTargetRange(targetRange, unit),
          unit: t(`glucose.units.${unit}`),
        })}
      </Text>
      <Text size="caption" color="textSecondary">
        {formatPeriod(range, language)}
      </Text>
    </View>
  );
}

export function PointCaption({ point: { reading, takenAt } }: { point: ChartPoint }): ReactNode {
  const { t, language } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const unitText = t(`glucose.units.${unit}`);
  const timeText = `${formatDate(takenAt, 'dayMonth', language)} · ${formatDate(takenAt, 'time', language)}`;
  useAnnouncement(`${formatGlucose(reading, unit)} ${unitText}, ${timeText}`);

  return (
    <View accessible role="status" className={CAPTION_CLASS_NAME}>
      <View className="flex-row items-center gap-1.5">
        <ReadingBadge reading={reading} />
        <Text size="caption" color="textSecondary">
          {unitText}
        </Text>
      </View>
      <Text size="label" weight="semibold">
        {timeText}
      </Text>
    </View>
  );
}
