import type { ContentLanguage } from '@miqdar/api-contract';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Times are in epoch milliseconds. An item with a null `language` is listed in every language. */
export const articles = sqliteTable(
  'articles',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    category: text().notNull(),
    language: text().$type<ContentLanguage>(),
    publishedAt: integer().notNull(),
    wordCount: integer().notNull(),
    /** The normalized words of the title. */
    searchText: text().notNull(),
  },
  (table) => [index('articles_published_at').on(table.publishedAt, table.id)],
);

/** Separate from `articles`, so that a list query reads no database page that holds a body. */
export const articleBodies = sqliteTable('article_bodies', {
  articleId: text()
    .primaryKey()
    .references(() => articles.id, { onDelete: 'cascade' }),
  body: text().notNull(),
});

/** The normalized words of each title and body, which a search scans without reading the HTML. */
export const articleSearchTexts = sqliteTable('article_search_texts', {
  articleId: text()
    .primaryKey()
    .references(() => articles.id, { onDelete: 'cascade' }),
  searchText: text().notNull(),
});

/** `articleId` is no foreign key: a restored bookmark can precede the sync of its article. */
export const bookmarks = sqliteTable('bookmarks', {
  articleId: text().primaryKey(),
});

export const videos = sqliteTable('videos', {
  id: text().primaryKey(),
  title: text().notNull(),
  url: text().notNull(),
  /** Empty when the video has no thumbnail. */
  thumbUrl: text().notNull(),
  durationSec: real().notNull(),
  language: text().$type<ContentLanguage>(),
  publishedAt: integer().notNull(),
});

/** One row, written with each feed page. */
export const feedMeta = sqliteTable('feed_meta', {
  id: integer().primaryKey(),
  /** The server's cursor, sent back verbatim as `since`. */
  nextSince: text(),
  /** Null until a sync has applied its last page. */
  lastSyncAt: integer(),
  meterShopUrl: text(),
  meterText: text().notNull(),
  meterTextEn: text(),
});

export type Bookmark = typeof bookmarks.$inferSelect;
export type Video = typeof videos.$inferSelect;
export type StoredFeedMeta = Omit<typeof feedMeta.$inferSelect, 'id'>;
