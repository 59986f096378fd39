import { beforeEach, expect, test } from 'vitest';
import { saveFoods, unpublishFood } from '../../apps/backend/src/feed/foods';
import { saveFeedMeta } from '../../apps/backend/src/feed/meta';
import {
  createVideo,
  deleteVideo,
  unpublishVideo,
  updateVideo,
} from '../../apps/backend/src/feed/videos';
import { fetchFeedPage } from './api-client';
import { createFoodInput, createVideoInput } from './fixtures';
import { startBackend, type TestBackend } from './start-backend';

let backend: TestBackend;

beforeEach(async () => {
  backend = await startBackend();
  return backend.close;
});

test('lists a video', async () => {
  const video = createVideoInput();
  const id = await createVideo(backend.database, video);

  const feed = await fetchFeedPage(backend.url);

  expect(feed.videos).toEqual([{ ...video, id, publishedAt: expect.any(String) }]);
});

test('sends an edited video again', async () => {
  const id = await createVideo(backend.database, createVideoInput());
  const { nextSince } = await fetchFeedPage(backend.url);

  await updateVideo(backend.database, id, createVideoInput({ thumbUrl: null }));

  const feed = await fetchFeedPage(backend.url, nextSince);
  expect(feed.videos).toMatchObject([{ id, thumbUrl: '' }]);
});

test.each([
  ['unpublished', unpublishVideo],
  ['deleted', deleteVideo],
])('sends only the id of a video that was %s', async (_action, removeVideo) => {
  const id = await createVideo(backend.database, createVideoInput());
  const { nextSince } = await fetchFeedPage(backend.url);

  await removeVideo(backend.database, id);

  const feed = await fetchFeedPage(backend.url, nextSince);
  expect(feed).toMatchObject({ videos: [], unpublishedIds: { videos: [id] } });
});

test('sends a corrected food with its exact figures', async () => {
  await saveFoods(backend.database, [createFoodInput({ id: 'food' })]);
  const { nextSince } = await fetchFeedPage(backend.url);
  const correction = createFoodInput({ id: 'food', carbsG: 28.17 });

  await saveFoods(backend.database, [correction]);

  const feed = await fetchFeedPage(backend.url, nextSince);
  expect(feed.foods).toEqual([{ ...correction, updatedAt: expect.any(String) }]);
});

test('tells a new phone about an unpublished bundled food', async () => {
  await unpublishFood(backend.database, 'bundled-food');

  const feed = await fetchFeedPage(backend.url);

  expect(feed.unpublishedIds.foods).toEqual(['bundled-food']);
});

test('sends only the id of an added food that was unpublished', async () => {
  await saveFoods(backend.database, [createFoodInput({ id: 'food' })]);

  await unpublishFood(backend.database, 'food');

  expect(await fetchFeedPage(backend.url)).toMatchObject({
    foods: [],
    unpublishedIds: { foods: ['food'] },
  });
});

test('republishes a food that is saved after being unpublished', async () => {
  await unpublishFood(backend.database, 'food');

  await saveFoods(backend.database, [createFoodInput({ id: 'food' })]);

  expect(await fetchFeedPage(backend.url)).toMatchObject({
    foods: [{ id: 'food' }],
    unpublishedIds: { foods: [] },
  });
});

test('saves no food of an import whose last row has carbsG above servingG', async () => {
  const validFoods = Array.from({ length: 1200 }, () => createFoodInput());
  const invalidFood = createFoodInput({ servingG: 10, carbsG: 11 });

  await expect(saveFoods(backend.database, [...validFoods, invalidFood])).rejects.toThrow();

  expect((await fetchFeedPage(backend.url)).foods).toEqual([]);
});

test('has no meter link until one is saved', async () => {
  const feed = await fetchFeedPage(backend.url);

  expect(feed.meta).toEqual({ meterShopUrl: null, meterText: '', meterTextEn: null });
});

test('sends the current meta to an up-to-date phone', async () => {
  const meta = { meterShopUrl: null, meterText: 'نص', meterTextEn: 'Text' };
  await saveFeedMeta(backend.database, { ...meta, meterShopUrl: 'https://example.com/shop' });
  const { nextSince } = await fetchFeedPage(backend.url);

  await saveFeedMeta(backend.database, meta);

  expect((await fetchFeedPage(backend.url, nextSince)).meta).toEqual(meta);
});
