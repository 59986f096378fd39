import { useState, type ReactNode } from 'react';
import { calculateVerifiedCarbs, getItemStatus } from '../../../data/foods/item-status';
import { selectFoodsById } from '../../../data/foods/selectors';
import { useAppSelector } from '../../../data/hooks';
import type { FoodItem } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { Banner, ListGroup } from '../../../ui';
import { openUserFoodForm } from '../routes';
import { ItemEditor } from './item-editor';
import { ItemRow } from './item-row';

type ItemListProps = {
  items: FoodItem[];
  footer?: ReactNode;
  onChange: (items: FoodItem[]) => void;
};

/** The editable foods of a meal or a recipe. */
export function ItemList({ items, footer, onChange }: ItemListProps): ReactNode {
  const { t } = useTranslation();
  const foodsById = useAppSelector(selectFoodsById);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedItem = editedIndex === null ? undefined : items[editedIndex];

  function openItem(item: FoodItem, index: number): void {
    if (getItemStatus(item, foodsById) === 'outdatedRecipe') {
      openUserFoodForm('recipe', { id: item.food.id });
    } else {
      setEditedIndex(index);
    }
  }

  function finishEditing(nextItems: FoodItem[]): void {
    setEditedIndex(null);
    onChange(nextItems);
  }

  return (
    <>
      {calculateVerifiedCarbs(items, foodsById) === null && (
        <Banner
          isAlert
          tone="high"
          icon="warning"
          title={t('foods.review.title')}
          description={t('foods.review.description')}
        />
      )}
      <ListGroup>
        {items.map((item, index) => (
          <ItemRow key={index} item={item} onPress={() => openItem(item, index)} />
        ))}
        {footer}
      </ListGroup>
      {editedItem && (
        <ItemEditor
          key={editedIndex}
          item={editedItem}
          onUpdate={(updatedItem) =>
            finishEditing(items.map((item, index) => (index === editedIndex ? updatedItem : item)))
          }
          onRemove={() => finishEditing(items.filter((_item, index) => index !== editedIndex))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
