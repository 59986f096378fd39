import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { SectionTitle, Text } from '../../ui';

/** Heads a list of CarbsRow and names its figures, which could be mistaken for weights. */
export function CarbsListTitle({ children }: { children: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-mb-1 flex-row items-end justify-between gap-gap pe-card">
      <View className="shrink">
        <SectionTitle>{children}</SectionTitle>
      </View>
      <Text size="label" color="textSecondary">
        {t('foods.carbs')}
      </Text>
    </View>
  );
}
