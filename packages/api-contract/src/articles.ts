import type { ContentLanguage, LocalizedName } from './language';

export const ARTICLE_CATEGORY_NAMES = {
  lows: { ar: 'هبوط السكر', en: 'Low glucose' },
  highs: { ar: 'الارتفاع وأيام المرض', en: 'Highs and sick days' },
  insulin: { ar: 'الإنسولين', en: 'Insulin' },
  food: { ar: 'الغذاء', en: 'Food' },
  monitoring: { ar: 'القياس والمتابعة', en: 'Monitoring' },
  'daily-life': { ar: 'الحياة اليومية', en: 'Daily life' },
} satisfies Record<string, LocalizedName>;

export type ArticleCategory = keyof typeof ARTICLE_CATEGORY_NAMES;
export const ARTICLE_CATEGORIES = Object.keys(ARTICLE_CATEGORY_NAMES) as ArticleCategory[];

function isArticleCategory(category: string): category is ArticleCategory {
  return ARTICLE_CATEGORIES.some((knownCategory) => knownCategory === category);
}

/** Returns an unknown category unchanged, since the feed can be newer than the app. */
export function getArticleCategoryName(category: string, language: ContentLanguage): string {
  return isArticleCategory(category) ? ARTICLE_CATEGORY_NAMES[category][language] : category;
}

/** The tags of a sanitized article body. Its only attributes are a[href] and ol[start]. */
export const ARTICLE_HTML_TAGS = [
  'h2',
  'h3',
  'p',
  'br',
  'hr',
  'strong',
  'em',
  'a',
  'ul',
  'ol',
  'li',
  'blockquote',
] as const;
