import type { ContentLanguage } from '@miqdar/api-contract';
import { and, asc, count, desc, eq, max } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { articles, type ArticleRow, type ArticleStatus } from '../../database/schema';
import { isArticleDue, publishDueArticles } from '../../feed/articles';
import { matchSearchText, PAGE_SIZE, calculatePagination, type Page } from '../list-queries';

type ArticleFilter = { search: string; status: ArticleStatus | undefined; page: string };
type ArticleSummary = Pick<ArticleRow, keyof typeof SUMMARY_COLUMNS>;
type ArticlePage = Page<ArticleSummary> & { counts: Record<ArticleStatus, number> };

const SUMMARY_COLUMNS = {
  id: articles.id,
  title: articles.title,
  category: articles.category,
  language: articles.language,
  status: articles.status,
  publishedAt: articles.publishedAt,
  updatedAt: articles.updatedAt,
};

/** Checks first, so that reading a page does not wait for the feed lock during an import. */
async function refreshStatuses(database: Database): Promise<void> {
  if ((await database.$count(articles, isArticleDue)) > 0) await publishDueArticles(database);
}

export async function listArticles(
  database: Database,
  filter: ArticleFilter,
): Promise<ArticlePage> {
  await refreshStatuses(database);
  const searchCondition = matchSearchText(articles.searchText, filter.search);
  const groups = await database
    .select({ status: articles.status, rowCount: count() })
    .from(articles)
    .where(searchCondition)
    .groupBy(articles.status);
  const counts = { draft: 0, scheduled: 0, published: 0, unpublished: 0 };
  for (const { status, rowCount } of groups) counts[status] = rowCount;

  const totalCount = filter.status
    ? counts[filter.status]
    : groups.reduce((sum, group) => sum + group.rowCount, 0);
  const pagination = calculatePagination(filter.page, totalCount);
  const order =
    filter.status === 'scheduled' ? asc(articles.publishedAt) : desc(articles.updatedAt);
  const rows = await database
    .select(SUMMARY_COLUMNS)
    .from(articles)
    .where(and(searchCondition, filter.status && eq(articles.status, filter.status)))
    .orderBy(order, articles.id)
    .limit(PAGE_SIZE)
    .offset(pagination.offset);
  return { rows, totalCount, pagination, counts };
}

export async function findArticle(database: Database, id: string): Promise<ArticleRow | undefined> {
  await refreshStatuses(database);
  const [article] = await database.select().from(articles).where(eq(articles.id, id));
  return article;
}

export async function findLastScheduledTime(
  database: Database,
  language: ContentLanguage,
): Promise<Date | null> {
  const [row] = await database
    .select({ publishedAt: max(articles.publishedAt) })
    .from(articles)
    .where(and(eq(articles.status, 'scheduled'), eq(articles.language, language)));
  return row?.publishedAt ?? null;
}
