import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import { PERIOD_DAY_COUNTS, periodChanged, selectPeriodDayCount } from '../../data/log/slice';
import { useTranslation } from '../../i18n';
import { Chip } from '../../ui';

export function PeriodChips(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedDayCount = useAppSelector(selectPeriodDayCount);
  return (
    <View role="radiogroup" aria-label={t('log.period.label')} className="flex-row gap-1.5">
      {PERIOD_DAY_COUNTS.map((dayCount) => (
        <Chip
          key={dayCount}
          role="radio"
          label={t('log.period.dayCount', { count: dayCount })}
          isSelected={dayCount === selectedDayCount}
          onPress={() => dispatch(periodChanged(dayCount))}
        />
      ))}
    </View>
  );
}
