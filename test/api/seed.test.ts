import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { articles } from '../../apps/backend/src/database/schema';
import {
  deleteArticle,
  unpublishArticle,
  updateArticle,
} from '../../apps/backend/src/feed/articles';
import { seedArticles } from '../../apps/backend/src/seed/seed-articles';
import { seedSampleContent } from '../../dev/api/seed-sample-content';
import { fetchFeedPage } from './api-client';
import { createArticleInput } from './fixtures';
import { startBackend, type TestBackend } from './start-backend';

const ARTICLE_ID = 'treating-a-low-ar';

let backend: TestBackend;

beforeEach(async () => {
  backend = await startBackend();
  return backend.close;
});

test('loads the seed articles as drafts', async () => {
  await seedArticles(backend.database);

  const rows = await backend.database.select({ status: articles.status }).from(articles);

  expect(rows).toEqual(Array(24).fill({ status: 'draft' }));
});

test('seeding again keeps an edit', async () => {
  await seedArticles(backend.database);
  await updateArticle(backend.database, ARTICLE_ID, createArticleInput({ title: 'Reviewed' }));

  await seedArticles(backend.database);

  const rows = await backend.database.select().from(articles).where(eq(articles.id, ARTICLE_ID));
  expect(rows).toMatchObject([{ title: 'Reviewed' }]);
});

test('seeding again does not restore a deleted article', async () => {
  await seedArticles(backend.database);
  await deleteArticle(backend.database, ARTICLE_ID);

  await seedArticles(backend.database);

  expect(await backend.database.$count(articles, eq(articles.id, ARTICLE_ID))).toBe(0);
});

test('the dev seed publishes the articles, the videos and a meter link', async () => {
  await seedSampleContent(backend.database, backend.config.mediaDirectory);

  const feed = await fetchFeedPage(backend.url);

  expect(feed.articles).toHaveLength(24);
  expect(feed.videos).toHaveLength(6);
  expect(feed.meta.meterShopUrl).not.toBeNull();
});

test('the dev seed does not republish an unpublished article', async () => {
  await seedSampleContent(backend.database, backend.config.mediaDirectory);
  await unpublishArticle(backend.database, ARTICLE_ID);

  await seedSampleContent(backend.database, backend.config.mediaDirectory);

  expect((await fetchFeedPage(backend.url)).unpublishedIds.articles).toEqual([ARTICLE_ID]);
});
