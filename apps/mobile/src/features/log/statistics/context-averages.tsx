import { calculateContextAverages } from '@miqdar/clinical';
import type { IconName } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LOG_CONTEXTS, type LogContext, type LogEntry } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { ListGroup, ListRow } from '../../../ui';
import { ReadingBadge } from '../reading-badge';

const CONTEXT_ICONS: Record<LogContext, IconName> = {
  fasting: 'sun',
  preMeal: 'bowl',
  postMeal: 'spoon',
  bedtime: 'crescent',
  other: 'clock',
};

export function ContextAverages({ entries }: { entries: LogEntry[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {calculateContextAverages(entries, LOG_CONTEXTS).map(
        ({ context, readingCount, meanMgdl }) => (
          <View key={context} accessible role="summary">
            <ListRow
              icon={CONTEXT_ICONS[context]}
              title={t(`log.contexts.${context}`)}
              subtitle={t('log.statistics.readingCount', { count: readingCount })}
              trailing={<ReadingBadge reading={meanMgdl} />}
            />
          </View>
        ),
      )}
    </ListGroup>
  );
}
