import type { ContentLanguage, FeedArticle } from '@miqdar/api-contract';
import { and, desc, eq, exists, inArray, isNotNull, not, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { insertRows, splitIntoBatches } from '../../database/insert-rows';
import { articleBodies, articles, articleSearchTexts, bookmarks } from '../../database/schema';
import { createSearchFields, matchQuery } from './article-search';
import { matchLanguage } from './language-filter';

export type ArticleSummary = Omit<typeof articles.$inferSelect, 'searchText'> & {
  bookmarked: boolean;
};
export type Article = ArticleSummary & { body: string };

/** A null `category` or `language` matches every article. */
export type ArticleFilter = {
  query: string;
  category: string | null;
  language: ContentLanguage | null;
  /** Overrides `language`, so that no bookmark seems lost. */
  isBookmarkedOnly: boolean;
};

const IS_BOOKMARKED = isNotNull(bookmarks.articleId);

const SUMMARY_COLUMNS = {
  id: articles.id,
  title: articles.title,
  category: articles.category,
  language: articles.language,
  publishedAt: articles.publishedAt,
  wordCount: articles.wordCount,
  bookmarked: IS_BOOKMARKED.mapWith(Boolean),
};

/** Returns up to `limit` articles, newest first. Matches in a title precede matches in a body. */
export async function findArticleSummaries(
  transaction: Transaction,
  { query, category, language, isBookmarkedOnly }: ArticleFilter,
  limit: number,
): Promise<ArticleSummary[]> {
  const filterMatch = and(
    category === null ? undefined : eq(articles.category, category),
    isBookmarkedOnly ? IS_BOOKMARKED : matchLanguage(articles.language, language),
  );
  const titleMatch = matchQuery(articles.searchText, query);
  const titleResults = await selectSummaries(transaction, and(filterMatch, titleMatch), limit);
  if (titleMatch === undefined || titleResults.length === limit) return titleResults;

  const bodyMatch = exists(
    transaction
      .select({ articleId: articleSearchTexts.articleId })
      .from(articleSearchTexts)
      .where(
        and(
          eq(articleSearchTexts.articleId, articles.id),
          matchQuery(articleSearchTexts.searchText, query),
        ),
      ),
  );
  const bodyResults = await selectSummaries(
    transaction,
    and(filterMatch, not(titleMatch), bodyMatch),
    limit - titleResults.length,
  );
  return [...titleResults, ...bodyResults];
}

async function selectSummaries(
  transaction: Transaction,
  condition: SQL | undefined,
  limit: number,
): Promise<ArticleSummary[]> {
  return transaction
    .select(SUMMARY_COLUMNS)
    .from(articles)
    .leftJoin(bookmarks, eq(bookmarks.articleId, articles.id))
    .where(condition)
    .orderBy(desc(articles.publishedAt), desc(articles.id))
    .limit(limit);
}

export async function findArticleCategories(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.selectDistinct({ category: articles.category }).from(articles);
  return rows.map(({ category }) => category);
}

export async function findArticle(transaction: Transaction, id: string): Promise<Article | null> {
  const [article] = await transaction
    .select({ ...SUMMARY_COLUMNS, body: articleBodies.body })
    .from(articles)
    .innerJoin(articleBodies, eq(articleBodies.articleId, articles.id))
    .leftJoin(bookmarks, eq(bookmarks.articleId, articles.id))
    .where(eq(articles.id, id));
  return article ?? null;
}

/** Replaces `feedArticles` by id and deletes `unpublishedIds`. Bookmarks are left as they are. */
export async function applyFeedArticles(
  transaction: Transaction,
  feedArticles: FeedArticle[],
  unpublishedIds: string[],
): Promise<void> {
  const articlesById = new Map(feedArticles.map((article) => [article.id, article]));
  for (const ids of splitIntoBatches([...articlesById.keys(), ...unpublishedIds])) {
    await transaction.delete(articles).where(inArray(articles.id, ids));
  }

  const summaryRows: (typeof articles.$inferInsert)[] = [];
  const bodyRows: (typeof articleBodies.$inferInsert)[] = [];
  const searchRows: (typeof articleSearchTexts.$inferInsert)[] = [];
  for (const article of articlesById.values()) {
    const { body, publishedAt, ...summary } = article;
    const { titleSearchText, fullSearchText, wordCount } = createSearchFields(article);
    summaryRows.push({
      ...summary,
      publishedAt: Date.parse(publishedAt),
      wordCount,
      searchText: titleSearchText,
    });
    bodyRows.push({ articleId: article.id, body });
    searchRows.push({ articleId: article.id, searchText: fullSearchText });
  }
  await insertRows(transaction, articles, summaryRows);
  await insertRows(transaction, articleBodies, bodyRows);
  await insertRows(transaction, articleSearchTexts, searchRows);
}

export async function insertBookmark(transaction: Transaction, articleId: string): Promise<void> {
  await transaction.insert(bookmarks).values({ articleId }).onConflictDoNothing();
}

export async function deleteBookmark(transaction: Transaction, articleId: string): Promise<void> {
  await transaction.delete(bookmarks).where(eq(bookmarks.articleId, articleId));
}
