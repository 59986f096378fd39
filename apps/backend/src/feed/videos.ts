import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/connection';
import { videos, type VideoRow } from '../database/schema';
import { recordFeedChanges, withFeedLock } from './changes';

export type VideoInput = Pick<VideoRow, 'title' | 'url' | 'thumbUrl' | 'durationSec' | 'language'>;

/** Resolves to false if no video has this id, as do the functions that call it. */
function changeVideo(
  database: Database,
  id: string,
  values: VideoInput | Pick<VideoRow, 'status'>,
): Promise<boolean> {
  return withFeedLock(database, async (transaction) => {
    const { rowCount } = await transaction
      .update(videos)
      .set({ ...values, updatedAt: sql`now()` })
      .where(eq(videos.id, id));
    if (rowCount === 0) return false;

    await recordFeedChanges(transaction, 'videos', [id]);
    return true;
  });
}

/** Publishes a new video and resolves to its id. */
export function createVideo(
  database: Database,
  input: VideoInput,
  id: string = randomUUID(),
): Promise<string> {
  return withFeedLock(database, async (transaction) => {
    await transaction.insert(videos).values({ ...input, id });
    await recordFeedChanges(transaction, 'videos', [id]);
    return id;
  });
}

export function updateVideo(database: Database, id: string, input: VideoInput): Promise<boolean> {
  return changeVideo(database, id, input);
}

export function publishVideo(database: Database, id: string): Promise<boolean> {
  return changeVideo(database, id, { status: 'published' });
}

export function unpublishVideo(database: Database, id: string): Promise<boolean> {
  return changeVideo(database, id, { status: 'unpublished' });
}

export function deleteVideo(database: Database, id: string): Promise<boolean> {
  return withFeedLock(database, async (transaction) => {
    const isFound = await unpublishVideo(transaction, id);
    await transaction.delete(videos).where(eq(videos.id, id));
    return isFound;
  });
}
