import { router } from 'expo-router';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyCacheState } from '../../components/feed/empty-cache-state';
import { FeedList } from '../../components/feed/feed-list';
import { SyncBanner } from '../../components/feed/sync-notices';
import { useFeedSync } from '../../components/feed/use-feed-sync';
import { useFeedQuery } from '../../data/feed/use-feed-query';
import { countVideos, findVideos } from '../../data/feed/video-repository';
import type { Transaction } from '../../database/database';
import { useTranslation } from '../../i18n';
import { Chip, EmptyState, ErrorState, navigateBack, Screen } from '../../ui';
import { VideoCard } from './video-card';
import { VideoSkeleton } from './video-skeleton';

export function VideosScreen(): ReactNode {
  const { t, language } = useTranslation();
  const [showsAllLanguages, setShowsAllLanguages] = useState(false);
  const query = useFeedQuery(
    useCallback(
      async (transaction: Transaction) => ({
        videos: await findVideos(transaction, showsAllLanguages ? null : language),
        cachedCount: await countVideos(transaction),
      }),
      [showsAllLanguages, language],
    ),
  );
  const sync = useFeedSync();
  const hasCachedVideos = query.status === 'success' && query.data.cachedCount > 0;

  function renderEmptyList(): ReactElement {
    const skeleton = <VideoSkeleton cardCount={2} />;
    if (query.status === 'loading') return skeleton;
    if (query.status === 'error') return <ErrorState onRetry={query.retry} />;
    if (!hasCachedVideos) {
      return <EmptyCacheState section="videos" sync={sync} skeleton={skeleton} />;
    }
    return (
      <EmptyState
        icon="globe"
        title={t('videos.otherLanguagesOnly')}
        action={{ label: t('feed.showAllLanguages'), onPress: () => setShowsAllLanguages(true) }}
      />
    );
  }

  return (
    <Screen title={t('common.sections.videos')} onBack={navigateBack}>
      <FeedList
        sync={sync}
        data={query.status === 'success' ? query.data.videos : []}
        renderItem={({ item }) => (
          <VideoCard
            video={item}
            onPress={() => router.navigate({ pathname: '/video/[id]', params: { id: item.id } })}
          />
        )}
        ListHeaderComponent={
          hasCachedVideos || query.status === 'loading' ? (
            <View className="gap-gap pb-gap pt-1">
              <View className="flex-row">
                <Chip
                  icon="globe"
                  label={t('feed.allLanguages')}
                  isSelected={showsAllLanguages}
                  onPress={() => setShowsAllLanguages(!showsAllLanguages)}
                />
              </View>
              <SyncBanner sync={sync} />
            </View>
          ) : null
        }
        ListEmptyComponent={renderEmptyList()}
      />
    </Screen>
  );
}
