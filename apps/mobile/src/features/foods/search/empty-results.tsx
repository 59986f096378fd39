import type { ReactNode } from 'react';
import { isolateText, useTranslation } from '../../../i18n';
import { EmptyState } from '../../../ui';
import { ALL_CATEGORIES, NO_FILTERS, type FoodSearch } from './use-food-search';

type EmptyResultsProps = { search: FoodSearch; onAddFood: () => void };

export function EmptyResults({ search, onAddFood }: EmptyResultsProps): ReactNode {
  const { t } = useTranslation();
  const { query, category, scope } = search.criteria;
  const clearFiltersAction = {
    label: t('foods.search.clearFilters'),
    onPress: () => search.updateCriteria(NO_FILTERS),
  };

  if (!search.hasFilters) {
    return (
      <EmptyState
        icon="search"
        title={t('foods.search.noMatch', { query: isolateText(query.trim()) })}
        description={t('foods.search.noMatchHint')}
        action={{ label: t('foods.search.addMissingFood'), icon: 'plus', onPress: onAddFood }}
      />
    );
  }
  if (search.hasQuery || category !== ALL_CATEGORIES) {
    return (
      <EmptyState
        icon="search"
        title={t('foods.search.noFilteredMatch')}
        action={clearFiltersAction}
      />
    );
  }
  if (scope === 'favorites') {
    return (
      <EmptyState
        icon="star"
        title={t('foods.search.noFavorites')}
        description={t('foods.search.noFavoritesHint')}
        action={clearFiltersAction}
      />
    );
  }
  return (
    <EmptyState
      icon="cookingPot"
      title={t('foods.search.noUserFoods')}
      description={t('foods.search.noUserFoodsHint')}
      action={{ label: t('foods.form.add'), icon: 'plus', onPress: onAddFood }}
    />
  );
}
