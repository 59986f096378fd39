import type { ArticleSummary } from '../../data/feed/article-repository';
import { formatDate, type Translator } from '../../i18n';

const WORDS_PER_MINUTE = 150;

/** Formats the publication date and the reading time. */
export function formatByline(article: ArticleSummary, { t, language }: Translator): string {
  const date = formatDate(article.publishedAt, 'dayMonthYear', language);
  const minuteCount = Math.max(1, Math.ceil(article.wordCount / WORDS_PER_MINUTE));
  return `${date} · ${t('articles.readingTime', { count: minuteCount })}`;
}
