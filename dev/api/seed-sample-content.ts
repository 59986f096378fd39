import { cp } from 'node:fs/promises';
import type { Database } from '../../apps/backend/src/database/connection';
import { publishDueArticles, scheduleArticle } from '../../apps/backend/src/feed/articles';
import { withFeedLock } from '../../apps/backend/src/feed/changes';
import { saveFeedMeta } from '../../apps/backend/src/feed/meta';
import { createVideo } from '../../apps/backend/src/feed/videos';
import { seedArticles } from '../../apps/backend/src/seed/seed-articles';
import { seededArticles } from '../../apps/backend/src/database/schema';
import { loadSampleFeed, SAMPLE_MEDIA_DIRECTORY } from './sample-content';

/** Publishes the sample content. A later run keeps whatever was changed in the console. */
export async function seedSampleContent(database: Database, mediaDirectory: string): Promise<void> {
  await cp(SAMPLE_MEDIA_DIRECTORY, mediaDirectory, { recursive: true });
  const { articles, videos, meta } = loadSampleFeed();

  await withFeedLock(database, async (transaction) => {
    const isFirstRun = (await transaction.$count(seededArticles)) === 0;
    if (isFirstRun) {
      for (const { id, publishedAt, ...video } of videos) await createVideo(transaction, video, id);
      await saveFeedMeta(transaction, meta);
    }

    const draftIds = await seedArticles(transaction);
    for (const { id, publishedAt } of articles) {
      if (draftIds.includes(id)) await scheduleArticle(transaction, id, new Date(publishedAt));
    }
    await publishDueArticles(transaction);
  });
}
