import { normalizeSearchText } from '@miqdar/text';
import { eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/connection';
import { articles, type ArticleRow, type ArticleStatus } from '../database/schema';
import { renderArticleHtml } from './article-html';
import { recordFeedChanges, withFeedLock } from './changes';

export type ArticleInput = Pick<ArticleRow, 'title' | 'bodyMarkdown' | 'category' | 'language'>;
type ArticleContent = ArticleInput & Pick<ArticleRow, 'bodyHtml' | 'searchText'>;

export const isArticleDue = sql`${articles.status} = 'scheduled' and ${articles.publishedAt} <= now()`;

function createContent({ title, bodyMarkdown, category, language }: ArticleInput): ArticleContent {
  return {
    title,
    bodyMarkdown,
    category,
    language,
    bodyHtml: renderArticleHtml(bodyMarkdown),
    searchText: normalizeSearchText(title),
  };
}

/** Resolves to false if no article has this id, as do the functions that call it. */
function changeArticle(
  database: Database,
  id: string,
  getValues: (currentStatus: ArticleStatus) => PgUpdateSetSource<typeof articles>,
): Promise<boolean> {
  return withFeedLock(database, async (transaction) => {
    const [current] = await transaction
      .select({ status: articles.status })
      .from(articles)
      .where(eq(articles.id, id));
    if (!current) return false;

    const values = getValues(current.status);
    await transaction
      .update(articles)
      .set({ ...values, updatedAt: sql`now()` })
      .where(eq(articles.id, id));
    if (current.status === 'published' || values.status === 'published') {
      await recordFeedChanges(transaction, 'articles', [id]);
    }
    return true;
  });
}

/** Stores a draft and resolves to its id. */
export async function createArticle(
  database: Database,
  input: ArticleInput,
  id: string = randomUUID(),
): Promise<string> {
  await database.insert(articles).values({ id, ...createContent(input) });
  return id;
}

/** Replaces the content and keeps the status. */
export function updateArticle(
  database: Database,
  id: string,
  input: ArticleInput,
): Promise<boolean> {
  return changeArticle(database, id, () => createContent(input));
}

/** An article that was published before keeps its original date. */
export function publishArticle(database: Database, id: string): Promise<boolean> {
  return changeArticle(database, id, (currentStatus) =>
    currentStatus === 'draft' || currentStatus === 'scheduled'
      ? { status: 'published', publishedAt: sql`now()` }
      : { status: 'published' },
  );
}

/** A published article leaves the feed until publishedAt. */
export function scheduleArticle(
  database: Database,
  id: string,
  publishedAt: Date,
): Promise<boolean> {
  return changeArticle(database, id, () => ({ status: 'scheduled', publishedAt }));
}

/** A scheduled article becomes a draft again. */
export function unpublishArticle(database: Database, id: string): Promise<boolean> {
  return changeArticle(database, id, (currentStatus) =>
    currentStatus === 'draft' || currentStatus === 'scheduled'
      ? { status: 'draft', publishedAt: null }
      : { status: 'unpublished' },
  );
}

export function deleteArticle(database: Database, id: string): Promise<boolean> {
  return withFeedLock(database, async (transaction) => {
    const isFound = await unpublishArticle(transaction, id);
    await transaction.delete(articles).where(eq(articles.id, id));
    return isFound;
  });
}

/** Readers call this when an article is due, so scheduling needs no background job. */
export function publishDueArticles(database: Database): Promise<void> {
  return withFeedLock(database, async (transaction) => {
    const rows = await transaction
      .update(articles)
      .set({ status: 'published' })
      .where(isArticleDue)
      .returning({ id: articles.id });
    await recordFeedChanges(
      transaction,
      'articles',
      rows.map((row) => row.id),
    );
  });
}
