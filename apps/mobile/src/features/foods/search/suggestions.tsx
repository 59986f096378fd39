import type { ReactNode } from 'react';
import { selectFavoriteFoods, selectRecentFoods } from '../../../data/foods/selectors';
import type { LibraryFood } from '../../../data/foods/user-food';
import { useAppSelector } from '../../../data/hooks';
import { useTranslation } from '../../../i18n';
import { ListGroup, SectionTitle } from '../../../ui';
import { CarbsListTitle } from '../carbs-list-title';
import { CategoryGrid } from './category-grid';
import { FoodRow } from './food-row';

/** The Favourites chip lists the rest. */
const FAVORITE_PREVIEW_COUNT = 5;

type SuggestionsProps = {
  isSelectable?: (food: LibraryFood) => boolean;
  onSelectFood: (foodId: string) => void;
  onSelectCategory: (categoryId: string) => void;
};

/** What the search shows before anything is typed. */
export function Suggestions({
  isSelectable = () => true,
  onSelectFood,
  onSelectCategory,
}: SuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const recentFoods = useAppSelector(selectRecentFoods).filter(isSelectable);
  const favoriteFoods = useAppSelector(selectFavoriteFoods).filter(isSelectable);

  function renderSection(title: string, foods: LibraryFood[]): ReactNode {
    return (
      foods.length > 0 && (
        <>
          <CarbsListTitle>{title}</CarbsListTitle>
          <ListGroup>
            {foods.map((food) => (
              <FoodRow key={food.id} food={food} onSelect={onSelectFood} />
            ))}
          </ListGroup>
        </>
      )
    );
  }

  return (
    <>
      {renderSection(t('foods.search.recent'), recentFoods)}
      {renderSection(t('foods.search.favorites'), favoriteFoods.slice(0, FAVORITE_PREVIEW_COUNT))}
      <SectionTitle>{t('foods.search.categories')}</SectionTitle>
      <CategoryGrid onSelect={onSelectCategory} />
    </>
  );
}
