import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { resolveLanguage } from '../../components/feed/content-language';
import { OfflineBanner } from '../../components/offline-banner';
import { useFeedQuery } from '../../data/feed/use-feed-query';
import { findVideo, findVideos } from '../../data/feed/video-repository';
import type { Transaction } from '../../database/database';
import type { Video } from '../../database/schema';
import { useTranslation } from '../../i18n';
import {
  EmptyState,
  ErrorState,
  ListGroup,
  navigateBack,
  Screen,
  ScreenBody,
  SectionTitle,
} from '../../ui';
import { VideoCaption, VideoRow } from './video-card';
import { VideoPlayer } from './video-player';
import { VideoSkeleton } from './video-skeleton';

const OTHER_VIDEO_COUNT = 5;

type VideoDetails = { video: Video; otherVideos: Video[] };

async function findVideoDetails(
  transaction: Transaction,
  id: string,
): Promise<VideoDetails | null> {
  const video = await findVideo(transaction, id);
  if (video === null) return null;
  const videos = await findVideos(transaction, resolveLanguage(video));
  return {
    video,
    otherVideos: videos.filter((other) => other.id !== id).slice(0, OTHER_VIDEO_COUNT),
  };
}

export function VideoScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFeedQuery(
    useCallback((transaction: Transaction) => findVideoDetails(transaction, id), [id]),
  );
  const details = query.status === 'success' ? query.data : null;

  return (
    <Screen title={t('common.sections.videos')} onBack={navigateBack}>
      {details && <VideoPlayer key={details.video.url} url={details.video.url} />}
      <ScreenBody>
        {query.status === 'loading' && <VideoSkeleton cardCount={1} />}
        {query.status === 'error' && <ErrorState onRetry={query.retry} />}
        {query.status === 'success' && details === null && (
          <EmptyState
            icon="video"
            title={t('videos.notFound.title')}
            description={t('videos.notFound.description')}
            action={{ label: t('videos.showAll'), onPress: () => router.dismissTo('/videos') }}
          />
        )}
        {details && <VideoInformation {...details} />}
      </ScreenBody>
    </Screen>
  );
}

function VideoInformation({ video, otherVideos }: VideoDetails): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="px-1 pt-gap">
        <VideoCaption
          video={video}
          titleProps={{ role: 'heading', size: 'heading', weight: 'bold' }}
        />
      </View>
      <OfflineBanner description={t('videos.offline.description')} />
      {otherVideos.length > 0 && (
        <>
          <SectionTitle>{t('videos.more')}</SectionTitle>
          <ListGroup>
            {otherVideos.map((other) => (
              <VideoRow
                key={other.id}
                video={other}
                onPress={() => router.setParams({ id: other.id })}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
