import { getArticleCategoryName } from '@miqdar/api-contract';
import type { Scenario } from '../scenario';

const QUERIES = { ar: 'كيتونات', en: 'ketones' };
const OTHER_LANGUAGE_QUERIES = { ar: 'glucose is low', en: 'سكر طفلي منخفض' };

export const runScenario: Scenario = async ({ language, t, apiUrl, openApp, capture }) => {
  let page = await openApp({ apiUrl, path: '/articles' });
  const pressButton = (name: string): Promise<void> =>
    page.getByRole('button', { name }).first().click();
  const typeQuery = (query: string): Promise<void> => page.getByRole('searchbox').fill(query);

  await page.getByRole('button', { name: t('articles.latest') }).waitFor();
  await capture('list');
  await pressButton(t('articles.showBookmarks'));
  await capture('no-bookmarks');
  await pressButton(t('articles.clearFilters'));

  await pressButton(t('articles.latest'));
  await pressButton(t('articles.addBookmark'));
  await capture('article');
  await page.getByRole('heading').filter({ visible: true }).nth(3).scrollIntoViewIfNeeded();
  await capture('article-lists');
  await page.getByText(t('articles.contact.title')).scrollIntoViewIfNeeded();
  await capture('article-end');
  await pressButton(t('common.back'));

  await pressButton(`${t('articles.category')}:`);
  await capture('categories');
  await page.getByText(getArticleCategoryName('food', language), { exact: true }).click();
  await typeQuery('zzz');
  await capture('no-matches');
  await pressButton(t('articles.clearFilters'));
  await page.context().setOffline(true);
  await capture('offline');
  await page.context().setOffline(false);
  await typeQuery(QUERIES[language]);
  await capture('search');

  await typeQuery('');
  await page.getByRole('checkbox', { name: t('feed.allLanguages') }).click();
  await capture('all-languages');
  await typeQuery(OTHER_LANGUAGE_QUERIES[language]);
  await pressButton(OTHER_LANGUAGE_QUERIES[language]);
  await capture('article-other-language');

  page = await openApp({ path: '/article/unknown' });
  await capture('article-not-found');
  await pressButton(t('articles.showAll'));
  await page.getByText(t('feed.syncFailed')).waitFor();
  await capture('sync-failed');
  await page.context().setOffline(true);
  await capture('empty-offline');

  await openApp({ path: '/articles', sqlFault: { pattern: 'from "articles"', kind: 'hang' } });
  await capture('loading');
  await openApp({ path: '/articles', sqlFault: { pattern: 'from "articles"', kind: 'reject' } });
  await capture('read-failed');
};
