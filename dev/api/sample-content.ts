import { CONTENT_LANGUAGES, feedSchema, type Feed } from '@miqdar/api-contract';
import { DAY_MS } from '@miqdar/clinical';
import { join } from 'node:path';
import { renderArticleHtml } from '../../apps/backend/src/feed/article-html';
import { loadSeedArticles } from '../../apps/backend/src/seed/seed-articles';
import sampleFeed from './sample-feed.json';

export const SAMPLE_MEDIA_DIRECTORY = join(__dirname, 'media');

const NEWEST_ARTICLE_MS = Date.parse('2026-12-24T09:00:00.000Z');

/** Returns sample-feed.json with the backend's seed articles, dated one topic a day. */
export function loadSampleFeed(): Feed {
  const seedArticles = loadSeedArticles().map(({ bodyMarkdown, ...article }, index) => {
    const topicIndex = Math.floor(index / CONTENT_LANGUAGES.length);
    return {
      ...article,
      body: renderArticleHtml(bodyMarkdown),
      publishedAt: new Date(NEWEST_ARTICLE_MS - topicIndex * DAY_MS).toISOString(),
    };
  });
  return feedSchema.parse({ ...sampleFeed, articles: [...sampleFeed.articles, ...seedArticles] });
}
