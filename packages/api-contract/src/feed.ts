import {
  _default as withDefault,
  array,
  boolean,
  catch as withFallback,
  enum as enumeration,
  iso,
  minLength,
  nonnegative,
  nullable,
  number,
  object,
  optional,
  positive,
  prefault,
  refine,
  string,
  type input,
  type output,
} from 'zod/mini';
import { CONTENT_LANGUAGES } from './language';

const idSchema = string().check(minLength(1));
const idListSchema = withDefault(array(idSchema), []);
const dateTimeSchema = iso.datetime({
  offset: true,
  error: 'must be an ISO 8601 date-time, such as 2027-01-31T08:00:00.000Z',
});
const languageSchema = withFallback(
  withDefault(nullable(enumeration(CONTENT_LANGUAGES)), null),
  null,
);
const optionalTextSchema = withDefault(nullable(string()), null);

export const feedQuerySchema = object({ since: optional(dateTimeSchema) });

export const feedArticleSchema = object({
  id: idSchema,
  title: string(),
  body: string(),
  category: string(),
  language: languageSchema,
  publishedAt: dateTimeSchema,
});

export const feedVideoSchema = object({
  id: idSchema,
  title: string(),
  url: string(),
  /** Empty when the video has no thumbnail. */
  thumbUrl: string(),
  durationSec: number().check(nonnegative()),
  language: languageSchema,
  publishedAt: dateTimeSchema,
});

export const feedFoodSchema = object({
  id: idSchema,
  nameAr: string(),
  nameEn: string(),
  category: string(),
  servingLabel: string(),
  servingLabelAr: optionalTextSchema,
  servingG: number().check(positive()),
  carbsG: number().check(nonnegative()),
  updatedAt: dateTimeSchema,
}).check(
  refine((food) => food.carbsG <= food.servingG, {
    path: ['carbsG'],
    error: 'must not exceed servingG',
  }),
);

export const feedMetaSchema = object({
  meterShopUrl: optionalTextSchema,
  meterText: string(),
  /** The English translation of meterText, if there is one. */
  meterTextEn: optionalTextSchema,
});

export const feedSchema = object({
  articles: array(feedArticleSchema),
  videos: array(feedVideoSchema),
  foods: array(feedFoodSchema),
  meta: feedMetaSchema,
  unpublishedIds: prefault(
    object({ articles: idListSchema, videos: idListSchema, foods: idListSchema }),
    {},
  ),
  /** The `since` of the next request. Null means that the server keeps no cursor. */
  nextSince: withDefault(nullable(dateTimeSchema), null),
  hasMore: withDefault(boolean(), false),
}).check(
  refine((feed) => !feed.hasMore || feed.nextSince !== null, {
    path: ['nextSince'],
    error: 'is required when hasMore is true',
  }),
);

export type FeedArticle = output<typeof feedArticleSchema>;
export type FeedVideo = output<typeof feedVideoSchema>;
export type FeedFood = output<typeof feedFoodSchema>;
export type FeedMeta = output<typeof feedMetaSchema>;
export type Feed = output<typeof feedSchema>;
/** A response body before defaults are applied. */
export type FeedInput = input<typeof feedSchema>;
