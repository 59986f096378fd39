import type { IconName } from './icons';

const ARTICLE_CATEGORY_ICONS = new Map<string, IconName>([
  ['lows', 'lowGlucose'],
  ['highs', 'thermometer'],
  ['insulin', 'syringe'],
  ['food', 'bowl'],
  ['monitoring', 'glucoseMeter'],
  ['daily-life', 'backpack'],
]);

/** An unknown category gets the generic icon, since the feed can be newer than the app. */
export function getArticleCategoryIcon(category: string): IconName {
  return ARTICLE_CATEGORY_ICONS.get(category) ?? 'article';
}
