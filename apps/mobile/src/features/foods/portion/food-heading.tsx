import { getFoodCategoryIcon } from '@miqdar/design-tokens';
import { calculatePortionCarbs, canWeighFood, type Food } from '@miqdar/food-catalog';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getLocalizedName } from '../../../data/foods/localized-name';
import { selectFavoriteIds } from '../../../data/foods/slice';
import { setFavorite } from '../../../data/foods/thunks';
import { useAppDispatch, useAppSelector } from '../../../data/hooks';
import { useTranslation } from '../../../i18n';
import { ErrorBanner, IconButton, IconTile, Text, useAsyncAction } from '../../../ui';

type FoodHeadingProps = { food: Food; onEdit?: () => void };

export function FoodHeading({ food, onEdit }: FoodHeadingProps): ReactNode {
  const { t, language } = useTranslation();
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector(selectFavoriteIds).includes(food.id);
  const toggleAction = useAsyncAction(() => dispatch(setFavorite(food.id, !isFavorite)));

  return (
    <>
      <View className="flex-row items-center gap-gap">
        <IconTile name={getFoodCategoryIcon(food.category)} size={48} />
        <View className="flex-1 items-start">
          <Text role="heading" size="heading" weight="semibold" className="max-w-full">
            {getLocalizedName(food, language)}
          </Text>
          {canWeighFood(food) && (
            <Text size="label" color="textSecondary">
              {t('foods.detail.carbsPer100G', {
                value: calculatePortionCarbs(food, { kind: 'weight', weightG: 100 }),
              })}
            </Text>
          )}
        </View>
        <View className="-ms-2 flex-row">
          {onEdit && (
            <IconButton icon="edit" variant="plain" label={t('common.edit')} onPress={onEdit} />
          )}
          <IconButton
            icon="star"
            variant="plain"
            label={t(isFavorite ? 'foods.detail.removeFavorite' : 'foods.detail.addFavorite')}
            isFilled={isFavorite}
            onPress={toggleAction.run}
          />
        </View>
      </View>
      {toggleAction.hasFailed && <ErrorBanner message={t('common.saveFailed')} />}
    </>
  );
}
