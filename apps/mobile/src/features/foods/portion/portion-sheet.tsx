import { calculatePortionCarbs, calculatePortionFiber, type Portion } from '@miqdar/food-catalog';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createItem } from '../../../data/foods/item-status';
import type { LibraryFood } from '../../../data/foods/user-food';
import type { FoodItem } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { Sheet, Text } from '../../../ui';
import { CarbsHero } from '../carbs-hero';
import { describeSource, ONE_SERVING } from '../food-text';
import { FoodHeading } from './food-heading';
import { PortionControls } from './portion-controls';
import { usePortion } from './use-portion';

type PortionSheetProps = {
  food: LibraryFood;
  initialPortion?: Portion;
  notice?: ReactNode;
  /** `item` is null while the typed amount is not valid. */
  renderActions: (item: FoodItem | null) => ReactNode;
  onEdit?: () => void;
  onClose: () => void;
};

export function PortionSheet({
  food,
  initialPortion = ONE_SERVING,
  notice,
  renderActions,
  onEdit,
  onClose,
}: PortionSheetProps): ReactNode {
  return (
    <Sheet onClose={onClose}>
      <FoodHeading food={food} onEdit={onEdit} />
      {notice}
      <PortionEditor food={food} initialPortion={initialPortion} renderActions={renderActions} />
    </Sheet>
  );
}

type PortionEditorProps = Required<
  Pick<PortionSheetProps, 'food' | 'initialPortion' | 'renderActions'>
>;

/** The typed text is held inside the sheet's portal; from outside, it would reach the input a render late. */
function PortionEditor({ food, initialPortion, renderActions }: PortionEditorProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const input = usePortion(food, initialPortion);
  const { portion } = input;
  const fiberG = portion && calculatePortionFiber(food, portion);
  const isApproximate = input.kind === 'servings' && food.servingReference !== undefined;

  return (
    <>
      <PortionControls food={food} input={input} />
      <CarbsHero
        label={t('foods.carbs')}
        carbsG={portion && calculatePortionCarbs(food, portion)}
      />
      <View className="gap-0.5">
        {fiberG !== null && (
          <Text size="label">
            {t(`foods.detail.fiber.${food.carbsBasis ?? 'unstated'}`, { value: fiberG })}
          </Text>
        )}
        {isApproximate && <Text size="label">{t('foods.detail.approximateServing')}</Text>}
        <Text size="label" color="textSecondary">
          {describeSource(food, translator)}
        </Text>
      </View>
      {renderActions(portion && createItem(food, portion))}
    </>
  );
}
