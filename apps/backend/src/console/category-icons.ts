import type { IconName } from '@miqdar/design-tokens';

const ARTICLE_ICON_NAMES: Record<string, IconName> = {
  lows: 'lowGlucose',
  highs: 'thermometer',
  insulin: 'syringe',
  food: 'bowl',
  monitoring: 'glucoseMeter',
  'daily-life': 'backpack',
};

export function getArticleIconName(category: string): IconName {
  return ARTICLE_ICON_NAMES[category] ?? 'article';
}
