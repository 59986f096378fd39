import type { ContentLanguage, CountryCode, Relation } from '@miqdar/api-contract';
import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

// Millisecond precision makes a value survive the round trip through a JavaScript Date.
const INSTANT = { withTimezone: true, precision: 3 } as const;
const RANDOM_ID = sql`gen_random_uuid()::text`;

export const articleStatus = pgEnum('article_status', [
  'draft',
  'scheduled',
  'published',
  'unpublished',
]);
export const videoStatus = pgEnum('video_status', ['published', 'unpublished']);
export const feedEntityType = pgEnum('feed_entity_type', ['articles', 'videos', 'foods']);

export const articles = pgTable(
  'articles',
  {
    id: text().primaryKey().default(RANDOM_ID),
    title: text().notNull(),
    bodyMarkdown: text().notNull(),
    bodyHtml: text().notNull(),
    category: text().notNull(),
    language: text().$type<ContentLanguage>(),
    status: articleStatus().notNull().default('draft'),
    /** For a scheduled article, the time at which it is due. Null for a draft. */
    publishedAt: timestamp(INSTANT),
    searchText: text().notNull(),
    createdAt: timestamp(INSTANT).notNull().defaultNow(),
    updatedAt: timestamp(INSTANT).notNull().defaultNow(),
  },
  (table) => [
    index('articles_updated_at_index').on(table.updatedAt),
    index('articles_scheduled_index')
      .on(table.publishedAt)
      .where(sql`${table.status} = 'scheduled'`),
    check(
      'articles_published_at_check',
      sql`(${table.status} = 'draft') = (${table.publishedAt} is null)`,
    ),
  ],
);

/** Outlives the article, so that seeding again does not restore one that the team deleted. */
export const seededArticles = pgTable('seeded_articles', { id: text().primaryKey() });

export const videos = pgTable('videos', {
  id: text().primaryKey().default(RANDOM_ID),
  title: text().notNull(),
  /** An absolute URL, or the result of getMediaPath for an uploaded file. */
  url: text().notNull(),
  /** As url. */
  thumbUrl: text(),
  durationSec: integer().notNull(),
  language: text().$type<ContentLanguage>(),
  status: videoStatus().notNull().default('published'),
  publishedAt: timestamp(INSTANT).notNull().defaultNow(),
  updatedAt: timestamp(INSTANT).notNull().defaultNow(),
});

/** A row with the id of a bundled food corrects it; any other row adds a food. */
export const foods = pgTable(
  'foods',
  {
    id: text().primaryKey(),
    nameAr: text().notNull(),
    nameEn: text().notNull(),
    category: text().notNull(),
    servingLabel: text().notNull(),
    servingLabelAr: text(),
    servingG: doublePrecision().notNull(),
    carbsG: doublePrecision().notNull(),
    updatedAt: timestamp(INSTANT).notNull().defaultNow(),
  },
  (table) => [
    // One row that fails feedFoodSchema would stop every phone's sync.
    check('foods_serving_check', sql`${table.servingG} > 0 and ${table.servingG} < 'Infinity'`),
    check('foods_carbs_check', sql`${table.carbsG} between 0 and ${table.servingG}`),
  ],
);

/** Separate from foods, because a bundled food can be unpublished without having a row there. */
export const unpublishedFoods = pgTable('unpublished_foods', { id: text().primaryKey() });

export const feedMeta = pgTable(
  'feed_meta',
  {
    id: integer().primaryKey().default(1),
    meterShopUrl: text(),
    meterText: text().notNull(),
    meterTextEn: text(),
  },
  (table) => [check('feed_meta_single_row_check', sql`${table.id} = 1`)],
);

/** The latest change of each item that phones may hold. Only recordFeedChanges writes to it. */
export const feedChanges = pgTable(
  'feed_changes',
  {
    entityType: feedEntityType().notNull(),
    entityId: text().notNull(),
    changedAt: timestamp(INSTANT).notNull().unique('feed_changes_changed_at_unique'),
  },
  (table) => [primaryKey({ columns: [table.entityType, table.entityId] })],
);

export const messages = pgTable(
  'messages',
  {
    /** The serverId of the API. */
    id: uuid().primaryKey().defaultRandom(),
    clientId: text().notNull().unique('messages_client_id_unique'),
    name: text().notNull(),
    childAge: doublePrecision(),
    body: text().notNull(),
    reply: text(),
    searchText: text().notNull(),
    createdAt: timestamp(INSTANT).notNull().defaultNow(),
    repliedAt: timestamp(INSTANT),
  },
  (table) => [
    index('messages_unanswered_index')
      .on(table.createdAt)
      .where(sql`${table.reply} is null`),
    index('messages_answered_index')
      .on(table.repliedAt)
      .where(sql`${table.reply} is not null`),
  ],
);

/** The API stores a registration only with consent, so createdAt is also the time of consent. */
export const registrations = pgTable(
  'registrations',
  {
    /** The serverId of the API. */
    id: uuid().primaryKey().defaultRandom(),
    clientId: text().notNull().unique('registrations_client_id_unique'),
    name: text().notNull(),
    country: text().$type<CountryCode>().notNull(),
    relation: text().$type<Relation>().notNull(),
    childBirthYear: integer(),
    phone: text().notNull(),
    searchText: text().notNull(),
    createdAt: timestamp(INSTANT).notNull().defaultNow(),
  },
  (table) => [index('registrations_created_at_index').on(table.createdAt)],
);

export type ArticleRow = typeof articles.$inferSelect;
export type ArticleStatus = ArticleRow['status'];
export type VideoRow = typeof videos.$inferSelect;
export type FoodRow = typeof foods.$inferSelect;
export type MessageRow = typeof messages.$inferSelect;
export type RegistrationRow = typeof registrations.$inferSelect;
export type FeedEntityType = (typeof feedEntityType.enumValues)[number];
