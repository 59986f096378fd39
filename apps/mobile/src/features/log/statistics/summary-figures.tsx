import { formatGlucose, type GlucoseStatistics } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../../data/hooks';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import { useTranslation } from '../../../i18n';
import { Figure } from '../figure';

type SummaryFiguresProps = { statistics: GlucoseStatistics; isOnHero?: boolean };

export function SummaryFigures({ statistics, isOnHero }: SummaryFiguresProps): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const { meanMgdl, readingCount, lowCount } = statistics;
  return (
    <View className="shrink grow flex-row flex-wrap gap-x-3">
      <Figure
        label={t('log.statistics.average')}
        value={meanMgdl === null ? null : formatGlucose(meanMgdl, unit)}
        unit={t(`glucose.units.${unit}`)}
        isOnHero={isOnHero}
      />
      <Figure label={t('log.statistics.readings')} value={readingCount} isOnHero={isOnHero} />
      <Figure
        label={t('log.statistics.lows')}
        value={readingCount > 0 ? lowCount : null}
        isOnHero={isOnHero}
      />
    </View>
  );
}
