import type { Feed } from '@miqdar/api-contract';
import type { ArticleRow, FeedEntityType, FoodRow, VideoRow } from '../database/schema';
import { resolveMediaUrl } from './media-url';

export const MAX_PAGE_ITEM_COUNT = 100;
// Keeps a page of long articles within a phone's 10-second timeout on a slow connection.
export const MAX_PAGE_BODY_BYTES = 512 * 1024;

/** At most one of article, video and food is set. None is set for an unpublished item. */
export type FeedChange = {
  entityType: FeedEntityType;
  entityId: string;
  changedAt: Date;
  article: Pick<
    ArticleRow,
    'id' | 'title' | 'bodyHtml' | 'category' | 'language' | 'publishedAt'
  > | null;
  video: VideoRow | null;
  food: FoodRow | null;
};

export type FeedItems = Pick<Feed, 'articles' | 'videos' | 'foods' | 'unpublishedIds'>;

/** Always takes the first change, so that the cursor advances past an oversized article. */
export function selectPageChanges(changes: FeedChange[]): FeedChange[] {
  const pageChanges: FeedChange[] = [];
  let bodyBytes = 0;
  for (const change of changes.slice(0, MAX_PAGE_ITEM_COUNT)) {
    bodyBytes += Buffer.byteLength(change.article?.bodyHtml ?? '');
    if (bodyBytes > MAX_PAGE_BODY_BYTES && pageChanges.length > 0) break;
    pageChanges.push(change);
  }
  return pageChanges;
}

export function createFeedItems(changes: FeedChange[], publicUrl: string): FeedItems {
  const items: FeedItems = {
    articles: [],
    videos: [],
    foods: [],
    unpublishedIds: { articles: [], videos: [], foods: [] },
  };

  for (const { entityType, entityId, changedAt, article, video, food } of changes) {
    if (article) {
      items.articles.push({
        id: article.id,
        title: article.title,
        body: article.bodyHtml,
        category: article.category,
        language: article.language,
        publishedAt: (article.publishedAt ?? changedAt).toISOString(),
      });
    } else if (video) {
      items.videos.push({
        id: video.id,
        title: video.title,
        url: resolveMediaUrl(video.url, publicUrl),
        thumbUrl: resolveMediaUrl(video.thumbUrl ?? '', publicUrl),
        durationSec: video.durationSec,
        language: video.language,
        publishedAt: video.publishedAt.toISOString(),
      });
    } else if (food) {
      items.foods.push({ ...food, updatedAt: food.updatedAt.toISOString() });
    } else {
      items.unpublishedIds[entityType].push(entityId);
    }
  }
  return items;
}
