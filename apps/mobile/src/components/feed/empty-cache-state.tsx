import type { ReactNode } from 'react';
import { useTranslation } from '../../i18n';
import { EmptyState } from '../../ui';
import type { FeedSync } from './use-feed-sync';

const SECTION_ICONS = { articles: 'article', videos: 'video' } as const;

type EmptyCacheStateProps = {
  section: keyof typeof SECTION_ICONS;
  sync: FeedSync;
  skeleton: ReactNode;
};

/** Explains why the phone holds no item of `section`. */
export function EmptyCacheState({ section, sync, skeleton }: EmptyCacheStateProps): ReactNode {
  const { t } = useTranslation();
  const retryAction = {
    label: t('common.retry'),
    icon: 'refresh',
    isPending: sync.isRefreshing,
    onPress: sync.refresh,
  } as const;

  if (sync.status === 'offline') {
    return (
      <EmptyState
        icon="offline"
        title={t(`${section}.offline.title`)}
        description={t(`${section}.offline.description`)}
        action={retryAction}
      />
    );
  }
  if (sync.status === 'failed') {
    return (
      <EmptyState
        icon="warning"
        tone="neutral"
        title={t('feed.syncFailed')}
        description={t('feed.syncFailedDescription')}
        action={retryAction}
      />
    );
  }
  if (sync.lastSyncText === undefined) return skeleton;
  return (
    <EmptyState
      icon={SECTION_ICONS[section]}
      title={t(`${section}.empty.title`)}
      description={t(`${section}.empty.description`)}
    />
  );
}
