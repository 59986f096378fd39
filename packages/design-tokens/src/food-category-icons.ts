import type { IconName } from './icons';

const FOOD_CATEGORY_ICONS = new Map<string, IconName>([
  ['dishes', 'cookingPot'],
  ['breads', 'bread'],
  ['grains', 'riceBowl'],
  ['pulses', 'bean'],
  ['fruit', 'apple'],
  ['vegetables', 'carrot'],
  ['dairy', 'milkCarton'],
  ['protein', 'fish'],
  ['soups', 'bowl'],
  ['sweets', 'cake'],
  ['drinks', 'cup'],
  ['snacks', 'popcorn'],
  ['fast-food', 'burger'],
  ['toddler', 'babyBottle'],
  ['ingredients', 'jar'],
]);

/** The feed may name a category that this version does not know. */
export function getFoodCategoryIcon(categoryId: string): IconName {
  return FOOD_CATEGORY_ICONS.get(categoryId) ?? 'cutlery';
}
