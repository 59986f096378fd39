import { ARTICLE_CATEGORIES, CONTENT_LANGUAGES } from '@miqdar/api-contract';
import type { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import type { ArticleStatus } from '../../database/schema';
import type { ArticleInput } from '../../feed/articles';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  findOption,
  validateForm,
  type FormResult,
} from '../http/forms';
import type { Strings } from '../i18n';
import { convertToLocalTime, parseLocalTime } from '../zoned-time';

export const ARTICLE_FIELD_NAMES = [
  'title',
  'bodyMarkdown',
  'category',
  'language',
  'publishAt',
  'intent',
  'version',
] as const;
export type ArticleValues = Record<(typeof ARTICLE_FIELD_NAMES)[number], string>;

/** The button that was pressed. `save` keeps the status. */
const ARTICLE_INTENTS = ['save', 'publish', 'schedule', 'unschedule'] as const;
export type ArticleIntent = (typeof ARTICLE_INTENTS)[number];

/** publishAt is null unless intent is `schedule`. */
export type ArticleSubmission = ArticleInput & { intent: ArticleIntent; publishAt: Date | null };

type ValidationContext = { strings: Strings; timeZone: string; currentStatus: ArticleStatus };

const MAX_TITLE_LENGTH = 200;
const MAX_BODY_LENGTH = 30_000;
const DEFAULT_PUBLISH_TIME = '08:00';

function createPublishAtSchema({ strings, timeZone }: ValidationContext): z.ZodType<Date> {
  const messages = strings.articles.publishAtErrors;
  return z.string().transform((text, context) => {
    const result = parseLocalTime(text, timeZone);
    if (result.kind === 'instant' && result.instant > new Date()) return result.instant;

    context.addIssue(result.kind === 'instant' ? messages.past : messages[result.kind]);
    return z.NEVER;
  });
}

export function validateArticleForm(
  values: ArticleValues,
  context: ValidationContext,
): FormResult<ArticleSubmission> {
  const { strings, currentStatus } = context;
  const intent = findOption(ARTICLE_INTENTS, values.intent) ?? 'save';
  const isBodyRequired =
    intent === 'save'
      ? currentStatus === 'published' || currentStatus === 'scheduled'
      : intent !== 'unschedule';
  const createBodySchema = isBodyRequired ? createRequiredTextSchema : createOptionalTextSchema;

  const schema = z.object({
    intent: z.enum(ARTICLE_INTENTS),
    title: createRequiredTextSchema(strings, MAX_TITLE_LENGTH),
    bodyMarkdown: createBodySchema(strings, MAX_BODY_LENGTH),
    category: z.enum(ARTICLE_CATEGORIES, strings.validation.selectOption),
    language: z.enum(CONTENT_LANGUAGES, strings.validation.selectOption),
    publishAt: createPublishAtSchema(context).nullable(),
  });
  const publishAt = intent === 'schedule' ? values.publishAt : null;
  return validateForm(schema, { ...values, intent, publishAt });
}

/** Articles go out daily, so the suggestion is the day after the last scheduled one. */
export function suggestPublishTime(
  lastScheduledAt: Date | null,
  now: Date,
  timeZone: string,
): Temporal.PlainDateTime {
  const previousTime =
    lastScheduledAt && lastScheduledAt > now
      ? convertToLocalTime(lastScheduledAt, timeZone)
      : convertToLocalTime(now, timeZone).withPlainTime(DEFAULT_PUBLISH_TIME);
  return previousTime.add({ days: 1 });
}
