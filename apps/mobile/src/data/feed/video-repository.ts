import type { ContentLanguage, FeedVideo } from '@miqdar/api-contract';
import { desc, eq, inArray } from 'drizzle-orm';
import { countRows } from '../../database/count-rows';
import type { Transaction } from '../../database/database';
import { insertRows, splitIntoBatches } from '../../database/insert-rows';
import { videos, type Video } from '../../database/schema';
import { matchLanguage } from './language-filter';

/** Returns the videos of `language`, or all of them for null, newest first. */
export async function findVideos(
  transaction: Transaction,
  language: ContentLanguage | null,
): Promise<Video[]> {
  return transaction
    .select()
    .from(videos)
    .where(matchLanguage(videos.language, language))
    .orderBy(desc(videos.publishedAt), desc(videos.id));
}

export function countVideos(transaction: Transaction): Promise<number> {
  return countRows(transaction, videos);
}

export async function findVideo(transaction: Transaction, id: string): Promise<Video | null> {
  const [video] = await transaction.select().from(videos).where(eq(videos.id, id));
  return video ?? null;
}

/** Replaces `feedVideos` by id and deletes `unpublishedIds`. */
export async function applyFeedVideos(
  transaction: Transaction,
  feedVideos: FeedVideo[],
  unpublishedIds: string[],
): Promise<void> {
  const rowsById = new Map(
    feedVideos.map((video) => [video.id, { ...video, publishedAt: Date.parse(video.publishedAt) }]),
  );
  for (const ids of splitIntoBatches([...rowsById.keys(), ...unpublishedIds])) {
    await transaction.delete(videos).where(inArray(videos.id, ids));
  }
  await insertRows(transaction, videos, [...rowsById.values()]);
}
