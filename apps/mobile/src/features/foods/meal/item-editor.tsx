import { calculateMealCarbs } from '@miqdar/food-catalog';
import type { ReactNode } from 'react';
import { getItemStatus } from '../../../data/foods/item-status';
import { getLocalizedName } from '../../../data/foods/localized-name';
import { selectFoodsById } from '../../../data/foods/selectors';
import { useAppSelector } from '../../../data/hooks';
import type { FoodItem } from '../../../database/schema';
import { isolateText, useTranslation } from '../../../i18n';
import { Banner, Button, ConfirmDialog } from '../../../ui';
import { ButtonRow } from '../button-row';
import { describePortion, formatShortGrams } from '../food-text';
import { PortionSheet } from '../portion/portion-sheet';

type ItemEditorProps = {
  item: FoodItem;
  onUpdate: (item: FoodItem) => void;
  onRemove: () => void;
  onClose: () => void;
};

/** Edits a portion on the food's current figures, which is also how a changed food is reviewed. */
export function ItemEditor({ item, onUpdate, onRemove, onClose }: ItemEditorProps): ReactNode {
  const translator = useTranslation();
  const { t, language } = translator;
  const foodsById = useAppSelector(selectFoodsById);
  const food = foodsById.get(item.food.id);

  if (food === undefined) {
    return (
      <ConfirmDialog
        title={t('foods.meal.removeTitle')}
        message={t('foods.review.removedMessage', {
          name: isolateText(getLocalizedName(item.food, language)),
        })}
        confirmLabel={t('foods.meal.remove')}
        onConfirm={onRemove}
        onCancel={onClose}
      />
    );
  }

  return (
    <PortionSheet
      food={food}
      initialPortion={item.portion}
      notice={
        getItemStatus(item, foodsById) === 'changed' && (
          <Banner
            tone="high"
            icon="warning"
            title={t('foods.review.changed')}
            description={t('foods.review.previousFigures', {
              portion: describePortion(item.food, item.portion, translator),
              carbs: formatShortGrams(calculateMealCarbs([item]), t),
            })}
          />
        )
      }
      renderActions={(editedItem) => (
        <ButtonRow>
          <Button
            className="grow"
            label={t('foods.meal.update')}
            isDisabled={editedItem === null}
            onPress={() => editedItem && onUpdate(editedItem)}
          />
          <Button
            className="grow"
            variant="danger"
            label={t('foods.meal.remove')}
            onPress={onRemove}
          />
        </ButtonRow>
      )}
      onClose={onClose}
    />
  );
}
