import type { Feed } from '@miqdar/api-contract';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { feedChanges } from '../../apps/backend/src/database/schema';
import { withFeedLock } from '../../apps/backend/src/feed/changes';
import { MAX_PAGE_BODY_BYTES } from '../../apps/backend/src/feed/feed-page';
import { saveFoods } from '../../apps/backend/src/feed/foods';
import { fetchFeedPage, fetchFeedPages } from './api-client';
import { createFoodInput, createPublishedArticle } from './fixtures';
import { startBackend, type TestBackend } from './start-backend';

let backend: TestBackend;

beforeEach(async () => {
  backend = await startBackend();
  return backend.close;
});

function getFoodIds(pages: Feed[]): string[] {
  return pages.flatMap((page) => page.foods.map((food) => food.id));
}

test('sends nothing to an up-to-date phone and keeps its cursor', async () => {
  await createPublishedArticle(backend.database);
  const { nextSince } = await fetchFeedPage(backend.url);

  const feed = await fetchFeedPage(backend.url, nextSince);

  expect(feed).toMatchObject({ articles: [], hasMore: false, nextSince });
});

test.each([
  { foodCount: 100, expectedPageSizes: [100] },
  { foodCount: 101, expectedPageSizes: [100, 1] },
])('pages $foodCount foods as $expectedPageSizes', async ({ foodCount, expectedPageSizes }) => {
  await saveFoods(
    backend.database,
    Array.from({ length: foodCount }, () => createFoodInput()),
  );

  const pages = await fetchFeedPages(backend.url);

  expect(pages.map((page) => page.foods.length)).toEqual(expectedPageSizes);
});

test('delivers each food of a large import exactly once', async () => {
  const foods = Array.from({ length: 2050 }, () => createFoodInput());
  await saveFoods(backend.database, foods);

  const pages = await fetchFeedPages(backend.url);

  expect(getFoodIds(pages)).toEqual(foods.map((food) => food.id));
});

test('gives an article that exceeds the byte limit a page of its own', async () => {
  await createPublishedArticle(backend.database);
  await createPublishedArticle(backend.database, {
    bodyMarkdown: 'text '.repeat(MAX_PAGE_BODY_BYTES / 4),
  });
  await createPublishedArticle(backend.database);

  const pages = await fetchFeedPages(backend.url);

  expect(pages.map((page) => page.articles.length)).toEqual([1, 1, 1]);
});

test('sends an item again when it changes between two pages of one sync', async () => {
  await saveFoods(
    backend.database,
    Array.from({ length: 101 }, (_, index) => createFoodInput({ id: `food-${index}` })),
  );
  const { nextSince } = await fetchFeedPage(backend.url);

  await saveFoods(backend.database, [createFoodInput({ id: 'food-0' })]);

  expect(getFoodIds(await fetchFeedPages(backend.url, nextSince))).toEqual(['food-100', 'food-0']);
});

test('misses no change of concurrent writers that are slow to commit', async () => {
  const foods = Array.from({ length: 40 }, () => createFoodInput());
  let committedCount = 0;
  const writes = foods.map(async (food, index) => {
    await withFeedLock(backend.database, async (transaction) => {
      await saveFoods(transaction, [food]);
      if (index % 8 === 0) await transaction.execute(sql`select pg_sleep(0.4)`);
    });
    committedCount += 1;
  });

  const pages: Feed[] = [];
  while (committedCount < foods.length) {
    pages.push(await fetchFeedPage(backend.url, pages.at(-1)?.nextSince));
  }
  await Promise.all(writes);
  pages.push(await fetchFeedPage(backend.url, pages.at(-1)?.nextSince));

  expect(getFoodIds(pages).sort()).toEqual(foods.map((food) => food.id).sort());
});

test('misses no change after the server clock is set back', async () => {
  await createPublishedArticle(backend.database);
  await backend.database.update(feedChanges).set({ changedAt: sql`now() + interval '1 day'` });
  const { nextSince } = await fetchFeedPage(backend.url);

  const id = await createPublishedArticle(backend.database);

  expect((await fetchFeedPage(backend.url, nextSince)).articles).toMatchObject([{ id }]);
});

test('moves a cursor from the future back to the latest change', async () => {
  await createPublishedArticle(backend.database);
  const { nextSince } = await fetchFeedPage(backend.url);

  const feed = await fetchFeedPage(backend.url, '2999-01-01T00:00:00Z');

  expect(feed.nextSince).toBe(nextSince);
});
