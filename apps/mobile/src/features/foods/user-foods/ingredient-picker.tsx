import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { selectFoodsById } from '../../../data/foods/selectors';
import type { LibraryFood } from '../../../data/foods/user-food';
import { useAppSelector } from '../../../data/hooks';
import type { FoodItem } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { Button, Screen, ScreenBody, useBackButton } from '../../../ui';
import { LibraryGate } from '../library-gate';
import { PortionSheet } from '../portion/portion-sheet';
import { openUserFoodForm } from '../routes';
import { EmptyResults } from '../search/empty-results';
import { FoodList } from '../search/food-list';
import { SearchControls } from '../search/search-controls';
import { Suggestions } from '../search/suggestions';
import { useFoodSearch } from '../search/use-food-search';
import { useRunOnce } from '../use-run-once';

/** Recipes do not nest, so that none can come to contain itself. */
function isIngredient(food: LibraryFood): boolean {
  return food.ingredients === undefined;
}

type IngredientPickerProps = { onAdd: (item: FoodItem) => void; onClose: () => void };

export function IngredientPicker({ onAdd, onClose }: IngredientPickerProps): ReactNode {
  const { t } = useTranslation();
  const search = useFoodSearch();
  const runOnce = useRunOnce();
  const isFocused = useIsFocused();
  const foodsById = useAppSelector(selectFoodsById);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedFood = selectedId === null ? undefined : foodsById.get(selectedId);
  useBackButton(isFocused && !selectedFood ? onClose : undefined);

  return (
    <Screen title={t('foods.recipe.addIngredient')} onBack={onClose}>
      <SearchControls search={search} />
      <LibraryGate>
        {search.hasQuery || search.hasFilters ? (
          <FoodList
            foods={search.results.filter(isIngredient)}
            criteria={search.criteria}
            emptyState={
              <EmptyResults
                search={search}
                onAddFood={() => openUserFoodForm('label', { name: search.criteria.query })}
              />
            }
            onSelect={setSelectedId}
          />
        ) : (
          <ScreenBody>
            <Suggestions
              isSelectable={isIngredient}
              onSelectFood={setSelectedId}
              onSelectCategory={(category) => search.updateCriteria({ category })}
            />
          </ScreenBody>
        )}
      </LibraryGate>
      {selectedFood && (
        <PortionSheet
          key={selectedFood.id}
          food={selectedFood}
          renderActions={(item) => (
            <Button
              label={t('foods.recipe.addToRecipe')}
              isDisabled={item === null}
              onPress={() => item && runOnce(() => onAdd(item))}
            />
          )}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}
