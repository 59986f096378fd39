import { spacing } from '@miqdar/design-tokens';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { LibraryFood } from '../../../data/foods/user-food';
import { useTranslation } from '../../../i18n';
import { ListGroupCell, useBottomPadding } from '../../../ui';
import { CarbsListTitle } from '../carbs-list-title';
import { FoodRow } from './food-row';
import type { SearchCriteria } from './use-food-search';

type FoodListProps = {
  foods: LibraryFood[];
  /** The list returns to its top when this changes. */
  criteria: SearchCriteria;
  header?: ReactNode;
  emptyState?: ReactElement;
  onSelect: (foodId: string) => void;
};

export function FoodList({
  foods,
  criteria,
  header,
  emptyState,
  onSelect,
}: FoodListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<LibraryFood>>(null);
  const paddingBottom = useBottomPadding();

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [criteria]);

  return (
    <FlashList
      ref={listRef}
      data={foods}
      keyExtractor={(food) => food.id}
      renderItem={({ item, index }) => (
        <ListGroupCell isFirst={index === 0} isLast={index === foods.length - 1}>
          <FoodRow food={item} onSelect={onSelect} />
        </ListGroupCell>
      )}
      ListHeaderComponent={
        <View className="gap-gap pb-gap">
          {header}
          {foods.length > 0 && (
            <CarbsListTitle>{t('foods.foodCount', { count: foods.length })}</CarbsListTitle>
          )}
        </View>
      }
      ListEmptyComponent={emptyState}
      // By default the list follows the first visible row, which would scroll the best match away.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
    />
  );
}
