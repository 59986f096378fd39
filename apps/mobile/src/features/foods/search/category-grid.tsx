import { getFoodCategoryIcon } from '@miqdar/design-tokens';
import { FOOD_CATEGORIES } from '@miqdar/food-catalog';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getLocalizedName } from '../../../data/foods/localized-name';
import { useTranslation } from '../../../i18n';
import { IconTile, Text, Touchable, useScaledWindowWidth, useTheme } from '../../../ui';

/** Below this scaled window width, the longest word does not fit a third of it. */
const THREE_COLUMN_MIN_WIDTH = 340;

export function CategoryGrid({ onSelect }: { onSelect: (categoryId: string) => void }): ReactNode {
  const { language } = useTranslation();
  const { elevation } = useTheme();
  const scaledWidth = useScaledWindowWidth();
  const columnClassName =
    scaledWidth < THREE_COLUMN_MIN_WIDTH ? 'grow basis-[40%]' : 'grow basis-[28%]';

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {FOOD_CATEGORIES.map((category) => (
        <Touchable
          key={category.id}
          onPress={() => onSelect(category.id)}
          className={`min-h-[104px] items-center gap-1.5 rounded-card bg-surface px-1.5 pb-2 pt-3 ${columnClassName}`}
          style={elevation}
        >
          <IconTile name={getFoodCategoryIcon(category.id)} size={44} />
          <View className="grow justify-center">
            <Text size="label" weight="semibold" isCentered>
              {getLocalizedName(category, language)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
