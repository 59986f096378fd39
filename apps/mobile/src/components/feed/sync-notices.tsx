import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { Banner, IconButton, Text } from '../../ui';
import type { FeedSync } from './use-feed-sync';

/** Says why the cached content may be out of date, and since when. */
export function SyncBanner({ sync }: { sync: FeedSync }): ReactNode {
  const { t } = useTranslation();
  if (sync.status !== 'offline' && sync.status !== 'failed') return null;
  const isOffline = sync.status === 'offline';
  return (
    <Banner
      tone="neutral"
      icon={isOffline ? 'offline' : 'warning'}
      title={t(isOffline ? 'common.offline' : 'feed.syncFailed')}
      description={sync.lastSyncText}
    />
  );
}

/** The last sync time, with a button for those who cannot use the pull gesture. */
export function SyncFooter({ sync }: { sync: FeedSync }): ReactNode {
  const { t } = useTranslation();
  if (sync.lastSyncText === undefined) return null;
  return (
    <View className="flex-row items-center justify-center ps-3 pt-1">
      <Text size="label" color="textSecondary" className="shrink">
        {sync.lastSyncText}
      </Text>
      <IconButton
        icon="refresh"
        variant="plain"
        label={t('feed.refresh')}
        isDisabled={sync.isRefreshing}
        onPress={sync.refresh}
      />
    </View>
  );
}
