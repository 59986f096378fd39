import { normalizeSearchText } from '@miqdar/text';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ProfileNameBadge } from '../../../components/profile-name-badge';
import { selectFoodsById } from '../../../data/foods/selectors';
import { selectSavedMeals } from '../../../data/foods/slice';
import type { LibraryFood } from '../../../data/foods/user-food';
import { useAppSelector } from '../../../data/hooks';
import { useTranslation } from '../../../i18n';
import { IconButton, ListGroup, ListRow, Screen, ScreenBody } from '../../../ui';
import { LibraryGate } from '../library-gate';
import { MealBar } from '../meal/meal-bar';
import { SavedMealList } from '../meal/saved-meal-list';
import { PortionSheet } from '../portion/portion-sheet';
import { openUserFoodForm } from '../routes';
import { AddFoodSheet } from '../user-foods/add-food-sheet';
import { EmptyResults } from './empty-results';
import { FoodActions } from './food-actions';
import { FoodList } from './food-list';
import { SearchControls } from './search-controls';
import { Suggestions } from './suggestions';
import { useFoodSearch } from './use-food-search';

export function FoodsScreen(): ReactNode {
  const { t } = useTranslation();
  const search = useFoodSearch();
  const foodsById = useAppSelector(selectFoodsById);
  const savedMeals = useAppSelector(selectSavedMeals);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isAddingFood, setIsAddingFood] = useState(false);

  const selectedFood = selectedId === null ? undefined : foodsById.get(selectedId);
  const normalizedQuery = normalizeSearchText(search.criteria.query);
  const matchingMeals = search.hasFilters
    ? []
    : savedMeals.filter((meal) => normalizeSearchText(meal.name).includes(normalizedQuery));

  function finishSelection(): void {
    setSelectedId(null);
    if (search.hasQuery) search.updateCriteria({ query: '' });
  }

  function editFood(food: LibraryFood): void {
    setSelectedId(null);
    openUserFoodForm(food.ingredients ? 'recipe' : 'label', { id: food.id });
  }

  return (
    <Screen
      title={t('common.sections.foods')}
      actions={
        <>
          <ProfileNameBadge />
          <IconButton
            icon="plus"
            label={t('foods.form.add')}
            onPress={() => setIsAddingFood(true)}
          />
        </>
      }
    >
      <SearchControls search={search} />
      <LibraryGate>
        {search.hasQuery || search.hasFilters ? (
          <FoodList
            foods={search.results}
            criteria={search.criteria}
            header={<SavedMealList meals={matchingMeals} />}
            emptyState={
              matchingMeals.length > 0 ? undefined : (
                <EmptyResults search={search} onAddFood={() => setIsAddingFood(true)} />
              )
            }
            onSelect={setSelectedId}
          />
        ) : (
          <ScreenBody>
            <SavedMealList meals={savedMeals} />
            <Suggestions
              onSelectFood={setSelectedId}
              onSelectCategory={(category) => search.updateCriteria({ category })}
            />
            <ListGroup>
              <ListRow
                icon="book"
                title={t('foods.sources.title')}
                subtitle={t('foods.sources.subtitle')}
                onPress={() => router.navigate('/food-sources')}
              />
            </ListGroup>
          </ScreenBody>
        )}
        <MealBar />
      </LibraryGate>
      {selectedFood && (
        <PortionSheet
          key={selectedFood.id}
          food={selectedFood}
          renderActions={(item) => <FoodActions item={item} onDone={finishSelection} />}
          onEdit={selectedFood.source === 'user' ? () => editFood(selectedFood) : undefined}
          onClose={() => setSelectedId(null)}
        />
      )}
      {isAddingFood && (
        <AddFoodSheet name={search.criteria.query} onClose={() => setIsAddingFood(false)} />
      )}
    </Screen>
  );
}
