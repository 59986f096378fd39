import { calculateEntryTotals } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LogEntry } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { ListGroupCell } from '../../../ui';
import { Figure } from '../figure';

export function DayTotals({ entries }: { entries: LogEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { carbsG, rapidUnits, basalUnits } = calculateEntryTotals(entries);
  return (
    <ListGroupCell isFirst={false} isLast>
      <View accessible role="summary" className="flex-row flex-wrap gap-x-2 px-card py-3">
        <Figure label={t('log.totals.carbs')} value={carbsG} unit={t('quantity.gramsSymbol')} />
        <Figure
          label={t('log.totals.rapid')}
          value={rapidUnits}
          unit={t('quantity.unitsWord', { count: rapidUnits ?? 0 })}
        />
        <Figure
          label={t('log.totals.basal')}
          value={basalUnits}
          unit={t('quantity.unitsWord', { count: basalUnits ?? 0 })}
        />
      </View>
    </ListGroupCell>
  );
}
