import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import type { FeedFood, FeedInput } from '@miqdar/api-contract';
import { searchFoods } from '@miqdar/food-catalog';
import { FakeDevice } from '../../../../../test/support/fake-device';
import {
  createFeedArticle,
  createFeedVideo,
  FakeFeed,
} from '../../../../../test/support/fake-feed';
import { runQuery, startStore } from '../../../../../test/support/app-store';
import { NOW_MS } from '../../../../../test/support/fixtures';
import type { AppStore } from '../../store/create-store';
import { selectFoodIndex, selectFoodsById } from '../foods/selectors';
import { loadFoodLibrary, saveUserFood } from '../foods/thunks';
import { findArticle, type Article } from './article-repository';
import { setBookmark } from './bookmark-thunks';
import { SYNC_INTERVAL_MS, syncFeed, type SyncResult } from './sync-thunks';

const BUNDLED_RICE_ID = 'fndds-56205008';
const FIRST_CURSOR = '2026-03-01T00:00:00.001Z';
const SECOND_CURSOR = '2026-03-01T00:00:00.002Z';

const FEED_FOOD: FeedFood = {
  id: 'food-1',
  nameAr: 'طبق تجريبي',
  nameEn: 'Fixture dish',
  category: 'dishes',
  servingLabel: '1 cup',
  servingLabelAr: null,
  servingG: 100,
  carbsG: 33,
  updatedAt: FIRST_CURSOR,
};

let device: FakeDevice;
let feed: FakeFeed;
let store: AppStore;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  device = new FakeDevice();
  feed = new FakeFeed(device);
  store = await startStore(device);
});

function syncPages(...pages: Partial<FeedInput>[]): Promise<SyncResult> {
  pages.forEach((page) => feed.enqueuePage(page));
  jest.advanceTimersByTime(SYNC_INTERVAL_MS);
  return store.dispatch(syncFeed());
}

function readArticle(): Promise<Article | null> {
  return runQuery(store, (transaction) => findArticle(transaction, 'article-1'));
}

describe('articles and videos', () => {
  test('applies a page with only the four required keys and ignores unknown fields', async () => {
    const { language, ...article } = { ...createFeedArticle(), author: 'Unknown field' };

    await syncPages({ articles: [article] });

    expect(await readArticle()).toMatchObject({ body: '<p>Article body</p>', language: null });
  });

  test('replaces an edited article and keeps its bookmark', async () => {
    await syncPages({ articles: [createFeedArticle()] });
    await store.dispatch(setBookmark('article-1', true));

    await syncPages({ articles: [createFeedArticle({ body: '<p>Edited</p>' })] });

    expect(await readArticle()).toMatchObject({ body: '<p>Edited</p>', bookmarked: true });
  });

  test('applies a bookmark that was stored before its article arrived', async () => {
    await store.dispatch(setBookmark('article-1', true));

    await syncPages({ articles: [createFeedArticle()] });

    expect(await readArticle()).toMatchObject({ bookmarked: true });
  });

  test('keeps the last copy of an id that a page repeats', async () => {
    await syncPages({ articles: [createFeedArticle(), createFeedArticle({ title: 'Last' })] });

    expect(await readArticle()).toMatchObject({ title: 'Last' });
  });

  test.each(['articles', 'article_bodies', 'videos'])(
    'deletes an unpublished item from %s',
    async (tableName) => {
      await syncPages({ articles: [createFeedArticle()], videos: [createFeedVideo()] });
      expect(device.getRows(tableName)).toHaveLength(1);

      await syncPages({ unpublishedIds: { articles: ['article-1'], videos: ['video-1'] } });

      expect(device.getRows(tableName)).toEqual([]);
    },
  );

  test('rolls back the whole page when one of its writes fails', async () => {
    device.sqlite.exec(
      "CREATE TRIGGER reject_video BEFORE INSERT ON videos BEGIN SELECT RAISE(FAIL, 'disk full'); END",
    );

    const result = await syncPages({
      articles: [createFeedArticle()],
      videos: [createFeedVideo()],
    });

    expect(result.kind).toBe('failed');
    expect(await readArticle()).toBeNull();
  });
});

describe('foods', () => {
  test('makes a feed food searchable', async () => {
    await store.dispatch(loadFoodLibrary());

    await syncPages({ foods: [FEED_FOOD] });
    await store.dispatch(loadFoodLibrary());

    expect(searchFoods(selectFoodIndex(store.getState()), 'fixture')[0]?.id).toBe(FEED_FOOD.id);
  });

  test('corrects a bundled food by id', async () => {
    await syncPages({ foods: [{ ...FEED_FOOD, id: BUNDLED_RICE_ID }] });
    await store.dispatch(loadFoodLibrary());

    expect(selectFoodsById(store.getState()).get(BUNDLED_RICE_ID)?.carbsG).toBe(FEED_FOOD.carbsG);
  });

  test('keeps a user food whose id the feed unpublishes', async () => {
    await store.dispatch(
      saveUserFood({
        id: 'user-food',
        name: 'Oat bar',
        category: 'snacks',
        servingLabel: '1 bar',
        definition: { kind: 'label', label: { basis: 'perServing', carbsG: 20, servingG: 30 } },
      }),
    );

    await syncPages({ foods: [FEED_FOOD], unpublishedIds: { foods: ['user-food'] } });

    expect(device.getRows('user_foods')).toMatchObject([{ name: 'Oat bar' }]);
  });
});

describe('cursor', () => {
  test('follows hasMore to the last page in one sync', async () => {
    await syncPages(
      { nextSince: FIRST_CURSOR, hasMore: true },
      { articles: [createFeedArticle()], nextSince: SECOND_CURSOR },
    );

    expect(feed.requestedCursors).toEqual([null, FIRST_CURSOR]);
    expect(await readArticle()).not.toBeNull();
  });

  test("sends the server's nextSince in the next sync", async () => {
    await syncPages({ nextSince: FIRST_CURSOR });

    await syncPages({ nextSince: FIRST_CURSOR });

    expect(feed.requestedCursors).toEqual([null, FIRST_CURSOR]);
  });

  test('resumes an interrupted sync at once, after its last applied page', async () => {
    await syncPages({ nextSince: FIRST_CURSOR, hasMore: true });
    feed.enqueuePage({ nextSince: SECOND_CURSOR });

    const result = await store.dispatch(syncFeed());

    expect(result.kind).toBe('synced');
    expect(feed.requestedCursors).toEqual([null, FIRST_CURSOR, FIRST_CURSOR]);
  });

  test('refuses a replayed page that is older than the cache', async () => {
    await syncPages({ articles: [createFeedArticle({ title: 'New' })], nextSince: SECOND_CURSOR });

    await syncPages({ articles: [createFeedArticle({ title: 'Old' })], nextSince: FIRST_CURSOR });

    expect(await readArticle()).toMatchObject({ title: 'New' });
  });

  test('stops when hasMore is true and nextSince does not advance', async () => {
    const page = { nextSince: FIRST_CURSOR, hasMore: true };

    await syncPages(page, page, page);

    expect(feed.requestedCursors).toHaveLength(2);
  });

  test('accepts an earlier nextSince on a page without changes', async () => {
    await syncPages({ nextSince: SECOND_CURSOR });

    const result = await syncPages({ nextSince: FIRST_CURSOR });

    expect(result.kind).toBe('synced');
  });
});
