import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../../data/hooks';
import { selectActiveProfileId, selectGlucoseUnit } from '../../../data/settings/slice';
import { useTranslation } from '../../../i18n';
import {
  EmptyState,
  ErrorState,
  navigateBack,
  Screen,
  ScreenBody,
  SkeletonList,
} from '../../../ui';
import { useEntry } from '../log-queries';
import { EntryForm } from './entry-form';

export function EntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const profileId = useAppSelector(selectActiveProfileId);
  const unit = useAppSelector(selectGlucoseUnit);
  // A new key clears text that was typed for another person or in another unit.
  const key = `${profileId} ${unit}`;
  return id === undefined ? (
    <EntryForm key={key} entry={null} />
  ) : (
    <StoredEntryForm key={key} id={id} />
  );
}

function StoredEntryForm({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const result = useEntry(id);
  if (result.status === 'success' && result.data !== null) return <EntryForm entry={result.data} />;

  return (
    <Screen title={t('log.entry.editTitle')} onBack={navigateBack}>
      <ScreenBody>
        {result.status === 'loading' && <SkeletonList />}
        {result.status === 'error' && <ErrorState onRetry={result.retry} />}
        {result.status === 'success' && (
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('log.entry.notFound')}
            action={{ label: t('common.close'), onPress: navigateBack }}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
