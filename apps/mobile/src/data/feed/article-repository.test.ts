import { beforeAll, expect, jest, test } from '@jest/globals';
import { FakeDevice } from '../../../../../test/support/fake-device';
import { createFeedArticle } from '../../../../../test/support/fake-feed';
import { runQuery, startStore } from '../../../../../test/support/app-store';
import type { AppStore } from '../../store/create-store';
import { applyFeedArticles, findArticleSummaries, type ArticleFilter } from './article-repository';
import { setBookmark } from './bookmark-thunks';

/** Oldest first. */
const ARTICLES = [
  createFeedArticle({
    id: 'low',
    title: 'Treating a low',
    body: '<p>Juice &amp; <strong>sugar</strong></p>',
  }),
  createFeedArticle({
    id: 'sport',
    title: 'Sport',
    body: '<p>Watch for a low.</p>',
    category: 'daily-life',
  }),
  createFeedArticle({ id: 'plan', title: 'Follow the plan', language: null }),
  createFeedArticle({
    id: 'insulin',
    title: 'حِفْظ الإنسولين',
    body: '<p>في البيت وبالمدرسة 28 يومًا دون انخفاض</p>',
    language: 'ar',
  }),
].map((article, index) => ({ ...article, publishedAt: `2027-01-0${index + 1}T09:00:00Z` }));

const NO_FILTER: ArticleFilter = {
  query: '',
  category: null,
  language: null,
  isBookmarkedOnly: false,
};

const device = new FakeDevice();
let store: AppStore;

beforeAll(async () => {
  store = await startStore(device);
  await runQuery(store, (transaction) => applyFeedArticles(transaction, ARTICLES, []));
  await store.dispatch(setBookmark('low', true));
});

async function findIds(filter: Partial<ArticleFilter>, limit = 50): Promise<string[]> {
  const summaries = await runQuery(store, (transaction) =>
    findArticleSummaries(transaction, { ...NO_FILTER, ...filter }, limit),
  );
  return summaries.map(({ id }) => id);
}

test('lists the newest article first', async () => {
  expect(await findIds({})).toEqual(['insulin', 'plan', 'sport', 'low']);
});

test('lists an article without a language in every language', async () => {
  expect(await findIds({ language: 'ar' })).toEqual(['insulin', 'plan']);
});

test('lists a bookmark in any language', async () => {
  expect(await findIds({ language: 'ar', isBookmarkedOnly: true })).toEqual(['low']);
});

test('ranks a title match above a newer body match', async () => {
  expect(await findIds({ query: 'low' })).toEqual(['low', 'sport']);
});

test('applies limit across title and body matches', async () => {
  expect(await findIds({ query: 'low' }, 1)).toEqual(['low']);
});

test('combines a query with a category', async () => {
  expect(await findIds({ query: 'low', category: 'daily-life' })).toEqual(['sport']);
});

test('combines a query with bookmarks', async () => {
  expect(await findIds({ query: 'low', isBookmarkedOnly: true })).toEqual(['low']);
});

test.each(['انسولين', 'الأنسولين', 'حفظ', 'مدرسه', '٢٨', 'بيت انسـولين'])(
  'finds an Arabic article by the spelling %s',
  async (query) => {
    expect(await findIds({ query })).toEqual(['insulin']);
  },
);

test('finds an article by a synonym', async () => {
  expect(await findIds({ query: 'الهبوط' })).toEqual(['insulin']);
});

test.each(['strong', 'amp', 'sport juice', "z' or 1=1 --", 's*r'])(
  'finds nothing for %s',
  async (query) => {
    expect(await findIds({ query })).toEqual([]);
  },
);

test.each(['', 'low'])('reads no body to list the query %j', async (query) => {
  const prepareSpy = jest.spyOn(device.sqlite, 'prepare').mockClear();

  await findIds({ query });

  expect(prepareSpy).toHaveBeenCalled();
  expect(prepareSpy).not.toHaveBeenCalledWith(expect.stringContaining('article_bodies'));
});
