import { desc, eq, or } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { videos, type VideoRow } from '../../database/schema';
import { PAGE_SIZE, calculatePagination, type Page } from '../list-queries';

export async function listVideos(database: Database, page: string): Promise<Page<VideoRow>> {
  const totalCount = await database.$count(videos);
  const pagination = calculatePagination(page, totalCount);
  const rows = await database
    .select()
    .from(videos)
    .orderBy(desc(videos.publishedAt), videos.id)
    .limit(PAGE_SIZE)
    .offset(pagination.offset);
  return { rows, totalCount, pagination };
}

export async function findVideo(database: Database, id: string): Promise<VideoRow | undefined> {
  const [video] = await database.select().from(videos).where(eq(videos.id, id));
  return video;
}

export async function isMediaReferenced(database: Database, mediaPath: string): Promise<boolean> {
  const condition = or(eq(videos.url, mediaPath), eq(videos.thumbUrl, mediaPath));
  return (await database.$count(videos, condition)) > 0;
}
