import { tokenizeSearchText } from '@miqdar/text';
import MiniSearch from 'minisearch';
import type { Food } from './food';

export type FoodIndex = { foods: readonly Food[]; miniSearch: MiniSearch };

export type SearchOptions = { category?: string; limit?: number };

const DEFAULT_LIMIT = 100;

export function createFoodIndex(foods: readonly Food[]): FoodIndex {
  const miniSearch = new MiniSearch({ fields: ['text'], tokenize: tokenizeSearchText });
  miniSearch.addAll(
    foods.map((food, id) => ({ id, text: [food.nameAr, food.nameEn, food.aliases].join(' ') })),
  );
  return { foods, miniSearch };
}

export function searchFoods(
  index: FoodIndex,
  query: string,
  { category, limit = DEFAULT_LIMIT }: SearchOptions = {},
): Food[] {
  return index.miniSearch
    .search(query, { prefix: true, combineWith: 'AND' })
    .flatMap(({ id }) => index.foods[id] ?? [])
    .filter((food) => category === undefined || food.category === category)
    .slice(0, limit);
}
