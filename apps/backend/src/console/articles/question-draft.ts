import { normalizeDigits, normalizeSearchText, tokenizeSearchText } from '@miqdar/text';
import type { MessageRow } from '../../database/schema';
import type { ArticleValues } from './article-form';

const REDACTION = '[…]';
const EMAIL_PATTERN = /[\w.+-]+@[\w-]+(\.[\w-]+)+/g;
// A spaced number must start with + or 0, so that readings such as "120 180 250" are kept.
const PHONE_PATTERN = /(\+|\b0)\d([ ()-]{0,2}\d){6,}|\d{7,}/g;
const WORD_PATTERN = /[\p{L}\p{M}]+/gu;
// Shorter parts of a name, such as "أم" and "Al", are also common words.
const MIN_NAME_PART_LENGTH = 3;

function redactSenderDetails({ name, body }: Pick<MessageRow, 'name' | 'body'>): string {
  const nameParts = tokenizeSearchText(name).filter((part) => part.length >= MIN_NAME_PART_LENGTH);
  return normalizeDigits(body)
    .replace(EMAIL_PATTERN, REDACTION)
    .replace(PHONE_PATTERN, REDACTION)
    .replace(WORD_PATTERN, (word) =>
      nameParts.includes(normalizeSearchText(word)) ? REDACTION : word,
    );
}

export function createQuestionDraft(
  message: Pick<MessageRow, 'name' | 'body'>,
): Pick<ArticleValues, 'bodyMarkdown' | 'language'> {
  return {
    bodyMarkdown: `${redactSenderDetails(message).replace(/^/gm, '> ')}\n\n`,
    language: /\p{Script=Arabic}/u.test(message.body) ? 'ar' : 'en',
  };
}
