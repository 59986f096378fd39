import { searchFoods } from '@miqdar/food-catalog';
import { isBlank } from '@miqdar/text';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { selectFoodIndex, selectFoods } from '../../../data/foods/selectors';
import { selectFavoriteIds } from '../../../data/foods/slice';
import type { LibraryFood } from '../../../data/foods/user-food';
import { useAppSelector } from '../../../data/hooks';
import type { RootState } from '../../../data/state';

export const ALL_CATEGORIES = 'all';

const INDEX_BUILD_DELAY_MS = 100;

export type SearchCriteria = {
  query: string;
  category: string;
  scope: 'all' | 'favorites' | 'userFoods';
};

export const NO_FILTERS = { category: ALL_CATEGORIES, scope: 'all' } as const;

export type FoodSearch = {
  criteria: SearchCriteria;
  hasQuery: boolean;
  hasFilters: boolean;
  results: LibraryFood[];
  updateCriteria: (changes: Partial<SearchCriteria>) => void;
};

export function useFoodSearch(): FoodSearch {
  const store = useStore<RootState>();
  const [criteria, setCriteria] = useState<SearchCriteria>({ query: '', ...NO_FILTERS });
  const { query, category, scope } = criteria;
  const hasQuery = !isBlank(query);
  const foods = useAppSelector(selectFoods);
  const favoriteIds = useAppSelector(selectFavoriteIds);
  const index = useAppSelector((state) => (hasQuery ? selectFoodIndex(state) : null));

  // Building the index blocks the thread, so it runs between the first frame and the first keystroke.
  useEffect(() => {
    const timeoutId = setTimeout(() => selectFoodIndex(store.getState()), INDEX_BUILD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [store, foods]);

  const results = useMemo(() => {
    const matches = index === null ? foods : searchFoods(index, query, { limit: Infinity });
    return matches.filter(
      (food) =>
        (category === ALL_CATEGORIES || food.category === category) &&
        (scope !== 'favorites' || favoriteIds.includes(food.id)) &&
        (scope !== 'userFoods' || food.source === 'user'),
    );
  }, [index, foods, query, category, scope, favoriteIds]);

  return {
    criteria,
    hasQuery,
    hasFilters: category !== ALL_CATEGORIES || scope !== 'all',
    results,
    updateCriteria: (changes) => setCriteria((current) => ({ ...current, ...changes })),
  };
}
