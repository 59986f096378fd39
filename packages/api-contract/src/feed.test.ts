import { expect, test } from 'vitest';
import { getArticleCategoryName } from './articles';
import { feedSchema } from './feed';

const DATE_TIME = '2027-01-01T08:00:00Z';
const article = { id: 'a', title: 'Title', body: 'Body', category: 'news', publishedAt: DATE_TIME };
const video = {
  id: 'v',
  title: 'Title',
  url: 'https://example.com/v.mp4',
  thumbUrl: '',
  durationSec: 5,
  publishedAt: DATE_TIME,
};
const food = {
  id: 'f',
  nameAr: 'طعام',
  nameEn: 'Food',
  category: 'new',
  servingLabel: '1 cup',
  servingG: 100,
  carbsG: 20,
  updatedAt: DATE_TIME,
};
const minimalFeed = {
  articles: [article],
  videos: [video],
  foods: [food],
  meta: { meterShopUrl: null, meterText: '' },
};

test('parses a feed with only the four required keys', () => {
  expect(feedSchema.parse(minimalFeed)).toMatchObject({
    ...minimalFeed,
    unpublishedIds: { articles: [], videos: [], foods: [] },
    nextSince: null,
    hasMore: false,
  });
});

test('drops unknown fields', () => {
  const feed = { ...minimalFeed, podcasts: [], articles: [{ ...article, bookmarked: true }] };

  expect(feedSchema.parse(feed)).toEqual(feedSchema.parse(minimalFeed));
});

test('reads an unknown language as none', () => {
  const feed = feedSchema.parse({ ...minimalFeed, articles: [{ ...article, language: 'fr' }] });

  expect(feed.articles).toMatchObject([{ language: null }]);
});

test.each([
  [-0.1, false],
  [0, true],
  [100, true],
  [100.1, false],
])('carbsG of %d in a 100 g serving is valid: %s', (carbsG, isValid) => {
  const result = feedSchema.safeParse({ ...minimalFeed, foods: [{ ...food, carbsG }] });

  expect(result.success).toBe(isValid);
});

test.each([
  ['an HTML page', '<html></html>'],
  ['an empty object', {}],
  ['hasMore without nextSince', { ...minimalFeed, hasMore: true }],
])('refuses %s', (_description, body) => {
  expect(feedSchema.safeParse(body).success).toBe(false);
});

test.each([
  ['insulin', 'Insulin'],
  ['news', 'news'],
  ['constructor', 'constructor'],
])('names the category %s as %s', (category, expectedName) => {
  expect(getArticleCategoryName(category, 'en')).toBe(expectedName);
});
