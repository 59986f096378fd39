import { beforeEach, expect, test } from 'vitest';
import {
  createArticle,
  deleteArticle,
  publishArticle,
  scheduleArticle,
  unpublishArticle,
  updateArticle,
} from '../../apps/backend/src/feed/articles';
import { fetchFeedPage } from './api-client';
import { createArticleInput, createPublishedArticle } from './fixtures';
import { startBackend, type TestBackend } from './start-backend';

const FUTURE_DATE = new Date('2999-01-01T00:00:00.000Z');

let backend: TestBackend;

beforeEach(async () => {
  backend = await startBackend();
  return backend.close;
});

test('lists a published article with its body as HTML', async () => {
  const id = await createPublishedArticle(backend.database, {
    title: 'عنوان',
    bodyMarkdown: '**نص**',
    language: 'ar',
  });

  const feed = await fetchFeedPage(backend.url);

  expect(feed.articles).toEqual([
    {
      id,
      title: 'عنوان',
      body: '<p><strong>نص</strong></p>',
      category: 'lows',
      language: 'ar',
      publishedAt: expect.any(String),
    },
  ]);
});

test('reveals nothing of an edited draft, not even its id', async () => {
  const id = await createArticle(backend.database, createArticleInput());
  await updateArticle(backend.database, id, createArticleInput({ title: 'Edited' }));

  const feed = await fetchFeedPage(backend.url);

  expect(JSON.stringify(feed)).not.toContain(id);
});

test('sends only the edited article after nextSince', async () => {
  const id = await createPublishedArticle(backend.database);
  await createPublishedArticle(backend.database);
  const { nextSince } = await fetchFeedPage(backend.url);

  await updateArticle(backend.database, id, createArticleInput({ title: 'Edited' }));

  const feed = await fetchFeedPage(backend.url, nextSince);
  expect(feed.articles).toMatchObject([{ id, title: 'Edited' }]);
});

test.each([
  ['unpublished', unpublishArticle],
  ['deleted', deleteArticle],
])('sends only the id of an article that was %s', async (_action, removeArticle) => {
  const id = await createPublishedArticle(backend.database);
  const { nextSince } = await fetchFeedPage(backend.url);

  await removeArticle(backend.database, id);

  const feed = await fetchFeedPage(backend.url, nextSince);
  expect(feed).toMatchObject({ articles: [], unpublishedIds: { articles: [id] } });
});

test('sends a republished article with its original date', async () => {
  const id = await createPublishedArticle(backend.database);
  const { articles: expectedArticles } = await fetchFeedPage(backend.url);
  await unpublishArticle(backend.database, id);
  const { nextSince } = await fetchFeedPage(backend.url);

  await publishArticle(backend.database, id);

  const feed = await fetchFeedPage(backend.url, nextSince);
  expect(feed).toMatchObject({ articles: expectedArticles, unpublishedIds: { articles: [] } });
});

test('reveals nothing of a scheduled article before it is due', async () => {
  const id = await createArticle(backend.database, createArticleInput());
  await scheduleArticle(backend.database, id, FUTURE_DATE);

  const feed = await fetchFeedPage(backend.url);

  expect(JSON.stringify(feed)).not.toContain(id);
});

test('sends a scheduled article when it becomes due', async () => {
  const id = await createArticle(backend.database, createArticleInput());
  const dueAt = new Date(Date.now() + 300);

  await scheduleArticle(backend.database, id, dueAt);

  await expect
    .poll(() => fetchFeedPage(backend.url), { timeout: 30_000 })
    .toMatchObject({ articles: [{ id, publishedAt: dueAt.toISOString() }] });
});

test('sends a due article to concurrent phones whose cursor is past its due time', async () => {
  await createPublishedArticle(backend.database);
  const { nextSince } = await fetchFeedPage(backend.url);
  const id = await createArticle(backend.database, createArticleInput());
  await scheduleArticle(backend.database, id, new Date('2020-01-01T00:00:00.000Z'));

  const feeds = await Promise.all(
    Array.from({ length: 5 }, () => fetchFeedPage(backend.url, nextSince)),
  );

  expect(feeds).toMatchObject(Array(5).fill({ articles: [{ id }] }));
});

test('dates a scheduled article from the moment it is published early', async () => {
  const id = await createArticle(backend.database, createArticleInput());
  await scheduleArticle(backend.database, id, FUTURE_DATE);

  await publishArticle(backend.database, id);

  const feed = await fetchFeedPage(backend.url);
  expect(feed.articles).toMatchObject([{ id, publishedAt: expect.not.stringMatching(/^2999/) }]);
});

test('reports that an id to publish does not exist', async () => {
  expect(await publishArticle(backend.database, 'unknown')).toBe(false);
});
