import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { findFeedMeta } from '../../data/feed/meta-repository';
import { selectSyncStatus } from '../../data/feed/slice';
import { syncFeed } from '../../data/feed/sync-thunks';
import { useFeedQuery } from '../../data/feed/use-feed-query';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import { selectIsOffline } from '../../data/session/slice';
import { formatRecentTime, useTranslation } from '../../i18n';
import { useServices } from '../../services/services-context';
import { useAsyncAction, useTheme, useToast } from '../../ui';

export type FeedSync = {
  status: 'idle' | 'syncing' | 'failed' | 'offline';
  /** Undefined until a sync has succeeded. */
  lastSyncText: string | undefined;
  isRefreshing: boolean;
  refresh: () => void;
  refreshControl: ReactElement<RefreshControlProps>;
};

export function useFeedSync(): FeedSync {
  const { t, language } = useTranslation();
  const { colors } = useTheme();
  const { getNowMs } = useServices();
  const { showSuccess, showError } = useToast();
  const dispatch = useAppDispatch();
  const syncStatus = useAppSelector(selectSyncStatus);
  const isOffline = useAppSelector(selectIsOffline);
  const meta = useFeedQuery(findFeedMeta);
  const lastSyncAt = (meta.status === 'success' ? meta.data?.lastSyncAt : null) ?? null;

  function describeLastSync(timeMs: number): string {
    return t('feed.lastSync', { time: formatRecentTime(timeMs, getNowMs(), language) });
  }

  const refreshAction = useAsyncAction(async () => {
    const result = await dispatch(syncFeed());
    if (result.kind === 'throttled') showSuccess(describeLastSync(result.lastSyncAt));
    if (result.kind === 'failed') showError(t('feed.syncFailed'));
  });

  return {
    status: isOffline ? 'offline' : syncStatus,
    lastSyncText: lastSyncAt === null ? undefined : describeLastSync(lastSyncAt),
    isRefreshing: refreshAction.isPending,
    refresh: refreshAction.run,
    refreshControl: (
      <RefreshControl
        refreshing={refreshAction.isPending}
        onRefresh={refreshAction.run}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
