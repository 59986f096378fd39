import type { Feed } from '@miqdar/api-contract';
import { and, eq, gt, max, notExists, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connection';
import {
  articles,
  feedChanges,
  feedMeta,
  foods,
  unpublishedFoods,
  videos,
  type FeedEntityType,
} from '../database/schema';
import { isArticleDue, publishDueArticles } from './articles';
import { coalesceCalls } from './coalesce-calls';
import {
  createFeedItems,
  MAX_PAGE_ITEM_COUNT,
  selectPageChanges,
  type FeedChange,
} from './feed-page';
import { EMPTY_FEED_META, feedMetaColumns } from './meta';

const EPOCH = new Date(0);

type FeedState = { latestChangedAt: Date; hasDueArticles: boolean; meta: Feed['meta'] };

export type FeedReader = (since: Date | null, publicUrl: string) => Promise<Feed>;

/** The only query for an up-to-date phone. It reads indexes, so its cost does not grow with content. */
function prepareStateQuery(database: Database): () => Promise<FeedState> {
  const latest = database
    .select({ changedAt: max(feedChanges.changedAt).as('changed_at') })
    .from(feedChanges)
    .as('latest');
  const query = database
    .select({
      latestChangedAt: latest.changedAt,
      hasDueArticles: sql<boolean>`(select count(*) > 0 from ${articles} where ${isArticleDue})`,
      meta: feedMetaColumns,
    })
    .from(latest)
    .leftJoin(feedMeta, sql`true`)
    .prepare('feed_state');

  return async () => {
    const [row] = await query.execute();
    return {
      latestChangedAt: row?.latestChangedAt ?? EPOCH,
      hasDueArticles: row?.hasDueArticles ?? false,
      meta: row?.meta ?? EMPTY_FEED_META,
    };
  };
}

function matchEntity(entityType: FeedEntityType, idColumn: Column): SQL | undefined {
  return and(eq(feedChanges.entityType, entityType), eq(feedChanges.entityId, idColumn));
}

/** One statement reads the changes with their items, so both come from the same snapshot. */
function prepareChangesQuery(database: Database): (since: Date) => Promise<FeedChange[]> {
  const isFoodPublished = notExists(
    database.select().from(unpublishedFoods).where(eq(unpublishedFoods.id, foods.id)),
  );
  const query = database
    .select({
      entityType: feedChanges.entityType,
      entityId: feedChanges.entityId,
      changedAt: feedChanges.changedAt,
      article: {
        id: articles.id,
        title: articles.title,
        bodyHtml: articles.bodyHtml,
        category: articles.category,
        language: articles.language,
        publishedAt: articles.publishedAt,
      },
      video: videos,
      food: foods,
    })
    .from(feedChanges)
    .leftJoin(articles, and(matchEntity('articles', articles.id), eq(articles.status, 'published')))
    .leftJoin(videos, and(matchEntity('videos', videos.id), eq(videos.status, 'published')))
    .leftJoin(foods, and(matchEntity('foods', foods.id), isFoodPublished))
    .where(gt(feedChanges.changedAt, sql.placeholder('since')))
    .orderBy(feedChanges.changedAt)
    .limit(MAX_PAGE_ITEM_COUNT + 1)
    .prepare('feed_changes');

  return (since) => query.execute({ since });
}

export function createFeedReader(database: Database): FeedReader {
  const readState = coalesceCalls(prepareStateQuery(database));
  const readChanges = prepareChangesQuery(database);

  return async (since, publicUrl) => {
    let state = await readState();
    if (state.hasDueArticles) {
      await publishDueArticles(database);
      state = await readState();
    }

    const cursor = since ?? EPOCH;
    const changes = cursor < state.latestChangedAt ? await readChanges(cursor) : [];
    const pageChanges = selectPageChanges(changes);
    return {
      ...createFeedItems(pageChanges, publicUrl),
      meta: state.meta,
      nextSince: (pageChanges.at(-1)?.changedAt ?? state.latestChangedAt).toISOString(),
      hasMore: pageChanges.length < changes.length,
    };
  };
}
