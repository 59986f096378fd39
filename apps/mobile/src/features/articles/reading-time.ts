import type { Translate } from '../../i18n';

const WORDS_PER_MINUTE = 150;

export function formatReadingTime(wordCount: number, t: Translate): string {
  return t('articles.readingTime', { count: Math.max(1, Math.ceil(wordCount / WORDS_PER_MINUTE)) });
}
